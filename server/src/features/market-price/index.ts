import type { Feature } from '../feature.js';
import { marketPriceRoutes } from './routes.js';

export const marketPriceFeature: Feature = { routes: marketPriceRoutes };
