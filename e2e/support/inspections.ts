import { createScheduledSale, DAY_MS } from './saleRequests';

// `sale` is `{ saleRequest, appraiser }`, as `createScheduledSale` returns it.

export function getJobPath({ saleRequest }) {
  return `/appraiser/jobs/${saleRequest.id}`;
}

/** As `createScheduledSale`, with the server's clock on the day of the visit. The browser's clock does not move. */
export async function createDueSale(backend, account, overrides = {}) {
  const sale = await createScheduledSale(backend, account, overrides);
  await backend.advanceClock(DAY_MS);
  return sale;
}

/** Submits a higher mileage and three lines. Returns the job. */
export function submitInspection(backend, sale, overrides = {}) {
  return backend.sendRequest('PUT', `${getJobPath(sale)}/inspection`, {
    token: sale.appraiser.token,
    body: {
      mileage: String(sale.saleRequest.estimate.vehicle.mileageKm + 3200),
      notes: '무사고 차량이고 실내가 깨끗해요. 뒤 범퍼에 긁힘이 있어요.',
      photoIds: [],
      lines: [
        { reason: 'bodywork', detail: '뒤 범퍼 긁힘', amountKrw: -300_000 },
        { reason: 'tires', detail: '앞 타이어 2개 마모', amountKrw: -240_000 },
        { reason: 'serviceHistory', detail: '', amountKrw: 200_000 },
      ],
      ...overrides,
    },
  });
}

/** Confirms the offer of an inspected `job`. Returns the job. */
export function confirmOffer(backend, sale, job) {
  return backend.sendRequest('POST', `${getJobPath(sale)}/offer`, {
    token: sale.appraiser.token,
    body: {
      offerKrw: job.inspection.offer.totalKrw,
      isDeviationConfirmed: true,
    },
  });
}

/** Returns `{ saleRequest, appraiser, job }`. `saleRequest` is as it was when scheduled. */
export async function createInspectedSale(
  backend,
  account,
  { inspection = {}, ...overrides } = {},
) {
  const sale = await createDueSale(backend, account, overrides);
  return { ...sale, job: await submitInspection(backend, sale, inspection) };
}

/** As `createInspectedSale`, with the offer confirmed. */
export async function createOfferedSale(backend, account, overrides = {}) {
  const sale = await createInspectedSale(backend, account, overrides);
  return { ...sale, job: await confirmOffer(backend, sale, sale.job) };
}

export function fetchJob(backend, sale) {
  return backend.sendRequest('GET', getJobPath(sale), sale.appraiser);
}
