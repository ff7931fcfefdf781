export { ModalWindow as DialogWindow } from './ModalWindow';
