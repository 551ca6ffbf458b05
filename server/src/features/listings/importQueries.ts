import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';
import type { Listing, ListingDescription, NewListing } from './listing.js';
import { LISTING_COLUMNS } from './queries.js';

/** Locks the plate's unsold listing or, without one, its latest sold listing. */
export async function selectListingByPlateForUpdate(
  transaction: Database,
  plate: string,
): Promise<Listing | null> {
  const { rows } = await transaction.query<Listing>(
    `SELECT ${LISTING_COLUMNS} FROM listings WHERE plate = $1
     ORDER BY state = 'sold', sequence_number DESC LIMIT 1 FOR UPDATE`,
    [plate],
  );
  return rows[0] ?? null;
}

/** Replaces the plate's unsold listing, keeping its id, and makes it available. Returns the id. */
export async function upsertListing(
  transaction: Database,
  listing: ListingDescription,
  listedAt: Date,
): Promise<string> {
  const result = await transaction.query<{ id: string }>(
    `INSERT INTO listings (plate, brand, model, model_name, body_type, year, trim_id, trim_name, fuel, color,
       mileage_km, price_krw, options, hashtags, photo_files, listed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
     ON CONFLICT (plate) WHERE state <> 'sold' DO UPDATE SET
       brand = $2, model = $3, model_name = $4, body_type = $5, year = $6, trim_id = $7, trim_name = $8, fuel = $9,
       color = $10, mileage_km = $11, price_krw = $12, options = $13, hashtags = $14, photo_files = $15,
       revision = listings.revision + 1, state = 'available', reserved_by = NULL, reserved_until = NULL
     RETURNING id`,
    [
      listing.plate,
      listing.brand,
      listing.model,
      listing.modelName,
      listing.bodyType,
      listing.year,
      listing.trimId,
      listing.trimName,
      listing.fuel,
      listing.color,
      listing.mileageKm,
      listing.priceKrw,
      listing.options,
      listing.hashtags,
      listing.photoFiles,
      listedAt,
    ],
  );
  return getSingleRow(result).id;
}

export async function upsertDiagnosis(
  transaction: Database,
  listingId: string,
  { brand, diagnosis }: NewListing,
): Promise<void> {
  await transaction.query(
    `INSERT INTO diagnoses (listing_id, brand, item_total, items, inspected_on) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (listing_id) DO UPDATE SET brand = $2, item_total = $3, items = $4, inspected_on = $5`,
    [
      listingId,
      brand,
      Object.keys(diagnosis.items).length,
      diagnosis.items,
      diagnosis.inspectedOn,
    ],
  );
}

export async function upsertSensoryReadings(
  transaction: Database,
  listingId: string,
  { sensory }: NewListing,
): Promise<void> {
  const { frontLeft, frontRight, rearLeft, rearRight } = sensory.tireTreadMm;
  await transaction.query(
    `INSERT INTO sensory_readings (listing_id, tire_tread_mm, air_quality_index, engine_noise_db, engine_audio_file)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (listing_id) DO UPDATE SET
       tire_tread_mm = $2, air_quality_index = $3, engine_noise_db = $4, engine_audio_file = $5`,
    [
      listingId,
      [frontLeft, frontRight, rearLeft, rearRight],
      sensory.airQualityIndex,
      sensory.engineNoiseDb,
      sensory.engineAudioFile,
    ],
  );
}
