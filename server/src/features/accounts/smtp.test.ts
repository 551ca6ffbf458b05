import { expect, it, vi } from 'vitest';
import { EMAIL_CONTACT } from '../../../test/factories/accounts.js';
import { startSmtpServer } from '../../../test/processes/smtpServer.js';
import { startTestServer } from '../../../test/testServer.js';
import { createSmtpMailer } from '../../gateways/mailer.js';

/** Serves the API with the production mailer, connected to a local SMTP server. */
async function startServerWithSmtp(smtpOptions = {}) {
  const { url, mails } = await startSmtpServer(smtpOptions);
  const mailer = createSmtpMailer(url, 'Carchi <no-reply@example.com>');
  return { ...(await startTestServer({ mailer })), mails };
}

function rejectRecipient({ address }, _session, callback) {
  callback(new Error(`No mailbox for ${address}`));
}

it('delivers a working code over SMTP', async () => {
  const { guest, mails } = await startServerWithSmtp();
  await guest.post('/auth/code').send(EMAIL_CONTACT);
  const [code] = /\d{6}/.exec(mails[0].text);
  await guest
    .post('/auth/verify')
    .send({ contact: EMAIL_CONTACT, code })
    .expect(200);
});

it('addresses the mail to the normalized recipient', async () => {
  const { guest, mails } = await startServerWithSmtp();
  await guest
    .post('/auth/code')
    .send({ channel: 'email', recipient: ' Kim@Example.com ' });
  expect(mails[0].recipients).toEqual(['kim@example.com']);
});

it('writes the mail in the language of the request', async () => {
  const { guest, mails } = await startServerWithSmtp();
  await guest
    .post('/auth/code')
    .set('Accept-Language', 'ko')
    .send(EMAIL_CONTACT);
  expect(mails[0].subject).toBe('카치 인증번호 안내');
});

it('reports a mail that the SMTP server refuses', async () => {
  const { guest, context } = await startServerWithSmtp({
    onRcptTo: rejectRecipient,
  });
  vi.spyOn(context.logger, 'error').mockReturnValue();
  const response = await guest.post('/auth/code').send(EMAIL_CONTACT);
  expect(response.body.code).toBe('code_delivery_failed');
});

it('logs a refused mail without its recipient', async () => {
  const { guest, context } = await startServerWithSmtp({
    onRcptTo: rejectRecipient,
  });
  vi.spyOn(context.logger, 'error').mockReturnValue();
  const logWarning = vi.spyOn(context.logger, 'warn');
  await guest.post('/auth/code').send(EMAIL_CONTACT);
  expect(logWarning).toHaveBeenCalledWith(
    { channel: 'email', errorName: 'Error', errorCode: 'EENVELOPE' },
    'Code delivery failed',
  );
});
