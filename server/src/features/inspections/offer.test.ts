import { describe, expect, it } from 'vitest';
import {
  createDueSale,
  createInspectedSale,
  createOfferedSale,
  fetchJob,
  postOffer,
  putInspection,
} from '../../../test/factories/inspections.js';
import { fetchSaleRequest } from '../../../test/factories/saleRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { HOUR_MS } from '../../time/clock.js';

const OFFER_KRW = 24_500_000;

function createLines(amountKrw) {
  return [{ reason: 'accidentRepair', detail: '', amountKrw }];
}

describe('POST /appraiser/jobs/{id}/offer', () => {
  it('gives the seller the confirmed amount', async () => {
    const sale = await createInspectedSale(await startTestServer());

    await postOffer(sale, OFFER_KRW).expect(200);

    expect(await fetchSaleRequest(sale)).toMatchObject({
      state: 'offered',
      finalOfferKrw: OFFER_KRW,
    });
  });

  it('sets the deadline 72 hours after the confirmation', async () => {
    const server = await startTestServer();
    const sale = await createInspectedSale(server);
    server.clock.advance(HOUR_MS);

    const { body } = await postOffer(sale, OFFER_KRW).expect(200);

    expect(Date.parse(body.offerExpiresAt)).toBe(
      server.clock.now().getTime() + 72 * HOUR_MS,
    );
  });

  it('keeps the deadline when the confirmation is repeated', async () => {
    const server = await startTestServer();
    const sale = await createOfferedSale(server);
    const { offerExpiresAt } = await fetchJob(sale);
    server.clock.advance(HOUR_MS);

    const { body } = await postOffer(sale, OFFER_KRW).expect(200);

    expect(body.offerExpiresAt).toBe(offerExpiresAt);
  });

  it('records one event for parallel confirmations', async () => {
    const sale = await createInspectedSale(await startTestServer());

    await Promise.all(
      [1, 2, 3].map(() => postOffer(sale, OFFER_KRW).expect(200)),
    );

    const { events } = await fetchSaleRequest(sale);
    expect(events.filter(event => event.state === 'offered')).toMatchObject([
      { actor: 'appraiser' },
    ]);
  });

  it('refuses an amount that a correction has replaced', async () => {
    const sale = await createInspectedSale(await startTestServer());
    await putInspection(sale, { lines: [] }).expect(200);

    const { body } = await postOffer(sale, OFFER_KRW).expect(409);

    expect(body.code).toBe('offer_changed');
  });

  it('lets only one of a parallel correction and confirmation succeed', async () => {
    const sale = await createInspectedSale(await startTestServer());

    const responses = await Promise.all([
      putInspection(sale, { lines: [] }),
      postOffer(sale, OFFER_KRW),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses an offer before the inspection', async () => {
    const sale = await createDueSale(await startTestServer());

    const { body } = await postOffer(sale, 25_000_000).expect(409);

    expect(body.code).toBe('inspection_missing');
  });

  it('needs no second confirmation at exactly 15% from the estimate', async () => {
    const sale = await createInspectedSale(await startTestServer(), {
      inspection: { lines: createLines(-3_750_000) },
    });

    await postOffer(sale, 21_250_000).expect(200);
  });

  it.each([-3_750_001, 3_750_001])(
    'requires a second confirmation for a difference of %i won',
    async amountKrw => {
      const sale = await createInspectedSale(await startTestServer(), {
        inspection: { lines: createLines(amountKrw) },
      });

      const { body } = await postOffer(sale, 25_000_000 + amountKrw).expect(
        409,
      );

      expect(body.code).toBe('deviation_unconfirmed');
    },
  );

  it('sends a large deviation that is confirmed twice', async () => {
    const sale = await createInspectedSale(await startTestServer(), {
      inspection: { lines: createLines(-10_000_000) },
    });

    const { body } = await postOffer(sale, 15_000_000, {
      isDeviationConfirmed: true,
    }).expect(200);

    expect(body.status).toBe('offered');
  });
});
