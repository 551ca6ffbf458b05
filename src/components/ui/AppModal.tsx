import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import { modalClosed, modalOpened } from '../../store/toastSlice';
import { ToastBanner } from './ToastBanner';

interface AppModalProps {
  isVisible?: boolean;
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A Modal is a window above the whole app, so it closes with its screen and displays the toast itself. */
export function AppModal({
  isVisible = true,
  label,
  onClose,
  children,
}: AppModalProps) {
  const dispatch = useAppDispatch();
  // It would otherwise cover the Sign in that a 401 opens.
  const isOpen = useIsFocused() && isVisible;

  useEffect(() => {
    if (isOpen) {
      dispatch(modalOpened());
      return () => {
        dispatch(modalClosed());
      };
    }
  }, [isOpen, dispatch]);

  return (
    <Modal
      visible={isOpen}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
      {isOpen && <ToastBanner />}
    </Modal>
  );
}
