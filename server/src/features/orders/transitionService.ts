import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { runInTransaction } from '../../db/transaction.js';
import { createNotFoundError } from '../../http/errors.js';
import type { Clock } from '../../time/clock.js';
import { lockListing, setListingState } from '../listings/service.js';
import { recordTransaction } from '../trends/eventService.js';
import { createConflictError } from './errors.js';
import { markRefundDue } from './paymentQueries.js';
import {
  insertEvent,
  selectOrder,
  updateState,
  type OrderRow,
} from './queries.js';
import {
  closeReservation,
  selectActiveReservationByListing,
  selectOverdueListingIds,
  type ReservationRow,
} from './reservationQueries.js';
import { canTransition, type OrderEvent } from './states.js';

async function getOrderRow(database: Database, id: string): Promise<OrderRow> {
  const order = await selectOrder(database, id);
  if (order === null) {
    throw createNotFoundError();
  }
  return order;
}

/** Ends a reservation and puts its car back on sale. */
export async function endReservation(
  transaction: Database,
  { id, listingId }: Pick<ReservationRow, 'id' | 'listingId'>,
  state: 'expired' | 'released',
  now: Date,
): Promise<void> {
  await closeReservation(transaction, id, state);
  const listing = await lockListing(transaction, listingId, now);
  // The operator can withdraw a car between its deadline and the persisting of the expiry.
  if (listing.state !== 'withdrawn') {
    await setListingState(transaction, listingId, { state: 'available' });
  }
}

/**
 * Moves `order`, whose listing `transaction` has locked, to `event.state`, with its effects on the
 * reservation, the listing and the deposit. Throws a 409 ApiError outside the transition table.
 */
export async function applyTransition(
  transaction: Database,
  order: OrderRow,
  event: OrderEvent,
): Promise<void> {
  const { id, listingId, reservationId } = order;
  if (!canTransition(order.state, event.state, event.actor)) {
    throw createConflictError('invalid_transition');
  }
  await updateState(transaction, id, event.state);
  await insertEvent(transaction, id, event);

  if (event.state === 'deposit_paid' && order.userId !== null) {
    await closeReservation(transaction, reservationId, 'completed');
    await setListingState(transaction, listingId, {
      state: 'reserved',
      reservedBy: order.userId,
      reservedUntil: null,
    });
  } else if (event.state === 'delivered') {
    const occurredAt = event.createdAt;
    const { model } = await lockListing(transaction, listingId, occurredAt);
    await setListingState(transaction, listingId, { state: 'sold' });
    await recordTransaction(transaction, {
      kind: 'order',
      id,
      model,
      occurredAt,
    });
  } else if (event.state === 'cancelled') {
    await endReservation(
      transaction,
      { id: reservationId, listingId },
      event.actor === 'system' ? 'expired' : 'released',
      event.createdAt,
    );
    await markRefundDue(transaction, id);
  }
}

/**
 * Locks a listing, which serialises all writes to its reservations, orders and payments, and persists
 * an elapsed deadline. Returns the reservation that is still active and the time after the lock wait.
 */
export async function lockReservation(
  transaction: Database,
  clock: Clock,
  listingId: string,
): Promise<{ reservation: ReservationRow | null; now: Date }> {
  await lockListing(transaction, listingId, clock.now());
  const now = clock.now();
  const reservation = await selectActiveReservationByListing(
    transaction,
    listingId,
  );
  if (reservation === null || reservation.expiresAt > now) {
    return { reservation, now };
  }
  if (reservation.orderId === null) {
    await endReservation(transaction, reservation, 'expired', now);
  } else {
    const order = await getOrderRow(transaction, reservation.orderId);
    await applyTransition(transaction, order, {
      state: 'cancelled',
      actor: 'system',
      createdAt: reservation.expiresAt,
    });
  }
  return { reservation: null, now };
}

/** As `lockReservation` for the listing of an order, which is read again under the lock. */
export async function lockOrder(
  transaction: Database,
  clock: Clock,
  id: string,
): Promise<{ order: OrderRow; now: Date }> {
  const { listingId } = await getOrderRow(transaction, id);
  const { now } = await lockReservation(transaction, clock, listingId);
  return { order: await getOrderRow(transaction, id), now };
}

/** Persists the elapsed deadlines of `userId`, or of every user. Reads call it, so they never depend on the job. */
export async function releaseReservations(
  { pool, clock }: Context,
  userId: string | null = null,
): Promise<void> {
  const listingIds = await selectOverdueListingIds(pool, clock.now(), userId);
  for (const listingId of listingIds) {
    await runInTransaction(pool, transaction =>
      lockReservation(transaction, clock, listingId),
    );
  }
}
