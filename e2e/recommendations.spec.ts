import { formatShortPrice } from '../src/utils/formatNumbers';
import { test } from './support/buyPage';
import { delayRequests, failRequests } from './support/device';
import { expect } from './support/fixtures';
import { checkLoadingAndErrorStates } from './support/screenStates';

const RECOMMENDATIONS_URL = /\/api\/recommendations/;
const PREFERENCES_URL = /\/api\/me\/preferences/;
const CAMPING = { en: 'Camping', ko: '차박캠핑' };

test('shows popular cars to a guest, under the sticky search field', async ({
  page,
  t,
  buyPage,
  checkScreen,
}) => {
  const releaseRequests = await delayRequests(page, RECOMMENDATIONS_URL);
  await page.goto('/');
  await checkScreen(
    'home-recommendations-loading',
    page.getByRole('progressbar').first(),
  );

  releaseRequests();
  await expect(buyPage.cards.first()).toContainText(
    t('recommendations.reason.popular'),
  );
  await buyPage.cards.first().scrollIntoViewIfNeeded();
  await expect(buyPage.searchField).toBeInViewport();
  await checkScreen('home-recommendations', buyPage.cards.first());
});

test("opens all cars from Home's Buy card", async ({ page, t, buyPage }) => {
  await page.goto('/buy?query=grandeur');
  await buyPage.getTab('Home').click();
  await page.getByRole('button', { name: t('home.buy.title') }).click();
  await expect(buyPage.getButton(t('listings.filter.title'))).toBeVisible();
  await expect(buyPage.searchField).toHaveValue('');
});

test('retries recommendations that fail to load', async ({
  page,
  t,
  buyPage,
  checkScreen,
}) => {
  await failRequests(page, RECOMMENDATIONS_URL);
  await page.goto('/');
  await expect(buyPage.getButton(t('common.retry'))).toBeVisible();
  await checkScreen(
    'home-recommendations-error',
    buyPage.getButton(t('common.retry')),
  );

  await page.unrouteAll();
  await buyPage.getButton(t('common.retry')).click();
  await expect(buyPage.cards.first()).toBeVisible();
});

test('recommends cars from the saved preferences', async ({
  page,
  t,
  language,
  signIn,
  buyPage,
  checkScreen,
}) => {
  await signIn();
  await page.goto('/my');
  await buyPage.getButton(t('recommendations.preferences.title')).click();
  await page
    .getByRole('radio', { name: formatShortPrice(40_000_000, language) })
    .click();
  await page.getByRole('checkbox', { name: CAMPING[language] }).click();
  await checkScreen('preferences');
  await buyPage.getButton(t('common.save')).click();

  await expect(
    page.getByRole('heading', { name: t('recommendations.personalTitle') }),
  ).toBeVisible();
  await expect(buyPage.cards.first()).toContainText(
    t('recommendations.reason.hashtag', { subject: CAMPING[language] }),
  );
  await checkScreen('home-recommendations-personal', buyPage.cards.first());
});

test('shows the loading and error states of the preferences', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    {
      name: 'preferences',
      path: '/my/preferences',
      urlPattern: PREFERENCES_URL,
    },
  );
});

test('keeps the preferences when saving fails', async ({
  page,
  t,
  language,
  signIn,
  buyPage,
  checkScreen,
}) => {
  await signIn();
  await page.goto('/my/preferences');
  const hashtag = page.getByRole('checkbox', { name: CAMPING[language] });
  await hashtag.click();
  await failRequests(page, PREFERENCES_URL);
  await buyPage.getButton(t('common.save')).click();

  await expect(page.getByRole('alert')).toHaveText(t('common.failure.server'));
  await expect(hashtag).toBeChecked();
  await checkScreen('preferences-save-error');
});

test('returns to popular cars after the viewing history is cleared', async ({
  page,
  backend,
  t,
  signIn,
  buyPage,
  checkScreen,
}) => {
  const { token } = await signIn();
  const { items } = await backend.sendRequest('GET', '/listings');
  await backend.sendRequest('POST', `/listings/${items[0].id}/views`, {
    token,
    body: {},
  });
  await page.goto('/my/preferences');
  await buyPage.getButton(t('recommendations.clearViews.action')).click();
  await checkScreen('preferences-clear-views');
  await buyPage.getButton(t('recommendations.clearViews.confirm')).click();
  await expect(
    page.getByText(t('recommendations.clearViews.done')),
  ).toBeVisible();

  await buyPage.getButton(t('common.back')).click();
  await expect(buyPage.cards.first()).toBeVisible();
  await expect(
    page.getByRole('heading', { name: t('recommendations.popularTitle') }),
  ).toBeVisible();
});
