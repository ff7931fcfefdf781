import { FormScreen } from '@shared/components/forms/FormScreen';
import { MomentField } from '@shared/components/forms/MomentField';
import { optionsOf, SelectField } from '@shared/components/forms/SelectField';
import { TextField } from '@shared/components/forms/TextField';
import { Card } from '@shared/components/Layout';
import { useRecordId, useServices } from '@shared/hooks/useServices';
import { useStoredForm } from '@shared/hooks/useStoredForm';
import { useWorkspace } from '@shared/hooks/useWorkspace';
import type { ScreenProps } from '@shared/routes';
import { addPayment, paymentForm, type PaymentFields } from '@shared/services/payments';
import type { Values } from '@shared/services/storedForm';
import { confirm } from '@store/dialog';
import { sendNow } from '@store/queue';
import { formatAmount, formatMoney, PAYMENT_METHODS, paymentNeedsConfirming } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from './BalanceCard';
import { useLedger } from './useLedger';

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { inspectionId } = route.params;
  const id = useRecordId();
  const form = useStoredForm(paymentForm, inspectionId);
  const totalCents = useWorkspace(inspectionId)?.totals.totalCents;
  const ledger = useLedger(inspectionId);
  if (!form || !ledger || totalCents === undefined) return null;

  const save = async (values: Values<PaymentFields>): Promise<boolean> => {
    if (paymentNeedsConfirming(values.amountCents, totalCents)) {
      const warning = t('payment.largeWarning', {
        amount: formatMoney(values.amountCents),
        total: formatMoney(totalCents),
      });
      if (!(await confirm(t('payment.largeQuestion'), warning, t('payment.recordAnyway'), 'warning')))
        return false;
    }
    await addPayment(ctx, inspectionId, id, values);
    sendNow();
    return true;
  };

  return (
    <FormScreen title={t('payment.add')} form={form} onSave={save}>
      <BalanceCard totalCents={totalCents} payments={ledger.payments} />
      <Card>
        <TextField
          form={form}
          name="amountCents"
          kind="decimal"
          label={t('payment.amount')}
          show={formatAmount}
        />
        <SelectField
          form={form}
          name="method"
          label={t('payment.method')}
          options={optionsOf(PAYMENT_METHODS, (method) => t(`terms.paymentMethod.${method}`))}
        />
        <TextField
          form={form}
          name="reference"
          label={t('payment.reference')}
          hint={t('payment.referenceHint')}
          autoCorrect={false}
        />
        <MomentField form={form} name="receivedOn" mode="date" label={t('date')} />
        <TextField form={form} name="payer" kind="name" label={t('payment.payer')} />
      </Card>
    </FormScreen>
  );
}
