import { randomInt, randomUUID } from 'node:crypto';
import {
  enterLatestCode,
  getCodeField,
  signInWithCode,
  submitRecipient,
} from './support/accounts';
import { delayRequests, failRequests, setDeviceState } from './support/device';
import { expect, test } from './support/fixtures';
import { expectDisabledOffline } from './support/screenStates';

const MINUTE_MS = 60_000;

const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;
const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getField = (page, name) => page.getByRole('textbox', { name });
const getProfileCard = (page, t) =>
  page.getByRole('button', { name: t('accounts.profile.title') });

async function openSignIn(page, t) {
  await page.goto('/my');
  await getButton(page, t('accounts.myPage.signIn')).click();
}

async function openSignUp(page, t, backend, email = createEmail()) {
  await openSignIn(page, t);
  await signInWithCode(page, t, backend, email);
}

test('signs up by e-mail with a number from contacts', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const email = createEmail();
  await openSignIn(page, t);
  await expect(getField(page, t('accounts.recipient.sms.label'))).toBeVisible();
  await checkScreen('sign-in');

  await submitRecipient(page, t, 'email', ` ${email.toUpperCase()} `);
  await getCodeField(page, t).fill('012');
  await checkScreen('sign-in-code');
  await enterLatestCode(page, t, backend, email);

  await getButton(page, t('accounts.signUp.submit')).click();
  await expect(page.getByText(t('accounts.signUp.nameRequired'))).toBeVisible();
  await checkScreen('sign-up-field-errors');
  await getField(page, t('accounts.signUp.name')).fill('이서연');
  await getButton(page, t('accounts.phone.fillFromContacts')).click();
  await expect(getField(page, t('accounts.phone.label'))).toHaveValue(
    '010-2345-6789',
  );
  await checkScreen('sign-up');
  await getButton(page, t('accounts.signUp.submit')).click();

  await expect(getProfileCard(page, t)).toContainText(email);
  await checkScreen('my-page-new-member');
});

test('signs up by phone without typing the number twice', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const subscriberNumber = randomInt(20_000_000, 100_000_000);
  await openSignIn(page, t);
  await submitRecipient(page, t, 'sms', `010${subscriberNumber}`);
  await enterLatestCode(page, t, backend, `+8210${subscriberNumber}`);
  await getField(page, t('accounts.signUp.name')).fill('박지호');
  await page
    .getByRole('radio', { name: t('accounts.signUp.corporate.label') })
    .click();
  await checkScreen('sign-up-phone');
  await getButton(page, t('accounts.signUp.submit')).click();
  await expect(getProfileCard(page, t)).toContainText('박지호');
});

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
  await expect(getButton(page, t('accounts.code.resend'))).toBeHidden();

  await backend.advanceClock(MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
  await getButton(page, t('accounts.code.resend')).click();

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
  await getButton(page, t('accounts.code.requestNew')).click();
  await expect(page.getByText(t('accounts.code.resent'))).toBeVisible();

  await enterLatestCode(page, t, backend, user.phone);
  await expect(getProfileCard(page, t)).toBeVisible();
});

test('steps back from the code to the typed recipient', async ({ page, t }) => {
  const email = createEmail();
  await openSignIn(page, t);
  await submitRecipient(page, t, 'email', email);
  await expect(getCodeField(page, t)).toBeVisible();
  await getButton(page, t('common.back')).click();
  await expect(getField(page, t('accounts.recipient.email.label'))).toHaveValue(
    email,
  );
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
  await expect(getField(page, t('accounts.recipient.email.label'))).toHaveValue(
    email,
  );
  await checkScreen(
    'sign-in-failure',
    getField(page, t('accounts.recipient.email.label')),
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
  await getButton(page, t('common.retry')).click();
  await expect(getCodeField(page, t)).toBeVisible();
});

test('disables sending a code offline', async ({ page, t, checkScreen }) => {
  await openSignIn(page, t);
  await expectDisabledOffline(
    page,
    getButton(page, t('accounts.recipient.submit')),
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
    getField(page, t('accounts.recipient.email.label')),
  ).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await checkScreen('sign-in-email-only');
});

test('keeps the sign-up details through an expired verification', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const email = createEmail();
  await openSignUp(page, t, backend, email);
  await getField(page, t('accounts.signUp.name')).fill('최하은');
  await getField(page, t('accounts.phone.label')).fill('010-3456-7890');
  await backend.advanceClock(31 * MINUTE_MS);
  await getButton(page, t('accounts.signUp.submit')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen('sign-up-expired');

  await getButton(page, t('accounts.code.requestNew')).click();
  await signInWithCode(page, t, backend, email);
  await expect(getField(page, t('accounts.signUp.name'))).toHaveValue('최하은');
});

test('signs up with a typed number when contacts are denied', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await setDeviceState(page, { permissions: { contacts: 'blocked' } });
  await openSignUp(page, t, backend);
  await getField(page, t('accounts.signUp.name')).fill('정우진');
  await getButton(page, t('accounts.phone.fillFromContacts')).click();
  await expect(page.getByText(t('accounts.phone.denied'))).toBeVisible();
  await checkScreen(
    'sign-up-contacts-denied',
    page.getByText(t('accounts.phone.denied')),
  );

  await getField(page, t('accounts.phone.label')).fill('010-3456-7890');
  await getButton(page, t('accounts.signUp.submit')).click();
  await expect(getProfileCard(page, t)).toBeVisible();
});

test('asks which number of a contact to use', async ({
  page,
  t,
  checkScreen,
}) => {
  await setDeviceState(page, {
    contact: {
      name: '연락처',
      phoneNumbers: ['010-1111-2222', '010-3333-4444'],
    },
  });
  await openSignIn(page, t);
  await getButton(page, t('accounts.phone.fillFromContacts')).click();
  await checkScreen(
    'sign-in-contact-numbers',
    page.getByRole('radio', { name: '010-3333-4444' }),
  );
  await page.getByRole('radio', { name: '010-3333-4444' }).click();
  await expect(getField(page, t('accounts.recipient.sms.label'))).toHaveValue(
    '010-3333-4444',
  );
});
