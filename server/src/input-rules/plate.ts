const PLATE_PATTERN = /^\d{2,3}[가-힣]\d{4}$/;

/** Returns the canonical plate, or null. NFKC composes Hangul jamo and converts full-width digits. */
export function parsePlate(input: string): string | null {
  const plate = input.normalize('NFKC').replace(/\s/g, '');
  return PLATE_PATTERN.test(plate) ? plate : null;
}
