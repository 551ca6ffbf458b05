import { randomUUID } from 'node:crypto';
import {
  addDays,
  getKoreaDate,
  getKoreaInstant,
} from '../../src/time/koreaTime.js';
import { createAddress } from './addresses.js';
import { createEstimate } from './estimates.js';

// `server` is the result of `startTestServer`; `seller` is the result of its `signIn`.

/** Returns `{ user, token, client }` for each new appraiser, in the order that they are first assigned. */
export async function createAppraisers(server, count = 1) {
  const appraisers = [];
  for (let index = 0; index < count; index++) {
    appraisers.push(
      await server.signIn({
        role: 'appraiser',
        name: `Appraiser ${index + 1}`,
      }),
    );
    server.clock.advance(1);
  }
  return appraisers;
}

/** Returns the ISO instant of `hour` in Korea, `daysAhead` days after the server's date. */
export function getSlotStart(server, daysAhead = 1, hour = 10) {
  const date = addDays(getKoreaDate(server.clock.now()), daysAhead);
  return getKoreaInstant(date, hour).toISOString();
}

/** Returns a body for POST /sale-requests: a new car, tomorrow at 10:00. */
export async function createBookingInput(server, seller, overrides = {}) {
  return {
    idempotencyKey: randomUUID(),
    estimateId:
      overrides.estimateId ??
      (await createEstimate(server.context, seller.user.id)).id,
    address: createAddress(),
    slotStart: getSlotStart(server),
    ...overrides,
  };
}

/** Returns the response, whatever its status. */
export async function postBooking(server, seller, overrides = {}) {
  return seller.client
    .post('/sale-requests')
    .send(await createBookingInput(server, seller, overrides));
}

/** Books for a new member, or for `seller`. Requires a free appraiser. Returns `{ seller, saleRequest }`. */
export async function bookInspection(server, { seller, ...overrides } = {}) {
  const owner = seller ?? (await server.signIn());
  const input = await createBookingInput(server, owner, overrides);
  const response = await owner.client
    .post('/sale-requests')
    .send(input)
    .expect(201);
  return { seller: owner, saleRequest: response.body };
}

/** Returns the current request of `sale` as its seller sees it. */
export async function fetchSaleRequest({ seller, saleRequest }) {
  return (
    await seller.client.get(`/sale-requests/${saleRequest.id}`).expect(200)
  ).body;
}

/** Adds an appraiser, unless `appraiser` is given, and books. Returns `{ seller, appraiser, saleRequest }`. */
export async function createRequestedSale(
  server,
  { appraiser, ...overrides } = {},
) {
  const assignee = appraiser ?? (await createAppraisers(server))[0];
  return { ...(await bookInspection(server, overrides)), appraiser: assignee };
}

/** As `createRequestedSale`, then assigned. `appraiser` holds the job unless an earlier one was free. */
export async function createScheduledSale(server, overrides = {}) {
  const sale = await createRequestedSale(server, overrides);
  await server.runJob('assignAppraisers');
  return { ...sale, saleRequest: await fetchSaleRequest(sale) };
}

/** Sets the state directly, without the data that its transition stores. */
export function forceSaleState(server, { saleRequest }, state) {
  return server.context.pool.query(
    'UPDATE sale_requests SET state = $2 WHERE id = $1',
    [saleRequest.id, state],
  );
}
