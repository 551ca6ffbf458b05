import { randomInt } from 'node:crypto';
import type { AppContext, Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { runInTransaction } from '../../db/transaction.js';
import { isDepositInRange } from '../../input-rules/deposit.js';
import { createConflictError, createDepositRangeError } from './errors.js';
import { computeInstalment, getDepositRange } from './financing.js';
import {
  insertDelivery,
  insertEvent,
  insertOrder,
  selectIdByIdempotencyKey,
  type NewOrderRow,
} from './queries.js';
import { getLatestReservation, lockBuyer } from './reservationService.js';
import type { NewOrder, Order, Quote } from './schemas.js';
import { getOrder, getOwnedOrderRow, listCards } from './service.js';
import type { DepositChannel } from './states.js';
import {
  applyTransition,
  lockOrder,
  lockReservation,
} from './transitionService.js';

function computeQuote(
  context: AppContext,
  priceKrw: number,
  depositKrw: number,
): Quote {
  const range = getDepositRange(priceKrw);
  if (!isDepositInRange(depositKrw, range)) {
    throw createDepositRangeError(range);
  }
  const balanceKrw = priceKrw - depositKrw;
  const instalments = context.settings.checkout.rates.map(
    ({ termMonths, aprPct }) =>
      computeInstalment(balanceKrw, termMonths, aprPct),
  );
  return { depositKrw, balanceKrw, instalments };
}

export async function getQuote(
  context: AppContext,
  userId: string,
  listingId: string,
  depositKrw: number,
): Promise<Quote> {
  const { priceKrw } = await getLatestReservation(context, userId, listingId);
  return computeQuote(context, priceKrw, depositKrw);
}

function getDepositChannel(payment: NewOrder['payment']): DepositChannel {
  if (payment.method === 'instalment') {
    return payment.depositChannel;
  }
  return payment.method === 'card' ? 'card' : 'transfer';
}

async function insertNumberedOrder(
  transaction: Database,
  order: NewOrderRow,
): Promise<string> {
  let id: string | null = null;
  while (id === null) {
    const number = String(randomInt(10_000_000, 100_000_000));
    id = await insertOrder(transaction, number, order);
  }
  return id;
}

/** Returns the ID of the new order, or of the one that `input.idempotencyKey` already created. */
async function storeOrder(
  transaction: Database,
  context: AppContext,
  userId: string,
  { idempotencyKey, listingId, depositKrw, payment, ...delivery }: NewOrder,
): Promise<string> {
  await lockBuyer(transaction, userId);
  const existingId = await selectIdByIdempotencyKey(
    transaction,
    userId,
    idempotencyKey,
  );
  if (existingId !== null) {
    return existingId;
  }

  const { reservation, now } = await lockReservation(
    transaction,
    context.clock,
    listingId,
  );
  if (reservation?.userId !== userId) {
    throw createConflictError('reservation_ended');
  }
  if (reservation.orderId !== null) {
    throw createConflictError('pending_order');
  }
  const depositChannel = getDepositChannel(payment);
  if (depositChannel === 'card' && listCards(context).length === 0) {
    throw createConflictError('card_unavailable');
  }
  const quote = computeQuote(context, reservation.priceKrw, depositKrw);
  const instalment = quote.instalments.find(
    ({ termMonths }) =>
      payment.method === 'instalment' && payment.termMonths === termMonths,
  );

  const id = await insertNumberedOrder(transaction, {
    userId,
    idempotencyKey,
    reservationId: reservation.id,
    listingId,
    method: payment.method,
    depositChannel,
    priceKrw: reservation.priceKrw,
    depositKrw,
    instalment: instalment ?? null,
    createdAt: now,
  });
  await insertDelivery(transaction, id, userId, {
    ...delivery.address,
    contactPhone: delivery.contactPhone,
  });
  await insertEvent(transaction, id, {
    state: 'pending',
    actor: 'buyer',
    createdAt: now,
  });
  return id;
}

export async function createOrder(
  context: AppContext,
  userId: string,
  input: NewOrder,
): Promise<Order> {
  const id = await runInTransaction(context.pool, transaction =>
    storeOrder(transaction, context, userId, input),
  );
  return getOrder(context, userId, id);
}

/** Repeating a cancellation changes nothing. */
export function cancelOrder(
  context: Context,
  id: string,
  actor: 'buyer' | 'operator',
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const { order, now } = await lockOrder(transaction, context.clock, id);
    if (order.state !== 'cancelled') {
      await applyTransition(transaction, order, {
        state: 'cancelled',
        actor,
        createdAt: now,
      });
    }
  });
}

export async function cancelOwnedOrder(
  context: AppContext,
  userId: string,
  id: string,
): Promise<Order> {
  await getOwnedOrderRow(context, userId, id);
  await cancelOrder(context, id, 'buyer');
  return getOrder(context, userId, id);
}
