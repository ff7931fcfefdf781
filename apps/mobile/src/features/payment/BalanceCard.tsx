import { AmountLine } from '@shared/components/AmountLine';
import { Card, Divider } from '@shared/components/Layout';
import { balanceCents, formatMoney, type Payment } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function BalanceCard({
  totalCents,
  payments,
}: {
  totalCents: number;
  payments: Payment[];
}): ReactNode {
  const { t } = useTranslation();
  const balance = balanceCents(totalCents, payments);
  return (
    <Card gap="sm" testID="balance">
      <AmountLine label={t('pricing.total')} amount={formatMoney(totalCents)} />
      <AmountLine label={t('payment.paid')} amount={formatMoney(totalCents - balance)} />
      <Divider />
      <AmountLine
        strong
        label={t(balance < 0 ? 'payment.overpaid' : 'payment.balanceDue')}
        amount={formatMoney(Math.abs(balance))}
      />
    </Card>
  );
}
