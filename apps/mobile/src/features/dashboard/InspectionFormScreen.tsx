import { FormScreen } from '@shared/components/forms/FormScreen';
import { MomentField } from '@shared/components/forms/MomentField';
import { optionsOf, SelectField } from '@shared/components/forms/SelectField';
import { TextField } from '@shared/components/forms/TextField';
import { Card } from '@shared/components/Layout';
import { useRecordId, useServices } from '@shared/hooks/useServices';
import { useStoredForm } from '@shared/hooks/useStoredForm';
import type { ScreenProps } from '@shared/routes';
import { appointmentForm, saveInspection } from '@shared/services/inspections';
import { INSPECTION_TYPES, LIMITS } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function InspectionFormScreen({ route }: ScreenProps<'InspectionForm'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { inspectionId } = route.params;
  const id = useRecordId(inspectionId);
  const form = useStoredForm(appointmentForm, inspectionId ?? ctx.inspectorId);
  if (!form) return null;

  return (
    <FormScreen
      title={t(inspectionId ? 'inspection.edit' : 'inspection.new')}
      form={form}
      onSave={(values) => saveInspection(ctx, id, values)}
    >
      <Card title={t('inspection.customer')}>
        <TextField form={form} name="customerName" kind="name" label={t('inspection.customerName')} />
        <TextField
          form={form}
          name="customerEmail"
          kind="email"
          label={t('inspection.customerEmail')}
          show={String}
        />
        <TextField
          form={form}
          name="ccEmails"
          kind="emails"
          label={t('inspection.ccEmails')}
          hint={t('inspection.ccEmailsHint', { max: LIMITS.extraRecipients })}
          show={(addresses) => addresses.join(', ')}
        />
      </Card>
      <Card title={t('inspection.property')}>
        <TextField form={form} name="street" kind="name" label={t('inspection.street')} />
        <TextField form={form} name="city" kind="name" label={t('inspection.city')} />
        <TextField form={form} name="zip" kind="digits" label={t('zip')} show={String} />
      </Card>
      <Card title={t('inspection.visit')}>
        <MomentField form={form} name="date" mode="date" label={t('date')} />
        <MomentField form={form} name="time" mode="time" label={t('inspection.time')} />
        <SelectField
          form={form}
          name="type"
          label={t('inspection.type')}
          options={optionsOf(INSPECTION_TYPES, (type) => t(`terms.inspectionType.${type}`))}
        />
      </Card>
    </FormScreen>
  );
}
