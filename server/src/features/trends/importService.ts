import type { Context } from '../../context.js';
import { readCsvFile } from '../../csv/readCsv.js';
import {
  acquireTransactionLock,
  runInTransaction,
} from '../../db/transaction.js';
import { getKoreaMonth } from '../../time/koreaTime.js';
import { findModel, getCatalog } from '../pricing/service.js';
import { clearHistoryCache } from './historyService.js';
import {
  deleteImportedMonths,
  deleteImportsBySource,
  insertImportedMonths,
  type MonthlyFigure,
} from './importQueries.js';
import { FIRST_MONTH, trendMetricSchema } from './schemas.js';

const MAXIMUM_MONTHLY_VALUE = 1_000_000_000;

async function readMonthlyFigures(
  context: Context,
  filePath: string,
): Promise<MonthlyFigure[]> {
  const catalog = await getCatalog(context);
  const currentMonth = getKoreaMonth(context.clock.now());
  const lineNumbersByKey = new Map<string, number>();

  return readCsvFile(filePath, {
    requiredColumns: ['month', 'model', 'metric', 'value'],
    parseRow(row) {
      const month = row.getMonth('month');
      if (month < FIRST_MONTH || month > currentMonth) {
        throw row.createError(
          `month ${month} is not from ${FIRST_MONTH} to ${currentMonth}`,
        );
      }
      const { model } = row.getParsed(
        'model',
        cell => findModel(catalog, cell),
        'a known model',
      );
      const metric = row.getChoice('metric', trendMetricSchema.options);
      const value = row.getInteger('value', 0, MAXIMUM_MONTHLY_VALUE);

      const key = `${model} ${metric} for ${month}`;
      if (lineNumbersByKey.has(key)) {
        throw row.createError(
          `${key} is already on line ${lineNumbersByKey.get(key)}`,
        );
      }
      lineNumbersByKey.set(key, row.lineNumber);
      return { month, model, metric, value };
    },
  });
}

/** Replaces every month and metric that the file contains, or changes nothing. */
export async function importTrends(
  context: Context,
  filePath: string,
  source: string,
) {
  const figures = await readMonthlyFigures(context, filePath);
  const replacedSources = await runInTransaction(
    context.pool,
    async transaction => {
      await acquireTransactionLock(transaction, 'trend-import');
      const sources = await deleteImportedMonths(transaction, figures);
      await insertImportedMonths(
        transaction,
        figures,
        source,
        context.clock.now(),
      );
      return sources;
    },
  );
  clearHistoryCache(context);
  return {
    figureCount: figures.length,
    months: [...new Set(figures.map(({ month }) => month))].sort(),
    replacedSources: [...new Set(replacedSources)],
  };
}

/** The marketplace's own counts show again for these months. Returns the number of removed months. */
export async function removeImportedTrends(
  context: Context,
  source: string,
): Promise<number> {
  const monthCount = await deleteImportsBySource(context.pool, source);
  if (monthCount === 0) {
    throw new Error(`No imported month has the source "${source}"`);
  }
  clearHistoryCache(context);
  return monthCount;
}
