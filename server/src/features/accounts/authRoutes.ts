import { getClientAddress } from '../../http/rateLimit.js';
import { defineRoute } from '../../http/route.js';
import { getBearerToken } from '../../http/router.js';
import { sendSignInCode, signUp, verifySignInCode } from './authService.js';
import {
  codeDeliverySchema,
  codeSubmissionSchema,
  contactSchema,
  sessionSchema,
  signInResultSchema,
  signUpSchema,
} from './schemas.js';
import { revokeSession } from './sessionService.js';

export const authRoutes = [
  defineRoute({
    operationId: 'requestSignInCode',
    method: 'post',
    path: '/auth/code',
    summary: 'Send a one-time code by e-mail or SMS',
    tags: ['Auth'],
    access: 'public',
    body: contactSchema,
    response: codeDeliverySchema,
    handle: ({ context, body, request, language }) =>
      sendSignInCode(context, body, getClientAddress(request), language),
  }),
  defineRoute({
    operationId: 'verifySignInCode',
    method: 'post',
    path: '/auth/verify',
    summary:
      'Exchange a code for a session, or for a sign-up token when there is no account',
    tags: ['Auth'],
    access: 'public',
    body: codeSubmissionSchema,
    response: signInResultSchema,
    handle: ({ context, body, request }) =>
      verifySignInCode(context, body, getClientAddress(request)),
  }),
  defineRoute({
    operationId: 'signUp',
    method: 'post',
    path: '/auth/signup',
    summary: 'Create the account of a verified e-mail address or phone number',
    tags: ['Auth'],
    access: 'public',
    body: signUpSchema,
    status: 201,
    response: sessionSchema,
    handle: ({ context, body }) => signUp(context, body),
  }),
  defineRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/signout',
    summary: 'Revoke the session of this request',
    tags: ['Auth'],
    access: 'member',
    handle: ({ context, request }) =>
      revokeSession(context, getBearerToken(request) ?? ''),
  }),
];
