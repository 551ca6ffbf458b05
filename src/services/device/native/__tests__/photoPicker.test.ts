import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async uri => ({ uri: `${uri}.resized.jpg` })),
}));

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
