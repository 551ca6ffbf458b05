/**
 * Creates a listing with artwork and engine audio: by default an available white 2022 Grandeur at the market price.
 * `overrides` is the server's ListingOverrides. A search for the returned `plate` finds only this car.
 */
export function createListing(backend, overrides = {}) {
  return backend.sendRequest('POST', '/dev/listings', { body: overrides });
}
