import { expect, test } from 'vitest';
import { createSales, fetchTrends } from '../../../test/factories/trends.js';
import { startTestServer } from '../../../test/testServer.js';

/** Returns the latest sales ranking at noon in Korea on `today`. */
async function rankOn(
  today: string,
  avanteSalesByDate: Record<string, number>,
) {
  const server = await startTestServer({ now: `${today}T12:00:00+09:00` });
  for (const [date, count] of Object.entries(avanteSalesByDate)) {
    await createSales(server.context, date, { Avante: count });
  }
  return fetchTrends(server, { metric: 'sales' });
}

test('marks the running month as partial and includes today in its values', async () => {
  const trends = await rankOn('2027-03-10', {
    '2027-03-01': 1,
    '2027-03-10': 2,
  });

  expect(trends).toMatchObject({
    isPartial: true,
    elapsedDayCount: 10,
    total: 3,
  });
});

test('compares with the same days of the previous month, not the whole month', async () => {
  const trends = await rankOn('2027-03-10', {
    '2027-02-09': 2,
    '2027-02-10': 20,
    '2027-03-09': 3,
  });

  expect(trends).toMatchObject({
    previousMonth: {
      dayCount: 9,
      currentTotal: 3,
      earlierTotal: 2,
      change: 0.5,
    },
    items: [{ previousValue: 2, change: 0.5 }],
  });
});

test('leaves the unfinished day out of the comparison', async () => {
  const trends = await rankOn('2027-03-10', {
    '2027-02-01': 2,
    '2027-03-01': 2,
    '2027-03-10': 5,
  });

  expect(trends.items).toMatchObject([{ value: 7, change: 0 }]);
});

test('cuts the running month to the length of a shorter previous month', async () => {
  const trends = await rankOn('2027-03-31', {
    '2027-02-28': 2,
    '2027-03-01': 2,
    '2027-03-29': 5,
  });

  expect(trends.previousMonth).toMatchObject({
    dayCount: 28,
    currentTotal: 2,
    earlierTotal: 2,
  });
});

test('compares with the same days of the same month last year', async () => {
  const trends = await rankOn('2027-03-31', {
    '2026-03-30': 4,
    '2026-03-31': 9,
    '2027-03-30': 3,
  });

  expect(trends.sameMonthLastYear).toMatchObject({
    dayCount: 30,
    change: -0.25,
  });
});

test('makes no comparison on the first day of a month', async () => {
  const trends = await rankOn('2027-03-01', {
    '2027-02-01': 2,
    '2027-03-01': 1,
  });

  expect(trends.previousMonth).toMatchObject({
    status: 'incomplete',
    change: null,
  });
});

test('makes no comparison when the marketplace opened after the compared days', async () => {
  const trends = await rankOn('2027-03-10', {
    '2027-02-20': 2,
    '2027-03-01': 1,
  });

  expect(trends.previousMonth.status).toBe('no_data');
});

test('treats the month as whole from midnight in Korea', async () => {
  const server = await startTestServer({ now: '2026-12-31T23:59:58+09:00' });
  await createSales(server.context, '2026-12-31', { Avante: 1 });

  const beforeMidnight = await fetchTrends(server, { metric: 'sales' });
  const atMidnight = await fetchTrends(server, { metric: 'sales' });

  expect([beforeMidnight.isPartial, atMidnight.isPartial]).toEqual([
    true,
    false,
  ]);
});
