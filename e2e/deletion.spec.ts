import { expect, test } from './support/fixtures';
import { createOfferedSale } from './support/inspections';
import { getButton } from './support/locators';
import { createOrder, createReservation } from './support/orders';
import { createRequestedSale, DAY_MS } from './support/saleRequests';
import {
  checkLoadingAndErrorStates,
  expectDisabledOffline,
} from './support/screenStates';

function requestDeletion(backend, { token }) {
  return backend.sendRequest('POST', '/me/deletion', { token });
}

test('acceptance check 12: an open order blocks deletion with an explanation', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const account = await signIn();
  const order = await createOrder(backend, account);
  await page.goto('/my');

  await getButton(page, t('deletion.title')).click();

  await expect(
    page.getByText(t('deletion.blockerDetails.order')),
  ).toBeVisible();
  await expect(getButton(page, t('deletion.request'))).toBeDisabled();
  await expect(requestDeletion(backend, account)).rejects.toThrow(
    'deletion_blocked',
  );
  await checkScreen('deletion-blocked');
  await getButton(page, t('deletion.blockers.order')).click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
});

test('links to an accepted sale that is not yet paid', async ({
  page,
  t,
  signIn,
  backend,
}) => {
  const account = await signIn();
  const { saleRequest } = await createOfferedSale(backend, account);
  await backend.sendRequest('POST', `/sale-requests/${saleRequest.id}/accept`, {
    token: account.token,
  });
  await page.goto('/my/deletion');
  await getButton(page, t('deletion.blockers.payout')).click();
  await expect(page).toHaveURL(`/sales/${saleRequest.id}`);
});

test('explains an order that was placed while the screen was open', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const account = await signIn();
  await page.goto('/my/deletion');
  await getButton(page, t('deletion.request')).click();
  await createOrder(backend, account);
  await getButton(page, t('deletion.confirm.action')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, t('deletion.blockers.order'))).toBeVisible();
  await checkScreen('deletion-refused');
});

test('names what a request ends, then shows it as pending', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const account = await signIn();
  await createRequestedSale(backend, account);
  await createReservation(backend, account);
  await page.goto('/my/deletion');
  await expect(page.getByText(t('deletion.erased.profile'))).toBeVisible();
  await checkScreen('deletion');
  await getButton(page, t('deletion.request')).click();
  await expect(page.getByRole('dialog')).toContainText(
    t('deletion.effects.visits', { count: 1 }),
  );
  await expect(page.getByRole('dialog')).toContainText(
    t('deletion.effects.reservation'),
  );
  await checkScreen('deletion-confirm');

  await getButton(page, t('deletion.confirm.action')).click();

  await expect(page.getByText(t('deletion.pending.overline'))).toBeVisible();
  await checkScreen('deletion-pending');
});

test('withdraws a request from My Page', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  await requestDeletion(backend, await signIn());
  await page.goto('/my');
  await expect(page.getByText(t('deletion.pending.notice'))).toBeVisible();
  await checkScreen('my-page-deletion-pending');
  await getButton(page, t('deletion.pending.review')).click();

  await getButton(page, t('deletion.withdraw')).last().click();

  await expect(getButton(page, t('deletion.request'))).toBeEnabled();
  await getButton(page, t('common.back')).click();
  await expect(page.getByText(t('deletion.pending.notice'))).toBeHidden();
});

test('asks a purged member to sign in', async ({
  page,
  t,
  signIn,
  backend,
}) => {
  await requestDeletion(backend, await signIn());
  await backend.advanceClock(30 * DAY_MS);
  await backend.runJob('purgeDeletedUsers');
  await page.goto('/my');
  await expect(
    page.getByText(t('accounts.recipient.expiredDetail')),
  ).toBeVisible();
});

test('disables the request offline', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await page.goto('/my/deletion');
  await expectDisabledOffline(page, getButton(page, t('deletion.request')));
  await checkScreen('deletion-offline');
});

test('shows the loading and error states', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    { name: 'deletion', path: '/my/deletion', urlPattern: /api\/me\/deletion/ },
  );
});
