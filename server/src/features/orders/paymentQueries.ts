import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';
import type { DepositChannel, PaymentState } from './states.js';

export interface PaymentRow {
  orderId: string;
  channel: DepositChannel;
  state: PaymentState;
  paymentRef: string | null;
  attemptCount: number;
  receivedAt: Date | null;
  refundedAt: Date | null;
}

const PAYMENT_COLUMNS = `order_id AS "orderId", channel, state, payment_ref AS "paymentRef",
  attempt_count AS "attemptCount", received_at AS "receivedAt", refunded_at AS "refundedAt"`;

export async function selectPayments(
  database: Database,
  orderId: string,
): Promise<PaymentRow[]> {
  const { rows } = await database.query<PaymentRow>(
    `SELECT ${PAYMENT_COLUMNS} FROM deposit_payments WHERE order_id = $1 ORDER BY channel`,
    [orderId],
  );
  return rows;
}

/** Returns the charges attempted before `attemptedBefore` whose outcome can still change. */
export async function selectUnverifiedCharges(
  database: Database,
  attemptedBefore: Date,
): Promise<PaymentRow[]> {
  const { rows } = await database.query<PaymentRow>(
    `SELECT ${PAYMENT_COLUMNS} FROM deposit_payments
     WHERE (state = 'processing' OR verify_until IS NOT NULL) AND attempted_at <= $1`,
    [attemptedBefore],
  );
  return rows;
}

export async function selectRefundsDue(
  database: Database,
): Promise<PaymentRow[]> {
  const { rows } = await database.query<PaymentRow>(
    `SELECT ${PAYMENT_COLUMNS} FROM deposit_payments WHERE state = 'refund_due' ORDER BY received_at`,
  );
  return rows;
}

export async function upsertChargeAttempt(
  transaction: Database,
  orderId: string,
  now: Date,
): Promise<PaymentRow> {
  return getSingleRow(
    await transaction.query<PaymentRow>(
      `INSERT INTO deposit_payments (order_id, channel, state, attempt_count, attempted_at)
       VALUES ($1, 'card', 'processing', 1, $2)
       ON CONFLICT (order_id, channel) DO UPDATE
       SET state = 'processing', attempt_count = deposit_payments.attempt_count + 1, attempted_at = $2
       RETURNING ${PAYMENT_COLUMNS}`,
      [orderId, now],
    ),
  );
}

/** Changes nothing once `attempt` has been settled or followed by another attempt. */
export async function updateUnsuccessfulCharge(
  database: Database,
  attempt: PaymentRow,
  state: 'declined' | 'failed',
  verifyUntil: Date | null,
): Promise<void> {
  await database.query(
    `UPDATE deposit_payments SET state = $3, verify_until = greatest(verify_until, $4)
     WHERE order_id = $1 AND channel = 'card' AND attempt_count = $2 AND state = 'processing'`,
    [attempt.orderId, attempt.attemptCount, state, verifyUntil],
  );
}

/** Stops the verification of a charge that was still unsuccessful at `checkedAt`, past its deadline. */
export async function clearElapsedVerification(
  database: Database,
  orderId: string,
  checkedAt: Date,
): Promise<void> {
  await database.query(
    'UPDATE deposit_payments SET verify_until = NULL WHERE order_id = $1 AND verify_until <= $2',
    [orderId, checkedAt],
  );
}

export async function upsertReceivedPayment(
  transaction: Database,
  payment: Pick<
    PaymentRow,
    'orderId' | 'channel' | 'state' | 'paymentRef' | 'receivedAt'
  >,
): Promise<void> {
  await transaction.query(
    `INSERT INTO deposit_payments (order_id, channel, state, payment_ref, received_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (order_id, channel) DO UPDATE SET state = $3, payment_ref = $4, received_at = $5, verify_until = NULL`,
    [
      payment.orderId,
      payment.channel,
      payment.state,
      payment.paymentRef,
      payment.receivedAt,
    ],
  );
}

export async function markRefundDue(
  transaction: Database,
  orderId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE deposit_payments SET state = 'refund_due' WHERE order_id = $1 AND state = 'paid'`,
    [orderId],
  );
}

/** Returns whether a refund was due. */
export async function markRefunded(
  database: Database,
  orderId: string,
  channel: DepositChannel,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE deposit_payments SET state = 'refunded', refunded_at = $3
     WHERE order_id = $1 AND channel = $2 AND state = 'refund_due'`,
    [orderId, channel, now],
  );
  return rowCount === 1;
}
