import type { Pool } from 'pg';
import { isDatabaseUnavailable } from './errors.js';
import type { Database } from './pool.js';

export async function runInTransaction<Result>(
  pool: Pool,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isClientBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK would queue behind an unanswered query. Closing the connection also rolls back.
    isClientBroken = isDatabaseUnavailable(error);
    if (!isClientBroken) {
      await client.query('ROLLBACK').catch(() => {
        isClientBroken = true;
      });
    }
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}

/** Serialises the transactions that lock the same `lockName`, across server instances. */
export async function acquireTransactionLock(
  transaction: Database,
  lockName: string,
): Promise<void> {
  await transaction.query(
    'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
    [lockName],
  );
}
