import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import type { TrendItem } from '../../services/api/generated';
import { Row, Text } from '../ui';
import { getChangeColor, MISSING_FIGURE } from './trendText';

/** Places gained or lost since the previous month. Blank when the months are not comparable. */
export function RankChange({ item }: { item: TrendItem }) {
  const { t } = useTranslation();
  const { isNew, rankChange } = item;
  if (isNew || !rankChange) {
    const unchangedLabel = rankChange === 0 ? MISSING_FIGURE : '';
    return (
      <Text variant="micro" color={isNew ? 'accent' : 'textTertiary'}>
        {isNew ? t('trends.ranking.new') : unchangedLabel}
      </Text>
    );
  }
  const color = getChangeColor(rankChange);
  return (
    <Row gap="none">
      <Svg width={9} height={6}>
        <Path
          d={rankChange > 0 ? 'M0 6h7L3.5 0z' : 'M0 0h7L3.5 6z'}
          fill={colors[color]}
        />
      </Svg>
      <Text variant="micro" color={color} hasFigures>
        {Math.abs(rankChange)}
      </Text>
    </Row>
  );
}
