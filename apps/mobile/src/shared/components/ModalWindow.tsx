import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface ModalWindowProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A see-through window over the whole app. It shows for as long as it is rendered. */
export function ModalWindow({ title, onClose, children }: ModalWindowProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
