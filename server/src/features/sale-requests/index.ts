import { SECOND_MS } from '../../time/clock.js';
import type { Feature } from '../feature.js';
import { assignAppraisers } from './assignmentService.js';
import { expireOffers } from './offerService.js';
import { saleRequestRoutes } from './routes.js';

export const saleRequestsFeature: Feature = {
  routes: saleRequestRoutes,
  jobs: [
    {
      name: 'assignAppraisers',
      intervalMs: 30 * SECOND_MS,
      run: assignAppraisers,
    },
    { name: 'expireOffers', intervalMs: 60 * SECOND_MS, run: expireOffers },
  ],
};
