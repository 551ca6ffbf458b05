import { expect, test } from 'vitest';
import { parseBusinessNumber, parseVehicleCount } from './corporate.js';

test.each([
  '123-45-67891',
  '1234567891',
  ' 123 45 67891 ',
  '１２３－４５－６７８９１',
])('accepts the business number %j', input => {
  expect(parseBusinessNumber(input)).toBe('1234567891');
});

test('accepts a business number whose check digit is 0', () => {
  expect(parseBusinessNumber('130-00-00000')).toBe('1300000000');
});

test.each([
  '123-45-67890',
  '000-00-00000',
  '123456789',
  '12345678911',
  '123-45-6789a',
  '',
])('rejects the business number %j', input => {
  expect(parseBusinessNumber(input)).toBeNull();
});

test.each([
  ['1', 1],
  ['999', 999],
  [' 12대 ', 12],
  ['１２', 12],
])('reads the vehicle count %j', (input, expected) => {
  expect(parseVehicleCount(input)).toBe(expected);
});

test.each(['0', '1000', '-1', '2.5', '1e2', ''])(
  'rejects the vehicle count %j',
  input => {
    expect(parseVehicleCount(input)).toBeNull();
  },
);
