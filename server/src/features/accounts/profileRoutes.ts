import { defineRoute } from '../../http/route.js';
import { userSchema } from './schemas.js';

export const profileRoutes = [
  defineRoute({
    operationId: 'getCurrentUser',
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    tags: ['Account'],
    access: 'member',
    response: userSchema,
    handle: ({ user }) => user,
  }),
];
