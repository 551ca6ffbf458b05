import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../time/clock.js';

const CAR = { model: 'Grandeur', year: 2021 };

function requestMarketPrice({ guest }, query = {}) {
  return guest.get('/insights/market-price').query(query);
}

async function fetchMarketPrice(server, query = CAR) {
  return (await requestMarketPrice(server, query).expect(200)).body;
}

async function fetchTrimList({ guest }, car = CAR) {
  return (await guest.get('/catalog/trims').query(car).expect(200)).body;
}

test.each([
  ['a trim', trimList => trimList.trims[0]],
  ['an unknown trim', trimList => trimList],
])(
  'agrees with the estimate for %s with the preselected options',
  async (_description, selectTrim) => {
    const server = await startTestServer();
    const { client } = await server.signIn();
    const { trimId, usualOptions } = selectTrim(await fetchTrimList(server));
    const { body: estimate } = await client
      .post('/vehicles/manual')
      .send({ ...CAR, trimId, mileage: '45000', options: usualOptions })
      .expect(201);

    const marketPrice = await fetchMarketPrice(server, { ...CAR, trimId });

    expect(marketPrice).toMatchObject({
      sampleCount: estimate.listingCount,
      dataMonth: estimate.dataMonth,
      points: expect.arrayContaining([
        expect.objectContaining({
          mileageKm: 45_000,
          typicalKrw: estimate.baseKrw,
          estimateLowKrw: estimate.lowKrw,
          estimateHighKrw: estimate.highKrw,
        }),
      ]),
    });
  },
);

test("spans more than the estimate's range", async () => {
  const server = await startTestServer();

  const { points } = await fetchMarketPrice(server);

  for (const point of points) {
    expect(point.lowKrw).toBeLessThan(point.estimateLowKrw);
    expect(point.highKrw).toBeGreaterThan(point.estimateHighKrw);
  }
});

test('never rises with mileage', async () => {
  const server = await startTestServer();

  const { points } = await fetchMarketPrice(server);

  for (const field of ['lowKrw', 'typicalKrw', 'highKrw']) {
    const prices = points.map(point => point[field]);
    expect(prices).toEqual(prices.toSorted((left, right) => right - left));
  }
});

test('has a point at the default mileage of every model year', async () => {
  const server = await startTestServer();
  const { models } = (await server.guest.get('/catalog')).body;

  for (const year of models.find(({ model }) => model === CAR.model).years) {
    const marketPrice = await fetchMarketPrice(server, { ...CAR, year });

    expect(marketPrice.points.map(point => point.mileageKm)).toContain(
      marketPrice.defaultMileageKm,
    );
  }
});

test('follows the date instead of a cached band', async () => {
  const server = await startTestServer();
  const earlierBand = await fetchMarketPrice(server);

  server.clock.advance(90 * DAY_MS);

  const laterBand = await fetchMarketPrice(server);
  expect(laterBand.points[0].typicalKrw).toBeLessThan(
    earlierBand.points[0].typicalKrw,
  );
});

test('defaults to a well-sampled model and year', async () => {
  const server = await startTestServer();

  expect(await fetchMarketPrice(server, {})).toMatchObject({
    trim: null,
    isDataThin: false,
  });
});

test('marks a trim with fewer than 10 listings as thin', async () => {
  const server = await startTestServer();
  const { trims } = await fetchTrimList(server);
  const { trimId } = trims.find(trim => trim.sampleCount < 10);

  const marketPrice = await fetchMarketPrice(server, { ...CAR, trimId });

  expect(marketPrice.isDataThin).toBe(true);
});

test('marks a year without listings as inferred and thin', async () => {
  const server = await startTestServer();

  expect(
    await fetchMarketPrice(server, { model: 'GV60', year: 2024 }),
  ).toMatchObject({ isYearInferred: true, isDataThin: true });
});

test('prices an unknown trim by model and year', async () => {
  const server = await startTestServer();

  expect(await fetchMarketPrice(server, { ...CAR, trimId: 'x' })).toEqual(
    await fetchMarketPrice(server),
  );
});

test.each([{ model: 'Pony' }, { ...CAR, year: 1999 }])(
  'refuses %o as outside the catalog',
  async query => {
    const server = await startTestServer();

    const { body } = await requestMarketPrice(server, query).expect(422);

    expect(body.code).toBe('outside_catalog');
  },
);

test('rejects a year that is not a number', async () => {
  const server = await startTestServer();

  await requestMarketPrice(server, { ...CAR, year: 'new' }).expect(400);
});
