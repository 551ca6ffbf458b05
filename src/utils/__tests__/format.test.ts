import { formatDate } from '../formatDates';
import { formatPrice, formatPriceRange } from '../formatNumbers';

it.each([
  [28_800_000, 'en', '₩28,800,000'],
  [28_800_000, 'ko', '2,880만 원'],
  [123_400_000, 'ko', '1억 2,340만 원'],
  [100_000_000, 'ko', '1억 원'],
  [547_595, 'ko', '547,595원'],
  [-300_000, 'ko', '−30만 원'],
])('formats %d won in %s as %s', (amountKrw, language, expected) => {
  expect(formatPrice(amountKrw, language)).toBe(expected);
});

it('formats an instant in Korea time', () => {
  expect(formatDate('2026-12-31T16:00:00.000Z', 'dayTime', 'en')).toBe(
    'Fri 1 Jan, 01:00',
  );
});

it('formats a month without shifting it', () => {
  expect(formatDate('2023-09', 'month', 'ko')).toBe('2023년 9월');
});

test.each([
  [24_100_000, 26_110_000, 'en', '₩24.10–26.11M'],
  [24_100_000, 26_110_000, 'ko', '2,410~2,611만 원'],
  [96_000_000, 104_000_000, 'ko', '9,600만~1억 400만 원'],
] as const)(
  'formats the range %d to %d in %s',
  (lowKrw, highKrw, language, expected) => {
    expect(formatPriceRange({ lowKrw, highKrw }, language)).toBe(expected);
  },
);
