import type { AxiosInstance } from 'axios';
import type { ResponseCache } from '../services/api/responseCache';
import type { DeviceAdapters } from '../services/device/types';

/** The extra argument of thunks and of the base query. */
export interface StoreServices {
  apiBaseUrl: string;
  httpClient: AxiosInstance;
  responseCache: ResponseCache;
  deviceAdapters: DeviceAdapters;
}
