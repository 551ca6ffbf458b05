import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import {
  MAXIMUM_PHOTO_EDGE_PX,
  type PhotoPicker,
  type PickedPhoto,
} from '../types';

const JPEG_QUALITY = 80;

/** Always re-encodes: the picker can return HEIC data under a .jpg name. */
async function compressPhoto(sourceUri: string): Promise<PickedPhoto> {
  const { uri } = await ImageResizer.createResizedImage(
    sourceUri,
    MAXIMUM_PHOTO_EDGE_PX,
    MAXIMUM_PHOTO_EDGE_PX,
    'JPEG',
    JPEG_QUALITY,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maximumCount) {
    const { errorCode, assets = [] } = await (source === 'camera'
      ? launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
      : launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: maximumCount,
        }));
    if (errorCode) {
      throw new Error(`The ${source} picker failed with ${errorCode}`);
    }
    const photos: PickedPhoto[] = [];
    // Older Android pickers ignore selectionLimit. Decoding one photo at a time bounds memory.
    for (const { uri } of assets.slice(0, maximumCount)) {
      if (uri) {
        photos.push(await compressPhoto(uri));
      }
    }
    return photos;
  },
  async createUploadBody({ uri }) {
    const body = new FormData();
    body.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return body;
  },
};
