import { describe, expect, it } from 'vitest';
import {
  createDueSale,
  createInspectedSale,
  createOfferedSale,
  fetchJob,
  getJobPath,
  postOffer,
  putInspection,
} from '../../../test/factories/inspections.js';
import { uploadPhoto } from '../../../test/factories/photos.js';
import {
  bookInspection,
  createAppraisers,
  createScheduledSale,
  getSlotStart,
} from '../../../test/factories/saleRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { DAY_MS, HOUR_MS } from '../../time/clock.js';

async function fetchSchedule({ client }) {
  return (await client.get('/appraiser/jobs').expect(200)).body;
}

describe('GET /appraiser/jobs', () => {
  it('lists jobs in slot order', async () => {
    const server = await startTestServer();
    const [appraiser] = await createAppraisers(server);
    const slotStarts = [getSlotStart(server, 2), getSlotStart(server, 1)];
    for (const slotStart of slotStarts) {
      await bookInspection(server, { slotStart });
    }
    await server.runJob('assignAppraisers');

    const { upcoming } = await fetchSchedule(appraiser);

    expect(upcoming.map(job => job.slotStart)).toEqual(slotStarts.sort());
  });

  it('moves a job to today at midnight in Korea', async () => {
    const server = await startTestServer();
    const { appraiser } = await createScheduledSale(server);

    server.clock.advance(12 * HOUR_MS);

    expect(await fetchSchedule(appraiser)).toMatchObject({
      date: '2027-03-11',
      today: [{ status: 'scheduled' }],
      upcoming: [],
    });
  });

  it('keeps an inspected job of an earlier day', async () => {
    const server = await startTestServer();
    const { appraiser } = await createInspectedSale(server);

    server.clock.advance(3 * DAY_MS);

    expect((await fetchSchedule(appraiser)).unfinished).toHaveLength(1);
  });

  it('omits an offered job from the next day on', async () => {
    const server = await startTestServer();
    const { appraiser } = await createOfferedSale(server);

    server.clock.advance(DAY_MS);

    expect(await fetchSchedule(appraiser)).toMatchObject({
      unfinished: [],
      today: [],
    });
  });

  it("omits a colleague's job", async () => {
    const server = await startTestServer();
    await createScheduledSale(server);
    const [colleague] = await createAppraisers(server);

    expect((await fetchSchedule(colleague)).upcoming).toEqual([]);
  });

  it('refuses a member', async () => {
    const { client } = await (await startTestServer()).signIn();

    await client.get('/appraiser/jobs').expect(403);
  });
});

describe('GET /appraiser/jobs/{id}', () => {
  it("gives the seller's name and phone while the job is open", async () => {
    const sale = await createInspectedSale(await startTestServer());
    const { name, phone } = sale.seller.user;

    expect((await fetchJob(sale)).seller).toEqual({ name, phone });
  });

  it('withholds the contact details and address once the offer is sent', async () => {
    const sale = await createOfferedSale(await startTestServer());

    expect(await fetchJob(sale)).toMatchObject({
      seller: null,
      location: null,
    });
  });

  it("serves the seller's photos", async () => {
    const server = await startTestServer();
    const seller = await server.signIn();
    const photoIds = [(await uploadPhoto(seller.client)).id];
    const sale = await createScheduledSale(server, { seller, photoIds });

    const { sellerPhotos } = await fetchJob(sale);

    await sale.appraiser.client.get(sellerPhotos[0].url).expect(200);
  });

  it('answers 404 after the seller cancels', async () => {
    const sale = await createScheduledSale(await startTestServer());
    await sale.seller.client
      .post(`/sale-requests/${sale.saleRequest.id}/cancel`)
      .expect(200);

    await sale.appraiser.client.get(getJobPath(sale)).expect(404);
  });
});

describe.each([
  ['reading', sale => sale.appraiser.client.get(getJobPath(sale))],
  [
    'quoting',
    sale =>
      sale.appraiser.client.get(`${getJobPath(sale)}/mileage-quote?mileage=1`),
  ],
  ['inspecting', sale => putInspection(sale)],
  ['confirming', sale => postOffer(sale, 25_000_000)],
])('%s a job', (_action, sendRequest) => {
  it('answers 404 to an appraiser who is not assigned', async () => {
    const server = await startTestServer();
    const sale = await createDueSale(server);
    const [colleague] = await createAppraisers(server);

    await sendRequest({ ...sale, appraiser: colleague }).expect(404);
  });

  it('answers 404 to an appraiser who is the seller', async () => {
    const server = await startTestServer();
    const [seller] = await createAppraisers(server);
    const sale = await createDueSale(server, { seller });

    await sendRequest({ ...sale, appraiser: seller }).expect(404);
  });
});
