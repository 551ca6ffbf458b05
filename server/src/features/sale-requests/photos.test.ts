import { expect, test } from 'vitest';
import { uploadPhoto } from '../../../test/factories/photos.js';
import {
  bookInspection,
  createAppraisers,
  createRequestedSale,
  createScheduledSale,
  postBooking,
} from '../../../test/factories/saleRequests.js';
import { startTestServer } from '../../../test/testServer.js';

async function createSaleWithPhoto(server) {
  const seller = await server.signIn();
  const photo = await uploadPhoto(seller.client);
  const sale = await createScheduledSale(server, {
    seller,
    photoIds: [photo.id],
  });
  return { ...sale, photoUrl: sale.saleRequest.photos[0].url };
}

test('keeps the order of the photos', async () => {
  const server = await startTestServer();
  await createAppraisers(server, 1);
  const seller = await server.signIn();
  const photos = await Promise.all(
    [1, 2, 3].map(() => uploadPhoto(seller.client)),
  );
  const photoIds = photos.map(photo => photo.id);

  const { saleRequest } = await bookInspection(server, { seller, photoIds });

  expect(saleRequest.photos.map(photo => photo.id)).toEqual(photoIds);
});

test("rejects another user's upload", async () => {
  const server = await startTestServer();
  await createAppraisers(server, 1);
  const seller = await server.signIn();
  const photo = await uploadPhoto((await server.signIn()).client);

  expect(
    (await postBooking(server, seller, { photoIds: [photo.id] })).status,
  ).toBe(400);
});

test.each(['seller', 'appraiser'])('serves a photo to the %s', async reader => {
  const sale = await createSaleWithPhoto(await startTestServer());

  await sale[reader].client
    .get(sale.photoUrl)
    .expect(200)
    .expect('Content-Type', 'image/jpeg');
});

test.each(['member', 'appraiser'])(
  'hides a photo from another %s',
  async role => {
    const server = await startTestServer();
    const { photoUrl } = await createSaleWithPhoto(server);

    await (await server.signIn({ role })).client.get(photoUrl).expect(404);
  },
);

test('hides a photo from the appraiser after cancellation', async () => {
  const { seller, appraiser, saleRequest, photoUrl } =
    await createSaleWithPhoto(await startTestServer());
  await seller.client
    .post(`/sale-requests/${saleRequest.id}/cancel`)
    .expect(200);

  await appraiser.client.get(photoUrl).expect(404);
});

test("does not serve another request's photo under the reader's own request", async () => {
  const server = await startTestServer();
  const [photo] = (await createSaleWithPhoto(server)).saleRequest.photos;
  const { seller, saleRequest } = await createRequestedSale(server);

  await seller.client
    .get(`/sale-requests/${saleRequest.id}/photos/${photo.id}`)
    .expect(404);
});
