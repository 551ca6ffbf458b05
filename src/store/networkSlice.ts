import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface NetworkState {
  isOffline: boolean;
}

const initialState: NetworkState = { isOffline: false };

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    networkChanged: (_state, action: PayloadAction<NetworkState>) =>
      action.payload,
  },
});

export const { networkChanged } = networkSlice.actions;
