import { useTranslation } from 'react-i18next';
import type { ListingCount, ListingSummary } from '../services/api/generated';
import { formatInteger } from '../utils/formatNumbers';
import { useFormat } from './useFormat';
import { useVehicleText } from './useVehicleText';

export function useListingText() {
  const { t } = useTranslation();
  const { localize, formatMileage } = useFormat();
  return {
    formatName: useVehicleText().formatName,
    /** "48,200 km · Hybrid Premium", with the fuel in place of an unknown trim. */
    formatSpecs: ({ mileageKm, trimName, fuelName }: ListingSummary) =>
      `${formatMileage(mileageKm)} · ${localize(trimName ?? fuelName)}`,
    /** "12 cars", or "1,000+ cars" for a capped count. */
    formatCount: (
      { count, isCapped }: ListingCount,
      key: 'listings.count' | 'listings.filter.show' = 'listings.count',
    ) =>
      t(key, { count, figure: formatInteger(count) + (isCapped ? '+' : '') }),
  };
}
