export const MAXIMUM_NOTES_LENGTH = 1000;
export const MAXIMUM_LINE_DETAIL_LENGTH = 80;
export const MAXIMUM_LINE_COUNT = 20;

/** Rejects an amount typed in units of 10,000 won, such as "30" for 300,000. */
export const MINIMUM_LINE_AMOUNT_KRW = 10_000;
export const MAXIMUM_LINE_AMOUNT_KRW = 100_000_000;

/** An offer that differs from the estimate's base by more than this needs a second confirmation. */
export const LARGE_DEVIATION_PERCENT = 15;

export const OFFER_VALIDITY_HOURS = 72;

/** The reasons that an appraiser can choose. The engine adds the only `mileage` line. */
export const MANUAL_LINE_REASONS = [
  'bodywork',
  'accidentRepair',
  'tires',
  'interior',
  'mechanical',
  'equipment',
  'serviceHistory',
  'condition',
  'other',
] as const;
export type ManualLineReason = (typeof MANUAL_LINE_REASONS)[number];

export const LINE_REASON_NAMES = {
  mileage: { en: 'Mileage correction', ko: '주행거리 보정' },
  bodywork: { en: 'Paint and bodywork', ko: '외판·도장' },
  accidentRepair: { en: 'Accident repair', ko: '사고 수리' },
  tires: { en: 'Tyres and wheels', ko: '타이어·휠' },
  interior: { en: 'Interior', ko: '실내' },
  mechanical: { en: 'Engine and chassis', ko: '엔진·하체' },
  equipment: { en: 'Options and keys', ko: '옵션·차 키' },
  serviceHistory: { en: 'Service history', ko: '정비 이력' },
  condition: { en: 'Overall condition', ko: '관리 상태' },
  other: { en: 'Other', ko: '기타' },
};

const AMOUNT_PATTERN = /^₩?\s*(\d+|\d{1,3}(?:,\d{3})+)\s*원?$/;

export function isLineAmountInRange(amountKrw: number): boolean {
  const magnitudeKrw = Math.abs(amountKrw);
  return (
    magnitudeKrw >= MINIMUM_LINE_AMOUNT_KRW &&
    magnitudeKrw <= MAXIMUM_LINE_AMOUNT_KRW
  );
}

/** Returns unsigned whole won, or null for malformed input. */
export function parseAmount(input: string): number | null {
  const digits = AMOUNT_PATTERN.exec(input.normalize('NFKC').trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(/,/g, ''));
}

/** `other` explains nothing without a detail. */
export function isLineExplained(line: {
  reason: string | null;
  detail: string;
}): boolean {
  return line.reason !== 'other' || line.detail.trim() !== '';
}

export function computeOffer(
  baseKrw: number,
  lines: { amountKrw: number }[],
): number {
  return lines.reduce((totalKrw, line) => totalKrw + line.amountKrw, baseKrw);
}

export function isLargeDeviation(baseKrw: number, offerKrw: number): boolean {
  return Math.abs(offerKrw - baseKrw) * 100 > baseKrw * LARGE_DEVIATION_PERCENT;
}
