import type { Feature } from '../feature.js';
import { inspectionRoutes } from './routes.js';

export const inspectionsFeature: Feature = { routes: inspectionRoutes };
