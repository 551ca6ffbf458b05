import { useTranslation } from 'react-i18next';
import type { ListingCriteria } from '../../../services/api/listingPagesApi';
import {
  FILTER_FIELDS,
  type RangeFilterName,
} from '../../../services/api/listingCriteria';
import { Column, Row, Text } from '../../ui';
import { RangeSlider } from './RangeSlider';
import { useFilterText, useRangeFormatters } from './useFilterText';

const STEP_SIZES = { price: 5_000_000, year: 1, mileage: 10_000 };
// Keeps the steps far enough apart for a thumb when one car is far above the rest.
const MAXIMUM_STEP_COUNT = 30;

interface RangeFilterProps {
  name: RangeFilterName;
  bounds: { min: number; max: number };
  criteria: ListingCriteria;
  /** True when the sheet holds only this filter, so its title is the filter's label. */
  isExpanded: boolean;
  onChange(changes: ListingCriteria): void;
}

/** A thumb at its end of the track sets no limit. */
export function RangeFilter({
  name,
  bounds,
  criteria,
  isExpanded,
  onChange,
}: RangeFilterProps) {
  const { t } = useTranslation();
  const describeFilter = useFilterText(criteria);
  const formatValue = useRangeFormatters()[name];
  const label = t(`listings.filter.${name}`);
  const description = describeFilter(name);
  const valueText = description ?? t('listings.filter.any');
  const [minimumField, maximumField] = FILTER_FIELDS[name];

  const stepSize = STEP_SIZES[name];
  const firstValue = Math.max(Math.floor(bounds.min / stepSize), 1) * stepSize;
  const stepCount = Math.ceil((bounds.max - firstValue) / stepSize);
  const lastIndex = Math.min(Math.max(stepCount, 1), MAXIMUM_STEP_COUNT);
  const toValue = (index: number) => firstValue + index * stepSize;
  const toIndex = (value: number) =>
    Math.min(Math.max((value - firstValue) / stepSize, 0), lastIndex);

  return (
    <Column gap="none">
      <Row justify={isExpanded ? 'center' : 'space-between'} canWrap>
        {!isExpanded && (
          <Text role="heading" variant="subtitle">
            {label}
          </Text>
        )}
        <Text
          variant={isExpanded ? 'title' : 'bodyStrong'}
          color={description ? 'accent' : 'textSecondary'}
          hasFigures
        >
          {valueText}
        </Text>
      </Row>
      <RangeSlider
        lastIndex={lastIndex}
        value={[
          toIndex(criteria[minimumField] ?? 0),
          toIndex(criteria[maximumField] ?? Infinity),
        ]}
        thumbLabels={[
          t('listings.filter.minimum', { label }),
          t('listings.filter.maximum', { label }),
        ]}
        valueText={valueText}
        onChange={([lowerIndex, upperIndex]) =>
          onChange({
            [minimumField]: lowerIndex > 0 ? toValue(lowerIndex) : undefined,
            [maximumField]:
              upperIndex < lastIndex ? toValue(upperIndex) : undefined,
          })
        }
      />
      <Row aria-hidden justify="space-between">
        {[0, lastIndex].map(index => (
          <Text key={index} variant="micro" color="textTertiary">
            {formatValue(toValue(index))}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
