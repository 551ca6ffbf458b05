import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { runInTransaction } from '../../db/transaction.js';
import {
  selectListingByPlateForUpdate,
  upsertDiagnosis,
  upsertListing,
  upsertSensoryReadings,
} from './importQueries.js';
import {
  applyReservationExpiry,
  type Listing,
  type NewListing,
} from './listing.js';
import { updateListingState } from './queries.js';

/** Creates the listing or replaces the plate's unsold one, and returns its id. The media files are already stored. */
export async function saveListing(
  transaction: Database,
  listing: NewListing,
  listedAt: Date,
): Promise<string> {
  const id = await upsertListing(transaction, listing, listedAt);
  await upsertDiagnosis(transaction, id, listing);
  await upsertSensoryReadings(transaction, id, listing);
  return id;
}

export async function lockListingByPlate(
  database: Database,
  plate: string,
  now: Date,
): Promise<Listing | null> {
  const listing = await selectListingByPlateForUpdate(database, plate);
  return listing && applyReservationExpiry(listing, now);
}

/** Takes an available listing off sale. A repeated call changes nothing. */
export function withdrawListing(
  context: Context,
  plate: string,
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const listing = await lockListingByPlate(
      transaction,
      plate,
      context.clock.now(),
    );
    if (listing === null) {
      throw new Error(`No listing has the plate ${plate}`);
    }
    if (listing.state === 'reserved' || listing.state === 'sold') {
      throw new Error(`${plate} is ${listing.state} and cannot be withdrawn`);
    }
    await updateListingState(transaction, listing.id, { state: 'withdrawn' });
  });
}
