import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionState } from '../types';

/** The system photo picker, the dialler and iOS's contact picker run outside the app and need no permission. */
function getSystemPermissions(name: PermissionName): Permission[] {
  const { IOS, ANDROID } = PERMISSIONS;
  const permissionsByName: Partial<Record<PermissionName, Permission[]>> =
    Platform.OS === 'ios'
      ? {
          camera: [IOS.CAMERA],
          microphone: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
          location: [IOS.LOCATION_WHEN_IN_USE],
        }
      : {
          camera: [ANDROID.CAMERA],
          contacts: [ANDROID.READ_CONTACTS],
          microphone: [ANDROID.RECORD_AUDIO],
          location: [
            ANDROID.ACCESS_FINE_LOCATION,
            ANDROID.ACCESS_COARSE_LOCATION,
          ],
        };
  return permissionsByName[name] ?? [];
}

function combineStatuses(
  name: PermissionName,
  statuses: PermissionStatus[],
): PermissionState {
  if (statuses.every(status => status === 'granted')) {
    return 'granted';
  }
  // Android grants an approximate location without the precise one.
  if (
    statuses.includes('limited') ||
    (name === 'location' && statuses.includes('granted'))
  ) {
    return 'limited';
  }
  if (statuses.includes('unavailable')) {
    return 'unavailable';
  }
  // Android reports 'blocked' only in answer to a request.
  return statuses.includes('blocked') ? 'blocked' : 'requestable';
}

async function resolveState(
  name: PermissionName,
  getStatuses: typeof checkMultiple,
): Promise<PermissionState> {
  const systemPermissions = getSystemPermissions(name);
  if (systemPermissions.length === 0) {
    return 'notRequired';
  }
  return combineStatuses(
    name,
    Object.values(await getStatuses(systemPermissions)),
  );
}

export const permissions: Permissions = {
  checkPermission: name => resolveState(name, checkMultiple),
  async requestPermission(name) {
    const state = await resolveState(name, checkMultiple);
    return state === 'requestable'
      ? resolveState(name, requestMultiple)
      : state;
  },
  openSettings: () => openSettings('application'),
};
