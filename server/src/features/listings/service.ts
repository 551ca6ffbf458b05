import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { createNotFoundError } from '../../http/errors.js';
import {
  applyReservationExpiry,
  type Listing,
  type StateChange,
} from './listing.js';
import {
  selectListingForUpdate,
  selectListings,
  selectListingStatuses,
  updateListingState,
  updateViewCount,
} from './queries.js';
import type { ListingSummary } from './schemas.js';
import { loadSummaries } from './summaryService.js';

export type { Listing, StateChange } from './listing.js';

/** Throws a 404 ApiError for an unknown or withdrawn listing. */
export async function getListing(
  context: Context,
  id: string,
): Promise<Listing> {
  const [listing] = await selectListings(context.pool, [id]);
  if (!listing || listing.state === 'withdrawn') {
    throw createNotFoundError();
  }
  return applyReservationExpiry(listing, context.clock.now());
}

/** Follows the order of `ids`, once per listing. A withdrawn listing reads as sold. Call outside a transaction. */
export async function getListingSummaries(
  context: Context,
  ids: string[],
): Promise<ListingSummary[]> {
  return loadSummaries(context, await selectListingStatuses(context.pool, ids));
}

/**
 * Locks the listing until `transaction` ends. A reservation that has expired at `now` reads as available.
 * Throws a 404 ApiError for an unknown listing; a withdrawn one is returned in that state.
 */
export async function lockListing(
  transaction: Database,
  id: string,
  now: Date,
): Promise<Listing> {
  const listing = await selectListingForUpdate(transaction, id);
  if (listing === null) {
    throw createNotFoundError();
  }
  return applyReservationExpiry(listing, now);
}

/** The caller holds the lock from `lockListing` and has checked that the change is allowed. */
export function setListingState(
  transaction: Database,
  id: string,
  change: StateChange,
): Promise<void> {
  return updateListingState(transaction, id, change);
}

export function incrementViewCount(
  database: Database,
  id: string,
  increment = 1,
): Promise<void> {
  return updateViewCount(database, id, increment);
}
