import type { Database } from '../../db/pool.js';
import type { LocalizedText } from '../../localization.js';
import type { Tip } from './schemas.js';

export interface TipRow extends Omit<Tip, 'blocks' | 'readingMinutes'> {
  body: LocalizedText;
}

export async function selectTips(
  database: Database,
  limit: number,
): Promise<TipRow[]> {
  const { rows } = await database.query<TipRow>(
    `SELECT slug, topic, cover, action, published_at AS "publishedAt",
       json_build_object('en', title_en, 'ko', title_ko) AS title,
       json_build_object('en', summary_en, 'ko', summary_ko) AS summary,
       json_build_object('en', body_en, 'ko', body_ko) AS body
     FROM tips ORDER BY id DESC LIMIT $1`,
    [limit],
  );
  return rows;
}

/** An existing slug keeps its position in the list and its publication time. */
export async function upsertTip(
  database: Database,
  { title, summary, body, ...tip }: TipRow,
): Promise<void> {
  await database.query(
    `INSERT INTO tips (slug, topic, cover, action, published_at,
       title_en, title_ko, summary_en, summary_ko, body_en, body_ko)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (slug) DO UPDATE SET topic = $2, cover = $3, action = $4,
       title_en = $6, title_ko = $7, summary_en = $8, summary_ko = $9, body_en = $10, body_ko = $11`,
    [
      tip.slug,
      tip.topic,
      tip.cover,
      tip.action,
      tip.publishedAt,
      ...[title, summary, body].flatMap(({ en, ko }) => [en, ko]),
    ],
  );
}

/** Returns whether the tip existed. */
export async function deleteTip(
  database: Database,
  slug: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM tips WHERE slug = $1',
    [slug],
  );
  return rowCount === 1;
}
