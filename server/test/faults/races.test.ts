import { expect, it, vi } from 'vitest';
import { createOfferedSale } from '../factories/inspections.js';
import { createListing } from '../factories/listings.js';
import { postSaleAction } from '../factories/payouts.js';
import {
  createAppraisers,
  fetchSaleRequest,
  getSlotStart,
} from '../factories/saleRequests.js';
import { createCarContender, createSlotContender } from './contenders.js';
import { startFixtureServer, startInstance } from './instances.js';

vi.setConfig({ testTimeout: 180_000 });

const CONTENDER_COUNT = 12;
const ONE_WINNER = [201, ...Array(CONTENDER_COUNT - 1).fill(409)];

function startTwoInstances(server) {
  return Promise.all([startInstance(server), startInstance(server)]);
}

/** Sends all requests at once, alternating between two instances, and returns the sorted statuses. */
async function raceContenders(server, createContender) {
  const instances = await startTwoInstances(server);
  const contenders = await Promise.all(
    Array.from({ length: CONTENDER_COUNT }, createContender),
  );
  const responses = await Promise.all(
    contenders.map((contender, index) => contender.send(instances[index % 2])),
  );
  return responses.map(({ status }) => status).sort();
}

it('gives the last free slot to one seller', async () => {
  const server = await startFixtureServer();
  await createAppraisers(server, 1);
  const slotStart = getSlotStart(server, 2);

  const statuses = await raceContenders(server, () =>
    createSlotContender(server, slotStart),
  );

  expect(statuses).toEqual(ONE_WINNER);
});

it('reserves a car for one buyer', async () => {
  const server = await startFixtureServer();
  const listing = await createListing(server);

  const statuses = await raceContenders(server, () =>
    createCarContender(server, listing.id),
  );

  expect(statuses).toEqual(ONE_WINNER);
});

it('applies one of a simultaneous acceptance and decline', async () => {
  const server = await startFixtureServer({ daysAgo: 2 });
  const sale = await createOfferedSale(server);
  const instances = await startTwoInstances(server);

  const responses = await Promise.all(
    ['accept', 'decline'].map((action, index) => {
      const client = instances[index].createClient(sale.seller.token);
      return postSaleAction({ ...sale, seller: { client } }, action);
    }),
  );

  const { state } = await fetchSaleRequest(sale);
  expect(responses.map(({ status }) => status)).toEqual(
    { accepted: [200, 409], declined: [409, 200] }[state],
  );
});
