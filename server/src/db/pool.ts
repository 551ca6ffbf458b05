import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or a client inside a transaction. */
export type Database = Pick<pg.Pool, 'query'>;

// Every bigint column holds won or a count, far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// The default parser returns local midnight, which shifts the day with the process time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MARGIN_MS = 2000;

/** `overrides.statement_timeout` of 0 also disables the client-side query timeout. */
export function createPool(
  databaseUrl: string,
  logger: Logger,
  overrides: pg.PoolConfig = {},
): pg.Pool {
  const statementTimeoutMs =
    overrides.statement_timeout ?? STATEMENT_TIMEOUT_MS;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 10,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    // PostgreSQL enforces statement_timeout, so it cannot end the wait for a server that has stopped answering.
    query_timeout: statementTimeoutMs
      ? statementTimeoutMs + QUERY_TIMEOUT_MARGIN_MS
      : undefined,
    keepAlive: true,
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
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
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
