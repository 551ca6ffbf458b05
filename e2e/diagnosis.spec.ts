import { openCar, WELL_DOCUMENTED_CAR } from './support/carDetailPage';
import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import { getExactButton } from './support/locators';

const DIAGNOSIS_REQUEST = /\/api\/listings\/.*\/diagnosis$/;

test('lists repaired and replaced items first in the checklist', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openCar(page, backend, WELL_DOCUMENTED_CAR);

  await getExactButton(page, t('carDetail.diagnosis.open')).click();

  await expect(page.getByRole('heading').nth(1)).toHaveText(
    t('carDetail.diagnosis.findings'),
  );
  await checkScreen('diagnosis');
});

test('filters the checklist by category', async ({
  page,
  backend,
  language,
  checkScreen,
}) => {
  const { id } = await createListing(backend);
  const { categories } = await backend.sendRequest(
    'GET',
    `/listings/${id}/diagnosis`,
  );
  const { name, items } = categories.at(-1);
  await page.goto(`/cars/${id}/diagnosis`);

  const chip = page.getByRole('radio', { name: name[language] });
  await chip.click();

  await expect(
    page.getByText(items[0].name[language], { exact: true }),
  ).toBeVisible();
  await checkScreen('diagnosis-category', chip);
});

test('loads on a retry after a failure', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const { id } = await createListing(backend);
  await failRequests(page, DIAGNOSIS_REQUEST);
  const releaseRequests = await delayRequests(page, DIAGNOSIS_REQUEST);
  await page.goto(`/cars/${id}/diagnosis`);
  await expect(
    page.getByRole('progressbar', { name: t('common.loading') }),
  ).toBeVisible();
  await checkScreen('diagnosis-loading');
  releaseRequests();
  await expect(getExactButton(page, t('common.retry'))).toBeVisible();
  await checkScreen('diagnosis-error');

  await page.unroute(DIAGNOSIS_REQUEST);
  await getExactButton(page, t('common.retry')).click();

  await expect(page.getByText('/272').first()).toBeVisible();
});
