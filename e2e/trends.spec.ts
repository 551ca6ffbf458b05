import { delayRequests, failRequests } from './support/device';
import { expect } from './support/fixtures';
import { SOURCE, test } from './support/trendsPage';

const TRENDS_URL = /\/api\/insights\/trends/;

test('acceptance check 10: the Fraud Check tile opens nothing', async ({
  page,
  t,
  trendsPage,
  checkScreen,
}) => {
  await page.goto('/insights');
  await expect(trendsPage.getButton(t('trends.teaser.open'))).toBeVisible();
  await checkScreen('insights-hub');

  await page.getByText(t('insights.fraudCheck.title')).click();

  await expect(page.getByText(t('insights.comingSoon'))).toBeVisible();
  await expect(page).toHaveURL(/\/insights$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('keeps Trends reachable from the hub when the ranking fails', async ({
  page,
  t,
  trendsPage,
  checkScreen,
}) => {
  await failRequests(page, TRENDS_URL);
  const releaseRequests = await delayRequests(page, TRENDS_URL);
  await page.goto('/insights');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkScreen('insights-hub-loading');

  releaseRequests();

  await expect(
    trendsPage.getButton(t('trends.teaser.openUnranked')),
  ).toBeVisible();
  await checkScreen('insights-hub-error');
});

test("opens the running month from Home's top three", async ({
  page,
  t,
  backend,
  trendsPage,
  checkScreen,
}) => {
  const { items } = await backend.sendRequest('GET', '/insights/trends');
  await page.goto('/');
  const teaser = trendsPage.getButton(t('trends.teaser.open'));
  for (const { name } of items.slice(0, 3)) {
    await expect(teaser).toContainText(new RegExp(`${name.en}|${name.ko}`));
  }
  await checkScreen('trends-teaser', teaser);

  await teaser.click();

  await expect(trendsPage.getBar(1)).toBeInViewport();
  await expect(trendsPage.bars).toHaveCount(items.length);
  await checkScreen('trends-latest');
  await trendsPage.monthButton.click();
  await checkScreen('trends-month-picker');
});

test('opens the ranking that Home shows after another one was selected', async ({
  page,
  t,
  trendsPage,
}) => {
  await page.goto('/');
  await trendsPage.getButton(t('trends.teaser.open')).click();
  await trendsPage.getRadio(t('trends.sales.name')).click();
  await trendsPage.getButton(t('common.back')).click();

  await trendsPage.getButton(t('trends.teaser.open')).click();

  await expect(trendsPage.getRadio(t('trends.views.name'))).toBeChecked();
});

test('shows two whole bars without scrolling at 320×568', async ({
  page,
  trendsPage,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto('/insights/trends');

  await expect(trendsPage.getBar(2)).toBeInViewport({ ratio: 1 });
});

test('moves the bars to their new ranks when the month steps', async ({
  t,
  trendsPage,
  checkScreen,
}) => {
  const getTop = async bar => (await bar.boundingBox()).y;
  await trendsPage.openImportedMonth('2019-02');
  await expect(trendsPage.getBar(9, 'Santa Fe')).toBeVisible();

  await trendsPage.getButton(t('trends.month.next')).click();

  await expect
    .poll(
      async () =>
        (await getTop(trendsPage.getBar(3, 'Avante'))) -
        (await getTop(trendsPage.getBar(2, 'Santa Fe'))),
    )
    .toBeGreaterThan(44);
  await checkScreen('trends-imported');
});

test('summarises a month and reads each bar as a sentence @english', async ({
  page,
  trendsPage,
}) => {
  await trendsPage.openImportedMonth('2019-03');

  await expect(
    page.getByText(
      'March had 40,000 transactions, up 7.5% on February and up 25.0% on last year; Santa Fe climbed most, by 7 places.',
    ),
  ).toBeVisible();
  await expect(page.getByText(`Source: ${SOURCE}`)).toBeVisible();
  await expect(trendsPage.getBar(2)).toHaveAccessibleName(
    'No. 2, Santa Fe, 5,100 transactions, 12.8% of the total, up 7 places, up 155% on February.',
  );
});

test('keeps the old month and its label until the next one loads', async ({
  page,
  t,
  trendsPage,
  checkScreen,
}) => {
  await trendsPage.openImportedMonth('2019-03');
  const releaseRequests = await delayRequests(page, TRENDS_URL);

  await trendsPage.getButton(t('trends.month.next')).click();

  await expect(trendsPage.getBar(1, 'Grandeur')).toBeVisible();
  await expect(trendsPage.monthButton).toHaveText(
    trendsPage.getMonthLabel('2019-03'),
  );
  await checkScreen('trends-stale');
  releaseRequests();
  await expect(trendsPage.getBar(1, 'Casper')).toBeVisible();
});

test('shows a short ranking with a dominant and a new model', async ({
  page,
  t,
  trendsPage,
  checkScreen,
}) => {
  await trendsPage.openImportedMonth('2019-04');

  await expect(trendsPage.bars).toHaveCount(3);
  await expect(trendsPage.getBar(3)).toContainText(t('trends.ranking.new'));
  await expect(page.getByText(t('trends.ranking.allShown'))).toBeVisible();
  await checkScreen('trends-dominant');
});

test('keeps the month, metric and brand after leaving the screen', async ({
  t,
  trendsPage,
  checkScreen,
}) => {
  await trendsPage.openImportedMonth('2019-03');
  await trendsPage.getRadio(/Genesis|제네시스/).click();
  await expect(trendsPage.getBar(1, 'G80')).toBeVisible();
  await checkScreen('trends-premium');

  await trendsPage.getButton(t('common.back')).click();
  await trendsPage.getButton(t('trends.teaser.open')).click();

  await expect(trendsPage.getBar(1, 'G80')).toContainText('3,600');
  await expect(trendsPage.bars).toHaveCount(3);
});

test('offers the latest month when the metric has no figures', async ({
  page,
  t,
  trendsPage,
  checkScreen,
}) => {
  await trendsPage.openImportedMonth('2019-03');

  await trendsPage.getRadio(t('trends.views.name')).click();

  await expect(page.getByText(t('trends.empty.detail'))).toBeVisible();
  await checkScreen('trends-empty-month');
  await trendsPage.getButton(t('trends.empty.action')).click();
  await expect(trendsPage.getBar(1)).toBeVisible();
});

test('shows a skeleton, then an error that a retry clears', async ({
  page,
  t,
  trendsPage,
  checkScreen,
}) => {
  await failRequests(page, TRENDS_URL);
  const releaseRequests = await delayRequests(page, TRENDS_URL);
  await page.goto('/insights/trends');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkScreen('trends-loading');

  releaseRequests();
  await expect(trendsPage.getButton(t('common.retry'))).toBeVisible();
  await checkScreen('trends-error');

  await page.unroute(TRENDS_URL);
  await trendsPage.getButton(t('common.retry')).click();
  await expect(trendsPage.getBar(1)).toBeVisible();
});

test('shows the last figures offline after a cold start', async ({
  page,
  context,
  t,
  trendsPage,
  checkScreen,
}) => {
  await page.goto('/insights/trends');
  const leaderLabel = await trendsPage.getBar(1).getAttribute('aria-label');

  // The preview's own files must still load, so the API is cut off first and the connection afterwards.
  await page.route(/\/api\//, route => route.abort());
  await page.reload();
  await expect(trendsPage.getBar(1)).toHaveAccessibleName(leaderLabel);
  await context.setOffline(true);

  await expect(
    page.getByRole('status').filter({ hasText: t('common.offline.title') }),
  ).toBeVisible();
  await expect(trendsPage.getBar(1)).toHaveAccessibleName(leaderLabel);
  await checkScreen('trends-offline');
});

test('returns from an unsaved brand to the saved figures offline', async ({
  page,
  context,
  t,
  trendsPage,
}) => {
  await page.goto('/insights/trends');
  const premiumChip = trendsPage.getRadio(/Genesis|제네시스/);
  await expect(premiumChip).toBeVisible();
  await context.setOffline(true);
  await premiumChip.click();
  await expect(page.getByText(t('common.failure.offlineTitle'))).toBeVisible();

  await trendsPage.getRadio(t('trends.brand.all')).click();

  await expect(trendsPage.getBar(1)).toBeVisible();
});
