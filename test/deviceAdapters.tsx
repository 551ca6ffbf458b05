import { View } from 'react-native';

export function createTestDeviceAdapters({ photoPicker, ...overrides } = {}) {
  let storedToken = null;
  return {
    secureStorage: {
      getToken: async () => storedToken,
      setToken: async token => {
        storedToken = token;
      },
      clearToken: async () => {
        storedToken = null;
      },
    },
    permissions: {
      checkPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      openSettings: jest.fn(),
    },
    location: { getCurrentPosition: async () => null },
    photoPicker: {
      pickPhotos: async () => [],
      resolveUri: ({ uri }) => uri,
      deletePhotosExcept: jest.fn(async () => undefined),
      createUploadBody: async () => new FormData(),
      ...photoPicker,
    },
    contacts: { pickContact: async () => null },
    speech: { startRecognition: () => () => undefined },
    audio: { loadClip: jest.fn() },
    MapView: View,
    RemoteImage: View,
    ...overrides,
  };
}
