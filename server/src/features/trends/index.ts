import { HOUR_MS } from '../../time/clock.js';
import type { Feature } from '../feature.js';
import { registerTrendCommands } from './commands.js';
import { pruneViewKeys } from './eventService.js';
import { trendRoutes } from './routes.js';

export const trendsFeature: Feature = {
  routes: trendRoutes,
  jobs: [{ name: 'pruneViewKeys', intervalMs: HOUR_MS, run: pruneViewKeys }],
  registerCommands: registerTrendCommands,
};
