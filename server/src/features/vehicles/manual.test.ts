import { describe, expect, test } from 'vitest';
import { createEstimate } from '../../../test/factories/estimates.js';
import { startTestServer } from '../../../test/testServer.js';

function postCar(client, overrides = {}) {
  return client.post('/vehicles/manual').send({
    model: 'Santa Fe',
    year: 2022,
    mileage: '45,000',
    options: ['sunroof', 'navigation'],
    ...overrides,
  });
}

async function signInSeller() {
  const server = await startTestServer();
  const { user, client } = await server.signIn();
  const listEstimateIds = async () =>
    (await client.get('/me/vehicles')).body.latestEstimates.map(({ id }) => id);
  return { ...server, user, client, listEstimateIds };
}

describe('POST /vehicles/manual', () => {
  test('returns lines that add up to the base', async () => {
    const { client } = await signInSeller();

    const { body } = await postCar(client).expect(201);

    const [firstLine, secondLine] = body.optionLines;
    expect(body.modelValueKrw + firstLine.valueKrw + secondLine.valueKrw).toBe(
      body.baseKrw,
    );
  });

  test('stores each known option once', async () => {
    const { client } = await signInSeller();

    const { body } = await postCar(client, {
      options: ['sunroof', 'sunroof', 'wings'],
    });

    expect(body.vehicle.options).toEqual(['sunroof']);
  });

  test.each(['-1', '4.5', '9999999'])(
    'gives the allowed range for mileage %s',
    async mileage => {
      const { client } = await signInSeller();

      const { body } = await postCar(client, { mileage });

      expect(body.fieldErrors).toEqual({
        mileage: 'Enter a mileage from 0 to 500,000 km.',
      });
    },
  );

  test('gives no price for a year outside the catalog', async () => {
    const { client } = await signInSeller();

    const { body } = await postCar(client, { year: 1999 });

    expect(body.code).toBe('outside_catalog');
  });

  test('reuses one vehicle for a plate under parallel requests', async () => {
    const { client } = await signInSeller();

    const responses = await Promise.all(
      ['34나5678', '34 나 5678', '３４나5678'].map(plate =>
        postCar(client, { plate }).expect(201),
      ),
    );

    expect(new Set(responses.map(({ body }) => body.vehicle.id)).size).toBe(1);
  });

  test('reuses one vehicle for the same model and year without a plate', async () => {
    const { client } = await signInSeller();
    const first = await postCar(client);

    const second = await postCar(client, { model: '싼타페', mileage: '50000' });

    expect(second.body.vehicle.id).toBe(first.body.vehicle.id);
  });

  test('gives another user their own vehicle for the same plate', async () => {
    const { client, signIn } = await signInSeller();
    const first = await postCar(client, { plate: '34나5678' });

    const second = await postCar((await signIn()).client, {
      plate: '34나5678',
    });

    expect(second.body.vehicle.id).not.toBe(first.body.vehicle.id);
  });
});

test.each([
  [9, true],
  [10, false],
])(
  'an estimate from %i listings has isDataThin %s',
  async (listingCount, expected) => {
    const { client, context, user } = await signInSeller();
    const { id } = await createEstimate(context, user.id, {}, { listingCount });

    const { body } = await client.get(`/estimates/${id}`);

    expect(body.isDataThin).toBe(expected);
  },
);

describe('/me/vehicles', () => {
  test('lists the latest estimate of each car, the most recent first', async () => {
    const { client, listEstimateIds } = await signInSeller();
    const { vehicle } = (await postCar(client)).body;
    const otherCar = await postCar(client, { model: 'Avante' });

    const repeated = await client.post(`/me/vehicles/${vehicle.id}/estimates`);

    expect(await listEstimateIds()).toEqual([
      repeated.body.id,
      otherCar.body.id,
    ]);
  });

  test('omits a removed car', async () => {
    const { client, listEstimateIds } = await signInSeller();
    const { vehicle } = (await postCar(client)).body;

    await client.delete(`/me/vehicles/${vehicle.id}`).expect(204);

    expect(await listEstimateIds()).toEqual([]);
  });

  test('lists a removed car that is priced again', async () => {
    const { client, listEstimateIds } = await signInSeller();
    const { vehicle } = (await postCar(client)).body;
    await client.delete(`/me/vehicles/${vehicle.id}`);

    const { body } = await postCar(client);

    expect(await listEstimateIds()).toEqual([body.id]);
  });

  test.each([
    ['post', '/estimates'],
    ['delete', ''],
  ])("responds 404 to %s on another user's car", async (method, suffix) => {
    const { client, signIn } = await signInSeller();
    const { vehicle } = (await postCar((await signIn()).client)).body;

    await client[method](`/me/vehicles/${vehicle.id}${suffix}`).expect(404);
  });
});
