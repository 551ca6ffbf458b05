import { createHash } from 'node:crypto';
import type { Context } from '../../context.js';
import { createNotFoundError } from '../../http/errors.js';

/** A name is the hash of the content, so a URL never changes its content and cars can share a file. */
export const MEDIA_FILE_PATTERN =
  /^[0-9a-f]{32}(-thumbnail)?\.(jpg|wav|mp3|m4a)$/;

export type AudioExtension = 'wav' | 'mp3' | 'm4a';

export interface MediaFile {
  fileName: string;
  content: Buffer;
}

function hashContent(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 32);
}

function getStorageKey(fileName: string): string {
  return `listings/${fileName}`;
}

function getThumbnailName(photoFileName: string): string {
  return photoFileName.replace('.jpg', '-thumbnail.jpg');
}

export function getMediaUrl(fileName: string): string {
  return `/media/${fileName}`;
}

export function describePhotoFile(fileName: string) {
  return {
    url: getMediaUrl(fileName),
    thumbnailUrl: getMediaUrl(getThumbnailName(fileName)),
  };
}

/** Returns the photo's file and its thumbnail's. */
export function createPhotoFiles({
  full,
  thumbnail,
}: {
  full: Buffer;
  thumbnail: Buffer;
}): [MediaFile, MediaFile] {
  const fileName = `${hashContent(full)}.jpg`;
  return [
    { fileName, content: full },
    { fileName: getThumbnailName(fileName), content: thumbnail },
  ];
}

export function createAudioFile(
  content: Buffer,
  extension: AudioExtension,
): MediaFile {
  return { fileName: `${hashContent(content)}.${extension}`, content };
}

async function findMediaContent(
  { fileStorage }: Context,
  fileName: string,
): Promise<Buffer | null> {
  try {
    return await fileStorage.readFile(getStorageKey(fileName));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/** Skips a file that is already stored, because rewriting it would truncate it under its readers. */
export async function saveMediaFiles(
  context: Context,
  files: MediaFile[],
): Promise<void> {
  const contentByName = new Map(
    files.map(file => [file.fileName, file.content]),
  );
  await Promise.all(
    [...contentByName].map(async ([fileName, content]) => {
      const storedContent = await findMediaContent(context, fileName);
      if (!storedContent?.equals(content)) {
        await context.fileStorage.saveFile(getStorageKey(fileName), content);
      }
    }),
  );
}

export async function readMediaFile(
  context: Context,
  fileName: string,
): Promise<Buffer> {
  const content = await findMediaContent(context, fileName);
  if (content === null) {
    throw createNotFoundError();
  }
  return content;
}
