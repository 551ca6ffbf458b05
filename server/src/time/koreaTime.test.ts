import { expect, it } from 'vitest';
import {
  addDays,
  addMonths,
  getKoreaDate,
  getKoreaInstant,
} from './koreaTime.js';

it('starts the Korean day at 15:00 UTC', () => {
  expect(getKoreaDate(new Date('2026-12-31T14:59:59Z'))).toBe('2026-12-31');
  expect(getKoreaDate(new Date('2026-12-31T15:00:00Z'))).toBe('2027-01-01');
});

it('converts a Korean hour to an instant', () => {
  expect(getKoreaInstant('2027-01-11', 10).toISOString()).toBe(
    '2027-01-11T01:00:00.000Z',
  );
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('subtracts months across a year boundary', () => {
  expect(addMonths('2027-01', -13)).toBe('2025-12');
});
