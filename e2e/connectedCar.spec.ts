import { disableConnectedCar, SANTA_FE } from './support/estimatePage';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { checkLoadingAndErrorStates } from './support/screenStates';
import {
  expireLatestLink,
  LINKED_PLATE,
  linkConnectedCar,
} from './support/vehicles';

const CONSENT_LIFETIME_MS = 10 * 60_000;

/** Returns the tab that stands for the system browser, and then for the app that it returns to. */
async function openConsent(page, buttonName) {
  const newTab = page.context().waitForEvent('page');
  await page.getByRole('button', { name: buttonName }).click();
  return newTab;
}

function getPriceButton(page, t) {
  return page.getByRole('button', { name: t('estimate.plate.priceLinkedCar') });
}

test('links a car through the consent page and prices it', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await page.goto('/my');
  await page.getByRole('button', { name: t('connectedCar.title') }).click();
  await expect(page.getByText(t('connectedCar.specs'))).toBeVisible();
  await checkScreen('connected-car-unlinked');
  const tab = await openConsent(page, t('connectedCar.link'));

  await tab.getByRole('link', { name: 'Allow' }).click();

  await expect(getPriceButton(tab, t)).toBeVisible();
  await checkScreen('connected-car-linked', tab);
  await getPriceButton(tab, t).click();
  await expect(
    tab.getByRole('button', { name: t('estimate.result.book') }),
  ).toBeVisible();
});

test('opens the manual form after a refused consent', async ({
  page,
  t,
  signIn,
}) => {
  await signIn();
  await page.goto('/connected-car');
  const tab = await openConsent(page, t('connectedCar.link'));

  await tab.getByRole('link', { name: 'Refuse' }).click();

  await expect(
    tab.getByText(t('estimate.reason.linkUnavailable')),
  ).toBeVisible();
  await expect(tab.getByText(t('estimate.manual.model'))).toBeVisible();
});

test('offers to start again when the consent has expired', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  await signIn();
  await page.goto('/connected-car');
  const tab = await openConsent(page, t('connectedCar.link'));
  await backend.advanceClock(CONSENT_LIFETIME_MS);

  await tab.getByRole('link', { name: 'Allow' }).click();

  await expect(tab.getByRole('alert')).toBeVisible();
  await expect(
    tab.getByRole('button', { name: t('connectedCar.link') }),
  ).toBeEnabled();
  await checkScreen('connected-car-consent-expired', tab);
});

test('links again after the maker has ended the link', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const seller = await signIn();
  await linkConnectedCar(backend, seller);
  await expireLatestLink(backend);
  await expect(
    backend.sendRequest('POST', '/vehicles/by-plate', {
      token: seller.token,
      body: { plate: LINKED_PLATE },
    }),
  ).rejects.toThrow('Connected car link unavailable.');
  await page.goto('/connected-car');
  await expect(page.getByText(t('connectedCar.expiredDetail'))).toBeVisible();
  await checkScreen('connected-car-expired');
  const tab = await openConsent(page, t('connectedCar.relink'));

  await tab.getByRole('link', { name: 'Allow' }).click();

  await expect(getPriceButton(tab, t)).toBeVisible();
});

test('unlinks after a confirmation', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  await linkConnectedCar(backend, await signIn());
  await page.goto('/connected-car');
  const unlinkButton = { name: t('connectedCar.unlink'), exact: true };
  await page.getByRole('button', unlinkButton).click();
  await checkScreen('connected-car-unlink-sheet');

  await page.getByRole('dialog').getByRole('button', unlinkButton).click();

  await expect(
    page.getByRole('button', { name: t('connectedCar.link') }),
  ).toBeVisible();
});

test('shows a skeleton, then an error', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();

  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    {
      name: 'connected-car',
      path: '/connected-car',
      urlPattern: '**/me/connected-car',
    },
  );
});

test('offers the manual form without a connected-car adapter', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  await signIn();
  await disableConnectedCar(page, backend);
  await page.goto('/connected-car');
  await expect(
    getHeading(page, t('connectedCar.unsupportedTitle')),
  ).toBeVisible();
  await checkScreen('connected-car-unsupported');

  await getButton(page, t('estimate.plate.manual')).click();

  await expect(getButton(page, SANTA_FE)).toBeVisible();
});
