import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { deleteRateLimitCounters } from '../../http/rateLimit.js';
import { listRecipientHashes } from './codeService.js';
import {
  deleteRecipientCodes,
  deleteRecipientSignUpTokens,
  deleteUser,
  selectUserIdsDueForDeletion,
  updateDeletionRequestedAt,
} from './deletionQueries.js';
import type { Contact } from './schemas.js';
import type { User } from './user.js';

/** Returns false when the user does not exist. */
export function setDeletionRequestedAt(
  database: Database,
  userId: string,
  requestedAt: Date | null,
): Promise<boolean> {
  return updateDeletionRequestedAt(database, userId, requestedAt);
}

export function listUserIdsDueForDeletion(
  database: Database,
  requestedUntil: Date,
): Promise<string[]> {
  return selectUserIdsDueForDeletion(database, requestedUntil);
}

/** An unverified number can belong to another person, whose codes and limits must remain. */
function listVerifiedContacts({
  email,
  phone,
  isPhoneVerified,
}: User): Contact[] {
  const contacts: Contact[] = [];
  if (email !== null) {
    contacts.push({ channel: 'email', recipient: email });
  }
  if (isPhoneVerified) {
    contacts.push({ channel: 'sms', recipient: phone });
  }
  return contacts;
}

/** Deletes the user, the rows that cascade from it, and the rows keyed by its ID or contacts without a foreign key. */
export async function eraseUser(
  context: Context,
  transaction: Database,
  user: User,
): Promise<void> {
  const contacts = listVerifiedContacts(user);
  const recipients = contacts.map(contact => contact.recipient);
  await deleteRecipientCodes(
    transaction,
    contacts.flatMap(contact => listRecipientHashes(context, user.id, contact)),
  );
  await deleteRecipientSignUpTokens(transaction, recipients);
  await deleteRateLimitCounters(context, transaction, [user.id, ...recipients]);
  await deleteUser(transaction, user.id);
}
