import { test } from './support/bookingFixtures';
import { expectEstimate } from './support/estimatePage';
import { expect } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import {
  bookInspection,
  DAY_MS,
  getSlotStart,
  stubFullSlots,
} from './support/saleRequests';
import { createEstimate } from './support/vehicles';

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

  test('reprices the car in one tap when the estimate is a week old', async ({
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

    await getButton(page, t('booking.blocked.newEstimate')).click();

    await expectEstimate(page, t);
    expect(page.url()).not.toContain(seller.estimate.id);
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

test('says when the next day opens if every day is full', async ({
  page,
  t,
  seller,
  checkScreen,
}) => {
  await stubFullSlots(page);

  await page.goto(seller.bookingPath);

  await expect(
    page.getByText(t('booking.blocked.fullyBooked.detail')),
  ).toBeVisible();
  await checkScreen('booking-all-full');
});

test('explains that an account awaiting deletion cannot book', async ({
  page,
  t,
  backend,
  seller,
  checkScreen,
}) => {
  await backend.sendRequest('POST', '/me/deletion', { token: seller.token });

  await page.goto(seller.bookingPath);

  await expect(
    getHeading(page, t('booking.blocked.deletionRequested.title')),
  ).toBeVisible();
  await checkScreen('booking-deletion-requested');
});
