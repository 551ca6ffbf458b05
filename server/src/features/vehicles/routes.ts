import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { estimateSchema } from './schemas.js';
import { getOwnedEstimate } from './service.js';

export const vehicleRoutes = [
  defineRoute({
    operationId: 'getEstimate',
    method: 'get',
    path: '/estimates/{id}',
    summary: 'Get an estimate with the car as it was priced',
    tags: ['Estimates'],
    access: 'member',
    params: idParamsSchema,
    response: estimateSchema,
    handle: ({ context, user, params }) =>
      getOwnedEstimate(context, user.id, params.id),
  }),
];
