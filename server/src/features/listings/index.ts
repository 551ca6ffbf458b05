import type { Feature } from '../feature.js';
import { registerListingCommands } from './commands.js';
import { mediaRoutes } from './mediaRoutes.js';
import { listingRoutes } from './routes.js';

export const listingsFeature: Feature = {
  routes: [...listingRoutes, ...mediaRoutes],
  registerCommands: registerListingCommands,
};
