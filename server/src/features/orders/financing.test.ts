import { expect, it } from 'vitest';
import { parseEnvironment } from '../../config.js';
import { computeInstalment, getDepositRange } from './financing.js';
import { checkoutEnvironmentSchema } from './settings.js';

const accountVariables = {
  TRANSFER_BANK: 'Bank|은행',
  TRANSFER_ACCOUNT_NUMBER: '000-000-0000',
  TRANSFER_ACCOUNT_HOLDER: 'Holder',
};

function parseSettings(variables = {}) {
  return parseEnvironment(checkoutEnvironmentSchema, {
    ...accountVariables,
    ...variables,
  });
}

it('divides the principal evenly at 0% APR', () => {
  expect(computeInstalment(18_000_000, 36, 0)).toMatchObject({
    monthlyKrw: 500_000,
    totalInterestKrw: 0,
  });
});

it('reports no interest at 0% APR when the principal does not divide evenly', () => {
  expect(computeInstalment(20_000_000, 36, 0).totalInterestKrw).toBe(0);
});

it('rounds the minimum deposit up to the won', () => {
  expect(getDepositRange(20_000_001).minimumKrw).toBe(2_000_001);
});

it('requires the transfer account', () => {
  expect(() => parseEnvironment(checkoutEnvironmentSchema, {})).toThrow(
    'TRANSFER_ACCOUNT_NUMBER is not set',
  );
});

it('has no affiliated card by default', () => {
  expect(parseSettings().cards).toEqual([]);
});

it('reads one rate per term', () => {
  const { rates } = parseSettings({ INSTALMENT_APRS: '0, 1.9, 2, 3, 4' });
  expect(rates.slice(0, 2)).toEqual([
    { termMonths: 12, aprPct: 0 },
    { termMonths: 24, aprPct: 1.9 },
  ]);
});

it.each([
  ['INSTALMENT_APRS', '5,6'],
  ['INSTALMENT_APRS', '5,,6,7,8'],
  ['INSTALMENT_APRS', '5,5,6,7,21'],
  ['AFFILIATED_CARDS', 'code|Name'],
  ['TRANSFER_BANK', 'Bank'],
])('names %s when its value is %j', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(name);
});
