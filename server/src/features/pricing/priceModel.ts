import { z } from 'zod';
import { DAY_MS } from '../../time/clock.js';
import { catalogModelSchema, trimSchema } from './schemas.js';

const optionFiguresSchema = z.record(z.string(), z.number().nonnegative());

const fittedTrimSchema = trimSchema.omit({ usualOptions: true }).extend({
  /** Change of log price per 100,000 km, for each segment of `splitMileage`. */
  mileageSlopes: z.array(z.number().nonpositive()),
  /** Fraction of this trim's cars that have each option. */
  optionShares: optionFiguresSchema,
  /** Every year of the generation, ascending. `logPrice` is for typical equipment at 0 km on `lastDate`. */
  years: z.array(
    z.object({ year: z.int(), logPrice: z.number(), sampleCount: z.int() }),
  ),
});
export type FittedTrim = z.infer<typeof fittedTrimSchema>;

/** Quantiles of advertised price divided by estimate. */
const priceSpreadSchema = z.object({
  p10: z.number(),
  p25: z.number(),
  p50: z.number(),
  p75: z.number(),
  p90: z.number(),
});
export type PriceSpread = z.infer<typeof priceSpreadSchema>;

const fittedModelSchema = catalogModelSchema.extend({
  /** Value of each option as a fraction of the car's value without options. */
  optionRates: optionFiguresSchema,
  /** Change of log price per year between `firstDate` and `lastDate`. */
  driftPerYear: z.number().nonpositive(),
  /** Change of log price per year outside that period. */
  depreciationPerYear: z.number().nonpositive(),
  trims: z.array(fittedTrimSchema),
});
export type FittedModel = z.infer<typeof fittedModelSchema>;

const coefficientsSchema = z.object({
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
  models: z.array(fittedModelSchema),
});
export type Coefficients = z.infer<typeof coefficientsSchema>;

export const priceModelSchema = coefficientsSchema.extend({
  modelVersion: z.string(),
  /** Keyed by model name. */
  spreads: z.record(
    z.string(),
    z.object({ knownTrim: priceSpreadSchema, unknownTrim: priceSpreadSchema }),
  ),
});
export type PriceModel = z.infer<typeof priceModelSchema>;

export const MILEAGE_KNOTS_KM = [
  0, 10_000, 30_000, 60_000, 100_000, 150_000, 200_000,
];

/** Returns the distance driven within each mileage segment, in units of 100,000 km. */
export function splitMileage(mileageKm: number): number[] {
  return MILEAGE_KNOTS_KM.map((startKm, index) => {
    const endKm = MILEAGE_KNOTS_KM[index + 1] ?? Infinity;
    return Math.max(0, Math.min(mileageKm, endKm) - startKm) / 100_000;
  });
}

/** Both dates are YYYY-MM-DD. The result is negative when `endDate` is the earlier one. */
export function getYearsBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / (365.25 * DAY_MS);
}

export function getDataMonth({ lastDate }: Coefficients): string {
  return lastDate.slice(0, 7);
}
