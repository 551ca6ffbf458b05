import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  ENGINE_AUDIO,
  importManifest,
} from '../../../test/factories/listingManifests.js';
import {
  fetchListing,
  searchListings,
} from '../../../test/factories/listings.js';
import { startTestServer } from '../../../test/testServer.js';

async function startWithListing() {
  const server = await startTestServer();
  await importManifest(server);
  const [{ id }] = await searchListings(server);
  const listing = await fetchListing(server.guest, id);
  return {
    guest: server.guest,
    listing,
    audioUrl: listing.sensory.engineAudioUrl,
  };
}

test.each([
  ['thumbnailUrl', 400],
  ['photoUrl', 1600],
])('serves %s as a JPEG %i px wide', async (field, width) => {
  const { guest, listing } = await startWithListing();

  const { body } = await guest.get(listing[field]).expect(200);

  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width });
});

test('lets clients cache a file permanently', async () => {
  const { guest, listing } = await startWithListing();

  await guest
    .get(listing.thumbnailUrl)
    .expect('Cache-Control', 'public, max-age=31536000, immutable');
});

test.each([
  ['bytes=0-1', 0, 2],
  ['bytes=100-', 100, undefined],
  ['bytes=-10', -10, undefined],
])('serves the range %s of the clip', async (range, start, end) => {
  const { guest, audioUrl } = await startWithListing();

  const { body } = await guest
    .get(audioUrl)
    .set('Range', range)
    .responseType('blob')
    .expect(206);

  expect(body.equals(ENGINE_AUDIO.subarray(start, end))).toBe(true);
});

test('refuses a range past the end', async () => {
  const { guest, audioUrl } = await startWithListing();

  await guest
    .get(audioUrl)
    .set('Range', 'bytes=99999999-')
    .expect(416)
    .expect('Content-Range', `bytes */${ENGINE_AUDIO.length}`);
});

test('serves the whole clip for a malformed range', async () => {
  const { guest, audioUrl } = await startWithListing();

  await guest
    .get(audioUrl)
    .set('Range', 'all')
    .expect(200)
    .expect('Content-Type', 'audio/wav');
});

test.each([
  [`${'a'.repeat(32)}.jpg`, 404],
  ['..%2Fphotos%2Fphoto.jpg', 400],
])('answers %s with %i', async (fileName, status) => {
  const { guest } = await startTestServer();

  await guest.get(`/media/${fileName}`).expect(status);
});
