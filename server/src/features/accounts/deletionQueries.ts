import type { Database } from '../../db/pool.js';

/** Returns false when the user does not exist. */
export async function updateDeletionRequestedAt(
  database: Database,
  userId: string,
  requestedAt: Date | null,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE users SET deletion_requested_at = $2 WHERE id = $1',
    [userId, requestedAt],
  );
  return rowCount === 1;
}

export async function selectUserIdsDueForDeletion(
  database: Database,
  requestedUntil: Date,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM users WHERE deletion_requested_at <= $1 ORDER BY deletion_requested_at',
    [requestedUntil],
  );
  return rows.map(row => row.id);
}

export async function deleteRecipientCodes(
  database: Database,
  recipientHashes: Buffer[],
): Promise<void> {
  await database.query(
    'DELETE FROM one_time_codes WHERE recipient_hash = ANY ($1)',
    [recipientHashes],
  );
}

export async function deleteRecipientSignUpTokens(
  database: Database,
  recipients: string[],
): Promise<void> {
  await database.query(
    'DELETE FROM sign_up_tokens WHERE recipient = ANY ($1)',
    [recipients],
  );
}

export async function deleteUser(
  database: Database,
  userId: string,
): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
