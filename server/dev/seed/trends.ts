import { createHash } from 'node:crypto';
import type { Context } from '../../src/context.js';
import { getSingleRow } from '../../src/db/results.js';
import { rebuildRollups } from '../../src/features/trends/eventService.js';
import { DAY_MS } from '../../src/time/clock.js';
import {
  addDays,
  addMonths,
  getKoreaDate,
  getKoreaInstant,
  getKoreaMonth,
} from '../../src/time/koreaTime.js';

const MONTH_COUNT = 24;
/** Marks the generated views, so that a restart finds where the last run ended. */
const SEED_LISTING_ID = '00000000-0000-0000-0000-000000000000';

interface ModelProfile {
  model: string;
  dailyViews: number;
  dailySales: number;
  /** The calendar month (1 to 12) of the highest demand. */
  peakMonth: number;
  seasonalAmplitude: number;
}

const MODEL_PROFILES: ModelProfile[] = (
  [
    ['Grandeur', 21, 2.5, 1, 0.12],
    ['Avante', 16, 2.5, 3, 0.22],
    ['G80', 17, 1.6, 12, 0.18],
    ['Santa Fe', 15, 1.8, 7, 0.25],
    ['Palisade', 14, 1.4, 6, 0.28],
    ['Sonata', 11, 1.6, 4, 0.1],
    ['Tucson', 11, 1.4, 9, 0.18],
    ['GV80', 11, 0.9, 11, 0.2],
    ['GV70', 9, 0.9, 5, 0.15],
    ['Casper', 8, 1.2, 2, 0.3],
    ['Kona', 6, 0.8, 3, 0.2],
    ['Ioniq 5', 6, 0.6, 8, 0.35],
    ['G90', 4, 0.3, 12, 0.3],
    ['G70', 4, 0.4, 5, 0.2],
    ['Venue', 2, 0.4, 3, 0.25],
    ['Ioniq 6', 2, 0.2, 8, 0.35],
    ['GV60', 1.5, 0.1, 7, 0.3],
    ['Nexo', 0.6, 0.05, 5, 0.2],
  ] as const
).map(([model, dailyViews, dailySales, peakMonth, seasonalAmplitude]) => ({
  model,
  dailyViews,
  dailySales,
  peakMonth,
  seasonalAmplitude,
}));

/** Demand for used cars from January to December: highest in spring, lowest in late autumn. */
const MARKET_SEASONALITY = [
  0.98, 0.97, 1.14, 1.09, 1.04, 1, 1.05, 1.01, 0.95, 0.96, 0.91, 0.9,
];
const YEARLY_GROWTH = 1.15;

/** Returns a number in [0, 1) that depends only on `key`, so every run generates the same history. */
function getNoise(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

function getMonthlyFactor(
  profile: ModelProfile,
  month: string,
  yearsElapsed: number,
): number {
  const monthNumber = Number(month.slice(5));
  const phase = (2 * Math.PI * (monthNumber - profile.peakMonth)) / 12;
  return (
    (MARKET_SEASONALITY[monthNumber - 1] ?? 1) *
    (1 + profile.seasonalAmplitude * Math.cos(phase)) *
    (0.88 + 0.24 * getNoise(`${profile.model} ${month}`)) *
    YEARLY_GROWTH ** yearsElapsed
  );
}

function generateDailyCounts(
  firstMonth: string,
  firstDate: string,
  lastDate: string,
) {
  const dailyCounts = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    const month = date.slice(0, 7);
    const yearsElapsed =
      (Date.parse(month) - Date.parse(firstMonth)) / (365 * DAY_MS);
    const dayStart = getKoreaInstant(date).toISOString();
    for (const profile of MODEL_PROFILES) {
      const factor = getMonthlyFactor(profile, month, yearsElapsed);
      // Adding noise before the floor keeps the mean of a rate below 1.
      const noise = getNoise(`${profile.model} ${date}`);
      dailyCounts.push({
        model: profile.model,
        day_start: dayStart,
        view_count: Math.floor(profile.dailyViews * factor + noise),
        sale_count: Math.floor(profile.dailySales * factor + noise),
      });
    }
  }
  return dailyCounts;
}

/** Generates events from the end of the last run, or from 24 months ago, up to now, and rolls them up. */
export async function seedTrends(context: Context): Promise<void> {
  const now = context.clock.now();
  const firstMonth = addMonths(getKoreaMonth(now), 1 - MONTH_COUNT);
  const { seededUntil } = getSingleRow(
    await context.pool.query<{ seededUntil: Date }>(
      'SELECT greatest(max(occurred_at), $2) AS "seededUntil" FROM trend_views WHERE listing_id = $1',
      [SEED_LISTING_ID, getKoreaInstant(`${firstMonth}-01`)],
    ),
  );
  const dailyCounts = generateDailyCounts(
    firstMonth,
    getKoreaDate(seededUntil),
    getKoreaDate(now),
  );
  // A day's events are spread evenly over it. A sale's id is derived, so a repeated one is skipped.
  await context.pool.query(
    `WITH daily_counts AS (
       SELECT * FROM json_to_recordset($1) AS (model text, day_start timestamptz, view_count integer, sale_count integer)
     ), views AS (
       SELECT model, day_start + make_interval(secs => 86400 * (index * 2 - 1) / (view_count * 2)) AS occurred_at
       FROM daily_counts, generate_series(1, view_count) AS index
     ), sales AS (
       SELECT model, day_start + make_interval(secs => 86400 * (index * 2 - 1) / (sale_count * 2)) AS occurred_at
       FROM daily_counts, generate_series(1, sale_count) AS index
     ), inserted_views AS (
       INSERT INTO trend_views (listing_id, model, occurred_at)
       SELECT $2, model, occurred_at FROM views WHERE occurred_at > $3 AND occurred_at <= $4
     )
     INSERT INTO trend_transactions (kind, id, model, occurred_at)
     SELECT 'order', md5(model || extract(epoch FROM occurred_at))::uuid, model, occurred_at
     FROM sales WHERE occurred_at > $3 AND occurred_at <= $4
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(dailyCounts), SEED_LISTING_ID, seededUntil, now],
  );
  await rebuildRollups(context);
}
