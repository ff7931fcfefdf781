import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { ModalWindowProps } from './ModalWindow';

/** iOS drops a Modal that opens while a sheet or the picker is up or closing, and later dialogs would wait behind it. */
export function DialogWindow({ children }: ModalWindowProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
