import type { Feature } from '../feature.js';
import { registerPricingCommands } from './commands.js';
import { pricingRoutes } from './routes.js';

export const pricingFeature: Feature = {
  routes: pricingRoutes,
  registerCommands: registerPricingCommands,
};
