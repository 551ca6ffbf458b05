import { expect, test } from 'vitest';
import {
  fetchHistoryReport,
  importHistoryRows,
} from '../../../test/factories/history.js';
import { startTestServer } from '../../../test/testServer.js';
import { MAXIMUM_ENTRY_COUNT } from './reportFile.js';

const ACCIDENT = {
  record_type: 'accident',
  date: '2025-05-01',
  cost_krw: '"1,200,000"',
  description: '앞 범퍼 | 보닛',
  description_en: 'Front bumper|Bonnet',
};
const MAINTENANCE = {
  record_type: 'maintenance',
  date: '2024.1.5',
  km: '12000',
  description: '정기 점검',
};
const INSPECTION = {
  record_type: 'Inspection',
  date: '2026-02-03',
  result: 'PASS',
};

test("combines a plate's rows into one report", async () => {
  const server = await startTestServer();

  await importHistoryRows(server, [ACCIDENT, MAINTENANCE, INSPECTION]);

  expect(await fetchHistoryReport(server)).toEqual({
    plate: '12가3456',
    ownershipStatus: 'normal',
    fetchedAt: '2027-02-28T15:00:00.000Z',
    accidents: [
      {
        date: '2025-05-01',
        costKrw: 1_200_000,
        parts: [
          { ko: '앞 범퍼', en: 'Front bumper' },
          { ko: '보닛', en: 'Bonnet' },
        ],
      },
    ],
    maintenance: [
      {
        date: '2024-01-05',
        km: 12_000,
        work: { ko: '정기 점검', en: '정기 점검' },
      },
    ],
    inspections: [{ date: '2026-02-03', result: 'pass' }],
  });
});

test('orders records newest first', async () => {
  const server = await startTestServer();

  await importHistoryRows(server, [
    { ...INSPECTION, date: '2024-02-03' },
    { ...INSPECTION, date: '2026-02-03' },
  ]);

  const { inspections } = await fetchHistoryReport(server);
  expect(inspections[0].date).toBe('2026-02-03');
});

test('adds nothing when the same file is imported again', async () => {
  const server = await startTestServer();
  await importHistoryRows(server, [ACCIDENT]);

  await importHistoryRows(server, [ACCIDENT]);

  expect((await fetchHistoryReport(server)).accidents).toHaveLength(1);
});

test.each([
  ['2027-03-02', 'seized'],
  ['2027-03-01', 'seized'],
  ['2027-02-28', 'normal'],
])(
  'a seizure reported on %s over a report of 2027-03-01 gives %s',
  async (reportDate, expectedStatus) => {
    const server = await startTestServer();
    await importHistoryRows(server, [{ report_date: '2027-03-01' }]);

    await importHistoryRows(server, [
      { report_date: reportDate, ownership_status: 'seized' },
    ]);

    const { ownershipStatus } = await fetchHistoryReport(server);
    expect(ownershipStatus).toBe(expectedStatus);
  },
);

test('prints how many reports were stored and skipped', async () => {
  const server = await startTestServer();
  await importHistoryRows(server, [{}]);

  const output = await importHistoryRows(server, [
    { report_date: '2027-01-01' },
    { plate: '34나5678' },
  ]);

  expect(output).toMatch(/stored: 1, skipped .*: 1/);
});

test('imports nothing when one row is invalid', async () => {
  const server = await startTestServer();

  await expect(
    importHistoryRows(server, [{}, { plate: 'ABC' }]),
  ).rejects.toThrow('Line 3: plate "ABC"');

  expect(await fetchHistoryReport(server)).toBeUndefined();
});

test.each([
  ['report_date 2027-03-11 is outside', { report_date: '2027-03-11' }],
  ['date 2027-03-02 is outside', { ...ACCIDENT, date: '2027-03-02' }],
  ['record_type is empty', { record_type: '' }],
  ['cost_krw must be empty', { cost_krw: '5' }],
  ['cost_krw "-1" is not', { ...ACCIDENT, cost_krw: '-1' }],
  ['description has 2 parts', { ...ACCIDENT, description_en: 'Bonnet' }],
  ['report_date or ownership_status differs', { ownership_status: 'seized' }],
  ['repeats an earlier record', INSPECTION],
])('refuses a row with "%s"', async (expectedCause, cells) => {
  await expect(
    importHistoryRows(await startTestServer(), [INSPECTION, cells]),
  ).rejects.toThrow(`Line 3: ${expectedCause}`);
});

test('refuses a report with too many records', async () => {
  const rows = Array.from({ length: MAXIMUM_ENTRY_COUNT + 1 }, (_, index) => ({
    ...MAINTENANCE,
    km: String(index),
  }));

  await expect(
    importHistoryRows(await startTestServer(), rows),
  ).rejects.toThrow(`at most ${MAXIMUM_ENTRY_COUNT} records`);
});
