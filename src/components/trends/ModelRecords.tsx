import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { ModelTrend } from '../../services/api/generated';
import { formatInteger } from '../../utils/formatNumbers';
import { Card, Section } from '../ui';
import { FigureStrip } from '../charts/FigureStrip';
import { MISSING_FIGURE } from './trendText';

/** A model's records over the whole months of the period. */
export function ModelRecords({ trend }: { trend: ModelTrend }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const wholeMonths = trend.months.filter(
    ({ value, isPartial }) => value !== null && !isPartial,
  );
  const values = wholeMonths.map(({ value }) => value ?? 0);
  const ranks = wholeMonths.flatMap(({ rank }) => rank ?? []);
  const total = values.reduce((sum, value) => sum + value, 0);
  const bestMonth = wholeMonths[values.lastIndexOf(Math.max(...values))];
  const hasRecords = bestMonth !== undefined && total > 0;
  return (
    <Section isCompact title={t('trends.model.records')}>
      <Card isFlush>
        <FigureStrip
          cells={[
            {
              label: t('trends.model.average'),
              value: hasRecords
                ? formatInteger(total / values.length)
                : MISSING_FIGURE,
            },
            {
              label: t('trends.model.bestMonth'),
              value: hasRecords
                ? formatDate(bestMonth.month, 'monthShort')
                : MISSING_FIGURE,
            },
            {
              label: t('trends.model.bestRank'),
              value: hasRecords
                ? t('trends.ranking.rank', { rank: Math.min(...ranks) })
                : MISSING_FIGURE,
            },
          ]}
        />
      </Card>
    </Section>
  );
}
