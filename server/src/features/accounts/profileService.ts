import type { AppContext, Context } from '../../context.js';
import { isConstraintViolation } from '../../db/results.js';
import {
  acquireTransactionLock,
  runInTransaction,
} from '../../db/transaction.js';
import type { Language } from '../../localization.js';
import { consumeCode, sendCode } from './codeService.js';
import {
  createContactInUseError,
  createOnlySignInMethodError,
} from './errors.js';
import type {
  CodeDelivery,
  CodeSubmission,
  Contact,
  ProfileChanges,
} from './schemas.js';
import type { User } from './user.js';
import {
  updateEmail,
  updateProfile,
  updateVerifiedPhone,
} from './userQueries.js';
import { findUserByContact } from './userService.js';

export async function changeProfile(
  { pool }: Context,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  try {
    return await updateProfile(pool, userId, changes);
  } catch (error) {
    throw isConstraintViolation(error, 'users_sign_in_method_check')
      ? createOnlySignInMethodError()
      : error;
  }
}

export function sendContactCode(
  context: AppContext,
  userId: string,
  contact: Contact,
  clientAddress: string,
  language: Language,
): Promise<CodeDelivery> {
  return sendCode(
    context,
    { contact, scope: `user:${userId}`, clientAddress },
    language,
  );
}

/** The code is checked first, so only the contact's owner learns that another account uses it. */
export async function verifyContact(
  context: Context,
  userId: string,
  { contact, code }: CodeSubmission,
  clientAddress: string,
): Promise<User> {
  await consumeCode(
    context,
    { contact, scope: `user:${userId}`, clientAddress },
    code,
  );
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `contact:${contact.recipient}`);
    const owner = await findUserByContact(transaction, contact);
    if (owner !== null && owner.id !== userId) {
      throw createContactInUseError();
    }
    return contact.channel === 'sms'
      ? updateVerifiedPhone(transaction, userId, contact.recipient)
      : updateEmail(transaction, userId, contact.recipient);
  });
}
