import type { CsvRow } from '../../csv/csvRow.js';
import { readCsvFile } from '../../csv/readCsv.js';
import { createTextSchema } from '../../http/validation.js';
import { parsePlate } from '../../input-rules/plate.js';
import type { LocalizedText } from '../../localization.js';
import { getKoreaInstant } from '../../time/koreaTime.js';
import {
  inspectionResultSchema,
  ownershipStatusSchema,
  type HistoryReport,
} from './schemas.js';

export const MAXIMUM_ENTRY_COUNT = 200;
const MAXIMUM_TEXT_LENGTH = 300;
const MAXIMUM_ODOMETER_KM = 2_000_000;
const MAXIMUM_COST_KRW = 2_000_000_000;
const EARLIEST_DATE = '1950-01-01';

const REQUIRED_COLUMNS = [
  'plate',
  'report_date',
  'ownership_status',
  'record_type',
] as const;
const ENTRY_COLUMNS = [
  'date',
  'km',
  'cost_krw',
  'result',
  'description',
  'description_en',
] as const;
const RECORD_TYPES = ['maintenance', 'accident', 'inspection', 'none'] as const;

type Column = (typeof REQUIRED_COLUMNS | typeof ENTRY_COLUMNS)[number];
type Row = CsvRow<Column>;

const descriptionSchema = createTextSchema(1, MAXIMUM_TEXT_LENGTH);

function getPastDate(row: Row, column: Column, latestDate: string): string {
  const date = row.getDate(column);
  if (date < EARLIEST_DATE || date > latestDate) {
    throw row.createError(
      `${column} ${date} is outside ${EARLIEST_DATE} to ${latestDate}`,
    );
  }
  return date;
}

function getDescription(row: Row): LocalizedText {
  const getText = (column: Column) =>
    row.getParsed(
      column,
      cell => descriptionSchema.safeParse(cell.replace(/\s+/g, ' ')).data,
      `printable text of at most ${MAXIMUM_TEXT_LENGTH} characters`,
    );
  const ko = getText('description');
  return {
    ko,
    en: row.hasValue('description_en') ? getText('description_en') : ko,
  };
}

function splitParts(text: string): string[] {
  return text
    .split('|')
    .map(part => part.trim())
    .filter(part => part !== '');
}

function getParts(row: Row): LocalizedText[] {
  if (!row.hasValue('description') && !row.hasValue('description_en')) {
    return [];
  }
  const description = getDescription(row);
  const koreanParts = splitParts(description.ko);
  const englishParts = splitParts(description.en);
  if (englishParts.length !== koreanParts.length) {
    throw row.createError(
      `description has ${koreanParts.length} parts and description_en has ${englishParts.length}. Separate parts with "|".`,
    );
  }
  return koreanParts.map((ko, index) => ({
    ko,
    en: englishParts[index] ?? ko,
  }));
}

/** Throws for a repeated entry, which would double an accident's cost. */
function appendEntry<Entry>(row: Row, entries: Entry[], entry: Entry): void {
  const serializedEntry = JSON.stringify(entry);
  if (entries.some(other => JSON.stringify(other) === serializedEntry)) {
    throw row.createError('repeats an earlier record of this report');
  }
  if (entries.push(entry) > MAXIMUM_ENTRY_COUNT) {
    throw row.createError(
      `a report holds at most ${MAXIMUM_ENTRY_COUNT} records of one record_type`,
    );
  }
}

function addRecord(row: Row, report: HistoryReport, reportDate: string): void {
  const recordType = row.getChoice('record_type', RECORD_TYPES);
  if (recordType === 'none') {
    const filledColumn = ENTRY_COLUMNS.find(column => row.hasValue(column));
    if (filledColumn) {
      throw row.createError(
        `${filledColumn} must be empty when record_type is none`,
      );
    }
    return;
  }
  const date = getPastDate(row, 'date', reportDate);
  if (recordType === 'maintenance') {
    appendEntry(row, report.maintenance, {
      date,
      km: row.getInteger('km', 0, MAXIMUM_ODOMETER_KM),
      work: getDescription(row),
    });
  } else if (recordType === 'accident') {
    appendEntry(row, report.accidents, {
      date,
      costKrw: row.getInteger('cost_krw', 0, MAXIMUM_COST_KRW),
      parts: getParts(row),
    });
  } else {
    appendEntry(row, report.inspections, {
      date,
      result: row.getChoice('result', inspectionResultSchema.options),
    });
  }
}

/** Reads one record per row and returns one report per plate. `today` is the latest valid report date. */
export async function readReportFile(
  filePath: string,
  today: string,
): Promise<HistoryReport[]> {
  const reportsByPlate = new Map<
    string,
    { report: HistoryReport; lineNumber: number }
  >();

  function addRow(row: Row): void {
    const plate = row.getParsed(
      'plate',
      parsePlate,
      'a plate such as 12가3456',
    );
    const reportDate = getPastDate(row, 'report_date', today);
    const fetchedAt = getKoreaInstant(reportDate);
    const ownershipStatus = row.getChoice(
      'ownership_status',
      ownershipStatusSchema.options,
    );
    const { report, lineNumber } = reportsByPlate.get(plate) ?? {
      lineNumber: row.lineNumber,
      report: {
        plate,
        ownershipStatus,
        fetchedAt,
        maintenance: [],
        accidents: [],
        inspections: [],
      },
    };
    if (
      report.ownershipStatus !== ownershipStatus ||
      report.fetchedAt.getTime() !== fetchedAt.getTime()
    ) {
      throw row.createError(
        `report_date or ownership_status differs from line ${lineNumber}, which has the same plate`,
      );
    }
    reportsByPlate.set(plate, { report, lineNumber });
    addRecord(row, report, reportDate);
  }

  await readCsvFile(filePath, {
    requiredColumns: REQUIRED_COLUMNS,
    optionalColumns: ENTRY_COLUMNS,
    parseRow: addRow,
  });
  return [...reportsByPlate.values()].map(({ report }) => report);
}
