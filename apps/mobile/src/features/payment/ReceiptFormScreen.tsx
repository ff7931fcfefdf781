import { FormScreen } from '@shared/components/forms/FormScreen';
import { TextField } from '@shared/components/forms/TextField';
import { Card } from '@shared/components/Layout';
import { CheckRow } from '@shared/components/ListRow';
import { useFields } from '@shared/hooks/useFields';
import { useRecordId, useServices } from '@shared/hooks/useServices';
import { useWorkspace } from '@shared/hooks/useWorkspace';
import type { ScreenProps } from '@shared/routes';
import { sendReceipt } from '@shared/services/payments';
import { sendNow } from '@store/queue';
import { emailListOf, LIMITS, reportRecipients } from '@termite/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const FIELDS = { others: emailListOf(LIMITS.recipientsPerSend - LIMITS.extraRecipients - 1) };

export function ReceiptFormScreen({ route }: ScreenProps<'ReceiptForm'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const id = useRecordId();
  const inspection = useWorkspace(route.params.inspectionId)?.inspection;
  const form = useFields(FIELDS, { initial: { others: '' } });
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  if (!inspection) return null;

  const known = reportRecipients(inspection);
  const isTicked = (address: string): boolean => ticks[address] ?? address === inspection.customerEmail;

  const send = ({ others }: { others: string[] }): Promise<void> =>
    sendReceipt(ctx, { id, ...route.params, recipients: [...known.filter(isTicked), ...others] }).then(
      sendNow,
    );

  return (
    <FormScreen
      title={t('receipt.title')}
      form={form}
      saveLabel={t('receipt.send')}
      onSave={send}
      refusedAt="others"
    >
      <Card title={t('sendTo')} gap="xs">
        {known.map((address) => (
          <CheckRow
            key={address}
            label={address}
            checked={isTicked(address)}
            onChange={(ticked) => setTicks({ ...ticks, [address]: ticked })}
          />
        ))}
        <TextField form={form} name="others" kind="emails" label={t('receipt.others')} />
      </Card>
    </FormScreen>
  );
}
