import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ManualOfferLine } from '../services/api/generated';
import { sessionEnded, sessionExpired, sessionStarted } from './sessionSlice';

export interface InspectionDraft {
  /** As typed. */
  mileage: string;
  notes: string;
  lines: ManualOfferLine[];
  photos: Array<{
    key: string;
    uri: string;
    photoId: string | null;
    thumbnailUrl?: string;
  }>;
}

interface InspectionDraftsState {
  ownerId: string | null;
  isSessionExpired: boolean;
  draftsByJobId: Record<string, InspectionDraft>;
}

const initialState: InspectionDraftsState = {
  ownerId: null,
  isSessionExpired: false,
  draftsByJobId: {},
};

export const inspectionDraftsSlice = createSlice({
  name: 'inspectionDrafts',
  initialState,
  reducers: {
    draftSaved(
      state,
      { payload }: PayloadAction<{ jobId: string; draft: InspectionDraft }>,
    ) {
      state.draftsByJobId[payload.jobId] = payload.draft;
    },
    draftCleared(state, { payload: jobId }: PayloadAction<string>) {
      delete state.draftsByJobId[jobId];
    },
    /** Removes the draft of every job that is not in `openJobIds`. */
    draftsPruned(state, { payload: openJobIds }: PayloadAction<string[]>) {
      Object.keys(state.draftsByJobId)
        .filter(jobId => !openJobIds.includes(jobId))
        .forEach(jobId => delete state.draftsByJobId[jobId]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload: { userId } }) => ({
        ownerId: userId,
        isSessionExpired: false,
        draftsByJobId: state.ownerId === userId ? state.draftsByJobId : {},
      }))
      .addCase(sessionExpired, state => ({ ...state, isSessionExpired: true }))
      // Closing Sign in after an expiry also ends the session; the drafts then wait for the same user.
      .addCase(sessionEnded, state =>
        state.isSessionExpired ? state : initialState,
      ),
});

export const { draftSaved, draftCleared, draftsPruned } =
  inspectionDraftsSlice.actions;
