import { OPTION_CODES, OPTIONS } from './catalogNames.js';
import {
  getYearsBetween,
  splitMileage,
  type Coefficients,
  type FittedModel,
  type FittedTrim,
} from './priceModel.js';
import type { LocalizedText } from '../../localization.js';
import { fitIsotonic, getWeightedMean, sumBy } from './statistics.js';

export interface OptionLine {
  option: string;
  name: LocalizedText;
  valueKrw: number;
}

export interface Valuation {
  modelValueKrw: number;
  optionLines: OptionLine[];
  baseKrw: number;
  lowKrw: number;
  highKrw: number;
}

export interface ValuationInput {
  fittedModel: FittedModel;
  /** The car's trim, or every trim that it may have. At least one covers `year`. */
  trims: FittedTrim[];
  year: number;
  mileageKm: number;
  /** Null when unknown: the model's value then includes typical equipment, and there are no option lines. */
  options: string[] | null;
  /** YYYY-MM-DD. */
  date: string;
}

const PRICE_STEP_KRW = 10_000;
const RANGE_FRACTION = 0.04;
/** Weight of a trim in a year of its generation in which it was not observed. */
const UNOBSERVED_WEIGHT = 0.01;

export function roundPrice(priceKrw: number): number {
  return Math.round(priceKrw / PRICE_STEP_KRW) * PRICE_STEP_KRW;
}

export function findTrimYear(trim: FittedTrim, year: number) {
  return trim.years.find(entry => entry.year === year);
}

export function getTrimWeight(trim: FittedTrim, year: number): number {
  const entry = findTrimYear(trim, year);
  return entry ? entry.sampleCount || UNOBSERVED_WEIGHT : 0;
}

/** Returns log(value with typical equipment / value without options). */
function getEquipmentEffect(
  { optionRates }: FittedModel,
  { optionShares }: FittedTrim,
): number {
  return Math.log1p(
    sumBy(
      OPTION_CODES,
      code => (optionRates[code] ?? 0) * (optionShares[code] ?? 0),
    ),
  );
}

function getDateEffect(
  { firstDate, lastDate }: Coefficients,
  { fittedModel, date }: ValuationInput,
): number {
  const elapsedYears = getYearsBetween(lastDate, date);
  const observedYears = Math.min(
    0,
    Math.max(elapsedYears, getYearsBetween(lastDate, firstDate)),
  );
  return (
    observedYears * fittedModel.driftPerYear +
    (elapsedYears - observedYears) * fittedModel.depreciationPerYear
  );
}

/** Averages the trims in each year, then pools adjacent years in which the older car would cost more. */
function getLogValue({
  fittedModel,
  trims,
  year,
  mileageKm,
  options,
}: ValuationInput): number {
  const distances = splitMileage(mileageKm);
  const totalsByYear = new Map<number, { sum: number; weight: number }>();
  for (const trim of trims) {
    const adjustment =
      sumBy(
        trim.mileageSlopes,
        (slope, index) => slope * (distances[index] ?? 0),
      ) - (options ? getEquipmentEffect(fittedModel, trim) : 0);
    for (const entry of trim.years) {
      const totals = totalsByYear.get(entry.year) ?? { sum: 0, weight: 0 };
      const weight = entry.sampleCount || UNOBSERVED_WEIGHT;
      totals.sum += weight * (entry.logPrice + adjustment);
      totals.weight += weight;
      totalsByYear.set(entry.year, totals);
    }
  }
  const yearTotals = [...totalsByYear].sort(([left], [right]) => left - right);
  const logValues = fitIsotonic(
    yearTotals.map(([, { sum, weight }]) => ({ value: sum / weight, weight })),
  );
  const logValue =
    logValues[yearTotals.findIndex(([entryYear]) => entryYear === year)];
  if (logValue === undefined) {
    throw new Error(`No trim of ${fittedModel.model} covers year ${year}`);
  }
  return logValue;
}

/** Returns the options that at least half of these trims' cars of `year` have. */
export function getUsualOptions(trims: FittedTrim[], year: number): string[] {
  return OPTION_CODES.filter(
    code =>
      getWeightedMean(
        trims.map(trim => ({
          value: trim.optionShares[code] ?? 0,
          weight: getTrimWeight(trim, year),
        })),
      ) >= 0.5,
  );
}

/** Each line is rounded before the sum, so the lines add up to the base exactly. */
export function computeValuation(
  coefficients: Coefficients,
  input: ValuationInput,
): Valuation {
  const valueKrw = Math.exp(
    getLogValue(input) + getDateEffect(coefficients, input),
  );
  const modelValueKrw = Math.max(PRICE_STEP_KRW, roundPrice(valueKrw));
  const optionLines = OPTIONS.filter(({ code }) =>
    input.options?.includes(code),
  )
    .map(({ code, name }) => ({
      option: code,
      name,
      valueKrw: roundPrice(
        valueKrw * (input.fittedModel.optionRates[code] ?? 0),
      ),
    }))
    .sort((left, right) => right.valueKrw - left.valueKrw);
  const baseKrw = modelValueKrw + sumBy(optionLines, line => line.valueKrw);
  return {
    modelValueKrw,
    optionLines,
    baseKrw,
    lowKrw: roundPrice(baseKrw * (1 - RANGE_FRACTION)),
    highKrw: roundPrice(baseKrw * (1 + RANGE_FRACTION)),
  };
}
