import { signInWithCode } from './support/accounts';
import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';

const LOOKUP_REQUEST = /\/api\/history\/lookup$/;
const HOURLY_LOOKUP_LIMIT = 30;
const SEEDED_PLATES = {
  normal: '12가3456',
  seized: '34나5678',
  mortgaged: '56다7890',
};

function getSubmitButton(page, t) {
  return page.getByRole('button', { name: t('history.lookup.submit') });
}

function getStatusHeading(page, t, status) {
  return page.getByRole('heading', {
    name: t(`history.status.${status}.name`),
    exact: true,
  });
}

async function lookUpPlate(page, t, plate) {
  await page.goto('/insights/history');
  await page
    .getByRole('textbox', { name: t('estimate.plate.label') })
    .fill(plate);
  await getSubmitButton(page, t).click();
}

test('opens History Lookup from Insights', async ({ page, t, checkScreen }) => {
  await page.goto('/insights');

  await page.getByRole('button', { name: t('history.lookup.title') }).click();

  await expect(getSubmitButton(page, t)).toBeVisible();
  await checkScreen('history-lookup');
});

for (const [status, plate] of Object.entries(SEEDED_PLATES)) {
  test(`headlines the ownership status ${status}`, async ({
    page,
    t,
    signIn,
    checkScreen,
  }) => {
    await signIn();

    await lookUpPlate(page, t, plate);

    await expect(getStatusHeading(page, t, status)).toBeVisible();
    await checkScreen(`history-report-${status}`);
  });
}

test("resumes a guest's lookup after sign-in", async ({ page, t, backend }) => {
  const { user } = await backend.createUser();
  await lookUpPlate(page, t, ' 12 가 3456 ');

  await signInWithCode(page, t, backend, user.email);

  await expect(getStatusHeading(page, t, 'normal')).toBeVisible();
});

test('says that an unknown plate has no record', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();

  await lookUpPlate(page, t, '99하9999');

  await expect(page.getByText(t('history.noRecord.detail'))).toBeVisible();
  await checkScreen('history-no-record');
});

test('shows a field error for an invalid plate', async ({
  page,
  t,
  checkScreen,
}) => {
  await lookUpPlate(page, t, 'ABC');

  await expect(page.getByText(t('estimate.plate.invalid'))).toBeVisible();
  await checkScreen('history-lookup-invalid');
});

test('shows the rate limit message', async ({
  page,
  t,
  backend,
  signIn,
  checkScreen,
}) => {
  const { token } = await signIn();
  for (let count = 0; count < HOURLY_LOOKUP_LIMIT; count += 1) {
    await backend.sendRequest('POST', '/history/lookup', {
      token,
      body: { plate: SEEDED_PLATES.normal },
    });
  }

  await lookUpPlate(page, t, SEEDED_PLATES.normal);

  await expect(page.getByText(t('history.report.limitReached'))).toBeVisible();
  await expect(
    page.getByText(/Too many attempts|요청이 너무 많아요/),
  ).toBeVisible();
  await checkScreen('history-rate-limited');
});

test('loads the report on a retry after a failure', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await failRequests(page, LOOKUP_REQUEST);
  const releaseRequests = await delayRequests(page, LOOKUP_REQUEST);
  await lookUpPlate(page, t, SEEDED_PLATES.normal);
  await checkScreen('history-report-loading');
  releaseRequests();
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await expect(retryButton).toBeVisible();
  await checkScreen('history-report-error');

  await page.unroute(LOOKUP_REQUEST);
  await retryButton.click();

  await expect(getStatusHeading(page, t, 'normal')).toBeVisible();
});

test('disables the lookup offline', async ({
  page,
  context,
  t,
  checkScreen,
}) => {
  await page.goto('/insights/history');
  await expect(getSubmitButton(page, t)).toBeEnabled();

  await context.setOffline(true);

  await expect(getSubmitButton(page, t)).toBeDisabled();
  await checkScreen('history-lookup-offline');
});
