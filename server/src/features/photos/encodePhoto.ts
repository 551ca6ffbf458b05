import sharp, { type Sharp } from 'sharp';
import { createPixelCountError, createUnreadablePhotoError } from './errors.js';
import type { PhotoSize } from './schemas.js';

const MAXIMUM_MEGAPIXELS = 50;
const FULL_EDGE_PX = 1600;
const THUMBNAIL_EDGE_PX = 400;
const ENCODING_TIMEOUT_SECONDS = 10;

// Checked before sharp parses anything, because it would also accept SVG, TIFF and GIF.
const FILE_SIGNATURE_PATTERNS = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};

function hasSupportedSignature(content: Buffer): boolean {
  const header = content.toString('hex', 0, 12);
  return Object.values(FILE_SIGNATURE_PATTERNS).some(pattern =>
    pattern.test(header),
  );
}

function throwUnreadablePhotoError(): never {
  throw createUnreadablePhotoError();
}

/** sharp writes no metadata unless asked, so the result has no EXIF. */
function encodeJpeg(image: Sharp, maximumEdgePx: number): Promise<Buffer> {
  return image
    .resize(maximumEdgePx, maximumEdgePx, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: ENCODING_TIMEOUT_SECONDS })
    .toBuffer();
}

/** Re-encodes JPEG, PNG or WebP `content` as upright JPEGs. Throws an ApiError for other content. */
export async function encodePhoto(
  content: Buffer,
): Promise<Record<PhotoSize, Buffer>> {
  if (!hasSupportedSignature(content)) {
    throwUnreadablePhotoError();
  }
  // Reads only the header, so an oversized image is refused without being decoded.
  const { width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadablePhotoError);
  if (width * height > MAXIMUM_MEGAPIXELS * 1_000_000) {
    throw createPixelCountError(MAXIMUM_MEGAPIXELS);
  }
  // Some phone cameras write JPEGs that decode correctly with a warning.
  const image = sharp(content, { autoOrient: true, failOn: 'error' });
  const full = await encodeJpeg(image, FULL_EDGE_PX).catch(
    throwUnreadablePhotoError,
  );
  return { full, thumbnail: await encodeJpeg(sharp(full), THUMBNAIL_EDGE_PX) };
}
