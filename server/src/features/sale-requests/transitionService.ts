import type { Database } from '../../db/pool.js';
import { createInvalidTransitionError } from './errors.js';
import { insertEvent, updateState, type SaleRequestRow } from './queries.js';
import { canTransition, type SaleEvent } from './states.js';

/**
 * Moves `request`, whose row `transaction` has locked, to `event.state` and records the event.
 * Throws a 409 ApiError for a change outside the transition table.
 * `appraiserId` is required for `scheduled`; `requested` and `cancelled` release the appraiser.
 */
export async function applyTransition(
  transaction: Database,
  request: SaleRequestRow,
  event: SaleEvent,
  appraiserId = request.appraiserId,
): Promise<void> {
  if (!canTransition(request.state, event.state)) {
    throw createInvalidTransitionError();
  }
  const releasesAppraiser = ['requested', 'cancelled'].includes(event.state);
  await updateState(
    transaction,
    request.id,
    event.state,
    releasesAppraiser ? null : appraiserId,
    event.createdAt,
  );
  await insertEvent(transaction, request.id, event);
}
