import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { cancelOwnedOrder, createOrder, getQuote } from './checkoutService.js';
import { MAXIMUM_LISTED_ORDERS } from './limits.js';
import { payDepositByCard } from './paymentService.js';
import {
  getCheckout,
  releaseReservation,
  startCheckout,
} from './reservationService.js';
import {
  cardPaymentSchema,
  checkoutParamsSchema,
  checkoutSchema,
  newCheckoutSchema,
  newOrderSchema,
  orderSchema,
  orderSummarySchema,
  quoteQuerySchema,
  quoteSchema,
} from './schemas.js';
import { getOrder, listOrders } from './service.js';

const readTags = ['Orders'];
const writeTags = ['Orders', 'Listings'];

export const orderRoutes = [
  defineRoute({
    operationId: 'startCheckout',
    method: 'post',
    path: '/checkouts',
    summary:
      'Reserve a car for 30 minutes. Repeating the request keeps the deadline',
    tags: writeTags,
    access: 'member',
    body: newCheckoutSchema,
    status: 201,
    response: checkoutSchema,
    handle: ({ context, user, body }) => startCheckout(context, user.id, body),
  }),
  defineRoute({
    operationId: 'getCheckout',
    method: 'get',
    path: '/checkouts/{listingId}',
    summary: "Get the user's latest reservation of a car",
    tags: readTags,
    access: 'member',
    params: checkoutParamsSchema,
    response: checkoutSchema,
    handle: ({ context, user, params }) =>
      getCheckout(context, user.id, params.listingId),
  }),
  defineRoute({
    operationId: 'releaseReservation',
    method: 'delete',
    path: '/checkouts/{listingId}',
    summary: 'Release a reservation that has no order',
    tags: writeTags,
    access: 'member',
    params: checkoutParamsSchema,
    handle: ({ context, user, params }) =>
      releaseReservation(context, user.id, params.listingId),
  }),
  defineRoute({
    operationId: 'getQuote',
    method: 'get',
    path: '/checkouts/{listingId}/quote',
    summary: 'Compute the balance and the instalment of each term',
    tags: readTags,
    access: 'member',
    params: checkoutParamsSchema,
    query: quoteQuerySchema,
    response: quoteSchema,
    handle: ({ context, user, params, query }) =>
      getQuote(context, user.id, params.listingId, query.depositKrw),
  }),
  defineRoute({
    operationId: 'createOrder',
    method: 'post',
    path: '/orders',
    summary: 'Order a reserved car',
    tags: readTags,
    access: 'member',
    body: newOrderSchema,
    status: 201,
    response: orderSchema,
    handle: ({ context, user, body }) => createOrder(context, user.id, body),
  }),
  defineRoute({
    operationId: 'listOrders',
    method: 'get',
    path: '/orders',
    summary: `List up to ${MAXIMUM_LISTED_ORDERS} of the user's orders, open ones first`,
    tags: readTags,
    access: 'member',
    response: z.array(orderSummarySchema),
    handle: ({ context, user }) => listOrders(context, user.id),
  }),
  defineRoute({
    operationId: 'getOrder',
    method: 'get',
    path: '/orders/{id}',
    summary: 'Get an order with its events and payments',
    tags: readTags,
    access: 'member',
    params: idParamsSchema,
    response: orderSchema,
    handle: ({ context, user, params }) =>
      getOrder(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'payDepositByCard',
    method: 'post',
    path: '/orders/{id}/card-payment',
    summary: 'Charge the deposit to an affiliated card',
    tags: writeTags,
    access: 'member',
    params: idParamsSchema,
    body: cardPaymentSchema,
    response: orderSchema,
    handle: ({ context, user, params, body }) =>
      payDepositByCard(context, user.id, params.id, body.cardCode),
  }),
  defineRoute({
    operationId: 'cancelOrder',
    method: 'post',
    path: '/orders/{id}/cancel',
    summary: 'Cancel a pending order',
    tags: writeTags,
    access: 'member',
    params: idParamsSchema,
    response: orderSchema,
    handle: ({ context, user, params }) =>
      cancelOwnedOrder(context, user.id, params.id),
  }),
];
