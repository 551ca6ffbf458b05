import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps only these fields: PostgreSQL's `detail` and SMTP's `rejected` contain users' data. */
function serializeError(error: Error & { code?: string; constraint?: string }) {
  return {
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    stack: error.stack,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
