import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/errors.js';
import {
  computeOffer,
  isLargeDeviation,
} from '../../input-rules/inspection.js';
import { attachPhotos, discardPhotos } from '../photos/service.js';
import { estimatePrice, OUTSIDE_CATALOG_CODE } from '../pricing/service.js';
import {
  lockAssignedRequest,
  recordOffer,
} from '../sale-requests/appraisalService.js';
import { applyTransition } from '../sale-requests/transitionService.js';
import type { Vehicle } from '../vehicles/schemas.js';
import {
  createEarlyInspectionError,
  createMissingInspectionError,
  createNonPositiveOfferError,
  createOfferChangedError,
  createOfferConfirmedError,
  createUnconfirmedDeviationError,
} from './errors.js';
import {
  getJob,
  getJobStatus,
  getRequestWithEstimate,
  isVisitDue,
} from './jobService.js';
import { deleteInspection, insertInspection } from './queries.js';
import type {
  AppraiserJobDetail,
  InspectionInput,
  MileageQuote,
  OfferConfirmation,
  OfferLine,
} from './schemas.js';
import { findInspection, listInspectionPhotoIds } from './service.js';

/**
 * Prices `vehicle` at both mileages with the current model, so neither retraining nor elapsed time
 * is charged to the seller as mileage. Returns null when the car has left the catalog.
 */
async function priceMileageCorrection(
  context: Context,
  vehicle: Vehicle,
  mileageKm: number,
): Promise<number | null> {
  if (mileageKm === vehicle.mileageKm) {
    return 0;
  }
  try {
    const [stated, measured] = await Promise.all([
      estimatePrice(context, vehicle),
      estimatePrice(context, { ...vehicle, mileageKm }),
    ]);
    return measured.baseKrw - stated.baseKrw;
  } catch (error) {
    if (error instanceof ApiError && error.code === OUTSIDE_CATALOG_CODE) {
      return null;
    }
    throw error;
  }
}

export async function quoteMileageCorrection(
  context: Context,
  appraiserId: string,
  id: string,
  mileageKm: number,
): Promise<MileageQuote> {
  const { estimate } = await getRequestWithEstimate(context, appraiserId, id);
  return {
    mileageKm,
    amountKrw: await priceMileageCorrection(
      context,
      estimate.vehicle,
      mileageKm,
    ),
  };
}

/** Attaches the photos that a submission adds and discards those that it omits. */
async function reconcilePhotos(
  transaction: Database,
  appraiserId: string,
  saleRequestId: string,
  photoIds: string[],
): Promise<void> {
  const storedIds = await listInspectionPhotoIds(transaction, saleRequestId);
  await attachPhotos(
    transaction,
    appraiserId,
    photoIds.filter(photoId => !storedIds.includes(photoId)),
  );
  await discardPhotos(
    transaction,
    storedIds.filter(photoId => !photoIds.includes(photoId)),
  );
}

/** Stores the inspection or replaces an unconfirmed one, so a repeated request changes nothing. */
export async function submitInspection(
  context: Context,
  appraiserId: string,
  id: string,
  input: InspectionInput,
): Promise<AppraiserJobDetail> {
  const { estimate } = await getRequestWithEstimate(context, appraiserId, id);
  const correctionKrw = await priceMileageCorrection(
    context,
    estimate.vehicle,
    input.mileage,
  );
  const lines: OfferLine[] = correctionKrw
    ? [
        { reason: 'mileage', detail: '', amountKrw: correctionKrw },
        ...input.lines,
      ]
    : input.lines;
  if (computeOffer(estimate.baseKrw, lines) <= 0) {
    throw createNonPositiveOfferError();
  }

  await runInTransaction(context.pool, async transaction => {
    const request = await lockAssignedRequest(transaction, appraiserId, id);
    const now = context.clock.now();
    if (getJobStatus(request) === 'offered') {
      throw createOfferConfirmedError();
    }
    if (!isVisitDue(request, now)) {
      throw createEarlyInspectionError();
    }
    await reconcilePhotos(transaction, appraiserId, id, input.photoIds);
    await deleteInspection(transaction, id);
    await insertInspection(transaction, id, {
      mileageKm: input.mileage,
      notes: input.notes,
      photoIds: input.photoIds,
      lines,
      submittedAt: now,
    });
    if (request.state === 'scheduled') {
      await applyTransition(transaction, request, {
        state: 'inspected',
        actor: 'appraiser',
        actorId: appraiserId,
        createdAt: now,
      });
    }
  });
  return getJob(context, appraiserId, id);
}

/** Sends the offer to the seller. Repeating a confirmation does not move the deadline. */
export async function confirmOffer(
  context: Context,
  appraiserId: string,
  id: string,
  { offerKrw, isDeviationConfirmed }: OfferConfirmation,
): Promise<AppraiserJobDetail> {
  const { estimate } = await getRequestWithEstimate(context, appraiserId, id);
  await runInTransaction(context.pool, async transaction => {
    const request = await lockAssignedRequest(transaction, appraiserId, id);
    const inspection = await findInspection(transaction, id, estimate.baseKrw);
    if (inspection === null) {
      throw createMissingInspectionError();
    }
    if (inspection.offer.totalKrw !== offerKrw) {
      throw createOfferChangedError();
    }
    if (getJobStatus(request) === 'offered') {
      return;
    }
    if (isLargeDeviation(estimate.baseKrw, offerKrw) && !isDeviationConfirmed) {
      throw createUnconfirmedDeviationError();
    }
    await recordOffer(transaction, request, offerKrw, context.clock.now());
  });
  return getJob(context, appraiserId, id);
}
