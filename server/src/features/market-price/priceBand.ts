import { getKoreaDate } from '../../time/koreaTime.js';
import { RELIABLE_LISTING_COUNT, type Trim } from '../pricing/schemas.js';
import {
  computeEstimate,
  countYearListings,
  getPriceSpread,
  listTrims,
  roundPrice,
  type FittedModel,
  type PriceModel,
} from '../pricing/service.js';
import type { MarketPrice, PricePoint } from './schemas.js';

const MILEAGE_STEP_KM = 5000;
const DEFAULT_ANNUAL_MILEAGE_KM = 15_000;
const AXIS_UNIT_KM = 100_000;
const MAXIMUM_AXIS_KM = 300_000;

interface CarSelection {
  car: FittedModel;
  year: number;
  trim: Trim | null;
}

/** Returns the default mileage for a car's age, and mileages that reach about twice as far. */
function getMileageAxis(year: number, instant: Date) {
  const currentYear = Number(getKoreaDate(instant).slice(0, 4));
  const defaultMileageKm = Math.min(
    Math.max(currentYear - year, 1) * DEFAULT_ANNUAL_MILEAGE_KM,
    MAXIMUM_AXIS_KM,
  );
  const maximumKm = Math.min(
    Math.ceil((2 * defaultMileageKm) / AXIS_UNIT_KM) * AXIS_UNIT_KM,
    MAXIMUM_AXIS_KM,
  );
  const mileagesKm = Array.from(
    { length: maximumKm / MILEAGE_STEP_KM + 1 },
    (_, index) => index * MILEAGE_STEP_KM,
  );
  return { defaultMileageKm, mileagesKm };
}

export function computePriceBand(
  priceModel: PriceModel,
  { car, year, trim }: CarSelection,
  instant: Date,
): MarketPrice {
  const identity = { model: car.model, year, trimId: trim?.trimId ?? null };
  const { usualOptions } = trim ?? listTrims(priceModel, car.model, year);
  const { p10, p90 } = getPriceSpread(priceModel, identity);
  const estimateCar = (mileageKm: number, options: string[] | null) =>
    computeEstimate(priceModel, { ...identity, mileageKm, options }, instant);

  function computePoint(mileageKm: number): PricePoint {
    const estimate = estimateCar(mileageKm, usualOptions);
    // The spread was measured against the price at unknown equipment.
    const referenceKrw = estimateCar(mileageKm, null).baseKrw;
    return {
      mileageKm,
      lowKrw: Math.min(roundPrice(referenceKrw * p10), estimate.lowKrw),
      typicalKrw: estimate.baseKrw,
      highKrw: Math.max(roundPrice(referenceKrw * p90), estimate.highKrw),
      estimateLowKrw: estimate.lowKrw,
      estimateHighKrw: estimate.highKrw,
    };
  }

  const { defaultMileageKm, mileagesKm } = getMileageAxis(year, instant);
  const { sampleCount, dataMonth } = estimateCar(defaultMileageKm, null);
  const trims = car.trims.filter(
    ({ trimId }) => trim === null || trimId === trim.trimId,
  );
  const yearListingCount = countYearListings(trims, year);
  return {
    car,
    year,
    trim,
    points: mileagesKm.map(computePoint),
    defaultMileageKm,
    sampleCount,
    isYearInferred: yearListingCount === 0,
    isDataThin: yearListingCount < RELIABLE_LISTING_COUNT,
    dataMonth,
  };
}
