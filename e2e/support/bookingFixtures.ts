import { test as base } from './fixtures';
import { replaceAppraisers } from './saleRequests';
import { createEstimate } from './vehicles';

export const test = base.extend({
  /** A signed-in seller with an estimate, and one appraiser whose slots are all free. */
  async seller({ backend, signIn }, use) {
    await replaceAppraisers(backend);
    const account = await signIn();
    const estimate = await createEstimate(backend, account);
    await use({ ...account, estimate, bookingPath: `/book/${estimate.id}` });
  },
});
