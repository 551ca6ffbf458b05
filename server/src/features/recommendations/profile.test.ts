import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createListing,
  createListings,
} from '../../../test/factories/listings.js';
import {
  fetchTrends,
  getValuesByModel,
} from '../../../test/factories/trends.js';
import { startTestServer } from '../../../test/testServer.js';
import { MAXIMUM_RECENT_VIEW_COUNT } from './profileService.js';
import { selectSignals } from './queries.js';

describe('preferences', () => {
  test('are empty for a new member', async () => {
    const { client } = await (await startTestServer()).signIn();

    await client
      .get('/me/preferences')
      .expect(200, { budgetKrw: null, hashtags: [] });
  });

  test('are replaced by each save', async () => {
    const { client } = await (await startTestServer()).signIn();
    const preferences = { budgetKrw: null, hashtags: ['eco'] };
    await client
      .put('/me/preferences')
      .send({ budgetKrw: 30_000_000, hashtags: ['family'] })
      .expect(200);

    await client.put('/me/preferences').send(preferences).expect(200);

    await client.get('/me/preferences').expect(200, preferences);
  });

  test.each([
    { budgetKrw: 3000, hashtags: [] },
    { budgetKrw: null, hashtags: ['unknown'] },
  ])('refuse %j', async preferences => {
    const { client } = await (await startTestServer()).signIn();

    await client.put('/me/preferences').send(preferences).expect(400);
  });
});

describe('views', () => {
  test('count once per guest installation in the trends', async () => {
    const server = await startTestServer();
    const { id } = await createListing(server, { model: 'Kona' });
    const [firstId, secondId] = [randomUUID(), randomUUID()];

    for (const installationId of [firstId, firstId, secondId]) {
      await server.guest
        .post(`/listings/${id}/views`)
        .send({ installationId })
        .expect(204);
    }

    expect(
      getValuesByModel(await fetchTrends(server, { metric: 'views' })),
    ).toEqual({ Kona: 2 });
  });

  test('make a car popular', async () => {
    const server = await startTestServer();
    const [viewedListing] = await createListings(server, [{}, {}]);

    await server.guest
      .post(`/listings/${viewedListing.id}/views`)
      .send({})
      .expect(204);

    const { body } = await server.guest.get('/recommendations');
    expect(body.items[0]).toMatchObject({
      listing: { id: viewedListing.id },
      reason: { type: 'popular' },
    });
  });

  test("keep only a member's latest distinct cars", async () => {
    const server = await startTestServer();
    const { client, user } = await server.signIn();
    const ids = (
      await createListings(
        server,
        Array(MAXIMUM_RECENT_VIEW_COUNT + 1).fill({}),
      )
    ).map(({ id }) => id);

    for (const id of [...ids, ids.at(-1)]) {
      await client.post(`/listings/${id}/views`).send({}).expect(204);
    }

    const { viewedCars } = await selectSignals(server.context.pool, user.id);
    expect(viewedCars.map(({ id }) => id)).toEqual(ids.slice(1).reverse());
  });

  test('of an unknown listing return 404', async () => {
    const { guest } = await startTestServer();

    await guest.post(`/listings/${randomUUID()}/views`).send({}).expect(404);
  });
});
