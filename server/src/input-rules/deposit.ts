const AMOUNT_PATTERN = /^₩?\s*(\d+|\d{1,3}(?:[, ]\d{3})+)\s*(?:원|won)?$/i;

export interface DepositRange {
  minimumKrw: number;
  maximumKrw: number;
}

export function isDepositInRange(
  depositKrw: number,
  range: DepositRange,
): boolean {
  return depositKrw >= range.minimumKrw && depositKrw <= range.maximumKrw;
}

/** Returns whole won, or null for malformed input or an amount outside `range`. */
export function parseDeposit(
  input: string,
  range: DepositRange,
): number | null {
  const digits = AMOUNT_PATTERN.exec(input.normalize('NFKC').trim())?.[1];
  if (digits === undefined) {
    return null;
  }
  const depositKrw = Number(digits.replace(/[, ]/g, ''));
  return isDepositInRange(depositKrw, range) ? depositKrw : null;
}
