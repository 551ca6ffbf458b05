import type { Feature } from '../feature.js';
import { vehicleRoutes } from './routes.js';

export const vehiclesFeature: Feature = { routes: vehicleRoutes };
