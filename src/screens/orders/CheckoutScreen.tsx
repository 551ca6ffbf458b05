import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckoutForm } from '../../components/orders/CheckoutForm';
import { CheckoutSkeleton } from '../../components/orders/Skeletons';
import { ErrorState, LoadingState, Screen } from '../../components/ui';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import { useCheckoutQuery } from '../../hooks/useOrders';
import type { RootScreenProps } from '../../navigation/types';

export function CheckoutScreen({
  navigation,
  route,
}: RootScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const { query, deadlineMs } = useCheckoutQuery(route.params.listingId);
  const userQuery = useCurrentUserQuery();
  const openOrder = useCallback(
    (orderId: string, opensCardSheet: boolean) =>
      navigation.replace('OrderDetail', {
        orderId,
        ...(opensCardSheet && { opensCardSheet }),
      }),
    [navigation],
  );

  if (query.currentData && !userQuery.isLoading) {
    return (
      <CheckoutForm
        checkout={query.currentData}
        deadlineMs={deadlineMs}
        phone={userQuery.data?.phone ?? ''}
        onOrdered={openOrder}
      />
    );
  }
  return (
    <Screen title={t('checkout.title')}>
      {query.error && !query.isFetching ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingState>
          <CheckoutSkeleton />
        </LoadingState>
      )}
    </Screen>
  );
}
