import { signInWithCode } from './support/accounts';
import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import {
  expectEstimate,
  getMileageField,
  openManualForm,
  SANTA_FE,
} from './support/estimatePage';

test.describe('manual form', () => {
  test('prices a car with only the mileage typed', async ({
    page,
    t,
    signIn,
    checkScreen,
  }) => {
    await signIn();
    await page.goto('/sell');
    await getButton(page, t('estimate.plate.manual')).click();
    await page.getByRole('radio', { name: /Genesis|제네시스/ }).click();
    await checkScreen('manual-models');
    await getButton(page, 'GV80').click();
    await checkScreen('manual-year');
    await page.getByRole('radio', { name: '2022' }).click();
    await getButton(page, t('estimate.manual.trimPlaceholder')).click();
    await checkScreen('manual-trim-sheet');
    await page.getByRole('dialog').getByRole('radio').nth(1).click();
    await expect(
      page.getByRole('checkbox', { checked: true }).first(),
    ).toBeVisible();
    await getMileageField(page, t).fill('45,000');
    await checkScreen('manual-complete');

    await getButton(page, t('estimate.plate.submit')).click();

    await expect(
      getHeading(
        page,
        t('estimate.vehicleName', { year: 2022, model: 'GV80' }),
      ),
    ).toBeVisible();
    await checkScreen('estimate-manual');
  });

  test('fills in a trim step that has one answer', async ({ page, t }) => {
    await page.route('**/catalog/trims*', async route => {
      const { trims, usualOptions } = await (await route.fetch()).json();
      await route.fulfill({ json: { usualOptions, trims: trims.slice(0, 1) } });
    });

    await page.goto('/sell/manual?model=Santa%20Fe&year=2022');

    await expect(getButton(page, t('estimate.plate.submit'))).toBeEnabled();
  });

  test('changes the year in a sheet', async ({ page, t, checkScreen }) => {
    await page.goto('/sell/manual?model=Santa%20Fe&year=2022');
    const yearField = getButton(page, t('estimate.manual.year'));
    await yearField.click();
    await checkScreen('manual-year-sheet');

    await page.getByRole('radio', { name: '2019' }).click();

    await expect(yearField).toContainText('2019');
  });

  test('says that a linked car has no market prices', async ({
    page,
    t,
    checkScreen,
  }) => {
    await page.goto('/sell/manual?reason=notInCatalog');

    await expect(
      page.getByText(t('estimate.reason.notInCatalog')),
    ).toBeVisible();
    await checkScreen('manual-notInCatalog');
  });

  test('shows a skeleton while the trims load', async ({
    page,
    t,
    checkScreen,
  }) => {
    const releaseRequests = await delayRequests(page, '**/catalog/trims*');

    await page.goto('/sell/manual?model=Santa%20Fe&year=2022');

    await expect(getButton(page, t('common.continue'))).toBeDisabled();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await checkScreen('manual-trims-loading');
    releaseRequests();
  });

  test('gives the allowed range for an invalid mileage', async ({
    page,
    t,
    checkScreen,
  }) => {
    await openManualForm(page, t);
    await getMileageField(page, t).fill('9999999');

    await getButton(page, t('estimate.plate.submit')).click();

    await expect(page.getByRole('alert')).toHaveText(
      t('estimate.manual.mileageInvalid', { maximum: '500,000' }),
    );
    await checkScreen('manual-invalid', page.getByRole('alert'));
  });

  test("continues with a guest's input after sign-in", async ({
    page,
    t,
    backend,
  }) => {
    const { user } = await backend.createUser();
    await openManualForm(page, t);
    await getMileageField(page, t).fill('61234');
    await getButton(page, t('estimate.plate.submit')).click();

    await signInWithCode(page, t, backend, user.email);

    await expectEstimate(page, t);
    await expect(page.getByText(/61,234 ?km/)).toBeVisible();
  });

  test('shows a skeleton, then an error that can be retried', async ({
    page,
    t,
    checkScreen,
  }) => {
    await failRequests(page, '**/api/catalog');
    const releaseRequests = await delayRequests(page, '**/api/catalog');
    await page.goto('/sell/manual');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await checkScreen('manual-loading');
    releaseRequests();
    await expect(getHeading(page, t('common.failure.title'))).toBeVisible();
    await checkScreen('manual-error');

    await page.unrouteAll();
    await getButton(page, t('common.retry')).click();

    await expect(getButton(page, SANTA_FE)).toBeVisible();
  });
});
