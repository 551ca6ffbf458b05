import { createScheduledSale, fetchSaleRequest } from './saleRequests.js';

// `sale` is `{ seller, appraiser, saleRequest }`, as the sale request factories return it.

export function getJobPath({ saleRequest }) {
  return `/appraiser/jobs/${saleRequest.id}`;
}

/** Returns the current job of `sale` as its appraiser sees it. */
export async function fetchJob(sale) {
  return (await sale.appraiser.client.get(getJobPath(sale)).expect(200)).body;
}

/** As `createScheduledSale`, with the clock advanced to the slot's start. */
export async function createDueSale(server, overrides = {}) {
  const sale = await createScheduledSale(server, overrides);
  server.clock.advance(
    Date.parse(sale.saleRequest.slotStart) - server.clock.now().getTime(),
  );
  return sale;
}

/** Submits the stated mileage and two lines that total -500,000 won. Returns the response, whatever its status. */
export function putInspection(sale, overrides = {}) {
  return sale.appraiser.client.put(`${getJobPath(sale)}/inspection`).send({
    mileage: String(sale.saleRequest.estimate.vehicle.mileageKm),
    notes: 'Clean car. The rear bumper is scratched.',
    photoIds: [],
    lines: [
      { reason: 'bodywork', detail: 'Rear bumper', amountKrw: -700_000 },
      { reason: 'serviceHistory', detail: '', amountKrw: 200_000 },
    ],
    ...overrides,
  });
}

/** Returns the response, whatever its status. */
export function postOffer(sale, offerKrw, overrides = {}) {
  return sale.appraiser.client
    .post(`${getJobPath(sale)}/offer`)
    .send({ offerKrw, ...overrides });
}

/** A sale in `inspected`, by default at 24,500,000 won. `inspection` overrides the form; the rest, the booking. */
export async function createInspectedSale(
  server,
  { inspection = {}, ...overrides } = {},
) {
  const sale = await createDueSale(server, overrides);
  await putInspection(sale, inspection).expect(200);
  return { ...sale, saleRequest: await fetchSaleRequest(sale) };
}

/** As `createInspectedSale`, with the offer confirmed at the clock's current time. */
export async function createOfferedSale(server, overrides = {}) {
  const sale = await createInspectedSale(server, overrides);
  const { inspection } = await fetchJob(sale);
  await postOffer(sale, inspection.offer.totalKrw, {
    isDeviationConfirmed: true,
  }).expect(200);
  return { ...sale, saleRequest: await fetchSaleRequest(sale) };
}
