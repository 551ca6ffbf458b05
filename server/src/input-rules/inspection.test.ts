import { expect, it } from 'vitest';
import { parseAmount } from './inspection.js';

it.each(['300000', '300,000', ' ₩300,000 ', '300000원', '３０００００'])(
  'parseAmount reads %j as 300000',
  input => {
    expect(parseAmount(input)).toBe(300_000);
  },
);

it.each(['', '-300000', '30.5', '30,00', '30만', '3e5'])(
  'parseAmount rejects %j',
  input => {
    expect(parseAmount(input)).toBeNull();
  },
);
