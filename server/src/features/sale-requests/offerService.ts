import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { runInTransaction } from '../../db/transaction.js';
import { createNotFoundError } from '../../http/errors.js';
import { lockUserForShare } from '../accounts/userService.js';
import {
  createAcceptanceBlockedError,
  createOfferExpiredError,
} from './errors.js';
import { findExpiryEvent, isOfferExpired } from './offerExpiry.js';
import {
  lockOverdueOffers,
  lockSellerOffers,
  selectAcceptedRequests,
} from './offerQueries.js';
import {
  lockSaleRequest,
  selectSaleRequest,
  type SaleRequestRow,
} from './queries.js';
import type { SaleRequest } from './schemas.js';
import { getSaleRequest, lockOwnedSaleRequest } from './service.js';
import { applyTransition } from './transitionService.js';

export type { SaleRequestRow };

const EXPIRY_BATCH_SIZE = 100;

/** Repeating a `decision` changes nothing, even after the deadline or the payout. */
export async function decideOffer(
  context: Context,
  userId: string,
  id: string,
  decision: 'accepted' | 'declined',
): Promise<SaleRequest> {
  await runInTransaction(context.pool, async transaction => {
    // Locked before the request, in the same order as a deletion request.
    const seller = await lockUserForShare(transaction, userId);
    if (decision === 'accepted' && seller?.deletionRequestedAt) {
      throw createAcceptanceBlockedError();
    }
    const request = await lockOwnedSaleRequest(transaction, userId, id);
    // Read after the lock, so time spent waiting for it counts against the deadline.
    const now = context.clock.now();
    if (isOfferExpired(request, now)) {
      throw createOfferExpiredError();
    }
    const earlierDecision =
      request.state === 'paid' ? 'accepted' : request.state;
    if (earlierDecision !== decision) {
      await applyTransition(transaction, request, {
        state: decision,
        actor: 'seller',
        actorId: userId,
        createdAt: now,
      });
    }
  });
  return getSaleRequest(context, userId, id);
}

async function recordExpiries(
  transaction: Database,
  lockedRequests: SaleRequestRow[],
  now: Date,
): Promise<void> {
  for (const request of lockedRequests) {
    const event = findExpiryEvent(request, now);
    if (event) {
      await applyTransition(transaction, request, event);
    }
  }
}

/** Persists the expiry of one seller's overdue offers, so that the database no longer counts them as open. */
export async function expireSellerOffers(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const offers = await lockSellerOffers(transaction, userId);
  await recordExpiries(transaction, offers, now);
}

export async function expireOffers({ pool, clock }: Context): Promise<void> {
  let expiredCount: number;
  do {
    expiredCount = await runInTransaction(pool, async transaction => {
      const now = clock.now();
      const offers = await lockOverdueOffers(
        transaction,
        now,
        EXPIRY_BATCH_SIZE,
      );
      await recordExpiries(transaction, offers, now);
      return offers.length;
    });
  } while (expiredCount === EXPIRY_BATCH_SIZE);
}

/** Checks no access. */
export function findSaleRequest(
  database: Database,
  id: string,
): Promise<SaleRequestRow | null> {
  return selectSaleRequest(database, id);
}

/** Checks no access. Throws a 404 ApiError for an unknown `id`. */
export async function lockSaleRequestAsOperator(
  transaction: Database,
  id: string,
): Promise<SaleRequestRow> {
  const request = await lockSaleRequest(transaction, id);
  if (request === null) {
    throw createNotFoundError();
  }
  return request;
}

/** Returns the sales that await their payout, oldest first. */
export function listAcceptedRequests(
  database: Database,
): Promise<SaleRequestRow[]> {
  return selectAcceptedRequests(database);
}
