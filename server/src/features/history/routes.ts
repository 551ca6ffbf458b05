import { z } from 'zod';
import { getClientAddress } from '../../http/rateLimit.js';
import { defineRoute } from '../../http/route.js';
import { plateSchema } from '../vehicles/schemas.js';
import { lookUpHistory } from './lookupService.js';
import { historyReportSchema } from './schemas.js';

export const historyRoutes = [
  // POST keeps the plate out of URLs, which proxies log.
  defineRoute({
    operationId: 'lookUpHistory',
    method: 'post',
    path: '/history/lookup',
    summary:
      "Get a plate's history report, which is absent when there is no record",
    tags: [],
    access: 'member',
    body: z.object({ plate: plateSchema }),
    response: z.object({ report: historyReportSchema.optional() }),
    handle: ({ context, user, body, request }) =>
      lookUpHistory(context, body.plate, {
        userId: user.id,
        clientAddress: getClientAddress(request),
      }),
  }),
];
