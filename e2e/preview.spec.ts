import { getCodeField, submitRecipient } from './support/accounts';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 920 } });

async function openSignInInFrame(page, t) {
  await page.goto('/preview.html');
  const app = page.frameLocator('iframe');
  await app
    .getByRole('tab', { name: t('common.tabs.MyPage'), exact: true })
    .click();
  await app.getByRole('button', { name: t('accounts.myPage.signIn') }).click();
  return app;
}

test('signs in a test login with the code shown beside the app', async ({
  page,
  t,
}) => {
  const email = 'buyer@example.com';
  const app = await openSignInInFrame(page, t);
  await expect(page.getByRole('region', { name: 'Test logins' })).toContainText(
    email,
  );
  await submitRecipient(app, t, 'email', email);

  const latestRow = page
    .getByRole('region', { name: 'Latest codes' })
    .locator('.row')
    .first();
  await expect(latestRow).toContainText(email);
  await getCodeField(app, t).fill(
    await latestRow.getByRole('code').innerText(),
  );
  await expect(
    app.getByRole('button', { name: t('accounts.profile.title') }),
  ).toContainText(email);
});

test('applies a permission switch to the app', async ({ page, t }) => {
  const app = await openSignInInFrame(page, t);
  await page.getByRole('switch', { name: 'Contacts' }).uncheck();
  await app
    .getByRole('button', { name: t('accounts.phone.fillFromContacts') })
    .click();
  await expect(app.getByText(t('accounts.phone.denied'))).toBeVisible();
});
