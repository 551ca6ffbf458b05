import { expect } from '@playwright/test';
import { delayRequests, failRequests } from './device';
import { getButton } from './locators';

/** Opens `path` while the requests that match `urlPattern` hang and then fail. Checks `<name>-loading` and `<name>-error`. */
export async function checkLoadingAndErrorStates(
  { page, t, checkScreen },
  { name, path, urlPattern },
) {
  await failRequests(page, urlPattern);
  const releaseRequests = await delayRequests(page, urlPattern);
  await page.goto(path);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await checkScreen(`${name}-loading`);
  releaseRequests();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await checkScreen(`${name}-error`);
}

/** Takes `page` offline and expects that to disable `button`. */
export async function expectDisabledOffline(page, button) {
  await expect(button).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button).toBeDisabled();
}
