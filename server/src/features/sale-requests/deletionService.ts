import type { Database } from '../../db/pool.js';
import { lockSaleRequest, selectOpenSaleRequests } from './queries.js';
import { isAwaitingVisit } from './states.js';
import { applyTransition } from './transitionService.js';

export async function summarizeOpenSales(
  database: Database,
  userId: string,
  now: Date,
) {
  const requests = await selectOpenSaleRequests(database, userId, now);
  return {
    visitCount: requests.filter(({ state }) => isAwaitingVisit(state)).length,
    offerCount: requests.filter(
      ({ state }) => state === 'inspected' || state === 'offered',
    ).length,
    acceptedIds: requests
      .filter(({ state }) => state === 'accepted')
      .map(({ id }) => id),
  };
}

/** Cancels each request of `userId` that awaits its visit. */
export async function cancelSellerVisits(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  for (const { id } of await selectOpenSaleRequests(transaction, userId, now)) {
    const request = await lockSaleRequest(transaction, id);
    if (request && isAwaitingVisit(request.state)) {
      await applyTransition(transaction, request, {
        state: 'cancelled',
        actor: 'seller',
        actorId: userId,
        createdAt: now,
      });
    }
  }
}
