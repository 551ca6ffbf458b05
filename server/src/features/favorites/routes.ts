import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { listingSummarySchema } from '../listings/schemas.js';
import { addFavorite, listFavorites, removeFavorite } from './service.js';

export const favoriteRoutes = [
  defineRoute({
    operationId: 'listFavorites',
    method: 'get',
    path: '/favorites',
    summary: "List the member's favorite cars, the latest first",
    tags: ['Favorites', 'Listings'],
    access: 'member',
    response: z
      .object({ items: z.array(listingSummarySchema) })
      .meta({ id: 'FavoriteList' }),
    handle: async ({ context, user }) => ({
      items: await listFavorites(context, user.id),
    }),
  }),
  defineRoute({
    operationId: 'addFavorite',
    method: 'put',
    path: '/favorites/{id}',
    summary: 'Add a listing to the favorites',
    tags: ['Favorites'],
    access: 'member',
    params: idParamsSchema,
    handle: ({ context, user, params }) =>
      addFavorite(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'removeFavorite',
    method: 'delete',
    path: '/favorites/{id}',
    summary: 'Remove a listing from the favorites',
    tags: ['Favorites'],
    access: 'member',
    params: idParamsSchema,
    handle: ({ context, user, params }) =>
      removeFavorite(context, user.id, params.id),
  }),
];
