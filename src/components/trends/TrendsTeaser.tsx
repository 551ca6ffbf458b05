import { useTranslation } from 'react-i18next';
import { DEFAULT_TREND_SELECTION } from '../../store/trendsSlice';
import { Section } from '../ui';
import { TrendsCard } from './TrendsCard';

export function TrendsTeaser() {
  const { t } = useTranslation();
  return (
    <Section title={t('trends.teaser.title')}>
      <TrendsCard selection={DEFAULT_TREND_SELECTION} />
    </Section>
  );
}
