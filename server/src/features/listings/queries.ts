import type { Database } from '../../db/pool.js';
import type { Listing, ListingStatus, StateChange } from './listing.js';
import type { ItemResult } from './schemas.js';

export const STATUS_COLUMNS = `id, revision, state, reserved_until AS "reservedUntil"`;

export const LISTING_COLUMNS = `${STATUS_COLUMNS}, reserved_by AS "reservedBy", plate, listings.brand, model,
  model_name AS "modelName", body_type AS "bodyType", year, trim_id AS "trimId", trim_name AS "trimName", fuel, color,
  mileage_km AS "mileageKm", price_krw AS "priceKrw", options, hashtags, photo_files AS "photoFiles",
  listed_at AS "listedAt"`;

export interface ListingDetailRow extends Listing {
  inspectedOn: string;
  findings: { key: string; value: ItemResult }[];
  tireTreadMm: [number, number, number, number];
  airQualityIndex: number;
  engineNoiseDb: number;
  engineAudioFile: string;
}

export async function selectListings(
  database: Database,
  ids: string[],
): Promise<Listing[]> {
  const { rows } = await database.query<Listing>({
    name: 'select-listings',
    text: `SELECT ${LISTING_COLUMNS} FROM listings WHERE id = ANY ($1)`,
    values: [ids],
  });
  return rows;
}

/** The rows follow the order of `ids`. */
export async function selectListingStatuses(
  database: Database,
  ids: string[],
): Promise<ListingStatus[]> {
  const { rows } = await database.query<ListingStatus>({
    name: 'select-listing-statuses',
    text: `SELECT ${STATUS_COLUMNS} FROM listings WHERE id = ANY ($1) ORDER BY array_position($1, id)`,
    values: [ids],
  });
  return rows;
}

export async function selectListingDetail(
  database: Database,
  id: string,
): Promise<ListingDetailRow | null> {
  const { rows } = await database.query<ListingDetailRow>({
    name: 'select-listing-detail',
    text: `SELECT ${LISTING_COLUMNS}, inspected_on AS "inspectedOn", findings, tire_tread_mm AS "tireTreadMm",
             air_quality_index AS "airQualityIndex", engine_noise_db AS "engineNoiseDb",
             engine_audio_file AS "engineAudioFile"
           FROM listings
           JOIN diagnoses ON diagnoses.listing_id = id
           JOIN sensory_readings ON sensory_readings.listing_id = id
           WHERE id = $1 AND state <> 'withdrawn'`,
    values: [id],
  });
  return rows[0] ?? null;
}

export async function selectListingForUpdate(
  transaction: Database,
  id: string,
): Promise<Listing | null> {
  // NO KEY: the lock does not block inserts that reference the listing.
  const { rows } = await transaction.query<Listing>(
    `SELECT ${LISTING_COLUMNS} FROM listings WHERE id = $1 FOR NO KEY UPDATE`,
    [id],
  );
  return rows[0] ?? null;
}

export async function updateListingState(
  database: Database,
  id: string,
  change: StateChange,
): Promise<void> {
  const reservation = change.state === 'reserved' ? change : null;
  await database.query(
    'UPDATE listings SET state = $2, reserved_by = $3, reserved_until = $4 WHERE id = $1',
    [id, change.state, reservation?.reservedBy, reservation?.reservedUntil],
  );
}

export async function updateViewCount(
  database: Database,
  id: string,
  increment: number,
): Promise<void> {
  await database.query(
    `INSERT INTO listing_view_counts (listing_id, view_count) VALUES ($1, $2)
     ON CONFLICT (listing_id) DO UPDATE SET view_count = listing_view_counts.view_count + $2`,
    [id, increment],
  );
}
