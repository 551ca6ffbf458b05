import { expect, test, vi } from 'vitest';
import {
  requestCode,
  verifyContact,
} from '../../../test/factories/accounts.js';
import { BUSINESS, postInquiry } from '../../../test/factories/corporate.js';
import { createDueSale } from '../../../test/factories/inspections.js';
import { createListing } from '../../../test/factories/listings.js';
import {
  buyCar,
  offerWithPhoto,
  PERSONAL_DATA,
  sellCar,
} from '../../../test/factories/memberActivity.js';
import { createPendingOrder } from '../../../test/factories/orders.js';
import { uploadPhoto } from '../../../test/factories/photos.js';
import {
  createScheduledSale,
  fetchSaleRequest,
} from '../../../test/factories/saleRequests.js';
import { fetchTrends } from '../../../test/factories/trends.js';
import {
  findStoredValues,
  listMediaFiles,
  readAllTables,
} from '../../../test/storedData.js';
import { startTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../time/clock.js';

/** The tables that can keep rows of a purged user. Each is listed in docs/privacy.md. */
const ANONYMOUS_TABLES = [
  'deposit_payments',
  'order_events',
  'orders',
  'payouts',
  'reservations',
  'trend_rollups',
  'trend_transactions',
  'trend_view_counters',
  'trend_view_salts',
  'trend_views',
];

/** Returns a server with one listing and a member who has used every feature, and the state before that member. */
async function startWithActiveMember() {
  const server = await startTestServer();
  const listing = await createListing(server, { priceKrw: 20_000_000 });
  const initialTables = await readAllTables(server);
  const initialFiles = await listMediaFiles(server);

  const { name, email, phone } = PERSONAL_DATA;
  await verifyContact(server, { channel: 'sms', recipient: phone });
  const member = await server.signIn({ name, email, phone });
  await requestCode(server, { channel: 'email', recipient: email });
  await sellCar(server, member);
  await buyCar(server, member, listing);
  await member.client
    .post('/history/lookup')
    .send({ plate: PERSONAL_DATA.plate })
    .expect(200);
  await postInquiry(member).expect(201);
  await server.runCommand('verify-business', email, BUSINESS.businessNo);
  return { server, member, initialTables, initialFiles };
}

async function purgeAccounts(server, ...accounts) {
  for (const { client } of accounts) {
    await client.post('/me/deletion').expect(200);
    server.clock.advance(1);
  }
  server.clock.advance(28 * DAY_MS);
  await server.runJob('purgeDeletedUsers');
}

test('leaves no personal value in any table', async () => {
  const { server, member } = await startWithActiveMember();
  const values = [
    member.user.id,
    ...Object.values(PERSONAL_DATA),
    ...[member.user.id, PERSONAL_DATA.email, PERSONAL_DATA.phone].map(key =>
      server.context.keyring.computeHmac(key).toString('base64url'),
    ),
  ];
  expect(await findStoredValues(server, values)).toEqual(values);

  await purgeAccounts(server, member);

  expect(await findStoredValues(server, values)).toEqual([]);
});

// A search by value cannot find the encrypted bank account and car token, or a hashed code.
test('leaves additional rows only in the anonymous tables', async () => {
  const { server, member, initialTables } = await startWithActiveMember();
  const {
    rows: [appraiser],
  } = await server.context.pool.query(
    `SELECT id FROM users WHERE role = 'appraiser'`,
  );

  await purgeAccounts(server, member);

  const grownTables = Object.entries(await readAllTables(server))
    // rate_limits also counts client addresses, which belong to no user.
    .filter(([name]) => name !== 'rate_limits')
    .filter(
      ([name, rows]) =>
        rows.filter(row => !row.includes(appraiser.id)).length >
        initialTables[name].length,
    )
    .map(([name]) => name);
  expect(grownTables.sort()).toEqual(ANONYMOUS_TABLES);
});

test("deletes the member's photos and the appraiser's photos of their car", async () => {
  const { server, member, initialFiles } = await startWithActiveMember();
  expect(await listMediaFiles(server)).toHaveLength(initialFiles.length + 6);
  await purgeAccounts(server, member);
  expect(await listMediaFiles(server)).toEqual(initialFiles);
});

test('keeps the delivered order for the operator', async () => {
  const { server, member } = await startWithActiveMember();
  await purgeAccounts(server, member);
  expect(
    await server.runCommand('list-orders', '--state', 'delivered'),
  ).toContain('\t20000000\t');
});

test('leaves the trends unchanged, also after a rebuild', async () => {
  const { server, member } = await startWithActiveMember();
  const fetchTotals = async () => [
    (await fetchTrends(server, { month: '2027-03', metric: 'sales' })).total,
    (await fetchTrends(server, { month: '2027-03', metric: 'views' })).total,
  ];
  expect(await fetchTotals()).toEqual([2, 1]);
  await purgeAccounts(server, member);
  await server.runCommand('rebuild-trends');
  expect(await fetchTotals()).toEqual([2, 1]);
});

test("erases an appraiser and keeps the seller's offer", async () => {
  const server = await startTestServer();
  const sale = await createDueSale(server);
  await offerWithPhoto(sale);
  const { id, name, email, phone } = sale.appraiser.user;

  await purgeAccounts(server, sale.appraiser);

  expect(await findStoredValues(server, [id, name, email, phone])).toEqual([]);
  expect(await listMediaFiles(server)).toEqual([]);
  expect(await fetchSaleRequest(sale)).toMatchObject({
    appraiser: null,
    finalOfferKrw: 24_900_000,
  });
});

test('erases an appraiser who still holds a scheduled job', async () => {
  const server = await startTestServer();
  const { appraiser } = await createScheduledSale(server);
  await purgeAccounts(server, appraiser);
  await appraiser.client.get('/me').expect(401);
});

test('erases a seller whose offer was never answered', async () => {
  const server = await startTestServer();
  const sale = await createDueSale(server);
  await offerWithPhoto(sale);
  await purgeAccounts(server, sale.seller);
  await sale.seller.client.get('/me').expect(401);
});

test('keeps an account until its purge date', async () => {
  const { signIn, clock, runJob } = await startTestServer();
  const { client } = await signIn();
  await client.post('/me/deletion');
  clock.advance(28 * DAY_MS - 1);
  await runJob('purgeDeletedUsers');
  await client.get('/me').expect(200);
});

test('keeps an account whose request was withdrawn', async () => {
  const { signIn, clock, runJob } = await startTestServer();
  const { client } = await signIn();
  await client.post('/me/deletion');
  clock.advance(28 * DAY_MS);
  await client.delete('/me/deletion').expect(200);
  await runJob('purgeDeletedUsers');
  await client.get('/me').expect(200);
});

test('defers the purge while a late transfer awaits its refund', async () => {
  const server = await startTestServer();
  vi.spyOn(server.context.logger, 'error').mockReturnValue();
  const { buyer, order } = await createPendingOrder(server, {
    payment: { method: 'cash' },
  });
  await server.runCommand('cancel-order', order.number);
  await buyer.client.post('/me/deletion').expect(200);
  await server.runCommand('confirm-deposit', order.number);
  await purgeAccounts(server, buyer);
  await buyer.client.get('/me').expect(200);

  await server.runCommand('mark-refunded', order.number);
  await server.runJob('purgeDeletedUsers');

  await buyer.client.get('/me').expect(401);
});

test('purges the next user after a failure', async () => {
  const server = await startTestServer();
  vi.spyOn(server.context.logger, 'error').mockReturnValue();
  const [failingMember, nextMember] = [
    await server.signIn(),
    await server.signIn(),
  ];
  await server.context.pool.query(
    'CREATE TABLE restrictions (user_id uuid REFERENCES users)',
  );
  await server.context.pool.query('INSERT INTO restrictions VALUES ($1)', [
    failingMember.user.id,
  ]);

  await purgeAccounts(server, failingMember, nextMember);

  await failingMember.client.get('/me').expect(200);
  await nextMember.client.get('/me').expect(401);
});

test('deletes a file later when the storage fails during the purge', async () => {
  const server = await startTestServer();
  vi.spyOn(server.context.logger, 'error').mockReturnValue();
  vi.spyOn(server.context.fileStorage, 'deleteFile').mockRejectedValueOnce(
    new Error('Storage unavailable'),
  );
  const member = await server.signIn();
  await uploadPhoto(member.client);
  await purgeAccounts(server, member);

  await server.runJob('prunePhotos');

  expect(await listMediaFiles(server)).toEqual([]);
});
