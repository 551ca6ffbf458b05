import type { Database } from '../../db/pool.js';
import { SALE_REQUEST_COLUMNS, type SaleRequestRow } from './queries.js';

/** Appraisers' own cars come first, because each has one candidate fewer. */
export async function selectUnassignedRequests(
  database: Database,
  now: Date,
  appraiserIds: string[],
): Promise<SaleRequestRow[]> {
  const { rows } = await database.query<SaleRequestRow>(
    `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests WHERE state = 'requested' AND slot_start > $1
     ORDER BY user_id = ANY($2) DESC, created_at, id`,
    [now, appraiserIds],
  );
  return rows;
}

export async function selectRequestsPastSlot(
  database: Database,
  state: 'requested' | 'scheduled',
  latestSlotStart: Date,
): Promise<SaleRequestRow[]> {
  const { rows } = await database.query<SaleRequestRow>(
    `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests WHERE state = $1 AND slot_start <= $2`,
    [state, latestSlotStart],
  );
  return rows;
}

/** Returns the unfinished jobs whose appraiser is not among `activeAppraiserIds`. */
export async function selectOrphanedJobs(
  database: Database,
  activeAppraiserIds: string[],
): Promise<SaleRequestRow[]> {
  const { rows } = await database.query<SaleRequestRow>(
    `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests
     WHERE (state = 'scheduled' OR state = 'inspected')
       AND (appraiser_id IS NULL OR appraiser_id <> ALL($1))`,
    [activeAppraiserIds],
  );
  return rows;
}

export async function selectScheduledJobs(
  database: Database,
  rangeStart: Date,
  rangeEnd: Date,
): Promise<SaleRequestRow[]> {
  const { rows } = await database.query<SaleRequestRow>(
    `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests
     WHERE state = 'scheduled' AND slot_start >= $1 AND slot_start < $2`,
    [rangeStart, rangeEnd],
  );
  return rows;
}

export async function markUnassignable(
  database: Database,
  id: string,
): Promise<void> {
  await database.query(
    'UPDATE sale_requests SET is_unassignable = true WHERE id = $1 AND NOT is_unassignable',
    [id],
  );
}

export async function updateAppraiser(
  database: Database,
  id: string,
  appraiserId: string,
): Promise<void> {
  await database.query(
    'UPDATE sale_requests SET appraiser_id = $2 WHERE id = $1',
    [id, appraiserId],
  );
}
