import type { Feature } from '../feature.js';
import { registerCorporateCommands } from './commands.js';
import { corporateRoutes } from './routes.js';

export const corporateFeature: Feature = {
  routes: corporateRoutes,
  registerCommands: registerCorporateCommands,
};
