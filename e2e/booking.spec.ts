import { formatDate } from '../src/utils/formatDates';
import { signInWithCode } from './support/accounts';
import { chooseDistrict, openDistrictSearch } from './support/address';
import { delayRequests, failRequests, setDeviceState } from './support/device';
import { expect, test as base } from './support/fixtures';
import { getButton, getField, getHeading } from './support/locators';
import { pickPhotos } from './support/photos';
import {
  bookInspection,
  DAY_MS,
  fillBookingForm,
  getBookingButton,
  getDetailField,
  getSlot,
  getSlotStart,
  listSaleRequests,
  replaceAppraisers,
  submitBookingForm,
} from './support/saleRequests';
import { createEstimate, linkConnectedCar } from './support/vehicles';

const test = base.extend({
  /** A signed-in seller with an estimate, and one appraiser whose slots are all free. */
  async seller({ backend, signIn }, use) {
    await replaceAppraisers(backend);
    const account = await signIn();
    const estimate = await createEstimate(backend, account);
    await use({ ...account, estimate, bookingPath: `/book/${estimate.id}` });
  },
});

test.describe('journeys', () => {
  test('acceptance check 4: booking tomorrow at 10:00 creates a request in state requested', async ({
    page,
    t,
    backend,
    seller,
    checkScreen,
  }) => {
    await page.goto(`/estimates/${seller.estimate.id}`);
    await getButton(page, t('estimate.result.book')).click();
    await fillBookingForm(page, t);
    await checkScreen('booking-filled');

    await submitBookingForm(page, t);
    await expect(page.getByText('10:00', { exact: true })).toBeVisible();
    await checkScreen('booking-confirmation');
    await getButton(page, t('booking.confirmation.viewRequest')).click();

    await expect(
      getHeading(page, t('saleRequests.status.requested.title')),
    ).toBeVisible();
    expect(await listSaleRequests(backend, seller)).toMatchObject([
      { state: 'requested', slotStart: getSlotStart(1, 10) },
    ]);
    await checkScreen('sale-requested');
  });

  test('a linked seller books from Home in at most 7 taps and types one field', async ({
    page,
    t,
    backend,
    seller,
  }) => {
    await linkConnectedCar(backend, seller);
    await page.goto('/');
    await page.evaluate(() => {
      window.effort = { tapCount: 0, typedFields: [] };
      addEventListener('pointerdown', () => window.effort.tapCount++, true);
      addEventListener(
        'input',
        ({ target }) => window.effort.typedFields.push(target.ariaLabel),
        true,
      );
    });

    await getButton(page, t('home.sell.title')).click();
    await getButton(page, t('estimate.plate.priceLinkedCar')).click();
    await getButton(page, t('estimate.result.book')).click();
    await getDetailField(page, t).click();
    await fillBookingForm(page, t);
    await submitBookingForm(page, t);

    const { tapCount, typedFields } = await page.evaluate(() => window.effort);
    // The seventh tap is left for the system's location prompt.
    expect(tapCount).toBe(6);
    expect(typedFields).toEqual([t('address.detail')]);
  });

  test('a guest goes from Home through the manual form and sign-in to a stored booking', async ({
    page,
    t,
    backend,
    checkScreen,
  }) => {
    await replaceAppraisers(backend);
    const account = await backend.createUser();
    await page.goto('/');

    await getButton(page, t('home.sell.title')).click();
    await getButton(page, t('estimate.plate.manual')).click();
    await getButton(page, /^(Santa Fe|싼타페)$/).click();
    await page.getByRole('radio', { name: /^2022/ }).click();
    await getButton(page, t('common.continue')).click();
    await page
      .getByRole('radio', { name: t('estimate.manual.notSure') })
      .click();
    await page
      .getByRole('textbox', { name: t('estimate.manual.mileage') })
      .fill('45,000');
    await getButton(page, t('estimate.plate.submit')).click();
    await signInWithCode(page, t, backend, account.user.email);
    await getButton(page, t('estimate.result.book')).click();
    await fillBookingForm(page, t);
    await submitBookingForm(page, t);
    await getButton(page, t('booking.confirmation.goHome')).click();

    await expect(
      getButton(page, t('saleRequests.status.requested.title')),
    ).toBeVisible();
    expect(await listSaleRequests(backend, account)).toMatchObject([
      {
        state: 'requested',
        estimate: {
          vehicle: { model: 'Santa Fe', year: 2022, mileageKm: 45_000 },
        },
      },
    ]);
    await checkScreen('home-open-sale');
  });
});

test.describe('slots', () => {
  test('disables a full slot', async ({
    page,
    t,
    backend,
    seller,
    checkScreen,
  }) => {
    await bookInspection(backend, await backend.createUser());

    await page.goto(seller.bookingPath);

    await expect(
      getSlot(page, `10:00, ${t('booking.slots.full')}`),
    ).toBeDisabled();
    await checkScreen('booking-full-slot');
  });

  test('books the last slot of the last day', async ({
    page,
    t,
    language,
    backend,
    seller,
  }) => {
    const slotStart = getSlotStart(14, 18);
    await page.goto(seller.bookingPath);
    await fillBookingForm(page, t);

    await getSlot(page, formatDate(slotStart, 'day', language)).click();
    await getSlot(page, '18:00').click();
    await submitBookingForm(page, t);

    expect(await listSaleRequests(backend, seller)).toMatchObject([
      { slotStart },
    ]);
  });

  test('keeps the form when the slot is taken before submitting', async ({
    page,
    t,
    backend,
    seller,
    checkScreen,
  }) => {
    await page.goto(seller.bookingPath);
    await fillBookingForm(page, t);
    await bookInspection(backend, await backend.createUser());

    await getBookingButton(page, t).click();

    await expect(page.getByRole('alert')).toContainText(
      /just been taken|방금 마감/,
    );
    await expect(
      getSlot(page, `10:00, ${t('booking.slots.full')}`),
    ).toBeDisabled();
    await checkScreen('booking-slot-taken');
    await getSlot(page, '11:00').click();
    await submitBookingForm(page, t);
  });

  test('offers the customer centre when there is no appraiser', async ({
    page,
    t,
    backend,
    seller,
    checkScreen,
  }) => {
    await replaceAppraisers(backend, 0);

    await page.goto(seller.bookingPath);

    await expect(
      getHeading(page, t('booking.blocked.noAppraisers.title')),
    ).toBeVisible();
    await expect(getButton(page, t('common.callCustomerCenter'))).toBeEnabled();
    await checkScreen('booking-no-appraisers');
  });
});

test.describe('eligibility', () => {
  test('leads to the open request of a car that is priced again', async ({
    page,
    t,
    backend,
    seller,
  }) => {
    const saleRequest = await bookInspection(backend, seller, {
      estimateId: seller.estimate.id,
    });
    const estimate = await createEstimate(backend, seller);

    await page.goto(`/book/${estimate.id}`);

    await expect(page.getByText(t('booking.alreadyOpen'))).toBeVisible();
    await expect(page).toHaveURL(`/sales/${saleRequest.id}`);
  });

  test('asks for a new price when the estimate is a week old', async ({
    page,
    t,
    backend,
    seller,
    checkScreen,
  }) => {
    await backend.advanceClock(7 * DAY_MS);

    await page.goto(seller.bookingPath);

    await expect(
      getHeading(page, t('booking.blocked.estimateExpired.title')),
    ).toBeVisible();
    await checkScreen('booking-estimate-expired');
  });

  test('explains the limit of pending visits', async ({
    page,
    t,
    backend,
    seller,
    checkScreen,
  }) => {
    for (const daysAhead of [1, 2, 3]) {
      await bookInspection(backend, seller, {
        slotStart: getSlotStart(daysAhead),
      });
    }

    await page.goto(seller.bookingPath);

    await expect(
      getHeading(page, t('booking.blocked.visitLimit.title')),
    ).toBeVisible();
    await checkScreen('booking-visit-limit');
  });
});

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
    await checkScreen('booking-location-refused');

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

  test('books when the map fails', async ({ page, t, seller, checkScreen }) => {
    await setDeviceState(page, { isMapAvailable: false });
    await page.goto(seller.bookingPath);
    await expect(page.getByText(t('address.mapUnavailable'))).toBeVisible();

    await fillBookingForm(page, t);
    await checkScreen('booking-map-failed');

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
    await checkScreen('booking-upload-failed');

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
    await checkScreen('sale-photos');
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

test('says when the next day opens if every day is full', async ({
  page,
  t,
  seller,
  checkScreen,
}) => {
  await page.route('**/inspection-slots', async route => {
    const availability = await (await route.fetch()).json();
    availability.days
      .flatMap(day => day.slots)
      .forEach(slot => (slot.isAvailable = false));
    await route.fulfill({ json: availability });
  });

  await page.goto(seller.bookingPath);

  await page.getByText(t('booking.slots.allFull')).scrollIntoViewIfNeeded();
  await checkScreen('booking-all-full');
});

test.describe('district search', () => {
  test.beforeEach(async ({ page, t, seller }) => {
    await page.goto(seller.bookingPath);
    await openDistrictSearch(page, t);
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
