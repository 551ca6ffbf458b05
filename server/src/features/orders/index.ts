import { SECOND_MS } from '../../time/clock.js';
import type { Feature } from '../feature.js';
import { registerOrderCommands } from './commands.js';
import { reconcilePayments } from './paymentService.js';
import { orderRoutes } from './routes.js';
import { releaseReservations } from './transitionService.js';

export const ordersFeature: Feature = {
  routes: orderRoutes,
  jobs: [
    {
      name: 'releaseReservations',
      intervalMs: 30 * SECOND_MS,
      run: context => releaseReservations(context),
    },
    {
      name: 'reconcilePayments',
      intervalMs: 10 * SECOND_MS,
      run: reconcilePayments,
    },
  ],
  registerCommands: registerOrderCommands,
};
