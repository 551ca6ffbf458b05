import { describe, expect, test } from 'vitest';
import {
  createListing,
  createListings,
  searchListings,
} from '../../../test/factories/listings.js';
import {
  createObservationRecords,
  writeCsvFile,
} from '../../../test/factories/priceObservations.js';
import { startTestServer } from '../../../test/testServer.js';
import { addMilliseconds, MINUTE_MS } from '../../time/clock.js';
import { MAXIMUM_RESULT_COUNT } from './searchService.js';

async function startMarketplace() {
  const server = await startTestServer();
  await createListings(server, [
    {
      model: 'Grandeur',
      year: 2022,
      trimId: 'Hybrid Calligraphy',
      color: 'black',
      priceKrw: 33_000_000,
      mileageKm: 40_000,
      hashtags: ['family', 'eco'],
      plate: '12가3456',
    },
    {
      model: 'Santa Fe',
      year: 2019,
      fuel: 'diesel',
      priceKrw: 21_000_000,
      mileageKm: 90_000,
      hashtags: ['family'],
      options: ['sunroof'],
    },
    {
      model: 'GV80',
      year: 2024,
      color: 'blue',
      priceKrw: 65_000_000,
      mileageKm: 60_000,
      options: [],
    },
  ]);
  return server;
}

async function searchModels(server, query): Promise<string[]> {
  return (await searchListings(server, query)).map(({ model }) => model);
}

async function fetchAllPages(server, query): Promise<string[]> {
  const ids: string[] = [];
  let cursor;
  do {
    const { body } = await server.guest
      .get('/listings')
      .query({ ...query, cursor })
      .expect(200);
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

describe('GET /listings', () => {
  test.each([
    [{ brand: 'premium' }, ['GV80']],
    [{ models: 'Santa Fe' }, ['Santa Fe']],
    [{ models: ['Grandeur', 'GV80'] }, ['GV80', 'Grandeur']],
    [{ minYear: 2022, maxYear: 2022 }, ['Grandeur']],
    [
      { minPriceKrw: 21_000_000, maxPriceKrw: 33_000_000 },
      ['Santa Fe', 'Grandeur'],
    ],
    [{ minMileageKm: 60_000, maxMileageKm: 60_000 }, ['GV80']],
    [{ hashtags: ['family', 'eco'] }, ['Grandeur']],
    [{ query: '2022 그랜저 하이브리드' }, ['Grandeur']],
    [{ query: 'white suv' }, ['Santa Fe']],
    [{ query: '캘리그래피' }, ['Grandeur']],
    [{ query: 'diesel sunroof' }, ['Santa Fe']],
    [{ query: '12가3456' }, ['Grandeur']],
    [{ query: '#패밀리카', maxYear: 2020 }, ['Santa Fe']],
    [{ query: '%' }, []],
    [{ sort: 'newest' }, ['GV80', 'Santa Fe', 'Grandeur']],
    [{ sort: 'price_asc' }, ['Santa Fe', 'Grandeur', 'GV80']],
    [{ sort: 'price_desc' }, ['GV80', 'Grandeur', 'Santa Fe']],
    [{ sort: 'mileage_asc' }, ['Grandeur', 'GV80', 'Santa Fe']],
    [{ sort: 'year_desc' }, ['GV80', 'Grandeur', 'Santa Fe']],
  ])('%j returns %j', async (query, expectedModels) => {
    expect(await searchModels(await startMarketplace(), query)).toEqual(
      expectedModels,
    );
  });

  test('finds as accident-free only a car whose report lists no accident', async () => {
    const server = await startTestServer();
    const accident = { date: '2024-05-01', costKrw: 840_000, parts: [] };
    await createListings(server, [
      { model: 'Kona', history: { accidents: [] } },
      { model: 'Sonata', history: { accidents: [accident] } },
      { model: 'Tucson', history: null },
    ]);

    expect(await searchModels(server, { query: '무사고' })).toEqual(['Kona']);
  });

  test.each([
    { sort: 'newest' },
    { sort: 'price_asc' },
    { sort: 'year_desc', models: ['Kona', 'Sonata'] },
  ])(
    'pages through equal sort values without gaps or repeats for %j',
    async query => {
      const server = await startTestServer();
      await createListings(
        server,
        ['Kona', 'Sonata', 'Kona', 'Kona', 'Sonata'].map(model => ({
          model,
          priceKrw: 20_000_000,
        })),
      );

      const pagedIds = await fetchAllPages(server, { ...query, limit: 2 });

      expect(pagedIds).toEqual(
        (await searchListings(server, query)).map(({ id }) => id),
      );
    },
  );

  test.each([
    { cursor: 'invalid' },
    { cursor: 'price_asc.1.1' },
    { limit: 51 },
    { minYear: 'new' },
    { maxPriceKrw: '1e30' },
    { hashtags: 'unknown' },
    { query: 'a\0' },
  ])('refuses %j', async query => {
    const { guest } = await startTestServer();

    await guest.get('/listings').query(query).expect(400);
  });

  test('lists reserved cars but not sold or withdrawn ones', async () => {
    const server = await startTestServer();
    await createListings(server, [
      { state: 'reserved' },
      { state: 'sold' },
      { state: 'withdrawn' },
    ]);

    expect(await searchListings(server)).toMatchObject([{ state: 'reserved' }]);
  });

  test('shows a car as available when its reservation expires', async () => {
    const server = await startTestServer();
    await createListing(server, {
      state: 'reserved',
      reservedUntil: addMilliseconds(server.clock.now(), MINUTE_MS),
    });
    await searchListings(server);

    server.clock.advance(MINUTE_MS);

    expect(await searchListings(server)).toMatchObject([
      { state: 'available' },
    ]);
  });
});

describe('the market comparison', () => {
  test.each([
    [0.9, 'below'],
    [1.03, 'fair'],
    [1.1, 'above'],
  ])('calls %d times the market price %s', async (priceRatio, level) => {
    const server = await startTestServer();
    await createListing(server, { priceRatio });

    expect(await searchListings(server)).toMatchObject([{ market: { level } }]);
  });

  test('follows a newly trained model', async () => {
    const server = await startTestServer();
    await createListing(server);
    const [earlierListing] = await searchListings(server);

    await server.runCommand(
      'train-price-model',
      await writeCsvFile(createObservationRecords(100, { model: 'Grandeur' })),
    );

    const [listing] = await searchListings(server);
    expect(listing.market.marketPriceKrw).not.toBe(
      earlierListing.market.marketPriceKrw,
    );
  });

  test('is null for a car that the new model does not cover', async () => {
    const server = await startTestServer();
    await createListing(server, { model: 'Venue' });

    await server.runCommand(
      'train-price-model',
      await writeCsvFile(createObservationRecords(100, { model: 'Grandeur' })),
    );

    expect(await searchListings(server)).toMatchObject([
      { modelName: { ko: '베뉴' }, market: null },
    ]);
  });
});

describe('GET /listings/count', () => {
  test('counts the matches', async () => {
    const { guest } = await startMarketplace();

    await guest
      .get('/listings/count')
      .query({ query: 'suv' })
      .expect(200, { count: 2, isCapped: false });
  });

  test('stops at the cap', async () => {
    const server = await startTestServer();
    await createListing(server);
    const columns =
      'brand, model, model_name, body_type, year, fuel, color, mileage_km, price_krw, options, hashtags, photo_files, listed_at';
    await server.context.pool.query(
      `INSERT INTO listings (plate, ${columns}) SELECT '10가' || (1000 + number), ${columns} FROM listings, generate_series(1, ${MAXIMUM_RESULT_COUNT}) AS number`,
    );

    await server.guest
      .get('/listings/count')
      .expect(200, { count: MAXIMUM_RESULT_COUNT, isCapped: true });
  });
});

describe('GET /listings/filters', () => {
  test('gives the bounds of the cars on sale', async () => {
    const { guest } = await startMarketplace();

    expect((await guest.get('/listings/filters')).body.bounds).toEqual({
      year: { min: 2019, max: 2024 },
      priceKrw: { min: 21_000_000, max: 65_000_000 },
      mileageKm: { min: 40_000, max: 90_000 },
    });
  });

  test('has no bounds in an empty marketplace', async () => {
    const { guest } = await startTestServer();

    expect((await guest.get('/listings/filters')).body.bounds).toBeNull();
  });
});
