import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { runInTransaction } from '../../db/transaction.js';
import { addMilliseconds } from '../../time/clock.js';
import {
  eraseUser,
  listUserIdsDueForDeletion,
} from '../accounts/deletionService.js';
import { lockUser } from '../accounts/userService.js';
import { discardInspectionPhotos } from '../inspections/service.js';
import {
  anonymizeOrders,
  releaseBuyerReservation,
} from '../orders/deletionService.js';
import { discardUserPhotos, prunePhotos } from '../photos/service.js';
import { assignAppraisers } from '../sale-requests/assignmentService.js';
import { GRACE_PERIOD_MS, listBlockers } from './service.js';

async function purgeUser(
  context: Context,
  transaction: Database,
  userId: string,
  requestedUntil: Date,
): Promise<void> {
  const { clock, logger } = context;
  const user = await lockUser(transaction, userId);
  // The request was withdrawn, or another instance has purged the user.
  if (!user?.deletionRequestedAt || user.deletionRequestedAt > requestedUntil) {
    return;
  }
  // A transfer that arrives for a cancelled order creates a refund after the request.
  const blockers = await listBlockers(transaction, userId, clock.now());
  if (blockers.length > 0) {
    logger.error(
      { userId, blockers },
      'Purge deferred by an unsettled transaction',
    );
    return;
  }
  await releaseBuyerReservation(transaction, clock, userId);
  await anonymizeOrders(transaction, userId);
  await discardInspectionPhotos(transaction, userId);
  await discardUserPhotos(transaction, userId);
  await eraseUser(context, transaction, user);
}

/** Erases each user in one transaction. Files are deleted after the commit, and `prunePhotos` retries them. */
export async function purgeDeletedUsers(context: Context): Promise<void> {
  const { pool, clock, logger } = context;
  const requestedUntil = addMilliseconds(clock.now(), -GRACE_PERIOD_MS);
  const userIds = await listUserIdsDueForDeletion(pool, requestedUntil);
  if (userIds.length === 0) {
    return;
  }
  // A constraint refuses to delete an appraiser who still holds a scheduled job.
  await assignAppraisers(context).catch(err =>
    logger.error({ err }, 'Releasing jobs before the purge failed'),
  );
  for (const userId of userIds) {
    try {
      await runInTransaction(pool, transaction =>
        purgeUser(context, transaction, userId, requestedUntil),
      );
    } catch (err) {
      logger.error({ err, userId }, 'Purge failed');
    }
  }
  await prunePhotos(context);
}
