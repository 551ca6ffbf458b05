import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  api,
  useGetAppraiserScheduleQuery,
  type AppraiserJobDetail,
} from '../services/api/generated';
import { draftCleared } from '../store/inspectionDraftsSlice';
import { useAppDispatch, useAppSelector } from './useStore';

const POLLING_INTERVAL_MS = 60_000;
const PREFETCH_OPTIONS = { ifOlderThan: 300 };

/** Also loads today's jobs, so that their forms open in a car park without a connection. */
export function useScheduleQuery() {
  const prefetchJob = api.usePrefetch('getAppraiserJob', PREFETCH_OPTIONS);
  const query = useGetAppraiserScheduleQuery(undefined, {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const todayJobs = query.currentData?.today;
  useEffect(() => {
    todayJobs?.forEach(({ id }) => prefetchJob({ id }));
  }, [todayJobs, prefetchJob]);
  return query;
}

export function useInspectionDraft(jobId: string) {
  return useAppSelector(state => state.inspectionDrafts.draftsByJobId[jobId]);
}

/** Returns a function that shows a write's response without waiting for the refetch, and clears the job's draft. */
export function useApplySavedJob(): (job: AppraiserJobDetail) => void {
  const dispatch = useAppDispatch();
  return job => {
    dispatch(
      api.util.updateQueryData('getAppraiserJob', { id: job.id }, () => job),
    );
    dispatch(draftCleared(job.id));
  };
}
