import { randomUUID } from 'node:crypto';
import { getExactButton } from './locators';

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function getFieldContaining(page, name) {
  return page.getByRole('textbox', { name });
}

export function getProfileCard(page, t) {
  return page.getByRole('button', { name: t('accounts.profile.title') });
}

export async function openSignIn(page, t) {
  await page.goto('/my');
  await getExactButton(page, t('accounts.myPage.signIn')).click();
}
