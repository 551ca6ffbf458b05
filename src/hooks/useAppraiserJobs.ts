import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  api,
  useGetAppraiserScheduleQuery,
  type AppraiserJobDetail,
} from '../services/api/generated';
import { draftCleared, draftsPruned } from '../store/inspectionDraftsSlice';
import { useAppDispatch, useAppSelector } from './useStore';

const POLLING_INTERVAL_MS = 60_000;
const PREFETCH_OPTIONS = { ifOlderThan: 300 };

/** Also loads today's jobs, so that their forms open in a car park without a connection, and drops the drafts of withdrawn jobs. */
export function useScheduleQuery() {
  const dispatch = useAppDispatch();
  const prefetchJob = api.usePrefetch('getAppraiserJob', PREFETCH_OPTIONS);
  const query = useGetAppraiserScheduleQuery(undefined, {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const schedule = query.currentData;
  const todayJobs = schedule?.today;
  useEffect(() => {
    todayJobs?.forEach(({ id }) => prefetchJob({ id }));
  }, [todayJobs, prefetchJob]);
  useEffect(() => {
    if (schedule) {
      const { unfinished, today, upcoming } = schedule;
      const jobs = [...unfinished, ...today, ...upcoming];
      dispatch(draftsPruned(jobs.map(job => job.id)));
    }
  }, [schedule, dispatch]);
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
