import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import {
  importManifest,
  MANIFEST,
  writeManifest,
} from '../../../test/factories/listingManifests.js';
import {
  createListing,
  fetchListing,
  searchListings,
} from '../../../test/factories/listings.js';
import { startTestServer } from '../../../test/testServer.js';
import { listItemCodes } from './checklist.js';

const { plate, diagnosis, sensory } = MANIFEST;

describe('import-listing', () => {
  test('puts the car on sale', async () => {
    const server = await startTestServer();

    await importManifest(server);

    const [{ id }] = await searchListings(server);
    expect(await fetchListing(server.guest, id)).toMatchObject({
      plate,
      model: 'Grandeur',
      trimName: { ko: '하이브리드 캘리그래피' },
      priceKrw: 33_500_000,
      state: 'available',
      diagnosis: {
        passedCount: 271,
        itemTotal: 272,
        inspectedOn: '2027-03-08',
      },
      sensory: { tireTreadMm: sensory.tireTreadMm, engineNoiseDb: 38.5 },
    });
  });

  test('accepts a result for every item without otherItems', async () => {
    const server = await startTestServer();
    const items = Object.fromEntries(
      listItemCodes('main', 'hybrid').map(code => [code, 'pass']),
    );

    expect(
      await importManifest(server, {
        diagnosis: { inspectedOn: '2027-03-08', items },
      }),
    ).toContain('272/272 passed');
  });

  test('accepts a byte order mark', async () => {
    const server = await startTestServer();
    const manifestPath = await writeManifest(
      server,
      `\uFEFF${JSON.stringify(MANIFEST)}`,
    );

    expect(await server.runCommand('import-listing', manifestPath)).toContain(
      'Created',
    );
  });

  test('updates the listing of the same plate', async () => {
    const server = await startTestServer();
    await importManifest(server);
    const [{ id }] = await searchListings(server);

    await importManifest(server, {
      plate: '123 가 4567',
      priceKrw: 31_000_000,
    });

    expect(await searchListings(server)).toMatchObject([
      { id, priceKrw: 31_000_000 },
    ]);
  });

  test('replaces the diagnosis when the brand is corrected', async () => {
    const server = await startTestServer();
    await importManifest(server);

    expect(
      await importManifest(server, {
        model: 'G80',
        trim: undefined,
        fuel: 'gasoline',
      }),
    ).toContain('286/287 passed');
  });

  test('creates one listing from parallel imports', async () => {
    const server = await startTestServer();

    await Promise.all([importManifest(server), importManifest(server)]);

    expect(await searchListings(server)).toHaveLength(1);
  });

  test.each([
    [{ plate: 'ABC' }, 'plate: Enter a valid plate number.'],
    [{ model: 'Sorento' }, 'model: "Sorento" is not in the catalog'],
    [{ year: 1999 }, 'year: 1999 is not a catalog year'],
    [{ fuel: 'diesel' }, 'trim: "Hybrid Calligraphy" is not a diesel trim'],
    [{ priceKrw: 3350 }, 'priceKrw: Too small'],
    [{ options: ['jetpack'] }, 'options: unknown jetpack'],
    [{ colour: 'black' }, 'Unrecognized key: "colour"'],
    [{ diagnosis: undefined }, 'diagnosis: Invalid input'],
    [
      { diagnosis: { ...diagnosis, otherItems: undefined } },
      '271 of 272 items have no result',
    ],
    [
      { diagnosis: { ...diagnosis, items: { charging_port: 'pass' } } },
      'not on the main hybrid checklist: charging_port',
    ],
    [
      { diagnosis: { ...diagnosis, inspectedOn: '2027-03-11' } },
      'diagnosis.inspectedOn: 2027-03-11 is in the future',
    ],
    [{ photos: ['missing.jpg'] }, 'photos.0: "missing.jpg": ENOENT'],
    [{ photos: ['front.png', 'engine.wav'] }, 'photos.1: "engine.wav"'],
    [
      { sensory: { ...sensory, engineAudio: 'front.png' } },
      'Expected WAV, MP3 or M4A',
    ],
  ])('names the cause for %j', async (overrides, expectedMessage) => {
    await expect(
      importManifest(await startTestServer(), overrides),
    ).rejects.toThrow(expectedMessage);
  });

  test('names broken JSON', async () => {
    const server = await startTestServer();

    await expect(
      server.runCommand('import-listing', await writeManifest(server, '{')),
    ).rejects.toThrow('expected UTF-8 JSON');
  });

  test('stores no file when a later photo is invalid', async () => {
    const server = await startTestServer();

    await expect(
      importManifest(server, { photos: ['front.png', 'missing.jpg'] }),
    ).rejects.toThrow();

    expect(await readdir(server.mediaDirectory)).not.toContain('listings');
  });

  test.each(['reserved', 'sold'])('refuses a %s car', async state => {
    const server = await startTestServer();
    await createListing(server, { plate, state });

    await expect(importManifest(server)).rejects.toThrow(
      `${plate} is ${state}`,
    );
  });

  test('with --relist leaves the sold listing as it was', async () => {
    const server = await startTestServer();
    const { id, priceKrw } = await createListing(server, {
      plate,
      state: 'sold',
    });

    await importManifest(server, {}, '--relist');

    expect(await fetchListing(server.guest, id)).toMatchObject({
      state: 'sold',
      priceKrw,
    });
  });

  test('restores a withdrawn car', async () => {
    const server = await startTestServer();
    const { id } = await createListing(server, { plate, state: 'withdrawn' });

    await importManifest(server);

    expect(await searchListings(server)).toMatchObject([
      { id, state: 'available' },
    ]);
  });
});

describe('withdraw-listing', () => {
  test('hides the car', async () => {
    const server = await startTestServer();
    const { id } = await createListing(server, { plate });

    await server.runCommand('withdraw-listing', plate);

    await server.guest.get(`/listings/${id}`).expect(404);
  });

  test('refuses a reserved car', async () => {
    const server = await startTestServer();
    await createListing(server, { plate, state: 'reserved' });

    await expect(server.runCommand('withdraw-listing', plate)).rejects.toThrow(
      'is reserved',
    );
  });

  test('refuses an unknown plate', async () => {
    const server = await startTestServer();

    await expect(server.runCommand('withdraw-listing', plate)).rejects.toThrow(
      'No listing',
    );
  });
});

test('print-checklist prints one line per item', async () => {
  const server = await startTestServer();

  const output = await server.runCommand(
    'print-checklist',
    '--brand',
    'premium',
    '--fuel',
    'electric',
  );

  expect(output.split('\n')).toHaveLength(287);
});
