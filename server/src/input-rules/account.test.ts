import { expect, it } from 'vitest';
import { parseEmail, parseMobilePhone, parseOneTimeCode } from './account.js';

it.each([
  '010-1234-5678',
  '01012345678',
  '+82 10 1234 5678',
  '+82 (0)10-1234-5678',
  '０１０１２３４５６７８',
  '\u202d010\u20111234\u20115678\u202c',
])('parses the mobile number %j', input => {
  expect(parseMobilePhone(input)).toBe('+821012345678');
});

it.each([
  '',
  '02-1234-5678',
  '010-1234-567',
  '+1 202 555 0123',
  '010-1234-5678 x1',
])('rejects the mobile number %j', input => {
  expect(parseMobilePhone(input)).toBeNull();
});

it('trims and lower-cases an e-mail address', () => {
  expect(parseEmail(' Kim@Example.com ')).toBe('kim@example.com');
});

it.each([
  '',
  'kim',
  'kim@example',
  'kim..lee@example.com',
  'kim@example.com,lee@example.com',
  'Kim <kim@example.com>',
  'kim@example.com\r\nBcc: lee@example.com',
  `${'a'.repeat(250)}@example.com`,
])('rejects the e-mail address %j', input => {
  expect(parseEmail(input)).toBeNull();
});

it.each(['012345', '012 345'])(
  'keeps the leading zero of the code %j',
  input => {
    expect(parseOneTimeCode(input)).toBe('012345');
  },
);

it.each(['12345', '1234567', '12345a'])('rejects the code %j', input => {
  expect(parseOneTimeCode(input)).toBeNull();
});
