import { Refusal } from '@shared/services/context';
import { create } from 'zustand';

interface Edit {
  /** What is being written, for its screen to show again if it is reopened before the write succeeds. */
  value: unknown;
  write(): Promise<void>;
}

/** The newest edit under each key that is not on disk yet. */
const pending = new Map<string, Edit>();

/** Whether the disk has refused an edit that is still pending. */
export const useUnsaved = create<{ failing: boolean }>(() => ({ failing: false }));

export function unsavedValue<Value>(key: string): Value | undefined {
  return pending.get(key)?.value as Value | undefined;
}

function forget(key: string, edit: Edit): void {
  if (pending.get(key) === edit) pending.delete(key);
  if (pending.size === 0 && useUnsaved.getState().failing) useUnsaved.setState({ failing: false });
}

/** Writes an edit that takes the place of any pending one under `key`. If the disk fails, the edit is kept to retry. */
export async function saveOrKeep(key: string, edit: Edit): Promise<void> {
  pending.set(key, edit);
  try {
    await edit.write();
  } catch (error) {
    if (!(error instanceof Refusal)) return useUnsaved.setState({ failing: true });
    forget(key, edit);
    throw error;
  }
  forget(key, edit);
}

/** Tries every pending edit again, and throws if any is still not on disk. */
export async function flushUnsaved(): Promise<void> {
  await Promise.allSettled([...pending].map(([key, edit]) => saveOrKeep(key, edit)));
  if (useUnsaved.getState().failing) throw new Error('Some edits are not on disk');
}
