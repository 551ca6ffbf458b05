import { describe, expect, test } from 'vitest';
import {
  createInspectedSale,
  createOfferedSale,
} from '../../../test/factories/inspections.js';
import {
  createAcceptedSale,
  createPaidSale,
  postSaleAction,
} from '../../../test/factories/payouts.js';
import {
  bookInspection,
  fetchSaleRequest,
  postBooking,
} from '../../../test/factories/saleRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { HOUR_MS } from '../../time/clock.js';

const VALIDITY_MS = 72 * HOUR_MS;

async function listOutcomeEvents(sale) {
  const { events } = await fetchSaleRequest(sale);
  return events.slice(events.findIndex(({ state }) => state === 'offered') + 1);
}

async function createOverdueSale(server) {
  const sale = await createOfferedSale(server);
  server.clock.advance(VALIDITY_MS);
  return sale;
}

describe("the seller's view", () => {
  test('hides the inspection until the offer is confirmed', async () => {
    const { saleRequest } = await createInspectedSale(await startTestServer());

    expect(saleRequest.inspection).toBeNull();
  });

  test('itemizes the difference between estimate and offer', async () => {
    const { saleRequest } = await createOfferedSale(await startTestServer());

    expect(saleRequest.inspection.offer).toEqual({
      baseKrw: 25_000_000,
      lines: [
        { reason: 'bodywork', detail: 'Rear bumper', amountKrw: -700_000 },
        { reason: 'serviceHistory', detail: '', amountKrw: 200_000 },
      ],
      totalKrw: 24_500_000,
    });
  });

  test("gives a deadline 72 hours after the server's time", async () => {
    const { saleRequest } = await createOfferedSale(await startTestServer());

    expect(
      Date.parse(saleRequest.offerExpiresAt) -
        Date.parse(saleRequest.serverTime),
    ).toBe(VALIDITY_MS);
  });
});

describe.each([
  ['accept', 'accepted', 'decline'],
  ['decline', 'declined', 'accept'],
])('%s', (action, state, oppositeAction) => {
  test('succeeds one millisecond before the deadline', async () => {
    const server = await startTestServer();
    const sale = await createOfferedSale(server);
    server.clock.advance(VALIDITY_MS - 1);

    const { body } = await postSaleAction(sale, action).expect(200);

    expect(body).toMatchObject({ state, isOfferExpired: false });
  });

  test('is refused at the deadline before the job has run', async () => {
    const sale = await createOverdueSale(await startTestServer());

    const { body } = await postSaleAction(sale, action).expect(409);

    expect(body.code).toBe('offer_expired');
  });

  test('changes nothing when repeated after the deadline', async () => {
    const server = await startTestServer();
    const sale = await createOfferedSale(server);
    await postSaleAction(sale, action).expect(200);
    server.clock.advance(VALIDITY_MS);

    await postSaleAction(sale, action).expect(200);

    expect(await listOutcomeEvents(sale)).toMatchObject([
      { state, actor: 'seller' },
    ]);
  });

  test('cannot be reversed', async () => {
    const sale = await createOfferedSale(await startTestServer());
    await postSaleAction(sale, action).expect(200);

    await postSaleAction(sale, oppositeAction).expect(409);
  });

  test('is refused before the offer is confirmed', async () => {
    const sale = await createInspectedSale(await startTestServer());

    await postSaleAction(sale, action).expect(409);
  });

  test("is a 404 for the sale's appraiser", async () => {
    const sale = await createOfferedSale(await startTestServer());

    await postSaleAction({ ...sale, seller: sale.appraiser }, action).expect(
      404,
    );
  });
});

test('an accept repeated after the payout returns the paid sale', async () => {
  const sale = await createPaidSale(await startTestServer());

  const { body } = await postSaleAction(sale, 'accept').expect(200);

  expect(body.state).toBe('paid');
});

describe('expiry', () => {
  test('acceptance check 5: an offer left for 72 hours is declined', async () => {
    const sale = await createOverdueSale(await startTestServer());

    expect(await fetchSaleRequest(sale)).toMatchObject({
      state: 'declined',
      isOfferExpired: true,
      isOpen: false,
    });
  });

  test('reads the same before and after the job', async () => {
    const server = await startTestServer();
    const sale = await createOverdueSale(server);
    server.clock.advance(HOUR_MS);
    const beforeJob = await fetchSaleRequest(sale);

    await server.runJob('expireOffers');

    expect(await fetchSaleRequest(sale)).toEqual(beforeJob);
  });

  test('is stored once by parallel jobs', async () => {
    const server = await startTestServer();
    const sale = await createOverdueSale(server);

    await Promise.all([1, 2, 3].map(() => server.runJob('expireOffers')));

    // Before the deadline, only a stored expiry is visible.
    server.clock.advance(-HOUR_MS);
    expect(await listOutcomeEvents(sale)).toMatchObject([
      { state: 'declined', actor: 'system', reason: 'expired' },
    ]);
  });

  test('does not affect an accepted sale', async () => {
    const server = await startTestServer();
    const sale = await createAcceptedSale(server);
    server.clock.advance(VALIDITY_MS);

    await server.runJob('expireOffers');

    expect((await fetchSaleRequest(sale)).state).toBe('accepted');
  });

  test('lists an overdue offer as closed, after the open requests', async () => {
    const server = await startTestServer();
    const { seller, appraiser } = await createAcceptedSale(server);
    await createOfferedSale(server, { seller, appraiser });
    server.clock.advance(VALIDITY_MS);

    const { body } = await seller.client.get('/sale-requests').expect(200);

    expect(body.map(({ state }) => state)).toEqual(['accepted', 'declined']);
  });

  test('makes the car eligible for booking before the job has run', async () => {
    const { seller, saleRequest } = await createOverdueSale(
      await startTestServer(),
    );

    const { body } = await seller.client
      .get(`/estimates/${saleRequest.estimate.id}/booking-eligibility`)
      .expect(200);

    expect(body.openSaleRequestId).toBeNull();
  });

  test('lets the car be booked again before the job has run', async () => {
    const server = await startTestServer();
    const { seller, saleRequest } = await createOverdueSale(server);

    const rebooking = await bookInspection(server, {
      seller,
      estimateId: saleRequest.estimate.id,
    });

    expect(rebooking.saleRequest.state).toBe('requested');
  });

  test('blocks another booking of the car until the deadline', async () => {
    const server = await startTestServer();
    const { seller, saleRequest } = await createOfferedSale(server);

    const { body } = await postBooking(server, seller, {
      estimateId: saleRequest.estimate.id,
    });

    expect(body.code).toBe('open_request_exists');
  });
});

test.each([-2, -1, 0])(
  'parallel accept, decline, cancel and expiry at %i ms from the deadline leave one outcome',
  async deadlineOffsetMs => {
    const server = await startTestServer();
    const sale = await createOfferedSale(server);
    server.clock.advance(VALIDITY_MS + deadlineOffsetMs);
    const responses = ['accept', 'decline', 'cancel'].map(action =>
      postSaleAction(sale, action).then(response => response),
    );
    // The deadline passes, and the job runs, as soon as the first request has finished.
    const expiry = Promise.race(responses).then(() => {
      server.clock.advance(-deadlineOffsetMs);
      return server.runJob('expireOffers');
    });

    const results = await Promise.all(responses);
    await expiry;

    const outcomes = await listOutcomeEvents(sale);
    expect(outcomes).toHaveLength(1);
    expect(
      results
        .filter(({ status }) => status !== 409)
        .map(({ body }) => body.state),
    ).toEqual(outcomes[0].actor === 'seller' ? [outcomes[0].state] : []);
  },
);

test('an accept that waits for the row lock past the deadline is refused', async () => {
  const server = await startTestServer();
  const sale = await createOfferedSale(server);
  const { pool } = server.context;
  const lockHolder = await pool.connect();
  await lockHolder.query('BEGIN; SELECT FROM sale_requests FOR UPDATE');
  const response = postSaleAction(sale, 'accept').then(result => result);
  await expect
    .poll(
      async () => {
        const { rowCount } = await pool.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        return rowCount;
      },
      { timeout: 10_000 },
    )
    .toBe(1);

  server.clock.advance(VALIDITY_MS);
  await lockHolder.query('COMMIT');
  lockHolder.release();

  expect((await response).body.code).toBe('offer_expired');
});
