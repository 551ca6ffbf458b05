import {
  useGetCapabilitiesQuery,
  useGetConnectedCarQuery,
} from '../services/api/generated';
import { useIsSignedIn } from './useStore';

export function useConnectedCar() {
  const isSignedIn = useIsSignedIn();
  const capabilities = useGetCapabilitiesQuery().data;
  const query = useGetConnectedCarQuery(undefined, { skip: !isSignedIn });
  const link = query.currentData?.link;
  return {
    query,
    link,
    /** The link while it can price its car. */
    activeLink: link?.isExpired ? undefined : link,
    /** True until the server reports that it has no connected-car adapter. */
    isSupported: capabilities?.hasConnectedCar !== false,
  };
}
