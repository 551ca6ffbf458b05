import { DAY_MS, MINUTE_MS } from '../../time/clock.js';

export const RESERVATION_DURATION_MS = 30 * MINUTE_MS;

/** Both maximums count an account's reservations without a deposit in this rolling window. */
export const RESERVATION_WINDOW_MS = DAY_MS;
export const MAXIMUM_RESERVATIONS_PER_CAR = 2;
export const MAXIMUM_RESERVATIONS_PER_ACCOUNT = 6;

export const MAXIMUM_CHARGE_ATTEMPTS = 10;
export const MAXIMUM_LISTED_ORDERS = 100;
