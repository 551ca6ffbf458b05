interface QueryResult<Data> {
  data?: Data;
  currentData?: Data;
  isFetching: boolean;
}

/** Makes `currentData` the previous argument's data while the current one loads, but not after it fails. */
export function keepPreviousData<Query extends QueryResult<unknown>>(
  query: Query,
): Omit<Query, 'currentData'> & {
  currentData: Query['data'];
  isStale: boolean;
} {
  const isStale = query.isFetching && query.currentData === undefined;
  return {
    ...query,
    currentData: isStale ? query.data : query.currentData,
    isStale,
  };
}
