import { describe, expect, test } from 'vitest';
import { postInquiry } from '../../../test/factories/corporate.js';
import { createOfferedSale } from '../../../test/factories/inspections.js';
import {
  createListing,
  fetchListing,
} from '../../../test/factories/listings.js';
import {
  createPaidOrder,
  createPendingOrder,
  createReservation,
  placeOrder,
  reserveListing,
} from '../../../test/factories/orders.js';
import {
  createAcceptedSale,
  createPaidSale,
  postSaleAction,
} from '../../../test/factories/payouts.js';
import {
  createAppraisers,
  createScheduledSale,
  fetchSaleRequest,
  postBooking,
} from '../../../test/factories/saleRequests.js';
import { startTestServer, TEST_START_TIME } from '../../../test/testServer.js';
import { DAY_MS, MINUTE_MS } from '../../time/clock.js';

const RACE_COUNT = 6;

const requestDeletion = ({ client }) => client.post('/me/deletion');
const withdrawDeletion = ({ client }) => client.delete('/me/deletion');
const fetchStatus = async ({ client }) =>
  (await client.get('/me/deletion').expect(200)).body;

describe('request', () => {
  test('stamps deletionRequestedAt', async () => {
    const member = await (await startTestServer()).signIn();
    await requestDeletion(member).expect(200);
    const { body } = await member.client.get('/me');
    expect(Date.parse(body.deletionRequestedAt)).toBe(
      Date.parse(TEST_START_TIME),
    );
  });

  test('keeps the first purge date when repeated', async () => {
    const { signIn, clock } = await startTestServer();
    const member = await signIn();
    await requestDeletion(member);
    clock.advance(DAY_MS);
    const { body } = await requestDeletion(member).expect(200);
    expect(body.purgeAt).toBe('2027-04-07T03:00:00.000Z');
  });

  test('cancels a booked inspection', async () => {
    const sale = await createScheduledSale(await startTestServer());
    await requestDeletion(sale.seller).expect(200);
    expect((await fetchSaleRequest(sale)).state).toBe('cancelled');
  });

  test('releases a reserved car', async () => {
    const server = await startTestServer();
    const { buyer, listing } = await createReservation(server);
    await requestDeletion(buyer).expect(200);
    expect((await fetchListing(server.guest, listing.id)).state).toBe(
      'available',
    );
  });

  test('reports the visits and the reservation that it would end', async () => {
    const server = await startTestServer();
    const { buyer } = await createReservation(server);
    await createScheduledSale(server, { seller: buyer });
    expect(await fetchStatus(buyer)).toMatchObject({
      blockers: [],
      visitCount: 1,
      offerCount: 0,
      hasReservation: true,
    });
  });
});

describe('blockers', () => {
  test.each([
    ['pending', createPendingOrder],
    ['paid', createPaidOrder],
  ])('a %s order blocks the request', async (_, createOrder) => {
    const { buyer } = await createOrder(await startTestServer());
    const { body } = await requestDeletion(buyer).expect(409);
    expect(body.message).toContain('open order');
  });

  test('the status identifies the blocking order', async () => {
    const { buyer, order } = await createPendingOrder(await startTestServer());
    expect((await fetchStatus(buyer)).blockers).toEqual([
      { type: 'order', id: order.id },
    ]);
  });

  test('an expired order does not block, even before the job has run', async () => {
    const server = await startTestServer();
    const { buyer } = await createPendingOrder(server);
    server.clock.advance(30 * MINUTE_MS);
    await requestDeletion(buyer).expect(200);
  });

  test('a refund due blocks the request', async () => {
    const server = await startTestServer();
    const { buyer, order } = await createPendingOrder(server, {
      payment: { method: 'cash' },
    });
    await server.runCommand('confirm-deposit', order.number);
    await server.runCommand('cancel-order', order.number);
    const { body } = await requestDeletion(buyer).expect(409);
    expect(body.message).toContain('refund');
  });

  test('an accepted, unpaid sale blocks the request', async () => {
    const { seller } = await createAcceptedSale(await startTestServer());
    const { body } = await requestDeletion(seller).expect(409);
    expect(body.message).toContain('payout');
  });

  test('a paid sale does not block', async () => {
    const { seller } = await createPaidSale(await startTestServer());
    await requestDeletion(seller).expect(200);
  });

  test('exactly one of a request and a parallel order succeeds', async () => {
    const server = await startTestServer();
    for (let index = 0; index < RACE_COUNT; index++) {
      const reservation = await createReservation(server);
      const responses = await Promise.all([
        placeOrder(reservation),
        requestDeletion(reservation.buyer),
      ]);
      expect([
        [201, 409],
        [409, 200],
      ]).toContainEqual(responses.map(({ status }) => status));
    }
  });

  test('exactly one of a request and a parallel acceptance succeeds', async () => {
    const server = await startTestServer();
    const sale = await createOfferedSale(server);
    const responses = await Promise.all([
      postSaleAction(sale, 'accept'),
      requestDeletion(sale.seller),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('while pending', () => {
  test.each([
    [
      'a reservation',
      async (server, member) =>
        reserveListing(member, (await createListing(server)).id),
    ],
    ['a booking', postBooking],
    ['an inquiry', (_server, member) => postInquiry(member)],
  ])('refuses %s', async (_, sendRequest) => {
    const server = await startTestServer();
    await createAppraisers(server);
    const member = await server.signIn();
    await requestDeletion(member);
    expect((await sendRequest(server, member)).body.code).toBe(
      'deletion_requested',
    );
  });

  test('refuses to accept an offer', async () => {
    const sale = await createOfferedSale(await startTestServer());
    await requestDeletion(sale.seller).expect(200);
    expect((await postSaleAction(sale, 'accept')).body.code).toBe(
      'deletion_requested',
    );
  });

  test('a withdrawal makes the offer acceptable again', async () => {
    const sale = await createOfferedSale(await startTestServer());
    await requestDeletion(sale.seller).expect(200);
    await withdrawDeletion(sale.seller).expect(200);
    await postSaleAction(sale, 'accept').expect(200);
  });
});
