import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { sumBy } from './statistics.js';

/** One non-zero regressor. Terms with the same `key` share a coefficient and must have the same `penalty`. */
export interface Term {
  key: string;
  value: number;
  /** Ridge penalty: about the number of rows that it takes to move the coefficient halfway from zero. */
  penalty: number;
}

export type GetCoefficient = (key: string) => number;

interface SparseRow {
  /** Ascending. */
  columns: number[];
  values: number[];
  target: number;
  weight: number;
}

/** A row whose residual exceeds this threshold is down-weighted in proportion. */
const HUBER_THRESHOLD = 0.04;
const REWEIGHTING_COUNT = 5;

function solveWeightedRidge(rows: SparseRow[], penalties: number[]): number[] {
  const size = penalties.length;
  // The matrix is symmetric, so only its lower triangle is accumulated.
  const gram = new Float64Array(size * size);
  const moments = new Float64Array(size);
  for (const { columns, values, target, weight } of rows) {
    for (let left = 0; left < columns.length; left++) {
      const weightedValue = weight * values[left]!;
      const offset = columns[left]! * size;
      moments[columns[left]!]! += weightedValue * target;
      for (let right = 0; right <= left; right++) {
        gram[offset + columns[right]!]! += weightedValue * values[right]!;
      }
    }
  }
  const matrix = Matrix.diag(penalties);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column <= row; column++) {
      const value = matrix.get(row, column) + gram[row * size + column]!;
      matrix.set(row, column, value).set(column, row, value);
    }
  }
  return new CholeskyDecomposition(matrix)
    .solve(Matrix.columnVector([...moments]))
    .to1DArray();
}

/** Ridge regression with Huber loss, by iteratively reweighted least squares. An unseen key has coefficient 0. */
export function fitRobustRidge<Item>(
  items: Item[],
  getTerms: (item: Item) => Term[],
  getTarget: (item: Item) => number,
): GetCoefficient {
  const columnByKey = new Map<string, number>();
  const penalties: number[] = [];
  function getColumn({ key, penalty }: Term): number {
    let column = columnByKey.get(key);
    if (column === undefined) {
      column = penalties.push(penalty) - 1;
      columnByKey.set(key, column);
    }
    return column;
  }

  const rows = items.map(item => {
    const entries = getTerms(item)
      .filter(({ value }) => value !== 0)
      .map(term => ({ column: getColumn(term), value: term.value }))
      .sort((left, right) => left.column - right.column);
    return {
      columns: entries.map(({ column }) => column),
      values: entries.map(({ value }) => value),
      target: getTarget(item),
      weight: 1,
    };
  });

  let solution = solveWeightedRidge(rows, penalties);
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration++) {
    for (const row of rows) {
      const prediction = sumBy(
        row.columns,
        (column, index) => solution[column]! * row.values[index]!,
      );
      row.weight = Math.min(
        1,
        HUBER_THRESHOLD / Math.abs(row.target - prediction),
      );
    }
    solution = solveWeightedRidge(rows, penalties);
  }
  return key => solution[columnByKey.get(key) ?? -1] ?? 0;
}
