import type { Feature } from '../feature.js';
import { registerTipCommands } from './commands.js';
import { tipRoutes } from './routes.js';

export const tipsFeature: Feature = {
  routes: tipRoutes,
  registerCommands: registerTipCommands,
};
