import { getKoreaDate } from '../../time/koreaTime.js';
import {
  getFittedModel,
  getTrimsOfYear,
  matchesTrim,
  normalizeName,
  toTrim,
} from './catalog.js';
import {
  getDataMonth,
  type Coefficients,
  type FittedModel,
  type FittedTrim,
  type PriceModel,
  type PriceSpread,
} from './priceModel.js';
import type { Trim } from './schemas.js';
import { sumBy } from './statistics.js';
import { computeValuation, findTrimYear, type Valuation } from './valuation.js';

export interface CarToPrice {
  model: string;
  year: number;
  /** Null or unrecognized: the car is priced from its model and year. */
  trimId: string | null;
  mileageKm: number;
  /** Option codes; unrecognized ones add nothing. Null means unknown and prices typical equipment. */
  options: string[] | null;
}

export interface PriceEstimate extends Valuation {
  sampleCount: number;
  dataMonth: string;
  modelVersion: string;
  trim: Trim | null;
}

/** A car as a file describes it: by names, any of which may be missing or unknown. */
export interface CarDescription extends Omit<CarToPrice, 'trimId'> {
  trim?: string;
  generation?: string;
  fuel?: string;
  /** YYYY-MM-DD. */
  date: string;
}

export function countYearListings(trims: FittedTrim[], year: number): number {
  return sumBy(trims, trim => findTrimYear(trim, year)?.sampleCount ?? 0);
}

function countListings({ trims }: FittedModel, year: number): number {
  const yearCount = countYearListings(trims, year);
  // A year without listings is priced from the model's other years.
  return yearCount || sumBy(trims, trim => trim.sampleCount);
}

/** Prices `car` at `instant`. Throws a 422 ApiError when its model or year is outside the catalog. */
export function computeEstimate(
  priceModel: PriceModel,
  car: CarToPrice,
  instant: Date,
): PriceEstimate {
  const { year, mileageKm, options } = car;
  const fittedModel = getFittedModel(priceModel, car.model, year);
  const fittedTrim = fittedModel.trims.find(
    trim => trim.trimId === car.trimId && findTrimYear(trim, year),
  );
  const trims = fittedTrim ? [fittedTrim] : fittedModel.trims;
  const trim = fittedTrim ? toTrim(fittedTrim, year) : null;
  return {
    ...computeValuation(priceModel, {
      fittedModel,
      trims,
      year,
      mileageKm,
      options,
      date: getKoreaDate(instant),
    }),
    sampleCount: trim?.sampleCount ?? countListings(fittedModel, year),
    dataMonth: getDataMonth(priceModel),
    modelVersion: priceModel.modelVersion,
    trim,
  };
}

/** Narrows the model's trims by generation, fuel and trim in turn, skipping a name that matches none in the car's year. */
function selectTrims(
  fittedModel: FittedModel,
  { year, generation, fuel, trim }: CarDescription,
): FittedTrim[] {
  const filters: ((candidate: FittedTrim) => boolean)[] = [
    candidate =>
      !!generation &&
      normalizeName(candidate.generation) === normalizeName(generation),
    candidate => candidate.fuel === fuel,
    candidate => !!trim && matchesTrim(candidate, trim),
  ];
  return filters.reduce((trims, filter) => {
    const matches = trims.filter(filter);
    return matches.some(match => findTrimYear(match, year)) ? matches : trims;
  }, fittedModel.trims);
}

/** Returns the base price. Throws a 422 ApiError when the model or year is outside the catalog. */
export function predictBasePrice(
  coefficients: Coefficients,
  car: CarDescription,
): number {
  const { year, mileageKm, options, date } = car;
  const fittedModel = getFittedModel(coefficients, car.model, year);
  const trims = selectTrims(fittedModel, car);
  return computeValuation(coefficients, {
    fittedModel,
    trims,
    year,
    mileageKm,
    options,
    date,
  }).baseKrw;
}

/** Returns cross-validated quantiles of advertised price / base price at typical equipment. */
export function getPriceSpread(
  priceModel: PriceModel,
  { model, year, trimId }: Pick<CarToPrice, 'model' | 'year' | 'trimId'>,
): PriceSpread {
  const fittedModel = getFittedModel(priceModel, model, year);
  const spreads = priceModel.spreads[fittedModel.model];
  if (!spreads) {
    throw new Error(
      `Price model ${priceModel.modelVersion} has no spread for ${fittedModel.model}`,
    );
  }
  const isTrimKnown = getTrimsOfYear(fittedModel, year).some(
    trim => trim.trimId === trimId,
  );
  return isTrimKnown ? spreads.knownTrim : spreads.unknownTrim;
}
