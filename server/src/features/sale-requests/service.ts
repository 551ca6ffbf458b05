import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { createNotFoundError } from '../../http/errors.js';
import type { User } from '../accounts/user.js';
import { findUserById } from '../accounts/userService.js';
import { formatAddress } from '../districts/service.js';
import {
  findInspection,
  listInspectionPhotoIds,
} from '../inspections/service.js';
import {
  findAccount,
  listSaleIdsWithAccount,
  maskAccount,
} from '../payouts/accountService.js';
import type { PhotoSize } from '../photos/schemas.js';
import { describePhoto, readPhoto } from '../photos/service.js';
import type { Estimate } from '../vehicles/schemas.js';
import { getEstimatesById, getOwnedEstimate } from '../vehicles/service.js';
import { MAXIMUM_LISTED_REQUESTS } from './limits.js';
import {
  applyOfferDeadline,
  findExpiryEvent,
  isOfferExpired,
} from './offerExpiry.js';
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
  storedRequest: SaleRequestRow,
  estimate: Estimate,
  hasPayoutAccount: boolean,
  now: Date,
): SaleRequestSummary {
  const request = applyOfferDeadline(storedRequest, now);
  return {
    id: request.id,
    state: request.state,
    isOpen: isOpenState(request.state),
    estimate,
    slotStart: request.slotStart,
    slotProblem: findSlotProblem(request, now),
    finalOfferKrw: request.finalOfferKrw,
    offerExpiresAt: request.offerExpiresAt,
    isOfferExpired: isOfferExpired(request, now),
    needsPayoutAccount: request.state === 'accepted' && !hasPayoutAccount,
    createdAt: request.createdAt,
    updatedAt: request.updatedAt,
  };
}

export async function listSaleRequests(
  context: Context,
  userId: string,
): Promise<SaleRequestSummary[]> {
  const now = context.clock.now();
  const requests = await selectSaleRequests(
    context.pool,
    userId,
    now,
    MAXIMUM_LISTED_REQUESTS,
  );
  if (requests.length === 0) {
    return [];
  }
  const [estimates, idsWithAccount] = await Promise.all([
    getEstimatesById(
      context,
      requests.map(request => request.estimateId),
    ),
    listSaleIdsWithAccount(
      context.pool,
      requests.filter(({ state }) => state === 'accepted').map(({ id }) => id),
    ),
  ]);
  return requests.flatMap(request => {
    const estimate = estimates.get(request.estimateId);
    const hasAccount = idsWithAccount.includes(request.id);
    return estimate ? [toSummary(request, estimate, hasAccount, now)] : [];
  });
}

export async function getSaleRequest(
  context: Context,
  userId: string,
  id: string,
): Promise<SaleRequest> {
  const { pool, clock, keyring } = context;
  const request = requireOwner(await selectSaleRequest(pool, id), userId);
  const hasOffer = request.finalOfferKrw !== null;
  const [estimate, events, photoIds, appraiser, storedAccount] =
    await Promise.all([
      getOwnedEstimate(context, userId, request.estimateId),
      selectEvents(pool, id),
      selectPhotoIds(pool, id),
      request.appraiserId === null
        ? null
        : findUserById(pool, request.appraiserId),
      hasOffer ? findAccount(pool, keyring, request.id) : null,
    ]);
  const inspection = hasOffer
    ? await findInspection(pool, request.id, estimate.baseKrw)
    : null;
  const now = clock.now();
  // `events` was read later than `request` and may already include the outcome.
  const pendingExpiry =
    events.at(-1)?.state === 'offered' ? findExpiryEvent(request, now) : null;
  return {
    ...toSummary(request, estimate, storedAccount !== null, now),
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
    inspection,
    payoutAccount: storedAccount && maskAccount(storedAccount.account),
    serverTime: now,
    canCancel: canTransition(request.state, 'cancelled'),
    canReschedule:
      isAwaitingVisit(request.state) && isInRescheduleWindow(request, now),
    events: pendingExpiry ? [...events, pendingExpiry] : events,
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
