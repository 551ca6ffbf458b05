import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import {
  callbackQuerySchema,
  connectedCarLinkSchema,
  consentGrantSchema,
} from './schemas.js';
import {
  CALLBACK_PATH,
  completeConsent,
  findLink,
  startConsent,
  unlinkCar,
} from './service.js';

export const connectedCarRoutes = [
  defineRoute({
    operationId: 'getConnectedCar',
    method: 'get',
    path: '/me/connected-car',
    summary: 'Get the linked car, which is absent without a link',
    tags: ['ConnectedCar'],
    access: 'member',
    response: z.object({ link: connectedCarLinkSchema.optional() }),
    handle: async ({ context, user }) => ({
      link: (await findLink(context, user.id)) ?? undefined,
    }),
  }),
  defineRoute({
    operationId: 'startConnectedCarConsent',
    method: 'post',
    path: '/me/connected-car/consents',
    summary: "Get the address of the maker's consent page",
    tags: [],
    access: 'member',
    status: 201,
    response: z.object({ consentUrl: z.string() }),
    handle: async ({ context, user }) => ({
      consentUrl: await startConsent(context, user.id),
    }),
  }),
  defineRoute({
    operationId: 'returnFromConnectedCarConsent',
    method: 'get',
    path: CALLBACK_PATH,
    summary:
      "Redirect the maker's result to the app, whose session completes the link",
    tags: [],
    access: 'public',
    query: callbackQuerySchema,
    status: 302,
    rawContentTypes: ['text/plain', 'text/html'],
    handle({ context, query, response }) {
      const deepLink = `${context.settings.appLinkPrefix}connected-car?${new URLSearchParams(query)}`;
      response.set('Cache-Control', 'no-store').redirect(deepLink);
    },
  }),
  defineRoute({
    operationId: 'linkConnectedCar',
    method: 'put',
    path: '/me/connected-car',
    summary: 'Complete a consent and store the link',
    tags: ['ConnectedCar'],
    access: 'member',
    body: consentGrantSchema,
    handle: ({ context, user, body }) =>
      completeConsent(context, user.id, body),
  }),
  defineRoute({
    operationId: 'unlinkConnectedCar',
    method: 'delete',
    path: '/me/connected-car',
    summary: 'Remove the link and its token',
    tags: ['ConnectedCar'],
    access: 'member',
    handle: ({ context, user }) => unlinkCar(context, user.id),
  }),
];
