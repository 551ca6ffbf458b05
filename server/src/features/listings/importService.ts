import { stat } from 'node:fs/promises';
import path from 'node:path';
import { readInputFile } from '../../cli/readInputFile.js';
import type { Context } from '../../context.js';
import {
  acquireTransactionLock,
  runInTransaction,
} from '../../db/transaction.js';
import { getKoreaDate } from '../../time/koreaTime.js';
import { encodePhoto } from '../photos/encodePhoto.js';
import { getPriceModel } from '../pricing/service.js';
import { lockListingByPlate, saveListing } from './inventoryService.js';
import type { Listing } from './listing.js';
import {
  parseManifest,
  resolveDescription,
  resolveDiagnosisItems,
  type Manifest,
} from './manifest.js';
import {
  createAudioFile,
  createPhotoFiles,
  saveMediaFiles,
  type AudioExtension,
  type MediaFile,
} from './mediaService.js';

const MAXIMUM_PHOTO_MEGABYTES = 40;
const MAXIMUM_AUDIO_MEGABYTES = 5;

/** Matched against the first 12 bytes in hexadecimal. */
const AUDIO_SIGNATURES: [AudioExtension, RegExp][] = [
  ['wav', /^52494646.{8}57415645/],
  ['mp3', /^(494433|fff[23ab])/],
  ['m4a', /^.{8}66747970(4d344120|6d7034|69736f)/],
];

async function readLimitedFile(
  filePath: string,
  maximumMegabytes: number,
): Promise<Buffer> {
  if ((await stat(filePath)).size > maximumMegabytes * 1024 * 1024) {
    throw new Error(`The file is larger than ${maximumMegabytes} MB`);
  }
  return readInputFile(filePath);
}

async function readPhoto(filePath: string): Promise<[MediaFile, MediaFile]> {
  return createPhotoFiles(
    await encodePhoto(await readLimitedFile(filePath, MAXIMUM_PHOTO_MEGABYTES)),
  );
}

async function readAudio(filePath: string): Promise<MediaFile> {
  const content = await readLimitedFile(filePath, MAXIMUM_AUDIO_MEGABYTES);
  const header = content.toString('hex', 0, 12);
  const [extension] =
    AUDIO_SIGNATURES.find(([, pattern]) => pattern.test(header)) ?? [];
  if (!extension) {
    throw new Error('Expected WAV, MP3 or M4A content');
  }
  return createAudioFile(content, extension);
}

async function readMedia(directory: string, { photos, sensory }: Manifest) {
  function readField<Result>(
    field: string,
    fileName: string,
    readContent: (filePath: string) => Promise<Result>,
  ) {
    return readContent(path.resolve(directory, fileName)).catch(error => {
      throw new Error(`${field}: "${fileName}": ${error.message}`, {
        cause: error,
      });
    });
  }
  const audio = await readField(
    'sensory.engineAudio',
    sensory.engineAudio,
    readAudio,
  );
  const photoPairs: [MediaFile, MediaFile][] = [];
  for (const [index, fileName] of photos.entries()) {
    photoPairs.push(await readField(`photos.${index}`, fileName, readPhoto));
  }
  return { audio, photoPairs };
}

function assertReplaceable(listing: Listing | null, canRelist: boolean): void {
  if (listing?.state === 'reserved') {
    throw new Error(
      `plate: ${listing.plate} is reserved and cannot be changed`,
    );
  }
  if (listing?.state === 'sold' && !canRelist) {
    throw new Error(
      `plate: ${listing.plate} is sold; pass --relist to put it on sale again`,
    );
  }
}

/** Creates or replaces the listing of the manifest's plate. Nothing is written unless every field and file is valid. */
export async function importListing(
  context: Context,
  manifestPath: string,
  { canRelist }: { canRelist: boolean },
) {
  const now = context.clock.now();
  const manifest = parseManifest(await readInputFile(manifestPath));
  const description = resolveDescription(
    await getPriceModel(context),
    manifest,
  );
  const { inspectedOn } = manifest.diagnosis;
  if (inspectedOn > getKoreaDate(now) || inspectedOn < `${manifest.year - 1}`) {
    throw new Error(
      `diagnosis.inspectedOn: ${inspectedOn} is in the future or before the car was built`,
    );
  }
  const items = resolveDiagnosisItems(
    manifest.diagnosis,
    description.brand,
    description.fuel,
  );
  const { audio, photoPairs } = await readMedia(
    path.dirname(manifestPath),
    manifest,
  );

  // Checked before the files are stored, so that a refusal leaves none behind, and again under the lock.
  assertReplaceable(
    await lockListingByPlate(context.pool, manifest.plate, now),
    canRelist,
  );
  await saveMediaFiles(context, [audio, ...photoPairs.flat()]);
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(
      transaction,
      `listing-plate:${manifest.plate}`,
    );
    const existingListing = await lockListingByPlate(
      transaction,
      manifest.plate,
      context.clock.now(),
    );
    assertReplaceable(existingListing, canRelist);
    const listing = {
      ...description,
      photoFiles: photoPairs.map(([photo]) => photo.fileName),
      diagnosis: { inspectedOn, items },
      sensory: { ...manifest.sensory, engineAudioFile: audio.fileName },
    };
    const id = await saveListing(transaction, listing, now);
    return { id, isUpdate: id === existingListing?.id };
  });
}
