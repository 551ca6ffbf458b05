import { defineRoute } from '../../http/route.js';
import { deletionStatusSchema } from './schemas.js';
import {
  getDeletionStatus,
  requestDeletion,
  withdrawDeletion,
} from './service.js';

// The status depends on the user's orders and sales, and a request changes both.
const tags = ['Account', 'Orders', 'SaleRequests'];

export const deletionRoutes = [
  defineRoute({
    operationId: 'getDeletionStatus',
    method: 'get',
    path: '/me/deletion',
    summary:
      'Get the deletion request, and what blocks or would be ended by one',
    tags,
    access: 'member',
    response: deletionStatusSchema,
    handle: ({ context, user }) => getDeletionStatus(context, user),
  }),
  defineRoute({
    operationId: 'requestDeletion',
    method: 'post',
    path: '/me/deletion',
    summary:
      'Request deletion. Cancels booked inspections and releases a reserved car',
    tags: [...tags, 'Listings'],
    access: 'member',
    response: deletionStatusSchema,
    handle: ({ context, user }) => requestDeletion(context, user.id),
  }),
  defineRoute({
    operationId: 'withdrawDeletion',
    method: 'delete',
    path: '/me/deletion',
    summary: 'Withdraw the deletion request',
    tags,
    access: 'member',
    response: deletionStatusSchema,
    handle: ({ context, user }) => withdrawDeletion(context, user),
  }),
];
