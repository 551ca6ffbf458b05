import { createContext, useContext } from 'react';
import type { DeviceAdapters } from '../services/device/types';
import type { StoreServices } from '../store/services';

export const ServicesContext = createContext<StoreServices | null>(null);

function useServices(): StoreServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires an AppProviders ancestor');
  }
  return services;
}

export function useDeviceAdapters(): DeviceAdapters {
  return useServices().deviceAdapters;
}

/** Media paths in API responses are relative to this address. */
export function useApiBaseUrl(): string {
  return useServices().apiBaseUrl;
}
