import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useGetListingFiltersQuery } from '../../../services/api/generated';
import type { ListingCriteria } from '../../../services/api/listingPagesApi';
import {
  FILTER_NAMES,
  hasAnyFilter,
  type FilterName,
} from '../../../services/api/listingCriteria';
import { Chip, ChipRow } from '../../ui';
import { FilterSheet } from './FilterSheet';
import { useFilterText } from './useFilterText';

interface FilterBarProps {
  criteria: ListingCriteria;
  onApply(criteria: ListingCriteria): void;
  onReset(): void;
}

export function FilterBar({ criteria, onApply, onReset }: FilterBarProps) {
  const { t } = useTranslation();
  const describeFilter = useFilterText(criteria);
  const bounds = useGetListingFiltersQuery().data?.bounds;
  const [openFilterNames, setOpenFilterNames] = useState<FilterName[]>();
  const isFiltered = hasAnyFilter(criteria);

  function openSheet(filterNames: FilterName[]) {
    Keyboard.dismiss();
    setOpenFilterNames(filterNames);
  }

  function applyDraft(draft: ListingCriteria) {
    setOpenFilterNames(undefined);
    onApply(draft);
  }

  // Null bounds mean that no car is on sale.
  if (bounds === null && !isFiltered) {
    return null;
  }
  // Active filters come first, so that they are visible without scrolling.
  const filterNames = [
    ...FILTER_NAMES.filter(name => describeFilter(name)),
    ...FILTER_NAMES.filter(name => !describeFilter(name)),
  ];
  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          label={t('listings.filter.title')}
          trailingIcon={SlidersHorizontal}
          disabled={!bounds}
          onPress={() => openSheet(FILTER_NAMES)}
        />
        {filterNames.map(name => (
          <Chip
            key={name}
            role="button"
            label={describeFilter(name) ?? t(`listings.filter.${name}`)}
            isSelected={!!describeFilter(name)}
            trailingIcon={ChevronDown}
            disabled={!bounds}
            onPress={() => openSheet([name])}
          />
        ))}
        {isFiltered && (
          <Chip
            role="button"
            label={t('listings.filter.clearAll')}
            trailingIcon={RotateCcw}
            onPress={onReset}
          />
        )}
      </ChipRow>
      {bounds && openFilterNames && (
        <FilterSheet
          filterNames={openFilterNames}
          bounds={bounds}
          criteria={criteria}
          onApply={applyDraft}
          onClose={() => setOpenFilterNames(undefined)}
        />
      )}
    </>
  );
}
