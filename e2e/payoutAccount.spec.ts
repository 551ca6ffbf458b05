import { signInWithCode } from './support/accounts';
import { delayRequests, failRequests } from './support/device';
import { expect, test } from './support/fixtures';
import { getExactButton, getField } from './support/locators';
import { createOfferedSale } from './support/inspections';
import {
  ACCOUNT,
  chooseBank,
  confirmPayout,
  createAcceptedSale,
  createPayableSale,
  openBankPicker,
  SELLER,
  submitAccountNumber,
} from './support/offers';
import { getStatusHeading, openSale } from './support/salePage';

test.describe('payout account', () => {
  test('shows an error beside each invalid field', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    await openSale(page, await createAcceptedSale(backend, await signIn()));
    await expect(getStatusHeading(page, t, 'needsAccount')).toBeVisible();
    await checkScreen('sale-needs-account');
    await getExactButton(page, t('offers.payout.add')).click();

    await getField(page, t('offers.payout.holder')).fill('');
    await submitAccountNumber(page, t, '123-45');

    await expect(page.getByRole('alert')).toHaveText([
      t('offers.payout.bankRequired'),
      t('offers.payout.invalidNumber', { minimum: 7, maximum: 14 }),
      t('offers.payout.invalidHolder', { maximum: 40 }),
    ]);
    await checkScreen('payout-errors');
  });

  test('can be corrected', async ({ page, t, backend, signIn }) => {
    await openSale(page, await createPayableSale(backend, await signIn()));

    await getExactButton(page, t('offers.payout.change')).click();
    await submitAccountNumber(page, t, '110-222-333444');

    await expect(page.getByText(`•••• 3444 · ${ACCOUNT.holder}`)).toBeVisible();
  });

  test('keeps the input after a failure', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    await openSale(
      page,
      await createPayableSale(backend, await signIn()),
      '/payout',
    );
    await failRequests(page, '**/payout-account');

    await submitAccountNumber(page, t, '110222333444');

    await expect(page.getByText(t('common.failure.server'))).toBeVisible();
    await expect(getField(page, t('offers.payout.number'))).toHaveValue(
      '110222333444',
    );
    await checkScreen('payout-failed');
  });

  test('reports a payout that was sent during a correction', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    const sale = await createPayableSale(backend, await signIn());
    await openSale(page, sale, '/payout');
    await getField(page, t('offers.payout.number')).waitFor();

    await confirmPayout(backend, sale.saleRequest.id);
    await submitAccountNumber(page, t, '110222333444');

    await expect(page.getByText(t('offers.payout.paidTitle'))).toBeVisible();
    await checkScreen('payout-already-paid');
  });

  test('is unavailable before the offer is accepted', async ({
    page,
    t,
    backend,
    signIn,
    checkScreen,
  }) => {
    const sale = await createOfferedSale(backend, await signIn());
    const releaseRequests = await delayRequests(page, '**/api/sale-requests/*');
    await openSale(page, sale, '/payout');
    await page.getByRole('progressbar').first().waitFor();
    await checkScreen('payout-loading');

    releaseRequests();

    await expect(
      page.getByText(t('offers.payout.unavailableTitle')),
    ).toBeVisible();
    await checkScreen('payout-unavailable');
  });
});

test.describe('after an expired session', () => {
  test('keeps the typed payout account', async ({
    page,
    t,
    language,
    backend,
    signIn,
  }) => {
    const seller = await signIn(SELLER);
    await openSale(page, await createAcceptedSale(backend, seller), '/payout');
    await openBankPicker(page, t);
    await chooseBank(page, language, ACCOUNT.bankCode);
    await backend.sendRequest('POST', '/auth/signout', seller);

    await submitAccountNumber(page, t, ACCOUNT.number);
    await signInWithCode(page, t, backend, seller.user.email);
    await getExactButton(page, t('offers.payout.submit')).click();

    await expect(getStatusHeading(page, t, 'accepted')).toBeVisible();
  });

  test('shows Sign in in place of an open sheet, then the sheet again', async ({
    page,
    t,
    backend,
    signIn,
  }) => {
    const seller = await signIn(SELLER);
    await openSale(page, await createOfferedSale(backend, seller));
    await getExactButton(page, t('offers.declined.action')).click();
    await backend.sendRequest('POST', '/auth/signout', seller);
    const confirmButton = getExactButton(page, t('offers.declined.confirm'));

    await confirmButton.click();
    await signInWithCode(page, t, backend, seller.user.email);
    await confirmButton.click();

    await expect(getStatusHeading(page, t, 'declined')).toBeVisible();
  });
});
