import type { CsvRow } from '../../csv/csvRow.js';
import { readCsvFile } from '../../csv/readCsv.js';
import { MAXIMUM_MILEAGE_KM, parseMileage } from '../../input-rules/mileage.js';
import { parseIntegerCell } from '../../csv/cells.js';
import { findModel, normalizeName } from './catalog.js';
import { BODY_TYPES, OPTION_CODES, OPTIONS } from './catalogNames.js';
import type { CarDescription } from './estimator.js';
import { getBundledPriceModel } from './modelFile.js';
import { createTrimId, type Observation } from './observation.js';
import { bodyTypeSchema, brandSchema, fuelSchema } from './schemas.js';

const MINIMUM_YEAR = 1980;
const MAXIMUM_YEAR = 2100;
/** Also rejects a file whose prices are in units of 10,000 won. */
const MINIMUM_PRICE_KRW = 100_000;
const MAXIMUM_PRICE_KRW = 2_000_000_000;
/** An empty options cell means unknown, so a car without options needs its own word. */
const NO_OPTIONS = 'none';

const optionCodeByName = new Map(
  OPTIONS.flatMap(({ code, name }) =>
    [code, name.en, name.ko].map(text => [normalizeName(text), code]),
  ),
);

/** A row of predict-prices: the car, and the cells to print back. */
export interface CarRow extends Pick<CsvRow, 'lineNumber' | 'source'> {
  car: CarDescription;
}

function getOptionalText(row: CsvRow, column: string): string | undefined {
  return row.hasValue(column) ? row.getText(column) : undefined;
}

function getOptions(row: CsvRow): string[] | null {
  const text = getOptionalText(row, 'options');
  if (text === undefined) {
    return null;
  }
  if (text.toLowerCase() === NO_OPTIONS) {
    return [];
  }
  return text
    .split('|')
    .filter(name => name.trim() !== '')
    .map(name => {
      const code = optionCodeByName.get(normalizeName(name));
      if (code === undefined) {
        throw row.createError(
          `option "${name}" is not one of ${OPTION_CODES.join(', ')}. Separate options with "|".`,
        );
      }
      return code;
    });
}

function getMileage(row: CsvRow): number {
  return row.getParsed(
    'mileage_km',
    cell => parseMileage(String(parseIntegerCell(cell) ?? cell)),
    `a whole number from 0 to ${MAXIMUM_MILEAGE_KM}`,
  );
}

function parseObservation(row: CsvRow): Observation {
  const modelText = row.getText('model');
  // Another spelling of a known model must not become a second model.
  const knownModel = findModel(getBundledPriceModel(), modelText);
  const model = knownModel?.model ?? modelText;
  const generation = row.getText('generation');
  const fuel = row.getChoice('fuel', fuelSchema.options);
  const trim = row.getText('trim');
  return {
    date: row.getDate('observed_on'),
    brand: row.getChoice('brand', brandSchema.options),
    bodyType: row.hasValue('body_type')
      ? row.getChoice('body_type', bodyTypeSchema.options)
      : (BODY_TYPES.get(model) ?? 'sedan'),
    model,
    modelName: {
      en: model,
      ko: getOptionalText(row, 'model_ko') ?? knownModel?.name.ko ?? model,
    },
    generation,
    fuel,
    trimId: createTrimId(model, generation, fuel, trim),
    trimName: { en: trim, ko: getOptionalText(row, 'trim_ko') ?? trim },
    year: row.getInteger('year', MINIMUM_YEAR, MAXIMUM_YEAR),
    mileageKm: getMileage(row),
    priceKrw: row.getInteger('price_krw', MINIMUM_PRICE_KRW, MAXIMUM_PRICE_KRW),
    options: getOptions(row),
  };
}

export function readObservations(filePath: string): Promise<Observation[]> {
  return readCsvFile<string, Observation>(filePath, {
    requiredColumns: [
      'observed_on',
      'brand',
      'model',
      'generation',
      'year',
      'trim',
      'fuel',
      'mileage_km',
      'price_krw',
    ],
    optionalColumns: ['model_ko', 'trim_ko', 'body_type', 'options'],
    parseRow: parseObservation,
  });
}

/** A row without observed_on is priced on `defaultDate`. */
export function readCarRows(
  filePath: string,
  defaultDate: string,
): Promise<CarRow[]> {
  return readCsvFile<string, CarRow>(filePath, {
    requiredColumns: ['model', 'year', 'mileage_km'],
    optionalColumns: [
      'observed_on',
      'generation',
      'trim',
      'trim_ko',
      'fuel',
      'options',
    ],
    parseRow: row => ({
      lineNumber: row.lineNumber,
      source: row.source,
      car: {
        model: row.getText('model'),
        year: row.getInteger('year', MINIMUM_YEAR, MAXIMUM_YEAR),
        mileageKm: getMileage(row),
        generation: getOptionalText(row, 'generation'),
        fuel: row.hasValue('fuel')
          ? row.getChoice('fuel', fuelSchema.options)
          : undefined,
        trim: getOptionalText(row, 'trim') ?? getOptionalText(row, 'trim_ko'),
        options: getOptions(row),
        date: row.hasValue('observed_on')
          ? row.getDate('observed_on')
          : defaultDate,
      },
    }),
  });
}
