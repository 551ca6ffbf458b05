import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { formatDate } from '../src/utils/formatDates';
import { delayRequests, failRequests } from './support/device';
import { expect, test as base } from './support/fixtures';

const TRENDS_URL = /\/api\/insights\/trends/;
const SOURCE = 'Motor Trade Monthly';
const KOREAN_NAMES = {
  Avante: '아반떼',
  Casper: '캐스퍼',
  Grandeur: '그랜저',
  'Santa Fe': '싼타페',
};

// The months precede the seed. April has fewer than ten models and a dominant one; Nexo is new in it.
const SALES_BY_MONTH = {
  '2018-03': { Grandeur: 20000, Avante: 12000 },
  '2019-02': {
    Grandeur: 8000,
    Avante: 5200,
    G80: 4100,
    Palisade: 3900,
    Casper: 3500,
    Tucson: 3300,
    Sonata: 2900,
    GV70: 2500,
    'Santa Fe': 2000,
    GV80: 1800,
  },
  '2019-03': {
    Grandeur: 8400,
    'Santa Fe': 5100,
    Avante: 4900,
    Casper: 3800,
    G80: 3600,
    Palisade: 3100,
    Tucson: 3000,
    Sonata: 2900,
    'Ioniq 5': 2400,
    GV70: 2100,
    GV80: 700,
  },
  '2019-04': { Casper: 128000, Avante: 310, Nexo: 4 },
};

function importSales(backend, outputDirectory) {
  const lines = Object.entries(SALES_BY_MONTH).flatMap(([month, values]) =>
    Object.entries(values).map(
      ([model, value]) => `${month},${model},sales,${value}`,
    ),
  );
  const filePath = path.join(outputDirectory, 'sales.csv');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(filePath, ['month,model,metric,value', ...lines].join('\n'));
  return backend.runCommand('import-trends', filePath, '--source', SOURCE);
}

const test = base.extend({
  async trendsPage({ page, t, language, backend }, use, testInfo) {
    const getName = model =>
      (language === 'ko' && KOREAN_NAMES[model]) || model;
    const getMonthLabel = month => formatDate(month, 'month', language);
    const getButton = name => page.getByRole('button', { name });
    const getRadio = name => page.getByRole('radio', { name });
    await use({
      getName,
      getMonthLabel,
      getButton,
      getRadio,
      bars: getButton(/^(No\. )?\d+위?, /),
      getBar: (rank, model) =>
        getButton(
          new RegExp(
            `^${t('trends.ranking.rank', { rank })}, ${model ? getName(model) : ''}`,
          ),
        ),
      monthButton: getButton(t('trends.month.choose')),
      async openImportedMonth(month) {
        await importSales(backend, testInfo.outputDir);
        await page.goto('/insights');
        await getButton(t('trends.teaser.open')).click();
        await getRadio(t('trends.sales.name')).click();
        await getButton(t('trends.month.choose')).click();
        await getRadio(getMonthLabel(month)).click();
        await expect(getButton(t('trends.month.choose'))).toHaveText(
          getMonthLabel(month),
        );
      },
    });
  },
});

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
  await checkScreen('trends-teaser');

  await teaser.click();

  await expect(trendsPage.getBar(1)).toBeInViewport();
  await expect(trendsPage.bars).toHaveCount(items.length);
  await checkScreen('trends-latest');
  await trendsPage.monthButton.click();
  await checkScreen('trends-month-picker');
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

test('explains a marketplace without history', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const emptyMonth = await backend.sendRequest(
    'GET',
    '/insights/trends?month=2001-01',
  );
  await page.route(TRENDS_URL, route =>
    route.fulfill({ json: { ...emptyMonth, availableMonths: [] } }),
  );

  await page.goto('/insights/trends');

  await expect(page.getByText(t('trends.empty.marketTitle'))).toBeVisible();
  await checkScreen('trends-empty-market');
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

test("reads a month of a model's chart", async ({
  page,
  trendsPage,
  checkScreen,
}) => {
  await trendsPage.openImportedMonth('2019-03');
  await trendsPage.getBar(2, 'Santa Fe').click();

  await trendsPage.getRadio(trendsPage.getMonthLabel('2019-02')).click();

  await expect(
    page.getByRole('heading', { name: trendsPage.getMonthLabel('2019-02') }),
  ).toBeVisible();
  await expect(page.getByText('2,000', { exact: true }).last()).toBeVisible();
  await checkScreen('model-trend-sparse');
});

test('compares two models by either metric', async ({
  page,
  t,
  backend,
  trendsPage,
  checkScreen,
}) => {
  const { months } = await backend.sendRequest(
    'GET',
    '/insights/trends/G80?metric=sales',
  );
  const { month, value } = months[5];
  const column = trendsPage.getRadio(trendsPage.getMonthLabel(month));
  await page.goto('/insights/trends/Santa%20Fe');
  await expect(column).toBeVisible();
  await checkScreen('model-trend');

  await trendsPage.getButton(t('trends.model.compare')).click();
  await expect(trendsPage.getRadio('G80')).toBeVisible();
  await checkScreen('model-trend-compare-picker');
  await trendsPage.getRadio('G80').click();
  await trendsPage.getRadio(t('trends.sales.name')).click();
  await column.click();

  await expect(column).toHaveAccessibleName(
    new RegExp(`G80 ${t('trends.sales.count', { count: value, value })}$`),
  );
  await checkScreen('model-trend-compare');
  await trendsPage.getButton(t('trends.model.stopComparing')).click();
  await expect(column).not.toHaveAccessibleName(/G80/);
});

test('goes on to Price my car with the model preselected', async ({
  page,
  t,
  signIn,
  trendsPage,
}) => {
  await signIn();
  await page.goto('/insights/trends/G80');

  await trendsPage.getButton(t('trends.model.priceMyCar')).click();

  await expect(page).toHaveURL(/model=G80/);
});
