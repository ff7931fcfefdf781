import type { Tone } from '@shared/theme';
import { create } from 'zustand';

export interface Dialog {
  title: string;
  message: string;
  tone: Tone;
  /** The buttons before the closing one. The first is the main one. */
  choices: string[];
  /** The closing button's label, where "Cancel" or "OK" would not do. */
  dismiss?: string;
}

interface Shown extends Dialog {
  answer(choice: number | null): void;
}

export const useDialogs = create<{ queue: Shown[] }>(() => ({ queue: [] }));

/** Gives the index of the choice that was tapped, or null if the dialog was closed. */
export function choose(dialog: Dialog): Promise<number | null> {
  return new Promise((resolve) => {
    const shown: Shown = {
      ...dialog,
      answer(choice) {
        useDialogs.setState(({ queue }) => ({ queue: queue.filter((each) => each !== shown) }));
        resolve(choice);
      },
    };
    useDialogs.setState(({ queue }) => ({ queue: [...queue, shown] }));
  });
}

export async function confirm(
  title: string,
  message: string,
  action: string,
  tone: Tone = 'bad',
): Promise<boolean> {
  return (await choose({ title, message, tone, choices: [action] })) === 0;
}

export async function tell(title: string, message: string, tone: Tone = 'warning'): Promise<void> {
  const alreadyShown = useDialogs.getState().queue.some((dialog) => dialog.message === message);
  if (!alreadyShown) await choose({ title, message, tone, choices: [] });
}
