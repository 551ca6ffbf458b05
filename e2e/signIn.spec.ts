import {
  enterLatestCode,
  getCodeField,
  submitRecipient,
} from './support/accounts';
import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { getExactButton } from './support/locators';
import { expectDisabledOffline } from './support/screenStates';
import {
  createEmail,
  getFieldContaining,
  getProfileCard,
  openSignIn,
} from './support/signInPage';

const MINUTE_MS = 60_000;

test('signs in by phone and stays signed in after a restart', async ({
  page,
  t,
  backend,
}) => {
  const { user } = await backend.createUser();
  await openSignIn(page, t);
  await submitRecipient(page, t, 'sms', user.phone.replace('+82', '0'));
  await enterLatestCode(page, t, backend, user.phone);
  await expect(getProfileCard(page, t)).toContainText(user.name);
  await page.reload();
  await expect(getProfileCard(page, t)).toContainText(user.name);
});

test('shows a field error for an invalid number', async ({
  page,
  t,
  checkScreen,
}) => {
  await openSignIn(page, t);
  await submitRecipient(page, t, 'sms', '02-123');
  await expect(page.getByRole('alert')).toHaveText(
    t('accounts.recipient.sms.invalid'),
  );
  await checkScreen('sign-in-field-error');
});

test('accepts the right code after a wrong one', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const { user } = await backend.createUser();
  await openSignIn(page, t);
  await submitRecipient(page, t, 'email', user.email);
  await expect(getCodeField(page, t)).toBeVisible();
  const code = await backend.getLatestCode(user.email);

  await getCodeField(page, t).fill(code === '048213' ? '048214' : '048213');
  await expect(page.getByRole('alert')).toContainText('4');
  await checkScreen('sign-in-wrong-code');

  await page.keyboard.type(code);
  await expect(getProfileCard(page, t)).toBeVisible();
});

test('sends a new code after the countdown', async ({ page, t, backend }) => {
  const { user } = await backend.createUser();
  await page.clock.install();
  await openSignIn(page, t);
  await submitRecipient(page, t, 'email', user.email);
  await expect(getCodeField(page, t)).toBeVisible();
  await expect(getExactButton(page, t('accounts.code.resend'))).toBeHidden();

  await backend.advanceClock(MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
  await getExactButton(page, t('accounts.code.resend')).click();

  await expect(page.getByText(t('accounts.code.resent'))).toBeVisible();
});

test('replaces an expired code', async ({ page, t, backend, checkScreen }) => {
  const { user } = await backend.createUser();
  await page.clock.install();
  await openSignIn(page, t);
  await submitRecipient(page, t, 'sms', user.phone);
  await expect(getCodeField(page, t)).toBeVisible();

  await backend.advanceClock(10 * MINUTE_MS);
  await page.clock.fastForward(10 * MINUTE_MS);
  await expect(page.getByText(t('accounts.code.expired'))).toBeVisible();
  await checkScreen('sign-in-code-expired');
  await getExactButton(page, t('accounts.code.requestNew')).click();
  await expect(page.getByText(t('accounts.code.resent'))).toBeVisible();

  await enterLatestCode(page, t, backend, user.phone);
  await expect(getProfileCard(page, t)).toBeVisible();
});

test('steps back from the code to the typed recipient', async ({ page, t }) => {
  const email = createEmail();
  await openSignIn(page, t);
  await submitRecipient(page, t, 'email', email);
  await expect(getCodeField(page, t)).toBeVisible();
  await getExactButton(page, t('common.back')).click();
  await expect(
    getFieldContaining(page, t('accounts.recipient.email.label')),
  ).toHaveValue(email);
});

test('keeps the form after a failed request', async ({
  page,
  t,
  checkScreen,
}) => {
  const email = createEmail();
  await failRequests(page, '**/auth/code');
  await openSignIn(page, t);
  await submitRecipient(page, t, 'email', email);
  await expect(page.getByRole('alert')).toContainText(
    t('common.failure.server'),
  );
  await expect(
    getFieldContaining(page, t('accounts.recipient.email.label')),
  ).toHaveValue(email);
  await checkScreen(
    'sign-in-failure',
    getFieldContaining(page, t('accounts.recipient.email.label')),
  );
});

test('offers a retry after the 15-second timeout', async ({ page, t }) => {
  const releaseRequests = await delayRequests(page, '**/auth/code');
  await openSignIn(page, t);
  await submitRecipient(page, t, 'email', createEmail());
  await expect(page.getByRole('alert')).toContainText(
    t('common.failure.timeout'),
    { timeout: 30_000 },
  );
  releaseRequests();
  await getExactButton(page, t('common.retry')).click();
  await expect(getCodeField(page, t)).toBeVisible();
});

test('disables sending a code offline', async ({ page, t, checkScreen }) => {
  await openSignIn(page, t);
  await expectDisabledOffline(
    page,
    getExactButton(page, t('accounts.recipient.submit')),
  );
  await checkScreen('sign-in-offline');
});

test('shows a skeleton until the sign-in methods are known', async ({
  page,
  t,
  checkScreen,
}) => {
  await delayRequests(page, '**/capabilities');
  await openSignIn(page, t);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkScreen('sign-in-loading');
});

test('offers only e-mail without an SMS gateway', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const capabilities = await backend.sendRequest('GET', '/capabilities');
  await page.route('**/capabilities', route =>
    route.fulfill({ json: { ...capabilities, hasSms: false } }),
  );
  await openSignIn(page, t);
  await expect(
    getFieldContaining(page, t('accounts.recipient.email.label')),
  ).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await checkScreen('sign-in-email-only');
});
