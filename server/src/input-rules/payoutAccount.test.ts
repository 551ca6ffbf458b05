import { expect, test } from 'vitest';
import { parseAccountHolder, parseAccountNumber } from './payoutAccount.js';

test.each([
  ['012-345678-01-011', '01234567801011'],
  [' 110 123 456789 ', '110123456789'],
  ['３３３３－０１－１２３４５６７', '3333011234567'],
  ['0000123', '0000123'],
])('parses account number %j as %s', (input, expected) => {
  expect(parseAccountNumber(input)).toBe(expected);
});

test.each(['', '123456', '123456789012345', '110-12E-456789', '1234.5678'])(
  'rejects account number %j',
  input => {
    expect(parseAccountNumber(input)).toBeNull();
  },
);

test.each([
  [' 김민수 ', '김민수'],
  ['김민수'.normalize('NFD'), '김민수'],
  ['㈜카치', '(주)카치'],
  ['Sean\tO’Brien', "Sean O'Brien"],
])('parses holder %j as %s', (input, expected) => {
  expect(parseAccountHolder(input)).toBe(expected);
});

test.each(['', '12345678', '=SUM(A1)', '김\u0000', '가'.repeat(41)])(
  'rejects holder %j',
  input => {
    expect(parseAccountHolder(input)).toBeNull();
  },
);
