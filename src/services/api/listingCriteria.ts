import type { ListingCriteria } from './listingPagesApi';

/** The two criteria fields that each group of the filter sheet sets. */
export const FILTER_FIELDS = {
  model: ['brand', 'models'],
  price: ['minPriceKrw', 'maxPriceKrw'],
  year: ['minYear', 'maxYear'],
  mileage: ['minMileageKm', 'maxMileageKm'],
} as const;

export type FilterName = keyof typeof FILTER_FIELDS;
export type RangeFilterName = Exclude<FilterName, 'model'>;

export const FILTER_NAMES = Object.keys(FILTER_FIELDS) as FilterName[];

const MAXIMUM_QUERY_LENGTH = 100;

/** Drops empty fields and sorts the rest, so that equal searches share one offline cache entry. */
export function normalizeCriteria(criteria: ListingCriteria): ListingCriteria {
  const query = criteria.query?.trim().slice(0, MAXIMUM_QUERY_LENGTH);
  return Object.fromEntries(
    Object.entries({ ...criteria, query })
      .filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value))
      .sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

export function hasAnyFilter(criteria: ListingCriteria): boolean {
  return Object.keys(criteria).some(field => field !== 'sort');
}

export function clearFilters(
  criteria: ListingCriteria,
  filterNames: FilterName[],
): ListingCriteria {
  const remainingCriteria = { ...criteria };
  for (const field of filterNames.flatMap(name => FILTER_FIELDS[name])) {
    delete remainingCriteria[field];
  }
  return remainingCriteria;
}

export function toggleItem<Item>(items: Item[] = [], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}
