import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListFavoritesQuery,
  type ListingSummary,
} from '../services/api/generated';
import { cacheListingDetails, saveFavorite } from '../store/favoriteThunks';
import { useFailureMessage } from './useFailureMessage';
import { useRequireSignIn } from './useRequireSignIn';
import { useAppDispatch, useIsSignedIn } from './useStore';
import { useToast } from './useToast';

export function useFavoritesQuery() {
  return useListFavoritesQuery(undefined, { skip: !useIsSignedIn() });
}

/** Keeps the favorites and their detail pages in the offline cache, whether or not they were opened. */
export function useOfflineFavorites(): void {
  const dispatch = useAppDispatch();
  const { currentData: favorites } = useFavoritesQuery();
  useEffect(() => {
    if (favorites) {
      dispatch(cacheListingDetails(favorites.items));
    }
  }, [favorites, dispatch]);
}

/** `isFavorite` changes at once and reverts if the request fails. Only this listing's changes re-render the caller. */
export function useFavoriteToggle(listing: ListingSummary) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();
  const getFailureMessage = useFailureMessage();
  const { isSaved } = useListFavoritesQuery(undefined, {
    skip: !useIsSignedIn(),
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ currentData }) => ({
      isSaved: !!currentData?.items.some(({ id }) => id === listing.id),
    }),
  });
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const lastRequest = useRef(Promise.resolve());
  const isFavorite = pendingValue ?? isSaved;

  function reportFailure(error: unknown) {
    const reason = getFailureMessage(error);
    showToast(t('listings.favorites.failed', { reason }), 'negative');
  }

  // Requests run in sequence, so that the last of several quick presses decides the stored value.
  async function sendValue(value: boolean) {
    setPendingValue(value);
    const request = lastRequest.current
      .then(() => dispatch(saveFavorite(listing, value)))
      .catch(reportFailure);
    lastRequest.current = request;
    await request;
    if (lastRequest.current === request) {
      setPendingValue(null);
    }
  }

  return {
    isFavorite,
    toggleFavorite: () => requireSignIn(() => sendValue(!isFavorite)),
  };
}
