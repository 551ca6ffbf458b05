import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ListingCriteria } from '../services/api/listingPagesApi';
import { sessionEnded } from './sessionSlice';

/** The criteria of the last list with results, which the Buy tab reopens when the app starts offline. */
const initialState: { lastCriteria: ListingCriteria } = { lastCriteria: {} };

export const listingSearchSlice = createSlice({
  name: 'listingSearch',
  initialState,
  reducers: {
    listingsLoaded: (state, action: PayloadAction<ListingCriteria>) => {
      state.lastCriteria = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { listingsLoaded } = listingSearchSlice.actions;
