import type { UploadProgress } from '@shared/outbox/steps';
import { create } from 'zustand';

interface QueueState {
  waiting: number;
  failed: number;
  upload: UploadProgress | null;
  /** Tries the queue now rather than at its next round. */
  sendNow(): void;
}

export const useQueue = create<QueueState>(() => ({
  waiting: 0,
  failed: 0,
  upload: null,
  sendNow: () => undefined,
}));

export const sendNow = (): void => useQueue.getState().sendNow();
