import { describe, expect, test } from 'vitest';
import { linkConnectedCar } from '../../../dev/linkConnectedCar.js';
import { startTestServer } from '../../../test/testServer.js';
import { CONSENT_LIFETIME_MS } from './service.js';

/** Starts a consent for a new member and returns the `grant` that allowing it yields. */
async function startAllowedConsent() {
  const server = await startTestServer();
  const { client } = await server.signIn();
  const { body } = await client.post('/me/connected-car/consents').expect(201);
  const grant = {
    state: new URL(body.consentUrl).searchParams.get('state'),
    code: server.context.connectedCarService.issueCode(),
  };
  return { ...server, client, grant };
}

describe('PUT /me/connected-car', () => {
  test('links the car of an allowed consent, and returns no token', async () => {
    const { client, grant, clock } = await startAllowedConsent();

    await client.put('/me/connected-car').send(grant).expect(204);

    expect((await client.get('/me/connected-car')).body.link).toEqual({
      plate: '12가3456',
      model: 'Grandeur',
      modelName: { en: 'Grandeur', ko: '그랜저' },
      bodyType: 'sedan',
      year: 2021,
      linkedAt: clock.now().toISOString(),
      isExpired: false,
    });
  });

  test('accepts a state once under parallel requests', async () => {
    const { client, grant, context } = await startAllowedConsent();

    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        client
          .put('/me/connected-car')
          .send({ ...grant, code: context.connectedCarService.issueCode() }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      204, 409, 409,
    ]);
  });

  test('refuses a state after 10 minutes', async () => {
    const { client, grant, clock } = await startAllowedConsent();
    clock.advance(CONSENT_LIFETIME_MS);

    const { body } = await client.put('/me/connected-car').send(grant);

    expect(body.code).toBe('consent_state_invalid');
  });

  test("refuses another user's state", async () => {
    const { signIn, grant } = await startAllowedConsent();
    const { client } = await signIn();

    const { body } = await client.put('/me/connected-car').send(grant);

    expect(body.code).toBe('consent_state_invalid');
  });

  test('reports a code that the maker refuses', async () => {
    const { client, grant } = await startAllowedConsent();

    const { body } = await client
      .put('/me/connected-car')
      .send({ ...grant, code: 'unknown' });

    expect(body.message).toBe('Connected car link unavailable.');
  });

  test('stores the token encrypted', async () => {
    const { client, grant, context } = await startAllowedConsent();
    context.connectedCarService.exchangeCode = async () => 'plain-token';
    await client.put('/me/connected-car').send(grant).expect(204);

    const { rows } = await context.pool.query(
      'SELECT encrypted_token FROM connected_car_links',
    );

    expect(rows[0].encrypted_token.includes('plain-token')).toBe(false);
  });
});

test('the deleteExpiredConsents job keeps a consent in progress', async () => {
  const { client, grant, runJob } = await startAllowedConsent();

  await runJob('deleteExpiredConsents');

  await client.put('/me/connected-car').send(grant).expect(204);
});

test('starting a consent is refused without an adapter', async () => {
  const { signIn } = await startTestServer({ connectedCarService: null });
  const { client } = await signIn();

  const { body } = await client.post('/me/connected-car/consents');

  expect(body.code).toBe('connected_car_unavailable');
});

test('the callback redirects only the consent result to the deep link', async () => {
  const { guest } = await startTestServer();

  await guest
    .get('/connected-car/callback?state=a&code=b%26c&next=d')
    .expect(302)
    .expect('Location', 'carchi://connected-car?state=a&code=b%26c');
});

test('unlinking removes the link', async () => {
  const { signIn, context } = await startTestServer();
  const { user, client } = await signIn();
  await linkConnectedCar(context, user.id);

  await client.delete('/me/connected-car').expect(204);

  await client.get('/me/connected-car').expect({});
});
