import { describe, expect, it, vi } from 'vitest';
import {
  createWrongCode,
  EMAIL_CONTACT,
  PHONE_CONTACT,
  requestCode,
  verifyContact,
} from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/testServer.js';
import { MINUTE_MS, SECOND_MS } from '../../time/clock.js';

const RESEND_DELAY_MS = 30 * SECOND_MS;

function submitCode({ guest }, code, contact = EMAIL_CONTACT) {
  return guest.post('/auth/verify').send({ contact, code });
}

function repeatInParallel(count, sendRequest) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
}

describe('POST /auth/code', () => {
  it('responds identically with and without an account', async () => {
    const { guest, signIn } = await startTestServer();
    const { user } = await signIn();
    const known = await guest
      .post('/auth/code')
      .send({ channel: 'email', recipient: user.email });
    const unknown = await guest.post('/auth/code').send(EMAIL_CONTACT);
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('stores neither the code nor the recipient', async () => {
    const server = await startTestServer();
    const code = await requestCode(server, EMAIL_CONTACT);
    const { rows } = await server.context.pool.query(
      'SELECT * FROM one_time_codes',
    );
    const storedText = Object.values(rows[0]).join(' ');
    expect(storedText).not.toMatch(
      new RegExp(`${code}|${EMAIL_CONTACT.recipient}`),
    );
  });

  it('writes the SMS in the language of the request', async () => {
    const { guest, context } = await startTestServer();
    await guest
      .post('/auth/code')
      .set('Accept-Language', 'ko')
      .send(PHONE_CONTACT);
    expect(context.smsGateway.messages[0].text).toContain('인증번호');
  });

  it.each(['+1 202 555 0123', '02-1234-5678'])(
    'refuses to send an SMS to %s',
    async recipient => {
      const { guest } = await startTestServer();
      const response = await guest
        .post('/auth/code')
        .send({ channel: 'sms', recipient });
      expect(response.body.fieldErrors).toHaveProperty('recipient');
    },
  );

  it('refuses SMS without a gateway', async () => {
    const { guest } = await startTestServer({ smsGateway: null });
    const response = await guest.post('/auth/code').send(PHONE_CONTACT);
    expect(response.body.code).toBe('sms_unavailable');
  });

  it('reports the remaining delay to a repeated request', async () => {
    const server = await startTestServer();
    await requestCode(server, EMAIL_CONTACT);
    server.clock.advance(10 * SECOND_MS);
    const response = await server.guest.post('/auth/code').send(EMAIL_CONTACT);
    expect(response.body).toEqual({
      resendAfterSeconds: 20,
      expiresInSeconds: 590,
    });
  });

  it('sends one message for parallel requests', async () => {
    const server = await startTestServer();
    await repeatInParallel(5, () => requestCode(server, EMAIL_CONTACT));
    expect(server.context.mailer.messages).toHaveLength(1);
  });

  it('allows an immediate retry after a failed delivery', async () => {
    const server = await startTestServer();
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('Connection refused'),
    );
    vi.spyOn(server.context.logger, 'error').mockReturnValue();
    await server.guest.post('/auth/code').send(EMAIL_CONTACT).expect(502);
    expect(await requestCode(server, EMAIL_CONTACT)).toMatch(/^\d{6}$/);
  });

  it('limits a recipient to 10 codes an hour across client addresses', async () => {
    const { createClient, clock } = await startTestServer();
    for (let index = 0; index < 10; index++) {
      await createClient().post('/auth/code').send(EMAIL_CONTACT).expect(200);
      clock.advance(RESEND_DELAY_MS);
    }
    await createClient().post('/auth/code').send(EMAIL_CONTACT).expect(429);
  });

  it('limits a client address to 1,000 codes an hour across recipients', async () => {
    const { guest, context } = await startTestServer();
    const requestCodeFor = name =>
      guest
        .post('/auth/code')
        .send({ channel: 'email', recipient: `${name}@example.com` });
    await requestCodeFor('first').expect(200);
    await context.pool.query(
      `UPDATE rate_limits SET points = 999 WHERE key LIKE 'codeAddress:%'`,
    );

    await requestCodeFor('last').expect(200);
    await requestCodeFor('refused').expect(429);
  });
});

describe('POST /auth/verify', () => {
  it('accepts a pasted code with a space', async () => {
    const server = await startTestServer();
    const code = await requestCode(server, EMAIL_CONTACT);
    await submitCode(server, `${code.slice(0, 3)} ${code.slice(3)}`).expect(
      200,
    );
  });

  it('names the attempts left after a wrong code', async () => {
    const server = await startTestServer();
    const code = await requestCode(server, EMAIL_CONTACT);
    const response = await submitCode(server, createWrongCode(code));
    expect(response.body.fieldErrors.code).toBe(
      'That code is not right. 4 attempts left.',
    );
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong codes answers the right one with %i',
    async (wrongCount, expectedStatus) => {
      const server = await startTestServer();
      const code = await requestCode(server, EMAIL_CONTACT);
      await repeatInParallel(wrongCount, () =>
        submitCode(server, createWrongCode(code)),
      );
      await submitCode(server, code).expect(expectedStatus);
    },
  );

  it('compares only 5 of 30 parallel guesses', async () => {
    const server = await startTestServer();
    const code = await requestCode(server, EMAIL_CONTACT);
    const responses = await repeatInParallel(30, () =>
      submitCode(server, createWrongCode(code)),
    );
    expect(
      responses.filter(response => response.body.code !== 'code_expired'),
    ).toHaveLength(5);
  });

  it('accepts a code once under parallel requests', async () => {
    const server = await startTestServer();
    const code = await requestCode(server, EMAIL_CONTACT);
    const responses = await repeatInParallel(5, () => submitCode(server, code));
    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])(
    'after %i ms answers the code with %i',
    async (elapsedMs, expectedStatus) => {
      const server = await startTestServer();
      const code = await requestCode(server, EMAIL_CONTACT);
      server.clock.advance(elapsedMs);
      await submitCode(server, code).expect(expectedStatus);
    },
  );

  it('rejects a code that a resend replaced', async () => {
    const server = await startTestServer();
    const firstCode = await requestCode(server, EMAIL_CONTACT);
    server.clock.advance(RESEND_DELAY_MS);
    await requestCode(server, EMAIL_CONTACT);
    await submitCode(server, firstCode).expect(400);
  });

  it("rejects another recipient's code", async () => {
    const server = await startTestServer();
    const code = await requestCode(server, PHONE_CONTACT);
    await submitCode(server, code, EMAIL_CONTACT).expect(400);
  });

  it.each([
    { channel: 'email', recipient: ' Kim@Example.com ' },
    { channel: 'sms', recipient: '010-1234-5678' },
    { channel: 'sms', recipient: '+82 10 1234 5678' },
  ])('opens the one account of $recipient', async contact => {
    const server = await startTestServer();
    const { user } = await server.signIn({
      email: EMAIL_CONTACT.recipient,
      phone: PHONE_CONTACT.recipient,
    });
    await server.guest.post('/auth/code').send(contact);
    const response = await submitCode(
      server,
      server.context.mailer.messages[0].code,
      contact,
    );
    expect(response.body.session.user.id).toBe(user.id);
  });
});

it('prunes expired codes, sign-up tokens and sessions, and keeps valid ones', async () => {
  const server = await startTestServer();
  async function createCredentials() {
    await server.signIn();
    await verifyContact(server, PHONE_CONTACT);
    await requestCode(server, {
      channel: 'email',
      recipient: `${server.clock.now().getTime()}@example.com`,
    });
  }
  await createCredentials();
  server.clock.advance(91 * 24 * 60 * MINUTE_MS);
  await createCredentials();

  await server.runJob('pruneExpiredCredentials');

  const { rows } = await server.context.pool.query(
    `SELECT (SELECT count(*) FROM one_time_codes) AS codes,
            (SELECT count(*) FROM sign_up_tokens) AS tokens,
            (SELECT count(*) FROM sessions) AS sessions`,
  );
  expect(rows).toEqual([{ codes: 1, tokens: 1, sessions: 1 }]);
});
