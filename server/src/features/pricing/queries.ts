import type { Database } from '../../db/pool.js';
import type { PriceModel } from './priceModel.js';

/** `parameters` is null when the active version is `loadedVersion`, which saves transferring it again. */
export async function findActiveModel(
  database: Database,
  loadedVersion: string | null,
) {
  const { rows } = await database.query<{ parameters: unknown }>(
    `SELECT CASE WHEN version IS DISTINCT FROM $1 THEN parameters END AS parameters
     FROM price_models ORDER BY id DESC LIMIT 1`,
    [loadedVersion],
  );
  return rows[0] ?? null;
}

export async function insertPriceModel(
  database: Database,
  priceModel: PriceModel,
  trainedAt: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO price_models (version, parameters, trained_at) VALUES ($1, $2, $3)',
    [priceModel.modelVersion, priceModel, trainedAt],
  );
}
