import {
  addDays,
  getKoreaDate,
  getKoreaInstant,
} from '../../time/koreaTime.js';
import {
  BOOKABLE_DAY_COUNT,
  FIRST_SLOT_HOUR,
  LAST_SLOT_HOUR,
} from './limits.js';

const SLOT_HOURS = Array.from(
  { length: LAST_SLOT_HOUR - FIRST_SLOT_HOUR + 1 },
  (_, index) => FIRST_SLOT_HOUR + index,
);

/** Returns the slots of each bookable day in Korea, starting tomorrow. */
export function listBookableDays(now: Date) {
  return Array.from({ length: BOOKABLE_DAY_COUNT }, (_, index) => {
    const date = addDays(getKoreaDate(now), index + 1);
    return {
      date,
      slotStarts: SLOT_HOURS.map(hour => getKoreaInstant(date, hour)),
    };
  });
}

export function isBookableSlot(slotStart: Date, now: Date): boolean {
  return listBookableDays(now)
    .flatMap(day => day.slotStarts)
    .some(start => start.getTime() === slotStart.getTime());
}
