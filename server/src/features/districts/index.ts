import type { Feature } from '../feature.js';
import { districtRoutes } from './routes.js';

export const districtsFeature: Feature = { routes: districtRoutes };
