import type { Database } from '../../db/pool.js';
import { createNotFoundError } from '../../http/errors.js';
import { addMilliseconds } from '../../time/clock.js';
import type { Photo } from '../photos/schemas.js';
import { describePhoto } from '../photos/service.js';
import { selectAssignedRequests, updateOffer } from './appraisalQueries.js';
import { MAXIMUM_LISTED_JOBS, OFFER_VALIDITY_MS } from './limits.js';
import {
  lockSaleRequest,
  selectPhotoIds,
  selectSaleRequest,
  type SaleRequestRow,
} from './queries.js';
import { applyTransition } from './transitionService.js';

export type { SaleRequestRow };

// `sale_requests_own_car_check` guarantees that the assigned appraiser is not the seller.
function requireAssignee(
  request: SaleRequestRow | null,
  appraiserId: string,
): SaleRequestRow {
  if (request?.appraiserId !== appraiserId) {
    throw createNotFoundError();
  }
  return request;
}

/** Throws a 404 ApiError unless the request is assigned to `appraiserId`. */
export async function getAssignedRequest(
  database: Database,
  appraiserId: string,
  id: string,
): Promise<SaleRequestRow> {
  return requireAssignee(await selectSaleRequest(database, id), appraiserId);
}

/** Throws a 404 ApiError unless the request is assigned to `appraiserId`. */
export async function lockAssignedRequest(
  transaction: Database,
  appraiserId: string,
  id: string,
): Promise<SaleRequestRow> {
  return requireAssignee(await lockSaleRequest(transaction, id), appraiserId);
}

export function listAssignedRequests(
  database: Database,
  appraiserId: string,
  dayStart: Date,
): Promise<SaleRequestRow[]> {
  return selectAssignedRequests(
    database,
    appraiserId,
    dayStart,
    MAXIMUM_LISTED_JOBS,
  );
}

export async function listSellerPhotos(
  database: Database,
  id: string,
): Promise<Photo[]> {
  const photoIds = await selectPhotoIds(database, id);
  return photoIds.map(photoId =>
    describePhoto(`/sale-requests/${id}/photos`, photoId),
  );
}

/** Moves the locked `request` to `offered`, as its appraiser, and starts the offer's validity period. */
export async function recordOffer(
  transaction: Database,
  request: SaleRequestRow,
  offerKrw: number,
  now: Date,
): Promise<void> {
  await updateOffer(
    transaction,
    request.id,
    offerKrw,
    addMilliseconds(now, OFFER_VALIDITY_MS),
  );
  await applyTransition(transaction, request, {
    state: 'offered',
    actor: 'appraiser',
    actorId: request.appraiserId ?? undefined,
    createdAt: now,
  });
}
