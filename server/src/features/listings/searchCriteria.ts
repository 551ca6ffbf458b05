import { findModel, type PriceModel } from '../pricing/service.js';
import type { SearchFilter } from './searchSchemas.js';
import { getTermDictionary, type SearchTerm } from './searchTerms.js';
import { parseSearchText } from './searchText.js';

/** A listing has all of `hashtags` and `options`, and one value of each other list. Undefined is no condition. */
export interface SearchCriteria extends Omit<SearchFilter, 'query'> {
  trimIds?: string[];
  fuels?: string[];
  colors?: string[];
  options?: string[];
  plates?: string[];
  isAccidentFree?: true;
}

/** Returns the distinct defined values, or undefined without any. */
function collectValues<Value>(
  values: (Value | undefined)[],
): Value[] | undefined {
  const distinctValues = [...new Set(values)].filter(
    value => value !== undefined,
  );
  return distinctValues.length > 0 ? distinctValues : undefined;
}

/** Ignores the undefined lists, and returns undefined when all are. */
function intersectLists(lists: (string[] | undefined)[]): string[] | undefined {
  const [firstList, ...otherLists] = lists.filter(list => list !== undefined);
  return firstList?.filter(value =>
    otherLists.every(list => list.includes(value)),
  );
}

function getSmallestBound(
  ...bounds: (number | undefined)[]
): number | undefined {
  const definedBounds = collectValues(bounds);
  return definedBounds && Math.min(...definedBounds);
}

function getLargestBound(
  ...bounds: (number | undefined)[]
): number | undefined {
  const definedBounds = collectValues(bounds);
  return definedBounds && Math.max(...definedBounds);
}

/** Resolves brand, body type and trim to models here, because the planner treats their columns as independent. */
function resolveModels(
  priceModel: PriceModel,
  filter: SearchFilter,
  terms: SearchTerm[],
  trimIds: string[] | undefined,
): string[] | undefined {
  const listModels = (
    predicate: (model: PriceModel['models'][number]) => boolean,
  ) => priceModel.models.filter(predicate).map(({ model }) => model);
  const brands = collectValues(terms.map(term => term.brand));
  const bodyTypes = collectValues(terms.flatMap(term => term.bodyTypes));
  const models = intersectLists([
    collectValues(
      (filter.models ?? []).map(
        name => findModel(priceModel, name)?.model ?? name,
      ),
    ),
    collectValues(terms.flatMap(term => term.models)),
    brands && listModels(({ brand }) => brands.includes(brand)),
    bodyTypes && listModels(({ bodyType }) => bodyTypes.includes(bodyType)),
    trimIds &&
      listModels(({ trims }) =>
        trims.some(({ trimId }) => trimIds.includes(trimId)),
      ),
  ]);
  const otherBrandModels = listModels(
    ({ brand }) => brand !== (filter.brand ?? brand),
  );
  return models?.filter(model => !otherBrandModels.includes(model));
}

/** Combines the filters with the words of `query`. Returns null when no listing can match. */
export function resolveCriteria(
  priceModel: PriceModel,
  { query = '', ...filter }: SearchFilter,
): SearchCriteria | null {
  const parsedText = parseSearchText(getTermDictionary(priceModel), query);
  if (parsedText === null) {
    return null;
  }
  const { terms } = parsedText;
  const trimIds = intersectLists(terms.map(term => term.trimIds));
  const models = resolveModels(priceModel, filter, terms, trimIds);
  if (models?.length === 0) {
    return null;
  }
  return {
    ...filter,
    // The models already belong to the brand.
    brand: models ? undefined : filter.brand,
    models,
    trimIds,
    fuels: collectValues(terms.map(term => term.fuel)),
    colors: collectValues(terms.map(term => term.color)),
    options: collectValues(terms.map(term => term.option)),
    hashtags: collectValues([
      ...(filter.hashtags ?? []),
      ...terms.map(term => term.hashtag),
    ]),
    plates: collectValues(parsedText.plates),
    isAccidentFree: terms.find(term => term.isAccidentFree)?.isAccidentFree,
    minYear: getLargestBound(filter.minYear, parsedText.minYear),
    maxYear: getSmallestBound(filter.maxYear, parsedText.maxYear),
    minPriceKrw: getLargestBound(filter.minPriceKrw, parsedText.minPriceKrw),
    minMileageKm: getLargestBound(filter.minMileageKm, parsedText.minMileageKm),
    maxPriceKrw: getSmallestBound(filter.maxPriceKrw, parsedText.maxPriceKrw),
    maxMileageKm: getSmallestBound(
      filter.maxMileageKm,
      parsedText.maxMileageKm,
    ),
  };
}
