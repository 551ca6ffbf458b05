import type { PriceModel } from '../pricing/service.js';
import type { SearchFilter } from './searchSchemas.js';

/** A listing has all of `hashtags` and `options`, and one value of each other list. */
export interface SearchCriteria extends Omit<SearchFilter, 'query'> {
  trimIds?: string[];
  fuels?: string[];
  colors?: string[];
  options?: string[];
  plates?: string[];
  years?: number[];
}

export function resolveCriteria(
  _priceModel: PriceModel,
  filter: SearchFilter,
): SearchCriteria | null {
  return filter;
}
