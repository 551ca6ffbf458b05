import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage } from '../factories/photos.js';
import { signUpUser } from '../factories/accounts.js';
import { startTestServer } from '../testServer.js';
import { createValidRequest } from './fixtures/index.js';
import { operations } from './openApi.js';
import { sendRequest, type TestServer } from './requests.js';

const RATE_LIMITED_OPERATION_IDS = [
  'requestSignInCode',
  'verifySignInCode',
  'requestContactCode',
  'verifyContact',
  'uploadPhoto',
  'startConnectedCarConsent',
  'estimateByPlate',
  'estimateManually',
  'repeatEstimate',
  'createSaleRequest',
  'rescheduleSaleRequest',
  'lookUpHistory',
  'submitBusiness',
  'createInquiry',
];

const writes = operations.filter(({ method }) => method !== 'get');
const rateLimitedWrites = writes.filter(({ operationId }) =>
  RATE_LIMITED_OPERATION_IDS.includes(operationId),
);
const otherWrites = writes.filter(write => !rateLimitedWrites.includes(write));

async function countAllRows({ context: { pool } }: TestServer) {
  const { rows: tables } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const counts = tables.map(
    ({ tablename }) => `(SELECT count(*) FROM ${tablename})`,
  );
  const { rows } = await pool.query(`SELECT ${counts.join(' + ')} AS count`);
  return rows[0].count;
}

function renewIdempotencyKey(input) {
  return input.body?.idempotencyKey
    ? { ...input, body: { ...input.body, idempotencyKey: randomUUID() } }
    : input;
}

test.each(rateLimitedWrites)(
  '$operationId is refused once its rate limit is used up',
  async operation => {
    const server = await startTestServer();
    const { owner, input } = await createValidRequest(server, operation);
    await sendRequest(owner.client, operation, input);
    await server.context.pool.query('UPDATE rate_limits SET points = 1000000');

    await sendRequest(owner.client, operation, renewIdempotencyKey(input))
      .expect(429)
      .expect('Retry-After', /^\d+$/);
  },
);

// The features' own tests cover the caps on distinct favorites, reservations and views.
test.each(otherWrites)(
  '$operationId, which has no rate limit, adds no row when repeated',
  async operation => {
    const server = await startTestServer();
    const { owner, input } = await createValidRequest(server, operation);
    await sendRequest(owner.client, operation, input);
    const rowCount = await countAllRows(server);

    await sendRequest(owner.client, operation, renewIdempotencyKey(input));

    expect(await countAllRows(server)).toBe(rowCount);
  },
);

test('signs up 300 users behind one carrier address', async () => {
  const server = await startTestServer();
  const userIds = new Set();

  // `signUpUser` sends every request from the address of `server.guest`.
  for (let batchIndex = 0; batchIndex < 30; batchIndex++) {
    const sessions = await Promise.all(
      Array.from({ length: 10 }, () =>
        signUpUser(server, {
          channel: 'email',
          recipient: `${randomUUID()}@example.com`,
        }),
      ),
    );
    sessions.forEach(({ user }) => userIds.add(user.id));
  }

  expect(userIds.size).toBe(300);
});

test('applies the body limit after decompression', async () => {
  const { guest } = await startTestServer();

  await guest
    .post('/auth/code')
    .set({ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' })
    .serialize(payload => payload)
    .send(gzipSync(' '.repeat(10_000_000)))
    .expect(413);
});

test('refuses an upload by its declared length, before the body arrives', async () => {
  const { client } = await (await startTestServer()).signIn();

  await client
    .post('/photos')
    .set('Content-Type', 'multipart/form-data; boundary=b')
    .set('Content-Length', String(9 * 1024 * 1024))
    .send('--b')
    .expect(413);
});

test('refuses an image by the size in its header, without decoding it', async () => {
  const { client } = await (await startTestServer()).signIn();
  const image = await createImage().jpeg().toBuffer();
  // Height and width start 5 bytes into the frame header. The data stays that of a small image.
  const sizeOffset = image.indexOf('ffc0', 0, 'hex') + 5;
  image.writeUInt16BE(10_000, sizeOffset);
  image.writeUInt16BE(10_000, sizeOffset + 2);
  expect((await sharp(image).metadata()).width).toBe(10_000);

  await client.post('/photos').attach('file', image, 'photo.jpg').expect(413);
});

test('reports an oversized array as one field error', async () => {
  const { client } = await (await startTestServer()).signIn();

  const response = await client
    .put('/me/preferences')
    .send({ budgetKrw: null, hashtags: Array(20_000).fill(1) })
    .expect(400);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['hashtags']);
});
