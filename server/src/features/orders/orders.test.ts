import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { fetchListing } from '../../../test/factories/listings.js';
import {
  createPaidOrder,
  createPendingOrder,
  createReservation,
  fetchOrder,
  payByCard,
  placeOrder,
} from '../../../test/factories/orders.js';
import { startTestServer } from '../../../test/testServer.js';
import { HOUR_MS, MINUTE_MS } from '../../time/clock.js';
import { listUnsettledOrders } from './deletionService.js';

const instalmentPayment = {
  method: 'instalment',
  termMonths: 36,
  depositChannel: 'transfer',
};
const expectedInstalment = {
  termMonths: 36,
  aprPct: 6,
  monthlyKrw: 547_595,
  totalInterestKrw: 1_713_420,
};

function requestQuote({ buyer, listing }, depositKrw) {
  return buyer.client
    .get(`/checkouts/${listing.id}/quote`)
    .query({ depositKrw });
}

function cancelOrder({ buyer, order }) {
  return buyer.client.post(`/orders/${order.id}/cancel`);
}

it('acceptance check 7: 18,000,000 won over 36 months at 6% is 547,595 won a month', async () => {
  const reservation = await createReservation(await startTestServer());
  const response = await requestQuote(reservation, 2_000_000);
  expect(response.body.instalments).toContainEqual(expectedInstalment);
});

it.each(['1999999', '18000001', '-1', '1e30', '2000000.5', 'abc', ''])(
  'refuses a quote for the deposit %j',
  async depositKrw => {
    const reservation = await createReservation(await startTestServer());
    await requestQuote(reservation, depositKrw).expect(400);
  },
);

it('stores the quoted instalment on the order', async () => {
  const { order } = await createPendingOrder(await startTestServer(), {
    payment: instalmentPayment,
  });
  expect(order.instalment).toEqual(expectedInstalment);
});

it('refuses a deposit under 10% and names the range', async () => {
  const reservation = await createReservation(await startTestServer());
  const response = await placeOrder(reservation, { depositKrw: 1_999_999 });
  expect(response.body.fieldErrors).toEqual({
    depositKrw: 'Enter a deposit from ₩2,000,000 to ₩18,000,000.',
  });
});

it('refuses a term of 18 months', async () => {
  const reservation = await createReservation(await startTestServer());
  await placeOrder(reservation, {
    payment: { ...instalmentPayment, termMonths: 18 },
  }).expect(400);
});

it('creates one order for parallel requests with one idempotency key', async () => {
  const reservation = await createReservation(await startTestServer());
  const idempotencyKey = randomUUID();
  const responses = await Promise.all(
    Array.from({ length: 5 }, () =>
      placeOrder(reservation, { idempotencyKey }).expect(201),
    ),
  );
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

it('refuses a second order under one reservation', async () => {
  const purchase = await createPendingOrder(await startTestServer());
  expect((await placeOrder(purchase)).body.code).toBe('pending_order');
});

it("refuses an order for another buyer's reservation", async () => {
  const server = await startTestServer();
  const { listing } = await createReservation(server);
  await placeOrder({ buyer: await server.signIn(), listing }).expect(409);
});

it('refuses an order after the deadline', async () => {
  const server = await startTestServer();
  const reservation = await createReservation(server);
  server.clock.advance(30 * MINUTE_MS);
  expect((await placeOrder(reservation)).body.code).toBe('reservation_ended');
});

it('keeps the price of the reservation when the listing changes', async () => {
  const server = await startTestServer();
  const reservation = await createReservation(server);
  await server.context.pool.query('UPDATE listings SET price_krw = 25000000');
  expect((await placeOrder(reservation)).body.priceKrw).toBe(20_000_000);
});

it('shows an unpaid order as cancelled at its deadline, before the job has run', async () => {
  const server = await startTestServer();
  const purchase = await createPendingOrder(server);
  server.clock.advance(HOUR_MS);
  const order = await fetchOrder(purchase);
  expect(order.events.at(-1)).toEqual({
    state: 'cancelled',
    actor: 'system',
    createdAt: purchase.checkout.expiresAt,
  });
});

it('keeps a paid car reserved after 30 minutes', async () => {
  const server = await startTestServer();
  const { listing } = await createPaidOrder(server);
  server.clock.advance(HOUR_MS);
  await server.runJob('releaseReservations');
  expect((await fetchListing(server.guest, listing.id)).state).toBe('reserved');
});

it('puts the car back on sale when the buyer cancels', async () => {
  const purchase = await createPendingOrder(await startTestServer());
  expect((await cancelOrder(purchase)).body).toMatchObject({
    state: 'cancelled',
    listing: { state: 'available' },
  });
});

it('refuses a cancellation by the buyer after the deposit', async () => {
  const purchase = await createPaidOrder(await startTestServer());
  expect((await cancelOrder(purchase)).body.code).toBe('invalid_transition');
});

it.each([
  ['read', ({ buyer, order }) => buyer.client.get(`/orders/${order.id}`)],
  ['cancellation', cancelOrder],
  ['payment', payByCard],
])("answers 404 to the %s of another member's order", async (_name, send) => {
  const server = await startTestServer();
  const { order } = await createPendingOrder(server);
  await send({ buyer: await server.signIn(), order }).expect(404);
});

it("lists only the member's orders", async () => {
  const server = await startTestServer();
  await createPendingOrder(server);
  const { buyer, order } = await createPendingOrder(server);
  const response = await buyer.client.get('/orders');
  expect(response.body.map(({ id }) => id)).toEqual([order.id]);
});

it('offers no card without a gateway', async () => {
  const server = await startTestServer({ paymentGateway: null });
  expect((await createReservation(server)).checkout.cards).toEqual([]);
});

it('refuses a card order without a gateway', async () => {
  const server = await startTestServer({ paymentGateway: null });
  const response = await placeOrder(await createReservation(server));
  expect(response.body.code).toBe('card_unavailable');
});

it('keeps a closed order, without its address and phone, when the buyer is deleted', async () => {
  const server = await startTestServer();
  const purchase = await createPendingOrder(server);
  await cancelOrder(purchase);
  await server.context.pool.query('DELETE FROM users');
  const output = await server.runCommand('list-orders', '--state', 'cancelled');
  expect(output).toMatch(new RegExp(`\n${purchase.order.number}\t.*Z\t\t$`));
});

it('refuses to delete a buyer with an open order', async () => {
  const server = await startTestServer();
  await createPaidOrder(server);
  await expect(server.context.pool.query('DELETE FROM users')).rejects.toThrow(
    'orders_buyer_check',
  );
});

it.each([
  [29, 1],
  [30, 0],
])(
  'after %i minutes, a buyer who has not paid has %i unsettled orders',
  async (minutes, expectedCount) => {
    const server = await startTestServer();
    const { buyer } = await createPendingOrder(server);
    server.clock.advance(minutes * MINUTE_MS);
    const { pool, clock } = server.context;
    expect(
      await listUnsettledOrders(pool, buyer.user.id, clock.now()),
    ).toHaveLength(expectedCount);
  },
);
