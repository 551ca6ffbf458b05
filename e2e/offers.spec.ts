import { formatPrice, formatSignedPrice } from '../src/utils/formatNumbers';
import { failRequests, storeSession } from './support/device';
import { expect, test } from './support/fixtures';
import { inspectAndOffer, NOTES } from './support/inspectionForm';
import { getExactButton, getField } from './support/locators';
import {
  confirmOffer,
  createDueSale,
  createInspectedSale,
  createOfferedSale,
  submitInspection,
} from './support/inspections';
import {
  ACCOUNT,
  chooseBank,
  confirmPayout,
  createAcceptedSale,
  createPayableSale,
  getStatusHeading,
  openBankPicker,
  openSale,
  SELLER,
  submitAccountNumber,
} from './support/offers';
import { uploadPhotos } from './support/photos';
import {
  DAY_MS,
  fillBookingForm,
  listSaleRequests,
  pollUntilVisible,
  replaceAppraisers,
  submitBookingForm,
} from './support/saleRequests';
import { LINKED_PLATE, linkConnectedCar } from './support/vehicles';

const HOUR_MS = DAY_MS / 24;
const VALIDITY_MS = 72 * HOUR_MS;

test('a sale goes from plate to paid with the appraiser on a second device', async ({
  page,
  t,
  language,
  backend,
  signIn,
  openSecondDevice,
  checkScreen,
}) => {
  test.slow();
  const [appraiser] = await replaceAppraisers(backend);
  const seller = await signIn(SELLER);
  await linkConnectedCar(backend, seller);
  await page.clock.install();

  await test.step('the seller prices the plate and books', async () => {
    await page.goto('/sell');
    await getField(page, t('estimate.plate.label')).fill(LINKED_PLATE);
    await getExactButton(page, t('estimate.plate.submit')).click();
    await getExactButton(page, t('estimate.result.book')).click();
    await fillBookingForm(page, t);
    await submitBookingForm(page, t);
    await getExactButton(page, t('booking.confirmation.viewRequest')).click();
    await expect(getStatusHeading(page, t, 'requested')).toBeVisible();
  });

  await test.step('the appraiser inspects and offers', async () => {
    await backend.runJob('assignAppraisers');
    await backend.advanceClock(DAY_MS);
    const appraiserPage = await openSecondDevice();
    await storeSession(appraiserPage, appraiser);
    await appraiserPage.goto('/jobs');
    await inspectAndOffer(appraiserPage, t);
  });

  await test.step('the seller accepts', async () => {
    const acceptButton = getExactButton(page, t('offers.accepted.action'));
    await pollUntilVisible(page, acceptButton);
    await acceptButton.click();
    await checkScreen('offer-accept-sheet');
    await getExactButton(page, t('offers.accepted.confirm')).click();
  });

  await test.step('the seller enters an account', async () => {
    await expect(getField(page, t('offers.payout.holder'))).toHaveValue(
      SELLER.name,
    );
    await checkScreen('payout-form');
    await openBankPicker(page, t);
    await checkScreen('payout-banks');
    await chooseBank(page, language, ACCOUNT.bankCode);
    await submitAccountNumber(page, t, ACCOUNT.number);
    await expect(getStatusHeading(page, t, 'accepted')).toBeVisible();
    await checkScreen('sale-accepted');
  });

  await test.step('the operator confirms the payout', async () => {
    const [{ id }] = await listSaleRequests(backend, seller);
    await confirmPayout(backend, id);
    await pollUntilVisible(page, getStatusHeading(page, t, 'paid'));
    await checkScreen('sale-paid');
  });

  expect(await listSaleRequests(backend, seller)).toMatchObject([
    { state: 'paid' },
  ]);
});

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

test.describe('next step', () => {
  for (const [status, createSale] of [
    ['offered', createOfferedSale],
    ['needsAccount', createAcceptedSale],
    ['accepted', createPayableSale],
  ]) {
    test(`Home names it for a sale with status ${status}`, async ({
      page,
      t,
      backend,
      signIn,
      checkScreen,
    }) => {
      await createSale(backend, await signIn());

      await page.goto('/');

      await expect(
        page.getByRole('button', {
          name: t(`saleRequests.status.${status}.title`),
        }),
      ).toBeVisible();
      await checkScreen(`home-sale-${status}`);
    });
  }

  test('the list distinguishes paid, expired and open sales', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    const seller = await signIn();
    await confirmPayout(
      backend,
      (await createPayableSale(backend, seller)).saleRequest.id,
    );
    await createAcceptedSale(backend, seller);
    await createOfferedSale(backend, seller);
    await backend.advanceClock(VALIDITY_MS);

    await page.goto('/sales');

    for (const status of ['needsAccount', 'expired', 'paid']) {
      await expect(
        page
          .getByText(t(`saleRequests.status.${status}.label`), { exact: true })
          .filter({ visible: true }),
      ).toBeVisible();
    }
    await checkScreen('sales-outcomes');
  });
});
