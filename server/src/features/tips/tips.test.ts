import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../time/clock.js';
import { MAXIMUM_TIP_COUNT } from './service.js';

async function fetchTips({ guest }) {
  return (await guest.get('/tips').expect(200)).body.items;
}

async function publishTip(
  server,
  {
    slug = 'winter',
    en = '# Winter\nPrepare early.\nCheck the battery.',
    ko = '# 겨울\n미리 준비해요.\n배터리를 확인해요.',
  } = {},
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tip-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'en.md'), en);
  await writeFile(path.join(directory, 'ko.md'), ko);
  return server.runCommand(
    'publish-tip',
    slug,
    `--en=${directory}/en.md`,
    `--ko=${directory}/ko.md`,
    '--topic=buying',
    '--cover=tire',
    '--action=browseCars',
  );
}

test('lists at least eight tips in a database without a seed', async () => {
  const server = await startTestServer();

  expect((await fetchTips(server)).length).toBeGreaterThanOrEqual(8);
});

test('gives every shipped tip the same structure in both languages', async () => {
  const server = await startTestServer();

  for (const { slug, blocks } of await fetchTips(server)) {
    expect(
      blocks.ko.map(block => block.type),
      slug,
    ).toEqual(blocks.en.map(block => block.type));
  }
});

test('lists a published tip first', async () => {
  const server = await startTestServer();
  await fetchTips(server);

  await publishTip(server);

  expect((await fetchTips(server))[0]).toMatchObject({
    slug: 'winter',
    title: { en: 'Winter', ko: '겨울' },
    summary: { en: 'Prepare early.', ko: '미리 준비해요.' },
    readingMinutes: { en: 1, ko: 1 },
  });
});

test('parses each block type from a file with a BOM and CRLF', async () => {
  const server = await startTestServer();

  await publishTip(server, {
    en: '\uFEFF# Title\r\n\r\nSummary\r\n## A\r\nB\r\n\r\n- C\r\n2. D\r\n> E\r\n',
  });

  expect((await fetchTips(server))[0].blocks.en).toEqual([
    { type: 'heading', text: 'A' },
    { type: 'paragraph', text: 'B' },
    { type: 'bullet', text: 'C' },
    { type: 'step', text: 'D', stepNumber: 2 },
    { type: 'callout', text: 'E' },
  ]);
});

test('replaces the text of a repeated slug and keeps its date', async () => {
  const server = await startTestServer();
  await publishTip(server);
  const [firstVersion, ...otherTips] = await fetchTips(server);
  server.clock.advance(DAY_MS);

  await publishTip(server, { en: '# Snow\nSummary\nBody' });

  expect(await fetchTips(server)).toMatchObject([
    { title: { en: 'Snow' }, publishedAt: firstVersion.publishedAt },
    ...otherTips,
  ]);
});

test.each([
  ['no title', 'Summary\nBody', 'ko.md: expected "# Title"'],
  ['no body', '# Title\nSummary', 'expected a summary line and a body'],
  ['bold text', '# Title\nSummary\nA **B**', 'unsupported Markdown'],
  ['a long body', `# T\nS\n${'a'.repeat(4001)}`, 'the maximum is 4000'],
  ['EUC-KR bytes', Buffer.from([0x23, 0x20, 0xb0, 0xa1]), 'expected UTF-8'],
])('refuses a file with %s', async (_description, ko, expectedMessage) => {
  const server = await startTestServer();

  await expect(publishTip(server, { ko })).rejects.toThrow(expectedMessage);
});

test('refuses a slug with a space', async () => {
  const server = await startTestServer();

  await expect(publishTip(server, { slug: 'a b' })).rejects.toThrow(
    'lowercase letters',
  );
});

test('refuses a tip beyond the maximum count', async () => {
  const server = await startTestServer();
  const shippedCount = (await fetchTips(server)).length;
  for (let index = shippedCount; index < MAXIMUM_TIP_COUNT; index++) {
    await publishTip(server, { slug: `tip-${index}` });
  }

  await expect(publishTip(server)).rejects.toThrow('run remove-tip first');
});

test('stops listing a removed tip', async () => {
  const server = await startTestServer();
  const [{ slug }, ...otherTips] = await fetchTips(server);

  await server.runCommand('remove-tip', slug);

  expect(await fetchTips(server)).toEqual(otherTips);
});

test('refuses to remove an unknown slug', async () => {
  const server = await startTestServer();

  await expect(server.runCommand('remove-tip', 'none')).rejects.toThrow(
    'No tip has the slug "none"',
  );
});
