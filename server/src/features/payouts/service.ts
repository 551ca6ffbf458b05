import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { runInTransaction } from '../../db/transaction.js';
import { findUserById } from '../accounts/userService.js';
import {
  findSaleRequest,
  listAcceptedRequests,
  lockSaleRequestAsOperator,
  type SaleRequestRow,
} from '../sale-requests/offerService.js';
import { lockOwnedSaleRequest } from '../sale-requests/service.js';
import { applyTransition } from '../sale-requests/transitionService.js';
import { recordTransaction } from '../trends/eventService.js';
import { getOwnedEstimate } from '../vehicles/service.js';
import { findAccount, maskAccount, storeAccount } from './accountService.js';
import {
  createAlreadyPaidError,
  createOfferNotAcceptedError,
} from './errors.js';
import { insertPayout } from './queries.js';
import type { MaskedAccount, PayoutAccount } from './schemas.js';

export async function savePayoutAccount(
  { pool, keyring, clock }: Context,
  userId: string,
  saleRequestId: string,
  account: PayoutAccount,
): Promise<MaskedAccount> {
  await runInTransaction(pool, async transaction => {
    const { id, state } = await lockOwnedSaleRequest(
      transaction,
      userId,
      saleRequestId,
    );
    if (state === 'paid') {
      throw createAlreadyPaidError();
    }
    if (state !== 'accepted') {
      throw createOfferNotAcceptedError();
    }
    await storeAccount(transaction, keyring, id, account, clock.now());
  });
  return maskAccount(account);
}

async function getVehicle(context: Context, request: SaleRequestRow) {
  return (await getOwnedEstimate(context, request.userId, request.estimateId))
    .vehicle;
}

/** Returns every accepted sale, oldest first, with its unmasked account. For the operator only. */
export async function listPendingPayouts(context: Context) {
  const { pool, keyring } = context;
  const pendingPayouts = [];
  for (const request of await listAcceptedRequests(pool)) {
    const [seller, vehicle, storedAccount] = await Promise.all([
      findUserById(pool, request.userId),
      getVehicle(context, request),
      findAccount(pool, keyring, request.id),
    ]);
    pendingPayouts.push({ request, seller, vehicle, storedAccount });
  }
  return pendingPayouts;
}
export type PendingPayout = Awaited<
  ReturnType<typeof listPendingPayouts>
>[number];

async function requireAccountRevision(
  context: Context,
  transaction: Database,
  saleId: string,
  expectedRevision: number,
): Promise<void> {
  const stored = await findAccount(transaction, context.keyring, saleId);
  if (stored === null) {
    throw new Error(`Sale ${saleId} has no payout account`);
  }
  if (stored.revision !== expectedRevision) {
    throw new Error(
      `The payout account of sale ${saleId} is no longer revision ${expectedRevision}: run list-payouts again, ` +
        'and contact the seller if the transfer went to the earlier account',
    );
  }
}

/**
 * Moves an accepted sale to `paid`, provided that its account is still at `accountRevision`.
 * Returns false, and changes nothing, when the sale is already paid.
 */
export async function confirmPayout(
  context: Context,
  saleId: string,
  accountRevision: number,
): Promise<boolean> {
  const unlockedRequest = await findSaleRequest(context.pool, saleId);
  if (unlockedRequest === null) {
    throw new Error(`Sale ${saleId} does not exist`);
  }
  const { model, year } = await getVehicle(context, unlockedRequest);

  return runInTransaction(context.pool, async transaction => {
    // A correction of the account takes the same lock.
    const request = await lockSaleRequestAsOperator(transaction, saleId);
    const { id, state } = request;
    if (state !== 'accepted' && state !== 'paid') {
      throw new Error(`Sale ${id} is ${state}; expected accepted`);
    }
    await requireAccountRevision(context, transaction, id, accountRevision);
    if (state === 'paid') {
      return false;
    }
    const paidAt = context.clock.now();
    await applyTransition(transaction, request, {
      state: 'paid',
      actor: 'operator',
      createdAt: paidAt,
    });
    await insertPayout(transaction, { saleRequestId: id, model, year, paidAt });
    await recordTransaction(transaction, {
      kind: 'sale',
      id,
      model,
      occurredAt: paidAt,
    });
    return true;
  });
}
