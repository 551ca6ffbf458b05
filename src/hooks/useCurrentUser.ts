import { useGetCurrentUserQuery, type User } from '../services/api/generated';
import { useAppSelector } from './useStore';

/** The query stays subscribed while an expired session signs in again, so screens keep their data. */
export function useCurrentUserQuery() {
  const isGuest = useAppSelector(state => state.session.userId === null);
  return useGetCurrentUserQuery(undefined, { skip: isGuest });
}

/** Returns undefined for a guest, and until the profile has loaded. */
export function useCurrentUser(): User | undefined {
  return useCurrentUserQuery().currentData;
}
