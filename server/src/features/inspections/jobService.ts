import type { Context } from '../../context.js';
import { createNotFoundError } from '../../http/errors.js';
import { getKoreaDate, getKoreaInstant } from '../../time/koreaTime.js';
import { findUserById } from '../accounts/userService.js';
import { formatAddress, getDistrict } from '../districts/service.js';
import {
  getAssignedRequest,
  listAssignedRequests,
  listSellerPhotos,
  type SaleRequestRow,
} from '../sale-requests/appraisalService.js';
import type { Estimate } from '../vehicles/schemas.js';
import { getEstimatesById } from '../vehicles/service.js';
import type {
  AppraiserJob,
  AppraiserJobDetail,
  AppraiserSchedule,
} from './schemas.js';
import { findInspection } from './service.js';

export function getJobStatus({
  state,
}: SaleRequestRow): AppraiserJob['status'] {
  return state === 'scheduled' || state === 'inspected' ? state : 'offered';
}

export function isVisitDue(request: SaleRequestRow, now: Date): boolean {
  return getKoreaDate(request.slotStart) <= getKoreaDate(now);
}

function toJob(request: SaleRequestRow, estimate: Estimate): AppraiserJob {
  const { id, slotStart, districtCode, lat, lng, finalOfferKrw } = request;
  const status = getJobStatus(request);
  const address = formatAddress({
    districtCode,
    detail: request.addressDetail,
  });
  return {
    id,
    status,
    slotStart,
    estimate,
    districtName: getDistrict(districtCode).name,
    location: status === 'offered' ? null : { address, lat, lng },
    finalOfferKrw,
  };
}

/** Throws a 404 ApiError unless the request is assigned to `appraiserId`. */
export async function getRequestWithEstimate(
  context: Context,
  appraiserId: string,
  id: string,
): Promise<{ request: SaleRequestRow; estimate: Estimate }> {
  const request = await getAssignedRequest(context.pool, appraiserId, id);
  const estimates = await getEstimatesById(context, [request.estimateId]);
  const estimate = estimates.get(request.estimateId);
  if (estimate === undefined) {
    throw createNotFoundError();
  }
  return { request, estimate };
}

export async function getSchedule(
  context: Context,
  appraiserId: string,
): Promise<AppraiserSchedule> {
  const date = getKoreaDate(context.clock.now());
  const requests = await listAssignedRequests(
    context.pool,
    appraiserId,
    getKoreaInstant(date),
  );
  const estimates = await getEstimatesById(
    context,
    requests.map(request => request.estimateId),
  );
  const jobs = requests.flatMap(request => {
    const estimate = estimates.get(request.estimateId);
    return estimate ? [toJob(request, estimate)] : [];
  });
  return {
    date,
    unfinished: jobs.filter(job => getKoreaDate(job.slotStart) < date),
    today: jobs.filter(job => getKoreaDate(job.slotStart) === date),
    upcoming: jobs.filter(job => getKoreaDate(job.slotStart) > date),
  };
}

export async function getJob(
  context: Context,
  appraiserId: string,
  id: string,
): Promise<AppraiserJobDetail> {
  const { pool, clock } = context;
  const { request, estimate } = await getRequestWithEstimate(
    context,
    appraiserId,
    id,
  );
  const job = toJob(request, estimate);
  const isOpen = job.status !== 'offered';
  const [seller, sellerPhotos, inspection] = await Promise.all([
    isOpen ? findUserById(pool, request.userId) : null,
    listSellerPhotos(pool, request.id),
    findInspection(pool, request.id, estimate.baseKrw),
  ]);
  return {
    ...job,
    seller: seller && { name: seller.name, phone: seller.phone },
    sellerPhotos,
    canInspect: isOpen && isVisitDue(request, clock.now()),
    inspection,
    offerExpiresAt: request.offerExpiresAt,
  };
}
