import {
  parseDateCell,
  parseIntegerCell,
  parseMonthCell,
  parseNumberCell,
} from './cells.js';

const MAXIMUM_QUOTED_LENGTH = 60;

export class CsvLineError extends Error {
  constructor(lineNumber: number, cause: string) {
    super(`Line ${lineNumber}: ${cause}`);
  }
}

/** One data row. Each getter throws a CsvLineError that names the line, the column and the value. */
export class CsvRow<Column extends string = string> {
  constructor(
    readonly lineNumber: number,
    private readonly cells: ReadonlyMap<Column, string>,
    /** Every column of the file in order, for a command that prints its input back. */
    readonly source: { columnNames: string[]; cells: string[] },
  ) {}

  createError(cause: string): CsvLineError {
    return new CsvLineError(this.lineNumber, cause);
  }

  /** False for an empty cell and for an optional column that the file lacks. */
  hasValue(column: Column): boolean {
    return Boolean(this.cells.get(column));
  }

  /** Returns the cell, trimmed and in NFC. */
  getText(column: Column): string {
    const text = this.cells.get(column);
    if (!text) {
      throw this.createError(`${column} is empty`);
    }
    if (text.includes('\0')) {
      throw this.createError(`${column} contains a NUL character`);
    }
    return text;
  }

  /** `parseCell` returns null or undefined for a cell that is not `expectation`, such as "a known model". */
  getParsed<Value>(
    column: Column,
    parseCell: (cell: string) => Value | null | undefined,
    expectation: string,
  ): Value {
    const text = this.getText(column);
    const value = parseCell(text);
    if (value === null || value === undefined) {
      const quotedText = JSON.stringify(text.slice(0, MAXIMUM_QUOTED_LENGTH));
      throw this.createError(`${column} ${quotedText} is not ${expectation}`);
    }
    return value;
  }

  getInteger(column: Column, minimum: number, maximum: number): number {
    return this.getParsed(
      column,
      cell => keepInRange(parseIntegerCell(cell), minimum, maximum),
      `a whole number from ${minimum} to ${maximum}`,
    );
  }

  getNumber(column: Column, minimum: number, maximum: number): number {
    return this.getParsed(
      column,
      cell => keepInRange(parseNumberCell(cell), minimum, maximum),
      `a number from ${minimum} to ${maximum}`,
    );
  }

  /** Returns YYYY-MM. */
  getMonth(column: Column): string {
    return this.getParsed(
      column,
      parseMonthCell,
      'an unambiguous month such as 2023-01',
    );
  }

  /** Returns YYYY-MM-DD. */
  getDate(column: Column): string {
    return this.getParsed(
      column,
      parseDateCell,
      'a year-first date such as 2023-01-31',
    );
  }

  /** Matches without regard to case. */
  getChoice<Choice extends string>(
    column: Column,
    choices: readonly Choice[],
  ): Choice {
    return this.getParsed(
      column,
      cell =>
        choices.find(
          choice =>
            choice.toLowerCase() === cell.normalize('NFKC').toLowerCase(),
        ),
      `one of ${choices.join(', ')}`,
    );
  }
}

function keepInRange(
  value: number | null,
  minimum: number,
  maximum: number,
): number | null {
  return value !== null && value >= minimum && value <= maximum ? value : null;
}
