import { defineRoute } from '../../http/route.js';
import { marketPriceQuerySchema, marketPriceSchema } from './schemas.js';
import { getMarketPrice } from './service.js';

export const marketPriceRoutes = [
  defineRoute({
    operationId: 'getMarketPrice',
    method: 'get',
    path: '/insights/market-price',
    summary: 'Get the low, typical and high price of a car over mileage',
    tags: ['Catalog'],
    access: 'public',
    query: marketPriceQuerySchema,
    response: marketPriceSchema,
    handle: ({ context, query }) => getMarketPrice(context, query),
  }),
];
