import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createImage } from '../factories/photos.js';
import { startTestServer } from '../testServer.js';
import { findViolation, operations } from './openApi.js';
import { SEED } from './seed.js';
import { buildUrl, sendRequest, type Client } from './requests.js';

const jsonOperations = operations.filter(
  ({ requestBody }) => requestBody?.content['application/json'],
);
const uploadOperation = operations.find(
  ({ operationId }) => operationId === 'uploadPhoto',
)!;
const JSON_HEADERS = { 'Content-Type': 'application/json' };

/** An appraiser passes every guard, so each request reaches the body parser. */
async function startAsAppraiser(): Promise<Client> {
  const server = await startTestServer();
  return (await server.signIn({ role: 'appraiser' })).client;
}

test.each([
  ['truncated JSON', 400, JSON_HEADERS, '{"name":'],
  ['JSON null', 400, JSON_HEADERS, 'null'],
  ['a JSON array', 400, JSON_HEADERS, '[]'],
  ['deep nesting', 400, JSON_HEADERS, '['.repeat(30_000) + ']'.repeat(30_000)],
  ['plain text', 400, { 'Content-Type': 'text/plain' }, '{}'],
  ['a form', 400, { 'Content-Type': 'multipart/form-data' }, 'a=1'],
  [
    'an unknown charset',
    400,
    { 'Content-Type': 'application/json; charset=constructor' },
    '{}',
  ],
  ['invalid gzip', 400, { ...JSON_HEADERS, 'Content-Encoding': 'gzip' }, '{}'],
  ['over 64 KB', 413, JSON_HEADERS, `{"a":"${'a'.repeat(64 * 1024)}"}`],
])(
  'every JSON operation answers %s with status %i',
  async (_, status, headers, payload) => {
    const client = await startAsAppraiser();
    for (const operation of jsonOperations) {
      const url = buildUrl(operation, { params: { id: randomUUID() } });
      const response = await client[operation.method](url)
        .set(headers)
        .send(payload);

      expect(response.status, operation.operationId).toBe(status);
      expect(findViolation(operation, response)).toBeNull();
    }
  },
);

test.each(['jpeg', 'png', 'webp'] as const)(
  'refuses a %s image that is cut at any length',
  async format => {
    const client = await startAsAppraiser();
    const image = await createImage({ width: 400, height: 300 })
      .toFormat(format)
      .toBuffer();
    // The last bytes are an end marker, without which the pixels are still complete.
    const maximumLength = image.length - 20;

    await fc.assert(
      fc.asyncProperty(fc.nat(maximumLength), async length => {
        const response = await sendRequest(client, uploadOperation, {
          file: image.subarray(0, length),
        });

        expect(response.body.code).toBe('photo_unreadable');
      }),
      { seed: SEED, numRuns: 20, examples: [[0], [maximumLength]] },
    );
  },
);

test('keeps to the upload contract for an image with a corrupt byte', async () => {
  const client = await startAsAppraiser();
  const image = await createImage().jpeg().toBuffer();

  await fc.assert(
    fc.asyncProperty(
      fc.nat(image.length - 1),
      fc.nat(255),
      async (offset, byte) => {
        const file = Buffer.from(image).fill(byte, offset, offset + 1);
        const response = await sendRequest(client, uploadOperation, { file });

        expect(findViolation(uploadOperation, response)).toBeNull();
      },
    ),
    { seed: SEED, numRuns: 40 },
  );
});

test.each([
  ['JSON', 'application/json', '{}'],
  ['a form without a boundary', 'multipart/form-data', 'a'],
  [
    'a form that ends inside its file',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
  ],
])('refuses %s as an upload', async (_, contentType, payload) => {
  const client = await startAsAppraiser();

  const response = await client
    .post('/photos')
    .set('Content-Type', contentType)
    .send(payload);

  expect(response.body.code).toBe('photo_unreadable');
});
