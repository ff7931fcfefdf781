import type { UploadProgress } from '@shared/outbox/steps';
import { create } from 'zustand';

interface QueueState {
  waiting: number;
  failed: number;
  upload: UploadProgress | null;
  /** Tries what was just queued now, rather than at the next round. */
  sendNow(): void;
}

export const useQueue = create<QueueState>(() => ({
  waiting: 0,
  failed: 0,
  upload: null,
  sendNow: () => undefined,
}));

export const sendNow = (): void => useQueue.getState().sendNow();
