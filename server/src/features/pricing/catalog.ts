import { BRANDS, MODEL_ALIASES, OPTIONS } from './catalogNames.js';
import { createUnknownModelError, createUnknownYearError } from './errors.js';
import {
  getDataMonth,
  type Coefficients,
  type FittedModel,
  type FittedTrim,
  type PriceModel,
} from './priceModel.js';
import type { Catalog, CatalogModel, Trim, TrimList } from './schemas.js';
import { findTrimYear, getUsualOptions } from './valuation.js';

/** Removes the differences of case, width, spacing and punctuation between spellings of a name. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\-_.()]/g, '');
}

/** Returns the model's English and Korean names and its aliases. */
export function getModelNames({
  model,
  name,
}: Pick<CatalogModel, 'model' | 'name'>): string[] {
  return [name.en, name.ko, ...(MODEL_ALIASES.get(model) ?? [])];
}

const BRAND_PREFIX = new RegExp(
  `^(${BRANDS.flatMap(({ name }) => [name.en, name.ko].map(normalizeName)).join('|')})`,
);

/** Resolves a whole model name as people type it, with or without its brand. */
export function findModel<Model extends CatalogModel>(
  { models }: { models: Model[] },
  text: string,
): Model | null {
  const exactMatch = models.find(({ model }) => model === text);
  if (exactMatch) {
    return exactMatch;
  }
  const searchName = normalizeName(text).replace(BRAND_PREFIX, '');
  return (
    models.find(model =>
      getModelNames(model).some(name => normalizeName(name) === searchName),
    ) ?? null
  );
}

/** Throws a 422 ApiError when the model or its year is outside the catalog. */
export function getFittedModel(
  coefficients: Coefficients,
  model: string,
  year: number,
): FittedModel {
  const fittedModel = findModel(coefficients, model);
  if (!fittedModel) {
    throw createUnknownModelError(model);
  }
  if (!fittedModel.years.includes(year)) {
    throw createUnknownYearError(fittedModel, year);
  }
  return fittedModel;
}

/** Whether `text` is the trim's identifier or one of its names. */
export function matchesTrim(
  { trimId, name }: FittedTrim,
  text: string,
): boolean {
  return (
    trimId === text ||
    [name.en, name.ko].map(normalizeName).includes(normalizeName(text))
  );
}

/** Returns the trims whose generation covers `year`, the most advertised first. */
export function getTrimsOfYear(
  { trims }: FittedModel,
  year: number,
): FittedTrim[] {
  const getCount = (trim: FittedTrim) =>
    findTrimYear(trim, year)?.sampleCount ?? 0;
  return trims
    .filter(trim => findTrimYear(trim, year))
    .sort((left, right) => getCount(right) - getCount(left));
}

export function toTrim(trim: FittedTrim, year: number): Trim {
  const { trimId, name, generation, fuel } = trim;
  return {
    trimId,
    name,
    generation,
    fuel,
    // A year without listings is priced from the trim's other years.
    sampleCount: findTrimYear(trim, year)?.sampleCount || trim.sampleCount,
    usualOptions: getUsualOptions([trim], year),
  };
}

/** Resolves a trimId, or a name to the most advertised trim that has it. Null outside the catalog too. */
export function findTrim(
  priceModel: PriceModel,
  { model, year }: { model: string; year: number },
  text: string,
): Trim | null {
  const fittedModel = findModel(priceModel, model);
  const trim =
    fittedModel &&
    getTrimsOfYear(fittedModel, year).find(candidate =>
      matchesTrim(candidate, text),
    );
  return trim ? toTrim(trim, year) : null;
}

/** Whether the trim was advertised in `year`, or both before and after it. */
function isOnSale(trim: FittedTrim, year: number): boolean {
  const observedYears = trim.years
    .filter(entry => entry.sampleCount > 0)
    .map(entry => entry.year);
  return (
    Math.min(...observedYears) <= year && year <= Math.max(...observedYears)
  );
}

export function listTrims(
  priceModel: PriceModel,
  model: string,
  year: number,
): TrimList {
  const trims = getTrimsOfYear(getFittedModel(priceModel, model, year), year);
  return {
    usualOptions: getUsualOptions(trims, year),
    trims: trims
      .filter(trim => isOnSale(trim, year))
      .map(trim => toTrim(trim, year)),
  };
}

export function toCatalog(priceModel: PriceModel): Catalog {
  return {
    modelVersion: priceModel.modelVersion,
    dataMonth: getDataMonth(priceModel),
    brands: BRANDS,
    options: OPTIONS,
    models: priceModel.models.map(
      ({ model, name, brand, bodyType, years }) => ({
        model,
        name,
        brand,
        bodyType,
        years,
      }),
    ),
  };
}
