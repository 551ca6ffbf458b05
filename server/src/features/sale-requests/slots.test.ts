import { expect, test } from 'vitest';
import {
  bookInspection,
  createAppraisers,
  createRequestedSale,
  getSlotStart,
  postBooking,
} from '../../../test/factories/saleRequests.js';
import { startTestServer } from '../../../test/testServer.js';

async function fetchAvailability({ client }) {
  return (await client.get('/inspection-slots').expect(200)).body;
}

async function listFullSlots(account) {
  const { days } = await fetchAvailability(account);
  return days
    .flatMap(day => day.slots)
    .filter(slot => !slot.isAvailable)
    .map(slot => slot.start);
}

test('lists 14 days from tomorrow', async () => {
  const server = await startTestServer();

  const { days } = await fetchAvailability(await server.signIn());

  expect(days).toHaveLength(14);
  expect([days[0].date, days[13].date]).toEqual(['2027-03-11', '2027-03-24']);
});

test('lists hourly slots from 09:00 to 18:00 in Korea', async () => {
  const server = await startTestServer();

  const { slots } = (await fetchAvailability(await server.signIn())).days[0];

  expect(slots).toHaveLength(10);
  expect([slots[0].start, slots[9].start]).toEqual([
    '2027-03-11T00:00:00.000Z',
    '2027-03-11T09:00:00.000Z',
  ]);
});

test.each([
  ['2027-03-10T14:59:59Z', '2027-03-11'],
  ['2027-03-10T15:00:00Z', '2027-03-12'],
])(
  'changes the first day at midnight in Korea: %s',
  async (now, expectedDate) => {
    const server = await startTestServer({ now });

    const { days } = await fetchAvailability(await server.signIn());

    expect(days[0].date).toBe(expectedDate);
  },
);

test('reports that there is no appraiser', async () => {
  const server = await startTestServer();

  expect((await fetchAvailability(await server.signIn())).hasAppraisers).toBe(
    false,
  );
});

test('marks a slot full when each appraiser has a booking in it', async () => {
  const server = await startTestServer();
  const { seller, saleRequest } = await createRequestedSale(server);

  expect(await listFullSlots(seller)).toEqual([saleRequest.slotStart]);
});

test('keeps a slot available while an appraiser is free', async () => {
  const server = await startTestServer();
  await createAppraisers(server, 2);
  const { seller } = await bookInspection(server);

  expect(await listFullSlots(seller)).toEqual([]);
});

test('marks the last slot of the last day full just after midnight', async () => {
  const server = await startTestServer({ now: '2027-03-10T15:00:00Z' });
  const slotStart = getSlotStart(server, 14, 18);
  const { seller } = await createRequestedSale(server, { slotStart });

  expect(await listFullSlots(seller)).toEqual([slotStart]);
});

test('does not count sellers as their own appraiser', async () => {
  const server = await startTestServer();
  const [appraiser] = await createAppraisers(server);

  expect((await fetchAvailability(appraiser)).hasAppraisers).toBe(false);
  expect((await postBooking(server, appraiser)).body.code).toBe('slot_full');
});

test.each([
  ['today', '2027-03-10T15:00:00+09:00'],
  ['in the past', '2027-03-09T10:00:00+09:00'],
  ['15 days ahead', '2027-03-25T10:00:00+09:00'],
  ['at 08:00', '2027-03-11T08:00:00+09:00'],
  ['at 19:00', '2027-03-11T19:00:00+09:00'],
  ['at 10:30', '2027-03-11T10:30:00+09:00'],
  ['without an offset', '2027-03-11T10:00:00'],
  ['that is not a date', '2027-02-30T10:00:00Z'],
])('rejects a slot %s', async (_description, slotStart) => {
  const server = await startTestServer();
  await createAppraisers(server);

  const response = await postBooking(server, await server.signIn(), {
    slotStart,
  });

  expect(response.status).toBe(400);
  expect(response.body.fieldErrors).toHaveProperty('slotStart');
});
