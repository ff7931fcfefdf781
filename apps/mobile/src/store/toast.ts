import { create } from 'zustand';

export interface Toast {
  message: string;
  undo?: () => Promise<void>;
  /** Runs when the toast goes, whether or not Undo was tapped. */
  onGone?: () => void;
}

const SHOWN_MS = { plain: 3_500, withUndo: 15_000 };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.getState().toast?.onGone?.();
  useToast.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  hideToast();
  useToast.setState({ toast });
  timer = setTimeout(hideToast, toast.undo ? SHOWN_MS.withUndo : SHOWN_MS.plain);
}
