import { getClientAddress } from '../../http/rateLimit.js';
import { defineRoute } from '../../http/route.js';
import {
  changeProfile,
  sendContactCode,
  verifyContact,
} from './profileService.js';
import {
  codeDeliverySchema,
  codeSubmissionSchema,
  contactSchema,
  profileChangesSchema,
  userSchema,
} from './schemas.js';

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
  defineRoute({
    operationId: 'updateProfile',
    method: 'patch',
    path: '/me',
    summary:
      'Change the name or the contact number, which then becomes unverified',
    tags: ['Account'],
    access: 'member',
    body: profileChangesSchema,
    response: userSchema,
    handle: ({ context, user, body }) => changeProfile(context, user.id, body),
  }),
  defineRoute({
    operationId: 'requestContactCode',
    method: 'post',
    path: '/me/contact/code',
    summary: 'Send a code to a phone number or e-mail address to be added',
    tags: ['Auth'],
    access: 'member',
    body: contactSchema,
    response: codeDeliverySchema,
    handle: ({ context, user, body, request, language }) =>
      sendContactCode(
        context,
        user.id,
        body,
        getClientAddress(request),
        language,
      ),
  }),
  defineRoute({
    operationId: 'verifyContact',
    method: 'post',
    path: '/me/contact/verify',
    summary: 'Replace the phone number or e-mail address with a verified one',
    tags: ['Account'],
    access: 'member',
    body: codeSubmissionSchema,
    response: userSchema,
    handle: ({ context, user, body, request }) =>
      verifyContact(context, user.id, body, getClientAddress(request)),
  }),
];
