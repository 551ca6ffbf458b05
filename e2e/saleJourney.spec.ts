import { storeSession } from './support/device';
import { expect, test } from './support/fixtures';
import { inspectAndOffer } from './support/inspectionForm';
import { getExactButton, getField } from './support/locators';
import {
  ACCOUNT,
  chooseBank,
  confirmPayout,
  openBankPicker,
  SELLER,
  submitAccountNumber,
} from './support/offers';
import { getStatusHeading } from './support/salePage';
import {
  DAY_MS,
  fillBookingForm,
  listSaleRequests,
  pollUntilVisible,
  replaceAppraisers,
  submitBookingForm,
} from './support/saleRequests';
import { LINKED_PLATE, linkConnectedCar } from './support/vehicles';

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
