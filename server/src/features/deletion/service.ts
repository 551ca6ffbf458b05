import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { runInTransaction } from '../../db/transaction.js';
import { createUnauthenticatedError } from '../../http/errors.js';
import { addMilliseconds, DAY_MS } from '../../time/clock.js';
import { setDeletionRequestedAt } from '../accounts/deletionService.js';
import type { User } from '../accounts/user.js';
import { lockUser } from '../accounts/userService.js';
import {
  hasReservationWithoutOrder,
  listUnsettledOrders,
  releaseBuyerReservation,
} from '../orders/deletionService.js';
import {
  cancelSellerVisits,
  summarizeOpenSales,
} from '../sale-requests/deletionService.js';
import { createBlockedError } from './errors.js';
import type { DeletionBlocker, DeletionStatus } from './schemas.js';

// Two days short of the promised 30, so that a failed purge can be retried in time.
const GRACE_PERIOD_DAYS = 28;
export const GRACE_PERIOD_MS = GRACE_PERIOD_DAYS * DAY_MS;

/** Returns the transactions in which money or a car is still owed to or by `userId`. */
export async function listBlockers(
  database: Database,
  userId: string,
  now: Date,
): Promise<DeletionBlocker[]> {
  const orders = await listUnsettledOrders(database, userId, now);
  const { acceptedIds } = await summarizeOpenSales(database, userId, now);
  return [
    ...orders.map(({ id, isRefundDue }): DeletionBlocker => ({
      type: isRefundDue ? 'refund' : 'order',
      id,
    })),
    ...acceptedIds.map((id): DeletionBlocker => ({ type: 'payout', id })),
  ];
}

export async function getDeletionStatus(
  { pool, clock }: Context,
  user: User,
): Promise<DeletionStatus> {
  const now = clock.now();
  const [blockers, { visitCount, offerCount }, hasReservation] =
    await Promise.all([
      listBlockers(pool, user.id, now),
      summarizeOpenSales(pool, user.id, now),
      hasReservationWithoutOrder(pool, user.id, now),
    ]);
  return {
    requestedAt: user.deletionRequestedAt,
    purgeAt: addMilliseconds(user.deletionRequestedAt ?? now, GRACE_PERIOD_MS),
    gracePeriodDays: GRACE_PERIOD_DAYS,
    blockers,
    visitCount,
    offerCount,
    hasReservation,
  };
}

/** Repeating a request keeps its first date. */
export async function requestDeletion(
  context: Context,
  userId: string,
): Promise<DeletionStatus> {
  const { pool, clock } = context;
  const updatedUser = await runInTransaction(pool, async transaction => {
    // Ordering, booking and accepting an offer lock this row FOR SHARE, so each precedes the check or sees the request.
    const user = await lockUser(transaction, userId);
    if (user === null) {
      throw createUnauthenticatedError();
    }
    if (user.deletionRequestedAt !== null) {
      return user;
    }
    const now = clock.now();
    const [blocker] = await listBlockers(transaction, userId, now);
    if (blocker) {
      throw createBlockedError(blocker);
    }
    await releaseBuyerReservation(transaction, clock, userId);
    await cancelSellerVisits(transaction, userId, now);
    await setDeletionRequestedAt(transaction, userId, now);
    return { ...user, deletionRequestedAt: now };
  });
  return getDeletionStatus(context, updatedUser);
}

export async function withdrawDeletion(
  context: Context,
  user: User,
): Promise<DeletionStatus> {
  // The purge can delete the row after the session was read.
  if (!(await setDeletionRequestedAt(context.pool, user.id, null))) {
    throw createUnauthenticatedError();
  }
  return getDeletionStatus(context, { ...user, deletionRequestedAt: null });
}
