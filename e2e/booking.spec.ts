import { formatDate } from '../src/utils/formatDates';
import { signInWithCode } from './support/accounts';
import { test } from './support/bookingFixtures';
import { expect } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import {
  bookInspection,
  fillBookingForm,
  getBookingButton,
  getDetailField,
  getSlot,
  getSlotStart,
  listSaleRequests,
  replaceAppraisers,
  submitBookingForm,
} from './support/saleRequests';
import { linkConnectedCar } from './support/vehicles';

function getFullSlot(page, t) {
  return getSlot(page, `10:00, ${t('booking.slots.full')}`);
}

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
    await expect(page.getByText(t('address.status.suggested'))).toBeVisible();
    await checkScreen('booking-empty');
    await fillBookingForm(page, t);
    await checkScreen('booking-filled', getSlot(page, '10:00'));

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
    await getButton(page, t('booking.confirmation.goHomeShort')).click();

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

    await expect(getFullSlot(page, t)).toBeDisabled();
    await checkScreen('booking-full-slot', getFullSlot(page, t));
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
    await getHeading(page, t('booking.where')).scrollIntoViewIfNeeded();

    await getBookingButton(page, t).click();

    await expect(page.getByRole('alert')).toContainText(
      /just been taken|방금 마감/,
    );
    await expect(getFullSlot(page, t)).toBeDisabled();
    await expect(getFullSlot(page, t)).toBeInViewport();
    await checkScreen('booking-slot-taken', getFullSlot(page, t));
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
