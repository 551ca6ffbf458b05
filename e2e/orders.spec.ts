import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import {
  createOrder,
  createReservation,
  getStatusHeading,
  refocusApp,
  RESERVATION_DURATION_MS,
  submitCheckout,
} from './support/orders';
import { getExactButton, getHeading } from './support/locators';

const MINUTE_MS = 60 * 1000;

function getPayButton(page) {
  return page.getByRole('dialog').getByRole('button', { name: /2,000,000/ });
}

async function openCardSheet(page, t, backend, account) {
  const order = await createOrder(backend, account, { method: 'card' });
  await page.goto(`/orders/${order.id}`);
  await getExactButton(page, t('orders.card.open')).click();
}

function setNextChargeOutcome(backend, outcome) {
  return backend.sendRequest('POST', '/dev/payments/next-outcome', {
    body: { outcome },
  });
}

test('an instalment buyer pays the deposit by card and gets a receipt', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const { listing } = await createReservation(backend, await signIn());
  await page.goto(`/checkout/${listing.id}`);
  await submitCheckout(page, t);
  await getPayButton(page).waitFor();
  await checkScreen('orders-card-sheet');
  await getPayButton(page).click();

  await expect(getStatusHeading(page, t, 'deposit_paid')).toBeVisible();
  await expect(page.getByText(t('orders.receipt.reference'))).toBeVisible();
  await expect(page.getByText(/547,595/)).toBeVisible();
  await checkScreen('orders-paid');
});

test('a declined buyer retries and pays', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  await openCardSheet(page, t, backend, await signIn());
  await setNextChargeOutcome(backend, 'decline');
  await getPayButton(page).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    t('orders.payment.declined.title'),
  );
  await checkScreen('orders-declined-sheet');
  await getExactButton(page, t('common.close')).click();
  await getExactButton(page, t('orders.card.retry')).waitFor();
  await checkScreen('orders-declined');

  await getExactButton(page, t('orders.card.retry')).click();
  await getPayButton(page).click();
  await expect(getStatusHeading(page, t, 'deposit_paid')).toBeVisible();
});

test('a card buyer switches to a transfer', async ({
  page,
  t,
  backend,
  signIn,
}) => {
  const order = await createOrder(backend, await signIn(), { method: 'card' });
  await page.goto(`/orders/${order.id}`);
  await page
    .getByRole('radio', { name: t('checkout.deposit.transfer') })
    .click();
  await expect(page.getByText('000-000000-00-000')).toBeVisible();
});

test('a charge that timed out is shown as paid once it is reconciled', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  await openCardSheet(page, t, backend, await signIn());
  await setNextChargeOutcome(backend, 'timeout');
  await getPayButton(page).click();
  await expect(
    getHeading(page, t('orders.payment.processing.title')),
  ).toBeVisible();
  await expect(getExactButton(page, t('orders.card.waiting'))).toBeDisabled();
  await checkScreen('orders-processing');

  await backend.advanceClock(MINUTE_MS);
  await backend.runJob('reconcilePayments');
  await expect(getStatusHeading(page, t, 'deposit_paid')).toBeVisible({
    timeout: 15_000,
  });
});

test('the operator confirms a transfer and delivers the car', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const account = await signIn();
  const { listing } = await createReservation(backend, account);
  await page.goto(`/checkout/${listing.id}`);
  await page.getByRole('radio', { name: t('checkout.method.cash') }).click();
  await submitCheckout(page, t);
  const number = await page
    .getByText(/^\d{8}$/)
    .first()
    .innerText();
  await checkScreen('orders-transfer');

  await backend.runCommand('confirm-deposit', number);
  await refocusApp(page);
  await expect(getStatusHeading(page, t, 'deposit_paid')).toBeVisible();
  for (const state of ['contracted', 'delivered']) {
    await backend.runCommand('advance-order', number, state);
    await refocusApp(page);
    await expect(getStatusHeading(page, t, state)).toBeVisible();
    await checkScreen(`orders-${state}`);
  }
});

test('the buyer cancels a pending order', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const order = await createOrder(backend, await signIn());
  await page.goto(`/orders/${order.id}`);
  await getExactButton(page, t('orders.cancel.action')).click();
  await checkScreen('orders-cancel-sheet');
  await getExactButton(page, t('orders.cancel.confirm')).click();
  await expect(getStatusHeading(page, t, 'cancelled')).toBeInViewport();
  await checkScreen('orders-cancelled');
});

test('a late transfer is shown as a refund until the operator returns it', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const order = await createOrder(backend, await signIn());
  await backend.advanceClock(RESERVATION_DURATION_MS);
  await backend.runCommand('confirm-deposit', order.number);
  await page.goto(`/orders/${order.id}`);
  await expect(getStatusHeading(page, t, 'expired')).toBeVisible();
  await expect(
    page.getByText(t('orders.payment.refund_due.title')),
  ).toBeVisible();
  await checkScreen('orders-refund-due');

  await backend.runCommand('mark-refunded', order.number);
  await refocusApp(page);
  await expect(
    page.getByText(t('orders.payment.refunded.title')),
  ).toBeVisible();
  await checkScreen('orders-refunded');
});

test('Home shows the latest open order and leads to the list', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const account = await signIn();
  const cash = { method: 'cash' };
  const cancelled = await createOrder(backend, account, cash, {
    model: 'Santa Fe',
  });
  await backend.runCommand('cancel-order', cancelled.number);
  const paid = await createOrder(backend, account, cash, {
    model: 'G90',
    priceKrw: 128_500_000,
  });
  await backend.runCommand('confirm-deposit', paid.number);
  await createOrder(backend, account);

  await page.goto('/');
  await expect(page.getByText(t('orders.status.pending.title'))).toBeVisible();
  await checkScreen('orders-home');
  await getExactButton(page, t('orders.seeAllOpen', { total: 2 })).click();
  await expect(
    page.getByText(t('orders.status.cancelled.label')),
  ).toBeVisible();
  await checkScreen('orders-list');
});

test('My Page leads to an empty list', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await page.goto('/');
  await page.getByRole('tab', { name: t('common.tabs.MyPage') }).click();
  await getExactButton(page, t('orders.title')).click();
  await expect(page.getByText(t('orders.empty.title'))).toBeVisible();
  await checkScreen('orders-empty');
});

test('the list shows a skeleton, then an error with a retry', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await failRequests(page, /\/api\/orders/);
  const releaseRequests = await delayRequests(page, /\/api\/orders/);
  await page.goto('/orders');
  await page.getByRole('progressbar').waitFor();
  await checkScreen('orders-loading');
  releaseRequests();
  await getExactButton(page, t('common.retry')).waitFor();
  await checkScreen('orders-error');
  await page.unrouteAll();
  await getExactButton(page, t('common.retry')).click();
  await expect(page.getByText(t('orders.empty.title'))).toBeVisible();
});

test('an order shows a skeleton, then an error with a retry', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const order = await createOrder(backend, await signIn());
  await failRequests(page, /\/api\/orders\//);
  const releaseRequests = await delayRequests(page, /\/api\/orders\//);
  await page.goto(`/orders/${order.id}`);
  await page.getByRole('progressbar').waitFor();
  await checkScreen('orders-detail-loading');
  releaseRequests();
  await getExactButton(page, t('common.retry')).waitFor();
  await checkScreen('orders-detail-error');
  await page.unrouteAll();
  await getExactButton(page, t('common.retry')).click();
  await expect(getStatusHeading(page, t, 'pending')).toBeVisible();
});

test('disables the card payment offline', async ({
  page,
  context,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const order = await createOrder(backend, await signIn(), { method: 'card' });
  await page.goto(`/orders/${order.id}`);
  await getExactButton(page, t('orders.card.open')).waitFor();
  await context.setOffline(true);
  await expect(getExactButton(page, t('orders.card.open'))).toBeDisabled();
  await checkScreen('orders-offline');
});
