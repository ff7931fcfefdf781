import { useRuntime } from '@shared/hooks/useServices';
import { loadSends } from '@shared/outbox/queue';
import { createOutbox, keepDraining } from '@shared/outbox/worker';
import { isOnline, onForeground, onReconnect } from '@shared/platform/network';
import type { Context } from '@shared/services/context';
import { finishStagedPhotos } from '@shared/services/pictures';
import { useQueue } from '@store/queue';
import { useSession } from '@store/session';
import { flushUnsaved, useUnsaved } from '@store/unsaved';
import { useEffect } from 'react';
import { expireSession } from '../signIn/session';

const DISK_RETRY_MS = 3_000;

function useQueueCounts(ctx: Context): void {
  useEffect(() => {
    const count = async (): Promise<void> => {
      const sends = await loadSends(ctx);
      const failed = sends.filter(({ state }) => state === 'failed').length;
      useQueue.setState({ waiting: sends.length - failed, failed });
    };
    const recount = (): void => void count().catch(() => undefined);
    recount();
    return ctx.db.onCommit(({ quiet }) => quiet || recount());
  }, [ctx]);
}

function useOutbox(ctx: Context): void {
  const { api } = useRuntime();
  useEffect(() => {
    const { drainNow, stop } = keepDraining(
      createOutbox(ctx, {
        api,
        isOnline,
        token() {
          const { inspector, token } = useSession.getState();
          return inspector?.id === ctx.inspectorId ? token : null;
        },
        onUnauthorized: expireSession,
        onUpload: (upload) => useQueue.setState({ upload }),
      }),
    );
    // Sends that are already failing wait for their round, or a few quick taps would use up their five tries.
    const sendNew = async (): Promise<void> =>
      drainNow((await loadSends(ctx)).flatMap(({ id, failures }) => (failures === 0 ? [id] : [])));
    useQueue.setState({ sendNow: () => void sendNew().catch(() => undefined) });
    const onSignIn = useSession.subscribe((now, before) => now.token !== before.token && drainNow());
    const stops = [stop, onSignIn, onForeground(drainNow), onReconnect(drainNow)];
    return () => stops.forEach((each) => each());
  }, [ctx, api]);
}

/** Keeps trying what a full disk refused. Coming back to the app often means that space was freed. */
function useDiskRetries(ctx: Context): void {
  const failing = useUnsaved((state) => state.failing);
  useEffect(() => {
    if (!failing) return;
    const timer = setInterval(() => flushUnsaved().catch(() => undefined), DISK_RETRY_MS);
    return () => clearInterval(timer);
  }, [failing]);

  useEffect(() => {
    const finish = (): void => void finishStagedPhotos(ctx).catch(() => undefined);
    finish();
    return onForeground(finish);
  }, [ctx]);
}

/** Everything that goes on behind the screens while an inspector is signed in. */
export function useBackgroundWork(ctx: Context): void {
  useQueueCounts(ctx);
  useOutbox(ctx);
  useDiskRetries(ctx);
}
