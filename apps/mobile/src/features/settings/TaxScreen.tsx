import { FormScreen } from '@shared/components/forms/FormScreen';
import { TextField } from '@shared/components/forms/TextField';
import { Card } from '@shared/components/Layout';
import { useServices } from '@shared/hooks/useServices';
import { useStoredForm } from '@shared/hooks/useStoredForm';
import { saveTaxRate, taxForm } from '@shared/services/settings';
import { formatTaxRate } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function TaxScreen(): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const form = useStoredForm(taxForm, ctx.inspectorId);
  if (!form) return null;
  return (
    <FormScreen title={t('tax.title')} form={form} onSave={({ taxRate }) => saveTaxRate(ctx, taxRate)}>
      <Card>
        <TextField
          form={form}
          name="taxRate"
          kind="decimal"
          label={t('tax.field')}
          hint={t('tax.hint')}
          show={formatTaxRate}
        />
      </Card>
    </FormScreen>
  );
}
