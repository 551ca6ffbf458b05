import type { Database } from '../../db/pool.js';

export interface UnsettledOrder {
  id: string;
  isRefundDue: boolean;
}

export async function selectUnsettledOrders(
  database: Database,
  userId: string,
  now: Date,
): Promise<UnsettledOrder[]> {
  const { rows } = await database.query<UnsettledOrder>(
    `SELECT orders.id,
       EXISTS (SELECT FROM deposit_payments WHERE order_id = orders.id AND state = 'refund_due') AS "isRefundDue"
     FROM orders JOIN reservations ON reservations.id = orders.reservation_id
     WHERE orders.user_id = $1 AND (
       orders.state IN ('deposit_paid', 'contracted') OR (orders.state = 'pending' AND expires_at > $2)
       OR EXISTS (SELECT FROM deposit_payments WHERE order_id = orders.id AND state IN ('processing', 'refund_due'))
     ) ORDER BY sequence_number`,
    [userId, now],
  );
  return rows;
}

export async function clearOrderReferences(
  database: Database,
  userId: string,
): Promise<void> {
  await database.query(
    `WITH cleared_orders AS (UPDATE orders SET idempotency_key = id::text WHERE user_id = $1 RETURNING id)
     UPDATE deposit_payments SET payment_ref = NULL WHERE order_id IN (SELECT id FROM cleared_orders)`,
    [userId],
  );
}
