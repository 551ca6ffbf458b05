import { formatPriceRange } from '../src/utils/formatNumbers';
import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { checkLoadingAndErrorStates } from './support/screenStates';
import { createEstimate } from './support/vehicles';
import { expectEstimate, getMileageField } from './support/estimatePage';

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
    await checkScreen(
      'estimate-thin',
      page.getByText(t('estimate.result.thinTitle')),
    );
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
    const range = {
      lowKrw: 118_080_000,
      baseKrw: 123_000_000,
      highKrw: 127_920_000,
    };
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

  test("shows a skeleton, then that another user's estimate is unavailable", async ({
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

    await expect(
      getHeading(page, t('estimate.result.missingTitle')),
    ).toBeVisible();
    await checkScreen('estimate-missing');
  });

  test('retries a failed request', async ({
    page,
    t,
    signIn,
    backend,
    checkScreen,
  }) => {
    const { id } = await createEstimate(backend, await signIn());
    await failRequests(page, '**/api/estimates/*');
    await page.goto(`/estimates/${id}`);
    await expect(getHeading(page, t('common.failure.title'))).toBeVisible();
    await checkScreen('estimate-error');

    await page.unrouteAll();
    await getButton(page, t('common.retry')).click();

    await expectEstimate(page, t);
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

  test('shows a skeleton, then an error', async ({
    page,
    t,
    signIn,
    checkScreen,
  }) => {
    await signIn();

    await checkLoadingAndErrorStates(
      { page, t, checkScreen },
      { name: 'my-cars', path: '/my/cars', urlPattern: '**/me/vehicles' },
    );
  });

  test('is empty after its only car is removed', async ({
    page,
    t,
    signIn,
    backend,
    checkScreen,
  }) => {
    await createEstimate(backend, await signIn());
    await page.goto('/my/cars');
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
