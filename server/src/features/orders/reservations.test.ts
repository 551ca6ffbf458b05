import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createListing,
  createListings,
  fetchListing,
} from '../../../test/factories/listings.js';
import {
  createPendingOrder,
  createReservation,
  placeOrder,
  reserveListing,
} from '../../../test/factories/orders.js';
import { startTestServer } from '../../../test/testServer.js';
import { DAY_MS, MINUTE_MS } from '../../time/clock.js';

async function fetchListingState(server, { id }) {
  return (await fetchListing(server.guest, id)).state;
}

function countSuccesses(responses) {
  return responses.filter(({ status }) => status === 201).length;
}

it('reserves a car for 30 minutes', async () => {
  const { checkout } = await createReservation(await startTestServer());
  expect(checkout).toMatchObject({
    status: 'active',
    expiresAt: '2027-03-10T03:30:00.000Z',
    serverTime: '2027-03-10T03:00:00.000Z',
    expiresAt: '2027-03-10T03:30:00.000Z',
    listing: { state: 'reserved' },
  });
});

it('refuses a guest', async () => {
  const server = await startTestServer();
  const listing = await createListing(server);
  await reserveListing({ client: server.guest }, listing.id).expect(401);
});

it('answers 404 for an unknown car', async () => {
  const server = await startTestServer();
  await reserveListing(await server.signIn(), randomUUID()).expect(404);
});

it('refuses a sold car', async () => {
  const server = await startTestServer();
  const listing = await createListing(server, { state: 'sold' });
  const response = await reserveListing(await server.signIn(), listing.id);
  expect(response.body.code).toBe('listing_sold');
});

it('gives one reservation to 50 parallel buyers', async () => {
  const server = await startTestServer();
  const listing = await createListing(server);
  const buyers = await Promise.all(
    Array.from({ length: 50 }, () => server.signIn()),
  );
  const responses = await Promise.all(
    buyers.map(buyer => reserveListing(buyer, listing.id)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([
    201,
    ...Array(49).fill(409),
  ]);
});

it('gives one reservation to a buyer who requests five cars in parallel', async () => {
  const server = await startTestServer();
  const buyer = await server.signIn();
  const listings = await createListings(server, Array(5).fill({}));
  const responses = await Promise.all(
    listings.map(({ id }) => reserveListing(buyer, id)),
  );
  expect(countSuccesses(responses)).toBe(1);
});

it("refuses two buyers who request each other's car, without a deadlock", async () => {
  const server = await startTestServer();
  const first = await createReservation(server);
  const second = await createReservation(server);
  const replacement = { replacesReservation: true };
  const responses = await Promise.all([
    reserveListing(first.buyer, second.listing.id, replacement),
    reserveListing(second.buyer, first.listing.id, replacement),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([409, 409]);
});

it('keeps the deadline when the holder presses Buy again', async () => {
  const server = await startTestServer();
  const { buyer, listing, checkout } = await createReservation(server);
  server.clock.advance(29 * MINUTE_MS);
  const response = await reserveListing(buyer, listing.id);
  expect(response.body.expiresAt).toBe(checkout.expiresAt);
});

it('holds the car until the last millisecond', async () => {
  const server = await startTestServer();
  const { listing } = await createReservation(server);
  server.clock.advance(30 * MINUTE_MS - 1);
  await reserveListing(await server.signIn(), listing.id).expect(409);
});

it('acceptance check 8: the car is available after 30 minutes without payment', async () => {
  const server = await startTestServer();
  const { listing } = await createPendingOrder(server);
  server.clock.advance(30 * MINUTE_MS);
  expect(await fetchListingState(server, listing)).toBe('available');
});

it('lets another buyer order after the deadline, before the job has run', async () => {
  const server = await startTestServer();
  const { listing } = await createPendingOrder(server);
  server.clock.advance(30 * MINUTE_MS);
  const buyer = await server.signIn();
  await reserveListing(buyer, listing.id).expect(201);
  await placeOrder({ buyer, listing }).expect(201);
});

it('persists an expiry in the job', async () => {
  const server = await startTestServer();
  const { listing } = await createReservation(server);
  server.clock.advance(30 * MINUTE_MS);
  await server.runJob('releaseReservations');
  server.clock.reset();
  expect(await fetchListingState(server, listing)).toBe('available');
});

it('keeps a car withdrawn after its deadline off sale', async () => {
  const server = await startTestServer();
  const { listing } = await createReservation(server);
  server.clock.advance(30 * MINUTE_MS);
  await server.context.pool.query(
    `UPDATE listings SET state = 'withdrawn', reserved_by = NULL, reserved_until = NULL`,
  );
  await server.runJob('releaseReservations');
  await server.guest.get(`/listings/${listing.id}`).expect(404);
});

it('refuses a second car while one is reserved', async () => {
  const server = await startTestServer();
  const { buyer } = await createReservation(server);
  const response = await reserveListing(
    buyer,
    (await createListing(server)).id,
  );
  expect(response.body.code).toBe('reservation_exists');
});

it('releases the first car when the buyer replaces it', async () => {
  const server = await startTestServer();
  const { buyer, listing } = await createReservation(server);
  await reserveListing(buyer, (await createListing(server)).id, {
    replacesReservation: true,
  }).expect(201);
  expect(await fetchListingState(server, listing)).toBe('available');
});

it('does not replace a reservation that has an order', async () => {
  const server = await startTestServer();
  const { buyer } = await createPendingOrder(server);
  const response = await reserveListing(
    buyer,
    (await createListing(server)).id,
    { replacesReservation: true },
  );
  expect(response.body.code).toBe('pending_order');
});

it('puts the car back on sale when the buyer releases it', async () => {
  const server = await startTestServer();
  const { buyer, listing } = await createReservation(server);
  await buyer.client.delete(`/checkouts/${listing.id}`).expect(204);
  expect(await fetchListingState(server, listing)).toBe('available');
});

it('ignores a release by another member', async () => {
  const server = await startTestServer();
  const { listing } = await createReservation(server);
  const { client } = await server.signIn();
  await client.delete(`/checkouts/${listing.id}`);
  expect(await fetchListingState(server, listing)).toBe('reserved');
});

async function reserveTwice(server) {
  const { buyer, listing } = await createReservation(server);
  server.clock.advance(30 * MINUTE_MS);
  await reserveListing(buyer, listing.id).expect(201);
  server.clock.advance(30 * MINUTE_MS);
  return { buyer, listing };
}

it('refuses a third reservation of one car in 24 hours', async () => {
  const { buyer, listing } = await reserveTwice(await startTestServer());
  const response = await reserveListing(buyer, listing.id);
  expect(response.body.code).toBe('car_reservation_limit');
});

it('allows the same car again after 24 hours', async () => {
  const server = await startTestServer();
  const { buyer, listing } = await reserveTwice(server);
  server.clock.advance(DAY_MS);
  await reserveListing(buyer, listing.id).expect(201);
});

it('refuses a seventh reservation in 24 hours', async () => {
  const server = await startTestServer();
  const buyer = await server.signIn();
  const codes = [];
  for (const { id } of await createListings(server, Array(7).fill({}))) {
    const response = await reserveListing(buyer, id, {
      replacesReservation: true,
    });
    codes.push(response.body.code);
  }
  expect(codes.indexOf('account_reservation_limit')).toBe(6);
});

it.each([
  ['a reservation', ({ buyer, listing }) => reserveListing(buyer, listing.id)],
  ['an order', reservation => placeOrder(reservation)],
])('refuses %s after a deletion request', async (_name, sendRequest) => {
  const server = await startTestServer();
  const reservation = await createReservation(server);
  await server.context.pool.query(
    'UPDATE users SET deletion_requested_at = $1',
    [server.clock.now()],
  );
  expect((await sendRequest(reservation)).body.code).toBe('deletion_requested');
});
