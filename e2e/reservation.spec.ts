import { signInWithCode } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import { getExactButton } from './support/locators';
import { createOrder, createReservation } from './support/orders';

test('a guest signs in and continues to checkout', async ({
  page,
  t,
  backend,
}) => {
  const { user } = await backend.createUser();
  const listing = await createListing(backend);
  await page.goto(`/cars/${listing.id}`);
  await getExactButton(page, t('checkout.buyBar.buy')).click();
  await signInWithCode(page, t, backend, user.email);
  await expect(page.getByRole('timer')).toBeVisible();
});

test('explains that another buyer was first', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  await signIn();
  const listing = await createListing(backend);
  await page.goto(`/cars/${listing.id}`);
  await getExactButton(page, t('checkout.buyBar.buy')).waitFor();
  await backend.sendRequest('POST', '/checkouts', {
    token: (await backend.createUser()).token,
    body: { listingId: listing.id },
  });
  await getExactButton(page, t('checkout.buyBar.buy')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(getExactButton(page, t('checkout.buyBar.buy'))).toBeHidden();
  await checkScreen('checkout-taken');
});

test('asks before replacing the reservation of another car', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  await createReservation(backend, await signIn());
  await page.goto(`/cars/${(await createListing(backend)).id}`);
  await getExactButton(page, t('checkout.buyBar.buy')).click();
  await getExactButton(page, t('checkout.replace.confirm')).waitFor();
  await checkScreen('checkout-replace');
  await getExactButton(page, t('checkout.replace.confirm')).click();
  await expect(page.getByRole('timer')).toBeVisible();
});

test('refuses a second car while a deposit is due', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  await createOrder(backend, await signIn());
  await page.goto(`/cars/${(await createListing(backend)).id}`);
  await getExactButton(page, t('checkout.buyBar.buy')).click();
  await expect(
    getExactButton(page, t('checkout.buyBar.viewOrder')),
  ).toBeVisible();
  await checkScreen('checkout-pending-order');
});
