import { HOUR_MS } from '../../time/clock.js';
import type { Feature } from '../feature.js';
import { photoRoutes } from './routes.js';
import { prunePhotos } from './service.js';

export const photosFeature: Feature = {
  routes: photoRoutes,
  jobs: [{ name: 'prunePhotos', intervalMs: HOUR_MS, run: prunePhotos }],
};
