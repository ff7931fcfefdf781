import { sendNow, useQueue } from '@store/queue';
import { useSession } from '@store/session';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { retrySends } from '../outbox/queue';
import { Notice } from './Notice';
import { screenStyles } from './Screen';

export function QueueBanner(): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { waiting, failed, upload } = useQueue();
  const signedOut = useSession((state) => state.token === null);
  if (waiting + failed === 0) return null;

  const state = upload
    ? t('queue.uploading', { ...upload })
    : t(signedOut ? 'queue.needsSignIn' : 'queue.automatic');
  const text = [
    waiting > 0 && t('queue.waiting', { count: waiting }),
    failed > 0 ? t('queue.failed', { count: failed }) : state,
  ]
    .filter(Boolean)
    .join(' · ');
  const retry = failed > 0 && {
    action: t('queue.retryAll'),
    onPress: () => retrySends(ctx, 'inspectorId', ctx.inspectorId).then(sendNow),
  };
  const signIn = signedOut && {
    action: t('signIn.action'),
    onPress: () => useSession.setState({ renewing: true }),
  };
  return (
    <View style={screenStyles.banner}>
      <Notice
        tone={failed > 0 ? 'bad' : 'warning'}
        icon="cloud-upload-outline"
        text={text}
        {...(signIn || retry)}
      />
    </View>
  );
}
