import type { Database } from '../../db/pool.js';
import { SALE_REQUEST_COLUMNS, type SaleRequestRow } from './queries.js';

/** Returns the appraiser's unfinished requests and all those from `earliestSlotStart` on, in slot order. */
export async function selectAssignedRequests(
  database: Database,
  appraiserId: string,
  earliestSlotStart: Date,
  limit: number,
): Promise<SaleRequestRow[]> {
  const { rows } = await database.query<SaleRequestRow>({
    name: 'select-assigned-requests',
    text: `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests
           WHERE appraiser_id = $1 AND (state = 'scheduled' OR state = 'inspected' OR slot_start >= $2)
           ORDER BY slot_start, id LIMIT $3`,
    values: [appraiserId, earliestSlotStart, limit],
  });
  return rows;
}

export async function updateOffer(
  database: Database,
  id: string,
  offerKrw: number,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    'UPDATE sale_requests SET final_offer_krw = $2, offer_expires_at = $3 WHERE id = $1',
    [id, offerKrw, expiresAt],
  );
}
