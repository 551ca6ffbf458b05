import { expect, it } from 'vitest';
import {
  createPaidOrder,
  createPendingOrder,
  fetchOrder,
} from '../../../test/factories/orders.js';
import {
  fetchTrends,
  getValuesByModel,
} from '../../../test/factories/trends.js';
import { startTestServer } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../time/clock.js';

async function startWithTransferOrder() {
  const server = await startTestServer();
  const purchase = await createPendingOrder(server, {
    payment: { method: 'cash' },
  });
  return { server, purchase, number: purchase.order.number };
}

async function listRefundsDue(server) {
  const output = await server.runCommand('list-orders', '--refunds-due');
  return output
    .split('\n')
    .slice(1)
    .map(line => line.split('\t').slice(0, 3));
}

async function deliverOrder(server, { number }) {
  await server.runCommand('advance-order', number, 'contracted');
  await server.runCommand('advance-order', number, 'delivered');
}

it('lists an open order with its contact and address', async () => {
  const { server, number } = await startWithTransferOrder();
  expect(await server.runCommand('list-orders')).toMatch(
    new RegExp(`${number}\tpending\t.*\\+821012345678\t.*테헤란로 152`),
  );
});

it('omits an expired order from the open orders', async () => {
  const { server, number } = await startWithTransferOrder();
  server.clock.advance(30 * MINUTE_MS);
  expect(await server.runCommand('list-orders')).not.toContain(number);
});

it('confirms a transfer with its reference', async () => {
  const { server, purchase, number } = await startWithTransferOrder();
  await server.runCommand(
    'confirm-deposit',
    number,
    '--amount=2,000,000',
    '--reference=TX1',
  );
  expect(await fetchOrder(purchase)).toMatchObject({
    state: 'deposit_paid',
    payments: [{ channel: 'transfer', state: 'paid', paymentRef: 'TX1' }],
  });
});

it('refuses a transfer of another amount', async () => {
  const { server, number } = await startWithTransferOrder();
  await expect(
    server.runCommand('confirm-deposit', number, '--amount=200000'),
  ).rejects.toThrow('is 2000000 KRW');
});

it('owes no refund when a confirmation is repeated', async () => {
  const { server, number } = await startWithTransferOrder();
  await server.runCommand('confirm-deposit', number);
  await server.runCommand('confirm-deposit', number);
  expect(await listRefundsDue(server)).toEqual([]);
});

it('names an unknown order number', async () => {
  const server = await startTestServer();
  await expect(server.runCommand('cancel-order', '123')).rejects.toThrow(
    'No order has the number "123"',
  );
});

it('lists a late transfer as a refund due', async () => {
  const { server, number } = await startWithTransferOrder();
  server.clock.advance(30 * MINUTE_MS);
  await server.runCommand('confirm-deposit', number);
  expect(await listRefundsDue(server)).toEqual([
    [number, '2000000', 'transfer'],
  ]);
});

it('lists the deposit of a cancelled order as a refund due', async () => {
  const server = await startTestServer();
  const { order } = await createPaidOrder(server);
  await server.runCommand('cancel-order', order.number);
  expect(await listRefundsDue(server)).toEqual([
    [order.number, '2000000', 'card'],
  ]);
});

it('removes a refund from the list when it is marked refunded', async () => {
  const { server, number } = await startWithTransferOrder();
  await server.runCommand('cancel-order', number);
  await server.runCommand('confirm-deposit', number);
  await server.runCommand('mark-refunded', number);
  expect(await listRefundsDue(server)).toEqual([]);
});

it('refuses to mark a refund that is not due', async () => {
  const { server, number } = await startWithTransferOrder();
  await server.runCommand('confirm-deposit', number);
  await expect(server.runCommand('mark-refunded', number)).rejects.toThrow(
    'no transfer refund due',
  );
});

it('refuses to contract an order without a deposit', async () => {
  const { server, number } = await startWithTransferOrder();
  await expect(
    server.runCommand('advance-order', number, 'contracted'),
  ).rejects.toThrow('is pending and cannot become contracted');
});

it('marks a delivered car as sold', async () => {
  const server = await startTestServer();
  const purchase = await createPaidOrder(server);
  await deliverOrder(server, purchase.order);
  expect((await fetchOrder(purchase)).listing.state).toBe('sold');
});

it('counts a delivery once in the trends', async () => {
  const server = await startTestServer();
  const { order } = await createPaidOrder(server);
  await deliverOrder(server, order);
  await server.runCommand('advance-order', order.number, 'delivered');
  const trends = await fetchTrends(server, { metric: 'sales' });
  expect(getValuesByModel(trends)).toEqual({ Grandeur: 1 });
});

it('refuses to cancel a delivered order', async () => {
  const server = await startTestServer();
  const { order } = await createPaidOrder(server);
  await deliverOrder(server, order);
  await expect(server.runCommand('cancel-order', order.number)).rejects.toThrow(
    'can no longer be changed',
  );
});
