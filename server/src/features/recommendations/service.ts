import { LRUCache } from 'lru-cache';
import { memoizePerPool, type Context } from '../../context.js';
import { SECOND_MS } from '../../time/clock.js';
import { getListingSummaries } from '../listings/service.js';
import { getPriceModel } from '../pricing/service.js';
import { selectCandidates, selectSignals } from './queries.js';
import type { RecommendationList } from './schemas.js';
import {
  hasSignals,
  NO_SIGNALS,
  rankCandidates,
  type Candidate,
} from './scoring.js';

const RECOMMENDATION_COUNT = 10;
/** Replace the candidates that were reserved or sold after they were cached. */
const SPARE_COUNT = 5;
export const CANDIDATE_CACHE_TTL_MS = 30 * SECOND_MS;

/** Keyed by the interval of the injected clock, so that an entry expires with it. */
const getCandidateCache = memoizePerPool(
  pool =>
    new LRUCache<number, Candidate[], Date>({
      max: 2,
      ignoreFetchAbort: true,
      async fetchMethod(_interval, _staleCandidates, { context: now }) {
        const { models } = await getPriceModel({ pool });
        return selectCandidates(
          pool,
          models.map(({ model }) => model),
          now,
        );
      },
    }),
);

function getCandidates(context: Context): Promise<Candidate[]> {
  const now = context.clock.now();
  const interval = Math.floor(now.getTime() / CANDIDATE_CACHE_TTL_MS);
  return getCandidateCache(context).forceFetch(interval, { context: now });
}

export async function getRecommendations(
  context: Context,
  userId: string | null,
): Promise<RecommendationList> {
  const signals =
    userId === null ? NO_SIGNALS : await selectSignals(context.pool, userId);
  const { models } = await getPriceModel(context);
  const ranking = rankCandidates(
    await getCandidates(context),
    signals,
    models,
    RECOMMENDATION_COUNT + SPARE_COUNT,
  );
  const listings = await getListingSummaries(
    context,
    ranking.map(({ id }) => id),
  );
  const items = ranking.flatMap(({ id, reason }) => {
    const listing = listings.find(summary => summary.id === id);
    return listing?.state === 'available' ? { listing, reason } : [];
  });
  return {
    isPersonalized: hasSignals(signals),
    items: items.slice(0, RECOMMENDATION_COUNT),
  };
}
