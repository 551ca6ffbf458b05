import type { AppContext, Context } from '../../context.js';
import { createNotFoundError } from '../../http/errors.js';
import { formatAddress } from '../districts/service.js';
import type { ListingSummary } from '../listings/schemas.js';
import { getListingSummaries } from '../listings/service.js';
import { MAXIMUM_LISTED_ORDERS, RESERVATION_DURATION_MS } from './limits.js';
import { selectPayments } from './paymentQueries.js';
import {
  selectEvents,
  selectOrder,
  selectUserOrders,
  type OrderRow,
} from './queries.js';
import type { Order, OrderSummary } from './schemas.js';
import { isOpenState, OPEN_STATES } from './states.js';
import { releaseReservations } from './transitionService.js';

/** Returns no cards without a payment gateway. */
export function listCards({ paymentGateway, settings }: AppContext) {
  return paymentGateway === null ? [] : settings.checkout.cards;
}

export function getCountdown({ clock }: Context) {
  return { serverTime: clock.now(), durationMs: RESERVATION_DURATION_MS };
}

/** Loads the listings of `rows` and returns a function that looks one up by ID. */
export async function loadListings(
  context: Context,
  rows: Array<{ listingId: string }>,
): Promise<(listingId: string) => ListingSummary> {
  const listings = await getListingSummaries(
    context,
    rows.map(row => row.listingId),
  );
  const listingsById = new Map(listings.map(listing => [listing.id, listing]));
  return listingId => {
    const listing = listingsById.get(listingId);
    if (listing === undefined) {
      throw new Error(`Listing ${listingId} was not loaded`);
    }
    return listing;
  };
}

/** The state may predate an elapsed deadline. */
export async function getOwnedOrderRow(
  context: Context,
  userId: string,
  id: string,
): Promise<OrderRow> {
  const order = await selectOrder(context.pool, id);
  if (order?.userId !== userId) {
    throw createNotFoundError();
  }
  return order;
}

export async function getOrder(
  context: AppContext,
  userId: string,
  id: string,
): Promise<Order> {
  await releaseReservations(context, userId);
  const order = await getOwnedOrderRow(context, userId, id);
  const [getListing, events, payments] = await Promise.all([
    loadListings(context, [order]),
    selectEvents(context.pool, id),
    selectPayments(context.pool, id),
  ]);
  const { transferAccount } = context.settings.checkout;
  return {
    ...order,
    ...getCountdown(context),
    isOpen: isOpenState(order.state),
    listing: getListing(order.listingId),
    balanceKrw: order.priceKrw - order.depositKrw,
    delivery: order.delivery && {
      address: formatAddress(order.delivery),
      contactPhone: order.delivery.contactPhone,
    },
    paymentOptions:
      order.state === 'pending'
        ? { cards: listCards(context), transferAccount }
        : null,
    payments,
    events,
  };
}

export async function listOrders(
  context: Context,
  userId: string,
): Promise<OrderSummary[]> {
  await releaseReservations(context, userId);
  const orders = await selectUserOrders(
    context.pool,
    userId,
    OPEN_STATES,
    MAXIMUM_LISTED_ORDERS,
  );
  const getListing = await loadListings(context, orders);
  return orders.map(order => ({
    ...order,
    isOpen: isOpenState(order.state),
    listing: getListing(order.listingId),
  }));
}
