import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from '../services/api/baseApi';
import { createHttpClient } from '../services/api/httpClient';
import { createResponseCache } from '../services/api/responseCache';
import type { DeviceAdapters } from '../services/device/types';
import { createRootReducer } from './rootReducer';
import type { StoreServices } from './services';

export function createStore(
  deviceAdapters: DeviceAdapters,
  apiBaseUrl: string,
) {
  const services: StoreServices = {
    apiBaseUrl,
    deviceAdapters,
    httpClient: createHttpClient(apiBaseUrl),
    responseCache: createResponseCache(),
  };
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: getDefaultMiddleware =>
      // redux-persist's actions and upload arguments contain functions.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(baseApi.middleware),
  });
  return { store, services };
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;
