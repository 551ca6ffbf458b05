import type { Database } from '../../db/pool.js';

export interface StoredCode {
  recipientHash: Buffer;
  codeHash: Buffer;
  sentAt: Date;
  expiresAt: Date;
}

export async function selectCodeSentAt(
  database: Database,
  recipientHash: Buffer,
): Promise<Date | null> {
  const { rows } = await database.query<{ sentAt: Date }>(
    'SELECT sent_at AS "sentAt" FROM one_time_codes WHERE recipient_hash = $1',
    [recipientHash],
  );
  return rows[0]?.sentAt ?? null;
}

/** Returns false when the recipient has a code sent after `replaceableUntil`, which is then kept. */
export async function upsertCode(
  database: Database,
  code: StoredCode,
  replaceableUntil: Date,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO one_time_codes (recipient_hash, code_hash, sent_at, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (recipient_hash) DO UPDATE
       SET code_hash = $2, attempt_count = 0, sent_at = $3, expires_at = $4
       WHERE one_time_codes.sent_at <= $5`,
    [
      code.recipientHash,
      code.codeHash,
      code.sentAt,
      code.expiresAt,
      replaceableUntil,
    ],
  );
  return rowCount === 1;
}

/** Counts and checks the attempt in one statement, so parallel guesses cannot exceed `maximumAttemptCount`. */
export async function incrementAttemptCount(
  database: Database,
  recipientHash: Buffer,
  maximumAttemptCount: number,
  now: Date,
) {
  const { rows } = await database.query<{
    codeHash: Buffer;
    attemptCount: number;
  }>(
    `UPDATE one_time_codes SET attempt_count = attempt_count + 1
     WHERE recipient_hash = $1 AND attempt_count < $2 AND expires_at > $3
     RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount"`,
    [recipientHash, maximumAttemptCount, now],
  );
  return rows[0] ?? null;
}

/** Returns false when another request has already deleted or replaced the code. */
export async function deleteCode(
  database: Database,
  recipientHash: Buffer,
  codeHash: Buffer,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM one_time_codes WHERE recipient_hash = $1 AND code_hash = $2',
    [recipientHash, codeHash],
  );
  return rowCount === 1;
}

export async function deleteExpiredCodes(database: Database, now: Date) {
  await database.query('DELETE FROM one_time_codes WHERE expires_at <= $1', [
    now,
  ]);
}
