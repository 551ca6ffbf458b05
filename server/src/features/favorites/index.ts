import type { Feature } from '../feature.js';
import { favoriteRoutes } from './routes.js';

export const favoritesFeature: Feature = { routes: favoriteRoutes };
