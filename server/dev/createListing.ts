import { randomInt } from 'node:crypto';
import type { Context } from '../src/context.js';
import { runInTransaction } from '../src/db/transaction.js';
import type { HistoryReport } from '../src/features/history/schemas.js';
import { saveHistoryReport } from '../src/features/history/service.js';
import { listItemCodes } from '../src/features/listings/checklist.js';
import { saveListing } from '../src/features/listings/inventoryService.js';
import type {
  ListingDescription,
  NewListing,
  StoredState,
} from '../src/features/listings/listing.js';
import type { ItemResult } from '../src/features/listings/schemas.js';
import {
  incrementViewCount,
  setListingState,
} from '../src/features/listings/service.js';
import {
  computeEstimate,
  findModel,
  findTrim,
  getPriceModel,
  listTrims,
  type PriceModel,
} from '../src/features/pricing/service.js';
import { getKoreaDate } from '../src/time/koreaTime.js';

export interface ListingOverrides extends Partial<ListingDescription> {
  /** Price divided by market price. Ignored with `priceKrw`. */
  priceRatio?: number;
  /** The items that did not pass. */
  findings?: Record<string, ItemResult>;
  sensory?: Partial<NewListing['sensory']>;
  history?: Partial<HistoryReport> | null;
  state?: StoredState;
  reservedBy?: string;
  reservedUntil?: Date | string;
  viewCount?: number;
  listedAt?: Date;
}

const UNSTORED_FILE_HASH = '0'.repeat(32);

/** Completes `overrides` to a listing at the market price, with the most advertised trim of its fuel. */
export function buildListing(
  priceModel: PriceModel,
  now: Date,
  overrides: ListingOverrides,
): NewListing {
  const {
    model = 'Grandeur',
    year = 2022,
    mileageKm = 35_000,
    priceRatio = 1,
  } = overrides;
  const catalogModel = findModel(priceModel, model);
  if (!catalogModel) {
    throw new Error(`Unknown model "${model}"`);
  }
  const { trims, usualOptions } = listTrims(priceModel, model, year);
  const trim = overrides.trimId
    ? findTrim(priceModel, { model, year }, overrides.trimId)
    : trims.find(({ fuel }) => fuel === (overrides.fuel ?? fuel));
  const car = {
    model: catalogModel.model,
    year,
    trimId: trim?.trimId ?? null,
    mileageKm,
    options: overrides.options ?? trim?.usualOptions ?? usualOptions,
  };
  const { brand, name: modelName, bodyType } = catalogModel;
  const fuel = overrides.fuel ?? trim?.fuel ?? 'gasoline';
  const { baseKrw } = computeEstimate(priceModel, car, now);
  const passedItems = Object.fromEntries(
    listItemCodes(brand, fuel).map(code => [code, 'pass' as const]),
  );
  return {
    plate: `${randomInt(400, 700)}${'거너더러머버서어저'[randomInt(9)]}${randomInt(1000, 10_000)}`,
    brand,
    modelName,
    bodyType,
    trimName: trim?.name ?? null,
    fuel,
    color: 'white',
    priceKrw: Math.round((baseKrw * priceRatio) / 10_000) * 10_000,
    hashtags: [],
    photoFiles: [`${UNSTORED_FILE_HASH}.jpg`],
    ...overrides,
    ...car,
    diagnosis: {
      inspectedOn: getKoreaDate(overrides.listedAt ?? now),
      items: { ...passedItems, ...overrides.findings },
    },
    sensory: {
      tireTreadMm: {
        frontLeft: 6.2,
        frontRight: 6.1,
        rearLeft: 6.8,
        rearRight: 6.9,
      },
      airQualityIndex: 24,
      engineNoiseDb: 42.5,
      engineAudioFile: `${UNSTORED_FILE_HASH}.wav`,
      ...overrides.sensory,
    },
  };
}

/** Inserts a listing without storing media files. It has no history report unless `overrides` gives one. */
export async function createListing(
  context: Context,
  overrides: ListingOverrides = {},
) {
  const now = context.clock.now();
  const listing = buildListing(await getPriceModel(context), now, overrides);
  const {
    state = 'available',
    reservedBy = null,
    reservedUntil,
    viewCount = 0,
    history,
    listedAt = now,
  } = overrides;
  return runInTransaction(context.pool, async transaction => {
    const id = await saveListing(transaction, listing, listedAt);
    await setListingState(transaction, id, {
      state,
      reservedBy,
      reservedUntil: reservedUntil ? new Date(reservedUntil) : null,
    });
    await incrementViewCount(transaction, id, viewCount);
    if (history) {
      await saveHistoryReport(transaction, {
        plate: listing.plate,
        ownershipStatus: 'normal',
        maintenance: [],
        accidents: [],
        inspections: [],
        fetchedAt: now,
        ...history,
      });
    }
    return { ...listing, id };
  });
}
