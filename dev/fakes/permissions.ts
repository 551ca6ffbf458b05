import type {
  PermissionName,
  Permissions,
} from '../../src/services/device/types';
import { readDeviceState, updateDeviceState } from './deviceState';

function getState(name: PermissionName) {
  return readDeviceState().permissions[name] ?? 'requestable';
}

export const permissions: Permissions = {
  checkPermission: async name => getState(name),
  async requestPermission(name) {
    if (getState(name) === 'requestable') {
      updateDeviceState({
        permissions: { ...readDeviceState().permissions, [name]: 'granted' },
      });
    }
    return getState(name);
  },
  openSettings: async () =>
    updateDeviceState({
      settingsOpenCount: readDeviceState().settingsOpenCount + 1,
    }),
};
