import type { Context } from '../../context.js';
import { searchListings } from '../listings/searchService.js';
import type { RecommendationList } from './schemas.js';

export async function getRecommendations(
  context: Context,
  _userId: string | null,
): Promise<RecommendationList> {
  const { items } = await searchListings(context, {
    sort: 'newest',
    limit: 10,
  });
  return {
    isPersonalized: false,
    items: items.map(listing => ({ listing, reason: { type: 'new_arrival' } })),
  };
}
