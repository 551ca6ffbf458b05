import { expect, it } from 'vitest';
import { z } from 'zod';
import { createLogger } from './logger.js';

function logError(err: unknown): string {
  let output = '';
  const logger = createLogger('error', { write: line => (output += line) });
  logger.error({ err }, 'Failed');
  return output;
}

it.each([
  ['Kim Minjun', 'invalid input syntax for type uuid: "Kim Minjun"'],
  ['kim@example.com', '550 No mailbox for <kim@example.com>'],
  ['1234-5678', 'Cannot deliver to 010-1234-5678'],
  ['12가3456', 'Unknown plate 12가3456'],
  ['secret', 'GET https://maker.example.com/car?token=secret failed'],
])('redacts %s from an error message', (value, message) => {
  expect(logError(new Error(message))).not.toContain(value);
});

it("omits PostgreSQL's detail", () => {
  const error = Object.assign(new Error('duplicate key'), {
    detail: 'Key (email)=(kim@example.com) already exists.',
  });
  expect(logError(error)).not.toContain('kim@example.com');
});

it('keeps the type, the rest of the message and the stack frames', () => {
  const { err } = JSON.parse(logError(new RangeError('Unknown trim "x"')));
  expect(err).toMatchObject({
    type: 'RangeError',
    message: 'Unknown trim [redacted]',
    stack: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
  });
});

it('names the path of a schema error', () => {
  const { error } = z.object({ priceKrw: z.int() }).safeParse({});
  expect(logError(error)).toContain('priceKrw');
});
