import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { createNotFoundError } from '../../http/errors.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import { MAXIMUM_PHOTO_COUNT } from '../../input-rules/photos.js';
import { addMilliseconds, DAY_MS } from '../../time/clock.js';
import { encodePhoto } from './encodePhoto.js';
import {
  createPhotoCountError,
  createUnavailablePhotoError,
  createUnreadablePhotoError,
} from './errors.js';
import * as queries from './queries.js';
import { PHOTO_SIZES, type Photo, type PhotoSize } from './schemas.js';

const UNATTACHED_RETENTION_MS = 7 * DAY_MS;
const PRUNE_BATCH_SIZE = 5000;

const hourlyUploadLimit = defineRateLimit('photoUploadsHourly', 100, 60 * 60);
const dailyUploadLimit = defineRateLimit(
  'photoUploadsDaily',
  300,
  24 * 60 * 60,
);

function getStorageKey(photoId: string, size: PhotoSize): string {
  return `photos/${photoId}-${size}.jpg`;
}

/** `basePath` is the route that serves the photo, without the photo's ID. */
export function describePhoto(basePath: string, photoId: string): Photo {
  const url = `${basePath}/${photoId}`;
  return { id: photoId, url, thumbnailUrl: `${url}?size=thumbnail` };
}

export async function uploadPhoto(
  context: Context,
  userId: string,
  content: Buffer | undefined,
): Promise<Photo> {
  await hourlyUploadLimit.consume(context, userId);
  await dailyUploadLimit.consume(context, userId);
  if (content === undefined) {
    throw createUnreadablePhotoError();
  }
  const encodedFiles = await encodePhoto(content);
  // The row precedes its files, so `prunePhotos` also removes the files of an interrupted upload.
  const photoId = await queries.insertPhoto(
    context.pool,
    userId,
    context.clock.now(),
  );
  await Promise.all(
    PHOTO_SIZES.map(size =>
      context.fileStorage.saveFile(
        getStorageKey(photoId, size),
        encodedFiles[size],
      ),
    ),
  );
  return describePhoto('/photos', photoId);
}

/** Checks no access: the feature that the photo is attached to authorizes the reader first. */
export function readPhoto(
  context: Context,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  return context.fileStorage.readFile(getStorageKey(photoId, size));
}

export async function readOwnPhoto(
  context: Context,
  userId: string,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  if (!(await queries.isPhotoUploader(context.pool, photoId, userId))) {
    throw createNotFoundError();
  }
  return readPhoto(context, photoId, size);
}

/**
 * Exempts `photoIds` from pruning; the caller stores the references in the same `transaction`.
 * Throws unless each is an upload of `userId` that is not yet attached.
 */
export async function attachPhotos(
  transaction: Database,
  userId: string,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length > MAXIMUM_PHOTO_COUNT) {
    throw createPhotoCountError();
  }
  const attachedCount = await queries.markPhotosAttached(
    transaction,
    userId,
    photoIds,
  );
  if (attachedCount !== photoIds.length) {
    throw createUnavailablePhotoError();
  }
}

/** Leaves `photoIds` for the next `prunePhotos` run to delete. */
export function discardPhotos(
  transaction: Database,
  photoIds: string[],
): Promise<void> {
  return queries.markPhotosDiscarded(transaction, photoIds);
}

/** Deletes each row after its files, so a later run completes an interrupted deletion. */
async function deleteDiscardedPhotos(
  context: Context,
  photoIds: string[],
): Promise<void> {
  for (const photoId of photoIds) {
    try {
      await Promise.all(
        PHOTO_SIZES.map(size =>
          context.fileStorage.deleteFile(getStorageKey(photoId, size)),
        ),
      );
      await queries.deletePhotoRow(context.pool, photoId);
    } catch (err) {
      context.logger.error({ err, photoId }, 'Photo deletion failed');
    }
  }
}

/** Must precede the deletion of the user's row. */
export function discardUserPhotos(
  transaction: Database,
  userId: string,
): Promise<void> {
  return queries.markUserPhotosDiscarded(transaction, userId);
}

export async function prunePhotos(context: Context): Promise<void> {
  await queries.markUnattachedPhotosDiscarded(
    context.pool,
    addMilliseconds(context.clock.now(), -UNATTACHED_RETENTION_MS),
  );
  await deleteDiscardedPhotos(
    context,
    await queries.listDiscardedPhotoIds(context.pool, PRUNE_BATCH_SIZE),
  );
}
