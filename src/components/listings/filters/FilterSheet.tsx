import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useListingText } from '../../../hooks/useListingText';
import {
  useCountListingsQuery,
  useGetCatalogQuery,
  type ListingFilters,
} from '../../../services/api/generated';
import type { ListingCriteria } from '../../../services/api/listingPagesApi';
import {
  clearFilters,
  normalizeCriteria,
  type FilterName,
} from '../../../services/api/listingCriteria';
import { Button, QueryView, Row, Sheet, Skeleton } from '../../ui';
import { ModelFilter } from './ModelFilter';
import { RangeFilter } from './RangeFilter';

const COUNT_DELAY_MS = 150;
const BOUND_FIELDS = {
  price: 'priceKrw',
  year: 'year',
  mileage: 'mileageKm',
} as const;

interface FilterSheetProps {
  filterNames: FilterName[];
  bounds: NonNullable<ListingFilters['bounds']>;
  criteria: ListingCriteria;
  onApply(criteria: ListingCriteria): void;
  onClose(): void;
}

/** Edits a draft of `criteria`. Closing the sheet discards the draft. */
export function FilterSheet({
  filterNames,
  bounds,
  criteria,
  onApply,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const { formatCount } = useListingText();
  const catalogQuery = useGetCatalogQuery();
  const [draft, setDraft] = useState(criteria);
  const countQuery = useCountListingsQuery(
    useDebouncedValue(draft, COUNT_DELAY_MS),
  );
  // `data` is the previous count while the next one loads, which keeps the label steady during a drag.
  const matches = countQuery.isError ? undefined : countQuery.data;
  const onlyFilterName = filterNames.length === 1 ? filterNames[0] : undefined;

  function updateDraft(changes: ListingCriteria) {
    setDraft(previous => normalizeCriteria({ ...previous, ...changes }));
  }

  function getApplyLabel() {
    if (!matches) {
      return t('listings.filter.showUncounted');
    }
    return matches.count === 0
      ? t('listings.filter.noMatch')
      : formatCount(matches, 'listings.filter.show');
  }

  return (
    <Sheet
      isVisible
      title={t(`listings.filter.${onlyFilterName ?? 'title'}`)}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('listings.filter.reset')}
            onPress={() => setDraft(clearFilters(draft, filterNames))}
          />
          <Button
            label={getApplyLabel()}
            aria-live="polite"
            onPress={() => onApply(draft)}
            style={styles.apply}
          />
        </Row>
      }
    >
      {filterNames.map(name =>
        name === 'model' ? (
          <QueryView
            key={name}
            query={catalogQuery}
            skeleton={<Skeleton height={136} />}
          >
            {catalog => (
              <ModelFilter
                catalog={catalog}
                criteria={draft}
                isExpanded={name === onlyFilterName}
                onChange={updateDraft}
              />
            )}
          </QueryView>
        ) : (
          <RangeFilter
            key={name}
            name={name}
            bounds={bounds[BOUND_FIELDS[name]]}
            criteria={draft}
            isExpanded={name === onlyFilterName}
            onChange={updateDraft}
          />
        ),
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ apply: { flex: 1 } });
