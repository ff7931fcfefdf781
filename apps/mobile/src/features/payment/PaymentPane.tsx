import { useNavigation } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { Heading } from '@shared/components/Layout';
import { ActionBar } from '@shared/components/Screen';
import { Scroll } from '@shared/components/Scroll';
import { SendProblem } from '@shared/components/Sending';
import type { Workspace } from '@shared/services/workspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from './BalanceCard';
import { PaymentCard } from './PaymentCard';
import { useLedger } from './useLedger';

export function PaymentPane({ workspace: { inspection, totals } }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger(inspection.id);
  if (!ledger) return null;

  const payments = ledger.payments.filter(({ voidsId }) => voidsId === null);
  return (
    <>
      <Scroll>
        <Heading>{t('payment.title')}</Heading>
        <BalanceCard totalCents={totals.totalCents} payments={ledger.payments} />
        {ledger.sends.map((send) => send.kind === 'sync' && <SendProblem key={send.id} send={send} />)}
        {payments.length === 0 && <AppText quiet>{t('payment.none')}</AppText>}
        {payments.map((payment) => (
          <PaymentCard key={payment.id} inspectionId={inspection.id} payment={payment} ledger={ledger} />
        ))}
      </Scroll>
      <ActionBar bare>
        <Button
          main
          icon="plus"
          label={t('payment.add')}
          onPress={() => navigation.navigate('PaymentForm', { inspectionId: inspection.id })}
        />
      </ActionBar>
    </>
  );
}
