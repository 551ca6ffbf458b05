import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { ModelTrend, ModelTrendMonth } from '../../services/api/generated';
import { formatInteger } from '../../utils/formatNumbers';
import { CarArtwork, getModelPaint } from '../artwork';
import { Column, Row, Text } from '../ui';
import { formatShare, getChangeColor, MISSING_FIGURE } from './trendText';
import { useTrendText } from './useTrendText';

interface MonthReadoutProps {
  trend: ModelTrend;
  figures: ModelTrendMonth;
  /** The color of the model's bars. */
  color: string;
  /** True beside another readout, where the name replaces the unit and the picture sits above. */
  isCompared: boolean;
}

/** One model's figures for the selected month. */
export function MonthReadout({
  trend,
  figures,
  color,
  isCompared,
}: MonthReadoutProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { describeModelChange } = useTrendText();
  const { value, rank, share, change, isPartial } = figures;
  const label = isCompared
    ? localize(trend.name)
    : t(`trends.${trend.metric}.name`);
  const standing = [
    value === null && t('trends.model.noFigure'),
    rank !== null && t('trends.ranking.rank', { rank }),
    share !== null && t('trends.model.share', { percent: formatShare(share) }),
  ];
  const artwork = (
    <CarArtwork bodyType={trend.bodyType} paint={getModelPaint(trend.model)} />
  );
  return (
    <Column accessible isFlexible gap="none">
      {isCompared && <View style={styles.comparedArtwork}>{artwork}</View>}
      <Row align="flex-start" justify="space-between">
        <Column gap="none" style={styles.shrinking}>
          <Row>
            {isCompared && (
              <View style={[styles.swatch, { backgroundColor: color }]} />
            )}
            <Text variant="label" style={styles.shrinking}>
              {isPartial ? t('trends.model.soFar', { label }) : label}
            </Text>
          </Row>
          <Text
            variant="headline"
            hasFigures
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value === null ? MISSING_FIGURE : formatInteger(value)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {standing.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {!isCompared && <View style={styles.artwork}>{artwork}</View>}
      </Row>
      <Text variant="label" color={getChangeColor(change)}>
        {describeModelChange(figures)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  swatch: { width: 8, height: 8, borderRadius: radii.full },
  comparedArtwork: { width: '88%' },
  artwork: { flex: 1, minWidth: 64, maxWidth: 176 },
});
