import type { AppContext, Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { runInTransaction } from '../../db/transaction.js';
import type {
  ChargeResult,
  PaymentGateway,
} from '../../gateways/paymentGateway.js';
import { GATEWAY_TIMEOUT_MS, withTimeout } from '../../gateways/withTimeout.js';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '../../time/clock.js';
import { createConflictError } from './errors.js';
import { MAXIMUM_CHARGE_ATTEMPTS } from './limits.js';
import {
  clearElapsedVerification,
  markRefunded,
  selectPayments,
  selectRefundsDue,
  selectUnverifiedCharges,
  updateUnsuccessfulCharge,
  upsertChargeAttempt,
  upsertReceivedPayment,
  type PaymentRow,
} from './paymentQueries.js';
import type { OrderRow } from './queries.js';
import type { Order } from './schemas.js';
import { getOrder, getOwnedOrderRow, listCards } from './service.js';
import { isReceivedState, type DepositChannel } from './states.js';
import { applyTransition, lockOrder } from './transitionService.js';

/** Until then, the request that started a charge is still waiting for the gateway. */
const RECONCILIATION_DELAY_MS = GATEWAY_TIMEOUT_MS + 2 * SECOND_MS;
/** How long a lost charge request is assumed to be able to reach the gateway. */
const VERIFICATION_DURATION_MS = HOUR_MS;

/**
 * Records money that has arrived. It pays a pending order; on any other order it is a refund due.
 * Returns 'duplicate' when `channel` already has a received payment.
 */
export function recordDeposit(
  context: Context,
  orderId: string,
  channel: DepositChannel,
  paymentRef: string | null,
): Promise<'paid' | 'refund_due' | 'duplicate'> {
  return runInTransaction(context.pool, async transaction => {
    const { order, now } = await lockOrder(transaction, context.clock, orderId);
    const payments = await selectPayments(transaction, orderId);
    if (
      payments.some(
        payment =>
          payment.channel === channel && isReceivedState(payment.state),
      )
    ) {
      return 'duplicate';
    }
    const state = order.state === 'pending' ? 'paid' : 'refund_due';
    await upsertReceivedPayment(transaction, {
      orderId,
      channel,
      state,
      paymentRef,
      receivedAt: now,
    });
    if (state === 'paid') {
      await applyTransition(transaction, order, {
        state: 'deposit_paid',
        actor: channel === 'card' ? 'buyer' : 'operator',
        createdAt: now,
      });
    }
    return state;
  });
}

/** Returns null when the deposit is paid or a charge is in progress. */
async function startChargeAttempt(
  transaction: Database,
  order: OrderRow,
  now: Date,
): Promise<PaymentRow | null> {
  if (order.state === 'cancelled') {
    throw createConflictError('reservation_ended');
  }
  const payments = await selectPayments(transaction, order.id);
  const charge = payments.find(({ channel }) => channel === 'card');
  if (order.state !== 'pending' || charge?.state === 'processing') {
    return null;
  }
  if (charge && charge.attemptCount >= MAXIMUM_CHARGE_ATTEMPTS) {
    throw createConflictError('charge_attempt_limit');
  }
  return upsertChargeAttempt(transaction, order.id, now);
}

async function settleCharge(
  context: Context,
  attempt: PaymentRow,
  result: ChargeResult,
): Promise<void> {
  if (result.status === 'succeeded') {
    await recordDeposit(context, attempt.orderId, 'card', result.paymentRef);
  } else {
    await updateUnsuccessfulCharge(context.pool, attempt, 'declined', null);
  }
}

/** The outcome, a decline included, is in the returned order's `payments`. */
export async function payDepositByCard(
  context: AppContext,
  userId: string,
  orderId: string,
  cardCode: string,
): Promise<Order> {
  const { depositKrw } = await getOwnedOrderRow(context, userId, orderId);
  const gateway = context.paymentGateway;
  if (!gateway || !listCards(context).some(({ code }) => code === cardCode)) {
    throw createConflictError('card_unavailable');
  }

  // Committed before the gateway call, so that `reconcilePayments` finds the attempt after a crash.
  const attempt = await runInTransaction(context.pool, async transaction => {
    const { order, now } = await lockOrder(transaction, context.clock, orderId);
    return startChargeAttempt(transaction, order, now);
  });
  if (attempt !== null) {
    await withTimeout(gateway.charge(orderId, depositKrw, cardCode)).then(
      result => settleCharge(context, attempt, result),
      err => context.logger.warn({ err, orderId }, 'Charge outcome unknown'),
    );
  }
  return getOrder(context, userId, orderId);
}

async function verifyCharge(
  context: Context,
  gateway: PaymentGateway,
  attempt: PaymentRow,
): Promise<void> {
  const checkedAt = context.clock.now();
  const result = await withTimeout(gateway.getChargeStatus(attempt.orderId));
  if (result.status === 'succeeded') {
    await settleCharge(context, attempt, result);
  } else if (result.status !== 'pending') {
    // The buyer may retry now. Verification continues, because the lost request may still arrive.
    await updateUnsuccessfulCharge(
      context.pool,
      attempt,
      result.status === 'declined' ? 'declined' : 'failed',
      addMilliseconds(checkedAt, VERIFICATION_DURATION_MS),
    );
    await clearElapsedVerification(context.pool, attempt.orderId, checkedAt);
  }
}

async function refundCharge(
  context: Context,
  gateway: PaymentGateway,
  { orderId }: PaymentRow,
): Promise<void> {
  await withTimeout(gateway.refundCharge(orderId));
  await markRefunded(context.pool, orderId, 'card', context.clock.now());
}

/** Settles charges with an unknown outcome, then refunds the card deposits that are due. */
export async function reconcilePayments(context: Context): Promise<void> {
  const { pool, clock, logger, paymentGateway: gateway } = context;
  if (gateway === null) {
    return;
  }
  // A failed order is retried by the next run and must not block the others.
  const logFailure =
    ({ orderId }: PaymentRow) =>
    (err: unknown) =>
      logger.warn({ err, orderId }, 'Payment reconciliation failed');

  const attemptedBefore = addMilliseconds(
    clock.now(),
    -RECONCILIATION_DELAY_MS,
  );
  for (const attempt of await selectUnverifiedCharges(pool, attemptedBefore)) {
    await verifyCharge(context, gateway, attempt).catch(logFailure(attempt));
  }
  for (const payment of await selectRefundsDue(pool)) {
    if (payment.channel === 'card') {
      await refundCharge(context, gateway, payment).catch(logFailure(payment));
    }
  }
}
