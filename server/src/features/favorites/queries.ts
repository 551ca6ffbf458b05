import type { Database } from '../../db/pool.js';

export async function selectFavoriteIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT listing_id AS id FROM favorites WHERE user_id = $1 ORDER BY sequence_number DESC',
    [userId],
  );
  return rows.map(row => row.id);
}

export async function insertFavorite(
  database: Database,
  userId: string,
  listingId: string,
  createdAt: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO favorites (user_id, listing_id, created_at) VALUES ($1, $2, $3)',
    [userId, listingId, createdAt],
  );
}

export async function deleteFavorite(
  database: Database,
  userId: string,
  listingId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM favorites WHERE user_id = $1 AND listing_id = $2',
    [userId, listingId],
  );
}
