import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionName, PermissionState } from '../services/device/types';
import { useDeviceAdapters } from './useServices';

export const PERMISSION_NAMES: PermissionName[] = [
  'photoLibrary',
  'camera',
  'phone',
  'contacts',
  'microphone',
  'location',
];

/** Reads each state without requesting it, and again on return to the app. A state is undefined until read. */
export function usePermissionStates() {
  const { permissions } = useDeviceAdapters();
  const [states, setStates] = useState<
    Partial<Record<PermissionName, PermissionState>>
  >({});

  useEffect(() => {
    function readStates() {
      PERMISSION_NAMES.forEach(async name => {
        const state = await permissions
          .checkPermission(name)
          .catch(() => 'unavailable' as const);
        setStates(previousStates => ({ ...previousStates, [name]: state }));
      });
    }
    readStates();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        readStates();
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  return states;
}
