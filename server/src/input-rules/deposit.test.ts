import { expect, test } from 'vitest';
import { parseDeposit } from './deposit.js';

const range = { minimumKrw: 2_000_000, maximumKrw: 18_000_000 };

test.each([
  '2000000',
  ' 2,000,000 ',
  '₩2,000,000',
  '2,000,000원',
  '２００００００',
])('parses %j as 2,000,000 won', input => {
  expect(parseDeposit(input, range)).toBe(2_000_000);
});

test.each(['', '-2000000', '2000000.5', '20,00,000', '1999999', '18000001'])(
  'rejects %j',
  input => {
    expect(parseDeposit(input, range)).toBeNull();
  },
);
