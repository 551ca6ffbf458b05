import { formatDate } from '../src/utils/formatDates';
import { formatPhone } from '../src/utils/formatPhone';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getStatusHeading, openSale } from './support/salePage';
import {
  createRequestedSale,
  createScheduledSale,
  DAY_MS,
  getSlot,
  getSlotStart,
  listSaleRequests,
  pollUntilVisible,
  stubFullSlots,
} from './support/saleRequests';
import { checkLoadingAndErrorStates } from './support/screenStates';

async function submitNewSlot(page, t, time) {
  await getSlot(page, time).click();
  await getButton(
    page,
    new RegExp(t('saleRequests.reschedule.submitAt', { time: `.+${time}` })),
  ).click();
  await expect(page.getByText(t('saleRequests.reschedule.done'))).toBeVisible();
}

test.describe('Request Detail', () => {
  test("shows the appraiser's contact with a call button", async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    const sale = await createScheduledSale(backend, await signIn());

    await openSale(page, sale);

    await expect(
      page.getByText(formatPhone(sale.appraiser.user.phone)),
    ).toBeVisible();
    await expect(
      getButton(
        page,
        t('saleRequests.appraiser.call', { name: sale.appraiser.user.name }),
      ),
    ).toBeEnabled();
    await checkScreen('sale-scheduled');
  });

  test('shows an assignment without a manual refresh', async ({
    page,
    t,
    backend,
    signIn,
  }) => {
    const sale = await createRequestedSale(backend, await signIn());
    await page.clock.install();
    await openSale(page, sale);
    await expect(getStatusHeading(page, t, 'requested')).toBeVisible();

    await backend.runJob('assignAppraisers');

    await pollUntilVisible(page, getStatusHeading(page, t, 'scheduled'));
  });

  test('cancels after a confirmation', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    await openSale(page, await createScheduledSale(backend, await signIn()));

    await getButton(page, t('saleRequests.cancel.action')).click();
    await expect(getButton(page, t('saleRequests.cancel.keep'))).toBeVisible();
    await checkScreen('sale-cancel-sheet');
    await getButton(page, t('saleRequests.cancel.confirm')).click();

    await expect(getStatusHeading(page, t, 'cancelled')).toBeInViewport();
    await checkScreen('sale-cancelled');
  });

  test('moves the visit to another day', async ({
    page,
    t,
    language,
    backend,
    signIn,
    checkScreen,
  }) => {
    const seller = await signIn();
    const sale = await createScheduledSale(backend, seller);
    const slotStart = getSlotStart(3, 15);
    await openSale(page, sale);

    await getButton(page, t('saleRequests.reschedule.action')).click();
    await expect(
      getSlot(page, `10:00, ${t('booking.slots.current')}`),
    ).toBeDisabled();
    await checkScreen('sale-reschedule-sheet');
    await getSlot(page, formatDate(slotStart, 'day', language)).click();
    await submitNewSlot(page, t, '15:00');

    await expect(
      page.getByText(t('saleRequests.steps.rescheduled')),
    ).toBeVisible();
    expect(await listSaleRequests(backend, seller)).toMatchObject([
      { state: 'requested', slotStart },
    ]);
  });

  test('books a new time after a missed visit', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    const sale = await createScheduledSale(backend, await signIn());
    await backend.advanceClock(3 * DAY_MS);
    await backend.runJob('assignAppraisers');
    await openSale(page, sale);
    await expect(getStatusHeading(page, t, 'missed')).toBeVisible();
    await expect(
      page.getByText(t('saleRequests.nextSteps.newSlot')),
    ).toBeVisible();
    await checkScreen('sale-missed');

    await getButton(page, t('saleRequests.reschedule.title')).click();
    await submitNewSlot(page, t, '11:00');

    await expect(getStatusHeading(page, t, 'requested')).toBeVisible();
  });

  test('explains that the only appraiser has left', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    const sale = await createScheduledSale(backend, await signIn());
    await backend.runCommand('deactivate-appraiser', sale.appraiser.user.email);

    await openSale(page, sale);
    await expect(getStatusHeading(page, t, 'noAppraiser')).toBeVisible();
    await checkScreen('sale-no-appraiser');
    await getButton(page, t('saleRequests.reschedule.title')).click();

    await expect(
      page.getByText(t('booking.blocked.noAppraisers.title')),
    ).toBeVisible();
    await checkScreen('sale-reschedule-no-appraisers');
  });

  test('explains that no other slot is free', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    const sale = await createScheduledSale(backend, await signIn());
    await stubFullSlots(page);
    await openSale(page, sale);

    await getButton(page, t('saleRequests.reschedule.action')).click();

    await expect(
      page.getByText(t('booking.blocked.fullyBooked.title')),
    ).toBeVisible();
    await checkScreen('sale-reschedule-all-full');
  });

  test('stays readable offline with its actions disabled', async ({
    page,
    context,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    await openSale(page, await createScheduledSale(backend, await signIn()));
    await expect(getStatusHeading(page, t, 'scheduled')).toBeVisible();
    await page.route('**/api/sale-requests/*', route => route.abort());
    await page.reload();
    await expect(getStatusHeading(page, t, 'scheduled')).toBeVisible();

    await context.setOffline(true);

    await expect(
      getButton(page, t('saleRequests.reschedule.action')),
    ).toBeDisabled();
    await expect(
      getButton(page, t('saleRequests.cancel.action')),
    ).toBeDisabled();
    await checkScreen('sale-offline');
  });
});

for (const screenName of ['sale', 'sales']) {
  test(`${screenName} shows a skeleton, then an error with a retry`, async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    const { saleRequest } = await createRequestedSale(backend, await signIn());
    await checkLoadingAndErrorStates(
      { page, t, checkScreen },
      {
        name: screenName,
        path: screenName === 'sale' ? `/sales/${saleRequest.id}` : '/sales',
        urlPattern: /api\/sale-requests/,
      },
    );

    await page.unrouteAll();
    await getButton(page, t('common.retry')).click();

    await expect(
      page.getByText(t('saleRequests.status.requested.title')).last(),
    ).toBeVisible();
  });
}
