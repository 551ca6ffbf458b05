import { formatPrice } from '../src/utils/formatNumbers';
import { failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  expireLatestLink,
  LINKED_PLATE,
  linkConnectedCar,
} from './support/vehicles';
import { expectEstimate, SANTA_FE, submitPlate } from './support/estimatePage';

test.describe('Plate Entry', () => {
  test('acceptance check 1: an unlinked plate opens the manual form with the link prompt', async ({
    page,
    t,
    signIn,
    checkScreen,
  }) => {
    await signIn();
    await page.goto('/');
    await page.getByRole('tab', { name: t('common.tabs.Sell') }).click();
    await expect(getButton(page, t('estimate.plate.submit'))).toBeVisible();
    await checkScreen('plate-unlinked');

    await submitPlate(page, t, LINKED_PLATE);

    await expect(page.getByText(t('estimate.reason.unlinked'))).toBeVisible();
    await expect(getButton(page, SANTA_FE)).toBeVisible();
    await checkScreen('manual-link-prompt');
  });

  test('acceptance check 2: a linked plate gives option lines and a range within 4%', async ({
    page,
    t,
    language,
    signIn,
    backend,
    checkScreen,
  }) => {
    await linkConnectedCar(backend, await signIn());
    await page.goto('/sell');
    const response = page.waitForResponse('**/vehicles/by-plate');

    await submitPlate(page, t, '12가3456');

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

  test('acceptance check 3: a bad plate shows the message and sends no request', async ({
    page,
    t,
    signIn,
    checkScreen,
  }) => {
    await signIn();
    await page.goto('/sell');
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

  test('prices the linked car in one tap', async ({
    page,
    t,
    signIn,
    backend,
    checkScreen,
  }) => {
    await linkConnectedCar(backend, await signIn());
    await page.goto('/sell');
    const card = getButton(page, t('estimate.plate.priceLinkedCar'));
    await expect(card).toBeVisible();
    await checkScreen('plate-linked');

    await card.click();

    await expectEstimate(page, t);
  });

  for (const [reason, plate, arrangeLink] of [
    ['otherCar', '34나5678', async () => undefined],
    ['linkUnavailable', LINKED_PLATE, expireLatestLink],
  ] as const) {
    test(`opens the manual form with the ${reason} notice`, async ({
      page,
      t,
      signIn,
      backend,
      checkScreen,
    }) => {
      await linkConnectedCar(backend, await signIn());
      await arrangeLink(backend);
      await page.goto('/sell');

      await submitPlate(page, t, plate);

      await expect(
        page.getByText(t(`estimate.reason.${reason}`)),
      ).toBeVisible();
      await expect(getButton(page, SANTA_FE)).toBeVisible();
      await checkScreen(`manual-${reason}`);
    });
  }

  test('retries a failed request with the typed plate', async ({
    page,
    t,
    signIn,
    backend,
    checkScreen,
  }) => {
    await linkConnectedCar(backend, await signIn());
    await failRequests(page, '**/vehicles/by-plate');
    await page.goto('/sell');
    await submitPlate(page, t, '12 가 3456');
    await expect(page.getByText(t('common.failure.server'))).toBeVisible();
    await checkScreen('plate-error');

    await page.unrouteAll();
    await getButton(page, t('common.retry')).click();

    await expectEstimate(page, t);
  });

  test('disables pricing offline', async ({
    page,
    context,
    t,
    signIn,
    backend,
    checkScreen,
  }) => {
    await linkConnectedCar(backend, await signIn());
    await page.goto('/sell');
    const card = getButton(page, t('estimate.plate.priceLinkedCar'));
    await expect(card).toBeEnabled();

    await context.setOffline(true);

    await expect(card).toBeDisabled();
    await expect(getButton(page, t('estimate.plate.submit'))).toBeDisabled();
    await checkScreen('plate-offline');
  });

  test('goes straight to the manual form without a connected-car adapter', async ({
    page,
    backend,
  }) => {
    const capabilities = await backend.sendRequest('GET', '/capabilities');
    await page.route('**/capabilities', route =>
      route.fulfill({ json: { ...capabilities, hasConnectedCar: false } }),
    );

    await page.goto('/sell');

    await expect(getButton(page, SANTA_FE)).toBeVisible();
  });
});
