import type { Context } from '../../context.js';
import {
  acquireTransactionLock,
  runInTransaction,
} from '../../db/transaction.js';
import type { ListingSummary } from '../listings/schemas.js';
import { getListing, getListingSummaries } from '../listings/service.js';
import { createFavoriteLimitError } from './errors.js';
import {
  deleteFavorite,
  insertFavorite,
  selectFavoriteIds,
} from './queries.js';

export const MAXIMUM_FAVORITE_COUNT = 100;

export async function listFavorites(
  context: Context,
  userId: string,
): Promise<ListingSummary[]> {
  return getListingSummaries(
    context,
    await selectFavoriteIds(context.pool, userId),
  );
}

export async function addFavorite(
  context: Context,
  userId: string,
  listingId: string,
): Promise<void> {
  const listing = await getListing(context, listingId);
  await runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `favorites:${userId}`);
    const favoriteIds = await selectFavoriteIds(transaction, userId);
    if (favoriteIds.includes(listing.id)) {
      return;
    }
    if (favoriteIds.length >= MAXIMUM_FAVORITE_COUNT) {
      throw createFavoriteLimitError(MAXIMUM_FAVORITE_COUNT);
    }
    await insertFavorite(transaction, userId, listing.id, context.clock.now());
  });
}

export function removeFavorite(
  context: Context,
  userId: string,
  listingId: string,
): Promise<void> {
  return deleteFavorite(context.pool, userId, listingId);
}
