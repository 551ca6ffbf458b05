import { addMilliseconds, DAY_MS, HOUR_MS } from './clock.js';

// Korea has no daylight saving time, so a fixed offset is exact.
const KOREA_OFFSET_MS = 9 * HOUR_MS;

/** Returns the calendar date in Korea as YYYY-MM-DD. */
export function getKoreaDate(instant: Date): string {
  return addMilliseconds(instant, KOREA_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the calendar month in Korea as YYYY-MM. */
export function getKoreaMonth(instant: Date): string {
  return getKoreaDate(instant).slice(0, 7);
}

/** Returns the instant at which `hour` starts in Korea on `date` (YYYY-MM-DD). */
export function getKoreaInstant(date: string, hour = 0): Date {
  return new Date(Date.parse(date) + hour * HOUR_MS - KOREA_OFFSET_MS);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}
