import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { maskedAccountSchema, payoutAccountInputSchema } from './schemas.js';
import { savePayoutAccount } from './service.js';

export const payoutRoutes = [
  defineRoute({
    operationId: 'savePayoutAccount',
    method: 'put',
    path: '/sale-requests/{id}/payout-account',
    summary: 'Set or correct the bank account of an accepted sale',
    tags: ['SaleRequests'],
    access: 'member',
    params: idParamsSchema,
    body: payoutAccountInputSchema,
    response: maskedAccountSchema,
    handle: ({ context, user, params, body }) =>
      savePayoutAccount(context, user.id, params.id, body),
  }),
];
