import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Dirs, FileSystem, Util } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import {
  MAXIMUM_PHOTO_EDGE_PX,
  type PhotoPicker,
  type PickedPhoto,
} from '../types';

const JPEG_QUALITY = 80;
const DIRECTORY_NAME = 'picked-photos';
// Not the cache directory, which the system may clear before an offline draft is uploaded.
const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/${DIRECTORY_NAME}`;

/** Android's mkdir rejects when the directory exists. */
async function ensurePhotoDirectory() {
  if (!(await FileSystem.exists(PHOTO_DIRECTORY))) {
    await FileSystem.mkdir(PHOTO_DIRECTORY);
  }
}

/** iOS moves the app's container on an update, which invalidates a persisted absolute path. */
function resolveUri({ uri }: PickedPhoto): string {
  return uri.includes(`/${DIRECTORY_NAME}/`)
    ? `file://${PHOTO_DIRECTORY}/${Util.basename(uri)}`
    : uri;
}

/** Always re-encodes: the picker can return HEIC data under a .jpg name. */
async function compressPhoto(sourceUri: string): Promise<PickedPhoto> {
  const { uri } = await ImageResizer.createResizedImage(
    sourceUri,
    MAXIMUM_PHOTO_EDGE_PX,
    MAXIMUM_PHOTO_EDGE_PX,
    'JPEG',
    JPEG_QUALITY,
    0,
    PHOTO_DIRECTORY,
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
    await ensurePhotoDirectory();
    const photos: PickedPhoto[] = [];
    // Older Android pickers ignore selectionLimit. Decoding one photo at a time bounds memory.
    for (const { uri } of assets.slice(0, maximumCount)) {
      if (uri) {
        photos.push(await compressPhoto(uri));
      }
    }
    return photos;
  },
  resolveUri,
  async deletePhotosExcept(retainedPhotos) {
    const retainedNames = retainedPhotos.map(({ uri }) => Util.basename(uri));
    await ensurePhotoDirectory();
    const fileNames = await FileSystem.ls(PHOTO_DIRECTORY);
    await Promise.all(
      fileNames
        .filter(name => !retainedNames.includes(name))
        .map(name => FileSystem.unlink(`${PHOTO_DIRECTORY}/${name}`)),
    );
  },
  async createUploadBody(photo) {
    const uri = resolveUri(photo);
    const body = new FormData();
    body.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return body;
  },
};
