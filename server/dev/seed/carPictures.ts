import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { drawCar } from '../../../src/components/artwork/drawCar.js';
import { paints, type Paint } from '../../../src/components/artwork/paints.js';
import type { BodyType } from '../../../src/components/artwork/types.js';

export { getModelPaint } from '../../../src/components/artwork/paints.js';
export type { Paint };
export const PAINT_NAMES = Object.keys(paints) as Paint[];

interface CarPicture {
  full: Buffer;
  thumbnail: Buffer;
}

const CACHE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../node_modules/.cache/car-pictures',
);
const WIDTH = 1200;
const HEIGHT = 900;
const THUMBNAIL_WIDTH = 400;

/** Each transform applies to the drawing, whose origin is the center of the car. */
const VIEWS = [
  { backdrop: 'dark', transform: 'scale(1)' },
  { backdrop: 'light', transform: 'scale(-1 1)' },
  { backdrop: 'dark', transform: 'scale(1.9) translate(240 -10)' },
  { backdrop: 'light', transform: 'scale(1.9) translate(-240 -10)' },
] as const;

async function getCachedJpeg(
  fileName: string,
  createImage: () => Sharp,
): Promise<Buffer> {
  const cachePath = path.join(CACHE_DIRECTORY, fileName);
  if (existsSync(cachePath)) {
    return readFile(cachePath);
  }
  const jpeg = await createImage()
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
  // Test workers seed in parallel; the rename keeps them from reading a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, jpeg);
  await rename(temporaryPath, cachePath);
  return jpeg;
}

async function rasterizeSvg(svg: string): Promise<CarPicture> {
  const hash = createHash('sha256').update(svg).digest('hex');
  const full = await getCachedJpeg(`${hash}.jpg`, () =>
    sharp(Buffer.from(svg)),
  );
  const thumbnail = await getCachedJpeg(`${hash}-thumbnail.jpg`, () =>
    sharp(full).resize(THUMBNAIL_WIDTH),
  );
  return { full, thumbnail };
}

/** Returns four 4:3 JPEGs for a listing gallery: both sides, then the front and the rear close up. */
export function getCarPictures(
  bodyType: BodyType,
  paint: Paint,
): Promise<CarPicture[]> {
  return Promise.all(
    VIEWS.map(({ backdrop, transform }) =>
      rasterizeSvg(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
          <g transform="translate(${WIDTH / 2} ${HEIGHT / 2}) ${transform} translate(${-WIDTH / 2} ${-HEIGHT / 2})">
            ${drawCar({ bodyType, paint, backdrop })}
          </g>
        </svg>`,
      ),
    ),
  );
}
