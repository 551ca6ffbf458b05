import type { RegisterCommands } from '../cli/commandContext.js';
import type { Route } from '../http/route.js';
import type { Job } from '../jobs/job.js';

export interface Feature {
  routes?: Route[];
  jobs?: Job[];
  registerCommands?: RegisterCommands;
}
