import { describe, expect, test } from 'vitest';
import { FAKE_VEHICLE } from '../../../dev/fakes/connectedCar.js';
import { linkConnectedCar } from '../../../dev/linkConnectedCar.js';
import { startTestServer } from '../../../test/testServer.js';

async function signInLinkedSeller() {
  const { signIn, context } = await startTestServer();
  const { user, client } = await signIn();
  await linkConnectedCar(context, user.id);
  const maker = context.connectedCarService;
  return {
    client,
    maker,
    postPlate: (plate = FAKE_VEHICLE.plate) =>
      client.post('/vehicles/by-plate').send({ plate }),
    changeRecord(changes) {
      maker.getVehicle = async () => ({ ...FAKE_VEHICLE, ...changes });
    },
    getLink: async () => (await client.get('/me/connected-car')).body.link,
  };
}

describe('POST /vehicles/by-plate', () => {
  test("prices the linked car from the maker's record", async () => {
    const { postPlate } = await signInLinkedSeller();

    const { body } = await postPlate(' １２ 가 3456 ').expect(201);

    expect(body.vehicle).toMatchObject({
      plate: '12가3456',
      model: 'Grandeur',
      year: 2021,
      trimName: { en: FAKE_VEHICLE.trim },
      mileageKm: FAKE_VEHICLE.mileageKm,
      source: 'connected',
    });
  });

  test('refuses a malformed plate', async () => {
    const { postPlate } = await signInLinkedSeller();

    const { body } = await postPlate('ABC').expect(400);

    expect(body.fieldErrors).toEqual({ plate: 'Enter a valid plate number.' });
  });

  test("refuses a plate that is not the linked car's", async () => {
    const { postPlate } = await signInLinkedSeller();

    expect((await postPlate('34나5678')).body.code).toBe('plate_not_linked');
  });

  test('asks an unlinked user to link', async () => {
    const { client, postPlate } = await signInLinkedSeller();
    await client.delete('/me/connected-car');

    expect((await postPlate()).body.message).toBe(
      'Link your connected car to price by plate',
    );
  });

  test('reports an expired token', async () => {
    const { maker, postPlate } = await signInLinkedSeller();
    maker.expireLatestToken();

    expect((await postPlate()).body.message).toBe(
      'Connected car link unavailable.',
    );
  });

  test('marks the link as expired when the maker refuses its token', async () => {
    const { maker, postPlate, getLink } = await signInLinkedSeller();
    maker.expireLatestToken();

    await postPlate();

    expect((await getLink()).isExpired).toBe(true);
  });

  test('keeps the link through an outage of the maker', async () => {
    const { maker, postPlate, getLink } = await signInLinkedSeller();
    maker.getVehicle = () => Promise.reject(new Error('ECONNRESET'));

    await postPlate().expect(503);

    expect((await getLink()).isExpired).toBe(false);
  });

  test("updates the link when the car's plate has changed", async () => {
    const { changeRecord, postPlate, getLink } = await signInLinkedSeller();
    changeRecord({ plate: '123하 4567' });

    await postPlate();

    expect((await getLink()).plate).toBe('123하4567');
  });

  test('prices an unknown trim from the model and year', async () => {
    const { changeRecord, postPlate } = await signInLinkedSeller();
    changeRecord({ trim: 'Unknown edition' });

    expect((await postPlate().expect(201)).body.vehicle.trimId).toBeNull();
  });

  test('gives no price for a linked car outside the catalog', async () => {
    const { changeRecord, postPlate } = await signInLinkedSeller();
    changeRecord({ model: 'Pony' });

    expect((await postPlate()).body.code).toBe('outside_catalog');
  });
});

test("a repeated estimate of a connected car uses the maker's current mileage", async () => {
  const { client, changeRecord, postPlate } = await signInLinkedSeller();
  const { vehicle } = (await postPlate()).body;
  changeRecord({ mileageKm: 60_000 });

  const { body } = await client.post(`/me/vehicles/${vehicle.id}/estimates`);

  expect(body.vehicle).toEqual({ ...vehicle, mileageKm: 60_000 });
});
