import { getClientAddress } from '../../http/rateLimit.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  clearRecentViews,
  getPreferences,
  recordListingView,
  savePreferences,
} from './profileService.js';
import {
  listingViewSchema,
  preferencesSchema,
  recommendationListSchema,
} from './schemas.js';
import { getRecommendations } from './service.js';

export const recommendationRoutes = [
  defineRoute({
    operationId: 'getRecommendations',
    method: 'get',
    path: '/recommendations',
    summary: 'Recommend available cars, each with its reason',
    tags: ['Recommendations', 'Listings'],
    access: 'optional',
    response: recommendationListSchema,
    handle: ({ context, user }) =>
      getRecommendations(context, user?.id ?? null),
  }),
  defineRoute({
    operationId: 'getPreferences',
    method: 'get',
    path: '/me/preferences',
    summary: "Get the member's budget and hashtags",
    tags: ['Preferences'],
    access: 'member',
    response: preferencesSchema,
    handle: ({ context, user }) => getPreferences(context, user.id),
  }),
  defineRoute({
    operationId: 'savePreferences',
    method: 'put',
    path: '/me/preferences',
    summary: "Replace the member's budget and hashtags",
    tags: ['Preferences', 'Recommendations'],
    access: 'member',
    body: preferencesSchema,
    response: preferencesSchema,
    handle: ({ context, user, body }) =>
      savePreferences(context, user.id, body),
  }),
  defineRoute({
    operationId: 'recordListingView',
    method: 'post',
    path: '/listings/{id}/views',
    summary: 'Record a view for the trends and the recommendations',
    tags: [],
    access: 'optional',
    params: idParamsSchema,
    body: listingViewSchema,
    handle: ({ context, user, params, body, request }) =>
      recordListingView(context, params.id, {
        userId: user?.id ?? null,
        installationId: body.installationId ?? null,
        clientAddress: getClientAddress(request),
      }),
  }),
  defineRoute({
    operationId: 'clearRecentViews',
    method: 'delete',
    path: '/me/recent-views',
    summary: "Erase the member's viewing history",
    tags: ['Recommendations'],
    access: 'member',
    handle: ({ context, user }) => clearRecentViews(context, user.id),
  }),
];
