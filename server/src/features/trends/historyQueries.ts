import type { Database } from '../../db/pool.js';
import type { TrendMetric } from './schemas.js';

export interface MonthlyRow {
  month: string;
  source: string | null;
  importedAt: Date | null;
  valuesByModel: Record<string, number>;
}

/** Returns the months up to `lastMonth`, oldest first. An imported month replaces the rollups of that month. */
export async function selectMonthlyValues(
  database: Database,
  metric: TrendMetric,
  lastMonth: string,
): Promise<MonthlyRow[]> {
  const { rows } = await database.query<MonthlyRow>({
    name: 'selectMonthlyValues',
    text: `
      SELECT to_char(start_date, 'YYYY-MM') AS month, source, imported_at AS "importedAt",
             json_object_agg(model, value) AS "valuesByModel"
      FROM (
        SELECT start_date, source, imported_at, model, value
        FROM trend_imports JOIN trend_import_values USING (metric, start_date)
        WHERE metric = $1
        UNION ALL
        SELECT start_date, NULL, NULL, model, value
        FROM trend_rollups
        WHERE metric = $1 AND period = 'month'
          AND start_date NOT IN (SELECT start_date FROM trend_imports WHERE metric = $1)
      ) AS figures
      WHERE start_date <= $2
      GROUP BY start_date, source, imported_at
      ORDER BY start_date`,
    values: [metric, `${lastMonth}-01`],
  });
  return rows;
}

/** Returns the values by model of the first `dayCount` days of `month`. */
export async function selectFirstDaysValues(
  database: Database,
  metric: TrendMetric,
  month: string,
  dayCount: number,
): Promise<Map<string, number>> {
  const { rows } = await database.query<{ model: string; value: number }>({
    name: 'selectFirstDaysValues',
    text: `
      SELECT model, sum(value)::bigint AS value
      FROM trend_rollups
      WHERE metric = $1 AND period = 'day' AND start_date >= $2 AND start_date < $2::date + $3::integer
      GROUP BY model`,
    values: [metric, `${month}-01`, dayCount],
  });
  return new Map(rows.map(({ model, value }) => [model, value]));
}
