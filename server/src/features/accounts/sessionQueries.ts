import type { Database } from '../../db/pool.js';
import type { User } from './user.js';
import { USER_COLUMNS } from './userQueries.js';

export async function insertSession(
  database: Database,
  tokenHash: Buffer,
  userId: string,
  expiresAt: Date,
) {
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, expiresAt],
  );
}

export async function selectSessionUser(
  database: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<User | null> {
  const { rows } = await database.query<User>({
    name: 'selectSessionUser',
    text: `SELECT ${USER_COLUMNS}
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.token_hash = $1 AND sessions.expires_at > $2`,
    values: [tokenHash, now],
  });
  return rows[0] ?? null;
}

export async function deleteSession(database: Database, tokenHash: Buffer) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    tokenHash,
  ]);
}

export async function deleteExpiredSessions(database: Database, now: Date) {
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
