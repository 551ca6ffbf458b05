import {
  api,
  useGetSaleRequestQuery,
  useListSaleRequestsQuery,
} from '../services/api/generated';
import { usePollingOptions } from './usePollingOptions';
import { useIsSignedIn } from './useStore';

/** Skipped for a guest. */
export function useSaleRequestsQuery() {
  const skip = !useIsSignedIn();
  const { currentData } = api.endpoints.listSaleRequests.useQueryState(
    undefined,
    { skip },
  );
  const options = usePollingOptions(
    !!currentData?.some(request => request.isOpen),
  );
  return useListSaleRequestsQuery(undefined, { ...options, skip });
}

export function useSaleRequestQuery(id: string) {
  const { currentData } = api.endpoints.getSaleRequest.useQueryState({ id });
  return useGetSaleRequestQuery(
    { id },
    usePollingOptions(!!currentData?.isOpen),
  );
}
