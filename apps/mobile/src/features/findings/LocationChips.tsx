import { Chip } from '@shared/components/Chip';
import { Strip } from '@shared/components/Layout';
import type { Form } from '@shared/hooks/useFields';
import type { FindingFields } from '@shared/services/findings';
import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { holdsPart, togglePart, withRecent } from './location';

interface PlaceProps {
  form: Form<FindingFields>;
  label: string;
  selected: boolean;
  /** Given for a whole location that was used recently, and left out for one part of a location. */
  recent?: readonly string[];
}

// Typing in the field redraws only the chips that it selects or clears.
const PlaceChip = memo(function PlaceChip({ form, label, selected, recent }: PlaceProps): ReactNode {
  function pick(): void {
    const location = form.state.getValues('location');
    form.type({ location: recent ? withRecent(location, label, recent) : togglePart(location, label) });
  }
  return <Chip label={label} icon={recent && 'history'} selected={selected} onPress={pick} />;
});

export function LocationChips({ form, recent }: { form: Form<FindingFields>; recent: string[] }): ReactNode {
  const { t } = useTranslation();
  const location = useWatch({ control: form.state.control, name: 'location' });
  const names = (kind: 'areas' | 'sides' | 'members'): string[] => t(`location.${kind}`).split('|');
  // A location that is just one chip's word keeps that chip's usual place.
  const words = [...names('areas'), ...names('sides'), ...names('members')];
  const phrases = recent.filter((label) => !words.includes(label));
  const parts = (labels: string[]): ReactNode =>
    labels.map((label) => (
      <PlaceChip key={label} form={form} label={label} selected={holdsPart(location, label)} />
    ));
  return (
    <>
      <Strip>
        {phrases.map((label) => (
          <PlaceChip
            key={label}
            form={form}
            label={label}
            selected={label === location.trim()}
            recent={recent}
          />
        ))}
        {parts(names('areas'))}
      </Strip>
      <Strip>{parts(names('sides'))}</Strip>
      <Strip>{parts(names('members'))}</Strip>
    </>
  );
}
