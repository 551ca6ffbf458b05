import { computeDistanceKm } from '../districts/service.js';
import type { SaleRequestRow } from './queries.js';

// An appraiser with no job that day ranks as this far away, so that a distant job is not preferred.
const IDLE_DISTANCE_KM = 30;

/** Returns the appraiser who is free in the request's slot and has the nearest job in `sameDayJobs`. */
export function chooseAppraiser(
  request: SaleRequestRow,
  appraiserIds: string[],
  sameDayJobs: SaleRequestRow[],
): string | null {
  const candidates = appraiserIds
    .filter(id => id !== request.userId)
    .map(id => ({
      id,
      jobs: sameDayJobs.filter(job => job.appraiserId === id),
    }))
    .filter(({ jobs }) =>
      jobs.every(
        job => job.slotStart.getTime() !== request.slotStart.getTime(),
      ),
    )
    .map(({ id, jobs }) => ({
      id,
      distanceKm:
        jobs.length === 0
          ? IDLE_DISTANCE_KM
          : Math.min(...jobs.map(job => computeDistanceKm(job, request))),
    }));
  return (
    candidates.toSorted((left, right) => left.distanceKm - right.distanceKm)[0]
      ?.id ?? null
  );
}
