import { randomInt, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createEstimate } from './vehicles';

export const DAY_MS = 24 * 60 * 60 * 1000;
const POLLING_INTERVAL_MS = 20_000;
const KOREA_OFFSET_MS = 9 * 60 * 60 * 1000;

/** Returns the ISO instant of `hour` in Korea, `daysAhead` days from today. */
export function getSlotStart(daysAhead = 1, hour = 10) {
  const koreaTime = new Date(Date.now() + KOREA_OFFSET_MS + daysAhead * DAY_MS);
  return new Date(
    koreaTime.setUTCHours(hour, 0, 0, 0) - KOREA_OFFSET_MS,
  ).toISOString();
}

async function deactivateAppraisers(backend) {
  const listing = await backend.runCommand('list-appraisers');
  for (const line of listing.split('\n').filter(Boolean)) {
    await backend.runCommand('deactivate-appraiser', line.split('\t')[1]);
  }
}

/** Sends the offers that earlier tests left unsent, whose jobs would otherwise pass to the next appraiser. */
async function finishInspectedJobs(backend) {
  const { token } = await backend.createUser({ role: 'appraiser' });
  await backend.runJob('assignAppraisers');
  const { unfinished, today, upcoming } = await backend.sendRequest(
    'GET',
    '/appraiser/jobs',
    { token },
  );
  for (const { id } of [...unfinished, ...today, ...upcoming]) {
    const jobPath = `/appraiser/jobs/${id}`;
    const { inspection } = await backend.sendRequest('GET', jobPath, { token });
    await backend.sendRequest('POST', `${jobPath}/offer`, {
      token,
      body: { offerKrw: inspection.offer.totalKrw, isDeviationConfirmed: true },
    });
  }
  await deactivateAppraisers(backend);
}

/**
 * Empties every slot and replaces all appraisers, the seeded ones included, with `count` new accounts.
 * Tests share a database, so each one that books calls this first. Returns `{ user, token }` for each.
 */
export async function replaceAppraisers(backend, count = 1) {
  // Thirty days on, the job cancels every visit that an earlier test left pending.
  await backend.advanceClock(30 * DAY_MS);
  await backend.runJob('assignAppraisers');
  await backend.resetClock();

  await deactivateAppraisers(backend);
  await finishInspectedJobs(backend);
  return Promise.all(
    Array.from({ length: count }, () =>
      backend.createUser({ role: 'appraiser', name: '박서준' }),
    ),
  );
}

/** Books a new car of `account`, by default tomorrow at 10:00, and returns the request. */
export async function bookInspection(backend, account, overrides = {}) {
  const plate = `${randomInt(100, 1000)}나${randomInt(1000, 10_000)}`;
  return backend.sendRequest('POST', '/sale-requests', {
    token: account.token,
    body: {
      idempotencyKey: randomUUID(),
      estimateId:
        overrides.estimateId ??
        (await createEstimate(backend, account, { plate })).id,
      address: {
        districtCode: '11680',
        lat: 37.4979,
        lng: 127.0576,
        detail: '테헤란로 152, 지하 2층',
      },
      slotStart: getSlotStart(),
      ...overrides,
    },
  });
}

export function listSaleRequests(backend, { token }) {
  return backend.sendRequest('GET', '/sale-requests', { token });
}

/** Returns `{ saleRequest, appraiser }`, where `appraiser` is the only active one. */
export async function createRequestedSale(backend, account, overrides = {}) {
  const [appraiser] = await replaceAppraisers(backend);
  return {
    appraiser,
    saleRequest: await bookInspection(backend, account, overrides),
  };
}

/** As `createRequestedSale`, with the request assigned to `appraiser`. */
export async function createScheduledSale(backend, account, overrides = {}) {
  const { appraiser, saleRequest } = await createRequestedSale(
    backend,
    account,
    overrides,
  );
  await backend.runJob('assignAppraisers');
  return {
    appraiser,
    saleRequest: await backend.sendRequest(
      'GET',
      `/sale-requests/${saleRequest.id}`,
      { token: account.token },
    ),
  };
}

export function getDetailField(page, t) {
  return page.getByRole('textbox', { name: t('address.detail') });
}

export function getSlot(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

/** The button's label includes the time once a slot is chosen. */
export function getBookingButton(page, t) {
  const timedLabel = t('booking.submitAt', { time: '.+' });
  return page.getByRole('button', {
    name: new RegExp(`^(${timedLabel}|${t('booking.submit')})$`),
  });
}

/** Waits for the district prefill, types the street detail and chooses tomorrow at 10:00. */
export async function fillBookingForm(page, t) {
  await page.getByText(t('address.status.suggested')).waitFor();
  await getDetailField(page, t).fill('테헤란로 152');
  await getSlot(page, '10:00').click();
}

export async function submitBookingForm(page, t) {
  await getBookingButton(page, t).click();
  await page
    .getByRole('heading', { name: t('booking.confirmation.title') })
    .waitFor();
}

/** Skips polling intervals on the installed clock until `locator` is visible. One skip can precede the app's timer. */
export function pollUntilVisible(page, locator) {
  return expect(async () => {
    await page.clock.fastForward(POLLING_INTERVAL_MS);
    await expect(locator).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 30_000 });
}

/** Reports every slot of the 14 days as taken. */
export async function stubFullSlots(page) {
  await page.route('**/inspection-slots', async route => {
    const availability = await (await route.fetch()).json();
    availability.days
      .flatMap(day => day.slots)
      .forEach(slot => (slot.isAvailable = false));
    await route.fulfill({ json: availability });
  });
}
