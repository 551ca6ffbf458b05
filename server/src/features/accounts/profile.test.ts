import { describe, expect, it } from 'vitest';
import {
  EMAIL_CONTACT,
  PHONE_CONTACT,
  requestCode,
  verifyContact,
} from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/testServer.js';

async function requestContactCode({ context }, client, contact) {
  await client.post('/me/contact/code').send(contact).expect(200);
  return context.mailer.getLatestCode(contact.recipient);
}

async function addContact(server, client, contact) {
  const code = await requestContactCode(server, client, contact);
  return client.post('/me/contact/verify').send({ contact, code });
}

describe('PATCH /me', () => {
  it('changes the name', async () => {
    const { client } = await (await startTestServer()).signIn();
    await client.patch('/me').send({ name: ' 이서연 ' });
    expect((await client.get('/me')).body.name).toBe('이서연');
  });

  it('ignores a role', async () => {
    const { client } = await (await startTestServer()).signIn();
    expect(
      (await client.patch('/me').send({ role: 'appraiser' })).body.role,
    ).toBe('member');
  });

  it.each([
    ['010-1234-5678', '+821012345678'],
    ['02-345-6789', '+8223456789'],
    ['+44 20 7946 0958', '+442079460958'],
  ])('stores %s as the unverified number %s', async (input, phone) => {
    const { client } = await (await startTestServer()).signIn();
    const response = await client.patch('/me').send({ phone: input });
    expect(response.body).toMatchObject({ phone, isPhoneVerified: false });
  });

  it.each(['', '1234', '000-0000-0000', 'call 010-1234-5678'])(
    'rejects the number %j',
    async phone => {
      const { client } = await (await startTestServer()).signIn();
      const response = await client.patch('/me').send({ phone });
      expect(response.body.fieldErrors).toEqual({
        phone: 'Enter a valid phone number.',
      });
    },
  );

  it('keeps the verification of the same number in another format', async () => {
    const { client } = await (
      await startTestServer()
    ).signIn({ phone: '+821012345678' });
    const response = await client.patch('/me').send({ phone: '010-1234-5678' });
    expect(response.body.isPhoneVerified).toBe(true);
  });

  it('refuses to replace the only sign-in method with an unverified number', async () => {
    const { client } = await (await startTestServer()).signIn({ email: null });
    const response = await client.patch('/me').send({ phone: '010-1234-5678' });
    expect(response.body.code).toBe('only_sign_in_method');
  });
});

describe('POST /me/contact/verify', () => {
  it.each([EMAIL_CONTACT, PHONE_CONTACT])(
    'lets $recipient sign in once verified',
    async contact => {
      const server = await startTestServer();
      const { user, client } = await server.signIn();
      await addContact(server, client, contact);
      expect((await verifyContact(server, contact)).session.user.id).toBe(
        user.id,
      );
    },
  );

  it('refuses a contact that signs in to another account', async () => {
    const server = await startTestServer();
    await server.signIn({ email: EMAIL_CONTACT.recipient });
    const { client } = await server.signIn();
    expect((await addContact(server, client, EMAIL_CONTACT)).body.code).toBe(
      'contact_in_use',
    );
  });

  it('rejects a sign-in code', async () => {
    const server = await startTestServer();
    const { client } = await server.signIn();
    const code = await requestCode(server, EMAIL_CONTACT);
    await client
      .post('/me/contact/verify')
      .send({ contact: EMAIL_CONTACT, code })
      .expect(400);
  });

  it('rejects a code that another user requested', async () => {
    const server = await startTestServer();
    const code = await requestContactCode(
      server,
      (await server.signIn()).client,
      EMAIL_CONTACT,
    );
    const { client } = await server.signIn();
    await client
      .post('/me/contact/verify')
      .send({ contact: EMAIL_CONTACT, code })
      .expect(400);
  });
});
