import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { markRefunded, selectRefundsDue } from './paymentQueries.js';
import {
  selectOrder,
  selectOrderByNumber,
  selectOrdersByState,
  type OrderRow,
} from './queries.js';
import { loadListings } from './service.js';
import {
  canTransition,
  type DepositChannel,
  type OrderState,
} from './states.js';
import {
  applyTransition,
  lockOrder,
  releaseReservations,
} from './transitionService.js';

export async function getOrderByNumber(
  context: Context,
  number: string,
): Promise<OrderRow> {
  const order = await selectOrderByNumber(context.pool, number);
  if (order === null) {
    throw new Error(`No order has the number "${number}"`);
  }
  return order;
}

export async function listOrdersByState(
  context: Context,
  states: readonly OrderState[],
) {
  await releaseReservations(context);
  const orders = await selectOrdersByState(context.pool, states);
  const getListing = await loadListings(context, orders);
  return orders.map(order => ({ order, listing: getListing(order.listingId) }));
}

export async function listRefundsDue({ pool }: Context) {
  const refunds = [];
  for (const payment of await selectRefundsDue(pool)) {
    const order = await selectOrder(pool, payment.orderId);
    if (order !== null) {
      refunds.push({ order, payment });
    }
  }
  return refunds;
}

/** Repeating the call with the same `state` changes nothing. */
export function advanceOrder(
  { pool, clock }: Context,
  id: string,
  state: 'contracted' | 'delivered',
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const { order, now } = await lockOrder(transaction, clock, id);
    if (order.state === state) {
      return;
    }
    if (!canTransition(order.state, state, 'operator')) {
      throw new Error(
        `Order ${order.number} is ${order.state} and cannot become ${state}`,
      );
    }
    await applyTransition(transaction, order, {
      state,
      actor: 'operator',
      createdAt: now,
    });
  });
}

export async function recordRefund(
  { pool, clock }: Context,
  order: OrderRow,
  channel: DepositChannel,
): Promise<void> {
  if (!(await markRefunded(pool, order.id, channel, clock.now()))) {
    throw new Error(`Order ${order.number} has no ${channel} refund due`);
  }
}
