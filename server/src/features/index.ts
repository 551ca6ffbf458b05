import type { Feature } from './feature.js';
import { systemFeature } from './system/index.js';

export const features: Feature[] = [systemFeature];

export const routes = features.flatMap(feature => feature.routes ?? []);
export const jobs = features.flatMap(feature => feature.jobs ?? []);
