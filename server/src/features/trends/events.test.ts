import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildView, fetchTrends } from '../../../test/factories/trends.js';
import { startTestServer } from '../../../test/testServer.js';
import { runInTransaction } from '../../db/transaction.js';
import { DAY_MS, SECOND_MS } from '../../time/clock.js';
import {
  MAXIMUM_DAILY_MODEL_VIEWS_PER_ADDRESS,
  MAXIMUM_DAILY_MODEL_VIEWS_PER_VIEWER,
  recordTransaction,
  recordView,
} from './eventService.js';

async function recordParallelViews(
  { context },
  viewCount: number,
  sharedFields,
) {
  await Promise.all(
    Array.from({ length: viewCount }, () =>
      recordView(context, buildView(sharedFields)),
    ),
  );
}

async function fetchTotal(server, metric = 'views') {
  return (await fetchTrends(server, { metric })).total;
}

async function selectCounterKeys({ context }): Promise<string[]> {
  const { rows } = await context.pool.query(
    "SELECT encode(key, 'hex') AS key FROM trend_view_counters",
  );
  return rows.map(({ key }) => key);
}

function buildTransaction({ clock }) {
  return {
    kind: 'order',
    id: randomUUID(),
    model: 'Kona',
    occurredAt: clock.now(),
  } as const;
}

test('counts parallel views of one listing by one viewer once', async () => {
  const server = await startTestServer();

  await recordParallelViews(server, 15, {
    viewerId: 'viewer',
    listingId: randomUUID(),
  });

  expect(await fetchTotal(server)).toBe(1);
});

test('counts each viewer of a listing behind one address', async () => {
  const server = await startTestServer();

  await recordParallelViews(server, 3, {
    listingId: randomUUID(),
    clientAddress: '192.0.2.1',
  });

  expect(await fetchTotal(server)).toBe(3);
});

test('counts a guest without an id once per address', async () => {
  const server = await startTestServer();
  const listingId = randomUUID();

  await recordParallelViews(server, 3, {
    listingId,
    viewerId: null,
    clientAddress: '192.0.2.1',
  });
  await recordParallelViews(server, 3, {
    listingId,
    viewerId: null,
    clientAddress: '192.0.2.2',
  });

  expect(await fetchTotal(server)).toBe(2);
});

test('counts the same view again after midnight in Korea', async () => {
  const server = await startTestServer({ now: '2027-03-10T23:59:59+09:00' });
  const view = buildView();

  await recordView(server.context, view);
  server.clock.advance(SECOND_MS);
  await recordView(server.context, view);

  expect(await fetchTotal(server)).toBe(2);
});

test('caps one viewer who rotates listings and addresses', async () => {
  const server = await startTestServer();

  await recordParallelViews(server, 40, { viewerId: 'viewer' });

  expect(await fetchTotal(server)).toBe(MAXIMUM_DAILY_MODEL_VIEWS_PER_VIEWER);
});

test('caps one address that rotates listings and viewer ids', async () => {
  const server = await startTestServer();

  await recordParallelViews(server, 40, { clientAddress: '192.0.2.1' });

  expect(await fetchTotal(server)).toBe(MAXIMUM_DAILY_MODEL_VIEWS_PER_ADDRESS);
});

test('stores no key for views beyond the cap', async () => {
  const server = await startTestServer();
  await recordParallelViews(server, MAXIMUM_DAILY_MODEL_VIEWS_PER_ADDRESS, {
    clientAddress: '192.0.2.1',
  });
  const expectedKeys = await selectCounterKeys(server);

  await recordParallelViews(server, 20, { clientAddress: '192.0.2.1' });

  expect(await selectCounterKeys(server)).toEqual(expectedKeys);
});

test('gives one viewer unrelated keys on different days', async () => {
  const server = await startTestServer();
  const view = buildView();
  await recordView(server.context, view);
  const firstDayKeys = await selectCounterKeys(server);

  server.clock.advance(DAY_MS);
  await recordView(server.context, view);

  expect(new Set(await selectCounterKeys(server)).size).toBe(
    firstDayKeys.length * 2,
  );
});

test('prunes the keys and the salt of a past day', async () => {
  const server = await startTestServer();
  await recordView(server.context, buildView());
  server.clock.advance(DAY_MS);

  await server.runJob('pruneViewKeys');

  const { rows } = await server.context.pool.query(
    'SELECT day FROM trend_view_counters UNION SELECT day FROM trend_view_salts',
  );
  expect(rows).toEqual([]);
});

test("keeps today's keys when pruning", async () => {
  const server = await startTestServer();
  const view = buildView();
  await recordView(server.context, view);

  await server.runJob('pruneViewKeys');
  await recordView(server.context, view);

  expect(await fetchTotal(server)).toBe(1);
});

test('counts a transaction that is recorded in parallel once', async () => {
  const server = await startTestServer();
  const order = buildTransaction(server);

  await Promise.all(
    Array.from({ length: 5 }, () =>
      runInTransaction(server.context.pool, transaction =>
        recordTransaction(transaction, order),
      ),
    ),
  );

  expect(await fetchTotal(server, 'sales')).toBe(1);
});

test("counts nothing when the caller's transaction rolls back", async () => {
  const server = await startTestServer();

  const delivery = runInTransaction(server.context.pool, async transaction => {
    await recordTransaction(transaction, buildTransaction(server));
    throw new Error('Delivery failed');
  });

  await expect(delivery).rejects.toThrow('Delivery failed');
  expect(await fetchTotal(server, 'sales')).toBe(0);
});
