import { expect, test } from 'vitest';
import { createSales, fetchTrends } from '../../../test/factories/trends.js';
import { startTestServer } from '../../../test/testServer.js';

/** Returns the sales ranking of February 2027, a whole month. */
async function rankFebruary(januarySales, februarySales, brand = 'all') {
  const server = await startTestServer();
  await createSales(server.context, '2027-01-15', januarySales);
  await createSales(server.context, '2027-02-15', februarySales);
  return fetchTrends(server, { metric: 'sales', month: '2027-02', brand });
}

test('ranks models by value, each with its share and names', async () => {
  const { items } = await rankFebruary({}, { Avante: 1, Grandeur: 3 });

  expect(items).toMatchObject([
    {
      rank: 1,
      model: 'Grandeur',
      name: { ko: '그랜저' },
      value: 3,
      share: 0.75,
    },
    { rank: 2, model: 'Avante', value: 1, share: 0.25 },
  ]);
});

test('orders equal values by model name', async () => {
  const { items } = await rankFebruary({}, { Tucson: 1, Avante: 1, Kona: 1 });

  expect(items.map(({ model }) => model)).toEqual(['Avante', 'Kona', 'Tucson']);
});

test('lists ten models and counts the eleventh in the total', async () => {
  const models = [
    'Avante',
    'Casper',
    'G70',
    'G80',
    'G90',
    'GV70',
    'GV80',
    'Kona',
    'Sonata',
    'Tucson',
    'Venue',
  ];

  const { items, total } = await rankFebruary(
    {},
    Object.fromEntries(models.map(model => [model, 1])),
  );

  expect({ itemCount: items.length, total }).toEqual({
    itemCount: 10,
    total: 11,
  });
});

test('computes ranks, shares and totals within the brand filter', async () => {
  const trends = await rankFebruary(
    { Avante: 9, G80: 2 },
    { Avante: 5, G80: 3 },
    'premium',
  );

  expect(trends).toMatchObject({
    total: 3,
    previousMonth: { earlierTotal: 2, change: 0.5 },
    items: [{ model: 'G80', rank: 1, previousRank: 1, share: 1 }],
  });
});

test('compares each model with the previous month', async () => {
  const { items } = await rankFebruary(
    { Avante: 4, Kona: 2 },
    { Avante: 1, Kona: 3 },
  );

  expect(items).toMatchObject([
    {
      model: 'Kona',
      previousValue: 2,
      previousRank: 2,
      rankChange: 1,
      change: 0.5,
      isNew: false,
    },
    {
      model: 'Avante',
      previousValue: 4,
      previousRank: 1,
      rankChange: -1,
      change: -0.75,
      isNew: false,
    },
  ]);
});

test('marks a model with a previous value of zero as new, without a change', async () => {
  const { items } = await rankFebruary({ Avante: 1 }, { Kona: 1 });

  expect(items).toMatchObject([
    { isNew: true, previousValue: 0, rankChange: null, change: null },
  ]);
});

test('marks no model as new when the previous month has no data', async () => {
  const trends = await rankFebruary({}, { Kona: 1 });

  expect(trends).toMatchObject({
    previousMonth: { status: 'no_data', change: null },
    items: [{ isNew: false, previousValue: null }],
  });
});

test('names the model that gained the most ranks', async () => {
  const { biggestRiser } = await rankFebruary(
    { Avante: 3, Kona: 2, Venue: 1 },
    { Venue: 3, Avante: 2, Kona: 1 },
  );

  expect(biggestRiser).toMatchObject({
    model: 'Venue',
    rank: 1,
    rankChange: 2,
  });
});

test('names no riser when no rank changed', async () => {
  const { biggestRiser } = await rankFebruary({ Avante: 1 }, { Avante: 5 });

  expect(biggestRiser).toBeNull();
});

test('compares the total with the same month last year', async () => {
  const server = await startTestServer();
  await createSales(server.context, '2026-02-28', { Avante: 4 });
  await createSales(server.context, '2027-02-01', { Kona: 5 });

  const { sameMonthLastYear } = await fetchTrends(server, { metric: 'sales' });

  expect(sameMonthLastYear).toMatchObject({
    month: '2026-02',
    dayCount: null,
    change: 0.25,
  });
});

test('defaults to the latest month with data', async () => {
  const server = await startTestServer();
  await createSales(server.context, '2026-12-15', { Avante: 1 });
  await createSales(server.context, '2026-10-15', { Avante: 1 });

  expect(await fetchTrends(server, { metric: 'sales' })).toMatchObject({
    month: '2026-12',
    availableMonths: ['2026-10', '2026-12'],
  });
});

test('returns an empty running month on a new marketplace', async () => {
  expect(await fetchTrends(await startTestServer())).toMatchObject({
    month: '2027-03',
    availableMonths: [],
    total: 0,
    items: [],
  });
});

test('answers 304 to the ETag of unchanged figures', async () => {
  const { guest, clock } = await startTestServer();
  const { headers } = await guest.get('/insights/trends');
  clock.advance(5000);

  await guest
    .get('/insights/trends')
    .set('If-None-Match', headers.etag)
    .expect(304);
});

test('answers 200 to the ETag of changed figures', async () => {
  const { guest, clock, context } = await startTestServer();
  const { headers } = await guest.get('/insights/trends?metric=sales');
  await createSales(context, '2027-03-10', { Avante: 1 });
  clock.advance(1000);

  await guest
    .get('/insights/trends?metric=sales')
    .set('If-None-Match', headers.etag)
    .expect(200);
});

test.each([
  ['month=2023-13', 'month'],
  ['month=0000-01', 'month'],
  ['month=', 'month'],
  ['month=2023-09&month=2023-10', 'month'],
  ['metric=likes', 'metric'],
  ['brand=other', 'brand'],
])('rejects %s with a 400 that names the field', async (query, field) => {
  const { guest } = await startTestServer();

  const { body } = await guest.get(`/insights/trends?${query}`).expect(400);

  expect(body.fieldErrors).toEqual({ [field]: expect.stringContaining(field) });
});
