import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useFormat';
import { createTrendText } from './trendText';

export function useTrendText() {
  return createTrendText(useTranslation().t, useLanguage());
}
