import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createImage, uploadPhoto } from '../../../test/factories/photos.js';
import { startTestServer } from '../../../test/testServer.js';
import { runInTransaction } from '../../db/transaction.js';
import { DAY_MS } from '../../time/clock.js';
import { attachPhotos, discardPhotos, discardUserPhotos } from './service.js';

async function startAsMember() {
  const server = await startTestServer();
  const { client, user } = await server.signIn();
  const postFile = content =>
    client.post('/photos').attach('file', content, 'photo.jpg');
  return {
    ...server,
    client,
    user,
    postFile,
    async readStoredMetadata(image, urlName = 'url') {
      const { body: photo } = await postFile(await image.toBuffer()).expect(
        201,
      );
      const { body } = await client
        .get(photo[urlName])
        .expect(200)
        .expect('Content-Type', 'image/jpeg');
      return sharp(body).metadata();
    },
    attachOwnPhotos: photoIds =>
      runInTransaction(server.context.pool, transaction =>
        attachPhotos(transaction, user.id, photoIds),
      ),
    listFiles: () => readdir(path.join(server.mediaDirectory, 'photos')),
  };
}

describe('POST /photos', () => {
  it('requires a session', async () => {
    const { guest } = await startTestServer();
    await guest.post('/photos').expect(401);
  });

  it('reduces the longer side to 1600 px', async () => {
    const { readStoredMetadata } = await startAsMember();
    expect(
      await readStoredMetadata(
        createImage({ width: 2400, height: 3200 }).jpeg(),
      ),
    ).toMatchObject({ width: 1200, height: 1600 });
  });

  it('stores a thumbnail of 400 px', async () => {
    const { readStoredMetadata } = await startAsMember();
    expect(
      await readStoredMetadata(
        createImage({ width: 800, height: 600 }).jpeg(),
        'thumbnailUrl',
      ),
    ).toMatchObject({ width: 400, height: 300 });
  });

  it.each(['png', 'webp'])('converts a %s named .jpg to JPEG', async format => {
    const { readStoredMetadata } = await startAsMember();
    expect(
      (await readStoredMetadata(createImage().toFormat(format))).format,
    ).toBe('jpeg');
  });

  it('applies the EXIF orientation', async () => {
    const { readStoredMetadata } = await startAsMember();
    const image = createImage({ width: 80, height: 60 })
      .withMetadata({ orientation: 6 })
      .jpeg();
    expect(await readStoredMetadata(image)).toMatchObject({
      width: 60,
      height: 80,
    });
  });

  it('strips EXIF with a GPS position', async () => {
    const { readStoredMetadata } = await startAsMember();
    const image = createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 30/1 0/1' } })
      .jpeg();
    expect((await sharp(await image.toBuffer()).metadata()).exif).toBeDefined();
    expect((await readStoredMetadata(image)).exif).toBeUndefined();
  });

  it('rejects a truncated JPEG', async () => {
    const { postFile } = await startAsMember();
    const content = await createImage({ width: 800, height: 600 })
      .jpeg()
      .toBuffer();
    const { body } = await postFile(content.subarray(0, content.length / 2));
    expect(body.code).toBe('photo_unreadable');
  });

  it.each([
    ['an empty file', ''],
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('rejects %s', async (_name, content) => {
    const { postFile } = await startAsMember();
    await postFile(Buffer.from(content)).expect(400);
  });

  it('rejects a request without a file', async () => {
    const { client } = await startAsMember();
    await client.post('/photos').send({}).expect(400);
  });

  it('rejects a malformed multipart body', async () => {
    const { client } = await startAsMember();
    await client
      .post('/photos')
      .type('multipart/form-data; boundary=x')
      .send('--x\r\nbroken')
      .expect(400);
  });

  it('rejects a file one byte above 8 MB', async () => {
    const { postFile } = await startAsMember();
    await postFile(Buffer.alloc(8 * 1024 * 1024 + 1)).expect(413);
  });

  it('rejects a declared length above the limit without waiting for the body', async () => {
    const { client } = await startAsMember();
    await client
      .post('/photos')
      .type('multipart/form-data; boundary=x')
      .set('Content-Length', '50000000')
      .send('--x')
      .expect(413);
  });

  it('rejects an image above 50 megapixels', async () => {
    const { postFile } = await startAsMember();
    const { body } = await postFile(
      await createImage({ width: 8000, height: 6400 }).jpeg().toBuffer(),
    );
    expect(body.message).toBe('Use a photo of 50 megapixels or less.');
  });

  it('rejects the 101st upload in an hour', async () => {
    const { client } = await startAsMember();
    await Promise.all(
      Array.from({ length: 100 }, () => client.post('/photos').expect(400)),
    );
    await client.post('/photos').expect(429);
  });
});

describe('GET /photos/{id}', () => {
  it("hides another user's photo", async () => {
    const { client, signIn } = await startAsMember();
    const photo = await uploadPhoto(client);
    await (await signIn()).client.get(photo.url).expect(404);
  });

  it('requires a session', async () => {
    const { client, guest } = await startAsMember();
    await guest.get((await uploadPhoto(client)).url).expect(401);
  });
});

describe('attachPhotos', () => {
  it("rejects another user's photo", async () => {
    const { signIn, attachOwnPhotos } = await startAsMember();
    const photo = await uploadPhoto((await signIn()).client);
    await expect(attachOwnPhotos([photo.id])).rejects.toThrow(
      'no longer available',
    );
  });

  it('attaches a photo once under parallel transactions', async () => {
    const { client, attachOwnPhotos } = await startAsMember();
    const { id } = await uploadPhoto(client);
    const results = await Promise.allSettled([
      attachOwnPhotos([id]),
      attachOwnPhotos([id]),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  it('rejects 11 photos', async () => {
    const { attachOwnPhotos } = await startAsMember();
    await expect(
      attachOwnPhotos(Array.from({ length: 11 }, () => randomUUID())),
    ).rejects.toThrow('up to 10');
  });
});

describe('prunePhotos', () => {
  it.each([
    [6, 2],
    [7, 0],
  ])(
    'after %i days leaves %i files of an unattached photo',
    async (dayCount, expectedFileCount) => {
      const { client, clock, runJob, listFiles } = await startAsMember();
      await uploadPhoto(client);
      clock.advance(dayCount * DAY_MS);
      await runJob('prunePhotos');
      expect(await listFiles()).toHaveLength(expectedFileCount);
    },
  );

  it('keeps an attached photo', async () => {
    const { client, clock, runJob, attachOwnPhotos } = await startAsMember();
    const photo = await uploadPhoto(client);
    await attachOwnPhotos([photo.id]);
    clock.advance(8 * DAY_MS);
    await runJob('prunePhotos');
    await client.get(photo.url).expect(200);
  });

  it('deletes the files of a discarded photo', async () => {
    const { client, context, runJob, listFiles } = await startAsMember();
    await discardPhotos(context.pool, [(await uploadPhoto(client)).id]);
    await runJob('prunePhotos');
    expect(await listFiles()).toEqual([]);
  });
});

it("discardUserPhotos discards only that user's files", async () => {
  const { client, context, user, signIn, runJob, attachOwnPhotos, listFiles } =
    await startAsMember();
  await attachOwnPhotos([(await uploadPhoto(client)).id]);
  const otherPhoto = await uploadPhoto((await signIn()).client);
  await discardUserPhotos(context.pool, user.id);
  await runJob('prunePhotos');
  expect(await listFiles()).toEqual([
    `${otherPhoto.id}-full.jpg`,
    `${otherPhoto.id}-thumbnail.jpg`,
  ]);
});
