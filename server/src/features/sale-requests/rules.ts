import { addMilliseconds } from '../../time/clock.js';
import {
  ESTIMATE_VALIDITY_MS,
  MAXIMUM_PENDING_VISITS,
  MISSED_VISIT_GRACE_MS,
  RESCHEDULE_WINDOW_MS,
} from './limits.js';
import type { SaleRequestRow } from './queries.js';
import type { BookingBlocker, SaleRequestSummary } from './schemas.js';
import { isAwaitingVisit } from './states.js';

export function findBookingBlocker(
  seller: { deletionRequestedAt: Date | null },
  estimate: { createdAt: Date },
  openRequests: SaleRequestRow[],
  now: Date,
): BookingBlocker | null {
  if (seller.deletionRequestedAt !== null) {
    return 'deletionRequested';
  }
  if (addMilliseconds(estimate.createdAt, ESTIMATE_VALIDITY_MS) <= now) {
    return 'estimateExpired';
  }
  const pendingVisits = openRequests.filter(({ state }) =>
    isAwaitingVisit(state),
  );
  return pendingVisits.length >= MAXIMUM_PENDING_VISITS ? 'visitLimit' : null;
}

/** Reports a missed visit from the clock, whether or not `assignAppraisers` has recorded it. */
export function findSlotProblem(
  { state, slotStart, isUnassignable }: SaleRequestRow,
  now: Date,
): SaleRequestSummary['slotProblem'] {
  const graceMs = state === 'scheduled' ? MISSED_VISIT_GRACE_MS : 0;
  if (isAwaitingVisit(state) && addMilliseconds(slotStart, graceMs) <= now) {
    return 'missed';
  }
  return isUnassignable ? 'noAppraiser' : null;
}

export function isInRescheduleWindow(
  request: SaleRequestRow,
  now: Date,
): boolean {
  return now < addMilliseconds(request.createdAt, RESCHEDULE_WINDOW_MS);
}
