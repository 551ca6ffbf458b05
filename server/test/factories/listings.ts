import {
  createListing as insertListing,
  type ListingOverrides,
} from '../../dev/createListing.js';

/** Defaults to an available white 2022 Grandeur at the market price. */
export function createListing(server, overrides: ListingOverrides = {}) {
  return insertListing(server.context, overrides);
}

/** Creates the listings one after another, so the last is the newest. */
export async function createListings(
  server,
  overridesList: ListingOverrides[],
) {
  const listings = [];
  for (const overrides of overridesList) {
    listings.push(await createListing(server, overrides));
  }
  return listings;
}

export async function fetchListing(client, listingId: string) {
  return (await client.get(`/listings/${listingId}`).expect(200)).body;
}

/** Returns the summaries on the first page. */
export async function searchListings(server, query = {}) {
  return (await server.guest.get('/listings').query(query).expect(200)).body
    .items;
}
