import { expect, test } from 'vitest';
import { parseMileage } from './mileage.js';

test.each(['45000', '45,000', '45000 km', ' 45 000KM ', '４５，０００㎞'])(
  'parses %j as 45000',
  input => {
    expect(parseMileage(input)).toBe(45_000);
  },
);

test.each([0, 500_000])('accepts the range limit %i', mileageKm => {
  expect(parseMileage(String(mileageKm))).toBe(mileageKm);
});

test.each(['-1', '4.5', '4,5', '45.000', '1e3', '500001', '9999999', 'km', ''])(
  'rejects %j',
  input => {
    expect(parseMileage(input)).toBeNull();
  },
);
