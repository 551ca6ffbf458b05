import { defineRoute } from '../../http/route.js';
import {
  modelTrendParamsSchema,
  modelTrendQuerySchema,
  modelTrendSchema,
  trendsQuerySchema,
  trendsSchema,
} from './schemas.js';
import { getModelTrend, getTrends } from './service.js';

export const trendRoutes = [
  defineRoute({
    operationId: 'getTrends',
    method: 'get',
    path: '/insights/trends',
    summary: 'Rank the top ten models of a month by views or sales',
    tags: ['Trends'],
    access: 'public',
    query: trendsQuerySchema,
    response: trendsSchema,
    handle: ({ context, query }) => getTrends(context, query),
  }),
  defineRoute({
    operationId: 'getModelTrend',
    method: 'get',
    path: '/insights/trends/{model}',
    summary: "List a model's figures for the twelve months that end at a month",
    tags: ['Trends'],
    access: 'public',
    params: modelTrendParamsSchema,
    query: modelTrendQuerySchema,
    response: modelTrendSchema,
    handle: ({ context, params, query }) =>
      getModelTrend(context, params.model, query),
  }),
];
