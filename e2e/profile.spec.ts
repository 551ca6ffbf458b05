import { randomUUID } from 'node:crypto';
import { enterLatestCode, signInWithCode } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  checkLoadingAndErrorStates,
  expectDisabledOffline,
} from './support/screenStates';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getNameField = (page, t) =>
  page.getByRole('textbox', { name: t('accounts.signUp.name') });
const getProfileCard = (page, t) =>
  page.getByRole('button', { name: t('accounts.profile.title') });

async function openProfile(page, t) {
  await page.goto('/my');
  await getProfileCard(page, t).click();
}

async function confirmSignOut(page, t) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('accounts.signOut.action') })
    .click();
}

test('shows a changed name on My Page', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  const name = 'Alexandria Montgomery-Fitzgerald';
  await signIn();
  await openProfile(page, t);
  await getNameField(page, t).fill(name);
  await checkScreen('profile');
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('accounts.profile.saved'))).toBeVisible();
  await getButton(page, t('common.back')).click();
  await expect(getProfileCard(page, t)).toContainText(name);
  await checkScreen('my-page-long-name');
});

test('verifies the number typed at sign-up', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const { user } = await signIn({ isPhoneVerified: false });
  await openProfile(page, t);
  const phoneRow = page.getByRole('button', {
    name: t('accounts.profile.notVerified'),
  });
  await expect(phoneRow).toBeVisible();
  await checkScreen('profile-unverified', phoneRow);
  await phoneRow.click();
  await checkScreen('profile-verify-phone');
  await getButton(page, t('accounts.recipient.submit')).click();
  await enterLatestCode(page, t, backend, user.phone);
  await expect(getNameField(page, t)).toBeVisible();
  await expect(phoneRow).toBeHidden();
});

test('adds an e-mail address to a phone account', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await signIn({ email: null });
  await openProfile(page, t);
  await checkScreen('profile-phone-only');
  await page
    .getByRole('button', { name: t('accounts.profile.notAdded') })
    .click();
  await checkScreen('profile-add-email');
  await page
    .getByRole('textbox', { name: t('accounts.recipient.email.label') })
    .fill(email);
  await getButton(page, t('accounts.recipient.submit')).click();
  await enterLatestCode(page, t, backend, email);
  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('asks for the new number of a verified phone', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await openProfile(page, t);
  await page
    .getByRole('button', { name: t('accounts.recipient.sms.tab') })
    .click();
  await expect(
    page.getByText(t('accounts.profile.sms.replaceTitle')),
  ).toBeVisible();
  await checkScreen('profile-replace-phone');
});

test('disables saving offline', async ({ page, t, signIn, checkScreen }) => {
  await signIn();
  await openProfile(page, t);
  await getNameField(page, t).fill('한지민');
  await expectDisabledOffline(page, getButton(page, t('common.save')));
  await checkScreen('profile-offline');
});

test('shows the loading and error states of the form', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    { name: 'profile', path: '/profile', urlPattern: '**/api/me' },
  );
});

test('returns to the typed form after a 401 and a new sign-in', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const { user, token } = await signIn();
  await openProfile(page, t);
  await getNameField(page, t).fill('한지민');
  await backend.sendRequest('POST', '/auth/signout', { token });
  await getButton(page, t('common.save')).click();

  await expect(
    page.getByText(t('accounts.recipient.expiredDetail')),
  ).toBeVisible();
  await checkScreen('sign-in-session-expired');
  await signInWithCode(page, t, backend, user.email);

  await expect(getNameField(page, t)).toHaveValue('한지민');
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('accounts.profile.saved'))).toBeVisible();
});

test('revokes the session on sign-out', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const { token } = await signIn();
  await page.goto('/my');
  await getButton(page, t('accounts.signOut.action')).click();
  await checkScreen('my-page-sign-out');
  await confirmSignOut(page, t);
  await expect(getButton(page, t('accounts.myPage.signIn'))).toBeVisible();
  await expect(() =>
    expect(backend.sendRequest('GET', '/me', { token })).rejects.toThrow('401'),
  ).toPass();
});

test('signs out offline', async ({ page, context, t, signIn, checkScreen }) => {
  await signIn();
  await page.goto('/my');
  await expect(getProfileCard(page, t)).toBeVisible();
  await context.setOffline(true);
  await checkScreen('my-page-offline');
  await getButton(page, t('accounts.signOut.action')).click();
  await confirmSignOut(page, t);
  await expect(getButton(page, t('accounts.myPage.signIn'))).toBeVisible();
});

test('loads the profile on retry after a failure', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    { name: 'my-page', path: '/my', urlPattern: '**/api/me' },
  );

  await page.unroute('**/api/me');
  await getButton(page, t('common.retry')).click();
  await expect(getProfileCard(page, t)).toBeVisible();
});
