import { describe, expect, test } from 'vitest';
import { createAddress } from '../../../test/factories/addresses.js';
import { createEstimate } from '../../../test/factories/estimates.js';
import { uploadPhoto } from '../../../test/factories/photos.js';
import {
  bookInspection,
  createAppraisers,
  createBookingInput,
  createRequestedSale,
  forceSaleState,
  getSlotStart,
  postBooking,
} from '../../../test/factories/saleRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../time/clock.js';

const PLATE = '12가3456';

async function startWithSeller(appraiserCount = 1) {
  const server = await startTestServer();
  await createAppraisers(server, appraiserCount);
  return { server, seller: await server.signIn() };
}

function getSortedStatuses(responses) {
  return responses.map(response => response.status).toSorted();
}

async function bookPlate(server, seller, hour) {
  const estimate = await createEstimate(server.context, seller.user.id, {
    plate: PLATE,
  });
  return postBooking(server, seller, {
    estimateId: estimate.id,
    slotStart: getSlotStart(server, 1, hour),
  });
}

async function fetchEligibility({ client }, estimateId) {
  return (
    await client.get(`/estimates/${estimateId}/booking-eligibility`).expect(200)
  ).body;
}

describe('creation', () => {
  test('stores a booking for tomorrow at 10:00 as requested', async () => {
    const { server, seller } = await startWithSeller();

    await bookInspection(server, {
      seller,
      slotStart: '2027-03-11T10:00:00+09:00',
    });

    expect((await seller.client.get('/sale-requests')).body).toMatchObject([
      { state: 'requested', slotStart: '2027-03-11T01:00:00.000Z' },
    ]);
  });

  test('returns the address with its district', async () => {
    const { saleRequest } = await createRequestedSale(await startTestServer());

    expect(saleRequest.address.ko).toMatch(/강남구 테헤란로 152$/);
  });

  test('requires the street detail', async () => {
    const { server, seller } = await startWithSeller();

    const response = await postBooking(server, seller, {
      address: createAddress({ detail: ' ' }),
    });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['address.detail']);
  });

  test('requires a session', async () => {
    const { guest } = await startTestServer();

    await guest.post('/sale-requests').send({}).expect(401);
  });

  test("rejects another user's estimate", async () => {
    const { server, seller } = await startWithSeller();
    const input = await createBookingInput(server, await server.signIn());

    await seller.client.post('/sale-requests').send(input).expect(404);
  });

  test('creates one request for parallel retries with one idempotency key', async () => {
    const { server, seller } = await startWithSeller();
    const input = await createBookingInput(server, seller, {
      photoIds: [(await uploadPhoto(seller.client)).id],
    });

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() =>
        seller.client.post('/sale-requests').send(input).expect(201),
      ),
    );

    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  });

  test('does not overbook a slot under parallel requests', async () => {
    const { server } = await startWithSeller(2);
    const sellers = await Promise.all(
      Array.from({ length: 14 }, () => server.signIn()),
    );

    const responses = await Promise.all(
      sellers.map(seller => postBooking(server, seller)),
    );

    expect(getSortedStatuses(responses)).toEqual([
      201,
      201,
      ...Array(12).fill(409),
    ]);
  });
});

describe('one open request per vehicle', () => {
  test('holds under parallel requests from separate estimates of one plate', async () => {
    const { server, seller } = await startWithSeller();

    const responses = await Promise.all(
      [9, 10, 11, 12].map(hour => bookPlate(server, seller, hour)),
    );

    expect(getSortedStatuses(responses)).toEqual([201, 409, 409, 409]);
  });

  test('points a new estimate of the car to its open request', async () => {
    const { server, seller } = await startWithSeller();
    const { body: saleRequest } = await bookPlate(server, seller, 10);
    const estimate = await createEstimate(server.context, seller.user.id, {
      plate: PLATE,
    });

    expect(
      (await fetchEligibility(seller, estimate.id)).openSaleRequestId,
    ).toBe(saleRequest.id);
  });

  test("does not let another account's booking of the plate block its owner", async () => {
    const { server, seller } = await startWithSeller();
    await bookPlate(server, await server.signIn(), 10);

    expect((await bookPlate(server, seller, 11)).status).toBe(201);
  });

  test.each(['cancelled', 'declined'])(
    'allows a new request after a %s one',
    async state => {
      const { server, seller } = await startWithSeller();
      const { body: saleRequest } = await bookPlate(server, seller, 10);
      await forceSaleState(server, { saleRequest }, state);

      expect((await bookPlate(server, seller, 10)).status).toBe(201);
    },
  );
});

describe('blockers', () => {
  test('limits an account to three pending visits under parallel requests', async () => {
    const { server, seller } = await startWithSeller();

    const responses = await Promise.all(
      [9, 10, 11, 12, 13].map(hour =>
        postBooking(server, seller, {
          slotStart: getSlotStart(server, 1, hour),
        }),
      ),
    );

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual([
      'visit_limit',
      'visit_limit',
    ]);
  });

  test.each([
    [7 * DAY_MS - 1, null],
    [7 * DAY_MS, 'estimateExpired'],
  ])('reports an estimate aged %d ms as %s', async (ageMs, expectedBlocker) => {
    const { server, seller } = await startWithSeller();
    const estimate = await createEstimate(server.context, seller.user.id);
    server.clock.advance(ageMs);

    expect((await fetchEligibility(seller, estimate.id)).blocker).toBe(
      expectedBlocker,
    );
  });

  test('rejects an expired estimate', async () => {
    const { server, seller } = await startWithSeller();
    const estimate = await createEstimate(server.context, seller.user.id);
    server.clock.advance(7 * DAY_MS);

    const response = await postBooking(server, seller, {
      estimateId: estimate.id,
    });

    expect(response.body.code).toBe('estimate_expired');
  });

  test('rejects a booking that waits for a concurrent deletion request', async () => {
    const { server, seller } = await startWithSeller();
    const { pool } = server.context;
    const input = await createBookingInput(server, seller);
    const deletion = await pool.connect();
    await deletion.query('BEGIN');
    await deletion.query(
      'UPDATE users SET deletion_requested_at = $2 WHERE id = $1',
      [seller.user.id, server.clock.now()],
    );

    const errorCode = seller.client
      .post('/sale-requests')
      .send(input)
      .then(({ body }) => body.code);
    await expect
      .poll(
        async () =>
          (
            await pool.query(
              "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
            )
          ).rowCount,
        { timeout: 8000 },
      )
      .toBe(1);
    await deletion.query('COMMIT');
    deletion.release();

    expect(await errorCode).toBe('deletion_requested');
  });
});
