import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { TrendItem, Trends } from '../../services/api/generated';
import { formatInteger } from '../../utils/formatNumbers';
import { CarArtwork, getModelPaint } from '../artwork';
import { FigureStrip } from '../charts/FigureStrip';
import { AccentGlow, Card, Column, Divider, Row, Text } from '../ui';
import { PartialBadge } from './PartialBadge';
import { formatChange, getChangeColor } from './trendText';
import { useTrendText } from './useTrendText';

export function TrendSummary({
  trends,
  leader,
}: {
  trends: Trends;
  leader: TrendItem;
}) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { describeSource, getComparisonLabel } = useTrendText();
  const { metric, previousMonth, sameMonthLastYear } = trends;
  return (
    <Card isLarge isFlush>
      <AccentGlow />
      <Row justify="space-between" style={styles.body}>
        <Column accessible gap="xs" align="flex-start" style={styles.leader}>
          <Column gap="none">
            <Text variant="overline">{t(`trends.${metric}.leader`)}</Text>
            <Text variant="title">{localize(leader.name)}</Text>
          </Column>
          {trends.isPartial && (
            <PartialBadge dayCount={trends.elapsedDayCount} />
          )}
          {trends.source !== null && (
            <Text variant="micro" color="textSecondary">
              {describeSource(trends.source)}
            </Text>
          )}
        </Column>
        <View style={styles.artwork}>
          <CarArtwork
            bodyType={leader.bodyType}
            paint={getModelPaint(leader.model)}
          />
        </View>
      </Row>
      <Divider />
      <FigureStrip
        cells={[
          {
            label: t(`trends.${metric}.total`),
            value: formatInteger(trends.total),
          },
          {
            label: getComparisonLabel(previousMonth),
            value: formatChange(previousMonth.change),
            color: getChangeColor(previousMonth.change),
          },
          {
            label: t('trends.comparison.versusYear'),
            value: formatChange(sameMonthLastYear.change),
            color: getChangeColor(sameMonthLastYear.change),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  leader: { flexShrink: 1 },
  artwork: { flex: 1, minWidth: 96, maxWidth: 184 },
});
