const MINIMUM_BAR_LENGTH = 3;
const STEP_MULTIPLIERS = [1, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns the length of a bar from a zero baseline. A positive value stays visible beside a dominant one. */
export function getBarLength(fraction: number, axisLength: number): number {
  'worklet';
  return fraction > 0 ? Math.max(fraction * axisLength, MINIMUM_BAR_LENGTH) : 0;
}

/** Returns `intervalCount + 1` round integer ticks, from the first that reaches `maximumValue` down to zero. */
export function getAxisTicks(
  maximumValue: number,
  intervalCount: number,
): number[] {
  const minimumStep = Math.max(maximumValue / intervalCount, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step =
    STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude).find(
      candidate => candidate >= minimumStep && Number.isInteger(candidate),
    ) ?? magnitude * 10;
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => (intervalCount - index) * step,
  );
}

/** Returns up to six round ticks that enclose the range, highest first. The lowest need not be zero. */
export function getRangeTicks(
  minimumValue: number,
  maximumValue: number,
): number[] {
  const minimumStep = Math.max((maximumValue - minimumValue) / 4, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step =
    [1, 2, 5]
      .map(multiplier => multiplier * magnitude)
      .find(candidate => candidate >= minimumStep) ?? magnitude * 10;
  const topMultiple = Math.ceil(maximumValue / step);
  return Array.from(
    { length: topMultiple - Math.floor(minimumValue / step) + 1 },
    (_, index) => (topMultiple - index) * step,
  );
}
