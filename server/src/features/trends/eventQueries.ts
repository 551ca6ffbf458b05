import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';

export interface CompletedTransaction {
  /** A delivered order or a paid sale. */
  kind: 'order' | 'sale';
  /** Of the order or the sale request. */
  id: string;
  model: string;
  occurredAt: Date;
}

export interface ViewCounter {
  key: Buffer;
  maximumCount: number;
}

/** Returns false when the transaction is already recorded. */
export async function insertTransaction(
  transaction: Database,
  { kind, id, model, occurredAt }: CompletedTransaction,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `INSERT INTO trend_transactions (kind, id, model, occurred_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [kind, id, model, occurredAt],
  );
  return rowCount === 1;
}

export async function insertView(
  transaction: Database,
  listingId: string,
  model: string,
  occurredAt: Date,
): Promise<void> {
  await transaction.query({
    name: 'insertView',
    text: 'INSERT INTO trend_views (listing_id, model, occurred_at) VALUES ($1, $2, $3)',
    values: [listingId, model, occurredAt],
  });
}

export async function findViewSalt(
  database: Database,
  day: string,
): Promise<string | null> {
  const { rows } = await database.query<{ salt: string }>({
    name: 'findViewSalt',
    text: 'SELECT salt FROM trend_view_salts WHERE day = $1',
    values: [day],
  });
  return rows[0]?.salt ?? null;
}

/** Returns the existing salt when a concurrent request inserted it first. */
export async function insertViewSalt(
  database: Database,
  day: string,
): Promise<string> {
  const result = await database.query<{ salt: string }>(
    `INSERT INTO trend_view_salts (day) VALUES ($1)
     ON CONFLICT (day) DO UPDATE SET salt = trend_view_salts.salt
     RETURNING salt`,
    [day],
  );
  return getSingleRow(result).salt;
}

export async function hasFullCounter(
  database: Database,
  day: string,
  counters: ViewCounter[],
): Promise<boolean> {
  const { rows } = await database.query({
    name: 'hasFullCounter',
    text: `
      SELECT FROM unnest($2::bytea[], $3::integer[]) AS limits (key, maximum_count)
      JOIN trend_view_counters USING (key)
      WHERE day = $1 AND key = ANY($2) AND view_count >= maximum_count`,
    values: [
      day,
      counters.map(({ key }) => key),
      counters.map(({ maximumCount }) => maximumCount),
    ],
  });
  return rows.length > 0;
}

export async function incrementCounters(
  transaction: Database,
  day: string,
  counters: ViewCounter[],
): Promise<void> {
  await transaction.query({
    name: 'incrementCounters',
    text: `
      INSERT INTO trend_view_counters (day, key, view_count)
      SELECT $1, unnest($2::bytea[]), 1
      ON CONFLICT (day, key) DO UPDATE SET view_count = trend_view_counters.view_count + 1`,
    values: [day, counters.map(({ key }) => key)],
  });
}

export async function deleteViewKeysBefore(
  database: Database,
  day: string,
): Promise<void> {
  await database.query(
    `WITH deleted_salts AS (DELETE FROM trend_view_salts WHERE day < $1)
     DELETE FROM trend_view_counters WHERE day < $1`,
    [day],
  );
}
