import { OFFER_VALIDITY_HOURS } from '../../input-rules/inspection.js';
import { DAY_MS, HOUR_MS } from '../../time/clock.js';

export const BOOKABLE_DAY_COUNT = 14;
export const FIRST_SLOT_HOUR = 9;
export const LAST_SLOT_HOUR = 18;

/** Requests awaiting a visit per account, so that one account cannot hold every slot. */
export const MAXIMUM_PENDING_VISITS = 3;

/** The age at which an estimate can no longer be booked. */
export const ESTIMATE_VALIDITY_MS = 7 * DAY_MS;

/** The age at which a request can no longer be rescheduled, because its estimate is out of date. */
export const RESCHEDULE_WINDOW_MS = 30 * DAY_MS;

/** Time after the slot starts in which an appraiser without a connection can still submit the form. */
export const MISSED_VISIT_GRACE_MS = 12 * HOUR_MS;

export const MAXIMUM_LISTED_REQUESTS = 50;

/** Exceeds the 150 slots of today and the bookable days. */
export const MAXIMUM_LISTED_JOBS = 200;

export const OFFER_VALIDITY_MS = OFFER_VALIDITY_HOURS * HOUR_MS;

/** Time after a missed slot at which a request that has no new slot is cancelled. */
export const ABANDONMENT_MS = 14 * DAY_MS;
