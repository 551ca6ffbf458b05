import {
  formatMileage,
  formatPrice,
  formatSignedPrice,
} from '../src/utils/formatNumbers';
import { failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { NOTES } from './support/inspectionForm';
import {
  confirmOffer,
  createDueSale,
  createInspectedSale,
  createOfferedSale,
  submitInspection,
} from './support/inspections';
import { getExactButton, getField } from './support/locators';
import { uploadPhotos } from './support/photos';
import { getStatusHeading, openSale } from './support/salePage';
import { DAY_MS, listSaleRequests } from './support/saleRequests';

const HOUR_MS = DAY_MS / 24;
const VALIDITY_MS = 72 * HOUR_MS;

test.describe('offer', () => {
  test('is hidden while the appraiser has not confirmed it', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    await openSale(page, await createInspectedSale(backend, await signIn()));

    await expect(getStatusHeading(page, t, 'inspected')).toBeVisible();
    await expect(page.getByText(NOTES)).toBeHidden();
    await checkScreen('sale-inspected');
  });

  test('shows every line and the findings', async ({
    page,
    t,
    language,
    backend,
    signIn,
    checkScreen,
  }) => {
    const sale = await createDueSale(backend, await signIn());
    const photoIds = await uploadPhotos(page, sale.appraiser, 4);
    const job = await submitInspection(backend, sale, { photoIds });
    await confirmOffer(backend, sale, job);
    const { baseKrw, lines, totalKrw } = job.inspection.offer;

    await openSale(page, sale);

    for (const text of [
      formatPrice(baseKrw, language),
      ...lines.map(line => formatSignedPrice(line.amountKrw, language)),
      formatPrice(totalKrw, language),
      NOTES,
    ]) {
      await expect(
        page.getByText(text, { exact: true }).filter({ visible: true }).first(),
      ).toBeVisible();
    }
    await expect(
      getExactButton(page, t('offers.accepted.action')),
    ).toBeEnabled();
    await checkScreen('sale-offered');
  });

  test('explains the mileage correction of a nine-digit offer', async ({
    page,
    t,
    language,
    backend,
    signIn,
    checkScreen,
  }) => {
    const lines = [{ reason: 'condition', detail: '', amountKrw: 100_000_000 }];
    const sale = await createOfferedSale(backend, await signIn(), {
      inspection: { lines },
    });

    await openSale(page, sale);

    const explanation = t('inspections.mileageChange', {
      stated: formatMileage(45_000, language),
      measured: formatMileage(48_200, language),
    });
    await expect(page.getByText(explanation)).toBeVisible();
    await checkScreen('sale-offered-nine-digits');
  });

  test('counts down from the server time when the phone clock is wrong', async ({
    page,
    backend,
    signIn,
    checkScreen,
  }) => {
    const sale = await createOfferedSale(backend, await signIn());
    await backend.advanceClock(66.5 * HOUR_MS);
    await page.clock.install({ time: Date.now() + 20 * DAY_MS });

    await openSale(page, sale);

    await expect(page.getByRole('timer')).toContainText(/05:(30|2\d):\d\d/);
    await checkScreen('sale-offered-last-hours');
  });

  test('keeps counting from the deadline when a cached response is shown', async ({
    page,
    backend,
    signIn,
  }) => {
    const sale = await createOfferedSale(backend, await signIn());
    await page.clock.install();
    await openSale(page, sale);
    await page.getByRole('timer').waitFor();
    await page.route('**/api/sale-requests/*', route => route.abort());

    await page.clock.fastForward(10.5 * HOUR_MS);
    await page.reload();

    await expect(page.getByRole('timer')).toContainText(/61:(30|2\d):\d\d/);
  });

  test('acceptance check 5: an offer left for 72 hours is declined', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    const seller = await signIn();
    const sale = await createOfferedSale(backend, seller);
    await page.clock.install();
    await openSale(page, sale);
    await page.getByRole('timer').waitFor();

    await backend.advanceClock(VALIDITY_MS);
    await page.clock.fastForward(VALIDITY_MS);

    await expect(getStatusHeading(page, t, 'expired')).toBeVisible();
    expect(await listSaleRequests(backend, seller)).toMatchObject([
      { state: 'declined' },
    ]);
    await checkScreen('sale-expired');
  });

  test('shows the expiry when it is accepted too late', async ({
    page,
    t,
    backend,
    signIn,
  }) => {
    await openSale(page, await createOfferedSale(backend, await signIn()));
    await getExactButton(page, t('offers.accepted.action')).click();

    await backend.advanceClock(VALIDITY_MS);
    await getExactButton(page, t('offers.accepted.confirm')).click();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getStatusHeading(page, t, 'expired')).toBeVisible();
  });

  test('is declined after a confirmation', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    await openSale(page, await createOfferedSale(backend, await signIn()));

    await getExactButton(page, t('offers.declined.action')).click();
    await checkScreen('offer-decline-sheet');
    await getExactButton(page, t('offers.declined.confirm')).click();

    await expect(getStatusHeading(page, t, 'declined')).toBeVisible();
    await checkScreen('sale-declined');
  });

  test('can be accepted again after a failure', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    await openSale(page, await createOfferedSale(backend, await signIn()));
    await failRequests(page, '**/accept');
    await getExactButton(page, t('offers.accepted.action')).click();
    await getExactButton(page, t('offers.accepted.confirm')).click();
    await expect(page.getByText(t('common.failure.server'))).toBeVisible();
    await checkScreen('offer-accept-failed');

    await page.unroute('**/accept');
    await getExactButton(page, t('offers.accepted.confirm')).click();

    await expect(getField(page, t('offers.payout.number'))).toBeVisible();
  });

  test('cannot be answered offline', async ({
    page,
    context,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    await openSale(page, await createOfferedSale(backend, await signIn()));
    await page.getByRole('timer').waitFor();

    await context.setOffline(true);

    await expect(
      getExactButton(page, t('offers.accepted.action')),
    ).toBeDisabled();
    await expect(
      getExactButton(page, t('offers.declined.action')),
    ).toBeDisabled();
    await checkScreen('sale-offered-offline');
  });
});
