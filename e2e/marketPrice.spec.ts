import { formatMileage, formatPrice } from '../src/utils/formatNumbers';
import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';

const CAR_QUERY = 'model=Grandeur&year=2021';
const SCREEN_PATH = `/insights/market-price?${CAR_QUERY}`;
const API_PATTERN = /\/api\/insights\/market-price/;

function getChart(page, t) {
  return page.getByRole('slider', { name: t('marketPrice.chart') });
}

function getPicker(page, label) {
  return page.getByRole('combobox', { name: label });
}

function fetchMarketPrice(backend, query = CAR_QUERY) {
  return backend.sendRequest('GET', `/insights/market-price?${query}`);
}

function formatReading(point, t, language) {
  return t('marketPrice.reading', {
    mileage: formatMileage(point.mileageKm, language),
    low: formatPrice(point.lowKrw, language),
    typical: formatPrice(point.typicalKrw, language),
    high: formatPrice(point.highKrw, language),
  });
}

function getDefaultPoint({ points, defaultMileageKm }) {
  return points.find(point => point.mileageKm === defaultMileageKm);
}

async function expectReading(page, t, language, point) {
  await expect(getChart(page, t)).toHaveAttribute(
    'aria-valuetext',
    formatReading(point, t, language),
  );
}

test('opens from the hub with a default car', async ({
  page,
  t,
  language,
  backend,
  checkScreen,
}) => {
  await page.goto('/insights');
  const tile = page.getByRole('button', { name: t('marketPrice.tileDetail') });
  await expect(tile).toBeVisible();
  await checkScreen(
    'insights-hub-tiles',
    page.getByText(t('insights.comingSoon')),
  );

  await tile.click();

  const marketPrice = await fetchMarketPrice(backend, '');
  await expectReading(page, t, language, getDefaultPoint(marketPrice));
  await checkScreen('market-price');
});

test('prices the chosen model, year and trim', async ({
  page,
  t,
  language,
  backend,
  checkScreen,
}) => {
  const carQuery = 'model=G90&year=2024';
  const { trims } = await backend.sendRequest(
    'GET',
    `/catalog/trims?${carQuery}`,
  );
  await page.goto(SCREEN_PATH);

  await page
    .getByRole('button', { name: t('marketPrice.changeModel') })
    .click();
  await page.getByText(/^(Genesis|제네시스)$/).click();
  await checkScreen('market-price-models');
  await page.getByRole('button', { name: 'G90' }).click();
  await getPicker(page, t('marketPrice.year')).selectOption('2024');
  await getPicker(page, t('marketPrice.trim')).selectOption(trims[0].trimId);

  const marketPrice = await fetchMarketPrice(
    backend,
    `${carQuery}&trimId=${trims[0].trimId}`,
  );
  await expectReading(page, t, language, getDefaultPoint(marketPrice));
  await checkScreen('market-price-trim');
});

test('reads the tapped mileage', async ({ page, t, language, backend }) => {
  const { points } = await fetchMarketPrice(backend);
  await page.goto(SCREEN_PATH);

  await getChart(page, t).click();

  await expectReading(page, t, language, points[(points.length - 1) / 2]);
});

test('stops at the last mileage when dragged past the edge', async ({
  page,
  t,
  language,
  backend,
}) => {
  const { points } = await fetchMarketPrice(backend);
  await page.goto(SCREEN_PATH);
  await getChart(page, t).hover();
  const { x, y, width, height } = await getChart(page, t).boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width + 20, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expectReading(page, t, language, points.at(-1));
});

test("shows the same range as the car's estimate", async ({
  page,
  t,
  language,
  backend,
  signIn,
}) => {
  const { trims } = await backend.sendRequest(
    'GET',
    `/catalog/trims?${CAR_QUERY}`,
  );
  const trimQuery = `&trimId=${trims[0].trimId}`;
  const point = getDefaultPoint(
    await fetchMarketPrice(backend, CAR_QUERY + trimQuery),
  );
  const range = {
    low: formatPrice(point.estimateLowKrw, language),
    high: formatPrice(point.estimateHighKrw, language),
  };
  await signIn();
  await page.goto(SCREEN_PATH + trimQuery);
  await expect(page.getByText(t('marketPrice.range', range))).toBeVisible();

  await page.getByRole('button', { name: t('marketPrice.sell') }).click();
  await page
    .getByRole('textbox', { name: t('estimate.manual.mileage') })
    .fill(String(point.mileageKm));
  await page.getByRole('button', { name: t('estimate.plate.submit') }).click();

  await expect(
    page.getByRole('group', { name: t('estimate.result.range', range) }),
  ).toBeVisible();
});

test('links to the cars of the model and year', async ({ page, t }) => {
  await page.goto(SCREEN_PATH);
  const searchRequest = page.waitForRequest(
    /\/api\/listings\?(?=.*Grandeur)(?=.*minYear=2021)/,
  );

  await page.getByRole('button', { name: t('marketPrice.seeCars') }).click();

  await searchRequest;
});

test("opens from a model's trend", async ({ page, t, checkScreen }) => {
  await page.goto('/insights/trends/GV80');
  const link = page.getByRole('button', { name: t('marketPrice.linkLabel') });
  await expect(link).toBeVisible();
  await checkScreen('model-trend-links', link);

  await link.click();

  await expect(
    page.getByRole('button', { name: `GV80, ${t('marketPrice.changeModel')}` }),
  ).toBeVisible();
});

test('says that a year without listings is thin data', async ({
  page,
  t,
  checkScreen,
}) => {
  await page.goto('/insights/market-price?model=GV60&year=2024');

  await expect(page.getByText(t('marketPrice.inferredDetail'))).toBeVisible();
  await checkScreen('market-price-thin');
});

test('offers another model for a car outside the catalog', async ({
  page,
  t,
  checkScreen,
}) => {
  await page.goto('/insights/market-price?model=Kona&year=2001');
  await expect(page.getByText(t('marketPrice.outsideCatalog'))).toBeVisible();
  await checkScreen('market-price-outside-catalog');

  await page
    .getByRole('button', { name: t('marketPrice.chooseModel') })
    .click();
  await page.getByRole('button', { name: /Kona|코나/ }).click();

  await expect(getChart(page, t)).toBeVisible();
});

test('shows a skeleton while loading', async ({ page, t, checkScreen }) => {
  const releaseRequests = await delayRequests(page, API_PATTERN);
  await page.goto('/insights/market-price');

  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkScreen('market-price-loading');

  releaseRequests();
  await expect(getChart(page, t)).toBeVisible();
});

test('retries after a failure', async ({ page, t, checkScreen }) => {
  await failRequests(page, API_PATTERN);
  await page.goto(SCREEN_PATH);
  await expect(page.getByText(t('common.failure.title'))).toBeVisible();
  await checkScreen('market-price-error');
  await page.unroute(API_PATTERN);

  await page.getByRole('button', { name: t('common.retry') }).click();

  await expect(getChart(page, t)).toBeVisible();
});

test('returns from an unsaved year to the saved one offline', async ({
  page,
  context,
  t,
  checkScreen,
}) => {
  await page.goto(SCREEN_PATH);
  await expect(getChart(page, t)).toBeVisible();
  await context.setOffline(true);
  await getPicker(page, t('marketPrice.year')).selectOption('2019');
  await expect(page.getByText(t('common.failure.offlineTitle'))).toBeVisible();
  await checkScreen('market-price-offline');

  await getPicker(page, t('marketPrice.year')).selectOption('2021');

  await expect(getChart(page, t)).toBeVisible();
});
