import { stringify } from 'csv-stringify/sync';
import { ApiError } from '../../http/errors.js';
import type { CarRow } from './csvFiles.js';
import { predictBasePrice } from './estimator.js';
import type { PriceModel } from './priceModel.js';

const ESTIMATE_COLUMN = 'estimate_krw';

/** Returns the rows in their order with estimate_krw, which is empty, with a warning, outside the catalog. */
export function predictRows(
  priceModel: PriceModel,
  rows: CarRow[],
): { csv: string; warnings: string[] } {
  const warnings: string[] = [];
  function predictCell({ car, lineNumber }: CarRow): string {
    try {
      return String(predictBasePrice(priceModel, car));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      warnings.push(
        `Line ${lineNumber}: ${ESTIMATE_COLUMN} left empty. ${error.message}`,
      );
      return '';
    }
  }

  // The estimates of an earlier run are replaced.
  const columns = (rows[0]?.source.columnNames ?? [])
    .map((name, index) => ({ name, index }))
    .filter(({ name }) => name !== ESTIMATE_COLUMN);
  const header = [...columns.map(({ name }) => name), ESTIMATE_COLUMN];
  const records = rows.map(row => [
    ...columns.map(({ index }) => row.source.cells[index] ?? ''),
    predictCell(row),
  ]);
  return { csv: stringify([header, ...records], { eof: false }), warnings };
}
