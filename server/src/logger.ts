import { pino, type DestinationStream, type Logger } from 'pino';
import { z } from 'zod';

const MAXIMUM_MESSAGE_LENGTH = 500;
// From the first quotation mark to the last, because a quoted value can contain either mark.
const QUOTED_TEXT = /["'].*["']/s;
// An e-mail address, a URL, Korean text (name, address, plate), or a phone or account number.
const PERSONAL_WORD = /@|:\/\/|\p{Script=Hangul}|\d[\d-]{5}/u;

/** PostgreSQL, JSON.parse and gateways repeat the rejected value in their messages. */
function redactMessage(message: string): string {
  return message
    .replace(QUOTED_TEXT, '[redacted]')
    .replace(/\S+/g, word => (PERSONAL_WORD.test(word) ? '[redacted]' : word))
    .slice(0, MAXIMUM_MESSAGE_LENGTH);
}

/** Keeps only these fields: PostgreSQL's `detail` and SMTP's `rejected` contain users' data. */
function serializeError(error: unknown) {
  if (error instanceof z.core.$ZodError) {
    // The issues name paths and expected types, and no values.
    return { type: error.name, message: z.prettifyError(error) };
  }
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, constraint } = error as { code?: string; constraint?: string };
  return {
    type: error.constructor.name,
    code,
    constraint,
    message: redactMessage(error.message),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
