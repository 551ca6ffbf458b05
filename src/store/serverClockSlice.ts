import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const serverClockSlice = createSlice({
  name: 'serverClock',
  /** `offsetMs` is the server's time minus the phone's. */
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured: (_state, action: PayloadAction<number>) => ({
      offsetMs: action.payload,
    }),
  },
});

export const { clockOffsetMeasured } = serverClockSlice.actions;
