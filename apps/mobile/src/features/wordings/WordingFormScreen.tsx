import { FormScreen } from '@shared/components/forms/FormScreen';
import { TextField } from '@shared/components/forms/TextField';
import { Card } from '@shared/components/Layout';
import { useDraftedForm } from '@shared/hooks/useDraftedForm';
import { useRecordId, useServices } from '@shared/hooks/useServices';
import type { ScreenProps } from '@shared/routes';
import { deleteWording, saveWording, wordingFields } from '@shared/services/wordings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JudgementFields } from '../findings/JudgementFields';
import { CategoryField } from '../settings/CategoryField';

const BLANK = { title: '', categoryId: '', severity: 'minor', section: 'I', details: '', recommendation: '' };

export function WordingFormScreen({ route }: ScreenProps<'WordingForm'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { wording } = route.params;
  const id = useRecordId(wording?.id);
  const form = useDraftedForm('wording', wordingFields, wording ?? BLANK, wording?.id);
  if (!form) return null;
  return (
    <FormScreen
      title={t(wording ? 'wording.edit' : 'wording.add')}
      form={form}
      onSave={(values) => saveWording(ctx, { id, ...values })}
      removal={
        wording && {
          label: t('wording.delete'),
          question: t('wording.deleteQuestion'),
          consequence: t('wording.deleteConsequence'),
          run: () => deleteWording(ctx, id),
        }
      }
    >
      <Card>
        <TextField form={form} name="title" label={t('finding.field.title')} />
        <CategoryField form={form} current={wording?.categoryId} />
        <TextField form={form} name="details" kind="paragraphs" label={t('finding.field.details')} />
        <TextField
          form={form}
          name="recommendation"
          kind="paragraphs"
          label={t('finding.field.recommendation')}
        />
        <JudgementFields form={form} />
      </Card>
    </FormScreen>
  );
}
