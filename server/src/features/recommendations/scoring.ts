import { HASHTAG_NAMES, type Hashtag } from '../listings/vocabulary.js';
import type { CatalogModel } from '../pricing/schemas.js';
import type { Preferences, Reason } from './schemas.js';

interface SeenCar {
  id: string;
  model: string;
  priceKrw: number;
}

export interface Candidate extends SeenCar {
  hashtags: Hashtag[];
  viewCount: number;
}

/** The cars are ordered latest first. */
export interface Signals extends Preferences {
  favoriteCars: SeenCar[];
  viewedCars: SeenCar[];
  ownedModels: string[];
}

export const NO_SIGNALS: Signals = {
  budgetKrw: null,
  hashtags: [],
  favoriteCars: [],
  viewedCars: [],
  ownedModels: [],
};

const WEIGHTS = {
  favorite: 4,
  hashtag: 3,
  viewed: 2.5,
  owned: 1.5,
  budget: 1.2,
  popularity: 0.5,
  alreadySeen: -2,
};
const SAME_BODY_TYPE_SIMILARITY = 0.5;
/** Each older favorite or view counts this much of the next newer one. */
const RECENCY_FACTOR = 0.9;
const MAXIMUM_COUNT_PER_MODEL = 3;

/** One signal: how well a candidate fits it, from 0 to 1, and the reason to show when it contributes most. */
interface Factor {
  weight: number;
  getFit(candidate: Candidate): number;
  getReason(candidate: Candidate): Reason | undefined;
}

function createSimilarityFactor(
  type: 'similar_to_favorite' | 'similar_to_viewed' | 'similar_to_owned',
  weight: number,
  cars: { model: string; priceKrw?: number }[],
  models: CatalogModel[],
): Factor {
  // For each model on sale, the member's car that it resembles most.
  const matches = new Map<
    string,
    { similarity: number; source: CatalogModel; priceKrw?: number }
  >();
  cars.forEach(({ model, priceKrw }, index) => {
    const source = models.find(candidate => candidate.model === model);
    for (const target of models) {
      const similarity =
        (target === source ? 1 : SAME_BODY_TYPE_SIMILARITY) *
        RECENCY_FACTOR ** index;
      if (
        target.bodyType === source?.bodyType &&
        similarity > (matches.get(target.model)?.similarity ?? 0)
      ) {
        matches.set(target.model, { similarity, source, priceKrw });
      }
    }
  });
  return {
    weight,
    getFit({ model, priceKrw }) {
      const match = matches.get(model);
      const sourcePriceKrw = match?.priceKrw ?? priceKrw;
      const priceRatio =
        Math.min(priceKrw, sourcePriceKrw) / Math.max(priceKrw, sourcePriceKrw);
      return (match?.similarity ?? 0) * priceRatio;
    },
    getReason({ model }) {
      const match = matches.get(model);
      return match && { type, modelName: match.source.name };
    },
  };
}

function createHashtagFactor(hashtags: Hashtag[]): Factor {
  return {
    weight: WEIGHTS.hashtag,
    // One shared hashtag gives two thirds of the weight, and each further one most of the rest.
    getFit: candidate =>
      1 -
      3 **
        -hashtags.filter(hashtag => candidate.hashtags.includes(hashtag))
          .length,
    getReason(candidate) {
      const hashtag = hashtags.find(code => candidate.hashtags.includes(code));
      return (
        hashtag && { type: 'hashtag', hashtagName: HASHTAG_NAMES[hashtag] }
      );
    },
  };
}

function createBudgetFactor(budgetKrw: number): Factor {
  return {
    weight: WEIGHTS.budget,
    getFit: ({ priceKrw }) =>
      priceKrw <= budgetKrw ? priceKrw / budgetKrw : 0,
    getReason: () => ({ type: 'within_budget', budgetKrw }),
  };
}

export function hasSignals({
  budgetKrw,
  hashtags,
  favoriteCars,
  viewedCars,
  ownedModels,
}: Signals): boolean {
  return (
    budgetKrw !== null ||
    [hashtags, favoriteCars, viewedCars, ownedModels].some(
      list => list.length > 0,
    )
  );
}

interface ScoredCandidate {
  candidate: Candidate;
  score: number;
  mainFactor?: Factor;
}

function scoreCandidate(
  candidate: Candidate,
  factors: Factor[],
  baseScore: number,
): ScoredCandidate {
  let score = baseScore;
  let mainFactor: Factor | undefined;
  let mainContribution = 0;
  for (const factor of factors) {
    const contribution = factor.weight * factor.getFit(candidate);
    score += contribution;
    if (contribution > mainContribution) {
      mainFactor = factor;
      mainContribution = contribution;
    }
  }
  return { candidate, score, mainFactor };
}

/** Returns the `count` best. Cars past a model's limit only fill the remaining positions. */
function selectBest(
  entries: ScoredCandidate[],
  count: number,
): ScoredCandidate[] {
  const selected: ScoredCandidate[] = [];
  const skipped: ScoredCandidate[] = [];
  const countsByModel = new Map<string, number>();
  for (const entry of entries.sort((left, right) => right.score - left.score)) {
    const modelCount = (countsByModel.get(entry.candidate.model) ?? 0) + 1;
    countsByModel.set(entry.candidate.model, modelCount);
    (modelCount <= MAXIMUM_COUNT_PER_MODEL ? selected : skipped).push(entry);
    if (selected.length === count) {
      break;
    }
  }
  return [...selected, ...skipped].slice(0, count);
}

/** `candidates` is ordered by popularity. Returns the best `count`, each with the reason that contributed most. */
export function rankCandidates(
  candidates: Candidate[],
  signals: Signals,
  models: CatalogModel[],
  count: number,
): { id: string; reason: Reason }[] {
  const { budgetKrw, favoriteCars, viewedCars, ownedModels } = signals;
  const profileFactors = [
    createSimilarityFactor(
      'similar_to_owned',
      WEIGHTS.owned,
      ownedModels.map(model => ({ model })),
      models,
    ),
    createHashtagFactor(signals.hashtags),
    ...(budgetKrw === null ? [] : [createBudgetFactor(budgetKrw)]),
  ];
  const allFactors = [
    createSimilarityFactor(
      'similar_to_favorite',
      WEIGHTS.favorite,
      favoriteCars,
      models,
    ),
    createSimilarityFactor(
      'similar_to_viewed',
      WEIGHTS.viewed,
      viewedCars,
      models,
    ),
    ...profileFactors,
  ];
  const seenIds = new Set([...favoriteCars, ...viewedCars].map(car => car.id));
  const affordableCandidates = candidates.filter(
    ({ priceKrw }) => priceKrw <= (budgetKrw ?? Infinity),
  );

  const entries = (
    affordableCandidates.length > 0 ? affordableCandidates : candidates
  ).map((candidate, index, { length }) => {
    const popularityScore = WEIGHTS.popularity * (1 - index / length);
    // A car that the member has seen would otherwise be similar to itself.
    return seenIds.has(candidate.id)
      ? scoreCandidate(
          candidate,
          profileFactors,
          popularityScore + WEIGHTS.alreadySeen,
        )
      : scoreCandidate(candidate, allFactors, popularityScore);
  });
  return selectBest(entries, count).map(({ candidate, mainFactor }) => ({
    id: candidate.id,
    reason: mainFactor?.getReason(candidate) ?? {
      type: candidate.viewCount > 0 ? 'popular' : 'new_arrival',
    },
  }));
}
