import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { createAddress } from './addresses.js';
import { createListing } from './listings.js';

export function reserveListing({ client }, listingId: string, overrides = {}) {
  return client.post('/checkouts').send({ listingId, ...overrides });
}

/** A new member's reservation of a new car that costs 20,000,000 won. */
export async function createReservation(server) {
  const buyer = await server.signIn();
  const listing = await createListing(server, { priceKrw: 20_000_000 });
  const response = await reserveListing(buyer, listing.id).expect(201);
  return { buyer, listing, checkout: response.body };
}

/** Defaults to a card deposit of 2,000,000 won. */
export function placeOrder({ buyer, listing }, overrides = {}) {
  return buyer.client.post('/orders').send({
    idempotencyKey: randomUUID(),
    listingId: listing.id,
    depositKrw: 2_000_000,
    payment: { method: 'card' },
    address: createAddress(),
    contactPhone: '010-1234-5678',
    ...overrides,
  });
}

export async function createPendingOrder(server, overrides = {}) {
  const reservation = await createReservation(server);
  const response = await placeOrder(reservation, overrides).expect(201);
  return { ...reservation, order: response.body };
}

export function payByCard({ buyer, order }, cardCode = 'drive') {
  return buyer.client
    .post(`/orders/${order.id}/card-payment`)
    .send({ cardCode });
}

export async function createPaidOrder(server) {
  const purchase = await createPendingOrder(server);
  const response = await payByCard(purchase).expect(200);
  return { ...purchase, order: response.body };
}

export async function fetchOrder({ buyer, order }) {
  return (await buyer.client.get(`/orders/${order.id}`).expect(200)).body;
}

/** Starts a card payment and holds its request before the gateway. `finishCharge` lets it through. */
export async function startDelayedCharge(server, purchase) {
  const gateway = server.context.paymentGateway;
  const { charge } = gateway;
  let releaseCharge = () => {};
  const release = new Promise<void>(resolve => (releaseCharge = resolve));
  const spy = vi
    .spyOn(gateway, 'charge')
    .mockImplementationOnce((...chargeArguments) =>
      release.then(() => charge(...chargeArguments)),
    );
  // supertest sends a request when `then` is called.
  const response = payByCard(purchase).then(result => result);
  await vi.waitUntil(() => spy.mock.calls.length > 0, { timeout: 10_000 });
  return {
    finishCharge() {
      releaseCharge();
      return response;
    },
  };
}
