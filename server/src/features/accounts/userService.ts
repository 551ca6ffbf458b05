import type { Database } from '../../db/pool.js';
import type { Contact } from './schemas.js';
import type { NewUser, Role, User } from './user.js';
import {
  insertUser,
  selectActiveAppraisers,
  selectUserByEmail,
  selectUserById,
  selectUserByVerifiedPhone,
  selectUserForShare,
  selectUserForUpdate,
  updateBusiness,
  updateRole,
} from './userQueries.js';

// Each function takes a pool or a transaction, so that other features can compose them.

export function findUserById(
  database: Database,
  userId: string,
): Promise<User | null> {
  return selectUserById(database, userId);
}

/** `email` is the output of `emailSchema`. */
export function findUserByEmail(
  database: Database,
  email: string,
): Promise<User | null> {
  return selectUserByEmail(database, email);
}

/** `phone` is in E.164 format. An unverified number identifies no account. */
export function findUserByPhone(
  database: Database,
  phone: string,
): Promise<User | null> {
  return selectUserByVerifiedPhone(database, phone);
}

export function findUserByContact(
  database: Database,
  { channel, recipient }: Contact,
): Promise<User | null> {
  return channel === 'sms'
    ? findUserByPhone(database, recipient)
    : findUserByEmail(database, recipient);
}

/** An appraiser is active while the account has the role and is not due for deletion. */
export function listActiveAppraisers(database: Database): Promise<User[]> {
  return selectActiveAppraisers(database);
}

/** `newUser` needs an `email` or a verified `phone`: the database rejects an account that cannot sign in. */
export function createUser(
  database: Database,
  newUser: NewUser,
  createdAt: Date,
): Promise<User> {
  return insertUser(database, newUser, createdAt);
}

export function setUserRole(
  database: Database,
  userId: string,
  role: Role,
): Promise<User> {
  return updateRole(database, userId, role);
}

export function lockUser(
  transaction: Database,
  userId: string,
): Promise<User | null> {
  return selectUserForUpdate(transaction, userId);
}

/** Makes a concurrent deletion request wait for `transaction`. Null when the user no longer exists. */
export function lockUserForShare(
  transaction: Database,
  userId: string,
): Promise<User | null> {
  return selectUserForShare(transaction, userId);
}

/** Grants the corporate role with `businessNo`, or revokes it with null. */
export function setVerifiedBusiness(
  database: Database,
  userId: string,
  businessNo: string | null,
): Promise<void> {
  return updateBusiness(
    database,
    userId,
    businessNo === null ? 'member' : 'corporate',
    businessNo,
  );
}
