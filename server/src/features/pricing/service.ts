import { LRUCache } from 'lru-cache';
import { memoizePerPool, type Context } from '../../context.js';
import { SECOND_MS } from '../../time/clock.js';
import { listTrims, toCatalog } from './catalog.js';
import {
  computeEstimate,
  type CarToPrice,
  type PriceEstimate,
} from './estimator.js';
import { getBundledPriceModel } from './modelFile.js';
import { priceModelSchema, type PriceModel } from './priceModel.js';
import { findActiveModel, insertPriceModel } from './queries.js';
import type { Catalog, TrimList } from './schemas.js';

export {
  findModel,
  findTrim,
  getModelNames,
  listTrims,
  normalizeName,
  toCatalog,
} from './catalog.js';
export {
  computeEstimate,
  countYearListings,
  getPriceSpread,
  type CarToPrice,
  type PriceEstimate,
} from './estimator.js';
export { roundPrice } from './valuation.js';
export { createUnknownModelError, OUTSIDE_CATALOG_CODE } from './errors.js';
export { getBundledPriceModel } from './modelFile.js';
export type { FittedModel, PriceModel, PriceSpread } from './priceModel.js';

type PricingContext = Pick<Context, 'pool' | 'clock'>;

/** Longest delay before a running server uses a model that another process stored. */
export const MODEL_CACHE_TTL_MS = 5 * SECOND_MS;

const getModelCache = memoizePerPool(
  pool =>
    new LRUCache<'active', PriceModel>({
      max: 1,
      ttl: MODEL_CACHE_TTL_MS,
      async fetchMethod(_key, loadedModel) {
        const row = await findActiveModel(
          pool,
          loadedModel?.modelVersion ?? null,
        );
        if (row === null) {
          return getBundledPriceModel();
        }
        return row.parameters === null
          ? loadedModel
          : priceModelSchema.parse(row.parameters);
      },
    }),
);

/** Returns the newest stored model, or the bundled one. It may query the pool, so call it outside a transaction. */
export function getPriceModel(
  context: Pick<Context, 'pool'>,
): Promise<PriceModel> {
  return getModelCache(context).forceFetch('active');
}

export async function activatePriceModel(
  context: PricingContext,
  priceModel: PriceModel,
): Promise<void> {
  await insertPriceModel(context.pool, priceModel, context.clock.now());
  await getModelCache(context).fetch('active', { forceRefresh: true });
}

export async function getCatalog(
  context: Pick<Context, 'pool'>,
): Promise<Catalog> {
  return toCatalog(await getPriceModel(context));
}

export async function getTrims(
  context: Pick<Context, 'pool'>,
  model: string,
  year: number,
): Promise<TrimList> {
  return listTrims(await getPriceModel(context), model, year);
}

/** Prices `car` now. Throws a 422 ApiError when its model or year is outside the catalog. */
export async function estimatePrice(
  context: PricingContext,
  car: CarToPrice,
): Promise<PriceEstimate> {
  return computeEstimate(
    await getPriceModel(context),
    car,
    context.clock.now(),
  );
}
