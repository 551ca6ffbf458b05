import type { TrendComparisonStatus } from './schemas.js';

/** Values by model. A model that is absent has the value 0. */
export type ModelValues = ReadonlyMap<string, number>;

export interface MonthFigures {
  month: string;
  /** Null for the marketplace's own count. */
  source: string | null;
  isPartial: boolean;
  values: ModelValues;
}

/** The first `dayCount` days of the running month and of one earlier month. */
export interface DayWindow {
  dayCount: number;
  currentValues: ModelValues;
  earlierValues: ModelValues;
}

/** Everything that the trend responses of one metric are computed from. */
export interface TrendHistory {
  /** The Korean date, YYYY-MM-DD. */
  today: string;
  /** Months with data, oldest first. */
  months: ReadonlyMap<string, MonthFigures>;
  /** By earlier month. */
  dayWindows: ReadonlyMap<string, DayWindow>;
}

export type Comparison =
  | { status: Exclude<TrendComparisonStatus, 'comparable'> }
  | {
      status: 'comparable';
      dayCount: number | null;
      currentValues: ModelValues;
      earlierValues: ModelValues;
    };

export function compareMonths(
  history: TrendHistory,
  month: string,
  earlierMonth: string,
): Comparison {
  const current = history.months.get(month);
  const earlier = history.months.get(earlierMonth);
  if (!current || !earlier) {
    return { status: 'no_data' };
  }
  if (current.source !== earlier.source) {
    return { status: 'other_source' };
  }
  if (!current.isPartial && !earlier.isPartial) {
    return {
      status: 'comparable',
      dayCount: null,
      currentValues: current.values,
      earlierValues: earlier.values,
    };
  }
  // An import has no daily figures, so a partial one cannot be cut to the same days.
  const dayWindow =
    current.source === null && history.dayWindows.get(earlierMonth);
  if (!dayWindow || dayWindow.dayCount === 0) {
    return { status: 'incomplete' };
  }
  return dayWindow.earlierValues.size === 0
    ? { status: 'no_data' }
    : { status: 'comparable', ...dayWindow };
}

/** Ranks the models with a positive value. Equal values are ordered by model name. */
export function rankModels<Model extends { model: string }>(
  models: readonly Model[],
  values: ModelValues = new Map(),
) {
  return models
    .map(entry => ({ entry, value: values.get(entry.model) ?? 0 }))
    .filter(({ value }) => value > 0)
    .sort(
      (first, second) =>
        second.value - first.value ||
        (first.entry.model < second.entry.model ? -1 : 1),
    )
    .map(({ entry, value }, index) => ({ entry, value, rank: index + 1 }));
}

export function sumValues(
  models: ReadonlyArray<{ model: string }>,
  values: ModelValues = new Map(),
): number {
  return models.reduce(
    (total, { model }) => total + (values.get(model) ?? 0),
    0,
  );
}

/** Returns the relative change (0.25 is +25%), or null from a base of 0. */
export function computeChange(
  currentValue: number,
  earlierValue: number,
): number | null {
  return earlierValue === 0
    ? null
    : (currentValue - earlierValue) / earlierValue;
}
