import { randomInt } from 'node:crypto';
import {
  enterLatestCode,
  getCodeField,
  signInWithCode,
  submitRecipient,
} from './support/accounts';
import { setDeviceState } from './support/device';
import { expect, test } from './support/fixtures';
import { getExactButton } from './support/locators';
import {
  createEmail,
  getFieldContaining,
  getProfileCard,
  openSignIn,
} from './support/signInPage';

const MINUTE_MS = 60_000;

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
  await expect(
    getFieldContaining(page, t('accounts.recipient.sms.label')),
  ).toBeVisible();
  await checkScreen('sign-in');

  await submitRecipient(page, t, 'email', ` ${email.toUpperCase()} `);
  await getCodeField(page, t).fill('012');
  await checkScreen('sign-in-code');
  await enterLatestCode(page, t, backend, email);

  await getExactButton(page, t('accounts.signUp.submit')).click();
  await expect(page.getByText(t('accounts.signUp.nameRequired'))).toBeVisible();
  await checkScreen('sign-up-field-errors');
  await getFieldContaining(page, t('accounts.signUp.name')).fill('이서연');
  await getExactButton(page, t('accounts.phone.fillFromContacts')).click();
  await expect(getFieldContaining(page, t('accounts.phone.label'))).toHaveValue(
    '010-2345-6789',
  );
  await checkScreen('sign-up');
  await getExactButton(page, t('accounts.signUp.submit')).click();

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
  await getFieldContaining(page, t('accounts.signUp.name')).fill('박지호');
  await page
    .getByRole('radio', { name: t('accounts.signUp.corporate.label') })
    .click();
  await checkScreen('sign-up-phone');
  await getExactButton(page, t('accounts.signUp.submit')).click();
  await expect(getProfileCard(page, t)).toContainText('박지호');
});

test('keeps the sign-up details through an expired verification', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const email = createEmail();
  await openSignUp(page, t, backend, email);
  await getFieldContaining(page, t('accounts.signUp.name')).fill('최하은');
  await getFieldContaining(page, t('accounts.phone.label')).fill(
    '010-3456-7890',
  );
  await backend.advanceClock(31 * MINUTE_MS);
  await getExactButton(page, t('accounts.signUp.submit')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen('sign-up-expired');

  await getExactButton(page, t('accounts.code.requestNew')).click();
  await signInWithCode(page, t, backend, email);
  await expect(getFieldContaining(page, t('accounts.signUp.name'))).toHaveValue(
    '최하은',
  );
});

test('signs up with a typed number when contacts are denied', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await setDeviceState(page, { permissions: { contacts: 'blocked' } });
  await openSignUp(page, t, backend);
  await getFieldContaining(page, t('accounts.signUp.name')).fill('정우진');
  await getExactButton(page, t('accounts.phone.fillFromContacts')).click();
  await expect(page.getByText(t('accounts.phone.denied'))).toBeVisible();
  await checkScreen(
    'sign-up-contacts-denied',
    page.getByText(t('accounts.phone.denied')),
  );

  await getFieldContaining(page, t('accounts.phone.label')).fill(
    '010-3456-7890',
  );
  await getExactButton(page, t('accounts.signUp.submit')).click();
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
  await getExactButton(page, t('accounts.phone.fillFromContacts')).click();
  await checkScreen(
    'sign-in-contact-numbers',
    page.getByRole('radio', { name: '010-3333-4444' }),
  );
  await page.getByRole('radio', { name: '010-3333-4444' }).click();
  await expect(
    getFieldContaining(page, t('accounts.recipient.sms.label')),
  ).toHaveValue('010-3333-4444');
});
