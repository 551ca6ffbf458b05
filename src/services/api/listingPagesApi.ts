import { api, type ListingPage, type SearchListingsApiArg } from './generated';

export type ListingCriteria = Omit<SearchListingsApiArg, 'cursor' | 'limit'>;

/** The generator has no infinite queries, so this one pages through `searchListings`. */
export const { useSearchListingPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    searchListingPages: build.infiniteQuery<
      ListingPage,
      ListingCriteria,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/listings',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Listings'],
    }),
  }),
});
