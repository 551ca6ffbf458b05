import pg from 'pg';

// Connection exception, insufficient resources, operator intervention (statement timeout included),
// a read-only server after a failover, and the idle-in-transaction timeout.
const UNAVAILABLE_SQL_STATE = /^(08|53|57|25006|25P03)/;

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// pg gives its own connection and timeout errors no code. test/faults/database.test.ts covers these texts.
const DRIVER_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** True when the database did not answer, as opposed to refusing a statement. A retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQL_STATE.test(error.code ?? '');
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '', message } = error as NodeJS.ErrnoException;
  return NETWORK_ERROR_CODES.has(code) || DRIVER_MESSAGE.test(message);
}
