import { describe, expect, it } from 'vitest';
import { createEstimate } from '../../../test/factories/estimates.js';
import {
  createDueSale,
  createInspectedSale,
  createOfferedSale,
  getJobPath,
  putInspection,
} from '../../../test/factories/inspections.js';
import { uploadPhoto } from '../../../test/factories/photos.js';
import {
  createScheduledSale,
  fetchSaleRequest,
} from '../../../test/factories/saleRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { HOUR_MS } from '../../time/clock.js';
import { estimatePrice } from '../pricing/service.js';
import { discardInspectionPhotos } from './service.js';

const LINE = { reason: 'tires', detail: '', amountKrw: -100_000 };

async function fetchQuote(sale, mileage) {
  const { body } = await sale.appraiser.client
    .get(`${getJobPath(sale)}/mileage-quote`)
    .query({ mileage })
    .expect(200);
  return body.amountKrw;
}

/** Returns an inspected `sale` and its one `photo`. */
async function createSaleWithPhoto(server) {
  const sale = await createDueSale(server);
  const photoIds = [(await uploadPhoto(sale.appraiser.client)).id];
  const { body } = await putInspection(sale, { photoIds }).expect(200);
  return { sale, photo: body.inspection.findings.photos[0] };
}

describe('GET /appraiser/jobs/{id}/mileage-quote', () => {
  it("is the difference between the engine's prices at the two mileages", async () => {
    const server = await startTestServer();
    const sale = await createDueSale(server);
    const { vehicle } = sale.saleRequest.estimate;
    const [stated, measured] = await Promise.all(
      [45_000, 80_000].map(mileageKm =>
        estimatePrice(server.context, { ...vehicle, mileageKm }),
      ),
    );

    expect(await fetchQuote(sale, '80,000 km')).toBe(
      measured.baseKrw - stated.baseKrw,
    );
  });

  it('is positive for a lower mileage', async () => {
    const sale = await createDueSale(await startTestServer());

    expect(await fetchQuote(sale, '10000')).toBeGreaterThan(0);
  });

  it('is 0 for an unchanged mileage whose estimate came from another model version', async () => {
    const sale = await createDueSale(await startTestServer());

    expect(await fetchQuote(sale, '45000')).toBe(0);
  });

  it('is null for a car that has left the catalog', async () => {
    const server = await startTestServer();
    const seller = await server.signIn();
    const estimate = await createEstimate(server.context, seller.user.id, {
      model: 'Pony',
    });
    const sale = await createDueSale(server, {
      seller,
      estimateId: estimate.id,
    });

    expect(await fetchQuote(sale, '80000')).toBeNull();
  });
});

describe('PUT /appraiser/jobs/{id}/inspection', () => {
  it('moves the sale to inspected without disclosing an amount', async () => {
    const { saleRequest } = await createInspectedSale(await startTestServer());

    expect(saleRequest).toMatchObject({
      state: 'inspected',
      finalOfferKrw: null,
    });
  });

  it('totals the base, the mileage correction and the lines', async () => {
    const sale = await createDueSale(await startTestServer());
    const amountKrw = await fetchQuote(sale, '80000');

    const { body } = await putInspection(sale, {
      mileage: '80000',
      lines: [LINE],
    }).expect(200);

    expect(body.inspection.offer).toEqual({
      baseKrw: 25_000_000,
      lines: [{ reason: 'mileage', detail: '', amountKrw }, LINE],
      totalKrw: 24_900_000 + amountKrw,
    });
  });

  it('refuses a submission before the day of the visit', async () => {
    const server = await startTestServer();
    const sale = await createScheduledSale(server);
    server.clock.advance(11 * HOUR_MS);

    const { body } = await putInspection(sale).expect(409);

    expect(body.code).toBe('visit_not_due');
  });

  it('accepts a submission earlier on the day of the visit', async () => {
    const server = await startTestServer();
    const sale = await createScheduledSale(server);
    server.clock.advance(12 * HOUR_MS);

    await putInspection(sale).expect(200);
  });

  it('replaces the lines on a correction', async () => {
    const sale = await createInspectedSale(await startTestServer());

    const { body } = await putInspection(sale, { lines: [LINE] }).expect(200);

    expect(body.inspection.offer.lines).toEqual([LINE]);
  });

  it('records one event for parallel submissions with the same photo', async () => {
    const sale = await createDueSale(await startTestServer());
    const photoIds = [(await uploadPhoto(sale.appraiser.client)).id];

    await Promise.all(
      [1, 2, 3].map(() => putInspection(sale, { photoIds }).expect(200)),
    );

    const { events } = await fetchSaleRequest(sale);
    expect(events.filter(({ state }) => state === 'inspected')).toHaveLength(1);
  });

  it('lets only one of a parallel submission and cancellation succeed', async () => {
    const sale = await createDueSale(await startTestServer());

    const responses = await Promise.all([
      putInspection(sale),
      sale.seller.client.post(`/sale-requests/${sale.saleRequest.id}/cancel`),
    ]);

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it('refuses a correction after the offer', async () => {
    const sale = await createOfferedSale(await startTestServer());

    const { body } = await putInspection(sale).expect(409);

    expect(body.code).toBe('offer_confirmed');
  });

  it.each([
    ['a total of 0', 'lines', [{ ...LINE, amountKrw: -25_000_000 }]],
    ['21 lines', 'lines', Array(21).fill(LINE)],
    ['a line of 30 won', 'lines.0.amountKrw', [{ ...LINE, amountKrw: 30 }]],
    ['an unexplained line', 'lines.0.detail', [{ ...LINE, reason: 'other' }]],
    [
      'a typed mileage line',
      'lines.0.reason',
      [{ ...LINE, reason: 'mileage' }],
    ],
  ])('refuses %s', async (_description, fieldName, lines) => {
    const sale = await createDueSale(await startTestServer());

    const { body } = await putInspection(sale, { lines }).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
  });

  it('refuses blank notes', async () => {
    const sale = await createDueSale(await startTestServer());

    await putInspection(sale, { notes: ' ' }).expect(400);
  });
});

describe('inspection photos', () => {
  it('are served to the seller', async () => {
    const { sale, photo } = await createSaleWithPhoto(await startTestServer());

    await sale.seller.client.get(photo.url).expect(200);
  });

  it('are not served to another member', async () => {
    const server = await startTestServer();
    const { photo } = await createSaleWithPhoto(server);

    await (await server.signIn()).client.get(photo.url).expect(404);
  });

  it("must be the appraiser's own uploads", async () => {
    const sale = await createDueSale(await startTestServer());
    const photoIds = [(await uploadPhoto(sale.seller.client)).id];

    await putInspection(sale, { photoIds }).expect(400);
  });

  it('are discarded when a correction omits them', async () => {
    const { sale, photo } = await createSaleWithPhoto(await startTestServer());

    await putInspection(sale, { photoIds: [] }).expect(200);

    await sale.appraiser.client.get(`/photos/${photo.id}`).expect(404);
  });

  it("are discarded with the seller's data", async () => {
    const server = await startTestServer();
    const { sale, photo } = await createSaleWithPhoto(server);

    await discardInspectionPhotos(server.context.pool, sale.seller.user.id);

    await sale.appraiser.client.get(`/photos/${photo.id}`).expect(404);
  });
});
