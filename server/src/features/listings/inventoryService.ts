import type { Database } from '../../db/pool.js';
import {
  upsertDiagnosis,
  upsertListing,
  upsertSensoryReadings,
} from './importQueries.js';
import type { NewListing } from './listing.js';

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
