import { optionsOf, SelectField } from '@shared/components/forms/SelectField';
import { TextField } from '@shared/components/forms/TextField';
import { Card, Heading } from '@shared/components/Layout';
import { Scroll } from '@shared/components/Scroll';
import { useStoredForm } from '@shared/hooks/useStoredForm';
import { buildingForm } from '@shared/services/building';
import type { Workspace } from '@shared/services/workspace';
import { FOUNDATIONS, OCCUPANCIES } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function BuildingPane({ workspace: { inspection } }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  const form = useStoredForm(buildingForm, inspection.id);
  if (!form) return null;

  const field = { form, readOnly: inspection.locked };
  const unset = { value: '', label: t('terms.notRecorded') };
  const foundations = [unset, ...optionsOf(FOUNDATIONS, (value) => t(`terms.foundation.${value}`))];
  const occupancies = [unset, ...optionsOf(OCCUPANCIES, (value) => t(`terms.occupancy.${value}`))];
  return (
    <Scroll>
      <Heading>{t('building.title')}</Heading>
      <Card>
        <TextField {...field} name="description" kind="paragraphs" label={t('building.description')} />
        <TextField {...field} name="yearBuilt" kind="digits" label={t('building.yearBuilt')} />
        <TextField {...field} name="stories" kind="digits" label={t('building.stories')} />
        <SelectField {...field} name="foundation" label={t('building.foundation')} options={foundations} />
        <TextField {...field} name="roofType" label={t('building.roofType')} />
        <TextField {...field} name="sqft" kind="digits" label={t('building.sqft')} />
        <SelectField {...field} name="occupancy" label={t('building.occupancy')} options={occupancies} />
        <TextField
          {...field}
          name="notInspected"
          kind="paragraphs"
          label={t('building.notInspected')}
          hint={t('building.notInspectedHint')}
        />
      </Card>
    </Scroll>
  );
}
