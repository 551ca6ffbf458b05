import { LRUCache } from 'lru-cache';
import { memoizePerPool, type Context } from '../../context.js';
import { getKoreaDate } from '../../time/koreaTime.js';
import {
  countYearListings,
  createUnknownModelError,
  findModel,
  findTrim,
  getPriceModel,
  type FittedModel,
  type PriceModel,
} from '../pricing/service.js';
import { computePriceBand } from './priceBand.js';
import type { MarketPrice, MarketPriceQuery } from './schemas.js';

const RECENT_YEAR_COUNT = 5;

// The bundled catalog has fewer combinations of model, year and trim than this.
const getBandCache = memoizePerPool(
  () => new LRUCache<string, MarketPrice>({ max: 4000 }),
);

function selectMaximum<Item>(items: Item[], getValue: (item: Item) => number) {
  return items.reduce((best, item) =>
    getValue(item) > getValue(best) ? item : best,
  );
}

function resolveModel(priceModel: PriceModel, name?: string): FittedModel {
  if (name === undefined) {
    return selectMaximum(priceModel.models, ({ trims }) =>
      trims.reduce((sum, trim) => sum + trim.sampleCount, 0),
    );
  }
  const car = findModel(priceModel, name);
  if (car === null) {
    throw createUnknownModelError(name);
  }
  return car;
}

/** An unknown trim is priced by model and year. Throws a 422 ApiError for a model or year outside the catalog. */
export async function getMarketPrice(
  context: Context,
  query: MarketPriceQuery,
): Promise<MarketPrice> {
  const priceModel = await getPriceModel(context);
  const now = context.clock.now();
  const car = resolveModel(priceModel, query.model);
  const year =
    query.year ??
    selectMaximum(car.years.slice(0, RECENT_YEAR_COUNT), entry =>
      countYearListings(car.trims, entry),
    );
  const trim = query.trimId
    ? findTrim(priceModel, { model: car.model, year }, query.trimId)
    : null;

  // A price changes only with the price model and the Korean date.
  const cacheKey = [
    priceModel.modelVersion,
    getKoreaDate(now),
    car.model,
    year,
    trim?.trimId,
  ].join('|');
  const cache = getBandCache(context);
  const marketPrice =
    cache.get(cacheKey) ??
    computePriceBand(priceModel, { car, year, trim }, now);
  cache.set(cacheKey, marketPrice);
  return marketPrice;
}
