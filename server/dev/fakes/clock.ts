import type { Clock } from '../../src/time/clock.js';

export interface AdjustableClock extends Clock {
  advance(durationMs: number): void;
  reset(): void;
}

/** A clock that reports `getBaseTime()` plus an adjustable offset. */
export function createAdjustableClock(
  getBaseTime: () => number,
): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(getBaseTime() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
