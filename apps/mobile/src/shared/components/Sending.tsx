import { sendNow } from '@store/queue';
import type { Delivery, MailState } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices';
import { retrySends, type Send } from '../outbox/queue';
import { tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Pill } from './Chip';
import { Column, Row } from './Layout';
import { Notice } from './Notice';

const MAIL_TONES: Record<MailState, Tone> = { queued: 'warning', sent: 'good', failed: 'bad' };

export function MailPill({ state }: { state: MailState }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`mailState.${state}`)} tone={MAIL_TONES[state]} />;
}

/** One recipient, and why the mail did not reach them if it failed. */
export function DeliveryLine({ delivery }: { delivery: Delivery }): ReactNode {
  return (
    <Column gap="xs">
      <Row>
        <AppText grow>{delivery.recipient}</AppText>
        <MailPill state={delivery.state} />
      </Row>
      {delivery.state === 'failed' && (
        <AppText face="caption" color={tones.bad.ink}>
          {delivery.error}
        </AppText>
      )}
    </Column>
  );
}

/** Why a send's last try failed, with Retry once the queue has given up on it. */
export function SendProblem({ send }: { send: Send }): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  if (send.problem === null) return null;
  const text = t(`problem.${send.problem}`, { error: send.error ?? '' });
  if (send.state === 'pending') return <Notice tone="warning" text={`${text} ${t('queue.willRetry')}`} />;
  return (
    <Notice
      tone="bad"
      text={text}
      action={t('retry')}
      onPress={() => retrySends(ctx, 'id', send.id).then(sendNow)}
    />
  );
}
