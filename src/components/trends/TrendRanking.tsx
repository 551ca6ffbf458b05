import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, MAXIMUM_FONT_SCALE, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { TrendItem, Trends } from '../../services/api/generated';
import { formatInteger } from '../../utils/formatNumbers';
import { HorizontalBar } from '../charts/HorizontalBar';
import { RankedList } from '../charts/RankedList';
import { Column, Row, Text, Touchable } from '../ui';
import { RankChange } from './RankChange';
import { formatChange, formatShare, getChangeColor } from './trendText';
import { useTrendText } from './useTrendText';

const RANK_WIDTH = 30;
const CHANGE_WIDTH = 54;

interface TrendRankingProps {
  trends: Trends;
  onOpenModel(model: string): void;
}

export function TrendRanking({ trends, onOpenModel }: TrendRankingProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { describeItem, getComparisonLabel } = useTrendText();
  // Equal side columns give every bar the same axis.
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAXIMUM_FONT_SCALE,
  );
  const maximumValue = Math.max(...trends.items.map(item => item.value));

  function renderItem(item: TrendItem) {
    const isLeader = item.rank === 1;
    return (
      <Touchable
        aria-label={describeItem(item, trends)}
        onPress={() => onOpenModel(item.model)}
        style={styles.row}
      >
        <Column
          gap="xs"
          align="center"
          style={{ minWidth: RANK_WIDTH * fontScale }}
        >
          <Text
            variant="bodyStrong"
            color={isLeader ? 'accent' : 'text'}
            hasFigures
          >
            {item.rank}
          </Text>
          <RankChange item={item} />
        </Column>
        <Column isFlexible gap="xs">
          <Row align="baseline">
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {localize(item.name)}
            </Text>
            <Text variant="caption" color="textTertiary" style={styles.share}>
              {formatShare(item.share)}
            </Text>
            <Text variant="bodyStrong" hasFigures>
              {formatInteger(item.value)}
            </Text>
          </Row>
          <Row gap="xs">
            <HorizontalBar
              fraction={item.value / maximumValue}
              isHighlighted={isLeader}
            />
            <Text
              variant="micro"
              color={getChangeColor(item.change)}
              style={[styles.change, { minWidth: CHANGE_WIDTH * fontScale }]}
            >
              {formatChange(item.change)}
            </Text>
          </Row>
        </Column>
      </Touchable>
    );
  }

  return (
    <Column gap="xs">
      <Row aria-hidden justify="space-between" canWrap>
        <Text variant="micro" color="textTertiary">
          {t('trends.ranking.modelColumn')}
        </Text>
        <Text variant="micro" color="textTertiary">
          {t(`trends.${trends.metric}.name`)} ·{' '}
          {getComparisonLabel(trends.previousMonth)}
        </Text>
      </Row>
      <RankedList
        items={trends.items}
        getKey={item => item.model}
        renderItem={renderItem}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    // Opaque, so that rows stay legible as they pass each other.
    backgroundColor: colors.background,
  },
  name: { flexShrink: 1 },
  share: { flexGrow: 1 },
  change: { textAlign: 'right' },
});
