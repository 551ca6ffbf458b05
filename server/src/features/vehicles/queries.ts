import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';
import { RELIABLE_LISTING_COUNT } from '../pricing/schemas.js';
import type {
  Estimate,
  EstimatePrice,
  VehicleDetails,
  VehicleInput,
} from './schemas.js';

const ESTIMATE_COLUMNS = `estimates.id, vehicle_snapshot AS vehicle,
  model_value_krw AS "modelValueKrw", option_lines AS "optionLines",
  base_krw AS "baseKrw", low_krw AS "lowKrw", high_krw AS "highKrw",
  listing_count AS "listingCount", listing_count < ${RELIABLE_LISTING_COUNT} AS "isDataThin",
  data_month AS "dataMonth",
  model_version AS "modelVersion", estimates.created_at AS "createdAt"`;

/** Inserts or updates the user's record of the car and inserts the estimate, in one statement. */
export async function insertEstimate(
  database: Database,
  userId: string,
  details: VehicleDetails,
  price: EstimatePrice,
  createdAt: Date,
): Promise<Estimate> {
  const result = await database.query<Estimate>({
    name: 'insert-estimate',
    text: `WITH vehicle AS (
             INSERT INTO owned_vehicles (user_id, plate, brand, model, year, trim_id, mileage_km, options, source)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
             ON CONFLICT (user_id, identity_key) DO UPDATE
             SET brand = $3, model = $4, year = $5, trim_id = $6, mileage_km = $7,
                 options = $8, source = $9, is_listed = true
             RETURNING id
           )
           INSERT INTO estimates (vehicle_id, vehicle_snapshot, model_value_krw, option_lines, base_krw,
                                  low_krw, high_krw, listing_count, data_month, model_version, created_at)
           SELECT id, $10::jsonb || jsonb_build_object('id', id), $11, $12, $13, $14, $15, $16, $17, $18, $19
           FROM vehicle
           RETURNING ${ESTIMATE_COLUMNS}`,
    values: [
      userId,
      details.plate,
      details.brand,
      details.model,
      details.year,
      details.trimId,
      details.mileageKm,
      details.options,
      details.source,
      JSON.stringify(details),
      price.modelValueKrw,
      JSON.stringify(price.optionLines),
      price.baseKrw,
      price.lowKrw,
      price.highKrw,
      price.listingCount,
      price.dataMonth,
      price.modelVersion,
      createdAt,
    ],
  });
  return getSingleRow(result);
}

export async function selectOwnedEstimate(
  database: Database,
  userId: string,
  estimateId: string,
): Promise<Estimate | null> {
  const { rows } = await database.query<Estimate>({
    name: 'select-owned-estimate',
    text: `SELECT ${ESTIMATE_COLUMNS}
           FROM estimates JOIN owned_vehicles ON owned_vehicles.id = vehicle_id
           WHERE estimates.id = $2 AND user_id = $1`,
    values: [userId, estimateId],
  });
  return rows[0] ?? null;
}

export async function selectEstimates(
  database: Database,
  estimateIds: string[],
): Promise<Estimate[]> {
  const { rows } = await database.query<Estimate>(
    `SELECT ${ESTIMATE_COLUMNS} FROM estimates WHERE id = ANY($1)`,
    [estimateIds],
  );
  return rows;
}

/** Returns the latest estimate of each listed car, the most recent first. */
export async function selectLatestEstimates(
  database: Database,
  userId: string,
  limit: number,
): Promise<Estimate[]> {
  const { rows } = await database.query<Estimate>(
    `SELECT ${ESTIMATE_COLUMNS}
     FROM owned_vehicles
     CROSS JOIN LATERAL (
       SELECT * FROM estimates WHERE vehicle_id = owned_vehicles.id ORDER BY sequence_number DESC LIMIT 1
     ) AS estimates
     WHERE user_id = $1 AND is_listed
     ORDER BY sequence_number DESC
     LIMIT $2`,
    [userId, limit],
  );
  return rows;
}

export async function selectOwnedVehicle(
  database: Database,
  userId: string,
  vehicleId: string,
): Promise<VehicleInput | null> {
  const { rows } = await database.query<VehicleInput>(
    `SELECT plate, model, year, trim_id AS "trimId", mileage_km AS "mileageKm", options, source
     FROM owned_vehicles WHERE user_id = $1 AND id = $2`,
    [userId, vehicleId],
  );
  return rows[0] ?? null;
}

/** Returns whether `userId` owns the vehicle. */
export async function unlistVehicle(
  database: Database,
  userId: string,
  vehicleId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE owned_vehicles SET is_listed = false WHERE user_id = $1 AND id = $2',
    [userId, vehicleId],
  );
  return rowCount === 1;
}
