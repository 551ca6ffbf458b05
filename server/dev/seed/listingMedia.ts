import { memoizePerPool, type Context } from '../../src/context.js';
import {
  createAudioFile,
  createPhotoFiles,
  saveMediaFiles,
} from '../../src/features/listings/mediaService.js';
import type { Color } from '../../src/features/listings/vocabulary.js';
import type { BodyType, Fuel } from '../../src/features/pricing/schemas.js';
import { getPriceModel } from '../../src/features/pricing/service.js';
import { buildListing, type ListingOverrides } from '../createListing.js';
import { getCarPictures, PAINT_NAMES, type Paint } from './carPictures.js';
import { synthesizeEngineAudio } from './engineAudio.js';

const PAINTS_BY_COLOR: Partial<Record<Color, Paint>> = {
  gray: 'graphite',
  beige: 'sand',
};

/** Cars with the same look share a gallery, and cars with the same fuel share a clip. */
const getStoredMedia = memoizePerPool(() => ({
  galleries: new Map<string, Promise<string[]>>(),
  clips: new Map<Fuel, Promise<string>>(),
}));

async function storeGallery(
  context: Context,
  bodyType: BodyType,
  color: Color,
): Promise<string[]> {
  const paint =
    PAINTS_BY_COLOR[color] ??
    PAINT_NAMES.find(name => name === color) ??
    'silver';
  const photos = (await getCarPictures(bodyType, paint)).map(createPhotoFiles);
  await saveMediaFiles(context, photos.flat());
  return photos.map(([photo]) => photo.fileName);
}

async function storeClip(context: Context, fuel: Fuel): Promise<string> {
  const clip = createAudioFile(synthesizeEngineAudio(fuel), 'wav');
  await saveMediaFiles(context, [clip]);
  return clip.fileName;
}

/** Stores artwork and engine audio that suit the car, and returns `overrides` with their file names. */
export async function addListingMedia(
  context: Context,
  overrides: ListingOverrides,
): Promise<ListingOverrides> {
  const { bodyType, color, fuel } = buildListing(
    await getPriceModel(context),
    context.clock.now(),
    overrides,
  );
  const { galleries, clips } = getStoredMedia(context);
  const galleryKey = `${bodyType} ${color}`;
  const gallery =
    galleries.get(galleryKey) ?? storeGallery(context, bodyType, color);
  const clip = clips.get(fuel) ?? storeClip(context, fuel);
  galleries.set(galleryKey, gallery);
  clips.set(fuel, clip);
  const [photoFiles, engineAudioFile] = await Promise.all([gallery, clip]);
  return {
    photoFiles,
    ...overrides,
    sensory: { engineAudioFile, ...overrides.sensory },
  };
}
