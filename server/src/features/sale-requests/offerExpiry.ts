import type { SaleRequestRow } from './queries.js';
import type { SaleEvent } from './states.js';

/** Returns the event that closes an offer whose deadline has passed, or null. It is dated at the deadline. */
export function findExpiryEvent(
  { state, offerExpiresAt }: SaleRequestRow,
  now: Date,
): Required<Omit<SaleEvent, 'actorId'>> | null {
  if (state !== 'offered' || offerExpiresAt === null || now < offerExpiresAt) {
    return null;
  }
  return {
    state: 'declined',
    actor: 'system',
    reason: 'expired',
    createdAt: offerExpiresAt,
  };
}

/** Returns `request` as it is once `expireOffers` has run at `now`. */
export function applyOfferDeadline(
  request: SaleRequestRow,
  now: Date,
): SaleRequestRow {
  const event = findExpiryEvent(request, now);
  return event
    ? { ...request, state: event.state, updatedAt: event.createdAt }
    : request;
}

/** A seller's decline precedes the deadline, whereas an expiry is dated at it. */
export function isOfferExpired(request: SaleRequestRow, now: Date): boolean {
  const { state, updatedAt, offerExpiresAt } = applyOfferDeadline(request, now);
  return (
    state === 'declined' &&
    offerExpiresAt !== null &&
    updatedAt >= offerExpiresAt
  );
}
