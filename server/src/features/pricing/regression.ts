import { OPTION_CODES } from './catalogNames.js';
import type { Observation } from './observation.js';
import type { OptionShares } from './optionShares.js';
import { getYearsBetween, splitMileage } from './priceModel.js';
import {
  fitRobustRidge,
  type GetCoefficient,
  type Term,
} from './robustRidge.js';
import { groupBy, sumBy } from './statistics.js';

/** Chosen by cross-validation. See `Term.penalty`. */
export const PENALTIES = {
  intercept: 1e-6,
  pooledSlope: 0.01,
  pooledOption: 70,
  generation: 0.1,
  fuel: 0.3,
  trim: 1,
  trimWord: 0.5,
  generationYear: 2,
  trimYear: 15,
  yearSlope: 20,
  trimYearSlope: 100,
  mileageSegment: 0.3,
  mileageSlope: 1.5,
  trimMileageSlope: 5,
  drift: 3,
  option: 30,
};

/** The trim, year and mileage of a car; the regressors that do not depend on one advertisement. */
export type CarFeatures = Pick<
  Observation,
  'model' | 'generation' | 'fuel' | 'trimId' | 'trimName' | 'year' | 'mileageKm'
>;

export interface Regression {
  /** For typical equipment on the last observation date. */
  predictLogPrice(car: CarFeatures): number;
  /** Sum of the pooled and the model's own coefficient. */
  getCoefficient(model: string, key: string): number;
}

export const YEAR_KEY = 'year';
export const DRIFT_KEY = 'drift';

export function getOptionKey(code: string): string {
  return `option:${code}`;
}

function createTerm(key: string, penalty: number, value = 1): Term {
  return { key, penalty, value };
}

function sumTerms(terms: Term[], getCoefficient: GetCoefficient): number {
  return sumBy(terms, ({ key, value }) => value * getCoefficient(key));
}

/**
 * Regresses log price in two stages. The pooled stage measures mileage, model year, date and options
 * across all models. Each model is then fitted to what remains, so a thin group keeps the pooled slopes.
 */
export function fitRegression(
  observations: Observation[],
  sharesByTrim: Map<string, OptionShares>,
  lastDate: string,
): Regression {
  const getGenerationKey = (car: CarFeatures) =>
    `${car.model}:${car.generation}`;
  const meansByGeneration = new Map(
    [...groupBy(observations, getGenerationKey)].map(([key, rows]) => [
      key,
      {
        year: sumBy(rows, row => row.year) / rows.length,
        mileageKm: sumBy(rows, row => row.mileageKm) / rows.length,
      },
    ]),
  );

  // Centering on the generation keeps a shrunk slope from shifting its price level.
  function centerFeatures(car: CarFeatures) {
    const means = meansByGeneration.get(getGenerationKey(car)) ?? car;
    const meanSegments = splitMileage(means.mileageKm);
    return {
      year: car.year - means.year,
      mileage: (car.mileageKm - means.mileageKm) / 100_000,
      segments: splitMileage(car.mileageKm).map(
        (distance, index) => distance - (meanSegments[index] ?? 0),
      ),
    };
  }

  function getPooledTerms(car: CarFeatures): Term[] {
    const { year, segments } = centerFeatures(car);
    return [
      createTerm(`${getGenerationKey(car)}:${car.fuel}`, PENALTIES.intercept),
      createTerm(YEAR_KEY, PENALTIES.pooledSlope, year),
      ...segments.map((distance, index) =>
        createTerm(`segment:${index}`, PENALTIES.pooledSlope, distance),
      ),
    ];
  }

  function getModelTerms(car: CarFeatures): Term[] {
    const { generation, fuel, trimId } = car;
    const { year, mileage, segments } = centerFeatures(car);
    const trimWords = new Set(car.trimName.en.toLowerCase().split(' '));
    return [
      createTerm(`generation:${generation}`, PENALTIES.generation),
      createTerm(`fuel:${generation}:${fuel}`, PENALTIES.fuel),
      createTerm(`trim:${trimId}`, PENALTIES.trim),
      ...[...trimWords].map(word =>
        createTerm(`word:${word}`, PENALTIES.trimWord),
      ),
      createTerm(
        `generationYear:${generation}:${car.year}`,
        PENALTIES.generationYear,
      ),
      createTerm(`trimYear:${trimId}:${car.year}`, PENALTIES.trimYear),
      createTerm(YEAR_KEY, PENALTIES.yearSlope, year),
      createTerm(`year:${generation}`, PENALTIES.yearSlope, year),
      createTerm(`year:${trimId}`, PENALTIES.trimYearSlope, year),
      ...segments.map((distance, index) =>
        createTerm(`segment:${index}`, PENALTIES.mileageSegment, distance),
      ),
      createTerm('mileage', PENALTIES.mileageSlope, mileage),
      createTerm(`mileage:${generation}`, PENALTIES.mileageSlope, mileage),
      createTerm(`mileage:${trimId}`, PENALTIES.trimMileageSlope, mileage),
    ];
  }

  // An option enters as its difference from the trim's share, so unknown equipment is typical equipment.
  function getAdvertisementTerms(
    { date, trimId, options }: Observation,
    driftPenalty: number,
    optionPenalty: number,
  ): Term[] {
    const shares = sharesByTrim.get(trimId);
    const optionTerms = options
      ? OPTION_CODES.map(code =>
          createTerm(
            getOptionKey(code),
            optionPenalty,
            Number(options.includes(code)) - (shares?.[code] ?? 0),
          ),
        )
      : [];
    return [
      createTerm(DRIFT_KEY, driftPenalty, getYearsBetween(lastDate, date)),
      ...optionTerms,
    ];
  }

  const getPooledRowTerms = (row: Observation) => [
    ...getPooledTerms(row),
    ...getAdvertisementTerms(
      row,
      PENALTIES.pooledSlope,
      PENALTIES.pooledOption,
    ),
  ];
  const getPooledCoefficient = fitRobustRidge(
    observations,
    getPooledRowTerms,
    row => Math.log(row.priceKrw),
  );

  const fitsByModel = new Map(
    [...groupBy(observations, row => row.model)].map(([model, rows]) => [
      model,
      fitRobustRidge(
        rows,
        row => [
          ...getModelTerms(row),
          ...getAdvertisementTerms(row, PENALTIES.drift, PENALTIES.option),
        ],
        row =>
          Math.log(row.priceKrw) -
          sumTerms(getPooledRowTerms(row), getPooledCoefficient),
      ),
    ]),
  );
  const getModelCoefficient = (model: string, key: string) =>
    fitsByModel.get(model)?.(key) ?? 0;

  return {
    predictLogPrice: car =>
      sumTerms(getPooledTerms(car), getPooledCoefficient) +
      sumTerms(getModelTerms(car), key => getModelCoefficient(car.model, key)),
    getCoefficient: (model, key) =>
      getPooledCoefficient(key) + getModelCoefficient(model, key),
  };
}
