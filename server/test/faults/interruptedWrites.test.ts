import { describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import { lockListing } from '../../src/features/listings/service.js';
import { createListing } from '../factories/listings.js';
import { createAppraisers, getSlotStart } from '../factories/saleRequests.js';
import { waitUntil } from '../processes/serverProcess.js';
import {
  createCarContender,
  createSlotContender,
  listHolders,
} from './contenders.js';
import {
  hasBlockedConnection,
  startFixtureServer,
  startInstance,
  terminateInstanceConnections,
} from './instances.js';

vi.setConfig({ testTimeout: 180_000 });

const SLOT_AND_CAR_COUNT = 10;
const CONCURRENCY = 8;
const ACKNOWLEDGEMENTS_BEFORE_FAULT = 4;

/** Returns two contenders for each slot and for each car. */
async function createContenders(server) {
  await createAppraisers(server, 1);
  const contenders = [];
  for (let index = 0; index < SLOT_AND_CAR_COUNT; index++) {
    const slotStart = getSlotStart(server, 2 + index);
    const listing = await createListing(server);
    contenders.push(
      await createSlotContender(server, slotStart),
      await createSlotContender(server, slotStart),
      await createCarContender(server, listing.id),
      await createCarContender(server, listing.id),
    );
  }
  return contenders;
}

/** Sends the requests in parallel and calls `injectFault` among them. A worker stops at a request without a response. */
async function sendWithFault(contenders, instance, injectFault) {
  const queue = [...contenders];
  const statuses = new Map();
  let acknowledgementCount = 0;
  async function drainQueue() {
    while (queue.length > 0) {
      const contender = queue.shift();
      const { status } = await contender
        .send(instance)
        .catch(() => ({ status: null }));
      statuses.set(contender, status);
      if (status === null) {
        return;
      }
      if (
        status === 201 &&
        ++acknowledgementCount === ACKNOWLEDGEMENTS_BEFORE_FAULT
      ) {
        await injectFault();
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, drainQueue));
  expect(acknowledgementCount).toBeGreaterThanOrEqual(
    ACKNOWLEDGEMENTS_BEFORE_FAULT,
  );
  return statuses;
}

async function killDuringWrites() {
  const server = await startFixtureServer();
  const contenders = await createContenders(server);
  const instance = await startInstance(server);
  const statuses = await sendWithFault(contenders, instance, () =>
    instance.stopProcess('SIGKILL'),
  );
  return { contenders, statuses, restoreService: () => startInstance(server) };
}

async function disconnectDuringWrites() {
  const server = await startFixtureServer();
  const contenders = await createContenders(server);
  const instance = await startInstance(server);
  const statuses = await sendWithFault(contenders, instance, () =>
    terminateInstanceConnections(server),
  );
  async function restoreService() {
    await waitUntil(async () => (await instance.guest.get('/ready')).ok);
    return instance;
  }
  return { contenders, statuses, restoreService };
}

describe.each([
  ['SIGKILL', killDuringWrites],
  ['terminated database connections', disconnectDuringWrites],
])('after %s during writes', (_fault, interruptWrites) => {
  it('keeps every acknowledged booking and reservation', async () => {
    const { contenders, statuses } = await interruptWrites();

    const acknowledged = contenders.filter(
      contender => statuses.get(contender) === 201,
    );

    expect(await listHolders(acknowledged)).toEqual(acknowledged);
  });

  it('gives each slot and car once when every request is retried', async () => {
    const { contenders, restoreService } = await interruptWrites();
    const instance = await restoreService();

    for (const contender of contenders) {
      await contender.send(instance);
    }

    const holders = await listHolders(contenders);
    expect(holders.map(({ target }) => target)).toEqual([
      ...new Set(contenders.map(({ target }) => target)),
    ]);
  });
});

it('answers 503 to a write that loses its connection inside a transaction', async () => {
  const server = await startFixtureServer();
  const listing = await createListing(server);
  const contender = await createCarContender(server, listing.id);
  const instance = await startInstance(server);

  const response = await runInTransaction(
    server.context.pool,
    async transaction => {
      await lockListing(transaction, listing.id, server.clock.now());
      const blockedResponse = contender.send(instance).then(result => result);
      await waitUntil(() => hasBlockedConnection(server));
      await terminateInstanceConnections(server);
      return blockedResponse;
    },
  );

  expect(response.status).toBe(503);
});
