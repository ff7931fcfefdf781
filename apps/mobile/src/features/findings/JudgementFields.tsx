import { optionsOf, SelectField } from '@shared/components/forms/SelectField';
import type { Form } from '@shared/hooks/useFields';
import type { FindingFields } from '@shared/services/findings';
import { SECTIONS, SEVERITIES, type Section } from '@termite/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface Props<F extends Pick<FindingFields, 'section'>> {
  form: Form<F>;
  readOnly?: boolean;
}

export function SectionField<F extends Pick<FindingFields, 'section'>>({
  label,
  ...field
}: Props<F> & { label: string }): ReactNode {
  const { t } = useTranslation();
  const chosen = useWatch({ control: field.form.state.control, name: 'section' }) as Section;
  const options = optionsOf(SECTIONS, (section) => t(`terms.section.${section}`));
  return (
    <SelectField
      chips
      {...field}
      name="section"
      label={label}
      hint={t(`terms.sectionMeaning.${chosen}`)}
      options={options}
    />
  );
}

/** Severity and section, which findings and wordings both have. */
export function JudgementFields<F extends Pick<FindingFields, 'section' | 'severity'>>(
  field: Props<F>,
): ReactNode {
  const { t } = useTranslation();
  const severities = optionsOf(SEVERITIES, (severity) => t(`terms.severity.${severity}`));
  return (
    <>
      <SelectField {...field} name="severity" label={t('finding.field.severity')} options={severities} />
      <SectionField {...field} label={t('finding.field.section')} />
    </>
  );
}
