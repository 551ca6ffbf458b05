import type { Context } from '../context.js';

/** `run` is idempotent and safe to execute on several instances at once. */
export interface Job {
  name: string;
  intervalMs: number;
  run(context: Context): Promise<unknown>;
}
