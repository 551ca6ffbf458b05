import { createHash, randomBytes } from 'node:crypto';
import { findModel } from './catalog.js';
import { predictBasePrice } from './estimator.js';
import { fitCoefficients } from './fitting.js';
import type { Observation } from './observation.js';
import {
  getDataMonth,
  type PriceModel,
  type PriceSpread,
} from './priceModel.js';
import { getQuantile, groupBy, roundCoefficient } from './statistics.js';

export const FOLD_COUNT = 5;
export const DEFAULT_SEED = 1;
const MINIMUM_OBSERVATION_COUNT = 20;
/** A model with fewer predictions than this takes the spread of all models. */
const MINIMUM_SPREAD_COUNT = 30;

/** An observation with the prices that a model fitted without it gives. */
export interface Prediction {
  observation: Observation;
  estimateKrw: number;
  /** With the trim but without the options. */
  knownTrimKrw: number;
  /** From the model, year and mileage alone. */
  unknownTrimKrw: number;
}

export interface Accuracy {
  rowCount: number;
  medianAbsoluteError: number;
  shareWithinTenPercent: number;
}

/** Shuffles by a hash of the seed and the row index, then deals the rows into equal folds. */
function assignFolds(observations: Observation[], seed: number) {
  return observations
    .map((observation, index) => ({
      observation,
      sortKey: createHash('sha256')
        .update(`${seed}:${index}`)
        .digest()
        .readUInt32BE(),
    }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ observation }, index) => ({
      observation,
      fold: index % FOLD_COUNT,
    }));
}

function predictFold(
  trainingRows: Observation[],
  testRows: Observation[],
): Prediction[] {
  const coefficients = fitCoefficients(trainingRows);
  return testRows
    .filter(({ model, year }) =>
      findModel(coefficients, model)?.years.includes(year),
    )
    .map(observation => {
      const { model, year, mileageKm, date, generation, fuel, options } =
        observation;
      const car = { model, year, mileageKm, date, options: null };
      const carWithTrim = {
        ...car,
        generation,
        fuel,
        trim: observation.trimName.en,
      };
      const knownTrimKrw = predictBasePrice(coefficients, carWithTrim);
      return {
        observation,
        estimateKrw: options
          ? predictBasePrice(coefficients, { ...carWithTrim, options })
          : knownTrimKrw,
        knownTrimKrw,
        unknownTrimKrw: predictBasePrice(coefficients, car),
      };
    });
}

/** Omits a row whose model or year is outside the catalog of the other folds. */
export function crossValidate(
  observations: Observation[],
  seed = DEFAULT_SEED,
): Prediction[] {
  if (observations.length < MINIMUM_OBSERVATION_COUNT) {
    throw new Error(
      `Expected at least ${MINIMUM_OBSERVATION_COUNT} observations, received ${observations.length}`,
    );
  }
  const rows = assignFolds(observations, seed);
  const predictions = Array.from({ length: FOLD_COUNT }, (_, fold) =>
    predictFold(
      rows.filter(row => row.fold !== fold).map(row => row.observation),
      rows.filter(row => row.fold === fold).map(row => row.observation),
    ),
  ).flat();
  if (predictions.length === 0) {
    throw new Error(
      'Cannot cross-validate: no model and year occurs in more than one fold',
    );
  }
  return predictions;
}

export function measureAccuracy(predictions: Prediction[]): Accuracy {
  const errors = predictions.map(({ estimateKrw, observation }) =>
    Math.abs(estimateKrw / observation.priceKrw - 1),
  );
  return {
    rowCount: errors.length,
    medianAbsoluteError: getQuantile(errors, 0.5),
    shareWithinTenPercent:
      errors.filter(error => error <= 0.1).length / errors.length,
  };
}

function measureSpread(
  predictions: Prediction[],
  field: 'knownTrimKrw' | 'unknownTrimKrw',
): PriceSpread {
  const ratios = predictions.map(
    prediction => prediction.observation.priceKrw / prediction[field],
  );
  const getRatio = (probability: number) =>
    roundCoefficient(getQuantile(ratios, probability));
  return {
    p10: getRatio(0.1),
    p25: getRatio(0.25),
    p50: getRatio(0.5),
    p75: getRatio(0.75),
    p90: getRatio(0.9),
  };
}

/** Fits all rows, and measures the accuracy and the spreads by cross-validation. */
export function trainPriceModel(observations: Observation[]): {
  priceModel: PriceModel;
  accuracy: Accuracy;
} {
  const predictions = crossValidate(observations);
  const predictionsByModel = groupBy(
    predictions,
    ({ observation }) => observation.model,
  );
  const coefficients = fitCoefficients(observations);
  const spreads = coefficients.models.map(({ model }) => {
    const modelPredictions = predictionsByModel.get(model) ?? [];
    const sample =
      modelPredictions.length >= MINIMUM_SPREAD_COUNT
        ? modelPredictions
        : predictions;
    return [
      model,
      {
        knownTrim: measureSpread(sample, 'knownTrimKrw'),
        unknownTrim: measureSpread(sample, 'unknownTrimKrw'),
      },
    ] as const;
  });
  return {
    priceModel: {
      modelVersion: `${getDataMonth(coefficients)}-${randomBytes(4).toString('hex')}`,
      ...coefficients,
      spreads: Object.fromEntries(spreads),
    },
    accuracy: measureAccuracy(predictions),
  };
}
