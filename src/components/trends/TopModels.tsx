import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { Trends } from '../../services/api/generated';
import { HorizontalBar } from '../charts/HorizontalBar';
import { Column, Row, Text } from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';
import { RankChange } from './RankChange';
import { useTrendText } from './useTrendText';

export const TOP_MODEL_COUNT = 3;

interface TopModelsProps {
  trends: Trends;
  hasArtwork: boolean;
}

/** The top three as a small bar chart. */
export function TopModels({ trends, hasArtwork }: TopModelsProps) {
  const { localize } = useFormat();
  const { formatCount } = useTrendText();
  const maximumValue = Math.max(...trends.items.map(item => item.value));
  return trends.items.slice(0, TOP_MODEL_COUNT).map(item => (
    <Row key={item.rank}>
      {hasArtwork && (
        <View style={styles.artwork}>
          <ModelArtwork car={item} />
        </View>
      )}
      <Column isFlexible gap="xs">
        <Row canWrap justify="space-between" style={styles.labels}>
          <Row>
            <Text
              variant="bodyStrong"
              color={item.rank === 1 ? 'accent' : 'textSecondary'}
              hasFigures
            >
              {item.rank}
            </Text>
            <Text variant="bodyStrong">{localize(item.name)}</Text>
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
    </Row>
  ));
}

const styles = StyleSheet.create({
  artwork: { width: '27%', marginLeft: -spacing.xs },
  labels: { rowGap: 0 },
});
