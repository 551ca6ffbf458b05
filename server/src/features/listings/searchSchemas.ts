import { z } from 'zod';
import { createTextSchema } from '../../http/validation.js';
import { MAXIMUM_MILEAGE_KM } from '../../input-rules/mileage.js';
import { brandSchema } from '../pricing/schemas.js';
import {
  hashtagCodeSchema,
  hashtagSchema,
  listingSummarySchema,
  MAXIMUM_PRICE_KRW,
} from './schemas.js';

/** A repeated query parameter, which Express parses as a string when it occurs once. */
function createListParameter<Item extends z.ZodType>(itemSchema: Item) {
  return z
    .preprocess(
      value => (typeof value === 'string' ? [value] : value),
      z.array(itemSchema).max(40),
    )
    .optional();
}

function createIntegerParameter(maximum: number) {
  return z.coerce
    .number()
    .int()
    .min(0)
    .max(maximum)
    .optional()
    .meta({ type: 'integer', minimum: 0, maximum });
}

export const searchFilterSchema = z.object({
  query: createTextSchema(0, 100).optional(),
  brand: brandSchema.optional(),
  /** Any of these. */
  models: createListParameter(createTextSchema(1, 60)),
  /** All of these. */
  hashtags: createListParameter(hashtagCodeSchema),
  minYear: createIntegerParameter(2100),
  maxYear: createIntegerParameter(2100),
  minPriceKrw: createIntegerParameter(MAXIMUM_PRICE_KRW),
  maxPriceKrw: createIntegerParameter(MAXIMUM_PRICE_KRW),
  minMileageKm: createIntegerParameter(MAXIMUM_MILEAGE_KM),
  maxMileageKm: createIntegerParameter(MAXIMUM_MILEAGE_KM),
});
export type SearchFilter = z.infer<typeof searchFilterSchema>;

const listingSortSchema = z.enum([
  'newest',
  'price_asc',
  'price_desc',
  'mileage_asc',
  'year_desc',
]);
export type ListingSort = z.infer<typeof listingSortSchema>;

export const searchQuerySchema = searchFilterSchema.extend({
  sort: listingSortSchema.default('newest'),
  /** The previous page's `nextCursor`, under the same sort. */
  cursor: z.string().max(60).optional(),
  limit: z.coerce.number().int().min(1).max(50).default(20),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const listingPageSchema = z
  .object({
    items: z.array(listingSummarySchema),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'ListingPage' });
export type ListingPage = z.infer<typeof listingPageSchema>;

export const listingCountSchema = z
  .object({
    count: z.int(),
    /** More than `count` listings match. */
    isCapped: z.boolean(),
  })
  .meta({ id: 'ListingCount' });
export type ListingCount = z.infer<typeof listingCountSchema>;

const rangeSchema = z.object({ min: z.int(), max: z.int() });

export const listingFiltersSchema = z
  .object({
    hashtags: z.array(hashtagSchema),
    /** Null when no car is on sale. */
    bounds: z
      .object({
        year: rangeSchema,
        priceKrw: rangeSchema,
        mileageKm: rangeSchema,
      })
      .nullable(),
  })
  .meta({ id: 'ListingFilters' });
export type ListingFilters = z.infer<typeof listingFiltersSchema>;
