import type { AppContext, Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import {
  acquireTransactionLock,
  runInTransaction,
} from '../../db/transaction.js';
import {
  createNotFoundError,
  createUnauthenticatedError,
} from '../../http/errors.js';
import { addMilliseconds, type Clock } from '../../time/clock.js';
import { lockUserForShare } from '../accounts/userService.js';
import { lockListing, setListingState } from '../listings/service.js';
import { createConflictError } from './errors.js';
import { getDepositRange, listDepositPresets } from './financing.js';
import {
  MAXIMUM_RESERVATIONS_PER_ACCOUNT,
  MAXIMUM_RESERVATIONS_PER_CAR,
  RESERVATION_DURATION_MS,
  RESERVATION_WINDOW_MS,
} from './limits.js';
import {
  insertReservation,
  selectActiveReservationByUser,
  selectLatestReservation,
  selectUnpaidListingIds,
  type ReservationRow,
} from './reservationQueries.js';
import type { Checkout, NewCheckout } from './schemas.js';
import { getCountdown, listCards, loadListings } from './service.js';
import {
  endReservation,
  lockReservation,
  releaseReservations,
} from './transitionService.js';

/** Serialises one buyer's reservations and orders, and refuses a buyer who has requested deletion. */
export async function lockBuyer(
  transaction: Database,
  userId: string,
): Promise<void> {
  await acquireTransactionLock(transaction, `buyer:${userId}`);
  const buyer = await lockUserForShare(transaction, userId);
  if (buyer === null) {
    throw createUnauthenticatedError();
  }
  if (buyer.deletionRequestedAt !== null) {
    throw createConflictError('deletion_requested');
  }
}

/** Locks `listingId` and the car that the buyer holds. Returns the buyer's reservation if it is still active. */
async function lockBothListings(
  transaction: Database,
  clock: Clock,
  userId: string,
  listingId: string,
): Promise<ReservationRow | null> {
  const held = await selectActiveReservationByUser(transaction, userId);
  // Sorted, so that two buyers who request each other's car do not deadlock.
  const listingIds = held ? [held.listingId, listingId].sort() : [listingId];
  for (const id of listingIds) {
    await lockReservation(transaction, clock, id);
  }
  return selectActiveReservationByUser(transaction, userId);
}

async function checkReservationLimits(
  transaction: Database,
  userId: string,
  listingId: string,
  now: Date,
): Promise<void> {
  const since = addMilliseconds(now, -RESERVATION_WINDOW_MS);
  const listingIds = await selectUnpaidListingIds(transaction, userId, since);
  const sameCarCount = listingIds.filter(id => id === listingId).length;
  if (sameCarCount >= MAXIMUM_RESERVATIONS_PER_CAR) {
    throw createConflictError('car_reservation_limit');
  }
  if (listingIds.length >= MAXIMUM_RESERVATIONS_PER_ACCOUNT) {
    throw createConflictError('account_reservation_limit');
  }
}

async function reserveListing(
  transaction: Database,
  clock: Clock,
  userId: string,
  { listingId, replacesReservation }: NewCheckout,
): Promise<void> {
  // Read before the locks, so a reservation that they find active cannot read as expired below.
  const requestedAt = clock.now();
  await lockBuyer(transaction, userId);
  const held = await lockBothListings(transaction, clock, userId, listingId);
  const listing = await lockListing(transaction, listingId, requestedAt);
  if (listing.state === 'reserved' && listing.reservedBy === userId) {
    return;
  }
  if (listing.state !== 'available') {
    throw createConflictError(
      listing.state === 'reserved' ? 'listing_reserved' : 'listing_sold',
    );
  }

  const now = clock.now();
  await checkReservationLimits(transaction, userId, listingId, now);
  if (held !== null) {
    if (held.orderId !== null) {
      throw createConflictError('pending_order');
    }
    if (!replacesReservation) {
      throw createConflictError('reservation_exists');
    }
    await endReservation(transaction, held, 'released', now);
  }

  const expiresAt = addMilliseconds(now, RESERVATION_DURATION_MS);
  await insertReservation(transaction, {
    listingId,
    userId,
    priceKrw: listing.priceKrw,
    createdAt: now,
    expiresAt,
  });
  await setListingState(transaction, listingId, {
    state: 'reserved',
    reservedBy: userId,
    reservedUntil: expiresAt,
  });
}

/** The state may predate an elapsed deadline. */
export async function getLatestReservation(
  { pool }: Context,
  userId: string,
  listingId: string,
): Promise<ReservationRow> {
  const reservation = await selectLatestReservation(pool, userId, listingId);
  if (reservation === null) {
    throw createNotFoundError();
  }
  return reservation;
}

export async function getCheckout(
  context: AppContext,
  userId: string,
  listingId: string,
): Promise<Checkout> {
  await releaseReservations(context, userId);
  const reservation = await getLatestReservation(context, userId, listingId);
  const getListing = await loadListings(context, [reservation]);
  return {
    ...reservation,
    ...getCountdown(context),
    listing: getListing(reservation.listingId),
    status: reservation.state,
    depositRange: getDepositRange(reservation.priceKrw),
    depositPresets: listDepositPresets(reservation.priceKrw),
    cards: listCards(context),
  };
}

export async function startCheckout(
  context: AppContext,
  userId: string,
  input: NewCheckout,
): Promise<Checkout> {
  await runInTransaction(context.pool, transaction =>
    reserveListing(transaction, context.clock, userId, input),
  );
  return getCheckout(context, userId, input.listingId);
}

/** Changes nothing unless `userId` holds the car. */
export function releaseReservation(
  { pool, clock }: Context,
  userId: string,
  listingId: string,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const { reservation, now } = await lockReservation(
      transaction,
      clock,
      listingId,
    );
    if (reservation?.userId !== userId) {
      return;
    }
    if (reservation.orderId !== null) {
      throw createConflictError('pending_order');
    }
    await endReservation(transaction, reservation, 'released', now);
  });
}
