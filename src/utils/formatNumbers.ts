import type { Language } from '../locales';

const WON_PER_MAN = 10_000;
const WON_PER_EOK = 100_000_000;

/** Adds thousands separators to the digits that end `text`. */
export function groupDigits(text: string): string {
  return text.replace(/(\d)(?=(\d{3})+$)/g, '$1,');
}

export function formatInteger(value: number): string {
  return groupDigits(String(Math.round(value)));
}

/** Every digit: ₩547,595 or 547,595원. For payments and receipts. */
export function formatExactPrice(
  amountKrw: number,
  language: Language,
): string {
  const sign = amountKrw < 0 ? '−' : '';
  const digits = formatInteger(Math.abs(amountKrw));
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

/** ₩28,800,000 or 2,880만 원. An amount that is not a multiple of 10,000 keeps every digit. */
export function formatPrice(amountKrw: number, language: Language): string {
  if (language === 'en' || amountKrw === 0 || amountKrw % WON_PER_MAN !== 0) {
    return formatExactPrice(amountKrw, language);
  }
  const eokCount = Math.floor(Math.abs(amountKrw) / WON_PER_EOK);
  const manCount = (Math.abs(amountKrw) % WON_PER_EOK) / WON_PER_MAN;
  const parts = [
    eokCount > 0 && `${formatInteger(eokCount)}억`,
    manCount > 0 && `${formatInteger(manCount)}만`,
  ];
  return `${amountKrw < 0 ? '−' : ''}${parts.filter(Boolean).join(' ')} 원`;
}

/** ₩25M or 2,500만 원. For the round amounts of filters and budgets. */
export function formatShortPrice(
  amountKrw: number,
  language: Language,
): string {
  return language === 'ko'
    ? formatPrice(amountKrw, language)
    : `₩${amountKrw / 1_000_000}M`;
}

export interface PriceRange {
  lowKrw: number;
  highKrw: number;
}

/** ₩24.11–26.11M or 2,411~2,611만 원. Exact for ends that are multiples of 10,000. */
export function formatPriceRange(
  { lowKrw, highKrw }: PriceRange,
  language: Language,
): string {
  if (language === 'en') {
    return `₩${(lowKrw / 1_000_000).toFixed(2)}–${(highKrw / 1_000_000).toFixed(2)}M`;
  }
  const omittedUnit = highKrw < WON_PER_EOK ? '만 원' : ' 원';
  return `${formatPrice(lowKrw, language).replace(omittedUnit, '')}~${formatPrice(highKrw, language)}`;
}

export function formatSignedPrice(
  amountKrw: number,
  language: Language,
): string {
  return (amountKrw > 0 ? '+' : '') + formatPrice(amountKrw, language);
}

export function formatMileage(mileageKm: number, language: Language): string {
  return `${formatInteger(mileageKm)}${language === 'ko' ? '' : ' '}km`;
}

/** ₩25M or 2,500만, for a round tick of a chart axis. */
export function formatAxisPrice(amountKrw: number, language: Language): string {
  if (language === 'en' || amountKrw === 0) {
    return amountKrw === 0 ? '0' : `₩${amountKrw / 1_000_000}M`;
  }
  return amountKrw >= WON_PER_EOK
    ? `${amountKrw / WON_PER_EOK}억`
    : `${formatInteger(amountKrw / WON_PER_MAN)}만`;
}

/** 150k km or 15만km, for a round tick of a chart axis. */
export function formatAxisMileage(
  mileageKm: number,
  language: Language,
): string {
  if (mileageKm === 0) {
    return '0';
  }
  return language === 'ko'
    ? `${mileageKm / 10_000}만km`
    : `${mileageKm / 1000}k km`;
}
