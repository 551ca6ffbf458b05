export const MAXIMUM_MILEAGE_KM = 500_000;

const MILEAGE_PATTERN = /^(\d+|\d{1,3}(?:[, ]\d{3})+)\s*(?:km)?$/i;

/** Returns whole kilometers, or null for malformed or out-of-range input. NFKC converts full-width digits and "㎞". */
export function parseMileage(input: string): number | null {
  const digits = MILEAGE_PATTERN.exec(input.normalize('NFKC').trim())?.[1];
  if (digits === undefined) {
    return null;
  }
  const mileageKm = Number(digits.replace(/[, ]/g, ''));
  return mileageKm <= MAXIMUM_MILEAGE_KM ? mileageKm : null;
}
