import { once } from 'node:events';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../../src/app.js';
import { isDatabaseUnavailable } from '../../src/db/errors.js';
import { createPool } from '../../src/db/pool.js';
import { runInTransaction } from '../../src/db/transaction.js';
import { startJobs } from '../../src/jobs/scheduler.js';
import { createLogger } from '../../src/logger.js';
import { waitUntil } from '../processes/serverProcess.js';
import { startTestServer } from '../testServer.js';
import { startDatabaseProxy } from './databaseProxy.js';

vi.setConfig({ testTimeout: 180_000 });

/** Serves the API through a proxy, with one open connection and shorter timeouts than in production. */
async function startProxiedServer() {
  const server = await startTestServer();
  const { token } = await server.signIn();
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const logger = createLogger('silent');
  const pool = createPool(proxy.url, logger, {
    max: 2,
    statement_timeout: 500,
    connectionTimeoutMillis: 2000,
  });
  const context = { ...server.context, pool, logger };
  const httpServer = createApp(context).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(async () => {
    httpServer.close().closeAllConnections();
    await pool.end();
  });
  const client = supertest.agent(httpServer).auth(token, { type: 'bearer' });
  await waitUntilServing(client);
  return { proxy, context, client };
}

function waitUntilServing(client) {
  return waitUntil(async () => (await client.get('/me')).ok);
}

describe.each([
  ['refuses connections', 'refuseConnections'],
  ['hangs', 'discardData'],
])('while the database %s', (_fault, injectFault) => {
  it('answers 503 on an open, a new and a queued connection', async () => {
    const { proxy, client } = await startProxiedServer();
    proxy[injectFault]();

    const responses = await Promise.all([1, 2, 3].map(() => client.get('/me')));

    expect(responses.map(({ status, body }) => [status, body.code])).toEqual(
      Array(3).fill([503, 'service_unavailable']),
    );
  });

  it('is alive but not ready', async () => {
    const { proxy, client } = await startProxiedServer();
    proxy[injectFault]();

    await client.get('/health').expect(200);
    await client.get('/ready').expect(503);
  });

  it('resumes service when the database returns', async () => {
    const { proxy, client } = await startProxiedServer();
    proxy[injectFault]();
    await client.get('/me').expect(503);

    await proxy.restoreService();

    await waitUntilServing(client);
  });

  it('discards the connection of an interrupted transaction', async () => {
    const { proxy, context } = await startProxiedServer();

    const result = runInTransaction(context.pool, transaction => {
      proxy[injectFault]();
      return transaction.query('SELECT 1');
    });

    await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
    expect(context.pool.totalCount).toBe(0);
  });
});

it('runs a job again after it failed during an outage', async () => {
  const { proxy, context } = await startProxiedServer();
  const run = vi.fn(({ pool }) => pool.query('SELECT 1'));
  const hasResult = type =>
    run.mock.settledResults.some(result => result.type === type);
  proxy.refuseConnections();
  onTestFinished(startJobs(context, [{ name: 'query', intervalMs: 50, run }]));
  await waitUntil(() => hasResult('rejected'));

  await proxy.restoreService();

  await waitUntil(() => hasResult('fulfilled'));
});
