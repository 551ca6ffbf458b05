import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context.js';
import type { Job } from './job.js';

async function repeatJob(
  context: Context,
  job: Job,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.run(context);
    } catch (err) {
      context.logger.error({ err, job: job.name }, 'Job failed');
    }
    // `sleep` rejects only when `signal` aborts, which ends the loop.
    await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Runs each job now and at its interval. The returned function stops them and awaits the running ones. */
export function startJobs(context: Context, jobs: Job[]): () => Promise<void> {
  const controller = new AbortController();
  const loops = jobs.map(job =>
    repeatJob(context, job, AbortSignal.any([controller.signal])),
  );
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
