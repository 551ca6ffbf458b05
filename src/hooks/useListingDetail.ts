import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  useGetListingQuery,
  useRecordListingViewMutation,
} from '../services/api/generated';
import { useAppSelector, useIsOffline, useIsSignedIn } from './useStore';

const RESERVATION_POLLING_INTERVAL_MS = 30_000;

/** Records one view per mount, once the listing has loaded online. A failure is ignored. */
function useRecordView(id: string | undefined) {
  const [recordView] = useRecordListingViewMutation();
  const installationId = useAppSelector(state => state.installation.id);
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();
  const recordedId = useRef<string>(undefined);
  useEffect(() => {
    if (id && !isOffline && recordedId.current !== id) {
      recordedId.current = id;
      recordView({ id, body: isSignedIn ? {} : { installationId } });
    }
  }, [id, installationId, isOffline, isSignedIn, recordView]);
}

export function useListingDetail(id: string) {
  const query = useGetListingQuery({ id });
  const isFocused = useIsFocused();
  // A second subscription polls a reserved car, so that Buy returns when the reservation ends.
  useGetListingQuery(
    { id },
    {
      skip: !isFocused || query.currentData?.state !== 'reserved',
      pollingInterval: RESERVATION_POLLING_INTERVAL_MS,
      skipPollingIfUnfocused: true,
    },
  );
  useRecordView(query.currentData?.id);
  return query;
}
