import type { Feature } from '../feature.js';
import { pricingRoutes } from './routes.js';

export const pricingFeature: Feature = { routes: pricingRoutes };
