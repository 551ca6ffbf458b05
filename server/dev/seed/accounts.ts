import {
  createUser,
  findUserByContact,
} from '../../src/features/accounts/userService.js';
import type { DevContext } from '../devContext.js';
import { testLogins } from '../testLogins.js';

export async function seedTestLogins({
  pool,
  clock,
}: DevContext): Promise<void> {
  for (const login of testLogins) {
    // Either contact can have been changed in the app since the previous start.
    const existingUser =
      (await findUserByContact(pool, {
        channel: 'email',
        recipient: login.email,
      })) ??
      (await findUserByContact(pool, {
        channel: 'sms',
        recipient: login.phone,
      }));
    if (existingUser === null) {
      await createUser(pool, { ...login, isPhoneVerified: true }, clock.now());
    }
  }
}
