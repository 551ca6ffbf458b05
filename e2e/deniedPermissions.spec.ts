import { chooseDistrict } from './support/address';
import { setDeviceState } from './support/device';
import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import {
  getDetailField,
  getSlot,
  replaceAppraisers,
  submitBookingForm,
} from './support/saleRequests';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await setDeviceState(page, {
    permissions: {
      photoLibrary: 'blocked',
      camera: 'blocked',
      phone: 'blocked',
      contacts: 'blocked',
      microphone: 'blocked',
      location: 'blocked',
    },
  });
});

async function typeAddress(page, t) {
  await chooseDistrict(page, t, '분당', /Bundang|분당/);
  await getDetailField(page, t).fill('판교역로 166');
}

test('sells a car with every permission denied', async ({
  page,
  t,
  backend,
}) => {
  await replaceAppraisers(backend);
  await page.goto('/sell/manual?model=Santa%20Fe&year=2022');
  await getButton(page, t('common.continue')).click();
  await page.getByRole('radio', { name: t('estimate.manual.notSure') }).click();
  await page
    .getByRole('textbox', { name: t('estimate.manual.mileage') })
    .fill('45000');
  await getButton(page, t('estimate.plate.submit')).click();
  await getButton(page, t('estimate.result.book')).click();
  await typeAddress(page, t);
  await getSlot(page, '10:00').click();
  await getButton(page, t('photos.camera')).click();
  await expect(page.getByText(t('photos.problems.bothRefused'))).toBeVisible();

  await submitBookingForm(page, t);

  await expect(page).toHaveURL(/\/booked$/);
});

test('buys a car with every permission denied', async ({
  page,
  t,
  backend,
}) => {
  const listing = await createListing(backend);
  await page.goto(`/cars/${listing.id}`);
  await getButton(page, t('checkout.buyBar.buy')).click();
  await page.getByRole('radio', { name: t('checkout.method.cash') }).click();
  await typeAddress(page, t);
  await getButton(page, t('accounts.phone.fillFromContacts')).click();
  await expect(page.getByText(t('accounts.phone.denied'))).toBeVisible();
  await page
    .getByRole('textbox', { name: t('checkout.contactPhone') })
    .fill('010-2222-3333');

  await getButton(page, t('checkout.submit')).click();

  await expect(page).toHaveURL(/\/orders\//);
});
