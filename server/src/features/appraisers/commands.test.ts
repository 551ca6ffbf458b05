import { describe, expect, test } from 'vitest';
import {
  createScheduledSale,
  fetchSaleRequest,
  forceSaleState,
} from '../../../test/factories/saleRequests.js';
import { startTestServer } from '../../../test/testServer.js';

function addAppraiser(server, phone = '010-1234-5678', ...options) {
  return server.runCommand(
    'add-appraiser',
    '--name',
    '박서준',
    '--phone',
    phone,
    ...options,
  );
}

describe('add-appraiser', () => {
  test('creates an appraiser with normalised contact details', async () => {
    const server = await startTestServer();

    await addAppraiser(
      server,
      '010-1234-5678',
      '--email',
      ' Park@Example.com ',
    );

    expect(await server.runCommand('list-appraisers')).toBe(
      '박서준\t+821012345678\tpark@example.com',
    );
  });

  test('gives the role to the account that owns the phone number', async () => {
    const server = await startTestServer();
    const { user, client } = await server.signIn();

    await addAppraiser(server, user.phone);

    expect((await client.get('/me')).body.role).toBe('appraiser');
  });

  test('does not give the role to an account that only typed the number', async () => {
    const server = await startTestServer();
    const { user, client } = await server.signIn({ isPhoneVerified: false });

    await addAppraiser(server, user.phone);

    expect((await client.get('/me')).body.role).toBe('member');
  });

  test('rejects a phone number and an e-mail address of different accounts', async () => {
    const server = await startTestServer();
    const [first, second] = [await server.signIn(), await server.signIn()];

    await expect(
      addAppraiser(server, first.user.phone, '--email', second.user.email),
    ).rejects.toThrow('--email');
  });

  test('rejects an invalid phone number', async () => {
    await expect(addAppraiser(await startTestServer(), '123')).rejects.toThrow(
      'mobile number',
    );
  });
});

describe('deactivate-appraiser', () => {
  test.each(['scheduled', 'inspected'])(
    'gives a job that is %s to a colleague',
    async state => {
      const server = await startTestServer();
      const sale = await createScheduledSale(server);
      await forceSaleState(server, sale, state);
      await addAppraiser(server);

      await server.runCommand(
        'deactivate-appraiser',
        sale.appraiser.user.email,
      );

      expect(await fetchSaleRequest(sale)).toMatchObject({
        state,
        appraiser: { name: '박서준' },
      });
    },
  );

  test('asks the seller for another slot when no colleague is free', async () => {
    const server = await startTestServer();
    const sale = await createScheduledSale(server);

    const output = await server.runCommand(
      'deactivate-appraiser',
      sale.appraiser.user.phone,
    );

    expect(output).toContain('Requests without a free appraiser: 1');
    expect(await fetchSaleRequest(sale)).toMatchObject({
      state: 'requested',
      slotProblem: 'noAppraiser',
      appraiser: null,
    });
  });

  test('leaves the job for an appraiser who is added later', async () => {
    const server = await startTestServer();
    const sale = await createScheduledSale(server);
    await server.runCommand('deactivate-appraiser', sale.appraiser.user.phone);

    await addAppraiser(server);
    await server.runJob('assignAppraisers');

    expect(await fetchSaleRequest(sale)).toMatchObject({
      state: 'scheduled',
      slotProblem: null,
    });
  });

  test('rejects an account that is not an appraiser', async () => {
    const server = await startTestServer();
    const { user } = await server.signIn();

    await expect(
      server.runCommand('deactivate-appraiser', user.email),
    ).rejects.toThrow('No appraiser');
  });
});
