import type { AppThunk } from './store';

/** Deletes the picked photos that no inspection draft uses. After a failure, the next launch deletes them. */
export function deleteUnusedPhotos(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { deviceAdapters }) => {
    const drafts = Object.values(getState().inspectionDrafts.draftsByJobId);
    return deviceAdapters.photoPicker
      .deletePhotosExcept(drafts.flatMap(draft => draft.photos))
      .catch(() => undefined);
  };
}
