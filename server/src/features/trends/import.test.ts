import { expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../../../dev/runCommand.js';
import {
  buildView,
  createSales,
  fetchTrends,
  getValuesByModel,
  importTrendRows,
} from '../../../test/factories/trends.js';
import { startTestServer } from '../../../test/testServer.js';
import { createPool } from '../../db/pool.js';
import { DAY_MS } from '../../time/clock.js';
import { recordView } from './eventService.js';

function fetchSales(server, month = '2027-02') {
  return fetchTrends(server, { metric: 'sales', month });
}

test('shows imported figures with their source', async () => {
  const server = await startTestServer();

  await importTrendRows(server, ['2027-02,Avante,sales,700']);

  expect(await fetchSales(server)).toMatchObject({
    source: 'Sales report',
    isPartial: false,
    items: [{ model: 'Avante', value: 700 }],
  });
});

test('reads cells as a spreadsheet saves them', async () => {
  const server = await startTestServer();

  await importTrendRows(server, [
    '2027.02,그랜저,Sales," 5,241 "',
    '2027/2,santa fe,ＳＡＬＥＳ,12',
  ]);

  expect(getValuesByModel(await fetchSales(server))).toEqual({
    Grandeur: 5241,
    'Santa Fe': 12,
  });
});

test("replaces the marketplace's whole month, including models that the file omits", async () => {
  const server = await startTestServer();
  await createSales(server.context, '2027-02-15', { Avante: 2, Kona: 1 });

  await importTrendRows(server, ['2027-02,Avante,sales,700']);

  expect(getValuesByModel(await fetchSales(server))).toEqual({ Avante: 700 });
});

test("keeps the marketplace's count of the other metric", async () => {
  const server = await startTestServer();
  await recordView(server.context, buildView());

  await importTrendRows(server, ['2027-03,Avante,sales,700']);

  expect(await fetchTrends(server, { metric: 'views' })).toMatchObject({
    source: null,
    total: 1,
  });
});

test('gives the same figures when repeated in parallel', async () => {
  const server = await startTestServer();

  await Promise.all(
    [1, 2, 3].map(() => importTrendRows(server, ['2027-02,Avante,sales,700'])),
  );

  expect(getValuesByModel(await fetchSales(server))).toEqual({ Avante: 700 });
});

test('replaces only the months of an earlier import that the file contains', async () => {
  const server = await startTestServer();
  await importTrendRows(server, [
    '2027-01,Kona,sales,4',
    '2027-02,Kona,sales,5',
  ]);

  await importTrendRows(server, ['2027-02,Avante,sales,6']);

  expect(await fetchSales(server)).toMatchObject({
    total: 6,
    previousMonth: { earlierTotal: 4 },
  });
});

test('computes no change between months of different sources', async () => {
  const server = await startTestServer();
  await importTrendRows(server, ['2027-01,Avante,sales,100'], 'First report');

  await importTrendRows(server, ['2027-02,Avante,sales,700'], 'Second report');

  expect(await fetchSales(server)).toMatchObject({
    previousMonth: { status: 'other_source', change: null },
    items: [
      { previousValue: null, rankChange: null, change: null, isNew: false },
    ],
  });
});

test('never compares a month that was imported before it ended', async () => {
  const server = await startTestServer();
  await importTrendRows(server, [
    '2027-02,Avante,sales,700',
    '2027-03,Avante,sales,200',
  ]);

  server.clock.advance(40 * DAY_MS);

  expect(await fetchSales(server, '2027-03')).toMatchObject({
    isPartial: true,
    previousMonth: { status: 'incomplete' },
  });
});

test('ranks no model whose imported value is zero', async () => {
  const server = await startTestServer();

  await importTrendRows(server, ['2027-02,Avante,sales,0']);

  expect(await fetchSales(server)).toMatchObject({ total: 0, items: [] });
});

test('keeps imported figures through a rebuild', async () => {
  const server = await startTestServer();
  await importTrendRows(server, ['2027-02,Avante,sales,700']);

  await server.runCommand('rebuild-trends');

  expect((await fetchSales(server)).total).toBe(700);
});

test("shows another process's import within a second", async () => {
  const server = await startTestServer();
  const pool = createPool(server.databaseUrl, server.context.logger);
  onTestFinished(() => pool.end());
  const otherProcess = {
    ...server,
    runCommand: (...commandArguments) =>
      runCommand({ ...server.context, pool }, commandArguments),
  };
  await fetchSales(server);

  await importTrendRows(otherProcess, ['2027-02,Avante,sales,700']);

  expect((await fetchSales(server)).total).toBe(700);
});

test.each([
  ['2027-02,Corolla,sales,1', 'Line 3: model "Corolla" is not a known model'],
  ['2027-02,Kona,sales,-1', 'Line 3: value "-1" is not a whole number'],
  ['2027-02,Kona,likes,1', 'Line 3: metric "likes" is not one of views, sales'],
  [
    '2027-04,Kona,sales,1',
    'Line 3: month 2027-04 is not from 2000-01 to 2027-03',
  ],
  [
    '2027/2,아반떼,sales,1',
    'Line 3: Avante sales for 2027-02 is already on line 2',
  ],
])(
  'imports nothing from a file with the row %s',
  async (invalidRow, expectedMessage) => {
    const server = await startTestServer();

    await expect(
      importTrendRows(server, ['2027-02,Avante,sales,700', invalidRow]),
    ).rejects.toThrow(expectedMessage);

    expect((await fetchSales(server)).availableMonths).toEqual([]);
  },
);

test('rejects a blank source', async () => {
  const server = await startTestServer();

  await expect(
    importTrendRows(server, ['2027-02,Avante,sales,700'], ' '),
  ).rejects.toThrow('--source');
});

test("restores the marketplace's count when the import is removed", async () => {
  const server = await startTestServer();
  await createSales(server.context, '2027-02-15', { Kona: 1 });
  await importTrendRows(server, ['2027-02,Avante,sales,700']);

  await server.runCommand('remove-trends', '--source', 'Sales report');

  expect(await fetchSales(server)).toMatchObject({ source: null, total: 1 });
});
