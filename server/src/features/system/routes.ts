import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { listCards } from '../orders/service.js';
import { checkReadiness } from './service.js';

const capabilitiesSchema = z
  .object({
    hasSms: z.boolean(),
    hasConnectedCar: z.boolean(),
    hasCardPayment: z.boolean(),
    customerCenterPhone: z.string(),
  })
  .meta({ id: 'Capabilities' });

export const systemRoutes = [
  defineRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Report that the process is serving requests',
    tags: ['System'],
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: () => ({ status: 'ok' as const }),
  }),
  defineRoute({
    operationId: 'getReadiness',
    method: 'get',
    path: '/ready',
    summary: 'Report that the database answers, or fail with 503',
    tags: ['System'],
    access: 'public',
    response: z.object({ status: z.literal('ready') }),
    handle: async ({ context }) => {
      await checkReadiness(context);
      return { status: 'ready' as const };
    },
  }),
  defineRoute({
    operationId: 'getCapabilities',
    method: 'get',
    path: '/capabilities',
    summary: 'List the optional services that this deployment provides',
    tags: ['System'],
    access: 'public',
    response: capabilitiesSchema,
    handle: ({ context }) => ({
      hasSms: context.smsGateway !== null,
      hasConnectedCar: context.connectedCarService !== null,
      hasCardPayment: listCards(context).length > 0,
      customerCenterPhone: context.settings.customerCenterPhone,
    }),
  }),
];
