import { expect, test } from 'vitest';
import {
  createSales,
  importTrendRows,
} from '../../../test/factories/trends.js';
import { startTestServer } from '../../../test/testServer.js';

async function fetchSantaFeMonths({ guest }, query = {}) {
  const { body } = await guest
    .get('/insights/trends/Santa%20Fe')
    .query({ metric: 'sales', ...query })
    .expect(200);
  return body.months;
}

test('lists the twelve months that end at the requested month', async () => {
  const months = await fetchSantaFeMonths(await startTestServer(), {
    month: '2027-02',
  });

  expect([months.length, months[0].month, months[11].month]).toEqual([
    12,
    '2026-03',
    '2027-02',
  ]);
});

test('gives each month its value, rank, share and change', async () => {
  const server = await startTestServer();
  await createSales(server.context, '2027-01-15', { 'Santa Fe': 1 });
  await createSales(server.context, '2027-02-15', { 'Santa Fe': 2, G80: 6 });

  const months = await fetchSantaFeMonths(server);

  expect(months[11]).toMatchObject({
    value: 2,
    rank: 2,
    share: 0.25,
    change: 1,
  });
});

test('distinguishes a month without data from a value of zero', async () => {
  const server = await startTestServer();
  await createSales(server.context, '2027-02-15', { G80: 1 });

  const months = await fetchSantaFeMonths(server);

  expect(months.slice(10)).toMatchObject([
    { value: null },
    { value: 0, rank: null },
  ]);
});

test('compares the running month over the same days', async () => {
  const server = await startTestServer();
  await createSales(server.context, '2027-02-01', { 'Santa Fe': 1 });
  await createSales(server.context, '2027-02-20', { 'Santa Fe': 5 });
  await createSales(server.context, '2027-03-01', { 'Santa Fe': 2 });

  const months = await fetchSantaFeMonths(server);

  expect(months[11]).toMatchObject({
    isPartial: true,
    comparedDayCount: 9,
    change: 1,
  });
});

test('computes no change where the source changes', async () => {
  const server = await startTestServer();
  await importTrendRows(server, ['2027-01,Santa Fe,sales,900']);
  await createSales(server.context, '2027-02-15', { 'Santa Fe': 2 });

  const months = await fetchSantaFeMonths(server);

  expect(months.slice(10)).toMatchObject([
    { source: 'Sales report' },
    { source: null, comparisonStatus: 'other_source', change: null },
  ]);
});

test('answers 404 for a model outside the catalog', async () => {
  const { guest } = await startTestServer();

  await guest.get('/insights/trends/Unknown').expect(404);
});
