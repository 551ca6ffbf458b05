import type { Database } from '../db/pool.js';
import { getSingleRow } from '../db/results.js';
import type { Keyring } from './keyring.js';

/** Records the key's fingerprint on the first call. Later, throws for any other key, so that no database mixes two. */
export async function verifyKeyFingerprint(
  database: Database,
  keyring: Keyring,
): Promise<void> {
  const fingerprint = keyring.computeHmac('key fingerprint');
  // DO NOTHING would return no row on a conflict.
  const result = await database.query<{ fingerprint: Buffer }>(
    `INSERT INTO encryption_key_fingerprint (fingerprint) VALUES ($1)
     ON CONFLICT (is_singleton) DO UPDATE SET is_singleton = true
     RETURNING fingerprint`,
    [fingerprint],
  );
  if (!getSingleRow(result).fingerprint.equals(fingerprint)) {
    throw new Error(
      'ENCRYPTION_KEY is not the key that this database was first started with',
    );
  }
}
