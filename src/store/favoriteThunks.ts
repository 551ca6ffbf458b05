import { api, type ListingSummary } from '../services/api/generated';
import type { AppThunk } from './store';

/** Updates the cached list on success, so that it is correct before its refetch completes. */
export function saveFavorite(
  listing: ListingSummary,
  isFavorite: boolean,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const { addFavorite, removeFavorite } = api.endpoints;
    const request = isFavorite
      ? dispatch(addFavorite.initiate({ id: listing.id }))
      : dispatch(removeFavorite.initiate({ id: listing.id }));
    await request.unwrap();
    dispatch(
      api.util.updateQueryData('listFavorites', undefined, ({ items }) => {
        const index = items.findIndex(({ id }) => id === listing.id);
        if (isFavorite && index === -1) {
          items.unshift(listing);
        } else if (!isFavorite && index !== -1) {
          items.splice(index, 1);
        }
      }),
    );
  };
}

/** Downloads, one at a time, each detail page that the offline cache lacks. */
export function cacheListingDetails(
  listings: ListingSummary[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { responseCache }) => {
    for (const { id } of listings) {
      const isCached = await responseCache.readResponse(`/listings/${id}`);
      if (!isCached && !getState().network.isOffline) {
        await dispatch(
          api.endpoints.getListing.initiate({ id }, { subscribe: false }),
        );
      }
    }
  };
}
