import { formatPrice } from '../src/utils/formatNumbers';
import { failRequests } from './support/device';
import {
  disableConnectedCar,
  expectEstimate,
  SANTA_FE,
  submitPlate,
} from './support/estimatePage';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  expireLatestLink,
  LINKED_PLATE,
  linkConnectedCar,
} from './support/vehicles';

function getLinkedCarCard(page, t) {
  return getButton(page, t('estimate.plate.priceLinkedCar'));
}

async function expectManualForm(page, t, reason) {
  await expect(page.getByText(t(`estimate.reason.${reason}`))).toBeVisible();
  await expect(getButton(page, SANTA_FE)).toBeVisible();
}

test.describe('without a linked car', () => {
  test.beforeEach(async ({ page, t, signIn }) => {
    await signIn();
    await page.goto('/');
    await page.getByRole('tab', { name: t('common.tabs.Sell') }).click();
    await expect(getButton(page, t('estimate.plate.submit'))).toBeVisible();
  });

  test('acceptance check 1: an unlinked plate opens the manual form with the link prompt', async ({
    page,
    t,
    checkScreen,
  }) => {
    await checkScreen('plate-unlinked');

    await submitPlate(page, t, LINKED_PLATE);

    await expectManualForm(page, t, 'unlinked');
    await checkScreen('manual-link-prompt');
  });

  test('acceptance check 3: a bad plate shows the message and sends no request', async ({
    page,
    t,
    checkScreen,
  }) => {
    const postedUrls = [];
    page.on(
      'request',
      request => request.method() === 'POST' && postedUrls.push(request.url()),
    );

    await submitPlate(page, t, 'ABC');

    await expect(page.getByRole('alert')).toHaveText(
      t('estimate.plate.invalid'),
    );
    await checkScreen('plate-invalid');
    expect(postedUrls).toEqual([]);
  });

  test('offers to link a car', async ({ page, t }) => {
    await getButton(page, t('connectedCar.link')).click();

    await expect(page.getByText(t('connectedCar.specs'))).toBeVisible();
  });

  test('shows the manual route without scrolling on a small phone', async ({
    page,
    t,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await expect(
      page.getByText(t('estimate.plate.manualDetail')),
    ).toBeInViewport({
      ratio: 1,
    });
  });
});

test.describe('with a linked car', () => {
  test.beforeEach(async ({ page, t, signIn, backend }) => {
    await linkConnectedCar(backend, await signIn());
    await page.goto('/sell');
    await expect(getLinkedCarCard(page, t)).toBeEnabled();
  });

  test('acceptance check 2: a linked plate gives option lines and a range within 4%', async ({
    page,
    t,
    language,
    checkScreen,
  }) => {
    const response = page.waitForResponse('**/vehicles/by-plate');

    await submitPlate(page, t, LINKED_PLATE);

    const { lowKrw, baseKrw, highKrw, optionLines } = await (
      await response
    ).json();
    expect(Math.abs(lowKrw - baseKrw * 0.96)).toBeLessThanOrEqual(5000);
    expect(Math.abs(highKrw - baseKrw * 1.04)).toBeLessThanOrEqual(5000);
    const range = t('estimate.result.range', {
      low: formatPrice(lowKrw, language),
      high: formatPrice(highKrw, language),
    });
    await expect(page.getByLabel(range)).toBeVisible();
    expect(optionLines).toHaveLength(6);
    for (const { name } of optionLines) {
      await expect(
        page.getByText(name[language], { exact: true }),
      ).toBeVisible();
    }
    await checkScreen('estimate-connected');
  });

  test('prices the car in one tap', async ({ page, t, checkScreen }) => {
    await checkScreen('plate-linked');

    await getLinkedCarCard(page, t).click();

    await expectEstimate(page, t);
  });

  test('opens the manual form for another plate', async ({
    page,
    t,
    checkScreen,
  }) => {
    await submitPlate(page, t, '34나5678');

    await expectManualForm(page, t, 'otherCar');
    await checkScreen('manual-other-car');
  });

  test('opens the manual form when the link has expired', async ({
    page,
    t,
    backend,
    checkScreen,
  }) => {
    await expireLatestLink(backend);

    await submitPlate(page, t, LINKED_PLATE);

    await expectManualForm(page, t, 'linkUnavailable');
    await checkScreen('manual-link-unavailable');
  });

  test('retries a failed request with the typed plate', async ({
    page,
    t,
    checkScreen,
  }) => {
    await failRequests(page, '**/vehicles/by-plate');
    await submitPlate(page, t, '12 가 3456');
    await expect(page.getByText(t('common.failure.server'))).toBeVisible();
    await checkScreen('plate-error');

    await page.unrouteAll();
    await getButton(page, t('estimate.plate.submit')).click();

    await expectEstimate(page, t);
  });

  test('disables pricing offline', async ({
    page,
    context,
    t,
    checkScreen,
  }) => {
    await context.setOffline(true);

    await expect(getLinkedCarCard(page, t)).toBeDisabled();
    await expect(getButton(page, t('estimate.plate.submit'))).toBeDisabled();
    await checkScreen('plate-offline');
  });
});

test('goes straight to the manual form without a connected-car adapter', async ({
  page,
  backend,
}) => {
  await disableConnectedCar(page, backend);

  await page.goto('/sell');

  await expect(getButton(page, SANTA_FE)).toBeVisible();
});
