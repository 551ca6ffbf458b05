import type { Database } from '../../db/pool.js';
import type { TrendMetric } from './schemas.js';

/** Adds one event on the Korean `date` to its day and its month. */
export async function incrementRollups(
  transaction: Database,
  metric: TrendMetric,
  date: string,
  model: string,
): Promise<void> {
  await transaction.query({
    name: 'incrementRollups',
    text: `
      INSERT INTO trend_rollups (metric, period, start_date, model, value)
      VALUES ($1, 'day', $2, $4, 1), ($1, 'month', $3, $4, 1)
      ON CONFLICT (metric, period, start_date, model) DO UPDATE SET value = trend_rollups.value + 1`,
    values: [metric, date, `${date.slice(0, 7)}-01`, model],
  });
}

/**
 * Adds to each rollup its difference from a count of the events, and returns the number of rollups changed.
 * An event and its increment commit together, so the difference within this statement's snapshot is exact,
 * and adding it commutes with concurrent increments. Day rows are locked before month rows, as in
 * `incrementRollups`, so the two cannot deadlock.
 */
export async function correctRollups(transaction: Database): Promise<number> {
  const { rowCount } = await transaction.query(`
    WITH events AS (
      SELECT 'views'::trend_metric AS metric, model, occurred_at FROM trend_views
      UNION ALL
      SELECT 'sales'::trend_metric, model, occurred_at FROM trend_transactions
    ), daily_counts AS (
      SELECT metric, (occurred_at AT TIME ZONE INTERVAL '+09:00')::date AS day, model, count(*) AS value
      FROM events
      GROUP BY metric, day, model
    ), differences AS (
      SELECT metric, 'day' AS period, day AS start_date, model, value FROM daily_counts
      UNION ALL
      SELECT metric, 'month', date_trunc('month', day::timestamp)::date, model, value FROM daily_counts
      UNION ALL
      SELECT metric, period, start_date, model, -value FROM trend_rollups
    )
    INSERT INTO trend_rollups (metric, period, start_date, model, value)
    SELECT metric, period, start_date, model, sum(value)
    FROM differences
    GROUP BY metric, period, start_date, model
    HAVING sum(value) <> 0
    ORDER BY period
    ON CONFLICT (metric, period, start_date, model) DO UPDATE SET value = trend_rollups.value + excluded.value`);
  return rowCount ?? 0;
}

export async function deleteEmptyRollups(transaction: Database): Promise<void> {
  await transaction.query('DELETE FROM trend_rollups WHERE value = 0');
}
