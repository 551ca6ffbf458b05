import { useEffect, useMemo, useState } from 'react';
import {
  useSearchListingPagesInfiniteQuery,
  type ListingCriteria,
} from '../services/api/listingPagesApi';
import { listingsLoaded } from '../store/listingSearchSlice';
import { useAppDispatch } from './useStore';

export function useListingPages(criteria: ListingCriteria) {
  const dispatch = useAppDispatch();
  const query = useSearchListingPagesInfiniteQuery(criteria);
  const { isFetching, isFetchNextPageError, fetchNextPage } = query;
  const pages = query.currentData?.pages;
  const nextCursor = pages?.[pages.length - 1]?.nextCursor;

  // A car whose price changes between two requests can be on both pages.
  const listings = useMemo(() => {
    const items = pages?.flatMap(page => page.items) ?? [];
    return [...new Map(items.map(item => [item.id, item])).values()];
  }, [pages]);

  // FlatList reports its end once, so a report during a background refetch must wait for it.
  const [requestedCursor, setRequestedCursor] = useState<string | null>();
  useEffect(() => {
    const isRequested = !!nextCursor && nextCursor === requestedCursor;
    if (isRequested && !isFetching && !isFetchNextPageError) {
      setRequestedCursor(null);
      fetchNextPage();
    }
  }, [
    nextCursor,
    requestedCursor,
    isFetching,
    isFetchNextPageError,
    fetchNextPage,
  ]);

  useEffect(() => {
    if (listings.length > 0) {
      dispatch(listingsLoaded(criteria));
    }
  }, [listings, criteria, dispatch]);

  return {
    query,
    listings,
    requestNextPage: () => setRequestedCursor(nextCursor),
  };
}
