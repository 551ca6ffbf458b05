import { formatPrice, formatPriceRange } from '../src/utils/formatNumbers';
import { signInWithCode } from './support/accounts';
import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import {
  createEstimate,
  expireLatestLink,
  LINKED_PLATE,
  linkConnectedCar,
} from './support/vehicles';

const SANTA_FE = /^(Santa Fe|싼타페)$/;

function getMileageField(page, t) {
  return page.getByRole('textbox', { name: t('estimate.manual.mileage') });
}

async function submitPlate(page, t, plate) {
  await page
    .getByRole('textbox', { name: t('estimate.plate.label') })
    .fill(plate);
  await getButton(page, t('estimate.plate.submit')).click();
}

async function expectEstimate(page, t) {
  await expect(
    getHeading(page, t('estimate.result.marketPrice')),
  ).toBeVisible();
}

/** Opens the manual form with everything chosen except the mileage. */
async function openManualForm(page, t) {
  await page.goto('/sell/manual?model=Santa%20Fe&year=2022');
  await getButton(page, t('common.continue')).click();
  await page.getByRole('radio', { name: t('estimate.manual.notSure') }).click();
}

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

test.describe('manual form', () => {
  test('prices a car with only the mileage typed', async ({
    page,
    t,
    signIn,
    checkScreen,
  }) => {
    await signIn();
    await page.goto('/sell');
    await getButton(page, t('estimate.plate.manual')).click();
    await page.getByRole('radio', { name: /Genesis|제네시스/ }).click();
    await checkScreen('manual-models');
    await getButton(page, 'GV80').click();
    await checkScreen('manual-year');
    await page.getByRole('radio', { name: '2022' }).click();
    await getButton(page, t('estimate.manual.trimPlaceholder')).click();
    await checkScreen('manual-trim-sheet');
    await page.getByRole('dialog').getByRole('radio').nth(1).click();
    await expect(
      page.getByRole('checkbox', { checked: true }).first(),
    ).toBeVisible();
    await getMileageField(page, t).fill('45,000');
    await checkScreen('manual-complete');

    await getButton(page, t('estimate.plate.submit')).click();

    await expect(
      getHeading(
        page,
        t('estimate.vehicleName', { year: 2022, model: 'GV80' }),
      ),
    ).toBeVisible();
    await checkScreen('estimate-manual');
  });

  test('fills in a trim step that has one answer', async ({ page, t }) => {
    await page.route('**/catalog/trims*', async route => {
      const { trims, usualOptions } = await (await route.fetch()).json();
      await route.fulfill({ json: { usualOptions, trims: trims.slice(0, 1) } });
    });

    await page.goto('/sell/manual?model=Santa%20Fe&year=2022');

    await expect(getButton(page, t('estimate.plate.submit'))).toBeEnabled();
  });

  test('gives the allowed range for an invalid mileage', async ({
    page,
    t,
    checkScreen,
  }) => {
    await openManualForm(page, t);
    await getMileageField(page, t).fill('9999999');

    await getButton(page, t('estimate.plate.submit')).click();

    await expect(page.getByRole('alert')).toHaveText(
      t('estimate.manual.mileageInvalid', { maximum: '500,000' }),
    );
    await checkScreen('manual-invalid');
  });

  test("continues with a guest's input after sign-in", async ({
    page,
    t,
    backend,
  }) => {
    const { user } = await backend.createUser();
    await openManualForm(page, t);
    await getMileageField(page, t).fill('61234');
    await getButton(page, t('estimate.plate.submit')).click();

    await signInWithCode(page, t, backend, user.email);

    await expectEstimate(page, t);
    await expect(page.getByText(/61,234 ?km/)).toBeVisible();
  });

  test('shows a skeleton, then an error that can be retried', async ({
    page,
    t,
    checkScreen,
  }) => {
    await failRequests(page, '**/api/catalog');
    const releaseRequests = await delayRequests(page, '**/api/catalog');
    await page.goto('/sell/manual');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await checkScreen('manual-loading');
    releaseRequests();
    await expect(getHeading(page, t('common.failure.title'))).toBeVisible();
    await checkScreen('manual-error');

    await page.unrouteAll();
    await getButton(page, t('common.retry')).click();

    await expect(getButton(page, SANTA_FE)).toBeVisible();
  });
});

test.describe('Estimate', () => {
  test('warns when few listings support the price', async ({
    page,
    t,
    signIn,
    backend,
    checkScreen,
  }) => {
    const { trims } = await backend.sendRequest(
      'GET',
      '/catalog/trims?model=G90&year=2024',
    );
    const { trimId } = trims.find(({ sampleCount }) => sampleCount < 10);
    const { id } = await createEstimate(backend, await signIn(), {
      model: 'G90',
      year: 2024,
      trimId,
      mileage: '1000',
      plate: '123하4567',
    });

    await page.goto(`/estimates/${id}`);

    await expect(page.getByText(t('estimate.result.thinTitle'))).toBeVisible();
    await checkScreen('estimate-thin');
  });

  test('fits a nine-digit range on one line of a small phone', async ({
    page,
    t,
    language,
    signIn,
    backend,
    checkScreen,
  }) => {
    const estimate = await createEstimate(backend, await signIn(), {
      model: 'G90',
      year: 2024,
    });
    const range = { lowKrw: 118_080_000, highKrw: 127_920_000 };
    await page.route('**/api/estimates/*', route =>
      route.fulfill({ json: { ...estimate, ...range } }),
    );
    await page.setViewportSize({ width: 320, height: 568 });

    await page.goto(`/estimates/${estimate.id}`);

    await expectEstimate(page, t);
    const figure = page.getByText(formatPriceRange(range, language));
    expect((await figure.boundingBox()).height).toBeLessThan(40);
    await checkScreen('estimate-nine-digits');
  });

  test('opens its details in the manual form', async ({
    page,
    t,
    signIn,
    backend,
  }) => {
    const { id } = await createEstimate(backend, await signIn());
    await page.goto(`/estimates/${id}`);

    await getButton(page, t('estimate.result.edit')).click();

    await expect(getMileageField(page, t)).toHaveValue('45,000');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  });

  test("shows a skeleton, then an error for another user's estimate", async ({
    page,
    t,
    signIn,
    backend,
    checkScreen,
  }) => {
    const { id } = await createEstimate(backend, await backend.createUser());
    await signIn();
    const releaseRequests = await delayRequests(page, '**/api/estimates/*');
    await page.goto(`/estimates/${id}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await checkScreen('estimate-loading');

    releaseRequests();

    await expect(getHeading(page, t('common.failure.title'))).toBeVisible();
    await checkScreen('estimate-error');
  });
});

test.describe('My cars', () => {
  test('gives a new estimate in one tap', async ({
    page,
    t,
    signIn,
    backend,
    checkScreen,
  }) => {
    const seller = await signIn();
    await createEstimate(backend, seller, {
      model: 'G90',
      year: 2024,
      plate: undefined,
    });
    const { id } = await createEstimate(backend, seller);
    await page.goto('/my');
    await getButton(page, t('estimate.myCars.title')).first().click();
    const repriceButtons = getButton(page, t('estimate.myCars.reprice'));
    await expect(repriceButtons).toHaveCount(2);
    await checkScreen('my-cars');

    await repriceButtons.first().click();

    await expectEstimate(page, t);
    expect(page.url()).not.toContain(id);
  });

  test('is empty after its only car is removed', async ({
    page,
    t,
    signIn,
    backend,
    checkScreen,
  }) => {
    await createEstimate(backend, await signIn());
    const releaseRequests = await delayRequests(page, '**/me/vehicles');
    await page.goto('/my/cars');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await checkScreen('my-cars-loading');
    releaseRequests();
    await getButton(page, t('estimate.myCars.remove')).click();
    await checkScreen('my-cars-remove-sheet');

    await getButton(
      page.getByRole('dialog'),
      t('estimate.myCars.remove'),
    ).click();

    await expect(
      getHeading(page, t('estimate.myCars.emptyTitle')),
    ).toBeVisible();
    await checkScreen('my-cars-empty');
  });
});
