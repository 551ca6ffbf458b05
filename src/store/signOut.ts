import { endSession } from './sessionThunks';
import type { AppThunk } from './store';

/** Ends the session on this device without waiting for the server, so that it also works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, getState, { httpClient }) => {
    // Not the generated endpoint: it reads the token from the store after `endSession` has removed it.
    httpClient
      .post('/auth/signout', undefined, {
        headers: { Authorization: `Bearer ${getState().session.token}` },
      })
      .catch(() => undefined);
    return dispatch(endSession());
  };
}
