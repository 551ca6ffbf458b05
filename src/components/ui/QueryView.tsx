import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useIsOffline } from '../../hooks/useStore';
import { EmptyState } from './EmptyState';
import { Column } from './Stack';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const action = { label: t('common.retry'), onPress: () => onRetry() };
  return useIsOffline() ? (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('common.failure.offlineTitle')}
      detail={t('common.failure.offlineDetail')}
      action={action}
    />
  ) : (
    <EmptyState
      icon={CloudAlert}
      tone="negative"
      title={t('common.failure.title')}
      detail={getFailureMessage(error)}
      action={action}
    />
  );
}

export function LoadingState({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="lg"
    >
      {children}
    </Column>
  );
}

interface QueryViewProps<Data> {
  query: {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the data of an RTK Query hook, or its loading, error or offline state. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingState>{skeleton}</LoadingState>;
}
