import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';
import { OPEN_STATES, type SaleEvent, type SaleState } from './states.js';

export interface SaleRequestRow {
  id: string;
  userId: string;
  vehicleId: string;
  estimateId: string;
  districtCode: string;
  addressDetail: string;
  lat: number;
  lng: number;
  slotStart: Date;
  appraiserId: string | null;
  isUnassignable: boolean;
  state: SaleState;
  finalOfferKrw: number | null;
  offerExpiresAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}

type NewSaleRequest = Omit<
  SaleRequestRow,
  | 'id'
  | 'appraiserId'
  | 'isUnassignable'
  | 'state'
  | 'finalOfferKrw'
  | 'offerExpiresAt'
  | 'updatedAt'
> & { idempotencyKey: string };

export const SALE_REQUEST_COLUMNS = `id, user_id AS "userId", vehicle_id AS "vehicleId",
  estimate_id AS "estimateId", district_code AS "districtCode", address_detail AS "addressDetail", lat, lng,
  slot_start AS "slotStart", appraiser_id AS "appraiserId",
  is_unassignable AS "isUnassignable", state, final_offer_krw AS "finalOfferKrw",
  offer_expires_at AS "offerExpiresAt", created_at AS "createdAt", updated_at AS "updatedAt"`;

export async function insertSaleRequest(
  database: Database,
  request: NewSaleRequest,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    `INSERT INTO sale_requests (user_id, idempotency_key, vehicle_id, estimate_id, district_code,
                                address_detail, lat, lng, slot_start, state, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, 'requested', $10, $10)
     RETURNING id`,
    [
      request.userId,
      request.idempotencyKey,
      request.vehicleId,
      request.estimateId,
      request.districtCode,
      request.addressDetail,
      request.lat,
      request.lng,
      request.slotStart,
      request.createdAt,
    ],
  );
  return getSingleRow(result).id;
}

export async function insertPhotoLinks(
  database: Database,
  saleRequestId: string,
  photoIds: string[],
): Promise<void> {
  await database.query(
    `INSERT INTO sale_request_photos (sale_request_id, photo_id, position)
     SELECT $1, * FROM unnest($2::uuid[]) WITH ORDINALITY`,
    [saleRequestId, photoIds],
  );
}

export async function selectPhotoIds(
  database: Database,
  saleRequestId: string,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>({
    name: 'select-sale-request-photo-ids',
    text: 'SELECT photo_id AS id FROM sale_request_photos WHERE sale_request_id = $1 ORDER BY position',
    values: [saleRequestId],
  });
  return rows.map(row => row.id);
}

export async function selectIdByIdempotencyKey(
  database: Database,
  userId: string,
  idempotencyKey: string,
): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM sale_requests WHERE user_id = $1 AND idempotency_key = $2',
    [userId, idempotencyKey],
  );
  return rows[0]?.id ?? null;
}

export async function selectSaleRequest(
  database: Database,
  id: string,
): Promise<SaleRequestRow | null> {
  const { rows } = await database.query<SaleRequestRow>({
    name: 'select-sale-request',
    text: `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests WHERE id = $1`,
    values: [id],
  });
  return rows[0] ?? null;
}

export async function lockSaleRequest(
  transaction: Database,
  id: string,
): Promise<SaleRequestRow | null> {
  const { rows } = await transaction.query<SaleRequestRow>(
    `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests WHERE id = $1 FOR UPDATE`,
    [id],
  );
  return rows[0] ?? null;
}

// $2 is OPEN_STATES and $3 the current time. An overdue offer is closed even before `expireOffers` has run.
const IS_OPEN_CONDITION = `(state = ANY($2) AND (state = 'offered' AND offer_expires_at <= $3) IS NOT TRUE)`;

/** Requests that are open at `now` first, then the most recent. */
export async function selectSaleRequests(
  database: Database,
  userId: string,
  now: Date,
  limit: number,
): Promise<SaleRequestRow[]> {
  const { rows } = await database.query<SaleRequestRow>({
    name: 'select-sale-requests',
    text: `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests WHERE user_id = $1
           ORDER BY ${IS_OPEN_CONDITION} DESC, created_at DESC, id LIMIT $4`,
    values: [userId, OPEN_STATES, now, limit],
  });
  return rows;
}

export async function selectOpenSaleRequests(
  database: Database,
  userId: string,
  now: Date,
): Promise<SaleRequestRow[]> {
  const { rows } = await database.query<SaleRequestRow>(
    `SELECT ${SALE_REQUEST_COLUMNS} FROM sale_requests WHERE user_id = $1 AND ${IS_OPEN_CONDITION}`,
    [userId, OPEN_STATES, now],
  );
  return rows;
}

export async function updateState(
  database: Database,
  id: string,
  state: SaleState,
  appraiserId: string | null,
  updatedAt: Date,
): Promise<void> {
  await database.query(
    `UPDATE sale_requests SET state = $2, appraiser_id = $3, is_unassignable = false, updated_at = $4
     WHERE id = $1`,
    [id, state, appraiserId, updatedAt],
  );
}

export async function updateSlot(
  database: Database,
  id: string,
  slotStart: Date,
  updatedAt: Date,
): Promise<void> {
  await database.query(
    'UPDATE sale_requests SET slot_start = $2, is_unassignable = false, updated_at = $3 WHERE id = $1',
    [id, slotStart, updatedAt],
  );
}

export async function insertEvent(
  database: Database,
  saleRequestId: string,
  event: SaleEvent,
): Promise<void> {
  await database.query(
    `INSERT INTO sale_request_events (sale_request_id, state, actor, actor_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      saleRequestId,
      event.state,
      event.actor,
      event.actorId,
      event.reason,
      event.createdAt,
    ],
  );
}

type EventRow = Pick<SaleEvent, 'state' | 'actor' | 'createdAt'> & {
  reason: NonNullable<SaleEvent['reason']> | null;
};

export async function selectEvents(
  database: Database,
  saleRequestId: string,
): Promise<EventRow[]> {
  const { rows } = await database.query<EventRow>({
    name: 'select-sale-request-events',
    text: `SELECT state, actor, reason, created_at AS "createdAt" FROM sale_request_events
           WHERE sale_request_id = $1 ORDER BY id`,
    values: [saleRequestId],
  });
  return rows;
}
