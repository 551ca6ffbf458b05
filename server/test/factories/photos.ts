import sharp from 'sharp';

export function createImage({ width = 80, height = 60 } = {}) {
  return sharp({
    create: { width, height, channels: 3, background: 'steelblue' },
  });
}

/** Uploads a small JPEG as `client` and returns `{ id, url, thumbnailUrl }`. */
export async function uploadPhoto(client) {
  const content = await createImage().jpeg().toBuffer();
  const response = await client
    .post('/photos')
    .attach('file', content, 'photo.jpg')
    .expect(201);
  return response.body;
}
