import { expect, test } from './support/fixtures';

test('opens on Home', async ({ page, t, checkScreen }) => {
  await page.goto('/');
  await expect(
    page.getByRole('heading', { name: t('home.headline') }),
  ).toBeVisible();
  await checkScreen('home-guest');
});

test('shows the Offline banner until the connection returns', async ({
  page,
  context,
  t,
  checkScreen,
}) => {
  await page.goto('/');
  await expect(
    page.getByRole('heading', { name: t('home.headline') }),
  ).toBeVisible();
  const banner = page.getByText(t('common.offline.title'), { exact: true });

  await context.setOffline(true);
  await expect(banner).toBeVisible();
  await checkScreen('home-offline');

  await context.setOffline(false);
  await expect(banner).toBeHidden();
});
