import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toastDismissed } from '../../store/toastSlice';
import { ToastBanner } from './ToastBanner';

const TOAST_DURATION_MS = 3500;

/** Announces and dismisses the toast, and displays it unless an AppModal does. */
export function ToastHost() {
  const dispatch = useAppDispatch();
  const { current: toast, openModalCount } = useAppSelector(
    state => state.toast,
  );

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(
        () => dispatch(toastDismissed()),
        TOAST_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast, dispatch]);

  return openModalCount === 0 ? <ToastBanner /> : null;
}
