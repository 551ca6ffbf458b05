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
    summary: "Get a plate's history report, or null when there is no record",
    tags: [],
    access: 'member',
    body: z.object({ plate: plateSchema }),
    response: z.object({ report: z.union([historyReportSchema, z.null()]) }),
    handle: async ({ context, user, body, request }) => ({
      report: await lookUpHistory(context, body.plate, {
        userId: user.id,
        clientAddress: getClientAddress(request),
      }),
    }),
  }),
];
