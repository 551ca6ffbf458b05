import type { Feature } from '../feature.js';
import { registerPayoutCommands } from './commands.js';
import { payoutRoutes } from './routes.js';

export const payoutsFeature: Feature = {
  routes: payoutRoutes,
  registerCommands: registerPayoutCommands,
};
