import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { TrendItem, Trends } from '../../services/api/generated';
import { formatInteger } from '../../utils/formatNumbers';
import { CarArtwork, getModelPaint } from '../artwork';
import { Badge, Card, Column, Divider, Row, Text } from '../ui';
import { AccentGlow } from './AccentGlow';
import { FigureStrip } from './FigureStrip';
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
  const { describeSource, describeSummary, getComparisonLabel } =
    useTrendText();
  const { metric, previousMonth, sameMonthLastYear } = trends;
  return (
    <Card isLarge isFlush>
      <AccentGlow />
      <Column gap="sm" style={styles.body}>
        <Row justify="space-between">
          <Column accessible gap="none" style={styles.leader}>
            <Text variant="overline">{t(`trends.${metric}.leader`)}</Text>
            <Text variant="headline">{localize(leader.name)}</Text>
          </Column>
          <View style={styles.artwork}>
            <CarArtwork
              bodyType={leader.bodyType}
              paint={getModelPaint(leader.model)}
            />
          </View>
        </Row>
        <Text variant="caption">{describeSummary(trends)}</Text>
        {(trends.isPartial || trends.source !== null) && (
          <Row canWrap gap="xs">
            {trends.isPartial && (
              <PartialBadge dayCount={trends.elapsedDayCount} />
            )}
            {trends.source !== null && (
              <Badge label={describeSource(trends.source)} />
            )}
          </Row>
        )}
      </Column>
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
  body: { padding: spacing.lg, paddingVertical: spacing.md },
  leader: { flexShrink: 1 },
  artwork: { flex: 1, minWidth: 64, maxWidth: 176 },
});
