import { BANK_NAMES } from '../../server/src/input-rules/payoutAccount';
import { getExactButton, getField } from './locators';
import { createOfferedSale } from './inspections';

export const ACCOUNT = {
  bankCode: '088',
  number: '012-345678-01-011',
  holder: '김도윤',
};

/** An accepted sale without an account. Returns what `createOfferedSale` does. */
export async function createAcceptedSale(backend, account, overrides = {}) {
  const sale = await createOfferedSale(backend, account, overrides);
  await backend.sendRequest(
    'POST',
    `/sale-requests/${sale.saleRequest.id}/accept`,
    { token: account.token },
  );
  return sale;
}

/** As `createAcceptedSale`, with ACCOUNT saved. */
export async function createPayableSale(backend, account, overrides = {}) {
  const sale = await createAcceptedSale(backend, account, overrides);
  await backend.sendRequest(
    'PUT',
    `/sale-requests/${sale.saleRequest.id}/payout-account`,
    { token: account.token, body: ACCOUNT },
  );
  return sale;
}

/** Confirms the payout as the operator does: with the revision that `list-payouts` prints. */
export async function confirmPayout(backend, saleId) {
  const [, accountRevision] = (await backend.runCommand('list-payouts'))
    .split('\n')
    .find(line => line.startsWith(saleId))
    .split('\t');
  await backend.runCommand(
    'confirm-payout',
    saleId,
    '--account-revision',
    accountRevision,
  );
}

export function openBankPicker(page, t) {
  return page
    .getByRole('button', { name: `${t('offers.payout.bank')},` })
    .click();
}

export function chooseBank(page, language, bankCode) {
  return page
    .getByRole('radio', { name: BANK_NAMES[bankCode][language] })
    .click();
}

export async function submitAccountNumber(page, t, number) {
  await getField(page, t('offers.payout.number')).fill(number);
  await getExactButton(page, t('offers.payout.submit')).click();
}

export const SELLER = { name: ACCOUNT.holder };
