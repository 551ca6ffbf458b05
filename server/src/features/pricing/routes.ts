import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { createTextSchema } from '../../http/validation.js';
import { catalogSchema, trimListSchema } from './schemas.js';
import { getCatalog, getTrims } from './service.js';

export const pricingRoutes = [
  defineRoute({
    operationId: 'getCatalog',
    method: 'get',
    path: '/catalog',
    summary: 'List the brands, models, years and options that can be priced',
    tags: ['Catalog'],
    access: 'public',
    response: catalogSchema,
    handle: ({ context }) => getCatalog(context),
  }),
  defineRoute({
    operationId: 'getTrims',
    method: 'get',
    path: '/catalog/trims',
    summary: 'List the trims of a model year, the most advertised first',
    tags: ['Catalog'],
    access: 'public',
    query: z.object({
      model: createTextSchema(1, 60),
      year: z.coerce.number().int().min(1900).max(2100),
    }),
    response: trimListSchema,
    handle: ({ context, query }) => getTrims(context, query.model, query.year),
  }),
];
