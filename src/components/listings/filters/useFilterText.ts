import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useGetCatalogQuery } from '../../../services/api/generated';
import type { ListingCriteria } from '../../../services/api/listingPagesApi';
import { formatShortPrice } from '../../../utils/formatNumbers';
import {
  FILTER_FIELDS,
  type FilterName,
  type RangeFilterName,
} from '../../../services/api/listingCriteria';

/** Returns a formatter for the values of each range filter. */
export function useRangeFormatters() {
  const { t } = useTranslation();
  const { language, formatMileage } = useFormat();
  return {
    price: (amountKrw: number) => formatShortPrice(amountKrw, language),
    year: (year: number) => t('listings.filter.yearValue', { year }),
    mileage: formatMileage,
  };
}

/** Returns a function that describes one filter of `criteria`, or gives undefined when that filter is not set. */
export function useFilterText(criteria: ListingCriteria) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { data: catalog } = useGetCatalogQuery();
  const formatters = useRangeFormatters();

  function describeModels() {
    const [firstModel, ...otherModels] = criteria.models ?? [];
    const entry = firstModel
      ? catalog?.models.find(({ model }) => model === firstModel)
      : catalog?.brands.find(({ brand }) => brand === criteria.brand);
    const model = entry ? localize(entry.name) : firstModel;
    return otherModels.length > 0
      ? t('listings.filter.moreModels', { model, count: otherModels.length })
      : model;
  }

  function describeRange(name: RangeFilterName) {
    const [minimum, maximum] = FILTER_FIELDS[name].map(field => {
      const value = criteria[field];
      return value ? formatters[name](value) : undefined;
    });
    if (minimum && maximum) {
      return minimum === maximum ? minimum : `${minimum} – ${maximum}`;
    }
    if (minimum) {
      return t('listings.filter.from', { value: minimum });
    }
    return maximum && t('listings.filter.upTo', { value: maximum });
  }

  return (name: FilterName) =>
    name === 'model' ? describeModels() : describeRange(name);
}
