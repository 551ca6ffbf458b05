import type { Context } from '../../context.js';
import { createValidationError } from '../../http/errors.js';
import { getPriceModel } from '../pricing/service.js';
import { resolveCriteria } from './searchCriteria.js';
import {
  countMatches,
  selectBounds,
  selectMatches,
  type SortPosition,
} from './searchQueries.js';
import type {
  ListingCount,
  ListingFilters,
  ListingPage,
  ListingSort,
  SearchFilter,
  SearchQuery,
} from './searchSchemas.js';
import { loadSummaries } from './summaryService.js';
import { describeHashtag, HASHTAGS } from './vocabulary.js';

export const MAXIMUM_RESULT_COUNT = 1000;

const CURSOR_PATTERN = /^(\w+)\.(\d{1,15})\.(\d{1,15})$/;

function formatCursor(
  sort: ListingSort,
  { sortValue, sequenceNumber }: SortPosition,
): string {
  return `${sort}.${sortValue}.${sequenceNumber}`;
}

function parseCursor(sort: ListingSort, cursor: string): SortPosition {
  const [, cursorSort, sortValue, sequenceNumber] =
    CURSOR_PATTERN.exec(cursor) ?? [];
  if (cursorSort !== sort) {
    throw createValidationError({
      cursor: {
        en: 'Refresh the list and try again.',
        ko: '목록을 새로고침한 뒤 다시 시도해 주세요.',
      },
    });
  }
  return {
    sortValue: Number(sortValue),
    sequenceNumber: Number(sequenceNumber),
  };
}

export async function searchListings(
  context: Context,
  { sort, cursor, limit, ...filter }: SearchQuery,
): Promise<ListingPage> {
  const after = cursor ? parseCursor(sort, cursor) : null;
  const criteria = resolveCriteria(await getPriceModel(context), filter);
  // The extra row shows whether another page exists.
  const rows = criteria
    ? await selectMatches(context.pool, criteria, {
        sort,
        after,
        limit: limit + 1,
      })
    : [];
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: await loadSummaries(context, rows.slice(0, limit)),
    nextCursor: lastRow ? formatCursor(sort, lastRow) : null,
  };
}

export async function countListings(
  context: Context,
  filter: SearchFilter,
): Promise<ListingCount> {
  const criteria = resolveCriteria(await getPriceModel(context), filter);
  const count = criteria
    ? await countMatches(context.pool, criteria, MAXIMUM_RESULT_COUNT + 1)
    : 0;
  return {
    count: Math.min(count, MAXIMUM_RESULT_COUNT),
    isCapped: count > MAXIMUM_RESULT_COUNT,
  };
}

export async function getListingFilters(
  context: Context,
): Promise<ListingFilters> {
  return {
    hashtags: HASHTAGS.map(describeHashtag),
    bounds: await selectBounds(context.pool),
  };
}
