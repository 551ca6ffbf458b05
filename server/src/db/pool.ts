import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or a client inside a transaction. */
export type Database = Pick<pg.Pool, 'query'>;

// Every bigint column holds won or a count, far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// The default parser returns local midnight, which shifts the day with the process time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);

export function createPool(
  databaseUrl: string,
  logger: Logger,
  overrides: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 10,
    connectionTimeoutMillis: 5000,
    statement_timeout: 10_000,
    idle_in_transaction_session_timeout: 30_000,
    ...overrides,
  });
  // An 'error' event without a listener ends the process. The pool discards the failed client itself.
  pool.on('error', () => undefined);
  pool.on('connect', client =>
    client.on('error', err => logger.warn({ err }, 'Database connection lost')),
  );
  return pool;
}

/** Throws a one-line error that names DATABASE_URL and its address, without the password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}${pathname} (DATABASE_URL): ${message || code}`,
      {
        cause: error,
      },
    );
  }
}
