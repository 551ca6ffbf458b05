import type { Database } from '../../db/pool.js';
import type { OfferLine } from './schemas.js';

export interface InspectionRow {
  mileageKm: number;
  notes: string;
  photoIds: string[];
  lines: OfferLine[];
  submittedAt: Date;
}

/** One statement, so a concurrent correction is seen whole or not at all. */
export async function selectInspection(
  database: Database,
  saleRequestId: string,
): Promise<InspectionRow | null> {
  const { rows } = await database.query<InspectionRow>({
    name: 'select-inspection',
    text: `SELECT mileage_km AS "mileageKm", notes, submitted_at AS "submittedAt",
                  ARRAY(SELECT photo_id FROM inspection_photos WHERE sale_request_id = $1
                        ORDER BY position) AS "photoIds",
                  ARRAY(SELECT json_build_object('reason', reason, 'detail', detail, 'amountKrw', amount_krw)
                        FROM offer_lines WHERE sale_request_id = $1 ORDER BY position) AS lines
           FROM inspections WHERE sale_request_id = $1`,
    values: [saleRequestId],
  });
  return rows[0] ?? null;
}

/** Also deletes the photo links and the lines. */
export async function deleteInspection(
  transaction: Database,
  saleRequestId: string,
): Promise<void> {
  await transaction.query(
    'DELETE FROM inspections WHERE sale_request_id = $1',
    [saleRequestId],
  );
}

export async function insertInspection(
  transaction: Database,
  saleRequestId: string,
  { mileageKm, notes, submittedAt, photoIds, lines }: InspectionRow,
): Promise<void> {
  await transaction.query(
    `WITH inspection AS (
       INSERT INTO inspections (sale_request_id, mileage_km, notes, submitted_at) VALUES ($1, $2, $3, $4)
     ), photo_links AS (
       INSERT INTO inspection_photos (sale_request_id, photo_id, position)
       SELECT $1, * FROM unnest($5::uuid[]) WITH ORDINALITY
     )
     INSERT INTO offer_lines (sale_request_id, reason, detail, amount_krw, position)
     SELECT $1, * FROM unnest($6::text[], $7::text[], $8::bigint[]) WITH ORDINALITY`,
    [
      saleRequestId,
      mileageKm,
      notes,
      submittedAt,
      photoIds,
      lines.map(line => line.reason),
      lines.map(line => line.detail),
      lines.map(line => line.amountKrw),
    ],
  );
}

export async function selectSellerPhotoIds(
  database: Database,
  sellerId: string,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT photo_id AS id FROM inspection_photos
     JOIN sale_requests ON sale_requests.id = sale_request_id WHERE user_id = $1`,
    [sellerId],
  );
  return rows.map(row => row.id);
}
