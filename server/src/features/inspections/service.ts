import type { Database } from '../../db/pool.js';
import { computeOffer } from '../../input-rules/inspection.js';
import { describePhoto, discardPhotos } from '../photos/service.js';
import { selectInspection, selectSellerPhotoIds } from './queries.js';
import type { Inspection } from './schemas.js';

/**
 * Returns the findings and the itemized offer, or null before the form is submitted. `baseKrw` is the estimate's.
 * Checks no access. Until the request is `offered`, the offer is a draft that the seller must not see.
 */
export async function findInspection(
  database: Database,
  saleRequestId: string,
  baseKrw: number,
): Promise<Inspection | null> {
  const row = await selectInspection(database, saleRequestId);
  if (row === null) {
    return null;
  }
  const { photoIds, lines, ...findings } = row;
  return {
    findings: {
      ...findings,
      photos: photoIds.map(photoId =>
        describePhoto(`/sale-requests/${saleRequestId}/photos`, photoId),
      ),
    },
    offer: { baseKrw, lines, totalKrw: computeOffer(baseKrw, lines) },
  };
}

export async function listInspectionPhotoIds(
  database: Database,
  saleRequestId: string,
): Promise<string[]> {
  return (await selectInspection(database, saleRequestId))?.photoIds ?? [];
}

/** Must precede the deletion of the seller's row: appraisers uploaded these photos, so they would outlive it. */
export async function discardInspectionPhotos(
  database: Database,
  sellerId: string,
): Promise<void> {
  await discardPhotos(database, await selectSellerPhotoIds(database, sellerId));
}
