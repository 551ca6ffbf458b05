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

/** Returns the number of reports written. A stored report with a later `fetchedAt` is kept. */
export async function upsertHistoryReports(
  database: Database,
  reports: HistoryReport[],
): Promise<number> {
  const { rowCount } = await database.query(
    `INSERT INTO history_reports (plate, ownership_status, maintenance, accidents, inspections, fetched_at)
     SELECT * FROM jsonb_to_recordset($1) AS report (plate text, "ownershipStatus" text,
       maintenance jsonb, accidents jsonb, inspections jsonb, "fetchedAt" timestamptz)
     ON CONFLICT (plate) DO UPDATE SET
       ownership_status = excluded.ownership_status, maintenance = excluded.maintenance,
       accidents = excluded.accidents, inspections = excluded.inspections, fetched_at = excluded.fetched_at
     WHERE history_reports.fetched_at <= excluded.fetched_at`,
    [JSON.stringify(reports)],
  );
  return rowCount ?? 0;
}
