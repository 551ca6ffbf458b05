import { addAppraiser } from '../../src/features/appraisers/service.js';
import { findUserByPhone } from '../../src/features/accounts/userService.js';
import type { DevContext } from '../devContext.js';

const APPRAISERS = [
  { name: '박서준', phone: '+821000000041' },
  { name: '이하은', phone: '+821000000042' },
];

/** Colleagues of the appraiser test login. One that was deactivated stays so. */
export async function seedAppraisers(context: DevContext): Promise<void> {
  for (const appraiser of APPRAISERS) {
    if ((await findUserByPhone(context.pool, appraiser.phone)) === null) {
      await addAppraiser(context, appraiser);
    }
  }
}
