import { defineRoute } from '../../http/route.js';
import { tipListSchema } from './schemas.js';
import { listTips } from './service.js';

export const tipRoutes = [
  defineRoute({
    operationId: 'listTips',
    method: 'get',
    path: '/tips',
    summary: 'List every tip with its full text, newest first',
    tags: ['Tips'],
    access: 'public',
    response: tipListSchema,
    handle: async ({ context }) => ({ items: await listTips(context) }),
  }),
];
