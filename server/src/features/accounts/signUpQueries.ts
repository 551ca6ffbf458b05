import type { Database } from '../../db/pool.js';
import type { Contact } from './schemas.js';

export async function insertSignUpToken(
  database: Database,
  tokenHash: Buffer,
  contact: Contact,
  expiresAt: Date,
) {
  await database.query(
    'INSERT INTO sign_up_tokens (token_hash, channel, recipient, expires_at) VALUES ($1, $2, $3, $4)',
    [tokenHash, contact.channel, contact.recipient, expiresAt],
  );
}

/** Returns the verified contact, or null for a token that is unknown, used or expired. */
export async function deleteSignUpToken(
  database: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<Contact | null> {
  const { rows } = await database.query<Contact>(
    `DELETE FROM sign_up_tokens WHERE token_hash = $1 AND expires_at > $2
     RETURNING channel, recipient`,
    [tokenHash, now],
  );
  return rows[0] ?? null;
}

export async function deleteExpiredSignUpTokens(database: Database, now: Date) {
  await database.query('DELETE FROM sign_up_tokens WHERE expires_at <= $1', [
    now,
  ]);
}
