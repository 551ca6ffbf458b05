/** Runs in the page: returns a JPEG in base64 whose color depends on `index`. */
function drawPhoto(index) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 800,
    height: 600,
  });
  const context = canvas.getContext('2d');
  const gradient = context.createLinearGradient(0, 0, 800, 600);
  gradient.addColorStop(0, `hsl(${200 + index * 35} 45% 70%)`);
  gradient.addColorStop(1, `hsl(${230 + index * 35} 45% 25%)`);
  context.fillStyle = gradient;
  context.fillRect(0, 0, 800, 600);
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Taps the `source` tile and answers the fake picker with generated photos. The camera takes one. */
export async function pickPhotos(page, t, photoCount, source = 'library') {
  const files = await Promise.all(
    Array.from({ length: photoCount }, async (_, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await page.evaluate(drawPhoto, index), 'base64'),
    })),
  );
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: t(`photos.${source}`), exact: true })
    .click();
  await (await fileChooser).setFiles(files);
}

/** Uploads generated photos through the API as `account`, and returns their IDs. */
export async function uploadPhotos(page, { token }, photoCount) {
  const photoIds = [];
  for (let index = 0; index < photoCount; index++) {
    const buffer = Buffer.from(await page.evaluate(drawPhoto, index), 'base64');
    const response = await page.request.post('/api/photos', {
      headers: { Authorization: `Bearer ${token}` },
      multipart: {
        file: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer },
      },
    });
    photoIds.push((await response.json()).id);
  }
  return photoIds;
}
