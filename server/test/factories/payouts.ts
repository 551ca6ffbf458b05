import { createOfferedSale } from './inspections.js';

// `sale` is `{ seller, appraiser, saleRequest }`, as the sale request factories return it.

/** `action` is `accept`, `decline` or `cancel`. Returns the response, whatever its status. */
export function postSaleAction({ seller, saleRequest }, action) {
  return seller.client.post(`/sale-requests/${saleRequest.id}/${action}`);
}

/** Returns the response, whatever its status. */
export function putPayoutAccount({ seller, saleRequest }, overrides = {}) {
  return seller.client
    .put(`/sale-requests/${saleRequest.id}/payout-account`)
    .send({
      bankCode: '088',
      number: '012-345678-01-011',
      holder: '김민수',
      ...overrides,
    });
}

export function confirmPayout(server, { saleRequest }, accountRevision = 1) {
  return server.runCommand(
    'confirm-payout',
    saleRequest.id,
    '--account-revision',
    String(accountRevision),
  );
}

/** An accepted sale without an account. `saleRequest` is as it was when offered. */
export async function createAcceptedSale(server, overrides = {}) {
  const sale = await createOfferedSale(server, overrides);
  await postSaleAction(sale, 'accept').expect(200);
  return sale;
}

/** As `createAcceptedSale`, with an account at revision 1. */
export async function createPayableSale(server, overrides = {}) {
  const sale = await createAcceptedSale(server, overrides);
  await putPayoutAccount(sale).expect(200);
  return sale;
}

export async function createPaidSale(server, overrides = {}) {
  const sale = await createPayableSale(server, overrides);
  await confirmPayout(server, sale);
  return sale;
}
