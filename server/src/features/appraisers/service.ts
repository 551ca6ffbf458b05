import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import type { Contact } from '../accounts/schemas.js';
import type { User } from '../accounts/user.js';
import {
  createUser,
  findUserByContact,
  findUserByEmail,
  findUserByPhone,
  listActiveAppraisers,
  setUserRole,
} from '../accounts/userService.js';
import type { NewAppraiser } from './schemas.js';

export async function listActiveAppraiserIds(
  database: Database,
): Promise<string[]> {
  return (await listActiveAppraisers(database)).map(({ id }) => id);
}

/** Grants the role to the account of `phone` or `email`, which keeps its profile, or creates the account. */
export async function addAppraiser(
  { pool, clock }: Context,
  { name, phone, email }: NewAppraiser,
): Promise<User> {
  const phoneOwner = await findUserByPhone(pool, phone);
  const emailOwner = email ? await findUserByEmail(pool, email) : null;
  if (phoneOwner && email && phoneOwner.id !== emailOwner?.id) {
    throw new Error(
      '--phone belongs to an account that does not have this --email',
    );
  }
  const user = phoneOwner ?? emailOwner;
  if (user?.deletionRequestedAt) {
    throw new Error(`Account ${user.id} is due for deletion`);
  }
  if (user) {
    return setUserRole(pool, user.id, 'appraiser');
  }
  return createUser(
    pool,
    {
      role: 'appraiser',
      accountType: 'individual',
      name,
      phone,
      isPhoneVerified: true,
      email: email ?? null,
    },
    clock.now(),
  );
}

/** Removes the role and keeps the account. `assignAppraisers` then reassigns the jobs. */
export async function deactivateAppraiser(
  { pool }: Context,
  contact: Contact,
): Promise<User> {
  const user = await findUserByContact(pool, contact);
  if (user?.role !== 'appraiser') {
    throw new Error(`No appraiser has the contact ${contact.recipient}`);
  }
  return setUserRole(
    pool,
    user.id,
    user.businessNo === null ? 'member' : 'corporate',
  );
}
