import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { CsvError, parse } from 'csv-parse/sync';
import { CsvLineError, CsvRow } from './csvRow.js';

export const MAXIMUM_CSV_BYTES = 50_000_000;
const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LINE_COUNT = 20;
const MAXIMUM_REPORTED_ERRORS = 10;

export interface CsvFormat<Column extends string, Item> {
  /** In snake_case. Headers match in any order, case and spacing; other columns are ignored. */
  requiredColumns: readonly Column[];
  optionalColumns?: readonly Column[];
  parseRow(row: CsvRow<Column>): Item;
}

interface Header {
  lineNumber: number;
  delimiter: string;
  columnNames: string[];
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const lineIndex = bytes
      .toString('latin1')
      .split(/\r\n?|\n/)
      .findIndex(line => !isUtf8(Buffer.from(line, 'latin1')));
    throw new CsvLineError(
      lineIndex + 1,
      'the text is not UTF-8. Save the file as "CSV UTF-8".',
    );
  }
}

function toColumnName(cell: string): string {
  return cell
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** The header is the line and delimiter that give the most required columns, which skips title rows. */
function findHeader(text: string, requiredColumns: readonly string[]): Header {
  const candidates = text
    .split('\n', HEADER_SEARCH_LINE_COUNT)
    .flatMap((line, lineIndex) =>
      DELIMITERS.map(delimiter => {
        const columnNames = splitHeaderLine(line, delimiter);
        const missingColumns = requiredColumns.filter(
          column => !columnNames.includes(column),
        );
        return {
          lineNumber: lineIndex + 1,
          delimiter,
          columnNames,
          missingColumns,
        };
      }),
    );
  const header = candidates.reduce((best, candidate) =>
    candidate.missingColumns.length < best.missingColumns.length
      ? candidate
      : best,
  );
  if (header.missingColumns.length > 0) {
    throw new CsvLineError(
      header.lineNumber,
      `missing column ${header.missingColumns.join(', ')}. The header needs ${requiredColumns.join(', ')}, separated by commas, semicolons or tabs.`,
    );
  }
  return header;
}

function splitHeaderLine(line: string, delimiter: string): string[] {
  const [cells = []] = parse(line, {
    delimiter,
    relax_quotes: true,
    skip_records_with_error: true,
  });
  return cells.map(toColumnName);
}

function parseRecords(text: string, header: Header) {
  const records: Array<{ lineNumber: number; cells: string[] }> = [];
  let lineNumber = header.lineNumber + 1;
  try {
    parse(text.split('\n').slice(header.lineNumber).join('\n'), {
      delimiter: header.delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record(cells, { lines }) {
        records.push({ lineNumber, cells: cells.map(cell => cell.trim()) });
        lineNumber = header.lineNumber + lines + 1;
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new CsvLineError(
          lineNumber,
          `a quoted cell is malformed (${error.code})`,
        )
      : error;
  }
  return records.filter(({ cells }) => cells.some(cell => cell !== ''));
}

function getColumnIndexes<Column extends string>(
  header: Header,
  columns: Column[],
) {
  return columns.map(column => {
    const index = header.columnNames.indexOf(column);
    if (index !== header.columnNames.lastIndexOf(column)) {
      throw new CsvLineError(
        header.lineNumber,
        `column ${column} appears twice`,
      );
    }
    return { column, index };
  });
}

/** Returns every row, or throws one error that lists the first invalid lines. */
export function parseCsv<Column extends string, Item>(
  bytes: Buffer,
  { requiredColumns, optionalColumns = [], parseRow }: CsvFormat<Column, Item>,
): Item[] {
  const text = decodeText(bytes).normalize('NFC').replace(/\r\n?/g, '\n');
  const header = findHeader(text, requiredColumns);
  const columnIndexes = getColumnIndexes(header, [
    ...requiredColumns,
    ...optionalColumns,
  ]);
  const columnCount = header.columnNames.findLastIndex(name => name !== '') + 1;
  const columnNames = header.columnNames.slice(0, columnCount);

  const items: Item[] = [];
  const errorMessages: string[] = [];
  for (const { lineNumber, cells } of parseRecords(text, header)) {
    const row = new CsvRow(
      lineNumber,
      new Map(
        columnIndexes.map(({ column, index }) => [column, cells[index] ?? '']),
      ),
      { columnNames, cells },
    );
    try {
      // An unquoted 5,241 would otherwise be read as 5.
      if (cells.slice(columnCount).some(cell => cell !== '')) {
        throw row.createError(
          `more cells than the header's ${columnCount}. Quote a value that contains the delimiter.`,
        );
      }
      items.push(parseRow(row));
    } catch (error) {
      if (!(error instanceof CsvLineError)) {
        throw error;
      }
      if (errorMessages.push(error.message) === MAXIMUM_REPORTED_ERRORS) {
        break;
      }
    }
  }
  if (errorMessages.length > 0) {
    throw new Error(errorMessages.join('\n'));
  }
  if (items.length === 0) {
    throw new CsvLineError(header.lineNumber, 'no data rows follow the header');
  }
  return items;
}

export async function readCsvFile<Column extends string, Item>(
  filePath: string,
  format: CsvFormat<Column, Item>,
): Promise<Item[]> {
  const fileStatus = await stat(filePath);
  if (fileStatus.isDirectory()) {
    throw new Error(`${filePath} is a directory, not a CSV file`);
  }
  if (fileStatus.size > MAXIMUM_CSV_BYTES) {
    throw new Error(
      `${filePath} has ${fileStatus.size} bytes; the limit is ${MAXIMUM_CSV_BYTES}`,
    );
  }
  return parseCsv(await readFile(filePath), format);
}
