import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { createNotFoundError } from '../../http/errors.js';
import type { User } from '../accounts/user.js';
import { findUserById } from '../accounts/userService.js';
import { formatAddress } from '../districts/service.js';
import { listInspectionPhotoIds } from '../inspections/service.js';
import type { PhotoSize } from '../photos/schemas.js';
import { describePhoto, readPhoto } from '../photos/service.js';
import type { Estimate } from '../vehicles/schemas.js';
import { getEstimatesById, getOwnedEstimate } from '../vehicles/service.js';
import { MAXIMUM_LISTED_REQUESTS } from './limits.js';
import {
  lockSaleRequest,
  selectEvents,
  selectPhotoIds,
  selectSaleRequest,
  selectSaleRequests,
  type SaleRequestRow,
} from './queries.js';
import { findSlotProblem, isInRescheduleWindow } from './rules.js';
import type { SaleRequest, SaleRequestSummary } from './schemas.js';
import { canTransition, isAwaitingVisit, isOpenState } from './states.js';

function requireOwner(
  request: SaleRequestRow | null,
  userId: string,
): SaleRequestRow {
  if (request?.userId !== userId) {
    throw createNotFoundError();
  }
  return request;
}

/** Throws a 404 ApiError unless the request belongs to `userId`. */
export async function lockOwnedSaleRequest(
  transaction: Database,
  userId: string,
  id: string,
): Promise<SaleRequestRow> {
  return requireOwner(await lockSaleRequest(transaction, id), userId);
}

function toSummary(
  request: SaleRequestRow,
  estimate: Estimate,
  now: Date,
): SaleRequestSummary {
  return {
    id: request.id,
    state: request.state,
    isOpen: isOpenState(request.state),
    estimate,
    slotStart: request.slotStart,
    slotProblem: findSlotProblem(request, now),
    finalOfferKrw: request.finalOfferKrw,
    createdAt: request.createdAt,
    updatedAt: request.updatedAt,
  };
}

export async function listSaleRequests(
  context: Context,
  userId: string,
): Promise<SaleRequestSummary[]> {
  const requests = await selectSaleRequests(
    context.pool,
    userId,
    MAXIMUM_LISTED_REQUESTS,
  );
  if (requests.length === 0) {
    return [];
  }
  const estimates = await getEstimatesById(
    context,
    requests.map(request => request.estimateId),
  );
  const now = context.clock.now();
  return requests.flatMap(request => {
    const estimate = estimates.get(request.estimateId);
    return estimate ? [toSummary(request, estimate, now)] : [];
  });
}

export async function getSaleRequest(
  context: Context,
  userId: string,
  id: string,
): Promise<SaleRequest> {
  const { pool, clock } = context;
  const request = requireOwner(await selectSaleRequest(pool, id), userId);
  const [estimate, events, photoIds, appraiser] = await Promise.all([
    getOwnedEstimate(context, userId, request.estimateId),
    selectEvents(pool, id),
    selectPhotoIds(pool, id),
    request.appraiserId === null
      ? null
      : findUserById(pool, request.appraiserId),
  ]);
  const now = clock.now();
  return {
    ...toSummary(request, estimate, now),
    address: formatAddress({
      districtCode: request.districtCode,
      detail: request.addressDetail,
    }),
    lat: request.lat,
    lng: request.lng,
    photos: photoIds.map(photoId =>
      describePhoto(`/sale-requests/${request.id}/photos`, photoId),
    ),
    // A former appraiser's contact details are no longer the company's to give out.
    appraiser:
      appraiser?.role === 'appraiser'
        ? { name: appraiser.name, phone: appraiser.phone }
        : null,
    canCancel: canTransition(request.state, 'cancelled'),
    canReschedule:
      isAwaitingVisit(request.state) && isInRescheduleWindow(request, now),
    events,
  };
}

export async function readSaleRequestPhoto(
  context: Context,
  user: User,
  id: string,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const [request, sellerPhotoIds, inspectionPhotoIds] = await Promise.all([
    selectSaleRequest(context.pool, id),
    selectPhotoIds(context.pool, id),
    listInspectionPhotoIds(context.pool, id),
  ]);
  const photoIds = [...sellerPhotoIds, ...inspectionPhotoIds];
  const isSeller = request?.userId === user.id;
  const isAssignedAppraiser =
    user.role === 'appraiser' && request?.appraiserId === user.id;
  if (!(isSeller || isAssignedAppraiser) || !photoIds.includes(photoId)) {
    throw createNotFoundError();
  }
  return readPhoto(context, photoId, size);
}
