import { describe, expect, test } from 'vitest';
import { createEstimate } from '../../../test/factories/estimates.js';
import { startTestServer } from '../../../test/testServer.js';

describe('GET /estimates/{id}', () => {
  test("responds 404 to another user's estimate", async () => {
    const { signIn, context } = await startTestServer();
    const estimate = await createEstimate(context, (await signIn()).user.id);
    const { client } = await signIn();

    await client.get(`/estimates/${estimate.id}`).expect(404);
  });

  test('keeps the car as priced after its plate is entered with other details', async () => {
    const { signIn, context } = await startTestServer();
    const { user, client } = await signIn();
    const plate = '34나5678';
    const estimate = await createEstimate(context, user.id, { plate });
    await createEstimate(context, user.id, { plate, year: 2018, mileageKm: 1 });

    const { body } = await client.get(`/estimates/${estimate.id}`);

    expect(body.vehicle).toEqual(estimate.vehicle);
  });
});
