import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import {
  acquireTransactionLock,
  runInTransaction,
} from '../../db/transaction.js';
import { addMilliseconds, DAY_MS } from '../../time/clock.js';
import { getKoreaDate, getKoreaInstant } from '../../time/koreaTime.js';
import { listActiveAppraiserIds } from '../appraisers/service.js';
import { chooseAppraiser } from './appraiserChoice.js';
import {
  markUnassignable,
  selectOrphanedJobs,
  selectRequestsPastSlot,
  selectScheduledJobs,
  selectUnassignedRequests,
  updateAppraiser,
} from './assignmentQueries.js';
import { ABANDONMENT_MS, MISSED_VISIT_GRACE_MS } from './limits.js';
import { lockSaleRequest, type SaleRequestRow } from './queries.js';
import type { SaleEvent } from './states.js';
import { applyTransition } from './transitionService.js';

/** Runs `update` on each request in its own transaction, skipping any that changed since it was read. */
async function updateEachRequest(
  context: Context,
  requests: SaleRequestRow[],
  update: (transaction: Database, request: SaleRequestRow) => Promise<void>,
): Promise<void> {
  for (const request of requests) {
    await runInTransaction(context.pool, async transaction => {
      // Two instances must not choose the same free appraiser.
      await acquireTransactionLock(transaction, 'appraiser-assignment');
      const current = await lockSaleRequest(transaction, request.id);
      if (
        current?.state === request.state &&
        current.appraiserId === request.appraiserId &&
        current.slotStart.getTime() === request.slotStart.getTime()
      ) {
        await update(transaction, current);
      }
    });
  }
}

async function transitionOverdueRequests(
  context: Context,
  state: 'requested' | 'scheduled',
  overdueMs: number,
  event: Pick<SaleEvent, 'state' | 'reason'>,
): Promise<void> {
  const now = context.clock.now();
  const latestSlotStart = addMilliseconds(now, -overdueMs);
  await updateEachRequest(
    context,
    await selectRequestsPastSlot(context.pool, state, latestSlotStart),
    (transaction, request) =>
      applyTransition(transaction, request, {
        ...event,
        actor: 'system',
        createdAt: now,
      }),
  );
}

/** Releases the visits of inactive appraisers, and transfers their inspections that await an offer. */
async function releaseOrphanedJobs(context: Context): Promise<void> {
  const jobs = await selectOrphanedJobs(
    context.pool,
    await listActiveAppraiserIds(context.pool),
  );
  await updateEachRequest(context, jobs, async (transaction, job) => {
    if (job.state === 'scheduled') {
      return applyTransition(transaction, job, {
        state: 'requested',
        actor: 'system',
        reason: 'appraiserDeactivated',
        createdAt: context.clock.now(),
      });
    }
    const appraiserIds = await listActiveAppraiserIds(transaction);
    const successorId = appraiserIds.find(id => id !== job.userId);
    if (successorId !== undefined) {
      await updateAppraiser(transaction, job.id, successorId);
    }
  });
}

async function assignRequest(
  transaction: Database,
  request: SaleRequestRow,
  now: Date,
): Promise<void> {
  const dayStart = getKoreaInstant(getKoreaDate(request.slotStart));
  const dayEnd = addMilliseconds(dayStart, DAY_MS);
  const appraiserId = chooseAppraiser(
    request,
    await listActiveAppraiserIds(transaction),
    await selectScheduledJobs(transaction, dayStart, dayEnd),
  );
  if (appraiserId === null) {
    return markUnassignable(transaction, request.id);
  }
  await applyTransition(
    transaction,
    request,
    { state: 'scheduled', actor: 'system', createdAt: now },
    appraiserId,
  );
}

/** Reopens missed visits, cancels abandoned requests and gives every future visit an active appraiser. */
export async function assignAppraisers(context: Context): Promise<void> {
  await transitionOverdueRequests(context, 'scheduled', MISSED_VISIT_GRACE_MS, {
    state: 'requested',
    reason: 'visitMissed',
  });
  await transitionOverdueRequests(context, 'requested', ABANDONMENT_MS, {
    state: 'cancelled',
    reason: 'expired',
  });
  await releaseOrphanedJobs(context);

  const requests = await selectUnassignedRequests(
    context.pool,
    context.clock.now(),
    await listActiveAppraiserIds(context.pool),
  );
  await updateEachRequest(context, requests, (transaction, request) =>
    assignRequest(transaction, request, context.clock.now()),
  );
}

export async function countUnassignableRequests({
  pool,
  clock,
}: Context): Promise<number> {
  const requests = await selectUnassignedRequests(pool, clock.now(), []);
  return requests.filter(request => request.isUnassignable).length;
}
