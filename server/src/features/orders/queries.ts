import type { Database } from '../../db/pool.js';
import type { Instalment } from './schemas.js';
import type {
  DepositChannel,
  OrderEvent,
  OrderState,
  PaymentMethod,
} from './states.js';

export interface DeliveryRow {
  districtCode: string;
  detail: string;
  contactPhone: string;
}

export interface OrderRow {
  id: string;
  number: string;
  userId: string | null;
  reservationId: string;
  listingId: string;
  state: OrderState;
  isExpired: boolean;
  expiresAt: Date;
  method: PaymentMethod;
  depositChannel: DepositChannel;
  priceKrw: number;
  depositKrw: number;
  instalment: Instalment | null;
  delivery: DeliveryRow | null;
  createdAt: Date;
}

const SELECT_ORDERS = `
  SELECT orders.id, number, orders.user_id AS "userId", reservation_id AS "reservationId",
    orders.listing_id AS "listingId", orders.state, reservations.state = 'expired' AS "isExpired",
    expires_at AS "expiresAt", method, deposit_channel AS "depositChannel", orders.price_krw AS "priceKrw",
    deposit_krw AS "depositKrw", orders.created_at AS "createdAt",
    CASE WHEN method = 'instalment' THEN json_build_object(
      'termMonths', term_months, 'aprPct', apr_pct, 'monthlyKrw', monthly_krw, 'totalInterestKrw', total_interest_krw
    ) END AS instalment,
    CASE WHEN order_deliveries.order_id IS NOT NULL THEN json_build_object(
      'districtCode', district_code, 'detail', address_detail, 'contactPhone', contact_phone
    ) END AS delivery
  FROM orders
  JOIN reservations ON reservations.id = orders.reservation_id
  LEFT JOIN order_deliveries ON order_deliveries.order_id = orders.id`;

export async function selectOrder(
  database: Database,
  id: string,
): Promise<OrderRow | null> {
  const { rows } = await database.query<OrderRow>(
    `${SELECT_ORDERS} WHERE orders.id = $1`,
    [id],
  );
  return rows[0] ?? null;
}

export async function selectOrderByNumber(
  database: Database,
  number: string,
): Promise<OrderRow | null> {
  const { rows } = await database.query<OrderRow>(
    `${SELECT_ORDERS} WHERE number = $1`,
    [number],
  );
  return rows[0] ?? null;
}

export async function selectUserOrders(
  database: Database,
  userId: string,
  openStates: OrderState[],
  limit: number,
): Promise<OrderRow[]> {
  const { rows } = await database.query<OrderRow>(
    `${SELECT_ORDERS} WHERE orders.user_id = $1
     ORDER BY orders.state = ANY($2) DESC, sequence_number DESC LIMIT $3`,
    [userId, openStates, limit],
  );
  return rows;
}

export async function selectOrdersByState(
  database: Database,
  states: readonly OrderState[],
): Promise<OrderRow[]> {
  const { rows } = await database.query<OrderRow>(
    `${SELECT_ORDERS} WHERE orders.state = ANY($1) ORDER BY sequence_number`,
    [states],
  );
  return rows;
}

export async function selectIdByIdempotencyKey(
  database: Database,
  userId: string,
  idempotencyKey: string,
): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM orders WHERE user_id = $1 AND idempotency_key = $2',
    [userId, idempotencyKey],
  );
  return rows[0]?.id ?? null;
}

export type NewOrderRow = Omit<
  OrderRow,
  'id' | 'number' | 'state' | 'isExpired' | 'expiresAt' | 'delivery'
> & { idempotencyKey: string };

/** Returns null when `number` is taken. */
export async function insertOrder(
  transaction: Database,
  number: string,
  order: NewOrderRow,
): Promise<string | null> {
  const { rows } = await transaction.query<{ id: string }>(
    `INSERT INTO orders (number, user_id, idempotency_key, reservation_id, listing_id, state, method, deposit_channel,
       price_krw, deposit_krw, term_months, apr_pct, monthly_krw, total_interest_krw, created_at)
     VALUES ($1, $2, $3, $4, $5, 'pending', $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (number) DO NOTHING RETURNING id`,
    [
      number,
      order.userId,
      order.idempotencyKey,
      order.reservationId,
      order.listingId,
      order.method,
      order.depositChannel,
      order.priceKrw,
      order.depositKrw,
      order.instalment?.termMonths,
      order.instalment?.aprPct,
      order.instalment?.monthlyKrw,
      order.instalment?.totalInterestKrw,
      order.createdAt,
    ],
  );
  return rows[0]?.id ?? null;
}

export async function insertDelivery(
  transaction: Database,
  orderId: string,
  userId: string,
  { districtCode, detail, contactPhone }: DeliveryRow,
): Promise<void> {
  await transaction.query(
    `INSERT INTO order_deliveries (order_id, user_id, district_code, address_detail, contact_phone)
     VALUES ($1, $2, $3, $4, $5)`,
    [orderId, userId, districtCode, detail, contactPhone],
  );
}

export async function updateState(
  transaction: Database,
  id: string,
  state: OrderState,
): Promise<void> {
  await transaction.query('UPDATE orders SET state = $2 WHERE id = $1', [
    id,
    state,
  ]);
}

export async function insertEvent(
  transaction: Database,
  orderId: string,
  { state, actor, createdAt }: OrderEvent,
): Promise<void> {
  await transaction.query(
    'INSERT INTO order_events (order_id, state, actor, created_at) VALUES ($1, $2, $3, $4)',
    [orderId, state, actor, createdAt],
  );
}

export async function selectEvents(
  database: Database,
  orderId: string,
): Promise<OrderEvent[]> {
  const { rows } = await database.query<OrderEvent>(
    'SELECT state, actor, created_at AS "createdAt" FROM order_events WHERE order_id = $1 ORDER BY id',
    [orderId],
  );
  return rows;
}
