import type { Database } from '../../db/pool.js';
import type { Clock } from '../../time/clock.js';
import {
  clearOrderReferences,
  selectUnsettledOrders,
  type UnsettledOrder,
} from './deletionQueries.js';
import { selectActiveReservationByUser } from './reservationQueries.js';
import { endReservation, lockReservation } from './transitionService.js';

/** Returns the orders of `userId` that are open, have a charge with an unknown outcome or have a refund due. */
export function listUnsettledOrders(
  database: Database,
  userId: string,
  now: Date,
): Promise<UnsettledOrder[]> {
  return selectUnsettledOrders(database, userId, now);
}

export async function hasReservationWithoutOrder(
  database: Database,
  userId: string,
  now: Date,
): Promise<boolean> {
  const reservation = await selectActiveReservationByUser(database, userId);
  return reservation?.orderId === null && reservation.expiresAt > now;
}

/** Releases the car that `userId` holds without an order, and persists an elapsed deadline. */
export async function releaseBuyerReservation(
  transaction: Database,
  clock: Clock,
  userId: string,
): Promise<void> {
  const held = await selectActiveReservationByUser(transaction, userId);
  if (held === null) {
    return;
  }
  const { reservation, now } = await lockReservation(
    transaction,
    clock,
    held.listingId,
  );
  if (reservation?.id === held.id && reservation.orderId === null) {
    await endReservation(transaction, reservation, 'released', now);
  }
}

/** Clears the text that would outlive `userId` in its orders: a bank's reference can name the payer. */
export function anonymizeOrders(
  transaction: Database,
  userId: string,
): Promise<void> {
  return clearOrderReferences(transaction, userId);
}
