import type {
  Coordinates,
  PermissionName,
  PermissionState,
  PickedContact,
} from '../../src/services/device/types';

export const DEVICE_STATE_KEY = 'dev:device';

/** What the fake device reports. The preview's controls and the end-to-end tests write it. */
export interface DeviceState {
  /** A permission that is not listed is granted on request. */
  permissions: Partial<Record<PermissionName, PermissionState>>;
  position: Coordinates | null;
  contact: PickedContact | null;
  /** An empty transcript ends recognition with no match. */
  transcript: string;
  speechDurationMs: number;
  isMapAvailable: boolean;
  settingsOpenCount: number;
}

const defaultState: DeviceState = {
  permissions: {},
  position: { lat: 37.4979, lng: 127.0576 },
  contact: { name: '연락처', phoneNumbers: ['010-2345-6789'] },
  transcript: '그랜저',
  speechDurationMs: 1800,
  isMapAvailable: true,
  settingsOpenCount: 0,
};

export function readDeviceState(): DeviceState {
  return {
    ...defaultState,
    ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
  };
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(
    DEVICE_STATE_KEY,
    JSON.stringify({ ...readDeviceState(), ...changes }),
  );
}
