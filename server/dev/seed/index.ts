import type { DevContext } from '../devContext.js';
import { seedTestLogins } from './accounts.js';
import { seedAppraisers } from './appraisers.js';
import { seedLinkedSeller } from './connectedCar.js';
import { seedHistoryReports } from './history.js';
import { seedListings } from './listings.js';
import { seedTrends } from './trends.js';

/** Run in order at every start, so each step is idempotent. */
const seedSteps: Array<(context: DevContext) => Promise<void>> = [
  seedTestLogins,
  seedAppraisers,
  seedLinkedSeller,
  seedTrends,
  seedListings,
  seedHistoryReports,
];

export async function seedDatabase(context: DevContext): Promise<void> {
  for (const seedStep of seedSteps) {
    await seedStep(context);
  }
}
