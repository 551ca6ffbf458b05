import { z } from 'zod';
import { createTextSchema } from '../../http/validation.js';
import { catalogModelSchema, trimSchema } from '../pricing/schemas.js';

export const marketPriceQuerySchema = z.object({
  /** Defaults to the model with the most listings. */
  model: createTextSchema(1, 60).optional(),
  /** Defaults to the most listed of the model's five newest years. */
  year: z.coerce.number().int().min(1900).max(2100).optional(),
  trimId: createTextSchema(1, 200).optional(),
});
export type MarketPriceQuery = z.infer<typeof marketPriceQuerySchema>;

const pricePointSchema = z
  .object({
    mileageKm: z.int(),
    /** 10th percentile of advertised prices. */
    lowKrw: z.int(),
    /** The estimate's base with the usual options. */
    typicalKrw: z.int(),
    /** 90th percentile of advertised prices. */
    highKrw: z.int(),
    estimateLowKrw: z.int(),
    estimateHighKrw: z.int(),
  })
  .meta({ id: 'PricePoint' });
export type PricePoint = z.infer<typeof pricePointSchema>;

export const marketPriceSchema = z
  .object({
    car: catalogModelSchema,
    year: z.int(),
    trim: z.object(trimSchema.shape).nullable(),
    /** From 0 km in equal steps. */
    points: z.array(pricePointSchema),
    /** The mileage of one of `points`, plausible for the car's age. */
    defaultMileageKm: z.int(),
    sampleCount: z.int(),
    /** True when this year has no listings, so that `sampleCount` counts other years. */
    isYearInferred: z.boolean(),
    isDataThin: z.boolean(),
    dataMonth: z.string(),
  })
  .meta({ id: 'MarketPrice' });
export type MarketPrice = z.infer<typeof marketPriceSchema>;
