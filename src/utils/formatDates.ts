import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/ko';
import utc from 'dayjs/plugin/utc';
import type { Language } from '../locales';

dayjs.extend(utc);

const KOREA_OFFSET_HOURS = 9;

const DATE_PATTERNS = {
  date: { en: 'D MMM YYYY', ko: 'YYYY년 M월 D일' },
  day: { en: 'ddd D MMM', ko: 'M월 D일 (ddd)' },
  dayTime: { en: 'ddd D MMM, HH:mm', ko: 'M월 D일 (ddd) HH:mm' },
  time: { en: 'HH:mm', ko: 'HH:mm' },
  weekday: { en: 'ddd', ko: 'ddd' },
  dayOfMonth: { en: 'D', ko: 'D' },
  month: { en: 'MMMM YYYY', ko: 'YYYY년 M월' },
  monthName: { en: 'MMMM', ko: 'M월' },
  monthShort: { en: 'MMM', ko: 'M월' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/**
 * Returns the Korean wall-clock time of an ISO instant, a YYYY-MM-DD date or a YYYY-MM month.
 * Uses a fixed offset because dayjs's time zone plugin is wrong on Hermes.
 */
export function toKoreaTime(value: string): Dayjs {
  return value.includes('T')
    ? dayjs.utc(value).add(KOREA_OFFSET_HOURS, 'hour')
    : dayjs.utc(value);
}

export function formatDate(
  value: string,
  style: DateStyle,
  language: Language,
): string {
  return toKoreaTime(value)
    .locale(language)
    .format(DATE_PATTERNS[style][language]);
}

/** Minutes and seconds: 29:05. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
