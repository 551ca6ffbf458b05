import { dragWithTouch } from './support/device';
import { expect } from './support/fixtures';
import { checkLoadingAndErrorStates } from './support/screenStates';
import { test } from './support/trendsPage';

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
  await checkScreen('model-trend-sparse', page.getByTestId('drag-surface'));
});

test('selects a month by dragging across the chart', async ({
  page,
  trendsPage,
}) => {
  await trendsPage.openImportedMonth('2019-03');
  await trendsPage.getBar(2, 'Santa Fe').click();
  const getColumn = month =>
    trendsPage.getRadio(trendsPage.getMonthLabel(month));

  await dragWithTouch(page, getColumn('2019-03'), getColumn('2018-10'));

  await expect(getColumn('2018-10')).toBeChecked();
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

test('shows the loading and error states', async ({ page, t, checkScreen }) => {
  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    {
      name: 'model-trend',
      path: '/insights/trends/G80',
      urlPattern: /\/api\/insights\/trends\/G80/,
    },
  );
});

test('returns from an unsaved metric to the saved one offline', async ({
  page,
  context,
  t,
  trendsPage,
  checkScreen,
}) => {
  const chart = page.getByRole('radiogroup', { name: t('trends.model.chart') });
  await page.goto('/insights/trends/G80');
  await expect(chart).toBeVisible();
  await context.setOffline(true);
  await trendsPage.getRadio(t('trends.sales.name')).click();
  await expect(page.getByText(t('common.failure.offlineTitle'))).toBeVisible();
  await checkScreen('model-trend-offline');

  await trendsPage.getRadio(t('trends.views.name')).click();

  await expect(chart).toBeVisible();
});
