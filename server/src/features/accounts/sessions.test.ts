import { expect, it } from 'vitest';
import { verifyContact } from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../time/clock.js';

it('does not store the session token', async () => {
  const { signIn, context } = await startTestServer();
  const { token } = await signIn();
  const { rows } = await context.pool.query('SELECT token_hash FROM sessions');
  expect([
    rows[0].token_hash.toString(),
    rows[0].token_hash.toString('base64url'),
  ]).not.toContain(token);
});

it('returns 401 after 90 days', async () => {
  const { signIn, clock } = await startTestServer();
  const { client } = await signIn();
  clock.advance(90 * DAY_MS);
  await client.get('/me').expect(401);
});

it('returns 401 after sign-out', async () => {
  const { signIn } = await startTestServer();
  const { client } = await signIn();
  await client.post('/auth/signout').expect(204);
  await client.get('/me').expect(401);
});

it("keeps another device's session after sign-out", async () => {
  const server = await startTestServer();
  const { user, client } = await server.signIn();
  const { session } = await verifyContact(server, {
    channel: 'email',
    recipient: user.email,
  });
  await client.post('/auth/signout');
  await server.createClient(session.token).get('/me').expect(200);
});
