import { expect, test, vi } from 'vitest';
import { linkConnectedCar } from '../../dev/linkConnectedCar.js';
import { createLogger } from '../../src/logger.js';
import {
  EMAIL_CONTACT,
  PHONE_CONTACT,
  submitSignUp,
  verifyContact,
} from '../factories/accounts.js';
import { createListing } from '../factories/listings.js';
import { payByCard, placeOrder, reserveListing } from '../factories/orders.js';
import { createPaidSale } from '../factories/payouts.js';
import { startTestServer } from '../testServer.js';
import type { TestServer } from './requests.js';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Signs up by SMS, adds an e-mail address, sells a car and buys one. Returns the credentials that it used. */
async function completeJourney(server: TestServer): Promise<string[]> {
  const { mailer } = server.context;
  const { signUpToken } = await verifyContact(server, PHONE_CONTACT);
  const { token, user } = (await submitSignUp(server, signUpToken)).body;
  const client = server.createClient(token);
  const member = { user, token, client };

  await client.post('/me/contact/code').send(EMAIL_CONTACT).expect(200);
  const code = mailer.getLatestCode(EMAIL_CONTACT.recipient);
  await client
    .post('/me/contact/verify')
    .send({ contact: EMAIL_CONTACT, code })
    .expect(200);
  await client.get('/connected-car/callback?code=consent-code').expect(302);
  await linkConnectedCar(server.context, user.id);
  await client.post('/vehicles/by-plate').send({ plate: '12가3456' });
  await createPaidSale(server, { seller: member });

  const listing = await createListing(server, { priceKrw: 20_000_000 });
  await reserveListing(member, listing.id).expect(201);
  const order = (await placeOrder({ buyer: member, listing })).body;
  server.context.paymentGateway.setNextOutcome('timeout');
  await payByCard({ buyer: member, order }).expect(200);

  return [
    signUpToken,
    token,
    'consent-code',
    ...mailer.messages.map(message => message.code!),
  ];
}

/** Provokes the failures whose errors quote their input. */
async function provokeFailures(server: TestServer): Promise<void> {
  const { mailer, pool } = server.context;
  vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(
    new Error(`Rejected ${EMAIL_CONTACT.recipient}`),
  );
  await server.guest.post('/auth/code').send(EMAIL_CONTACT).expect(502);
  await server.guest
    .post('/auth/code')
    .type('json')
    .send(`{"recipient":"${PHONE_CONTACT.recipient}"`)
    .expect(400);

  // PostgreSQL's error for a violated constraint contains the whole row.
  const { client } = await server.signIn();
  await pool.query(`ALTER TABLE users ADD CHECK (name <> 'Refused')`);
  await client
    .patch('/me')
    .send({ name: 'Refused', phone: PHONE_CONTACT.recipient })
    .expect(500);
}

test('logs no code, token, contact, plate or account number over a whole journey', async () => {
  const lines: string[] = [];
  const logger = createLogger('trace', { write: line => lines.push(line) });
  const server = await startTestServer({ logger });

  const credentials = await completeJourney(server);
  await provokeFailures(server);

  // A timestamp, a process ID or a UUID can contain a six-digit code by chance.
  const log = lines
    .map(line => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0 }))
    .join('\n')
    .replace(UUID_PATTERN, '');
  const personalData = [
    EMAIL_CONTACT.recipient,
    '1012345678',
    '1234-5678',
    '01234567801011',
    '345678-01',
    '12가3456',
    '테헤란로',
    '김민',
  ];
  expect(log).toContain('Request failed');
  expect(
    [...credentials, ...personalData].filter(text => log.includes(text)),
  ).toEqual([]);
});
