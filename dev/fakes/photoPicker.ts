import {
  MAXIMUM_PHOTO_EDGE_PX,
  type PhotoPicker,
  type PickedPhoto,
} from '../../src/services/device/types';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: isMultiple,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Returns a data URL, which survives a reload as a file URI survives an app restart. */
async function compressFile(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAXIMUM_PHOTO_EDGE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width * scale,
    height: bitmap.height * scale,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return { uri: canvas.toDataURL('image/jpeg', 0.7) };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maximumCount) {
    const files = await chooseFiles(source === 'library');
    return Promise.all(files.slice(0, maximumCount).map(compressFile));
  },
  resolveUri: ({ uri }) => uri,
  // A data URL has no file to delete.
  deletePhotosExcept: async () => undefined,
  async createUploadBody({ uri }) {
    const body = new FormData();
    body.append('file', await (await fetch(uri)).blob(), 'photo.jpg');
    return body;
  },
};
