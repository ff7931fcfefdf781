import { FormScreen } from '@shared/components/forms/FormScreen';
import { TextField } from '@shared/components/forms/TextField';
import { Card } from '@shared/components/Layout';
import { useDraftedForm } from '@shared/hooks/useDraftedForm';
import { useRecordId, useServices } from '@shared/hooks/useServices';
import type { ScreenProps } from '@shared/routes';
import { deletePrice, priceFields, savePrice } from '@shared/services/prices';
import { formatAmount } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryField } from './CategoryField';

const BLANK = { zip: '', categoryId: '', unitPrice: '', label: '' };

export function PriceFormScreen({ route }: ScreenProps<'PriceForm'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { price } = route.params;
  const id = useRecordId(price?.id);
  const saved = price ? { ...price, unitPrice: formatAmount(price.unitPrice) } : BLANK;
  const form = useDraftedForm('price', priceFields, saved, price?.id);
  if (!form) return null;
  return (
    <FormScreen
      title={t(price ? 'price.edit' : 'price.add')}
      form={form}
      onSave={(values) => savePrice(ctx, { id, ...values })}
      refusedAt="categoryId"
      removal={
        price && {
          label: t('price.delete'),
          question: t('price.deleteQuestion'),
          consequence: t('price.deleteConsequence'),
          run: () => deletePrice(ctx, id),
        }
      }
    >
      <Card>
        <TextField form={form} name="zip" kind="digits" label={t('zip')} show={String} />
        <CategoryField form={form} current={price?.categoryId} />
        <TextField
          form={form}
          name="unitPrice"
          kind="decimal"
          label={t('price.amount')}
          show={formatAmount}
        />
        <TextField form={form} name="label" label={t('price.label')} hint={t('price.labelHint')} />
      </Card>
    </FormScreen>
  );
}
