import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createOfferedSale } from '../../../test/factories/inspections.js';
import {
  confirmPayout,
  createAcceptedSale,
  createPaidSale,
  createPayableSale,
  putPayoutAccount,
} from '../../../test/factories/payouts.js';
import { fetchSaleRequest } from '../../../test/factories/saleRequests.js';
import {
  fetchTrends,
  getValuesByModel,
} from '../../../test/factories/trends.js';
import { startTestServer } from '../../../test/testServer.js';

/** Returns one object per row of `list-payouts`, keyed by the header's columns. */
async function listPayouts(server) {
  const [header, ...rows] = (await server.runCommand('list-payouts'))
    .split('\n')
    .map(line => line.split('\t'));
  return rows.map(row =>
    Object.fromEntries(row.map((value, index) => [header[index], value])),
  );
}

describe('payout account', () => {
  test('is returned masked', async () => {
    const sale = await createPayableSale(await startTestServer());

    expect((await fetchSaleRequest(sale)).payoutAccount).toEqual({
      bankCode: '088',
      maskedNumber: '••••••••••1011',
      holder: '김민수',
    });
  });

  test('is not stored in plain text', async () => {
    const server = await startTestServer();
    await createPayableSale(server);

    const { rows } = await server.context.pool.query(
      'SELECT ciphertext FROM payout_accounts',
    );

    expect(rows[0].ciphertext.toString()).not.toMatch(/345678|김민수/);
  });

  test("cannot be decrypted in another sale's row", async () => {
    const server = await startTestServer();
    const { appraiser } = await createPayableSale(server);
    const { saleRequest } = await createAcceptedSale(server, { appraiser });
    await server.context.pool.query(
      'UPDATE payout_accounts SET sale_request_id = $1',
      [saleRequest.id],
    );

    await expect(listPayouts(server)).rejects.toThrow('Cannot decrypt');
  });

  test.each([
    [true, createAcceptedSale],
    [false, createPayableSale],
    [false, createOfferedSale],
  ])('is listed as needed: %s after %o', async (expected, createSale) => {
    const { seller } = await createSale(await startTestServer());

    const { body } = await seller.client.get('/sale-requests').expect(200);

    expect(body[0].needsPayoutAccount).toBe(expected);
  });

  test('can be corrected before the payout', async () => {
    const sale = await createPayableSale(await startTestServer());

    await putPayoutAccount(sale, { number: '110-222-333444' }).expect(200);

    expect((await fetchSaleRequest(sale)).payoutAccount.maskedNumber).toBe(
      '••••••••3444',
    );
  });

  test.each([
    ['offer_not_accepted', createOfferedSale],
    ['already_paid', createPaidSale],
  ])('is refused with %s', async (code, createSale) => {
    const sale = await createSale(await startTestServer());

    const { body } = await putPayoutAccount(sale).expect(409);

    expect(body.code).toBe(code);
  });

  test('is a 404 for another member', async () => {
    const server = await startTestServer();
    const sale = await createAcceptedSale(server);

    await putPayoutAccount({ ...sale, seller: await server.signIn() }).expect(
      404,
    );
  });

  test.each([
    ['bankCode', '999'],
    ['number', '123456'],
    ['holder', ' '],
  ])('rejects %s %j', async (field, value) => {
    const sale = await createAcceptedSale(await startTestServer());

    const { body } = await putPayoutAccount(sale, { [field]: value }).expect(
      400,
    );

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });
});

describe('list-payouts', () => {
  test('prints the amount and the full account', async () => {
    const server = await startTestServer();
    const { saleRequest } = await createPayableSale(server);

    expect(await listPayouts(server)).toMatchObject([
      {
        sale_id: saleRequest.id,
        account_revision: '1',
        amount_krw: '24500000',
        bank: '088 Shinhan Bank',
        account_number: '01234567801011',
        holder: '김민수',
      },
    ]);
  });

  test("prints the seller's phone for a sale without an account", async () => {
    const server = await startTestServer();
    const { seller } = await createAcceptedSale(server);

    expect(await listPayouts(server)).toMatchObject([
      { account_number: '-', seller_phone: seller.user.phone },
    ]);
  });

  test("keeps a seller's name in one column", async () => {
    const server = await startTestServer();
    const seller = await server.signIn({ name: 'Kim\tMin\nsu' });
    await createPayableSale(server, { seller });

    expect(await listPayouts(server)).toMatchObject([{ seller: 'Kim Min su' }]);
  });

  test('omits a paid sale', async () => {
    const server = await startTestServer();
    await createPaidSale(server);

    expect(await server.runCommand('list-payouts')).toBe('No pending payouts');
  });
});

describe('confirm-payout', () => {
  test('moves the sale to paid as the operator', async () => {
    const sale = await createPaidSale(await startTestServer());

    expect((await fetchSaleRequest(sale)).events.at(-1)).toMatchObject({
      state: 'paid',
      actor: 'operator',
    });
  });

  test.each([
    ['has no payout account', createAcceptedSale],
    ['is offered; expected accepted', createOfferedSale],
  ])('refuses a sale that %s', async (message, createSale) => {
    const server = await startTestServer();
    const sale = await createSale(server);

    await expect(confirmPayout(server, sale)).rejects.toThrow(message);
  });

  test.each([
    [randomUUID(), 'does not exist'],
    ['42', 'saleId'],
  ])('refuses an unknown sale ID (%#)', async (id, message) => {
    await expect(
      confirmPayout(await startTestServer(), { saleRequest: { id } }),
    ).rejects.toThrow(message);
  });

  test('refuses an account that changed after it was listed', async () => {
    const server = await startTestServer();
    const sale = await createPayableSale(server);
    const [listed] = await listPayouts(server);
    await putPayoutAccount(sale, { number: '110222333444' }).expect(200);

    await expect(
      confirmPayout(server, sale, listed.account_revision),
    ).rejects.toThrow('is no longer revision 1');
  });

  test('accepts an account that was saved again unchanged', async () => {
    const server = await startTestServer();
    const sale = await createPayableSale(server);
    await putPayoutAccount(sale, { number: '01234567801011' }).expect(200);

    expect(await confirmPayout(server, sale, 1)).toContain('is now paid');
  });

  test('and a parallel correction do not both succeed', async () => {
    const server = await startTestServer();
    const sale = await createPayableSale(server);

    const results = await Promise.allSettled([
      putPayoutAccount(sale, { number: '110222333444' }).expect(200),
      confirmPayout(server, sale),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('counts the sale once in the trends when repeated in parallel', async () => {
    const server = await startTestServer();
    const sale = await createPayableSale(server);

    await Promise.all([1, 2, 3].map(() => confirmPayout(server, sale)));

    expect(
      getValuesByModel(await fetchTrends(server, { metric: 'sales' })),
    ).toEqual({ [sale.saleRequest.estimate.vehicle.model]: 1 });
  });

  test("leaves an anonymous record after the seller's row is deleted", async () => {
    const server = await startTestServer();
    const { seller } = await createPaidSale(server);
    const { pool } = server.context;

    await pool.query('DELETE FROM users WHERE id = $1', [seller.user.id]);

    const { rows } = await pool.query(
      'SELECT amount_krw, ciphertext FROM payouts LEFT JOIN payout_accounts USING (sale_request_id)',
    );
    expect(rows).toEqual([{ amount_krw: 24_500_000, ciphertext: null }]);
  });
});
