import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { connectClient } from '../../src/db/pool.js';
import { EMAIL_CONTACT, verifyContact } from '../factories/accounts.js';
import {
  fetchJob,
  postOffer,
  putInspection,
} from '../factories/inspections.js';
import { importManifest } from '../factories/listingManifests.js';
import { searchListings } from '../factories/listings.js';
import { fetchOrder, placeOrder, reserveListing } from '../factories/orders.js';
import {
  confirmPayout,
  postSaleAction,
  putPayoutAccount,
} from '../factories/payouts.js';
import {
  bookInspection,
  fetchSaleRequest,
  getSlotStart,
} from '../factories/saleRequests.js';
import { waitUntil } from '../processes/serverProcess.js';
import { buildRelease, deployRelease } from './deployment.js';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

let release;
beforeAll(async () => {
  release = await buildRelease();
});
afterAll(() => release?.dispose());

async function addAppraiser(deployment) {
  const recipient = 'appraiser@example.com';
  await deployment.runCommand(
    'add-appraiser',
    '--name=Appraiser',
    '--phone=010-2222-3333',
    `--email=${recipient}`,
  );
  const { session } = await verifyContact(deployment, {
    channel: 'email',
    recipient,
  });
  return { client: deployment.instance.createClient(session.token) };
}

async function bookManualEstimate(deployment, seller) {
  const { body: estimate } = await seller.client
    .post('/vehicles/manual')
    .send({
      model: 'Grandeur',
      year: 2021,
      mileage: '45000',
      options: [],
      plate: '12가3456',
    })
    .expect(201);
  return bookInspection(deployment, {
    seller,
    estimateId: estimate.id,
    slotStart: getSlotStart(deployment, 2),
  });
}

/** The production clock cannot be advanced, and the inspection form opens on the day of the visit. */
async function moveVisitsToCurrentHour({ databaseUrl }) {
  const client = await connectClient(databaseUrl);
  await client.query(
    `UPDATE sale_requests SET slot_start = date_trunc('hour', now(), 'UTC')`,
  );
  await client.end();
}

describe('from an empty database', () => {
  it('takes a car from a manual estimate to its payout', async () => {
    const deployment = await deployRelease(release);
    const appraiser = await addAppraiser(deployment);
    const seller = await deployment.signUp('seller@example.com');
    const sale = {
      ...(await bookManualEstimate(deployment, seller)),
      appraiser,
    };
    // A new instance runs its jobs at once, which saves the 30 s wait for the assignment.
    await deployment.startInstance();
    await waitUntil(
      async () => (await fetchSaleRequest(sale)).state === 'scheduled',
    );
    await moveVisitsToCurrentHour(deployment);

    await putInspection(sale).expect(200);
    const { totalKrw } = (await fetchJob(sale)).inspection.offer;
    await postOffer(sale, totalKrw).expect(200);
    await postSaleAction(sale, 'accept').expect(200);
    await putPayoutAccount(sale).expect(200);
    await confirmPayout(deployment, sale);

    expect(await fetchSaleRequest(sale)).toMatchObject({
      state: 'paid',
      finalOfferKrw: totalKrw,
    });
  });

  it('sells an imported car for a deposit paid by transfer', async () => {
    const deployment = await deployRelease(release);
    await importManifest(deployment, {
      diagnosis: { inspectedOn: '2024-03-08', otherItems: 'pass', items: {} },
    });
    const [listing] = await searchListings(deployment);
    const buyer = await deployment.signUp('buyer@example.com');

    await reserveListing(buyer, listing.id).expect(201);
    const { body: order } = await placeOrder(
      { buyer, listing },
      { payment: { method: 'cash' }, depositKrw: 4_000_000 },
    ).expect(201);
    await deployment.runCommand('confirm-deposit', order.number);

    expect((await fetchOrder({ buyer, order })).state).toBe('deposit_paid');
  });

  it('serves no development route', async () => {
    const { guest } = await deployRelease(release);
    await guest.get('/dev/logins').expect(404);
  });
});

describe('startup', () => {
  it('names every invalid variable and exits', async () => {
    await expect(
      deployRelease(release, {
        ENCRYPTION_KEY: 'c2VjcmV0',
        TRANSFER_BANK: undefined,
      }),
    ).rejects.toThrow(
      /code 1: .*ENCRYPTION_KEY: expected.*TRANSFER_BANK is not set/,
    );
  });

  it('refuses a key other than the one it first started with', async () => {
    const deployment = await deployRelease(release);
    await expect(
      deployment.startInstance({
        ENCRYPTION_KEY: randomBytes(32).toString('base64'),
      }),
    ).rejects.toThrow(/code 1: .*ENCRYPTION_KEY is not the key/);
  });

  it('upgrades a database that has no key fingerprint', async () => {
    const deployment = await deployRelease(release);
    const { user, token } = await deployment.signUp('member@example.com');
    const client = await connectClient(deployment.databaseUrl);
    await client.query(`
      DROP TABLE encryption_key_fingerprint;
      DELETE FROM schema_migrations WHERE name = '0102_encryption_key_fingerprint'`);
    await client.end();

    const instance = await deployment.startInstance();

    expect((await instance.createClient(token).get('/me')).body).toEqual(user);
  });

  it('names a media directory that it cannot create', async () => {
    await expect(
      deployRelease(release, {
        MEDIA_DIRECTORY: `${release.outputDirectory}/main.js/media`,
      }),
    ).rejects.toThrow('MEDIA_DIRECTORY');
  });
});

describe('SIGTERM', () => {
  it('answers the request in flight, then exits', async () => {
    const { instance, smtp } = await deployRelease(release);
    const resumeReplies = smtp.suspendReplies();
    const response = instance.guest
      .post('/auth/code')
      .set('Connection', 'keep-alive')
      .send(EMAIL_CONTACT)
      .then(result => result);
    await waitUntil(() => smtp.mails.length > 0);

    const exitCode = instance.stopProcess('SIGTERM');
    await waitUntil(() => instance.getOutput().includes('Server stopping'));
    resumeReplies();

    expect(await response).toMatchObject({
      status: 200,
      headers: { connection: 'close' },
    });
    expect(await exitCode).toBe(0);
  });

  it('exits although clients keep their connections open', async () => {
    const { instance } = await deployRelease(release);
    const unusedSocket = connect(instance.port, '127.0.0.1');
    await once(unusedSocket, 'connect');
    const keepAliveSocket = connect(instance.port, '127.0.0.1');
    keepAliveSocket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n');
    await once(keepAliveSocket, 'data');

    expect(await instance.stopProcess('SIGTERM')).toBe(0);
  });
});
