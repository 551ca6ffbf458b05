import { expect } from '@playwright/test';

/** Submits the recipient step of the open Sign in screen. `channel` is 'sms' or 'email'. */
export async function submitRecipient(page, t, channel, input) {
  await page
    .getByRole('radio', { name: t(`accounts.recipient.${channel}.tab`) })
    .click();
  await page
    .getByRole('textbox', { name: t(`accounts.recipient.${channel}.label`) })
    .fill(input);
  await page
    .getByRole('button', { name: t('accounts.recipient.submit') })
    .click();
}

export function getCodeField(page, t) {
  return page.getByRole('textbox', { name: t('accounts.code.label') });
}

/** Types the code last sent to `recipient`, which submits it. */
export async function enterLatestCode(page, t, backend, recipient) {
  await expect(getCodeField(page, t)).toBeVisible();
  await getCodeField(page, t).fill(await backend.getLatestCode(recipient));
}

/** Completes the open Sign in screen up to a verified e-mail address. */
export async function signInWithCode(page, t, backend, email) {
  await submitRecipient(page, t, 'email', email);
  await enterLatestCode(page, t, backend, email);
}
