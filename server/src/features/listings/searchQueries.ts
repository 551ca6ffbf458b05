import type { Database } from '../../db/pool.js';
import { getSingleRow } from '../../db/results.js';
import type { ListingStatus } from './listing.js';
import { STATUS_COLUMNS } from './queries.js';
import type { SearchCriteria } from './searchCriteria.js';
import type { ListingFilters, ListingSort } from './searchSchemas.js';

export interface SortPosition {
  sortValue: number;
  sequenceNumber: number;
}

const IS_ON_SALE = `state IN ('available', 'reserved')`;

// These statements are not named: planning with the values removes each unused condition.
// history_reports is read directly, because its condition must apply before the LIMIT.
const MATCHES_CRITERIA = `${IS_ON_SALE}
  AND ($1::text[] IS NULL OR model = requested_model)
  AND ($2::text IS NULL OR brand = $2)
  AND ($3::text[] IS NULL OR trim_id = ANY ($3))
  AND ($4::text[] IS NULL OR fuel = ANY ($4))
  AND ($5::text[] IS NULL OR color = ANY ($5))
  AND ($6::text[] IS NULL OR hashtags @> $6)
  AND ($7::text[] IS NULL OR options @> $7)
  AND ($8::text[] IS NULL OR plate = ANY ($8))
  AND ($9::integer IS NULL OR year >= $9) AND ($10::integer IS NULL OR year <= $10)
  AND ($11::bigint IS NULL OR price_krw >= $11) AND ($12::bigint IS NULL OR price_krw <= $12)
  AND ($13::integer IS NULL OR mileage_km >= $13) AND ($14::integer IS NULL OR mileage_km <= $14)
  AND ($15::boolean IS NULL OR plate IN (SELECT plate FROM history_reports WHERE accidents = '[]'))`;

// One row per model, or a single row for any model. Each model is then read in order from its own index range;
// with `model = ANY`, the cheapest cars of an expensive model lie behind most of the price index.
const REQUESTED_MODELS = `unnest(coalesce($1::text[], '{NULL}')) AS requested_model`;

function toParameters(criteria: SearchCriteria): unknown[] {
  return [
    criteria.models,
    criteria.brand,
    criteria.trimIds,
    criteria.fuels,
    criteria.colors,
    criteria.hashtags,
    criteria.options,
    criteria.plates,
    criteria.minYear,
    criteria.maxYear,
    criteria.minPriceKrw,
    criteria.maxPriceKrw,
    criteria.minMileageKm,
    criteria.maxMileageKm,
    criteria.isAccidentFree,
  ];
}

const SORTS: Record<
  ListingSort,
  { column: string; direction: 'ASC' | 'DESC' }
> = {
  newest: { column: 'sequence_number', direction: 'DESC' },
  price_asc: { column: 'price_krw', direction: 'ASC' },
  price_desc: { column: 'price_krw', direction: 'DESC' },
  mileage_asc: { column: 'mileage_km', direction: 'ASC' },
  year_desc: { column: 'year', direction: 'DESC' },
};

export async function selectMatches(
  database: Database,
  criteria: SearchCriteria,
  {
    sort,
    after,
    limit,
  }: { sort: ListingSort; after: SortPosition | null; limit: number },
): Promise<(ListingStatus & SortPosition)[]> {
  const { column, direction } = SORTS[sort];
  const { rows } = await database.query<ListingStatus & SortPosition>(
    `SELECT matches.* FROM ${REQUESTED_MODELS}, LATERAL (
       SELECT ${STATUS_COLUMNS}, ${column} AS "sortValue", sequence_number AS "sequenceNumber"
       FROM listings
       WHERE ${MATCHES_CRITERIA}
         AND ($16::bigint IS NULL OR (${column}, sequence_number) ${direction === 'ASC' ? '>' : '<'} ($16, $17::bigint))
       ORDER BY ${column} ${direction}, sequence_number ${direction}
       LIMIT $18
     ) AS matches
     ORDER BY "sortValue" ${direction}, "sequenceNumber" ${direction}
     LIMIT $18`,
    [...toParameters(criteria), after?.sortValue, after?.sequenceNumber, limit],
  );
  return rows;
}

export async function countMatches(
  database: Database,
  criteria: SearchCriteria,
  limit: number,
): Promise<number> {
  const result = await database.query<{ count: number }>(
    `SELECT count(*) FROM (
       SELECT FROM ${REQUESTED_MODELS}, LATERAL (SELECT FROM listings WHERE ${MATCHES_CRITERIA} LIMIT $16) AS matches
       LIMIT $16
     ) AS capped_matches`,
    [...toParameters(criteria), limit],
  );
  return getSingleRow(result).count;
}

export async function selectBounds(
  database: Database,
): Promise<ListingFilters['bounds']> {
  const { rows } = await database.query<NonNullable<ListingFilters['bounds']>>(
    `SELECT json_build_object('min', min(year), 'max', max(year)) AS year,
       json_build_object('min', min(price_krw), 'max', max(price_krw)) AS "priceKrw",
       json_build_object('min', min(mileage_km), 'max', max(mileage_km)) AS "mileageKm"
     FROM listings WHERE ${IS_ON_SALE} HAVING min(year) IS NOT NULL`,
  );
  return rows[0] ?? null;
}
