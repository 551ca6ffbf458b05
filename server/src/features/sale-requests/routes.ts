import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema, idSchema } from '../../http/validation.js';
import { photoQuerySchema } from '../photos/schemas.js';
import { sendPhoto } from '../photos/sendPhoto.js';
import {
  cancelSaleRequest,
  createSaleRequest,
  getBookingEligibility,
  rescheduleSaleRequest,
} from './bookingService.js';
import { MAXIMUM_LISTED_REQUESTS } from './limits.js';
import { decideOffer } from './offerService.js';
import {
  bookingEligibilitySchema,
  newSaleRequestSchema,
  rescheduleSchema,
  saleRequestSchema,
  saleRequestSummarySchema,
  slotAvailabilitySchema,
} from './schemas.js';
import {
  getSaleRequest,
  listSaleRequests,
  readSaleRequestPhoto,
} from './service.js';
import { getSlotAvailability } from './slotService.js';

const tags = ['SaleRequests'];

export const saleRequestRoutes = [
  defineRoute({
    operationId: 'getInspectionSlots',
    method: 'get',
    path: '/inspection-slots',
    summary: 'List the bookable days and which of their slots are free',
    tags,
    access: 'member',
    response: slotAvailabilitySchema,
    handle: ({ context, user }) => getSlotAvailability(context, user.id),
  }),
  defineRoute({
    operationId: 'getBookingEligibility',
    method: 'get',
    path: '/estimates/{id}/booking-eligibility',
    summary: 'Report whether an inspection can be booked from an estimate',
    tags,
    access: 'member',
    params: idParamsSchema,
    response: bookingEligibilitySchema,
    handle: ({ context, user, params }) =>
      getBookingEligibility(context, user, params.id),
  }),
  defineRoute({
    operationId: 'createSaleRequest',
    method: 'post',
    path: '/sale-requests',
    summary: 'Book an inspection',
    tags,
    access: 'member',
    body: newSaleRequestSchema,
    status: 201,
    response: saleRequestSchema,
    handle: ({ context, user, body }) =>
      createSaleRequest(context, user.id, body),
  }),
  defineRoute({
    operationId: 'listSaleRequests',
    method: 'get',
    path: '/sale-requests',
    summary: `List up to ${MAXIMUM_LISTED_REQUESTS} of the user's sale requests, open ones first`,
    tags,
    access: 'member',
    response: z.array(saleRequestSummarySchema),
    handle: ({ context, user }) => listSaleRequests(context, user.id),
  }),
  defineRoute({
    operationId: 'getSaleRequest',
    method: 'get',
    path: '/sale-requests/{id}',
    summary: 'Get a sale request with its events',
    tags,
    access: 'member',
    params: idParamsSchema,
    response: saleRequestSchema,
    handle: ({ context, user, params }) =>
      getSaleRequest(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'getSaleRequestPhoto',
    method: 'get',
    path: '/sale-requests/{id}/photos/{photoId}',
    summary:
      'Get a photo of a sale request, as its seller or assigned appraiser',
    tags,
    access: 'member',
    params: idParamsSchema.extend({ photoId: idSchema }),
    query: photoQuerySchema,
    rawContentTypes: ['image/jpeg'],
    handle: async ({ context, user, params, query, response }) =>
      sendPhoto(
        response,
        await readSaleRequestPhoto(
          context,
          user,
          params.id,
          params.photoId,
          query.size,
        ),
      ),
  }),
  defineRoute({
    operationId: 'rescheduleSaleRequest',
    method: 'post',
    path: '/sale-requests/{id}/reschedule',
    summary: 'Move the inspection to another slot',
    tags,
    access: 'member',
    params: idParamsSchema,
    body: rescheduleSchema,
    response: saleRequestSchema,
    handle: ({ context, user, params, body }) =>
      rescheduleSaleRequest(context, user.id, params.id, body.slotStart),
  }),
  defineRoute({
    operationId: 'cancelSaleRequest',
    method: 'post',
    path: '/sale-requests/{id}/cancel',
    summary: 'Cancel a sale request that has not been inspected',
    tags,
    access: 'member',
    params: idParamsSchema,
    response: saleRequestSchema,
    handle: ({ context, user, params }) =>
      cancelSaleRequest(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'acceptOffer',
    method: 'post',
    path: '/sale-requests/{id}/accept',
    summary: 'Accept the offer before its deadline',
    tags,
    access: 'member',
    params: idParamsSchema,
    response: saleRequestSchema,
    handle: ({ context, user, params }) =>
      decideOffer(context, user.id, params.id, 'accepted'),
  }),
  defineRoute({
    operationId: 'declineOffer',
    method: 'post',
    path: '/sale-requests/{id}/decline',
    summary: 'Decline the offer before its deadline',
    tags,
    access: 'member',
    params: idParamsSchema,
    response: saleRequestSchema,
    handle: ({ context, user, params }) =>
      decideOffer(context, user.id, params.id, 'declined'),
  }),
];
