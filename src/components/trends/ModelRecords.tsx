import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { ModelTrend } from '../../services/api/generated';
import { formatInteger } from '../../utils/formatNumbers';
import { CarArtwork, getModelPaint } from '../artwork';
import { Card } from '../ui';
import { AccentGlow } from './AccentGlow';
import { FigureStrip } from './FigureStrip';
import { MISSING_FIGURE } from './trendText';

/** The model's picture above its records over the whole months of the period. */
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
    <Card isLarge isFlush>
      <AccentGlow />
      <View style={styles.artwork}>
        <CarArtwork
          bodyType={trend.bodyType}
          paint={getModelPaint(trend.model)}
        />
      </View>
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
  );
}

const styles = StyleSheet.create({
  artwork: { width: '60%', alignSelf: 'center', marginTop: spacing.sm },
});
