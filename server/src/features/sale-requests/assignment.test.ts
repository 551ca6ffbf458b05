import { describe, expect, test } from 'vitest';
import { createAddress } from '../../../test/factories/addresses.js';
import {
  bookInspection,
  createAppraisers,
  createRequestedSale,
  createScheduledSale,
  fetchSaleRequest,
  getSlotStart,
} from '../../../test/factories/saleRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { DAY_MS, HOUR_MS } from '../../time/clock.js';

async function fetchAppraiserName(sale) {
  return (await fetchSaleRequest(sale)).appraiser?.name;
}

function advancePastSlot(server, { saleRequest }, durationMs) {
  server.clock.advance(
    Date.parse(saleRequest.slotStart) +
      durationMs -
      server.clock.now().getTime(),
  );
}

describe('assignment', () => {
  test("schedules a request and gives the appraiser's contact", async () => {
    const { appraiser, saleRequest } = await createScheduledSale(
      await startTestServer(),
    );

    expect(saleRequest.state).toBe('scheduled');
    expect(saleRequest.appraiser).toEqual({
      name: appraiser.user.name,
      phone: appraiser.user.phone,
    });
  });

  test('gives each appraiser one job in a slot when instances run in parallel', async () => {
    const server = await startTestServer();
    await createAppraisers(server, 3);
    const sales = await Promise.all(
      [1, 2, 3].map(() => bookInspection(server)),
    );

    await Promise.all([1, 2, 3].map(() => server.runJob('assignAppraisers')));

    expect(
      (await Promise.all(sales.map(fetchAppraiserName))).toSorted(),
    ).toEqual(['Appraiser 1', 'Appraiser 2', 'Appraiser 3']);
  });

  test('prefers the appraiser whose other job that day is nearest', async () => {
    const server = await startTestServer();
    await createAppraisers(server, 2);
    await bookInspection(server, { address: createAddress({ lat: 37.6 }) });
    await server.runJob('assignAppraisers');
    await bookInspection(server, { address: createAddress({ lat: 37.4 }) });
    await server.runJob('assignAppraisers');
    const sale = await bookInspection(server, {
      address: createAddress({ lat: 37.41 }),
      slotStart: getSlotStart(server, 1, 14),
    });

    await server.runJob('assignAppraisers');

    expect(await fetchAppraiserName(sale)).toBe('Appraiser 2');
  });

  test('prefers an idle appraiser to one who works far away that day', async () => {
    const server = await startTestServer();
    await createAppraisers(server, 2);
    await bookInspection(server, { address: createAddress({ lat: 37.8 }) });
    await server.runJob('assignAppraisers');
    const sale = await bookInspection(server, {
      address: createAddress({ lat: 37.2 }),
      slotStart: getSlotStart(server, 1, 14),
    });

    await server.runJob('assignAppraisers');

    expect(await fetchAppraiserName(sale)).toBe('Appraiser 2');
  });

  test("assigns an appraiser's own car to a colleague", async () => {
    const server = await startTestServer();
    const [seller] = await createAppraisers(server, 2);
    const sales = [
      await bookInspection(server, { seller }),
      await bookInspection(server),
    ];

    await server.runJob('assignAppraisers');

    expect(await Promise.all(sales.map(fetchAppraiserName))).toEqual([
      'Appraiser 2',
      'Appraiser 1',
    ]);
  });

  test('does not assign a request whose slot has passed', async () => {
    const server = await startTestServer();
    const sale = await createRequestedSale(server);
    advancePastSlot(server, sale, 0);

    await server.runJob('assignAppraisers');

    expect(await fetchSaleRequest(sale)).toMatchObject({
      state: 'requested',
      slotProblem: 'missed',
    });
  });
});

describe('missed visit', () => {
  test.each([
    [12 * HOUR_MS - 1, { state: 'scheduled', slotProblem: null }],
    [
      12 * HOUR_MS,
      { state: 'requested', slotProblem: 'missed', appraiser: null },
    ],
  ])(
    '%d ms after the slot starts is %j',
    async (durationMs, expectedRequest) => {
      const server = await startTestServer();
      const sale = await createScheduledSale(server);
      advancePastSlot(server, sale, durationMs);

      await server.runJob('assignAppraisers');

      expect(await fetchSaleRequest(sale)).toMatchObject(expectedRequest);
    },
  );

  test('is reported before the job has run', async () => {
    const server = await startTestServer();
    const sale = await createScheduledSale(server);
    advancePastSlot(server, sale, DAY_MS);

    expect((await fetchSaleRequest(sale)).slotProblem).toBe('missed');
  });

  test('is scheduled again after the seller chooses a new slot', async () => {
    const server = await startTestServer();
    const sale = await createScheduledSale(server);
    advancePastSlot(server, sale, DAY_MS);
    await server.runJob('assignAppraisers');

    await sale.seller.client
      .post(`/sale-requests/${sale.saleRequest.id}/reschedule`)
      .send({ slotStart: getSlotStart(server) })
      .expect(200);
    await server.runJob('assignAppraisers');

    expect(await fetchSaleRequest(sale)).toMatchObject({
      state: 'scheduled',
      slotProblem: null,
    });
  });

  test('is cancelled after 14 days without a new slot', async () => {
    const server = await startTestServer();
    const sale = await createScheduledSale(server);
    advancePastSlot(server, sale, 14 * DAY_MS);

    await server.runJob('assignAppraisers');

    expect((await fetchSaleRequest(sale)).events.at(-1)).toMatchObject({
      state: 'cancelled',
      actor: 'system',
      reason: 'expired',
    });
  });
});
