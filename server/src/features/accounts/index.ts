import type { Feature } from '../feature.js';
import { profileRoutes } from './profileRoutes.js';

export const accountsFeature: Feature = { routes: profileRoutes };
