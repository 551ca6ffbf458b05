import type { Feature } from '../feature.js';
import { systemRoutes } from './routes.js';

export const systemFeature: Feature = { routes: systemRoutes };
