import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { Trends } from '../../services/api/generated';
import { HorizontalBar } from '../charts/HorizontalBar';
import { Column, Row, Text } from '../ui';
import { RankChange } from './RankChange';
import { useTrendText } from './useTrendText';

export const TOP_MODEL_COUNT = 3;

/** The top three as a small bar chart. */
export function TopModels({ trends }: { trends: Trends }) {
  const { localize } = useFormat();
  const { formatCount } = useTrendText();
  const maximumValue = Math.max(...trends.items.map(item => item.value));
  return trends.items.slice(0, TOP_MODEL_COUNT).map(item => (
    <Column key={item.rank} gap="xs">
      <Row>
        <Text
          variant="bodyStrong"
          color={item.rank === 1 ? 'accent' : 'textSecondary'}
          hasFigures
        >
          {item.rank}
        </Text>
        <Row isFlexible>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {localize(item.name)}
          </Text>
          {item.rankChange !== 0 && <RankChange item={item} />}
        </Row>
        <Text variant="label" color="textSecondary" hasFigures>
          {formatCount(trends.metric, item.value)}
        </Text>
      </Row>
      <Row>
        <HorizontalBar
          fraction={item.value / maximumValue}
          isHighlighted={item.rank === 1}
          height={10}
        />
      </Row>
    </Column>
  ));
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
