import type { Database } from '../../db/pool.js';
import type { Preferences } from './schemas.js';

export async function selectPreferences(
  database: Database,
  userId: string,
): Promise<Preferences | null> {
  const { rows } = await database.query<Preferences>(
    'SELECT budget_krw AS "budgetKrw", hashtags FROM buyer_preferences WHERE user_id = $1',
    [userId],
  );
  return rows[0] ?? null;
}

export async function upsertPreferences(
  database: Database,
  userId: string,
  { budgetKrw, hashtags }: Preferences,
): Promise<void> {
  await database.query(
    `INSERT INTO buyer_preferences (user_id, budget_krw, hashtags) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET budget_krw = $2, hashtags = $3`,
    [userId, budgetKrw, hashtags],
  );
}

export async function upsertRecentView(
  database: Database,
  userId: string,
  listingId: string,
  maximumCount: number,
): Promise<void> {
  await database.query(
    `INSERT INTO recent_views (user_id, listing_ids) VALUES ($1, ARRAY[$2::uuid])
     ON CONFLICT (user_id) DO UPDATE
       SET listing_ids = (array_prepend($2, array_remove(recent_views.listing_ids, $2)))[1:$3]`,
    [userId, listingId, maximumCount],
  );
}

export async function deleteRecentViews(
  database: Database,
  userId: string,
): Promise<void> {
  await database.query('DELETE FROM recent_views WHERE user_id = $1', [userId]);
}
