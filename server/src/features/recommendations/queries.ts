import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';
import type { Candidate, Signals } from './scoring.js';

const RECENT_COUNT_PER_MODEL = 300;
const PRICE_BAND_KRW = 5_000_000;
const CANDIDATES_PER_PRICE_BAND = 4;
const CANDIDATES_PER_HASHTAG = 10;
const MAXIMUM_SIGNAL_COUNT = 20;

/**
 * Among each model's newest available cars, the most popular of each price band and hashtag, in order of popularity.
 * Reads the tables of listings directly: through their service, every recent car would leave the database to be ranked.
 */
export async function selectCandidates(
  database: Database,
  models: string[],
  now: Date,
): Promise<Candidate[]> {
  const { rows } = await database.query<Candidate>(
    `WITH recent AS (
       SELECT newest.*, coalesce((SELECT view_count FROM listing_view_counts WHERE listing_id = id), 0) AS view_count
       FROM unnest($2::text[]) AS catalog_model, LATERAL (
         SELECT id, sequence_number, model, price_krw, hashtags, listed_at FROM listings
         WHERE model = catalog_model AND state IN ('available', 'reserved') AND (state = 'available' OR reserved_until <= $1)
         ORDER BY sequence_number DESC LIMIT ${RECENT_COUNT_PER_MODEL}
       ) AS newest
     ), available AS (
       -- Views per day. The extra week keeps a few early views from dominating.
       SELECT *, row_number() OVER (
         ORDER BY view_count / (7 + greatest(0, date_part('epoch', $1 - listed_at)) / 86400) DESC, sequence_number DESC
       ) AS rank
       FROM recent
     ), selection AS (
       SELECT rank, row_number() OVER (PARTITION BY model, price_krw / ${PRICE_BAND_KRW} ORDER BY rank)
         <= ${CANDIDATES_PER_PRICE_BAND} AS is_candidate
       FROM available
       UNION ALL
       SELECT rank, row_number() OVER (PARTITION BY hashtag ORDER BY rank) <= ${CANDIDATES_PER_HASHTAG}
       FROM available, unnest(hashtags) AS hashtag
     )
     SELECT id, model, price_krw AS "priceKrw", hashtags, view_count AS "viewCount"
     FROM available WHERE rank IN (SELECT rank FROM selection WHERE is_candidate)
     ORDER BY rank`,
    [now, models],
  );
  return rows;
}

const CAR_OBJECT = `json_build_object('id', id, 'model', model, 'priceKrw', price_krw)`;

/** Reads the tables of favorites, vehicles and listings directly, so that all signals take one round trip. */
export async function selectSignals(
  database: Database,
  userId: string,
): Promise<Signals> {
  const result = await database.query<Signals>({
    name: 'select-recommendation-signals',
    text: `SELECT budget_krw AS "budgetKrw", coalesce(preferences.hashtags, '{}') AS hashtags,
             to_json(ARRAY(
               SELECT (SELECT ${CAR_OBJECT} FROM listings WHERE id = listing_id)
               FROM favorites WHERE user_id = $1 ORDER BY sequence_number DESC LIMIT ${MAXIMUM_SIGNAL_COUNT}
             )) AS "favoriteCars",
             to_json(ARRAY(
               SELECT (SELECT ${CAR_OBJECT} FROM listings WHERE id = listing_id)
               FROM recent_views, unnest(listing_ids) WITH ORDINALITY AS viewed (listing_id, position)
               WHERE user_id = $1 ORDER BY position
             )) AS "viewedCars",
             ARRAY(
               SELECT DISTINCT model FROM owned_vehicles WHERE user_id = $1 AND is_listed ORDER BY model
             ) AS "ownedModels"
           FROM (SELECT) AS member LEFT JOIN buyer_preferences AS preferences ON user_id = $1`,
    values: [userId],
  });
  return getSingleRow(result);
}
