import { describe, expect, test } from 'vitest';
import {
  bookInspection,
  createAppraisers,
  createRequestedSale,
  createScheduledSale,
  fetchSaleRequest,
  forceSaleState,
  getSlotStart,
  postBooking,
} from '../../../test/factories/saleRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { DAY_MS, HOUR_MS } from '../../time/clock.js';

function postCancel({ seller, saleRequest }) {
  return seller.client.post(`/sale-requests/${saleRequest.id}/cancel`);
}

function postReschedule({ seller, saleRequest }, slotStart) {
  return seller.client
    .post(`/sale-requests/${saleRequest.id}/reschedule`)
    .send({ slotStart });
}

describe('reading', () => {
  test("responds 404 to every action on another user's request", async () => {
    const server = await startTestServer();
    const { saleRequest } = await createRequestedSale(server);
    const otherUser = await server.signIn();

    await otherUser.client.get(`/sale-requests/${saleRequest.id}`).expect(404);
    await postCancel({ seller: otherUser, saleRequest }).expect(404);
    await postReschedule(
      { seller: otherUser, saleRequest },
      getSlotStart(server, 2),
    ).expect(404);
  });

  test("lists only the user's requests, open ones first", async () => {
    const server = await startTestServer();
    await createRequestedSale(server);
    const { seller } = await createRequestedSale(server);
    await postCancel(await createRequestedSale(server, { seller })).expect(200);

    const { body } = await seller.client.get('/sale-requests');

    expect(body.map(request => request.state)).toEqual([
      'requested',
      'cancelled',
    ]);
  });

  test('records the time and actor of each change', async () => {
    const server = await startTestServer();
    const sale = await createScheduledSale(server);
    const bookedAt = server.clock.now().toISOString();
    server.clock.advance(HOUR_MS);

    const { body } = await postCancel(sale);

    expect(body.events).toMatchObject([
      { state: 'requested', actor: 'seller', createdAt: bookedAt },
      { state: 'scheduled', actor: 'system', createdAt: bookedAt },
      {
        state: 'cancelled',
        actor: 'seller',
        createdAt: server.clock.now().toISOString(),
      },
    ]);
  });
});

describe('cancellation', () => {
  test('frees the slot', async () => {
    const server = await startTestServer();
    await postCancel(await createScheduledSale(server)).expect(200);

    expect((await postBooking(server, await server.signIn())).status).toBe(201);
  });

  test('records one event when repeated', async () => {
    const sale = await createRequestedSale(await startTestServer());

    await Promise.all([1, 2].map(() => postCancel(sale).expect(200)));

    expect((await fetchSaleRequest(sale)).events).toHaveLength(2);
  });

  test.each(['inspected', 'offered', 'accepted', 'declined', 'paid'])(
    'is refused once %s',
    async state => {
      const server = await startTestServer();
      const sale = await createScheduledSale(server);
      await forceSaleState(server, sale, state);

      expect((await postCancel(sale)).body.code).toBe('invalid_transition');
    },
  );

  test('is not undone by a parallel assignment', async () => {
    const server = await startTestServer();
    const sale = await createRequestedSale(server);

    await Promise.all([
      postCancel(sale).expect(200),
      server.runJob('assignAppraisers'),
    ]);

    expect(await fetchSaleRequest(sale)).toMatchObject({
      state: 'cancelled',
      appraiser: null,
    });
  });
});

describe('rescheduling', () => {
  test('returns a scheduled request to requested in the new slot', async () => {
    const server = await startTestServer();
    const slotStart = getSlotStart(server, 3, 15);

    const { body } = await postReschedule(
      await createScheduledSale(server),
      slotStart,
    );

    expect(body).toMatchObject({
      state: 'requested',
      slotStart,
      appraiser: null,
    });
  });

  test('frees the previous slot', async () => {
    const server = await startTestServer();
    await postReschedule(
      await createScheduledSale(server),
      getSlotStart(server, 2),
    ).expect(200);

    expect((await postBooking(server, await server.signIn())).status).toBe(201);
  });

  test('changes nothing for the current slot', async () => {
    const sale = await createScheduledSale(await startTestServer());

    const { body } = await postReschedule(sale, sale.saleRequest.slotStart);

    expect(body).toEqual(sale.saleRequest);
  });

  test('gives one free slot to only one of parallel requests', async () => {
    const server = await startTestServer();
    await createAppraisers(server);
    const sales = await Promise.all(
      [9, 10, 11].map(hour =>
        bookInspection(server, { slotStart: getSlotStart(server, 1, hour) }),
      ),
    );

    const responses = await Promise.all(
      sales.map(sale => postReschedule(sale, getSlotStart(server, 2))),
    );

    expect(responses.map(response => response.status).toSorted()).toEqual([
      200, 409, 409,
    ]);
  });

  test('rejects a slot outside the booking range', async () => {
    const server = await startTestServer();

    await postReschedule(
      await createRequestedSale(server),
      getSlotStart(server, 15),
    ).expect(400);
  });

  test.each(['inspected', 'cancelled'])('is refused once %s', async state => {
    const server = await startTestServer();
    const sale = await createScheduledSale(server);
    await forceSaleState(server, sale, state);

    expect(
      (await postReschedule(sale, getSlotStart(server, 2))).body.code,
    ).toBe('invalid_transition');
  });

  test('is refused 30 days after booking', async () => {
    const server = await startTestServer();
    const sale = await createRequestedSale(server);
    server.clock.advance(30 * DAY_MS);

    expect((await postReschedule(sale, getSlotStart(server))).body.code).toBe(
      'reschedule_expired',
    );
  });
});
