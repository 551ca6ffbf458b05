import { test } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { seedListings } from './listings.js';

// The first run draws the artwork.
const COLD_CACHE_TIMEOUT_MS = 120_000;

test(
  'a second run adds no listing',
  { timeout: COLD_CACHE_TIMEOUT_MS },
  async () => {
    const { context, guest } = await startTestServer();

    await seedListings(context);
    await seedListings(context);

    await guest
      .get('/listings/count')
      .expect(200, { count: 56, isCapped: false });
  },
);
