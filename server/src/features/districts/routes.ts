import { defineRoute } from '../../http/route.js';
import {
  coordinatesQuerySchema,
  districtListSchema,
  searchQuerySchema,
} from './schemas.js';
import { findNearbyDistricts, searchDistricts } from './service.js';

export const districtRoutes = [
  defineRoute({
    operationId: 'searchDistricts',
    method: 'get',
    path: '/districts',
    summary: 'Search districts by Korean or English name (at most 50)',
    tags: ['Districts'],
    access: 'public',
    query: searchQuerySchema,
    response: districtListSchema,
    handle: ({ query }) => ({ districts: searchDistricts(query.query) }),
  }),
  defineRoute({
    operationId: 'listNearbyDistricts',
    method: 'get',
    path: '/districts/nearby',
    summary: 'List up to 5 districts centred within 50 km, nearest first',
    tags: ['Districts'],
    access: 'public',
    query: coordinatesQuerySchema,
    response: districtListSchema,
    handle: ({ query }) => ({ districts: findNearbyDistricts(query) }),
  }),
];
