import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { getDiagnosis, getListingDetail } from './detailService.js';
import { diagnosisSchema, listingDetailSchema } from './schemas.js';
import {
  listingCountSchema,
  listingFiltersSchema,
  listingPageSchema,
  searchFilterSchema,
  searchQuerySchema,
} from './searchSchemas.js';
import {
  countListings,
  getListingFilters,
  searchListings,
} from './searchService.js';

export const listingRoutes = [
  defineRoute({
    operationId: 'searchListings',
    method: 'get',
    path: '/listings',
    summary: 'Search the available and reserved cars',
    tags: ['Listings'],
    access: 'public',
    query: searchQuerySchema,
    response: listingPageSchema,
    handle: ({ context, query }) => searchListings(context, query),
  }),
  defineRoute({
    operationId: 'countListings',
    method: 'get',
    path: '/listings/count',
    summary: 'Count the cars that match a search, up to 1,000',
    tags: ['Listings'],
    access: 'public',
    query: searchFilterSchema,
    response: listingCountSchema,
    handle: ({ context, query }) => countListings(context, query),
  }),
  defineRoute({
    operationId: 'getListingFilters',
    method: 'get',
    path: '/listings/filters',
    summary: 'List the hashtags and the bounds of the range filters',
    tags: [],
    access: 'public',
    response: listingFiltersSchema,
    handle: ({ context }) => getListingFilters(context),
  }),
  defineRoute({
    operationId: 'getListing',
    method: 'get',
    path: '/listings/{id}',
    summary: 'Describe a car, with its diagnosis, sensory data and history',
    tags: ['Listings'],
    access: 'optional',
    params: idParamsSchema,
    response: listingDetailSchema,
    handle: ({ context, params, user }) =>
      getListingDetail(context, params.id, user?.id ?? null),
  }),
  defineRoute({
    operationId: 'getListingDiagnosis',
    method: 'get',
    path: '/listings/{id}/diagnosis',
    summary: "List every item of a car's diagnosis",
    tags: [],
    access: 'public',
    params: idParamsSchema,
    response: diagnosisSchema,
    handle: ({ context, params }) => getDiagnosis(context, params.id),
  }),
];
