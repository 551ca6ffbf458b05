import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createListing,
  fetchListing,
} from '../../../test/factories/listings.js';
import { startTestServer } from '../../../test/testServer.js';
import { addMilliseconds, MINUTE_MS } from '../../time/clock.js';

const FINDINGS = {
  front_bumper: 'repaired',
  windshield: 'replaced',
  battery: 'replaced',
};

async function createReservedListing(server) {
  const holder = await server.signIn();
  const reservedUntil = addMilliseconds(server.clock.now(), 30 * MINUTE_MS);
  const { id } = await createListing(server, {
    state: 'reserved',
    reservedBy: holder.user.id,
    reservedUntil,
  });
  return { id, holder, reservedUntil };
}

describe('GET /listings/{id}', () => {
  test('names the specs in both languages', async () => {
    const server = await startTestServer();
    const { id } = await createListing(server, {
      fuel: 'hybrid',
      color: 'gray',
      options: ['sunroof'],
    });

    expect(await fetchListing(server.guest, id)).toMatchObject({
      brandName: { en: 'Hyundai', ko: '현대' },
      modelName: { en: 'Grandeur', ko: '그랜저' },
      fuelName: { en: 'Hybrid', ko: '하이브리드' },
      colorName: { en: 'Grey', ko: '회색' },
      options: [{ name: { en: 'Sunroof', ko: '선루프' } }],
    });
  });

  test.each([
    ['Grandeur', 272],
    ['G80', 287],
  ])('counts the diagnosis of a %s out of %i', async (model, itemTotal) => {
    const server = await startTestServer();
    const { id } = await createListing(server, { model, findings: FINDINGS });

    expect((await fetchListing(server.guest, id)).diagnosis).toMatchObject({
      itemTotal,
      passedCount: itemTotal - 3,
      repairedCount: 1,
      replacedCount: 2,
    });
  });

  test('counts the results of each category', async () => {
    const server = await startTestServer();
    const { id } = await createListing(server, { findings: FINDINGS });

    const { diagnosis } = await fetchListing(server.guest, id);

    expect(diagnosis.categories[0]).toMatchObject({
      code: 'exterior',
      itemTotal: 62,
      passedCount: 60,
      repairedCount: 1,
      replacedCount: 1,
    });
  });

  test('gives each wheel its own tread depth', async () => {
    const server = await startTestServer();
    const tireTreadMm = {
      frontLeft: 4.1,
      frontRight: 5.2,
      rearLeft: 6.3,
      rearRight: 7.4,
    };
    const { id } = await createListing(server, { sensory: { tireTreadMm } });

    expect((await fetchListing(server.guest, id)).sensory.tireTreadMm).toEqual(
      tireTreadMm,
    );
  });

  test("summarizes the plate's history report", async () => {
    const server = await startTestServer();
    const { id } = await createListing(server, {
      history: {
        accidents: [
          { date: '2023-05-01', costKrw: 400_000, parts: [] },
          { date: '2025-02-01', costKrw: 900_000, parts: [] },
        ],
        inspections: [
          { date: '2024-01-05', result: 'fail' },
          { date: '2026-01-05', result: 'pass' },
        ],
      },
    });

    expect((await fetchListing(server.guest, id)).history).toMatchObject({
      ownershipStatus: 'normal',
      accidentCount: 2,
      accidentCostKrw: 1_300_000,
      lastInspection: { date: '2026-01-05', result: 'pass' },
    });
  });

  test('reports a null history for a plate without a record', async () => {
    const server = await startTestServer();
    const { id } = await createListing(server);

    expect((await fetchListing(server.guest, id)).history).toBeNull();
  });

  test('tells the holder of a reservation that it is theirs', async () => {
    const server = await startTestServer();
    const { id, holder, reservedUntil } = await createReservedListing(server);

    expect(await fetchListing(holder.client, id)).toMatchObject({
      state: 'reserved',
      isReservedByViewer: true,
      reservedUntil: reservedUntil.toISOString(),
    });
  });

  test('shows another member the car as reserved by someone else', async () => {
    const server = await startTestServer();
    const { id } = await createReservedListing(server);
    const { client } = await server.signIn();

    expect(await fetchListing(client, id)).toMatchObject({
      state: 'reserved',
      isReservedByViewer: false,
    });
  });

  test('does not attribute a reservation without a holder to a guest', async () => {
    const server = await startTestServer();
    const { id } = await createListing(server, { state: 'reserved' });

    expect((await fetchListing(server.guest, id)).isReservedByViewer).toBe(
      false,
    );
  });

  test('reads an expired reservation as available before any job runs', async () => {
    const server = await startTestServer();
    const { id, holder } = await createReservedListing(server);

    server.clock.advance(30 * MINUTE_MS);

    expect(await fetchListing(holder.client, id)).toMatchObject({
      state: 'available',
      isReservedByViewer: false,
      reservedUntil: null,
    });
  });

  test('returns 404 for an unknown listing', async () => {
    const { guest } = await startTestServer();

    await guest.get(`/listings/${randomUUID()}`).expect(404);
  });
});

test('the full checklist puts replaced and repaired items first', async () => {
  const server = await startTestServer();
  const { id } = await createListing(server, { findings: FINDINGS });

  const { body } = await server.guest
    .get(`/listings/${id}/diagnosis`)
    .expect(200);

  expect(body.categories[0].items.slice(0, 3)).toMatchObject([
    { name: { en: 'Windscreen', ko: '앞 유리' }, result: 'replaced' },
    { code: 'front_bumper', result: 'repaired' },
    { result: 'pass' },
  ]);
});

test.each([
  [
    "the other brand's total",
    `UPDATE diagnoses SET brand = 'premium'`,
    'diagnoses_brand_total_check',
  ],
  [
    'a listing whose brand differs from its diagnosis',
    `UPDATE listings SET brand = 'premium'`,
    'diagnoses_listing_brand_fkey',
  ],
  [
    'fewer items than the total',
    `UPDATE diagnoses SET items = items - 'hood'`,
    'diagnoses_item_count_check',
  ],
  [
    'an unknown result',
    `UPDATE diagnoses SET items = items || '{"hood": "ok"}'`,
    'diagnoses_item_count_check',
  ],
])('the database refuses %s', async (_description, statement, constraint) => {
  const server = await startTestServer();
  await createListing(server);

  await expect(server.context.pool.query(statement)).rejects.toMatchObject({
    constraint,
  });
});
