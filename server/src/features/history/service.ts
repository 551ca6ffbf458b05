import type { Database } from '../../db/pool.js';
import { selectHistoryReport, upsertHistoryReports } from './queries.js';
import type { HistoryReport, HistorySummary } from './schemas.js';

function sortNewestFirst<Entry extends { date: string }>(
  entries: Entry[],
): Entry[] {
  return entries.toSorted((left, right) => right.date.localeCompare(left.date));
}

/** `plate` is normalized. Null means that there is no record, not that the car has no history. */
export function findHistoryReport(
  database: Database,
  plate: string,
): Promise<HistoryReport | null> {
  return selectHistoryReport(database, plate);
}

/** Returns the number of reports stored. A report older than the plate's stored one is skipped. */
export function saveHistoryReports(
  database: Database,
  reports: HistoryReport[],
): Promise<number> {
  return upsertHistoryReports(
    database,
    reports.map(report => ({
      ...report,
      maintenance: sortNewestFirst(report.maintenance),
      accidents: sortNewestFirst(report.accidents),
      inspections: sortNewestFirst(report.inspections),
    })),
  );
}

export async function saveHistoryReport(
  database: Database,
  report: HistoryReport,
): Promise<void> {
  await saveHistoryReports(database, [report]);
}

export function summarizeHistory({
  ownershipStatus,
  maintenance,
  accidents,
  inspections,
  fetchedAt,
}: HistoryReport): HistorySummary {
  return {
    ownershipStatus,
    maintenanceCount: maintenance.length,
    lastMaintenanceDate: maintenance[0]?.date ?? null,
    accidentCount: accidents.length,
    accidentCostKrw: accidents.reduce((sum, { costKrw }) => sum + costKrw, 0),
    inspectionCount: inspections.length,
    lastInspection: inspections[0] ?? null,
    fetchedAt,
  };
}
