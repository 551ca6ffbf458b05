import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../locales';
import { formatDate, type DateStyle } from '../utils/formatDates';
import {
  formatExactPrice,
  formatMileage,
  formatPrice,
  formatPriceRange,
  formatSignedPrice,
  type PriceRange,
} from '../utils/formatNumbers';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}

/** Formatters bound to the interface language. */
export function useFormat() {
  const language = useLanguage();
  return useMemo(
    () => ({
      language,
      localize: (text: Record<Language, string>) => text[language],
      formatPrice: (amountKrw: number) => formatPrice(amountKrw, language),
      formatPriceRange: (range: PriceRange) =>
        formatPriceRange(range, language),
      formatExactPrice: (amountKrw: number) =>
        formatExactPrice(amountKrw, language),
      formatSignedPrice: (amountKrw: number) =>
        formatSignedPrice(amountKrw, language),
      formatMileage: (mileageKm: number) => formatMileage(mileageKm, language),
      formatDate: (value: string, style: DateStyle) =>
        formatDate(value, style, language),
    }),
    [language],
  );
}
