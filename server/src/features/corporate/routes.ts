import { defineRoute } from '../../http/route.js';
import {
  businessSchema,
  corporateOverviewSchema,
  inquirySchema,
  newInquirySchema,
} from './schemas.js';
import {
  createInquiry,
  getCorporateOverview,
  MAXIMUM_LISTED_INQUIRIES,
  submitBusiness,
} from './service.js';

const tags = ['Corporate'];

export const corporateRoutes = [
  defineRoute({
    operationId: 'getCorporateOverview',
    method: 'get',
    path: '/me/corporate',
    summary: `Get the user's business registration and up to ${MAXIMUM_LISTED_INQUIRIES} inquiries, open ones first`,
    tags,
    access: 'member',
    response: corporateOverviewSchema,
    handle: ({ context, user }) => getCorporateOverview(context, user.id),
  }),
  defineRoute({
    operationId: 'submitBusiness',
    method: 'put',
    path: '/me/business',
    summary: 'Submit a business number for verification by an operator',
    tags,
    access: 'member',
    body: businessSchema,
    handle: ({ context, user, body }) => submitBusiness(context, user.id, body),
  }),
  defineRoute({
    operationId: 'createInquiry',
    method: 'post',
    path: '/corporate-inquiries',
    summary:
      'Send a corporate inquiry. An unverified business is also submitted for verification',
    tags,
    access: 'member',
    body: newInquirySchema,
    status: 201,
    response: inquirySchema,
    handle: ({ context, user, body }) => createInquiry(context, user.id, body),
  }),
];
