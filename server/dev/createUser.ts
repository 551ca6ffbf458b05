import { randomInt, randomUUID } from 'node:crypto';
import type { Context } from '../src/context.js';
import { createSession } from '../src/features/accounts/sessionService.js';
import type { NewUser } from '../src/features/accounts/user.js';
import { insertUser } from '../src/features/accounts/userQueries.js';

/** Inserts a member with unique contact details and opens a session for it. */
export async function createSignedInUser(
  context: Context,
  overrides: Partial<NewUser> = {},
) {
  const newUser: NewUser = {
    role: 'member',
    accountType: 'individual',
    name: '김민준',
    phone: `+8210${randomInt(20_000_000, 100_000_000)}`,
    isPhoneVerified: true,
    email: `member-${randomUUID().slice(0, 8)}@example.com`,
    ...overrides,
  };
  const user = await insertUser(context.pool, newUser, context.clock.now());
  return { user, token: await createSession(context, user.id) };
}
