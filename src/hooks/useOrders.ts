import { useEffect } from 'react';
import {
  api,
  useGetCheckoutQuery,
  useGetOrderQuery,
  useListOrdersQuery,
  type Order,
} from '../services/api/generated';
import { usePollingOptions } from './usePollingOptions';
import { useAppDispatch, useAppSelector, useIsSignedIn } from './useStore';

const DEPOSIT_POLLING_INTERVAL_MS = 5000;

/**
 * Returns `expiresAt` on the phone's clock, which may be wrong, or 0 without it.
 * At the deadline, orders and listings reload.
 */
function useReservationDeadline(expiresAt: string | undefined): number {
  const dispatch = useAppDispatch();
  const offsetMs = useAppSelector(state => state.serverClock.offsetMs);
  const deadlineMs = expiresAt ? Date.parse(expiresAt) - offsetMs : 0;
  useEffect(() => {
    if (deadlineMs > Date.now()) {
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
    isActive ? query.currentData?.expiresAt : undefined,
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
    isPending ? query.currentData?.expiresAt : undefined,
  );
  return { query, deadlineMs };
}
