import { useFormat } from '../../hooks/useFormat';
import { useListingText } from '../../hooks/useListingText';
import type { ListingSummary } from '../../services/api/generated';
import { Column, Text } from '../ui';

/** The trim above the mileage, for a column too narrow for both on one line. */
export function ListingSpecs({ listing }: { listing: ListingSummary }) {
  const { formatMileage } = useFormat();
  const { formatTrim } = useListingText();
  return (
    <Column gap="none">
      <Text variant="caption" color="textSecondary">
        {formatTrim(listing)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatMileage(listing.mileageKm)}
      </Text>
    </Column>
  );
}
