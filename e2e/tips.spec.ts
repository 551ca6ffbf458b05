import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { checkLoadingAndErrorStates } from './support/screenStates';

const LIST_PATH = '/insights/tips';
const API_PATTERN = /\/api\/tips/;

async function fetchTips(backend) {
  return (await backend.sendRequest('GET', '/tips')).items;
}

function getTipButton(page, tip, language) {
  return page.getByRole('button', { name: tip.title[language] });
}

async function expectArticle(page, tip, language) {
  await expect(
    page.getByRole('heading', { name: tip.title[language] }),
  ).toBeVisible();
  await expect(page.getByText(tip.blocks[language].at(-1).text)).toBeVisible();
}

test('opens an article from the hub', async ({
  page,
  t,
  language,
  backend,
  checkScreen,
}) => {
  const [, tip] = await fetchTips(backend);
  await page.goto('/insights');

  await page.getByRole('button', { name: t('tips.tileDetail') }).click();
  await expect(getTipButton(page, tip, language)).toBeVisible();
  await checkScreen('tips');
  await getTipButton(page, tip, language).click();

  await expectArticle(page, tip, language);
  await checkScreen('tip-article');
});

test('opens the newest article from Home', async ({
  page,
  language,
  backend,
  checkScreen,
}) => {
  const [tip] = await fetchTips(backend);
  await page.goto('/');
  await expect(getTipButton(page, tip, language)).toBeVisible();
  await checkScreen('home-tip', getTipButton(page, tip, language));

  await getTipButton(page, tip, language).click();

  await expectArticle(page, tip, language);
});

test('filters by topic', async ({ page, t, language, backend }) => {
  const tips = await fetchTips(backend);
  await page.goto(LIST_PATH);

  await page.getByRole('radio', { name: t('tips.topic.selling') }).click();

  for (const tip of tips) {
    await expect(getTipButton(page, tip, language)).toBeVisible({
      visible: tip.topic === 'selling',
    });
  }
});

test('leads to the next article of the topic', async ({
  page,
  language,
  backend,
}) => {
  const [tip, nextTip] = (await fetchTips(backend)).filter(
    ({ topic }) => topic === 'buying',
  );
  await page.goto(`${LIST_PATH}/${tip.slug}`);

  await getTipButton(page, nextTip, language).click();

  await expectArticle(page, nextTip, language);
});

for (const [action, expectedUrl] of [
  ['browseCars', /\/buy/],
  ['sellCar', /\/sell/],
  ['marketPrice', /\/insights\/market-price/],
  ['historyLookup', /history/],
]) {
  test(`follows the related action ${action}`, async ({
    page,
    t,
    backend,
    signIn,
  }) => {
    const tips = await fetchTips(backend);
    const { slug } = tips.find(tip => tip.action === action);
    await signIn();
    await page.goto(`${LIST_PATH}/${slug}`);

    await page
      .getByRole('button', { name: t(`tips.action.${action}`), exact: true })
      .click();

    await expect(page).not.toHaveURL(new RegExp(slug));
    await expect(page).toHaveURL(expectedUrl);
  });
}

test('reads an unopened article offline after a cold start', async ({
  page,
  context,
  t,
  language,
  backend,
  checkScreen,
}) => {
  const tip = (await fetchTips(backend)).at(-1);
  await page.goto(LIST_PATH);
  await expect(getTipButton(page, tip, language)).toBeVisible();

  // The preview's own files must still load, so the API is cut off first and the connection afterwards.
  await page.route(/\/api\//, route => route.abort());
  await page.reload();
  await context.setOffline(true);
  await getTipButton(page, tip, language).click();

  await expectArticle(page, tip, language);
  await expect(
    page.getByRole('status').filter({ hasText: t('common.offline.title') }),
  ).toBeVisible();
  await checkScreen('tip-offline');
});

test('leads from a removed article to the list', async ({
  page,
  t,
  checkScreen,
}) => {
  await page.goto(`${LIST_PATH}/removed`);
  await expect(page.getByText(t('tips.missingTitle'))).toBeVisible();
  await checkScreen('tip-missing');

  await page.getByRole('button', { name: t('tips.seeAll') }).click();

  await expect(page).toHaveURL(LIST_PATH);
});

test('shows an empty state without tips', async ({ page, t, checkScreen }) => {
  await page.route(API_PATTERN, route =>
    route.fulfill({ json: { items: [] } }),
  );

  await page.goto(LIST_PATH);

  await expect(page.getByText(t('tips.emptyTitle'))).toBeVisible();
  await checkScreen('tips-empty');
});

test('shows a skeleton while loading', async ({ page, checkScreen }) => {
  const releaseRequests = await delayRequests(page, API_PATTERN);
  await page.goto(LIST_PATH);

  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkScreen('tips-loading');

  releaseRequests();
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('shows the loading and error states of an article', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const [{ slug }] = await fetchTips(backend);
  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    {
      name: 'tip-article',
      path: `${LIST_PATH}/${slug}`,
      urlPattern: API_PATTERN,
    },
  );
});

test('retries after a failure', async ({
  page,
  t,
  language,
  backend,
  checkScreen,
}) => {
  const [tip] = await fetchTips(backend);
  await failRequests(page, API_PATTERN);
  await page.goto(LIST_PATH);
  await expect(page.getByText(t('common.failure.title'))).toBeVisible();
  await checkScreen('tips-error');
  await page.unroute(API_PATTERN);

  await page.getByRole('button', { name: t('common.retry') }).click();

  await expect(getTipButton(page, tip, language)).toBeVisible();
});
