import type { Database } from '../../db/pool.js';

export interface AppraiserRow {
  id: string;
  name: string;
  phone: string;
  email: string | null;
}

export async function selectActiveAppraisers(
  database: Database,
): Promise<AppraiserRow[]> {
  const { rows } = await database.query<AppraiserRow>({
    name: 'select-active-appraisers',
    text: `SELECT id, name, phone, email FROM users
           WHERE role = 'appraiser' AND deletion_requested_at IS NULL ORDER BY created_at, id`,
  });
  return rows;
}
