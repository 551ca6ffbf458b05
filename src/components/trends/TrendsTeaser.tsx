import { useTranslation } from 'react-i18next';
import { useGetTrendsQuery } from '../../services/api/generated';
import { DEFAULT_TREND_SELECTION } from '../../store/trendsSlice';
import { Section } from '../ui';
import { TrendsCard } from './TrendsCard';

/** Renders nothing until a model has been ranked. */
export function TrendsTeaser() {
  const { t } = useTranslation();
  const { data: trends } = useGetTrendsQuery(DEFAULT_TREND_SELECTION);
  if (trends?.items.length === 0) {
    return null;
  }
  return (
    <Section title={t('trends.teaser.title')}>
      <TrendsCard selection={DEFAULT_TREND_SELECTION} />
    </Section>
  );
}
