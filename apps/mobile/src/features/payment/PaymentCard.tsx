import { useNavigation } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { Pill } from '@shared/components/Chip';
import { Column, Divider, Row, surfaces } from '@shared/components/Layout';
import { DeliveryLine, MailPill, SendProblem } from '@shared/components/Sending';
import { useServices } from '@shared/hooks/useServices';
import type { Send } from '@shared/outbox/queue';
import { voidPayment, type Ledger, type Receipt } from '@shared/services/payments';
import { confirm } from '@store/dialog';
import { sendNow } from '@store/queue';
import { formatCalendarDate, formatDayAndTime, formatMoney, type Payment } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function ReceiptEntry({ receipt, send }: { receipt: Receipt; send?: Send }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm" testID="receipt">
      <Divider />
      <Row>
        <AppText face="chip" grow>
          {t('receipt.summary', { count: receipt.deliveries.length })}
        </AppText>
        <MailPill state={receipt.state} />
      </Row>
      {receipt.state === 'sent' ? (
        <AppText face="caption" quiet>
          {[
            ...receipt.deliveries.map(({ recipient }) => recipient),
            formatDayAndTime(receipt.sentAt ?? ''),
          ].join('\n')}
        </AppText>
      ) : (
        receipt.deliveries.map((delivery) => <DeliveryLine key={delivery.recipient} delivery={delivery} />)
      )}
      {send && <SendProblem send={send} />}
    </Column>
  );
}

export function PaymentCard({
  inspectionId,
  payment,
  ledger,
}: {
  inspectionId: string;
  payment: Payment;
  ledger: Ledger;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();
  const amount = formatMoney(payment.amountCents);
  const voidEntry = ledger.payments.find(({ voidsId }) => voidsId === payment.id);
  const how = `${t(`terms.paymentMethod.${payment.method}`)} ${payment.reference}`.trim();

  async function cancel(): Promise<void> {
    if (
      !(await confirm(t('payment.voidQuestion', { amount }), t('payment.voidConsequence'), t('payment.void')))
    )
      return;
    await voidPayment(ctx, inspectionId, payment.id);
    sendNow();
  }

  return (
    <View style={surfaces.row}>
      <Row wrap>
        <AppText face="section" style={voidEntry && { textDecorationLine: 'line-through' }}>
          {amount}
        </AppText>
        {voidEntry && (
          <Pill tone="bad" label={t('payment.voided', { date: formatCalendarDate(voidEntry.receivedOn) })} />
        )}
      </Row>
      <AppText quiet>{[how, formatCalendarDate(payment.receivedOn), payment.payer].join(' · ')}</AppText>
      {!voidEntry && (
        <Row>
          <Button
            grow
            look="soft"
            label={t('receipt.send')}
            onPress={() => navigation.navigate('ReceiptForm', { inspectionId, paymentId: payment.id })}
          />
          <Button look="softRed" label={t('payment.void')} onPress={cancel} />
        </Row>
      )}
      {ledger.receipts.map(
        (receipt) =>
          receipt.paymentId === payment.id && (
            <ReceiptEntry
              key={receipt.id}
              receipt={receipt}
              send={ledger.sends.find(({ id }) => id === receipt.id)}
            />
          ),
      )}
    </View>
  );
}
