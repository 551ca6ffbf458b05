import { randomUUID } from 'node:crypto';
import { createListing } from './listings';
import { getExactButton } from './locators';

export const RESERVATION_DURATION_MS = 30 * 60 * 1000;

/** Reserves a new car, by default at 20,000,000 won, and returns the checkout. */
export async function createReservation(backend, { token }, overrides = {}) {
  const listing = await createListing(backend, {
    priceKrw: 20_000_000,
    ...overrides,
  });
  return backend.sendRequest('POST', '/checkouts', {
    token,
    body: { listingId: listing.id },
  });
}

/** Returns a pending order of `account` with the minimum deposit. */
export async function createOrder(
  backend,
  account,
  payment = { method: 'cash' },
  listingOverrides = {},
) {
  const checkout = await createReservation(backend, account, listingOverrides);
  return backend.sendRequest('POST', '/orders', {
    token: account.token,
    body: {
      idempotencyKey: randomUUID(),
      listingId: checkout.listing.id,
      depositKrw: checkout.depositRange.minimumKrw,
      payment,
      address: {
        districtCode: '11680',
        lat: 37.4979,
        lng: 127.0576,
        detail: '테헤란로 152, 지하 2층',
      },
      contactPhone: '010-1234-5678',
    },
  });
}

export function getStatusHeading(page, t, status) {
  return page.getByRole('heading', {
    name: t(`orders.status.${status}.title`),
  });
}

/** Waits for the district prefill, types the street detail and places the order. */
export async function submitCheckout(page, t) {
  await page.getByText(t('address.status.suggested')).waitFor();
  await page
    .getByRole('textbox', { name: t('address.detail') })
    .fill('테헤란로 152');
  await getExactButton(page, t('checkout.submit')).click();
}

/** Reloads the visible data, as returning to the app does. */
export function refocusApp(page) {
  return page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}
