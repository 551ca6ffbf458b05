import { expect, it, vi } from 'vitest';
import { createPool } from '../../src/db/pool.js';
import { jobs } from '../../src/features/index.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time/clock.js';
import { createOfferedSale } from '../factories/inspections.js';
import {
  createPaidOrder,
  createPendingOrder,
  fetchOrder,
  payByCard,
} from '../factories/orders.js';
import { uploadPhoto } from '../factories/photos.js';
import { bookInspection, createAppraisers } from '../factories/saleRequests.js';
import { startTestServer } from '../testServer.js';

/** Starts every job at the same moment on two instances, each with its own pool. None may log an error. */
async function runJobsOnTwoInstances({ context, databaseUrl }) {
  const logError = vi.spyOn(context.logger, 'error');
  const pools = [1, 2].map(() => createPool(databaseUrl, context.logger));
  try {
    await Promise.all(
      pools.flatMap(pool => jobs.map(job => job.run({ ...context, pool }))),
    );
  } finally {
    await Promise.all(pools.map(pool => pool.end()));
  }
  expect(logError).not.toHaveBeenCalled();
}

/** Reads the table, because a response derives an expiry from the clock whether or not a job stored it. */
async function countEvents({ context }, tableName: string, state: string) {
  const { rowCount } = await context.pool.query(
    `SELECT FROM ${tableName} WHERE state = $1`,
    [state],
  );
  return rowCount;
}

it('assigns each request once, to its own appraiser', async () => {
  const server = await startTestServer();
  const appraisers = await createAppraisers(server, 4);
  await Promise.all(appraisers.map(() => bookInspection(server)));

  await runJobsOnTwoInstances(server);

  expect(await countEvents(server, 'sale_request_events', 'scheduled')).toBe(4);
  for (const { client } of appraisers) {
    expect((await client.get('/appraiser/jobs')).body.upcoming).toHaveLength(1);
  }
});

it('expires an offer once', async () => {
  const server = await startTestServer();
  await createOfferedSale(server);
  server.clock.advance(4 * DAY_MS);

  await runJobsOnTwoInstances(server);

  expect(await countEvents(server, 'sale_request_events', 'declined')).toBe(1);
});

it('cancels an unpaid order once', async () => {
  const server = await startTestServer();
  await createPendingOrder(server);
  server.clock.advance(HOUR_MS);

  await runJobsOnTwoInstances(server);

  expect(await countEvents(server, 'order_events', 'cancelled')).toBe(1);
});

it('records a charge with a lost response once', async () => {
  const server = await startTestServer();
  const purchase = await createPendingOrder(server);
  server.context.paymentGateway.setNextOutcome('timeout');
  await payByCard(purchase).expect(200);
  server.clock.advance(MINUTE_MS);

  await runJobsOnTwoInstances(server);

  expect(await countEvents(server, 'order_events', 'deposit_paid')).toBe(1);
});

it('records the refund of a cancelled order once', async () => {
  const server = await startTestServer();
  const purchase = await createPaidOrder(server);
  await server.runCommand('cancel-order', purchase.order.number);

  await runJobsOnTwoInstances(server);

  expect((await fetchOrder(purchase)).payments).toMatchObject([
    { state: 'refunded' },
  ]);
});

it('purges a member whose photo is being pruned', async () => {
  const server = await startTestServer();
  const { client } = await server.signIn();
  await uploadPhoto(client);
  await client.post('/me/deletion').expect(200);
  server.clock.advance(31 * DAY_MS);

  await runJobsOnTwoInstances(server);

  await client.get('/me').expect(401);
});
