import { useEffect } from 'react';
import {
  api,
  useGetCheckoutQuery,
  useGetOrderQuery,
  useListOrdersQuery,
  type Order,
} from '../services/api/generated';
import { usePollingOptions } from './usePollingOptions';
import { useAppDispatch, useIsSignedIn } from './useStore';

const DEPOSIT_POLLING_INTERVAL_MS = 5000;

/**
 * Returns the reservation's deadline on the phone's clock: the time of the response plus the server's
 * remaining duration, so a wrong clock does not matter. At the deadline, orders and listings reload.
 */
function useReservationDeadline(
  remainingMs: number | undefined,
  receivedAtMs: number | undefined,
): number {
  const dispatch = useAppDispatch();
  const deadlineMs =
    remainingMs && receivedAtMs ? receivedAtMs + remainingMs : 0;
  useEffect(() => {
    if (deadlineMs > 0) {
      const timer = setTimeout(
        () => dispatch(api.util.invalidateTags(['Orders', 'Listings'])),
        deadlineMs - Date.now(),
      );
      return () => clearTimeout(timer);
    }
  }, [deadlineMs, dispatch]);
  return deadlineMs;
}

export function useCheckoutQuery(listingId: string) {
  const { currentData } = api.endpoints.getCheckout.useQueryState({
    listingId,
  });
  const isActive = currentData?.status === 'active';
  const query = useGetCheckoutQuery({ listingId }, usePollingOptions(isActive));
  const deadlineMs = useReservationDeadline(
    isActive ? query.currentData?.remainingMs : undefined,
    query.fulfilledTimeStamp,
  );
  return { query, deadlineMs };
}

/** Skipped for a guest. */
export function useOrdersQuery() {
  const skip = !useIsSignedIn();
  const { currentData } = api.endpoints.listOrders.useQueryState(undefined, {
    skip,
  });
  const options = usePollingOptions(!!currentData?.some(order => order.isOpen));
  return useListOrdersQuery(undefined, { ...options, skip });
}

export function getCardPaymentState({ payments }: Order) {
  return payments.find(({ channel }) => channel === 'card')?.state;
}

export function useOrderQuery(id: string) {
  const { currentData: order } = api.endpoints.getOrder.useQueryState({ id });
  const isPending = order?.state === 'pending';
  const isUnsettled = order?.payments.some(
    ({ state }) => state === 'processing' || state === 'refund_due',
  );
  const query = useGetOrderQuery(
    { id },
    usePollingOptions(
      !!(order?.isOpen || isUnsettled),
      isPending ? DEPOSIT_POLLING_INTERVAL_MS : undefined,
    ),
  );
  const deadlineMs = useReservationDeadline(
    isPending ? query.currentData?.remainingMs : undefined,
    query.fulfilledTimeStamp,
  );
  return { query, deadlineMs };
}
