import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { baseApi } from '../services/api/baseApi';
import { inspectionDraftsSlice } from './inspectionDraftsSlice';
import { listingSearchSlice } from './listingSearchSlice';
import { installationSlice } from './installationSlice';
import { networkSlice } from './networkSlice';
import { serverClockSlice } from './serverClockSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';
import { trendsSlice } from './trendsSlice';

/** Stores the slice's fields (all, unless `whitelist` names them) in AsyncStorage. */
function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  whitelist?: string[],
) {
  return persistReducer(
    {
      key: slice.name,
      version: 1,
      storage: AsyncStorage,
      timeout: 0,
      whitelist,
    },
    slice.reducer,
  );
}

export function createRootReducer() {
  return combineReducers({
    api: baseApi.reducer,
    inspectionDrafts: persistSlice(inspectionDraftsSlice),
    listingSearch: persistSlice(listingSearchSlice),
    installation: persistSlice(installationSlice),
    network: networkSlice.reducer,
    serverClock: persistSlice(serverClockSlice),
    session: persistSlice(sessionSlice, ['userId']),
    settings: persistSlice(settingsSlice),
    toast: toastSlice.reducer,
    trends: trendsSlice.reducer,
  });
}
