import { signInWithCode } from './support/accounts';
import { chooseDistrict, openDistrictSearch } from './support/address';
import { delayRequests, failRequests, setDeviceState } from './support/device';
import { test } from './support/bookingFixtures';
import { expect } from './support/fixtures';
import { getButton, getField, getHeading } from './support/locators';
import { pickPhotos } from './support/photos';
import {
  fillBookingForm,
  getBookingButton,
  getDetailField,
  getSlot,
  submitBookingForm,
} from './support/saleRequests';

test.describe('form', () => {
  test('names the missing fields', async ({ page, t, seller, checkScreen }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto(seller.bookingPath);
    await expect(page.getByText(t('address.status.suggested'))).toBeVisible();

    await getBookingButton(page, t).click();

    await expect(page.getByText(t('address.errors.detail'))).toBeInViewport();
    await expect(page.getByText(t('booking.slots.required'))).toBeVisible();
    await checkScreen('booking-field-errors');
  });

  test('books by district search when location is refused', async ({
    page,
    t,
    seller,
    checkScreen,
  }) => {
    await setDeviceState(page, { permissions: { location: 'blocked' } });
    await page.goto(seller.bookingPath);
    await expect(page.getByText(t('address.status.refused'))).toBeVisible();
    await checkScreen(
      'booking-location-refused',
      page.getByText(t('address.status.refused')),
    );

    await chooseDistrict(page, t, '분당', /Bundang|분당/);
    await getDetailField(page, t).fill('판교역로 166');
    await getSlot(page, '10:00').click();
    await submitBookingForm(page, t);

    await expect(
      page.getByText(
        /판교역로 166, Seongnam-si Bundang-gu|분당구 판교역로 166/,
      ),
    ).toBeVisible();
  });

  test('prompts for a district without a location', async ({
    page,
    t,
    seller,
    checkScreen,
  }) => {
    await setDeviceState(page, { permissions: { location: 'blocked' } });
    await page.goto(seller.bookingPath);

    await openDistrictSearch(page, t);

    await expect(page.getByText(t('address.search.promptTitle'))).toBeVisible();
    await checkScreen('district-prompt');
  });

  test('books when the map fails', async ({ page, t, seller, checkScreen }) => {
    await setDeviceState(page, { isMapAvailable: false });
    await page.goto(seller.bookingPath);
    await expect(page.getByText(t('address.mapUnavailable'))).toBeVisible();

    await fillBookingForm(page, t);
    await checkScreen(
      'booking-map-failed',
      page.getByText(t('address.mapUnavailable')),
    );

    await submitBookingForm(page, t);
  });

  test('attaches a photo whose first upload failed', async ({
    page,
    t,
    seller,
    checkScreen,
  }) => {
    await page.goto(seller.bookingPath);
    await fillBookingForm(page, t);
    await pickPhotos(page, t, 2);
    await expect(
      page.getByLabel(t('photos.uploaded', { number: 2 })),
    ).toBeVisible();
    await expect(
      page.getByLabel(t('photos.uploaded', { number: 1 })),
    ).toBeVisible();
    await failRequests(page, '**/api/photos');
    await pickPhotos(page, t, 1, 'camera');
    const retryButton = getButton(page, t('photos.retry', { number: 3 }));
    await expect(retryButton).toBeVisible();
    await getBookingButton(page, t).click();
    await expect(page.getByText(t('photos.incomplete'))).toBeInViewport();
    await checkScreen('booking-upload-failed', retryButton);

    await page.unroute('**/api/photos');
    await retryButton.click();
    await expect(
      page.getByLabel(t('photos.uploaded', { number: 3 })),
    ).toBeVisible();
    await submitBookingForm(page, t);
    await getButton(page, t('booking.confirmation.viewRequest')).click();

    await expect(
      getButton(page, t('photos.photo', { number: 3 })),
    ).toBeVisible();
    await checkScreen(
      'sale-photos',
      getButton(page, t('photos.photo', { number: 1 })),
    );
  });

  test('asks before discarding a typed address', async ({
    page,
    t,
    seller,
  }) => {
    await page.goto(seller.bookingPath);
    await fillBookingForm(page, t);

    await getButton(page, t('common.back')).click();

    await expect(getHeading(page, t('common.discard.title'))).toBeVisible();
  });
});

test.describe('connection', () => {
  test('shows a skeleton, then an error with a retry', async ({
    page,
    t,
    seller,
    checkScreen,
  }) => {
    await failRequests(page, '**/inspection-slots');
    const releaseRequests = await delayRequests(page, '**/inspection-slots');
    await page.goto(seller.bookingPath);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await checkScreen('booking-loading');
    releaseRequests();
    await expect(getHeading(page, t('common.failure.title'))).toBeVisible();
    await checkScreen('booking-error');

    await page.unroute('**/inspection-slots');
    await getButton(page, t('common.retry')).click();

    await expect(getSlot(page, '10:00')).toBeVisible();
  });

  test('disables submitting offline and keeps the form', async ({
    page,
    context,
    t,
    seller,
    checkScreen,
  }) => {
    await page.goto(seller.bookingPath);
    await fillBookingForm(page, t);

    await context.setOffline(true);
    await expect(getBookingButton(page, t)).toBeDisabled();
    await checkScreen('booking-offline');
    await context.setOffline(false);

    await submitBookingForm(page, t);
  });

  test('keeps the form after a failed submit', async ({
    page,
    t,
    seller,
    checkScreen,
  }) => {
    await page.goto(seller.bookingPath);
    await fillBookingForm(page, t);
    await failRequests(page, '**/sale-requests');

    await getBookingButton(page, t).click();
    await expect(page.getByText(t('common.failure.server'))).toBeVisible();
    await checkScreen('booking-submit-failed');
    await page.unroute('**/sale-requests');

    await submitBookingForm(page, t);
  });

  test('opens the stored request when the response is lost', async ({
    page,
    t,
    seller,
  }) => {
    await page.goto(seller.bookingPath);
    await fillBookingForm(page, t);
    await page.route('**/sale-requests', async route => {
      await route.fetch();
      await route.abort();
    });

    await getBookingButton(page, t).click();

    await expect(
      getHeading(page, t('saleRequests.status.requested.title')),
    ).toBeVisible();
  });
});

test('keeps the form through an expired session', async ({
  page,
  t,
  backend,
  seller,
}) => {
  await page.goto(seller.bookingPath);
  await fillBookingForm(page, t);
  await backend.sendRequest('POST', '/auth/signout', { token: seller.token });

  await getBookingButton(page, t).click();
  await signInWithCode(page, t, backend, seller.user.email);

  await submitBookingForm(page, t);
});

test.describe('district search', () => {
  test.beforeEach(async ({ page, t, seller }) => {
    await page.goto(seller.bookingPath);
    await expect(page.getByText(t('address.status.suggested'))).toBeVisible();
    await openDistrictSearch(page, t);
  });

  test('lists the nearby districts first', async ({ page, t, checkScreen }) => {
    await expect(getHeading(page, t('address.search.nearby'))).toBeVisible();
    await checkScreen('district-nearby');
  });

  test('lists the matching districts', async ({ page, t, checkScreen }) => {
    await getField(page, t('address.districtPlaceholder')).fill('중구');

    await expect(page.getByRole('radio', { name: /Busan|부산/ })).toBeVisible();
    await checkScreen('district-results');
  });

  test('suggests what to type when nothing matches', async ({
    page,
    t,
    checkScreen,
  }) => {
    await getField(page, t('address.districtPlaceholder')).fill('zzzz');

    await expect(
      getHeading(page, t('address.search.emptyTitle')),
    ).toBeVisible();
    await checkScreen('district-empty');
  });

  test('offers a retry after a failure', async ({ page, t, checkScreen }) => {
    await failRequests(page, '**/api/districts?*');

    await getField(page, t('address.districtPlaceholder')).fill('강남');

    await expect(getButton(page, t('common.retry'))).toBeVisible();
    await checkScreen('district-error');
  });
});
