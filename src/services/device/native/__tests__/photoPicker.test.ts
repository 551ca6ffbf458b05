import ImageResizer from '@bam.tech/react-native-image-resizer';
import { FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async uri => ({ uri: `${uri}.resized.jpg` })),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/current/Documents' },
  FileSystem: {
    exists: jest.fn(),
    ls: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
  },
  Util: { basename: require('node:path').basename },
}));

const PHOTO_DIRECTORY = '/current/Documents/picked-photos';

beforeEach(() => jest.clearAllMocks());

it('returns no photo when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await photoPicker.pickPhotos('library', 10)).toEqual([]);
});

it.each(['camera_unavailable', 'permission', 'others'])(
  'rejects on the error code %s',
  async errorCode => {
    launchCamera.mockResolvedValue({ errorCode });
    await expect(photoPicker.pickPhotos('camera', 1)).rejects.toThrow(
      errorCode,
    );
  },
);

it('converts a photo to a JPEG of at most 1600 px', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
  await photoPicker.pickPhotos('camera', 1);
  expect(ImageResizer.createResizedImage.mock.lastCall.slice(0, 4)).toEqual([
    'file:///a.heic',
    1600,
    1600,
    'JPEG',
  ]);
});

it('drops the photos past the limit', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a' }, { uri: 'file:///b' }],
  });
  expect(await photoPicker.pickPhotos('library', 1)).toEqual([
    { uri: 'file:///a.resized.jpg' },
  ]);
});

it('uploads a photo by its file URI', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await photoPicker.createUploadBody({ uri: 'file:///a.jpg' });
  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('writes a photo outside the cache directory', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
  await photoPicker.pickPhotos('camera', 1);
  expect(ImageResizer.createResizedImage.mock.lastCall[6]).toBe(
    PHOTO_DIRECTORY,
  );
});

it.each([
  [false, 1],
  [true, 0],
])(
  'with exists() of %s, calls mkdir() %i times',
  async (isPresent, callCount) => {
    FileSystem.exists.mockResolvedValueOnce(isPresent);
    launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
    await photoPicker.pickPhotos('camera', 1);
    expect(FileSystem.mkdir).toHaveBeenCalledTimes(callCount);
  },
);

it("finds a photo after an update has moved the app's container", () => {
  const uri = 'file:///previous/Documents/picked-photos/a.jpg';
  expect(photoPicker.resolveUri({ uri })).toBe(
    `file://${PHOTO_DIRECTORY}/a.jpg`,
  );
});

it("keeps the URI of a draft's photo in the cache directory", () => {
  const uri = 'file:///current/Library/Caches/a.jpg';
  expect(photoPicker.resolveUri({ uri })).toBe(uri);
});

it('deletes only the photos that are not retained', async () => {
  FileSystem.ls.mockResolvedValue(['a.jpg', 'b.jpg']);
  await photoPicker.deletePhotosExcept([
    { uri: 'file:///previous/Documents/picked-photos/a.jpg' },
  ]);
  expect(FileSystem.unlink.mock.calls).toEqual([[`${PHOTO_DIRECTORY}/b.jpg`]]);
});
