import { HOUR_MS } from '../../time/clock.js';
import type { Feature } from '../feature.js';
import { deleteExpiredConsents } from './queries.js';
import { connectedCarRoutes } from './routes.js';

export const connectedCarFeature: Feature = {
  routes: connectedCarRoutes,
  jobs: [
    {
      name: 'deleteExpiredConsents',
      intervalMs: HOUR_MS,
      run: ({ pool, clock }) => deleteExpiredConsents(pool, clock.now()),
    },
  ],
};
