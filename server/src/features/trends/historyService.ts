import { memoizePerPool, type Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { SECOND_MS } from '../../time/clock.js';
import {
  addDays,
  addMonths,
  getKoreaDate,
  getKoreaMonth,
} from '../../time/koreaTime.js';
import type { DayWindow, MonthFigures, TrendHistory } from './figures.js';
import {
  selectFirstDaysValues,
  selectMonthlyValues,
  type MonthlyRow,
} from './historyQueries.js';
import type { TrendMetric } from './schemas.js';

const getHistoryCache = memoizePerPool(
  () =>
    new Map<TrendMetric, { second: number; history: Promise<TrendHistory> }>(),
);

function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** Today is unfinished and the earlier month can be shorter, so both sides cover the days that both have completed. */
async function loadDayWindow(
  database: Database,
  metric: TrendMetric,
  today: string,
  earlierMonth: string,
): Promise<DayWindow> {
  const earlierMonthLastDate = addDays(`${addMonths(earlierMonth, 1)}-01`, -1);
  const dayCount = Math.min(
    getDayOfMonth(today) - 1,
    getDayOfMonth(earlierMonthLastDate),
  );
  return {
    dayCount,
    currentValues: await selectFirstDaysValues(
      database,
      metric,
      today.slice(0, 7),
      dayCount,
    ),
    earlierValues: await selectFirstDaysValues(
      database,
      metric,
      earlierMonth,
      dayCount,
    ),
  };
}

function toMonthFigures(
  { month, source, importedAt, valuesByModel }: MonthlyRow,
  now: Date,
): MonthFigures {
  return {
    month,
    source,
    // A month that was imported before it ended stays partial until it is imported again.
    isPartial: month === getKoreaMonth(importedAt ?? now),
    values: new Map(Object.entries(valuesByModel)),
  };
}

async function loadHistory(
  database: Database,
  metric: TrendMetric,
  now: Date,
): Promise<TrendHistory> {
  const today = getKoreaDate(now);
  const currentMonth = getKoreaMonth(now);
  const previousMonth = addMonths(currentMonth, -1);
  const lastYearMonth = addMonths(currentMonth, -12);
  const [rows, previousMonthWindow, lastYearWindow] = await Promise.all([
    selectMonthlyValues(database, metric, currentMonth),
    loadDayWindow(database, metric, today, previousMonth),
    loadDayWindow(database, metric, today, lastYearMonth),
  ]);
  return {
    today,
    months: new Map(rows.map(row => [row.month, toMonthFigures(row, now)])),
    dayWindows: new Map([
      [previousMonth, previousMonthWindow],
      [lastYearMonth, lastYearWindow],
    ]),
  };
}

/** Requests within one clock second share one load, so another process's writes show within a second. */
export function getTrendHistory(
  context: Context,
  metric: TrendMetric,
): Promise<TrendHistory> {
  const now = context.clock.now();
  const second = Math.floor(now.getTime() / SECOND_MS);
  const cache = getHistoryCache(context);
  const cached = cache.get(metric);
  if (cached?.second === second) {
    return cached.history;
  }
  const history = loadHistory(context.pool, metric, now);
  cache.set(metric, { second, history });
  return history;
}

export function clearHistoryCache(context: Context): void {
  getHistoryCache(context).clear();
}
