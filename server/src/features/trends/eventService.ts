import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import {
  acquireTransactionLock,
  runInTransaction,
} from '../../db/transaction.js';
import { getKoreaDate } from '../../time/koreaTime.js';
import {
  deleteViewKeysBefore,
  findViewSalt,
  hasFullCounter,
  incrementCounters,
  insertTransaction,
  insertView,
  insertViewSalt,
  type CompletedTransaction,
  type ViewCounter,
} from './eventQueries.js';
import { clearHistoryCache } from './historyService.js';
import {
  correctRollups,
  deleteEmptyRollups,
  incrementRollups,
} from './rollupQueries.js';

export const MAXIMUM_DAILY_MODEL_VIEWS_PER_VIEWER = 5;
/** A guest chooses its own id, so the address is what bounds a client that rotates ids. */
export const MAXIMUM_DAILY_MODEL_VIEWS_PER_ADDRESS = 10;

export interface ListingView {
  listingId: string;
  model: string;
  /** The user's id or a guest's installation id. With null, the address stands for the viewer. */
  viewerId: string | null;
  /** From `getClientAddress`. */
  clientAddress: string;
}

async function getViewCounters(
  { pool, keyring }: Context,
  day: string,
  { listingId, model, viewerId, clientAddress }: ListingView,
): Promise<ViewCounter[]> {
  const salt =
    (await findViewSalt(pool, day)) ?? (await insertViewSalt(pool, day));
  const createKey = (...parts: string[]) =>
    keyring.computeHmac(JSON.stringify([salt, ...parts]));
  const viewer =
    viewerId === null ? `address:${clientAddress}` : `id:${viewerId}`;
  return [
    // PostgreSQL accepts a uuid in either case, so both spellings are one listing.
    {
      key: createKey('listing', viewer, listingId.toLowerCase()),
      maximumCount: 1,
    },
    {
      key: createKey('viewer', viewer, model),
      maximumCount: MAXIMUM_DAILY_MODEL_VIEWS_PER_VIEWER,
    },
    {
      key: createKey('address', clientAddress, model),
      maximumCount: MAXIMUM_DAILY_MODEL_VIEWS_PER_ADDRESS,
    },
  ];
}

/** Counts a view once per viewer, listing and Korean day, within the flood caps. Returns whether it counted. */
export async function recordView(
  context: Context,
  view: ListingView,
): Promise<boolean> {
  const now = context.clock.now();
  const day = getKoreaDate(now);
  const counters = await getViewCounters(context, day, view);
  // Repeats and floods end here, without a lock or a write.
  if (await hasFullCounter(context.pool, day, counters)) {
    return false;
  }
  return runInTransaction(context.pool, async transaction => {
    // Every counter belongs to one model, so this lock makes the check and the increment atomic.
    await acquireTransactionLock(transaction, `trend-views:${view.model}`);
    if (await hasFullCounter(transaction, day, counters)) {
      return false;
    }
    await incrementCounters(transaction, day, counters);
    await insertView(transaction, view.listingId, view.model, now);
    await incrementRollups(transaction, 'views', day, view.model);
    return true;
  });
}

/** Call inside the transaction that delivers the order or pays the sale. A repeated call counts nothing. */
export async function recordTransaction(
  transaction: Database,
  completedTransaction: CompletedTransaction,
): Promise<void> {
  if (await insertTransaction(transaction, completedTransaction)) {
    const { occurredAt, model } = completedTransaction;
    await incrementRollups(
      transaction,
      'sales',
      getKoreaDate(occurredAt),
      model,
    );
  }
}

/** Recomputes the rollups from the events while recording continues. Returns the number of rollups changed. */
export async function rebuildRollups(context: Context): Promise<number> {
  const correctedCount = await runInTransaction(
    context.pool,
    async transaction => {
      // Two concurrent rebuilds would each add the same correction.
      await acquireTransactionLock(transaction, 'trend-rebuild');
      const rowCount = await correctRollups(transaction);
      await deleteEmptyRollups(transaction);
      return rowCount;
    },
  );
  clearHistoryCache(context);
  return correctedCount;
}

export async function pruneViewKeys({ pool, clock }: Context): Promise<void> {
  await deleteViewKeysBefore(pool, getKoreaDate(clock.now()));
}
