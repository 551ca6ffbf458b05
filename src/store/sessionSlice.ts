import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** Persisted only in the keychain. */
  token: string | null;
  /** Null until someone signs in on this installation, and after sign-out. */
  userId: string | null;
  /** True from a 401 until Sign in closes. Members' screens stay mounted meanwhile, keeping their input. */
  isExpired: boolean;
}

const initialState: SessionState = {
  token: null,
  userId: null,
  isExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      action: PayloadAction<{ token: string; userId: string }>,
    ) => ({
      ...action.payload,
      isExpired: false,
    }),
    sessionExpired: state => ({ ...state, token: null, isExpired: true }),
    /** Slices that hold a member's data reset on this action. */
    sessionEnded: () => initialState,
  },
});

export const { sessionStarted, sessionExpired, sessionEnded } =
  sessionSlice.actions;
