import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createListing,
  createListings,
} from '../../../test/factories/listings.js';
import { startTestServer } from '../../../test/testServer.js';
import { MAXIMUM_FAVORITE_COUNT } from './service.js';

async function fetchFavorites(client) {
  return (await client.get('/favorites').expect(200)).body.items;
}

async function startWithFavorite() {
  const server = await startTestServer();
  const { client } = await server.signIn();
  const listing = await createListing(server);
  await client.put(`/favorites/${listing.id}`).expect(204);
  return { server, client, listing };
}

test('lists the latest favorite first', async () => {
  const { server, client, listing } = await startWithFavorite();
  const { id } = await createListing(server);

  await client.put(`/favorites/${id}`).expect(204);

  expect(await fetchFavorites(client)).toMatchObject([
    { id },
    { id: listing.id },
  ]);
});

test('adds a car once when the request repeats', async () => {
  const { client, listing } = await startWithFavorite();

  await client.put(`/favorites/${listing.id.toUpperCase()}`).expect(204);

  expect(await fetchFavorites(client)).toHaveLength(1);
});

test('removes a favorite', async () => {
  const { client, listing } = await startWithFavorite();

  await client.delete(`/favorites/${listing.id}`).expect(204);

  expect(await fetchFavorites(client)).toEqual([]);
});

test("does not list another member's favorites", async () => {
  const { server } = await startWithFavorite();

  expect(await fetchFavorites((await server.signIn()).client)).toEqual([]);
});

test('shows a withdrawn favorite as sold', async () => {
  const { server, client, listing } = await startWithFavorite();

  await server.runCommand('withdraw-listing', listing.plate);

  expect(await fetchFavorites(client)).toMatchObject([{ state: 'sold' }]);
});

test('returns 404 for an unknown listing', async () => {
  const { client } = await (await startTestServer()).signIn();

  await client.put(`/favorites/${randomUUID()}`).expect(404);
});

test('holds the limit under parallel requests', async () => {
  const server = await startTestServer();
  const { client } = await server.signIn();
  const listings = await createListings(
    server,
    Array(MAXIMUM_FAVORITE_COUNT + 3).fill({}),
  );

  const responses = await Promise.all(
    listings.map(({ id }) => client.put(`/favorites/${id}`)),
  );

  expect(
    responses.filter(({ body }) => body.code === 'favorite_limit_reached'),
  ).toHaveLength(3);
});
