import type { Database } from '../../db/pool.js';
import { SALE_REQUEST_COLUMNS, type SaleRequestRow } from './queries.js';

/** Skips rows that another transaction holds: a decision in progress, or another instance's job. */
export async function lockOverdueOffers(
  transaction: Database,
  now: Date,
  limit: number,
): Promise<SaleRequestRow[]> {
  const { rows } = await transaction.query<SaleRequestRow>(
    `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests
     WHERE state = 'offered' AND offer_expires_at <= $1
     ORDER BY offer_expires_at LIMIT $2 FOR UPDATE SKIP LOCKED`,
    [now, limit],
  );
  return rows;
}

export async function lockSellerOffers(
  transaction: Database,
  userId: string,
): Promise<SaleRequestRow[]> {
  const { rows } = await transaction.query<SaleRequestRow>(
    `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests
     WHERE user_id = $1 AND state = 'offered' ORDER BY id FOR UPDATE`,
    [userId],
  );
  return rows;
}

export async function selectAcceptedRequests(
  database: Database,
): Promise<SaleRequestRow[]> {
  const { rows } = await database.query<SaleRequestRow>(
    `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests WHERE state = 'accepted' ORDER BY updated_at, id`,
  );
  return rows;
}
