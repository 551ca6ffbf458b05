import { useGetCorporateOverviewQuery } from '../services/api/generated';
import { useAppSelector } from './useStore';

/** Skipped for a guest. Stays subscribed while an expired session signs in again, so a form keeps its input. */
export function useCorporateOverviewQuery() {
  const isGuest = useAppSelector(state => state.session.userId === null);
  return useGetCorporateOverviewQuery(undefined, { skip: isGuest });
}
