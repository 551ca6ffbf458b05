import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time/clock.js';
import { fetchTrends } from '../../test/factories/trends.js';
import { startTestServer } from '../../test/testServer.js';
import { seedTrends } from './trends.js';

test('generates 24 months up to today', async () => {
  const server = await startTestServer();

  await seedTrends(server.context);

  const { availableMonths } = await fetchTrends(server, { metric: 'sales' });
  expect([availableMonths.length, availableMonths.at(-1)]).toEqual([
    24,
    '2027-03',
  ]);
});

test('a restart days later gives the figures of a first start on that day', async () => {
  const restartedServer = await startTestServer();
  const newServer = await startTestServer();
  await seedTrends(restartedServer.context);

  for (const { clock, context } of [restartedServer, newServer]) {
    clock.advance(5 * DAY_MS);
    await seedTrends(context);
  }

  expect(await fetchTrends(restartedServer)).toEqual(
    await fetchTrends(newServer),
  );
});
