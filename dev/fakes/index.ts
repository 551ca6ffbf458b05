import type { DeviceAdapters } from '../../src/services/device/types';
import { audio } from './audio';
import { readDeviceState } from './deviceState';
import { MapView } from './MapView';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { RemoteImage } from './RemoteImage';
import { speech } from './speech';

const TOKEN_KEY = 'dev:keychain';

export const fakeDeviceAdapters: DeviceAdapters = {
  secureStorage: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  location: { getCurrentPosition: async () => readDeviceState().position },
  contacts: { pickContact: async () => readDeviceState().contact },
  permissions,
  photoPicker,
  speech,
  audio,
  MapView,
  RemoteImage,
};
