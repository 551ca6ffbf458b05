import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import {
  createOrder,
  createReservation,
  getStatusHeading,
  RESERVATION_DURATION_MS,
  submitCheckout,
} from './support/orders';
import { getExactButton } from './support/locators';

async function openCheckout(page, backend, account, listingOverrides = {}) {
  const { listing } = await createReservation(
    backend,
    account,
    listingOverrides,
  );
  await page.goto(`/checkout/${listing.id}`);
  await page.getByRole('timer').waitFor();
  return listing;
}

function getDepositField(page, t) {
  return page.getByRole('textbox', { name: t('checkout.deposit.title') });
}

test('acceptance check 7: the monthly payment is 547,595 won', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  await signIn();
  const listing = await createListing(backend, { priceKrw: 20_000_000 });
  await page.goto(`/cars/${listing.id}`);
  await getExactButton(page, t('checkout.buyBar.buy')).click();
  await getDepositField(page, t).fill('2000000');
  await page
    .getByRole('combobox', { name: t('checkout.quote.term') })
    .selectOption('36');

  await expect(page.getByText(/547,595/)).toBeVisible();
  await expect(page.getByText('6%', { exact: true })).toBeVisible();
  await checkScreen('checkout-instalment', page.getByText(/547,595/));
});

test('acceptance check 8: the car is available again after 30 minutes without payment', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
  openSecondDevice,
}) => {
  await page.clock.install();
  const listing = await openCheckout(page, backend, await signIn());
  const otherPage = await openSecondDevice();
  await otherPage.goto(new URL(`/cars/${listing.id}`, page.url()).href);
  await expect(
    otherPage.getByText(t('listings.state.reserved')).last(),
  ).toBeVisible();
  await expect(
    getExactButton(otherPage, t('checkout.buyBar.buy')),
  ).toBeHidden();

  await backend.advanceClock(RESERVATION_DURATION_MS);
  await page.clock.fastForward(RESERVATION_DURATION_MS);
  await expect(page.getByText(t('checkout.ended.expired'))).toBeVisible();
  await checkScreen('checkout-expired');

  await otherPage.reload();
  await expect(
    getExactButton(otherPage, t('checkout.buyBar.buy')),
  ).toBeEnabled();
});

test('recomputes the monthly payment for another term and deposit', async ({
  page,
  t,
  backend,
  signIn,
}) => {
  await openCheckout(page, backend, await signIn());
  await page.getByRole('radio', { name: '50%' }).click();
  await page
    .getByRole('combobox', { name: t('checkout.quote.term') })
    .selectOption('12');
  await expect(page.getByText(/856,075/)).toBeVisible();
});

test('counts down from 30 minutes on a phone whose clock is a day ahead', async ({
  page,
  backend,
  signIn,
}) => {
  await page.clock.install({ time: Date.now() + 24 * 60 * 60 * 1000 });
  await openCheckout(page, backend, await signIn());
  await expect(page.getByRole('timer')).toHaveText(/^29:\d\d$/);
});

test('keeps the typed address when the buyer reserves again', async ({
  page,
  t,
  backend,
  signIn,
}) => {
  await openCheckout(page, backend, await signIn());
  await backend.advanceClock(RESERVATION_DURATION_MS);
  await submitCheckout(page, t);
  await getExactButton(page, t('checkout.ended.reserveAgain')).click();
  await expect(
    page.getByRole('textbox', { name: t('address.detail') }),
  ).toHaveValue('테헤란로 152');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the holder continues checkout from the car', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const { listing } = await createReservation(backend, await signIn(), {
    model: 'G90',
    priceKrw: 128_500_000,
  });
  await page.goto(`/cars/${listing.id}`);
  await getExactButton(page, t('checkout.buyBar.continue')).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.getByRole('radio', { name: t('checkout.method.cash') }).click();
  await page.getByText(t('checkout.quote.price'), { exact: true }).waitFor();
  await checkScreen('checkout-cash');
});

test('opens the order when its checkout is opened again', async ({
  page,
  t,
  backend,
  signIn,
}) => {
  const order = await createOrder(backend, await signIn());
  await page.goto(`/checkout/${order.listing.id}`);
  await expect(getStatusHeading(page, t, 'pending')).toBeVisible();
});

test('the buyer releases the car', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  await openCheckout(page, backend, await signIn());
  await getExactButton(page, t('checkout.release.action')).click();
  await checkScreen('checkout-release');
  await getExactButton(page, t('checkout.release.confirm')).click();
  await expect(page.getByText(t('checkout.ended.available'))).toBeVisible();
  await checkScreen('checkout-released');
});

test('shows the errors of a low deposit and a missing address', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  await openCheckout(page, backend, await signIn());
  await page.getByText(t('address.status.suggested')).waitFor();
  await getDepositField(page, t).fill('1,999,999');
  await getExactButton(page, t('checkout.submit')).click();
  await expect(page.getByRole('alert')).toHaveText([
    /2,000,000.*18,000,000/,
    t('address.errors.detail'),
  ]);
  await expect(page.getByRole('alert').first()).toBeInViewport();
  await checkScreen('checkout-errors', page.getByRole('alert').first());
});

test('offers only a transfer without card payment', async ({
  page,
  t,
  backend,
  signIn,
}) => {
  await page.route(/\/api\/checkouts\/[^/]+$/, async route => {
    const checkout = await (await route.fetch()).json();
    await route.fulfill({ json: { ...checkout, cards: [] } });
  });
  await openCheckout(page, backend, await signIn());
  await expect(
    page.getByRole('radio', { name: t('checkout.deposit.card') }),
  ).toHaveCount(0);
  await submitCheckout(page, t);
  await expect(getExactButton(page, t('orders.transfer.share'))).toBeVisible();
});

test('disables ordering offline', async ({
  page,
  context,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  await openCheckout(page, backend, await signIn());
  await page.getByText(/547,595/).waitFor();
  await context.setOffline(true);
  await expect(getExactButton(page, t('checkout.submit'))).toBeDisabled();
  await checkScreen('checkout-offline');
});

test('shows a skeleton, then an error with a retry', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const { listing } = await createReservation(backend, await signIn());
  await failRequests(page, /\/api\/checkouts/);
  const releaseRequests = await delayRequests(page, /\/api\/checkouts/);
  await page.goto(`/checkout/${listing.id}`);
  await page.getByRole('progressbar').waitFor();
  await checkScreen('checkout-loading');
  releaseRequests();
  await getExactButton(page, t('common.retry')).waitFor();
  await checkScreen('checkout-error');
  await page.unrouteAll();
  await getExactButton(page, t('common.retry')).click();
  await expect(page.getByRole('timer')).toBeVisible();
});
