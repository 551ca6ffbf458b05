import { formatShortPrice } from '../src/utils/formatNumbers';
import { test } from './support/buyPage';
import { delayRequests, failRequests } from './support/device';
import { expect } from './support/fixtures';
import { createListing } from './support/listings';

const GRANDEUR = { en: 'Grandeur', ko: '그랜저' };
const LIST_URL = /\/api\/listings(\?|$)/;

async function countListings(backend, queryString = '') {
  return (await backend.sendRequest('GET', `/listings/count?${queryString}`))
    .count;
}

test('lists the cars with their count after a skeleton', async ({
  page,
  backend,
  t,
  buyPage,
  checkScreen,
}) => {
  const releaseRequests = await delayRequests(page, LIST_URL);
  await page.goto('/buy');
  await expect(
    page.getByRole('progressbar', { name: t('common.loading') }),
  ).toBeVisible();
  await checkScreen('buy-loading');

  releaseRequests();
  await expect(buyPage.cards.first()).toBeVisible();
  await expect(buyPage.getCount(await countListings(backend))).toBeVisible();
  await checkScreen('buy-list');
});

test('compares a price with the market price', async ({
  page,
  backend,
  t,
  buyPage,
}) => {
  const { plate } = await createListing(backend, { priceRatio: 0.9 });
  await page.goto(`/buy?query=${plate}`);
  await expect(buyPage.cards).toContainText([
    t('listings.market.below', { percent: 10 }),
  ]);
});

test('searches while the user types', async ({ page, backend, buyPage }) => {
  await page.goto('/buy');
  await buyPage.searchField.fill('그랜저');
  await expect(
    buyPage.getCount(await countListings(backend, 'models=Grandeur')),
  ).toBeVisible();
});

test('offers all cars after a search with no results', async ({
  page,
  t,
  buyPage,
  checkScreen,
}) => {
  await page.goto('/buy');
  await buyPage.submitSearch("'; --zzz");
  await expect(
    page.getByRole('heading', { name: t('listings.noResults.title') }),
  ).toBeVisible();
  await checkScreen('buy-no-results');

  await buyPage.getButton(t('listings.noResults.action')).click();
  await expect(buyPage.cards.first()).toBeVisible();
  await expect(buyPage.searchField).toHaveValue('');
});

test('replaces the open search with one from Home', async ({
  page,
  language,
  buyPage,
}) => {
  await page.goto('/buy?model=Tucson');
  await expect(buyPage.cards.first()).toBeVisible();
  await buyPage.getTab('Home').click();
  await buyPage.submitSearch('grandeur');

  await expect(buyPage.cards.first()).toContainText(GRANDEUR[language]);
  await expect(buyPage.searchField).toHaveValue('grandeur');
});

test("opens a model's cars from its trend", async ({
  page,
  backend,
  t,
  language,
  buyPage,
}) => {
  await page.goto('/insights/trends/Grandeur');
  await buyPage
    .getButton(t('listings.seeModel', { model: GRANDEUR[language] }))
    .click();
  await expect(
    buyPage.getCount(await countListings(backend, 'models=Grandeur')),
  ).toBeVisible();
});

test('keeps the search when the user returns to the tab', async ({
  page,
  buyPage,
}) => {
  await page.goto('/buy?query=grandeur');
  await buyPage.getTab('MyPage').click();
  await buyPage.getTab('Buy').click();
  await expect(buyPage.searchField).toHaveValue('grandeur');
});

test('counts the matches live in the filter sheet and applies them', async ({
  page,
  backend,
  t,
  language,
  buyPage,
  checkScreen,
}) => {
  const getApplyButton = count =>
    buyPage.getButton(t('listings.filter.show', { count, figure: count }));
  const { bounds } = await backend.sendRequest('GET', '/listings/filters');
  await page.goto('/buy');
  await buyPage.getButton(t('listings.filter.title')).click();
  await expect(getApplyButton(await countListings(backend))).toBeVisible();

  await page.getByRole('checkbox', { name: GRANDEUR[language] }).click();
  const getThumb = end =>
    page.getByRole('slider', {
      name: t(`listings.filter.${end}`, { label: t('listings.filter.year') }),
    });
  await getThumb('minimum').click({ trial: true });
  const start = await getThumb('minimum').boundingBox();
  const end = await getThumb('maximum').boundingBox();
  const yearWidth = (end.x - start.x) / (bounds.year.max - bounds.year.min);
  await page.mouse.down();
  await page.mouse.move(start.x + start.width / 2 + 3 * yearWidth, start.y, {
    steps: 4,
  });
  await page.mouse.up();

  const count = await countListings(
    backend,
    `models=Grandeur&minYear=${bounds.year.min + 3}`,
  );
  await expect(getApplyButton(count)).toBeVisible();
  await checkScreen('buy-filter-sheet');
  await getApplyButton(count).click();
  await expect(buyPage.cards).toHaveCount(count);
  await checkScreen('buy-filtered');
});

test('filters by brand', async ({ page, backend, t, buyPage, checkScreen }) => {
  const count = await countListings(backend, 'brand=premium');
  await page.goto('/buy');
  await buyPage.getButton(t('listings.filter.model')).click();
  await page.getByRole('radio', { name: /Genesis|제네시스/ }).click();
  const applyButton = buyPage.getButton(
    t('listings.filter.show', { count, figure: count }),
  );
  await expect(applyButton).toBeVisible();
  await checkScreen('buy-filter-models');
  await applyButton.click();
  await expect(buyPage.getCount(count)).toBeVisible();
});

test('sets the highest price by a press on the track', async ({
  page,
  backend,
  t,
  language,
  buyPage,
  checkScreen,
}) => {
  const { bounds } = await backend.sendRequest('GET', '/listings/filters');
  const maximumPriceKrw = (Math.ceil(bounds.priceKrw.max / 5e6) - 3) * 5e6;
  await page.goto('/buy');
  await buyPage.getButton(t('listings.filter.price')).click();
  const thumbs = page.getByRole('slider');
  await thumbs.last().click({ trial: true });
  const start = await thumbs.first().boundingBox();
  const end = await thumbs.last().boundingBox();
  const stepWidth =
    (end.x - start.x) /
    Number(await thumbs.last().getAttribute('aria-valuemax'));
  await page.mouse.click(end.x + end.width / 2 - 3 * stepWidth, end.y + 20);

  await expect(
    page.getByText(
      t('listings.filter.upTo', {
        value: formatShortPrice(maximumPriceKrw, language),
      }),
    ),
  ).toBeVisible();
  await checkScreen('buy-filter-price');
});

test('filters by hashtag', async ({ page, backend, buyPage }) => {
  await page.goto('/buy');
  await page.getByRole('checkbox', { name: /#Family|#패밀리카/ }).click();
  await expect(
    buyPage.getCount(await countListings(backend, 'hashtags=family')),
  ).toBeVisible();
});

test('sorts by the lowest price', async ({
  page,
  backend,
  t,
  buyPage,
  checkScreen,
}) => {
  const { items } = await backend.sendRequest(
    'GET',
    '/listings?sort=price_asc',
  );
  await page.goto('/buy');
  await page.getByRole('button', { name: t('listings.sort.title') }).click();
  await checkScreen('buy-sort-sheet');
  await page.getByRole('radio', { name: t('listings.sort.price_asc') }).click();
  await expect(buyPage.cards.first()).toContainText(
    buyPage.getListingName(items[0].year, items[0].modelName),
  );
});

test('retries a failed page and scrolls to the last car', async ({
  page,
  t,
  buyPage,
  checkScreen,
}) => {
  const nextPageUrl = /\/api\/listings\?.*cursor=/;
  await failRequests(page, nextPageUrl);
  await page.goto('/buy');
  const retryButton = buyPage.getButton(t('common.retry'));
  await buyPage.scrollUntilVisible(retryButton);
  await checkScreen('buy-next-page-error', page.getByRole('alert'));

  await page.unroute(nextPageUrl);
  await retryButton.click();
  const endOfList = page.getByText(t('listings.endOfList'));
  await buyPage.scrollUntilVisible(endOfList);
  await checkScreen('buy-end-of-list', endOfList);
});

test('retries a failed list', async ({ page, t, buyPage, checkScreen }) => {
  await failRequests(page, /\/api\/listings/);
  await page.goto('/buy');
  await expect(page.getByText(t('common.failure.title'))).toBeVisible();
  await checkScreen('buy-error');

  await page.unrouteAll();
  await buyPage.getButton(t('common.retry')).click();
  await expect(buyPage.cards.first()).toBeVisible();
});

test('shows the last list offline after a cold start', async ({
  page,
  context,
  t,
  language,
  buyPage,
  checkScreen,
}) => {
  await page.goto('/buy?model=Grandeur');
  await expect(buyPage.cards.first()).toBeVisible();

  // The preview's own files must still load, so the API is cut off first and the connection afterwards.
  await page.route(/\/api\//, route => route.abort());
  await page.goto('/');
  await expect(buyPage.getTab('Buy')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(t('common.offline.detail'))).toBeVisible();
  await buyPage.getTab('Buy').click();

  await expect(buyPage.getButton(GRANDEUR[language])).toBeVisible();
  await expect(buyPage.cards.first()).toContainText(GRANDEUR[language]);
  await checkScreen('buy-offline');
});
