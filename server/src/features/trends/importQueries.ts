import type { Database } from '../../db/pool.js';
import type { TrendMetric } from './schemas.js';

export interface MonthlyFigure {
  month: string;
  model: string;
  metric: TrendMetric;
  value: number;
}

function toColumns(figures: MonthlyFigure[]) {
  return [
    figures.map(({ metric }) => metric),
    figures.map(({ month }) => `${month}-01`),
  ];
}

/** Deletes earlier imports of every month and metric in `figures`, and returns the source of each. */
export async function deleteImportedMonths(
  transaction: Database,
  figures: MonthlyFigure[],
): Promise<string[]> {
  const { rows } = await transaction.query<{ source: string }>(
    `DELETE FROM trend_imports
     WHERE (metric, start_date) IN (SELECT * FROM unnest($1::trend_metric[], $2::date[]))
     RETURNING source`,
    toColumns(figures),
  );
  return rows.map(({ source }) => source);
}

export async function insertImportedMonths(
  transaction: Database,
  figures: MonthlyFigure[],
  source: string,
  importedAt: Date,
): Promise<void> {
  await transaction.query(
    `WITH figures AS (
       SELECT * FROM unnest($1::trend_metric[], $2::date[], $3::text[], $4::bigint[])
         AS columns (metric, start_date, model, value)
     ), inserted_months AS (
       INSERT INTO trend_imports (metric, start_date, source, imported_at)
       SELECT DISTINCT metric, start_date, $5::text, $6::timestamptz FROM figures
     )
     INSERT INTO trend_import_values (metric, start_date, model, value) SELECT * FROM figures`,
    [
      ...toColumns(figures),
      figures.map(({ model }) => model),
      figures.map(({ value }) => value),
      source,
      importedAt,
    ],
  );
}

/** Returns the number of deleted pairs of month and metric. */
export async function deleteImportsBySource(
  database: Database,
  source: string,
): Promise<number> {
  const { rowCount } = await database.query(
    'DELETE FROM trend_imports WHERE source = $1',
    [source],
  );
  return rowCount ?? 0;
}
