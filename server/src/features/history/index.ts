import type { Feature } from '../feature.js';
import { registerHistoryCommands } from './commands.js';
import { historyRoutes } from './routes.js';

export const historyFeature: Feature = {
  routes: historyRoutes,
  registerCommands: registerHistoryCommands,
};
