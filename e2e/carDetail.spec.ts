import { openCar, WELL_DOCUMENTED_CAR } from './support/carDetailPage';
import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import { getExactButton } from './support/locators';

const MINUTE_MS = 60_000;
const DETAIL_REQUEST = /\/api\/listings\/[\da-f-]{36}$/;
const VIEW_REQUEST = /\/api\/listings\/.*\/views$/;
const AUDIO_REQUEST = /\/api\/media\/.*\.wav$/;

async function fetchViewCount(backend, model) {
  // The server caches trends for one second.
  await backend.advanceClock(1000);
  const { months } = await backend.sendRequest(
    'GET',
    `/insights/trends/${model}?metric=views`,
  );
  return months.at(-1).value ?? 0;
}

async function waitForView(page, navigate) {
  const response = page.waitForResponse(VIEW_REQUEST);
  await navigate();
  return (await response).request().postDataJSON();
}

test('acceptance check 6: a premium listing shows its diagnosis out of 287', async ({
  page,
  backend,
  checkScreen,
}) => {
  const { hashtags } = await backend.sendRequest('GET', '/listings/filters');
  await openCar(page, backend, {
    ...WELL_DOCUMENTED_CAR,
    hashtags: hashtags.slice(0, 3).map(({ code }) => code),
  });

  await expect(page.getByText('/287')).toBeVisible();
  await checkScreen('car-detail');
  await checkScreen('car-detail-diagnosis', page.getByText('/287'));
});

test('shows a main-brand diagnosis out of 272', async ({ page, backend }) => {
  await openCar(page, backend, { model: 'Avante' });

  await expect(page.getByText('/272')).toBeVisible();
});

test("describes each wheel's tread", async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openCar(page, backend, WELL_DOCUMENTED_CAR);

  const gauge = page.getByRole('img', {
    name: `${t('carDetail.tread.frontRight')}, 2.8 mm, ${t('carDetail.tread.low')}`,
  });
  await expect(gauge).toBeVisible();
  await checkScreen('car-detail-tread', gauge);
});

test('plays the engine recording', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openCar(page, backend);
  const releaseAudio = await delayRequests(page, AUDIO_REQUEST);

  await getExactButton(page, t('carDetail.sound.play')).click();
  await expect(
    getExactButton(page, t('carDetail.sound.pause')),
  ).toHaveAttribute('aria-busy', 'true');
  releaseAudio();

  await expect(page.getByText('0:01', { exact: true })).toBeVisible();
  await getExactButton(page, t('carDetail.sound.pause')).click();
  await checkScreen(
    'car-detail-audio',
    getExactButton(page, t('carDetail.sound.play')),
  );
});

test('plays the recording on a retry after it failed to load', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openCar(page, backend);
  await failRequests(page, AUDIO_REQUEST);
  await getExactButton(page, t('carDetail.sound.play')).click();
  await expect(page.getByText(t('carDetail.sound.failed'))).toBeVisible();
  await checkScreen('car-detail-audio-error', page.getByRole('alert'));

  await page.unroute(AUDIO_REQUEST);
  await getExactButton(page, t('common.retry')).click();

  await expect(page.getByText('0:01', { exact: true })).toBeVisible();
});

test("adds a view to the model's trend", async ({ page, backend }) => {
  const initialCount = await fetchViewCount(backend, 'Staria');

  await waitForView(page, () => openCar(page, backend, { model: 'Staria' }));

  expect(await fetchViewCount(backend, 'Staria')).toBe(initialCount + 1);
});

test("keeps a guest's installation id across launches", async ({
  page,
  backend,
}) => {
  const { installationId } = await waitForView(page, () =>
    openCar(page, backend),
  );

  const secondView = await waitForView(page, () => page.reload());

  expect(secondView).toEqual({ installationId: expect.any(String) });
  expect(secondView.installationId).toBe(installationId);
});

test('says that a car without a report has no record', async ({
  page,
  t,
  backend,
}) => {
  await openCar(page, backend);

  await expect(page.getByText(t('history.noRecord.detail'))).toBeVisible();
});

test('opens the history report from the summary', async ({
  page,
  t,
  backend,
  signIn,
}) => {
  await signIn();
  await openCar(page, backend, { history: { ownershipStatus: 'mortgaged' } });

  await getExactButton(page, t('history.summary.open')).click();

  await expect(
    page.getByRole('heading', { name: t('history.status.mortgaged.name') }),
  ).toBeVisible();
});

test('hides Buy on a sold car', async ({ page, t, backend, checkScreen }) => {
  await openCar(page, backend, { state: 'sold' });

  await expect(page.getByText(t('carDetail.state.sold'))).toBeVisible();
  await expect(getExactButton(page, t('checkout.buyBar.buy'))).toBeHidden();
  await checkScreen('car-detail-sold');
});

test("leads from a sold car to the model's other cars", async ({
  page,
  t,
  backend,
}) => {
  await openCar(page, backend, { model: 'GV70', state: 'sold' });

  await getExactButton(page, t('checkout.buyBar.seeSimilar')).click();

  await expect(getExactButton(page, 'GV70')).toBeVisible();
});

test("shows Buy only after another buyer's reservation ends", async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const { user } = await backend.createUser();
  await page.clock.install();
  await openCar(page, backend, {
    state: 'reserved',
    reservedBy: user.id,
    reservedUntil: new Date(Date.now() + 30 * MINUTE_MS),
  });
  await expect(
    getExactButton(page, t('checkout.buyBar.seeSimilar')),
  ).toBeVisible();
  await expect(getExactButton(page, t('checkout.buyBar.buy'))).toBeHidden();
  await checkScreen('car-detail-reserved');

  await backend.advanceClock(31 * MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);

  await expect(getExactButton(page, t('checkout.buyBar.buy'))).toBeVisible();
});

test('offers the holder of the reservation to continue', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const { user } = await signIn();
  await openCar(page, backend, {
    model: 'G90',
    year: 2024,
    priceKrw: 112_500_000,
    state: 'reserved',
    reservedBy: user.id,
    reservedUntil: new Date(Date.now() + 30 * MINUTE_MS),
  });

  await expect(
    getExactButton(page, t('checkout.buyBar.continue')),
  ).toBeVisible();
  await checkScreen('car-detail-held');
});

test('explains that a withdrawn car is no longer listed', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openCar(page, backend, { state: 'withdrawn' });

  await expect(page.getByText(t('carDetail.withdrawn.title'))).toBeVisible();
  await checkScreen('car-detail-withdrawn');
});

test('disables Buy offline', async ({
  page,
  context,
  t,
  backend,
  checkScreen,
}) => {
  await waitForView(page, () => openCar(page, backend));

  await context.setOffline(true);

  await expect(getExactButton(page, t('checkout.buyBar.buy'))).toBeDisabled();
  await checkScreen('car-detail-offline');
});

test('loads on a retry after a failure', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const { id } = await createListing(backend);
  await failRequests(page, DETAIL_REQUEST);
  const releaseRequests = await delayRequests(page, DETAIL_REQUEST);
  await page.goto(`/cars/${id}`);
  await expect(
    page.getByRole('progressbar', { name: t('common.loading') }),
  ).toBeVisible();
  await checkScreen('car-detail-loading');
  releaseRequests();
  await expect(getExactButton(page, t('common.retry'))).toBeVisible();
  await checkScreen('car-detail-error');

  await page.unroute(DETAIL_REQUEST);
  await getExactButton(page, t('common.retry')).click();

  await expect(page.getByText('/272').first()).toBeVisible();
});
