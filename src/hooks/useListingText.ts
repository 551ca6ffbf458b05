import { useTranslation } from 'react-i18next';
import type { ListingCount, ListingSummary } from '../services/api/generated';
import { formatInteger } from '../utils/formatNumbers';
import { useFormat } from './useFormat';
import { useVehicleText } from './useVehicleText';

const DISPLACEMENT_ONLY_PATTERN = /^\d\.\d$/;

export function useListingText() {
  const { t } = useTranslation();
  const { localize, formatMileage } = useFormat();

  /** Adds the fuel to a trim such as "2.5", and puts it in place of an unknown trim. */
  function formatTrim({ trimName, fuelName }: ListingSummary) {
    if (!trimName) {
      return localize(fuelName);
    }
    const trim = localize(trimName);
    return DISPLACEMENT_ONLY_PATTERN.test(trim)
      ? `${localize(fuelName)} ${trim}`
      : trim;
  }

  return {
    formatName: useVehicleText().formatName,
    formatTrim,
    /** "48,200 km · Hybrid Premium" */
    formatSpecs: (listing: ListingSummary) =>
      `${formatMileage(listing.mileageKm)} · ${formatTrim(listing)}`,
    /** "12 cars", or "1,000+ cars" for a capped count. */
    formatCount: (
      { count, isCapped }: ListingCount,
      key: 'listings.count' | 'listings.filter.show' = 'listings.count',
    ) =>
      t(key, { count, figure: formatInteger(count) + (isCapped ? '+' : '') }),
  };
}
