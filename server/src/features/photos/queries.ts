import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';

export async function insertPhoto(
  database: Database,
  uploaderId: string,
  createdAt: Date,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    'INSERT INTO photos (uploader_id, created_at) VALUES ($1, $2) RETURNING id',
    [uploaderId, createdAt],
  );
  return getSingleRow(result).id;
}

export async function isPhotoUploader(
  database: Database,
  photoId: string,
  userId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `SELECT FROM photos WHERE id = $1 AND uploader_id = $2 AND state <> 'discarded'`,
    [photoId, userId],
  );
  return rowCount === 1;
}

/** Returns the number of photos that changed state. */
export async function markPhotosAttached(
  database: Database,
  uploaderId: string,
  photoIds: string[],
): Promise<number> {
  const { rowCount } = await database.query(
    `UPDATE photos SET state = 'attached'
     WHERE id = ANY ($2) AND uploader_id = $1 AND state = 'uploaded'`,
    [uploaderId, photoIds],
  );
  return rowCount ?? 0;
}

export async function markPhotosDiscarded(
  database: Database,
  photoIds: string[],
): Promise<void> {
  await database.query(
    `UPDATE photos SET state = 'discarded' WHERE id = ANY ($1)`,
    [photoIds],
  );
}

export async function markUserPhotosDiscarded(
  database: Database,
  uploaderId: string,
): Promise<void> {
  await database.query(
    `UPDATE photos SET state = 'discarded' WHERE uploader_id = $1`,
    [uploaderId],
  );
}

export async function markUnattachedPhotosDiscarded(
  database: Database,
  createdBefore: Date,
): Promise<void> {
  await database.query(
    `UPDATE photos SET state = 'discarded' WHERE state = 'uploaded' AND created_at <= $1`,
    [createdBefore],
  );
}

export async function listDiscardedPhotoIds(
  database: Database,
  limit: number,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM photos WHERE state = 'discarded' ORDER BY created_at LIMIT $1`,
    [limit],
  );
  return rows.map(row => row.id);
}

export async function deletePhotoRow(
  database: Database,
  photoId: string,
): Promise<void> {
  await database.query('DELETE FROM photos WHERE id = $1', [photoId]);
}
