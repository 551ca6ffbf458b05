import { OPTION_CODES } from './catalogNames.js';
import type { Observation } from './observation.js';
import { getOptionSharesByTrim, type OptionShares } from './optionShares.js';
import {
  MILEAGE_KNOTS_KM,
  splitMileage,
  type Coefficients,
  type FittedModel,
  type FittedTrim,
} from './priceModel.js';
import {
  DRIFT_KEY,
  fitRegression,
  getOptionKey,
  YEAR_KEY,
  type Regression,
} from './regression.js';
import { groupBy, roundCoefficient, sumBy } from './statistics.js';

type ObservationGroup = [Observation, ...Observation[]];

/** Upper bound of a mileage slope: 100,000 km cost at least about 5%, even in a thin group. */
const MAXIMUM_MILEAGE_SLOPE = -0.05;
/** Bounds of the yearly loss of log price that is extrapolated beyond the data. */
const MINIMUM_DEPRECIATION = 0.02;
const MAXIMUM_DEPRECIATION = 0.12;

/** Returns every year from the oldest observed one to the newest. */
function getYearRange(rows: Observation[]): number[] {
  const years = [...new Set(rows.map(row => row.year))];
  const firstYear = Math.min(...years);
  return Array.from(
    { length: Math.max(...years) - firstYear + 1 },
    (_, index) => firstYear + index,
  );
}

function tabulateTrim(
  regression: Regression,
  rows: ObservationGroup,
  years: number[],
  optionShares: OptionShares,
): FittedTrim {
  const [car] = rows;
  const predictLogPrice = (mileageKm: number, year = car.year) =>
    regression.predictLogPrice({ ...car, year, mileageKm });

  // The regression is linear within a segment, so the segment's first 1,000 km give its slope.
  const mileageSlopes = MILEAGE_KNOTS_KM.map(startKm => {
    const slope =
      (predictLogPrice(startKm + 1000) - predictLogPrice(startKm)) * 100;
    return roundCoefficient(Math.min(slope, MAXIMUM_MILEAGE_SLOPE));
  });
  // Anchoring at the mean mileage keeps a bounded slope from shifting the price level.
  const meanMileageKm = sumBy(rows, row => row.mileageKm) / rows.length;
  const meanMileageEffect = sumBy(
    splitMileage(meanMileageKm),
    (distance, index) => distance * (mileageSlopes[index] ?? 0),
  );

  return {
    trimId: car.trimId,
    name: car.trimName,
    generation: car.generation,
    fuel: car.fuel,
    sampleCount: rows.length,
    mileageSlopes,
    optionShares,
    years: years.map(year => ({
      year,
      logPrice: roundCoefficient(
        predictLogPrice(meanMileageKm, year) - meanMileageEffect,
      ),
      sampleCount: sumBy(rows, row => Number(row.year === year)),
    })),
  };
}

function tabulateModel(
  regression: Regression,
  rows: ObservationGroup,
  sharesByTrim: Map<string, OptionShares>,
): FittedModel {
  const [{ model, modelName, brand, bodyType }] = rows;
  const getCoefficient = (key: string) =>
    roundCoefficient(regression.getCoefficient(model, key));
  const trims = [...groupBy(rows, row => row.generation).values()].flatMap(
    generationRows => {
      const years = getYearRange(generationRows);
      return [...groupBy(generationRows, row => row.trimId)].map(
        ([trimId, trimRows]) =>
          tabulateTrim(
            regression,
            trimRows,
            years,
            sharesByTrim.get(trimId) ?? {},
          ),
      );
    },
  );
  const years = new Set(
    trims.flatMap(trim => trim.years.map(({ year }) => year)),
  );

  return {
    model,
    name: modelName,
    brand,
    bodyType,
    years: [...years].sort((left, right) => right - left),
    optionRates: Object.fromEntries(
      OPTION_CODES.map(code => [
        code,
        Math.max(0, getCoefficient(getOptionKey(code))),
      ]),
    ),
    driftPerYear: Math.min(0, getCoefficient(DRIFT_KEY)),
    // A year from now, a car is worth what the previous model year is worth today.
    depreciationPerYear: -Math.min(
      Math.max(getCoefficient(YEAR_KEY), MINIMUM_DEPRECIATION),
      MAXIMUM_DEPRECIATION,
    ),
    trims: trims.sort((left, right) =>
      left.trimId.localeCompare(right.trimId, 'en'),
    ),
  };
}

/** Fits the regression and tabulates it per trim, with the signs that keep prices monotonic. */
export function fitCoefficients(observations: Observation[]): Coefficients {
  const dates = [...new Set(observations.map(row => row.date))].sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (firstDate === undefined || lastDate === undefined) {
    throw new Error('Cannot fit a price model to 0 observations');
  }
  const sharesByTrim = getOptionSharesByTrim(observations);
  const regression = fitRegression(observations, sharesByTrim, lastDate);
  const models = [...groupBy(observations, row => row.model).values()]
    .map(rows => tabulateModel(regression, rows, sharesByTrim))
    .sort((left, right) => left.model.localeCompare(right.model, 'en'));
  return { firstDate, lastDate, models };
}
