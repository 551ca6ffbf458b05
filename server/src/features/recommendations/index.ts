import type { Feature } from '../feature.js';
import { recommendationRoutes } from './routes.js';

export const recommendationsFeature: Feature = { routes: recommendationRoutes };
