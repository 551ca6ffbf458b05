import { useIsFocused } from '@react-navigation/native';
import {
  api,
  useGetSaleRequestQuery,
  useListSaleRequestsQuery,
} from '../services/api/generated';
import { useIsSignedIn } from './useStore';

const POLLING_INTERVAL_MS = 20_000;

/** There are no push notifications, so the visible screen polls for the appraiser's and the server's changes. */
function usePollingOptions(hasOpenRequest: boolean) {
  const shouldPoll = useIsFocused() && hasOpenRequest;
  return {
    pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
}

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
