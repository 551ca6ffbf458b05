import { expect, it } from 'vitest';
import {
  EMAIL_CONTACT,
  PHONE_CONTACT,
  signUpUser,
  submitSignUp,
  verifyContact,
} from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../time/clock.js';

it('creates a member with a verified e-mail address and an unverified phone', async () => {
  const server = await startTestServer();
  const { token } = await signUpUser(server, EMAIL_CONTACT);
  const response = await server.createClient(token).get('/me');
  expect(response.body).toMatchObject({
    role: 'member',
    name: '김민준',
    email: 'kim@example.com',
    phone: '+821098765432',
    isPhoneVerified: false,
  });
});

it('stores the verified number of an SMS sign-up instead of the submitted one', async () => {
  const server = await startTestServer();
  const { user } = await signUpUser(server, PHONE_CONTACT, {
    phone: '010-9876-5432',
  });
  expect(user).toMatchObject({
    phone: PHONE_CONTACT.recipient,
    isPhoneVerified: true,
  });
});

it('grants no role for the corporate account type', async () => {
  const server = await startTestServer();
  const { user } = await signUpUser(server, EMAIL_CONTACT, {
    accountType: 'corporate',
    role: 'corporate',
  });
  expect(user).toMatchObject({ role: 'member', accountType: 'corporate' });
});

it("does not open another user's account when their number is typed", async () => {
  const server = await startTestServer();
  const owner = await server.signIn({ phone: PHONE_CONTACT.recipient });
  const { user } = await signUpUser(server, EMAIL_CONTACT, {
    phone: PHONE_CONTACT.recipient,
  });
  expect(user.id).not.toBe(owner.user.id);
});

it("keeps the owner's sign-in when their number is typed by another user", async () => {
  const server = await startTestServer();
  const owner = await server.signIn({ phone: PHONE_CONTACT.recipient });
  await signUpUser(server, EMAIL_CONTACT, { phone: PHONE_CONTACT.recipient });
  const { session } = await verifyContact(server, PHONE_CONTACT);
  expect(session.user.id).toBe(owner.user.id);
});

it('lets the owner of a number sign up after another user typed it', async () => {
  const server = await startTestServer();
  const other = await signUpUser(server, EMAIL_CONTACT, {
    phone: PHONE_CONTACT.recipient,
  });
  const owner = await signUpUser(server, PHONE_CONTACT);
  expect(owner.user.id).not.toBe(other.user.id);
});

it('accepts a sign-up token once', async () => {
  const server = await startTestServer();
  const { signUpToken } = await verifyContact(server, EMAIL_CONTACT);
  await submitSignUp(server, signUpToken).expect(201);
  await submitSignUp(server, signUpToken).expect(400);
});

it('rejects a sign-up token after 30 minutes', async () => {
  const server = await startTestServer();
  const { signUpToken } = await verifyContact(server, EMAIL_CONTACT);
  server.clock.advance(30 * MINUTE_MS);
  expect((await submitSignUp(server, signUpToken)).body.code).toBe(
    'sign_up_expired',
  );
});

it('keeps the sign-up token after a field error', async () => {
  const server = await startTestServer();
  const { signUpToken } = await verifyContact(server, EMAIL_CONTACT);
  await submitSignUp(server, signUpToken, { name: ' ' }).expect(400);
  await submitSignUp(server, signUpToken).expect(201);
});

it('creates one account for parallel sign-ups of one contact', async () => {
  const server = await startTestServer();
  const results = [
    await verifyContact(server, EMAIL_CONTACT),
    await verifyContact(server, EMAIL_CONTACT),
  ];
  const [first, second] = await Promise.all(
    results.map(({ signUpToken }) =>
      submitSignUp(server, signUpToken).expect(201),
    ),
  );
  expect(first.body.user.id).toBe(second.body.user.id);
});
