import { pino } from 'pino';
import { expect, test } from 'vitest';
import {
  fetchHistoryReport,
  importHistoryRows,
} from '../../../test/factories/history.js';
import {
  createListing,
  fetchListing,
} from '../../../test/factories/listings.js';
import { startTestServer } from '../../../test/testServer.js';
import { HOURLY_LOOKUP_LIMIT } from './lookupService.js';

function lookUpPlate(client, plate: unknown = '12가3456') {
  return client.post('/history/lookup').send({ plate });
}

function exhaustLookups(client) {
  return Promise.all(
    Array.from({ length: HOURLY_LOOKUP_LIMIT }, () =>
      lookUpPlate(client).expect(200),
    ),
  );
}

test('refuses a guest', async () => {
  const { guest } = await startTestServer();

  await lookUpPlate(guest).expect(401);
});

test('returns no report for a plate without a record', async () => {
  expect(await fetchHistoryReport(await startTestServer())).toBeUndefined();
});

test('normalizes the plate', async () => {
  const server = await startTestServer();
  await importHistoryRows(server, [{ plate: '12가3456' }]);

  const report = await fetchHistoryReport(server, ' １２ ㄱㅏ ３４５６ ');

  expect(report.plate).toBe('12가3456');
});

test('refuses an invalid plate with a field error', async () => {
  const { client } = await (await startTestServer()).signIn();

  const response = await lookUpPlate(client, 'ABC').expect(400);

  expect(response.body.fieldErrors.plate).toBe('Enter a valid plate number.');
});

test('refuses a lookup past the hourly limit', async () => {
  const { client } = await (await startTestServer()).signIn();
  await exhaustLookups(client);

  await lookUpPlate(client).expect(429);
});

test("does not count one member's lookups against another", async () => {
  const { signIn } = await startTestServer();
  await exhaustLookups((await signIn()).client);

  await lookUpPlate((await signIn()).client).expect(200);
});

test('keeps the plate out of the log', async () => {
  const lines: string[] = [];
  const logger = pino({}, { write: line => lines.push(line) });

  await fetchHistoryReport(await startTestServer({ logger }), '12가3456');

  await expect.poll(() => lines.join()).toContain('/history/lookup');
  expect(lines.join()).not.toContain('가3456');
});

test("summarizes the same report on the car's listing", async () => {
  const server = await startTestServer();
  const { id, plate } = await createListing(server);

  await importHistoryRows(server, [{ plate, ownership_status: 'seized' }]);

  const { history } = await fetchListing(server.guest, id);
  expect(history.ownershipStatus).toBe('seized');
});
