import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTestDeviceAdapters } from '../../../test/deviceAdapters';
import { restoreStore } from '../lifecycle';
import { endSession } from '../sessionThunks';
import { createStore } from '../store';

const photo = { key: 'key', uri: 'file:///a.jpg', photoId: null };

async function launchWithDraft() {
  const deviceAdapters = createTestDeviceAdapters();
  await deviceAdapters.secureStorage.setToken('token');
  await AsyncStorage.multiSet([
    ['persist:session', JSON.stringify({ userId: '"appraiser"' })],
    [
      'persist:inspectionDrafts',
      JSON.stringify({
        ownerId: '"appraiser"',
        draftsByJobId: JSON.stringify({ job: { photos: [photo] } }),
      }),
    ],
  ]);
  const { store } = createStore(deviceAdapters, 'https://api.example.com');
  await restoreStore(store);
  return { store, photoPicker: deviceAdapters.photoPicker };
}

it("retains a draft's photos at launch", async () => {
  const { photoPicker } = await launchWithDraft();
  expect(photoPicker.deletePhotosExcept.mock.calls).toEqual([[[photo]]]);
});

it('retains no photo after sign-out', async () => {
  const { store, photoPicker } = await launchWithDraft();
  await store.dispatch(endSession());
  expect(photoPicker.deletePhotosExcept).toHaveBeenLastCalledWith([]);
});
