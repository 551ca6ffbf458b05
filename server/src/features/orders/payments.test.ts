import { expect, it, onTestFinished, vi } from 'vitest';
import { fetchListing } from '../../../test/factories/listings.js';
import {
  createPaidOrder,
  createPendingOrder,
  fetchOrder,
  payByCard,
  reserveListing,
  startDelayedCharge,
} from '../../../test/factories/orders.js';
import { startTestServer } from '../../../test/testServer.js';
import { HOUR_MS, MINUTE_MS } from '../../time/clock.js';
import { MAXIMUM_CHARGE_ATTEMPTS } from './limits.js';

async function startWithPendingOrder() {
  const server = await startTestServer();
  const purchase = await createPendingOrder(server);
  return { server, purchase, gateway: server.context.paymentGateway };
}

async function reconcileAfter(server, durationMs = MINUTE_MS) {
  server.clock.advance(durationMs);
  await server.runJob('reconcilePayments');
}

const paidOrder = { state: 'deposit_paid', payments: [{ state: 'paid' }] };
const refundedOrder = { state: 'cancelled', payments: [{ state: 'refunded' }] };
const keptCharge = { amountKrw: 2_000_000, isRefunded: false };
const refundedCharge = { amountKrw: 2_000_000, isRefunded: true };

it('charges the deposit and records its reference', async () => {
  const { order } = await createPaidOrder(await startTestServer());
  expect(order).toMatchObject({
    state: 'deposit_paid',
    payments: [{ channel: 'card', paymentRef: expect.any(String) }],
  });
});

it('refuses a card that is not affiliated', async () => {
  const { purchase } = await startWithPendingOrder();
  expect((await payByCard(purchase, 'other')).body.code).toBe(
    'card_unavailable',
  );
});

it('leaves the order pending after a decline', async () => {
  const { purchase } = await startWithPendingOrder();
  expect((await payByCard(purchase, 'declined')).body).toMatchObject({
    state: 'pending',
    payments: [{ state: 'declined' }],
  });
});

it('accepts another card after a decline', async () => {
  const { purchase } = await startWithPendingOrder();
  await payByCard(purchase, 'declined');
  expect((await payByCard(purchase)).body).toMatchObject(paidOrder);
});

it('still expires the reservation after a decline', async () => {
  const { server, purchase } = await startWithPendingOrder();
  server.clock.advance(29 * MINUTE_MS);
  await payByCard(purchase, 'declined');
  server.clock.advance(MINUTE_MS);
  expect((await fetchOrder(purchase)).isExpired).toBe(true);
});

it('limits the card attempts of an order', async () => {
  const { purchase } = await startWithPendingOrder();
  for (let index = 0; index < MAXIMUM_CHARGE_ATTEMPTS; index += 1) {
    await payByCard(purchase, 'declined').expect(200);
  }
  expect((await payByCard(purchase)).body.code).toBe('charge_attempt_limit');
});

it('calls the gateway once for parallel taps', async () => {
  const { purchase, gateway } = await startWithPendingOrder();
  const chargeSpy = vi.spyOn(gateway, 'charge');
  await Promise.all(
    Array.from({ length: 10 }, () => payByCard(purchase).expect(200)),
  );
  expect(chargeSpy).toHaveBeenCalledOnce();
});

it('starts no charge after the deadline', async () => {
  const { server, purchase, gateway } = await startWithPendingOrder();
  server.clock.advance(30 * MINUTE_MS);
  await payByCard(purchase).expect(409);
  expect(gateway.charges).toEqual([]);
});

it('reports a gateway timeout as processing', async () => {
  const { purchase, gateway } = await startWithPendingOrder();
  gateway.setNextOutcome('timeout');
  expect((await payByCard(purchase)).body).toMatchObject({
    state: 'pending',
    payments: [{ state: 'processing' }],
  });
});

it('pays the order with the one charge whose response timed out', async () => {
  const { server, purchase, gateway } = await startWithPendingOrder();
  gateway.setNextOutcome('timeout');
  await payByCard(purchase);
  await payByCard(purchase);
  await reconcileAfter(server);
  expect(await fetchOrder(purchase)).toMatchObject(paidOrder);
  expect(gateway.charges).toMatchObject([keptCharge]);
});

it('allows a retry when the request never reached the gateway', async () => {
  const { server, purchase, gateway } = await startWithPendingOrder();
  gateway.setNextOutcome('unreachable');
  await payByCard(purchase);
  await reconcileAfter(server);
  expect((await payByCard(purchase)).body).toMatchObject(paidOrder);
});

it('keeps a charge processing while the gateway reports it as pending', async () => {
  const { server, purchase, gateway } = await startWithPendingOrder();
  gateway.setNextOutcome('unreachable');
  await payByCard(purchase);
  vi.spyOn(gateway, 'getChargeStatus').mockResolvedValue({ status: 'pending' });
  await reconcileAfter(server);
  expect((await fetchOrder(purchase)).payments[0].state).toBe('processing');
});

it('pays the order when the server crashes between the charge and its record', async () => {
  const { server, purchase, gateway } = await startWithPendingOrder();
  const { charge } = gateway;
  // The request stalls after the charge, as if its process had ended.
  let resumeRequest;
  vi.spyOn(gateway, 'charge').mockImplementation(async (...chargeArguments) => {
    const result = await charge(...chargeArguments);
    await new Promise(resolve => (resumeRequest = resolve));
    return result;
  });
  const response = payByCard(purchase).then(result => result);
  await vi.waitUntil(() => resumeRequest !== undefined, { timeout: 10_000 });
  // Otherwise the gateway timeout resumes the request after the pool has ended.
  onTestFinished(async () => {
    resumeRequest();
    await response;
  });

  await reconcileAfter(server);
  expect(await fetchOrder(purchase)).toMatchObject(paidOrder);
});

it('refunds a charge that is discovered only after the deadline', async () => {
  const { server, purchase, gateway } = await startWithPendingOrder();
  gateway.setNextOutcome('timeout');
  await payByCard(purchase);
  await reconcileAfter(server, 3 * HOUR_MS);
  expect(gateway.charges).toMatchObject([refundedCharge]);
});

it('refunds a charge that ends after the 30 minutes', async () => {
  const { server, purchase, gateway } = await startWithPendingOrder();
  const { finishCharge } = await startDelayedCharge(server, purchase);
  server.clock.advance(30 * MINUTE_MS);
  await finishCharge();
  await reconcileAfter(server);
  expect(await fetchOrder(purchase)).toMatchObject(refundedOrder);
  expect(gateway.charges).toMatchObject([refundedCharge]);
});

it("leaves the next buyer's reservation in place after a late charge", async () => {
  const { server, purchase } = await startWithPendingOrder();
  const { finishCharge } = await startDelayedCharge(server, purchase);
  server.clock.advance(30 * MINUTE_MS);
  const nextBuyer = await server.signIn();
  await reserveListing(nextBuyer, purchase.listing.id).expect(201);
  await finishCharge();
  const listing = await fetchListing(nextBuyer.client, purchase.listing.id);
  expect(listing.isReservedByViewer).toBe(true);
});

it('refunds a charge during which the buyer cancels', async () => {
  const { server, purchase, gateway } = await startWithPendingOrder();
  const { finishCharge } = await startDelayedCharge(server, purchase);
  await purchase.buyer.client
    .post(`/orders/${purchase.order.id}/cancel`)
    .expect(200);
  await finishCharge();
  await reconcileAfter(server);
  expect(gateway.charges).toMatchObject([refundedCharge]);
});

it('refunds a lost request that reaches the gateway after it was reported as failed', async () => {
  const { server, purchase, gateway } = await startWithPendingOrder();
  gateway.setNextOutcome('unreachable');
  await payByCard(purchase);
  await reconcileAfter(server, 31 * MINUTE_MS);
  await gateway.charge(purchase.order.id, 2_000_000, 'drive');
  await reconcileAfter(server);
  expect(gateway.charges).toMatchObject([refundedCharge]);
});

it('stops asking the gateway about a lost request after an hour', async () => {
  const { server, purchase, gateway } = await startWithPendingOrder();
  gateway.setNextOutcome('unreachable');
  await payByCard(purchase);
  await reconcileAfter(server);
  await reconcileAfter(server, HOUR_MS);
  const statusSpy = vi.spyOn(gateway, 'getChargeStatus');
  await reconcileAfter(server);
  expect(statusSpy).not.toHaveBeenCalled();
});

it('refunds the card when a transfer pays the order during the charge', async () => {
  const { server, purchase } = await startWithPendingOrder();
  const { finishCharge } = await startDelayedCharge(server, purchase);
  await server.runCommand('confirm-deposit', purchase.order.number);
  await finishCharge();
  await reconcileAfter(server);
  expect((await fetchOrder(purchase)).payments).toMatchObject([
    { channel: 'card', state: 'refunded' },
    { channel: 'transfer', state: 'paid' },
  ]);
});

it('retries a refund that the gateway rejects', async () => {
  const server = await startTestServer();
  const purchase = await createPaidOrder(server);
  const gateway = server.context.paymentGateway;
  await server.runCommand('cancel-order', purchase.order.number);
  vi.spyOn(gateway, 'refundCharge').mockRejectedValueOnce(new Error('503'));
  await reconcileAfter(server);
  await reconcileAfter(server);
  expect(gateway.charges).toMatchObject([refundedCharge]);
});
