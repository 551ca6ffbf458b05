import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAXIMUM_MILEAGE_KM } from '../../input-rules/mileage.js';
import { OPTION_CODES } from './catalogNames.js';
import {
  computeEstimate,
  getBundledPriceModel,
  getPriceSpread,
  type CarToPrice,
} from './service.js';
import { sumBy } from './statistics.js';

const priceModel = getBundledPriceModel();
const NOW = new Date('2027-03-10T03:00:00Z');
const SANTA_FE: CarToPrice = {
  model: 'Santa Fe',
  year: 2024,
  trimId: 'santa-fe-mx5-hybrid-hev-1-6-2wd',
  mileageKm: 30_000,
  options: ['sunroof'],
};

const modelYears = priceModel.models.flatMap(({ model, years, trims }) => [
  ...years.map(year => ({
    model,
    year,
    trimId: null,
    hasPreviousYear: years.includes(year - 1),
  })),
  ...trims.flatMap(({ trimId, years: entries }) =>
    entries.map(({ year }, index) => ({
      model,
      year,
      trimId,
      hasPreviousYear: index > 0,
    })),
  ),
]);
const anyMileage = fc.integer({ min: 0, max: MAXIMUM_MILEAGE_KM });
const anyInstant = fc.date({
  min: new Date('2025-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});
const anyCar = fc
  .tuple(fc.constantFrom(...modelYears), anyMileage, fc.subarray(OPTION_CODES))
  .map(([modelYear, mileageKm, options]) => ({
    ...modelYear,
    mileageKm,
    options,
  }));

function getBasePrice(car: CarToPrice, instant = NOW): number {
  return computeEstimate(priceModel, car, instant).baseKrw;
}

function assertProperty<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, { numRuns: 2000 });
}

describe('for every car in the catalog', () => {
  test('more mileage never raises the price', () => {
    assertProperty(
      fc.property(
        anyCar,
        anyMileage,
        (car, extraKm) =>
          getBasePrice({ ...car, mileageKm: car.mileageKm + extraKm }) <=
          getBasePrice(car),
      ),
    );
  });

  test('a later date never raises the price', () => {
    assertProperty(
      fc.property(anyCar, anyInstant, anyInstant, (car, first, second) => {
        const [earlier, later] =
          first < second ? [first, second] : [second, first];
        return getBasePrice(car, later) <= getBasePrice(car, earlier);
      }),
    );
  });

  test('an option never lowers the price', () => {
    assertProperty(
      fc.property(
        anyCar,
        fc.constantFrom(...OPTION_CODES),
        (car, option) =>
          getBasePrice({ ...car, options: [...car.options, option] }) >=
          getBasePrice(car),
      ),
    );
  });

  test('an older model year never costs more', () => {
    assertProperty(
      fc.property(
        anyCar.filter(car => car.hasPreviousYear),
        car =>
          getBasePrice({ ...car, year: car.year - 1 }) <= getBasePrice(car),
      ),
    );
  });

  test('the lines add up to the base', () => {
    assertProperty(
      fc.property(anyCar, car => {
        const { modelValueKrw, optionLines, baseKrw } = computeEstimate(
          priceModel,
          car,
          NOW,
        );
        return (
          modelValueKrw + sumBy(optionLines, line => line.valueKrw) === baseKrw
        );
      }),
    );
  });

  test('the range is the base ±4%, rounded to 10,000 won', () => {
    assertProperty(
      fc.property(anyCar, car => {
        const { baseKrw, lowKrw, highKrw } = computeEstimate(
          priceModel,
          car,
          NOW,
        );
        expect([lowKrw, highKrw]).toEqual(
          [0.96, 1.04].map(
            factor => Math.round((baseKrw * factor) / 10_000) * 10_000,
          ),
        );
      }),
    );
  });

  test('the price rests on at least one listing', () => {
    assertProperty(
      fc.property(
        anyCar,
        car => computeEstimate(priceModel, car, NOW).sampleCount > 0,
      ),
    );
  });
});

test('prices an unknown trim from the model and year', () => {
  expect(
    computeEstimate(priceModel, { ...SANTA_FE, trimId: 'unknown' }, NOW),
  ).toEqual(computeEstimate(priceModel, { ...SANTA_FE, trimId: null }, NOW));
});

test('ignores a trim whose generation does not cover the year', () => {
  expect(
    computeEstimate(priceModel, { ...SANTA_FE, year: 2016 }, NOW).trim,
  ).toBeNull();
});

test('takes the generation and fuel from the trim', () => {
  expect(computeEstimate(priceModel, SANTA_FE, NOW).trim).toMatchObject({
    generation: 'MX5',
    fuel: 'hybrid',
  });
});

test('counts a repeated option once', () => {
  expect(getBasePrice({ ...SANTA_FE, options: ['sunroof', 'sunroof'] })).toBe(
    getBasePrice(SANTA_FE),
  );
});

test('prices unknown equipment between no options and all options', () => {
  const typicalKrw = getBasePrice({ ...SANTA_FE, options: null });

  expect(typicalKrw).toBeGreaterThan(
    getBasePrice({ ...SANTA_FE, options: [] }),
  );
  expect(typicalKrw).toBeLessThan(
    getBasePrice({ ...SANTA_FE, options: OPTION_CODES }),
  );
});

test('depreciates by 2–12% in the year after the data ends', () => {
  const ratio =
    getBasePrice(SANTA_FE, new Date('2028-03-10')) / getBasePrice(SANTA_FE);

  expect(ratio).toBeGreaterThan(0.88);
  expect(ratio).toBeLessThan(0.985);
});

test('refuses a model outside the catalog', () => {
  expect(() => getBasePrice({ ...SANTA_FE, model: 'Sorento' })).toThrow(
    'We have no market prices for "Sorento" yet.',
  );
});

test('refuses a year outside the catalog', () => {
  expect(() => getBasePrice({ ...SANTA_FE, year: 2009 })).toThrow(
    'We have no market prices for the 2009 Santa Fe yet.',
  );
});

test('gives a wider spread when the trim is unknown', () => {
  const knownTrim = getPriceSpread(priceModel, SANTA_FE);
  const unknownTrim = getPriceSpread(priceModel, { ...SANTA_FE, trimId: null });

  expect(unknownTrim.p90 - unknownTrim.p10).toBeGreaterThan(
    knownTrim.p90 - knownTrim.p10,
  );
});
