import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';
import { baseApi } from '../services/api/baseApi';
import { subscribeToNetwork } from '../services/network';
import { networkChanged } from './networkSlice';
import { deleteUnusedPhotos } from './photoThunks';
import { restoreSession } from './sessionThunks';
import type { AppStore } from './store';

/** Loads the persisted slices and the session. An unreadable keychain starts the app as a guest. */
export async function restoreStore(store: AppStore): Promise<void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  await store.dispatch(restoreSession()).catch(() => undefined);
  store.dispatch(deleteUnusedPhotos());
}

/** Refetches active queries on reconnection and on return to the app. Returns the function that unsubscribes. */
export function subscribeToDeviceEvents(
  { dispatch, getState }: AppStore,
  apiBaseUrl: string,
): () => void {
  const { onFocus, onFocusLost, onOnline, onOffline } = baseApi.internalActions;
  const unsubscribeFromNetwork = subscribeToNetwork(apiBaseUrl, isOffline => {
    if (isOffline !== getState().network.isOffline) {
      dispatch(networkChanged({ isOffline }));
      dispatch(isOffline ? onOffline() : onOnline());
    }
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    dispatch(state === 'active' ? onFocus() : onFocusLost());
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
