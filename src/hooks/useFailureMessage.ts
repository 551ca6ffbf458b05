import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getRequestFailure } from '../services/api/requestFailure';

/** Returns a function that gives the user's message for a request error, preferring the server's. */
export function useFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const failure = getRequestFailure(error);
      if (failure.kind === 'refused') {
        return failure.message;
      }
      return (
        (failure.kind === 'server' && failure.message) ||
        t(`common.failure.${failure.kind}`)
      );
    },
    [t],
  );
}
