import { LRUCache } from 'lru-cache';
import { memoizePerPool, type Context } from '../../context.js';
import { getKoreaDate } from '../../time/koreaTime.js';
import {
  computeEstimate,
  findModel,
  getPriceModel,
  type PriceModel,
} from '../pricing/service.js';
import {
  getCurrentState,
  type Listing,
  type ListingDescription,
  type ListingStatus,
} from './listing.js';
import { describePhotoFile } from './mediaService.js';
import { selectListings } from './queries.js';
import type {
  ListingState,
  ListingSummary,
  MarketComparison,
} from './schemas.js';
import { describeHashtag, FUEL_NAMES } from './vocabulary.js';

const MAXIMUM_CACHED_SUMMARY_COUNT = 10_000;

/** A summary without its state is fixed by the listing's revision, the price model and the date. */
const getSummaryCache = memoizePerPool(
  () =>
    new LRUCache<string, { version: string; summary: ListingSummary }>({
      max: MAXIMUM_CACHED_SUMMARY_COUNT,
    }),
);

function compareWithMarket(
  priceModel: PriceModel,
  car: ListingDescription,
  now: Date,
): MarketComparison | null {
  if (!findModel(priceModel, car.model)?.years.includes(car.year)) {
    return null;
  }
  const { baseKrw, lowKrw, highKrw } = computeEstimate(priceModel, car, now);
  const isInRange = lowKrw <= car.priceKrw && car.priceKrw <= highKrw;
  const direction = car.priceKrw < baseKrw ? 'below' : 'above';
  return {
    level: isInRange ? 'fair' : direction,
    marketPriceKrw: baseKrw,
    lowKrw,
    highKrw,
    differenceKrw: car.priceKrw - baseKrw,
  };
}

function getPublicState(status: ListingStatus, now: Date): ListingState {
  const state = getCurrentState(status, now);
  return state === 'withdrawn' ? 'sold' : state;
}

export function toSummary(
  priceModel: PriceModel,
  listing: Listing,
  now: Date,
): ListingSummary {
  const { url, thumbnailUrl } = describePhotoFile(listing.photoFiles[0] ?? '');
  return {
    id: listing.id,
    brand: listing.brand,
    model: listing.model,
    modelName: listing.modelName,
    trimName: listing.trimName,
    bodyType: listing.bodyType,
    year: listing.year,
    fuel: listing.fuel,
    fuelName: FUEL_NAMES[listing.fuel],
    color: listing.color,
    mileageKm: listing.mileageKm,
    priceKrw: listing.priceKrw,
    hashtags: listing.hashtags.map(describeHashtag),
    thumbnailUrl,
    photoUrl: url,
    state: getPublicState(listing, now),
    market: compareWithMarket(priceModel, listing, now),
  };
}

/** Returns a summary for each of `statuses`, in order. Only listings missing from the cache are read and priced. */
export async function loadSummaries(
  context: Context,
  statuses: ListingStatus[],
): Promise<ListingSummary[]> {
  const cache = getSummaryCache(context);
  const priceModel = await getPriceModel(context);
  const now = context.clock.now();
  const pricingVersion = `${priceModel.modelVersion} ${getKoreaDate(now)}`;
  const getVersion = ({ revision }: ListingStatus) =>
    `${revision} ${pricingVersion}`;

  const summariesById = new Map<string, ListingSummary>();
  const missingIds: string[] = [];
  for (const status of statuses) {
    const entry = cache.get(status.id);
    if (entry?.version === getVersion(status)) {
      summariesById.set(status.id, entry.summary);
    } else {
      missingIds.push(status.id);
    }
  }
  if (missingIds.length > 0) {
    for (const listing of await selectListings(context.pool, missingIds)) {
      const summary = toSummary(priceModel, listing, now);
      cache.set(listing.id, { version: getVersion(listing), summary });
      summariesById.set(listing.id, summary);
    }
  }
  return statuses.flatMap(status => {
    const summary = summariesById.get(status.id);
    return summary ? { ...summary, state: getPublicState(status, now) } : [];
  });
}
