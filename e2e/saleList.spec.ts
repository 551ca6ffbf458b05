import { expect, test } from './support/fixtures';
import { createOfferedSale } from './support/inspections';
import { getButton } from './support/locators';
import {
  confirmPayout,
  createAcceptedSale,
  createPayableSale,
} from './support/offers';
import { getSaleCard, getStatusHeading } from './support/salePage';
import {
  bookInspection,
  createScheduledSale,
  DAY_MS,
  getSlotStart,
} from './support/saleRequests';

test.describe('Sale requests', () => {
  test('opens from My Page and lists open and past requests', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    const seller = await signIn();
    await createScheduledSale(backend, seller);
    await bookInspection(backend, seller, { slotStart: getSlotStart(2, 14) });
    const { id } = await bookInspection(backend, seller, {
      slotStart: getSlotStart(3),
    });
    await backend.sendRequest('POST', `/sale-requests/${id}/cancel`, {
      token: seller.token,
    });
    await page.goto('/');
    await expect(
      getButton(page, t('saleRequests.seeAllOpen', { total: 2 })),
    ).toBeVisible();
    await checkScreen('home-open-sales');

    await page.getByRole('tab', { name: t('common.tabs.MyPage') }).click();
    await getButton(page, t('saleRequests.title')).click();
    await expect(getSaleCard(page, t, 'scheduled')).toBeVisible();
    await checkScreen('sales-list');
    await getButton(page, t('saleRequests.status.cancelled.label')).click();

    await expect(getStatusHeading(page, t, 'cancelled')).toBeVisible();
  });

  test('offers a price check when there is no request', async ({
    page,
    t,
    signIn,
    checkScreen,
  }) => {
    await signIn();

    await page.goto('/sales');

    await expect(getButton(page, t('saleRequests.empty.action'))).toBeVisible();
    await checkScreen('sales-empty');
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

      await expect(getSaleCard(page, t, status)).toBeVisible();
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
    await backend.advanceClock(3 * DAY_MS);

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
