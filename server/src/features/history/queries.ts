import type { Database } from '../../db/pool.js';
import type { HistoryReport } from './schemas.js';

export async function selectHistoryReport(
  database: Database,
  plate: string,
): Promise<HistoryReport | null> {
  const { rows } = await database.query<HistoryReport>({
    name: 'select-history-report',
    text: `SELECT plate, ownership_status AS "ownershipStatus", maintenance, accidents, inspections,
             fetched_at AS "fetchedAt"
           FROM history_reports WHERE plate = $1`,
    values: [plate],
  });
  return rows[0] ?? null;
}

export async function upsertHistoryReport(
  database: Database,
  report: HistoryReport,
): Promise<void> {
  await database.query(
    `INSERT INTO history_reports (plate, ownership_status, maintenance, accidents, inspections, fetched_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (plate) DO UPDATE SET
       ownership_status = $2, maintenance = $3, accidents = $4, inspections = $5, fetched_at = $6`,
    [
      report.plate,
      report.ownershipStatus,
      JSON.stringify(report.maintenance),
      JSON.stringify(report.accidents),
      JSON.stringify(report.inspections),
      report.fetchedAt,
    ],
  );
}
