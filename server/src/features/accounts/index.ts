import { HOUR_MS } from '../../time/clock.js';
import type { Feature } from '../feature.js';
import { authRoutes } from './authRoutes.js';
import { pruneExpiredCredentials } from './authService.js';
import { profileRoutes } from './profileRoutes.js';

export const accountsFeature: Feature = {
  routes: [...authRoutes, ...profileRoutes],
  jobs: [
    {
      name: 'pruneExpiredCredentials',
      intervalMs: HOUR_MS,
      run: pruneExpiredCredentials,
    },
  ],
};
