import { expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { DAY_MS } from '../../src/time/clock.js';
import { seedAppraiserJobs } from './appraiserJobs.js';

async function startSeededServer() {
  const server = await startTestServer();
  const { client } = await server.signIn({
    role: 'appraiser',
    email: 'appraiser@example.com',
  });
  await seedAppraiserJobs(server.context);
  const fetchSchedule = async () =>
    (await client.get('/appraiser/jobs').expect(200)).body;
  return { ...server, fetchSchedule };
}

it('adds no job at a second start on the same day', async () => {
  const { context, fetchSchedule } = await startSeededServer();
  const schedule = await fetchSchedule();

  await seedAppraiserJobs(context);

  expect(await fetchSchedule()).toEqual(schedule);
});

it('adds three visits for today at a start on a later day', async () => {
  const { context, clock, fetchSchedule } = await startSeededServer();
  clock.advance(2 * DAY_MS);

  await seedAppraiserJobs(context);

  expect((await fetchSchedule()).today).toHaveLength(3);
});
