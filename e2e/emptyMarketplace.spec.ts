import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, backend }) => {
  const emptyMonth = await backend.sendRequest(
    'GET',
    '/insights/trends?month=2001-01',
  );
  const responses = {
    'insights/trends': { ...emptyMonth, availableMonths: [] },
    recommendations: { items: [], isPersonalized: false },
    listings: { items: [], nextCursor: null },
    'listings/count': { count: 0, isCapped: false },
    'listings/filters': { hashtags: [], bounds: null },
  };
  for (const [path, json] of Object.entries(responses)) {
    await page.route(
      url => url.pathname === `/api/${path}`,
      route => route.fulfill({ json }),
    );
  }
});

test('leaves the recommendations and the ranking off Home', async ({
  page,
  t,
  checkScreen,
}) => {
  await page.goto('/');

  await expect(page.getByRole('heading')).toHaveText([
    t('home.headline'),
    t('tips.teaserTitle'),
  ]);
  await checkScreen('home-empty-market', page.getByRole('heading').last());
});

test('explains the missing ranking on the hub and on Trends', async ({
  page,
  t,
  checkScreen,
}) => {
  await page.goto('/insights');
  const trendsCard = page.getByRole('button', {
    name: t('trends.empty.marketTitle'),
  });
  await expect(trendsCard).toBeVisible();
  await checkScreen('insights-hub-empty-market');

  await trendsCard.click();

  await expect(page.getByText(t('trends.empty.marketDetail'))).toBeVisible();
  await checkScreen('trends-empty-market');
});

test('offers selling on the Buy tab', async ({ page, t, checkScreen }) => {
  await page.goto('/buy');

  await expect(
    page.getByRole('button', { name: t('listings.noStock.action') }),
  ).toBeVisible();
  await checkScreen('buy-no-stock');
});
