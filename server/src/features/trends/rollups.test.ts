import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildView,
  createSales,
  fetchTrends,
  getValuesByModel,
} from '../../../test/factories/trends.js';
import { startTestServer } from '../../../test/testServer.js';
import { runInTransaction } from '../../db/transaction.js';
import { DAY_MS } from '../../time/clock.js';
import { recordTransaction, recordView } from './eventService.js';

const LISTINGS = ['Avante', 'Avante', 'G80'].map(model => ({
  listingId: randomUUID(),
  model,
}));
const KOREA_MONTH_STARTS = [
  '2023-12-01',
  '2024-01-01',
  '2024-03-01',
  '2025-01-01',
].map(date => Date.parse(`${date}T00:00:00+09:00`));
// The expected dates come from the time zone database, not from the code under test.
const koreaDateFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Asia/Seoul',
});

const eventsArbitrary = fc.array(
  fc.record({
    metric: fc.constantFrom('views', 'sales'),
    listing: fc.constantFrom(...LISTINGS),
    viewerId: fc.constantFrom('first', 'second'),
    transactionId: fc.constantFrom(
      ...Array.from({ length: 12 }, () => randomUUID()),
    ),
    time: fc
      .tuple(
        fc.constantFrom(...KOREA_MONTH_STARTS),
        fc.oneof(
          fc.constantFrom(-1, 0),
          fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS }),
        ),
      )
      .map(([monthStart, offsetMs]) => monthStart + offsetMs),
  }),
  { maxLength: 30, size: 'max' },
);

function countDirectly(events): Record<string, number> {
  const countedKeys = new Set();
  const counts = {};
  for (const { metric, listing, viewerId, transactionId, time } of events) {
    const date = koreaDateFormat.format(time);
    const eventKey =
      metric === 'sales'
        ? transactionId
        : `${viewerId} ${listing.listingId} ${date}`;
    if (!countedKeys.has(eventKey)) {
      countedKeys.add(eventKey);
      for (const period of [`day ${date}`, `month ${date.slice(0, 7)}-01`]) {
        const rollupKey = `${metric} ${period} ${listing.model}`;
        counts[rollupKey] = (counts[rollupKey] ?? 0) + 1;
      }
    }
  }
  return counts;
}

async function recordOnEmptyTables(context, events) {
  await context.pool.query(
    'DELETE FROM trend_views; DELETE FROM trend_transactions; DELETE FROM trend_rollups; DELETE FROM trend_view_counters',
  );
  for (const { metric, listing, viewerId, transactionId, time } of events) {
    const occurredAt = new Date(time);
    if (metric === 'views') {
      await recordView(
        { ...context, clock: { now: () => occurredAt } },
        buildView({ ...listing, viewerId }),
      );
    } else {
      await runInTransaction(context.pool, transaction =>
        recordTransaction(transaction, {
          kind: 'sale',
          id: transactionId,
          model: listing.model,
          occurredAt,
        }),
      );
    }
  }
}

async function selectRollups({ pool }): Promise<Record<string, number>> {
  const { rows } = await pool.query('SELECT * FROM trend_rollups');
  return Object.fromEntries(
    rows.map(row => [
      `${row.metric} ${row.period} ${row.start_date} ${row.model}`,
      row.value,
    ]),
  );
}

test(
  'incremental rollups equal a direct count across Korean month and year boundaries',
  { timeout: 60_000 },
  async () => {
    const { context } = await startTestServer();

    await fc.assert(
      fc.asyncProperty(eventsArbitrary, async events => {
        await recordOnEmptyTables(context, events);

        expect(await selectRollups(context)).toEqual(countDirectly(events));
      }),
      { numRuns: 40 },
    );
  },
);

test(
  'rebuilt rollups equal a direct count across Korean month and year boundaries',
  { timeout: 60_000 },
  async () => {
    const { context, runCommand } = await startTestServer();
    const damageArbitrary = fc.constantFrom(
      'DELETE FROM trend_rollups',
      'UPDATE trend_rollups SET value = value + 7',
      "UPDATE trend_rollups SET model = model || ' renamed' WHERE period = 'month'",
    );

    await fc.assert(
      fc.asyncProperty(
        eventsArbitrary,
        damageArbitrary,
        async (events, damageStatement) => {
          await recordOnEmptyTables(context, events);
          await context.pool.query(damageStatement);

          await runCommand('rebuild-trends');

          expect(await selectRollups(context)).toEqual(countDirectly(events));
        },
      ),
      { numRuns: 40 },
    );
  },
);

test('parallel rebuilds lose no view that is recorded meanwhile', async () => {
  const server = await startTestServer();
  await recordView(server.context, buildView());
  await server.context.pool.query('UPDATE trend_rollups SET value = 500');

  await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      index % 6 === 5
        ? server.runCommand('rebuild-trends')
        : recordView(server.context, buildView()),
    ),
  );

  expect(getValuesByModel(await fetchTrends(server))).toEqual({ Grandeur: 51 });
});

test('a rebuild of correct rollups changes none', async () => {
  const { context, runCommand } = await startTestServer();
  await createSales(context, '2027-03-01', { Avante: 2 });

  expect(await runCommand('rebuild-trends')).toContain(': 0 corrected');
});
