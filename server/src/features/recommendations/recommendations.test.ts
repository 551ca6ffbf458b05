import { describe, expect, test } from 'vitest';
import { createEstimate } from '../../../test/factories/estimates.js';
import {
  createListing,
  createListings,
} from '../../../test/factories/listings.js';
import { startTestServer } from '../../../test/testServer.js';
import { addMilliseconds, DAY_MS } from '../../time/clock.js';
import { setListingState } from '../listings/service.js';
import { CANDIDATE_CACHE_TTL_MS } from './service.js';

async function fetchRecommendations(client) {
  return (await client.get('/recommendations').expect(200)).body;
}

async function fetchModels(client): Promise<string[]> {
  return (await fetchRecommendations(client)).items.map(
    item => item.listing.model,
  );
}

/** In order of popularity: Grandeur, Avante, Palisade. The sold cars serve as a member's history. */
async function startMarketplace() {
  const server = await startTestServer();
  const [grandeur, , , soldPalisade, soldAvante] = await createListings(
    server,
    [
      { model: 'Grandeur', priceKrw: 30_000_000, viewCount: 30 },
      { model: 'Avante', priceKrw: 18_000_000, viewCount: 20 },
      {
        model: 'Palisade',
        priceKrw: 35_000_000,
        viewCount: 10,
        hashtags: ['camping'],
      },
      { model: 'Palisade', priceKrw: 34_000_000, state: 'sold' },
      { model: 'Avante', priceKrw: 17_000_000, state: 'sold' },
    ],
  );
  return {
    server,
    grandeur,
    soldPalisade,
    soldAvante,
    ...(await server.signIn()),
  };
}

function viewListing(client, { id }) {
  return client.post(`/listings/${id}/views`).send({}).expect(204);
}

function savePreferences(client, preferences) {
  return client
    .put('/me/preferences')
    .send({ budgetKrw: null, hashtags: [], ...preferences })
    .expect(200);
}

describe('for a guest', () => {
  test('lists the popular cars', async () => {
    const { server } = await startMarketplace();

    expect(await fetchRecommendations(server.guest)).toMatchObject({
      isPersonalized: false,
      items: ['Grandeur', 'Avante', 'Palisade'].map(model => ({
        listing: { model },
        reason: { type: 'popular' },
      })),
    });
  });

  test('ranks by views per day on sale', async () => {
    const server = await startTestServer();
    await createListings(server, [
      { model: 'Kona', viewCount: 50 },
      {
        model: 'Sonata',
        viewCount: 100,
        listedAt: addMilliseconds(server.clock.now(), -90 * DAY_MS),
      },
    ]);

    expect(await fetchModels(server.guest)).toEqual(['Kona', 'Sonata']);
  });

  test('does not call a car without views popular', async () => {
    const server = await startTestServer();
    await createListing(server);

    expect((await fetchRecommendations(server.guest)).items[0].reason).toEqual({
      type: 'new_arrival',
    });
  });

  test('is empty in an empty marketplace', async () => {
    const { guest } = await startTestServer();

    expect(await fetchModels(guest)).toEqual([]);
  });

  test('puts a fourth car of one model after the other models', async () => {
    const server = await startTestServer();
    await createListings(server, [
      ...Array(4).fill({ model: 'Kona', viewCount: 50 }),
      { model: 'Sonata' },
    ]);

    expect(await fetchModels(server.guest)).toEqual([
      'Kona',
      'Kona',
      'Kona',
      'Sonata',
      'Kona',
    ]);
  });

  test('drops a car as soon as it is sold', async () => {
    const { server, grandeur } = await startMarketplace();
    await fetchModels(server.guest);

    await setListingState(server.context.pool, grandeur.id, { state: 'sold' });

    expect(await fetchModels(server.guest)).toEqual(['Avante', 'Palisade']);
  });

  test('includes a new car once the candidate cache expires', async () => {
    const { server } = await startMarketplace();
    await fetchModels(server.guest);
    await createListing(server, { model: 'Kona' });

    server.clock.advance(CANDIDATE_CACHE_TTL_MS);

    expect(await fetchModels(server.guest)).toContain('Kona');
  });
});

describe('for a member', () => {
  test('gives different histories different orders', async () => {
    const { server, client, soldPalisade, soldAvante } =
      await startMarketplace();
    const { client: otherClient } = await server.signIn();

    await viewListing(client, soldPalisade);
    await viewListing(otherClient, soldAvante);

    expect([await fetchModels(client), await fetchModels(otherClient)]).toEqual(
      [
        ['Palisade', 'Grandeur', 'Avante'],
        ['Avante', 'Grandeur', 'Palisade'],
      ],
    );
  });

  test('names the viewed model as the reason', async () => {
    const { client, soldPalisade } = await startMarketplace();

    await viewListing(client, soldPalisade);

    expect((await fetchRecommendations(client)).items[0].reason).toEqual({
      type: 'similar_to_viewed',
      modelName: { en: 'Palisade', ko: '팰리세이드' },
    });
  });

  test('weighs a favorite above a view', async () => {
    const { client, soldPalisade, soldAvante } = await startMarketplace();
    await viewListing(client, soldAvante);

    await client.put(`/favorites/${soldPalisade.id}`).expect(204);

    expect((await fetchRecommendations(client)).items[0]).toMatchObject({
      listing: { model: 'Palisade' },
      reason: { type: 'similar_to_favorite' },
    });
  });

  test('puts a car that the member has already seen last', async () => {
    const { client, grandeur } = await startMarketplace();

    await viewListing(client, grandeur);

    expect((await fetchModels(client)).at(-1)).toBe('Grandeur');
  });

  test('prefers the body type of an owned car', async () => {
    const { server, client, user } = await startMarketplace();

    await createEstimate(server.context, user.id, { model: 'Santa Fe' });

    expect((await fetchRecommendations(client)).items[0]).toMatchObject({
      listing: { model: 'Palisade' },
      reason: { type: 'similar_to_owned', modelName: { en: 'Santa Fe' } },
    });
  });

  test('prefers a chosen hashtag', async () => {
    const { client } = await startMarketplace();

    await savePreferences(client, { hashtags: ['camping'] });

    expect((await fetchRecommendations(client)).items[0]).toMatchObject({
      listing: { model: 'Palisade' },
      reason: { type: 'hashtag', hashtagName: { en: 'Camping' } },
    });
  });

  test('stays within the budget', async () => {
    const { client } = await startMarketplace();

    await savePreferences(client, { budgetKrw: 20_000_000 });

    expect((await fetchRecommendations(client)).items).toMatchObject([
      {
        listing: { model: 'Avante' },
        reason: { type: 'within_budget', budgetKrw: 20_000_000 },
      },
    ]);
  });

  test('falls back to popular cars when none is within the budget', async () => {
    const { client } = await startMarketplace();

    await savePreferences(client, { budgetKrw: 5_000_000 });

    expect(
      (await fetchRecommendations(client)).items.map(item => item.reason.type),
    ).toEqual(Array(3).fill('popular'));
  });

  test('forgets an erased viewing history', async () => {
    const { client, soldPalisade } = await startMarketplace();
    await viewListing(client, soldPalisade);

    await client.delete('/me/recent-views').expect(204);

    expect((await fetchRecommendations(client)).isPersonalized).toBe(false);
  });
});
