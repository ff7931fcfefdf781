import { showToast } from '@store/toast';
import type { Context } from '../services/context';
import { purgeRemoved } from '../services/recovery';

/** Offers to bring back a removed finding or photo. When the offer ends, it goes for good, at the latest on the next launch. */
export function offerUndo(
  ctx: Context,
  id: string,
  message: string,
  restore: (ctx: Context, id: string) => Promise<void>,
): void {
  showToast({
    message,
    undo: () => restore(ctx, id),
    onGone: () => void purgeRemoved(ctx, id).catch(() => undefined),
  });
}
