import { HOUR_MS } from '../../time/clock.js';
import type { Feature } from '../feature.js';
import { purgeDeletedUsers } from './purgeService.js';
import { deletionRoutes } from './routes.js';

export const deletionFeature: Feature = {
  routes: deletionRoutes,
  jobs: [
    { name: 'purgeDeletedUsers', intervalMs: HOUR_MS, run: purgeDeletedUsers },
  ],
};
