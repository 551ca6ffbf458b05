import { useCallback } from 'react';
import { toastShown, type Toast } from '../store/toastSlice';
import { useAppDispatch } from './useStore';

export function useToast(): (message: string, tone?: Toast['tone']) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (message, tone = 'positive') => {
      dispatch(toastShown({ message, tone }));
    },
    [dispatch],
  );
}
