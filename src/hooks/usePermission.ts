import { useCallback } from 'react';
import type { PermissionName } from '../services/device/types';
import { useDeviceAdapters } from './useServices';

/** Returns a function that requests a permission when needed and resolves to whether its feature is usable. */
export function useEnsurePermission(): (
  name: PermissionName,
) => Promise<boolean> {
  const { permissions } = useDeviceAdapters();
  return useCallback(
    async name =>
      ['granted', 'limited', 'notRequired'].includes(
        await permissions.requestPermission(name),
      ),
    [permissions],
  );
}
