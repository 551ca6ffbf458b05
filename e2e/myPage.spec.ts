import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import { createOrder } from './support/orders';
import { createRequestedSale } from './support/saleRequests';
import { linkConnectedCar } from './support/vehicles';

const getButton = (page, name) => page.getByRole('button', { name });

function readStorage(page) {
  return page.evaluate(() => Object.values(localStorage).join('\n'));
}

async function addFavorite(backend, { token }) {
  const listing = await createListing(backend);
  await backend.sendRequest('PUT', `/favorites/${listing.id}`, { token });
  return listing;
}

test('gives a member every row', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const account = await signIn();
  await linkConnectedCar(backend, account);
  await createRequestedSale(backend, account);
  await createOrder(backend, account);
  await addFavorite(backend, account);
  await page.goto('/my');
  for (const key of [
    'accounts.profile.title',
    'saleRequests.title',
    'estimate.myCars.title',
    'connectedCar.title',
    'orders.title',
    'listings.favorites.title',
    'corporate.title',
    'settings.title',
    'common.callCustomerCenter',
    'settings.licenses.title',
    'accounts.signOut.action',
    'deletion.title',
  ]) {
    await expect(getButton(page, t(key))).toBeEnabled();
  }
  await checkScreen('my-page-member');
});

test('gives a guest the settings and no account rows', async ({
  page,
  t,
  checkScreen,
}) => {
  await page.goto('/my');
  await expect(getButton(page, t('settings.title'))).toBeVisible();
  await expect(getButton(page, t('deletion.title'))).toBeHidden();
  await checkScreen('my-page-guest');
});

test('leads an appraiser to the jobs', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn({ role: 'appraiser', name: '박서준' });
  await page.goto('/my');
  await expect(
    getButton(page, t('accounts.myPage.assignedJobs')),
  ).toBeVisible();
  await checkScreen('my-page-appraiser');
  await getButton(page, t('accounts.myPage.assignedJobs')).click();
  await expect(page).toHaveURL('/jobs');
});

test("signing out clears the member's cached data", async ({
  page,
  t,
  signIn,
  backend,
}) => {
  const account = await signIn();
  const { saleRequest } = await createRequestedSale(backend, account);
  const listing = await addFavorite(backend, account);
  const { user, token } = account;
  const privateValues = [
    token,
    user.id,
    user.email,
    user.phone,
    saleRequest.id,
    listing.id,
  ];
  async function findStoredValues() {
    const storageText = await readStorage(page);
    return privateValues.filter(value => storageText.includes(value));
  }
  await page.goto('/my');
  await expect.poll(findStoredValues).toEqual(privateValues);

  await getButton(page, t('accounts.signOut.action')).click();
  await getButton(
    page.getByRole('dialog'),
    t('accounts.signOut.action'),
  ).click();

  await expect.poll(findStoredValues).toEqual([]);
});
