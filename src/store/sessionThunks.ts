import { addTagTypes, api } from '../services/api/generated';
import { deleteUnusedPhotos } from './photoThunks';
import { sessionEnded, sessionStarted } from './sessionSlice';
import type { AppThunk } from './store';

/** Removes the token and everything cached for the member. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceAdapters, responseCache }) => {
    dispatch(sessionEnded());
    await responseCache.clearPrivateResponses();
    dispatch(api.util.resetApiState());
    await deviceAdapters.secureStorage.clearToken();
    await dispatch(deleteUnusedPhotos());
  };
}

export function startSession(
  token: string,
  userId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { deviceAdapters }) => {
    const previousUserId = getState().session.userId;
    if (previousUserId !== null && previousUserId !== userId) {
      await dispatch(endSession());
    }
    await deviceAdapters.secureStorage.setToken(token);
    dispatch(sessionStarted({ token, userId }));
    dispatch(api.util.invalidateTags([...addTagTypes]));
  };
}

/** The iOS keychain survives an uninstall and AsyncStorage does not, so a token without `userId` is removed. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { deviceAdapters }) => {
    const { userId } = getState().session;
    if (userId === null) {
      return deviceAdapters.secureStorage.clearToken();
    }
    const token = await deviceAdapters.secureStorage.getToken();
    if (token === null) {
      return dispatch(endSession());
    }
    dispatch(sessionStarted({ token, userId }));
  };
}
