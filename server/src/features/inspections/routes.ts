import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { getJob, getSchedule } from './jobService.js';
import {
  appraiserJobDetailSchema,
  appraiserScheduleSchema,
  inspectionInputSchema,
  mileageQuoteQuerySchema,
  mileageQuoteSchema,
  offerConfirmationSchema,
} from './schemas.js';
import {
  confirmOffer,
  quoteMileageCorrection,
  submitInspection,
} from './submissionService.js';

const tags = ['AppraiserJobs'];

export const inspectionRoutes = [
  defineRoute({
    operationId: 'getAppraiserSchedule',
    method: 'get',
    path: '/appraiser/jobs',
    summary: "List the appraiser's unfinished, today's and upcoming jobs",
    tags,
    access: 'appraiser',
    response: appraiserScheduleSchema,
    handle: ({ context, user }) => getSchedule(context, user.id),
  }),
  defineRoute({
    operationId: 'getAppraiserJob',
    method: 'get',
    path: '/appraiser/jobs/{id}',
    summary: 'Get an assigned job with its inspection',
    tags,
    access: 'appraiser',
    params: idParamsSchema,
    response: appraiserJobDetailSchema,
    handle: ({ context, user, params }) => getJob(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'getMileageQuote',
    method: 'get',
    path: '/appraiser/jobs/{id}/mileage-quote',
    summary: 'Price the difference between the stated and a measured mileage',
    tags: ['MileageQuotes'],
    access: 'appraiser',
    params: idParamsSchema,
    query: mileageQuoteQuerySchema,
    response: mileageQuoteSchema,
    handle: ({ context, user, params, query }) =>
      quoteMileageCorrection(context, user.id, params.id, query.mileage),
  }),
  defineRoute({
    operationId: 'submitInspection',
    method: 'put',
    path: '/appraiser/jobs/{id}/inspection',
    summary: 'Submit the inspection, or correct it before the offer is sent',
    tags,
    access: 'appraiser',
    params: idParamsSchema,
    body: inspectionInputSchema,
    response: appraiserJobDetailSchema,
    handle: ({ context, user, params, body }) =>
      submitInspection(context, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'confirmOffer',
    method: 'post',
    path: '/appraiser/jobs/{id}/offer',
    summary: 'Confirm the offer and send it to the seller',
    tags,
    access: 'appraiser',
    params: idParamsSchema,
    body: offerConfirmationSchema,
    response: appraiserJobDetailSchema,
    handle: ({ context, user, params, body }) =>
      confirmOffer(context, user.id, params.id, body),
  }),
];
