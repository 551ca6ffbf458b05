export const EMAIL_CONTACT = { channel: 'email', recipient: 'kim@example.com' };
export const PHONE_CONTACT = { channel: 'sms', recipient: '+821012345678' };

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Requests a sign-in code and returns it. `contact.recipient` is in its canonical form. */
export async function requestCode({ guest, context }, contact) {
  await guest.post('/auth/code').send(contact).expect(200);
  return context.mailer.getLatestCode(contact.recipient);
}

/** Requests and submits a sign-in code, and returns the SignInResult. */
export async function verifyContact(server, contact) {
  const code = await requestCode(server, contact);
  const response = await server.guest
    .post('/auth/verify')
    .send({ contact, code })
    .expect(200);
  return response.body;
}

export function submitSignUp({ guest }, signUpToken, overrides = {}) {
  return guest.post('/auth/signup').send({
    signUpToken,
    name: '김민준',
    phone: '010-9876-5432',
    accountType: 'individual',
    ...overrides,
  });
}

/** Completes the sign-up of `contact` and returns the Session. */
export async function signUpUser(server, contact, overrides = {}) {
  const { signUpToken } = await verifyContact(server, contact);
  return (await submitSignUp(server, signUpToken, overrides).expect(201)).body;
}
