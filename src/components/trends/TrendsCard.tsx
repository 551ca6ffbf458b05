import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useAppDispatch } from '../../hooks/useStore';
import { useGetTrendsQuery, type Trends } from '../../services/api/generated';
import {
  trendSelectionChanged,
  type TrendSelection,
} from '../../store/trendsSlice';
import { CarArtwork, getModelPaint } from '../artwork';
import {
  AccentGlow,
  Card,
  Column,
  Divider,
  LoadingState,
  Row,
  Text,
} from '../ui';
import { TOP_MODEL_COUNT, TopModels } from './TopModels';
import { TrendsCardSkeleton } from './TrendSkeletons';
import { useBrandName } from './useBrandName';
import { useTrendText } from './useTrendText';

interface TrendsCardProps {
  selection: TrendSelection;
  /** Adds a title, and shows one large picture of the leader instead of a small one for each model. */
  isFeatured?: boolean;
}

/** The top three of `selection`. It opens Trends on the same selection, which explains an error or an empty month. */
export function TrendsCard({ selection, isFeatured }: TrendsCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeItem } = useTrendText();
  const getBrandName = useBrandName();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { currentData: trends, isFetching } = useGetTrendsQuery(selection);
  if (!trends && isFetching) {
    return (
      <LoadingState>
        <TrendsCardSkeleton isFeatured={isFeatured} />
      </LoadingState>
    );
  }

  function describeScope({ month, metric, brand, isPartial, source }: Trends) {
    const monthLabel = formatDate(month, 'month');
    return [
      t(`trends.${metric}.leader`),
      brand !== 'all' && getBrandName(brand),
      isPartial ? t('trends.month.soFar', { month: monthLabel }) : monthLabel,
      source,
    ]
      .filter(Boolean)
      .join(isFeatured ? '\n' : ' · ');
  }

  function openTrends() {
    dispatch(trendSelectionChanged(selection));
    navigation.navigate('Trends');
  }

  const leader = trends?.items[0];
  const isMarketEmpty = trends?.availableMonths.length === 0;
  const detail = leader
    ? describeScope(trends)
    : t(isMarketEmpty ? 'trends.empty.marketTitle' : 'trends.teaser.detail');
  const actionLabel = t(
    leader ? 'trends.teaser.open' : 'trends.teaser.openUnranked',
  );
  const itemSentences = trends?.items
    .slice(0, TOP_MODEL_COUNT)
    .map(item => describeItem(item, trends));
  return (
    <Card
      isLarge
      aria-label={[
        `${t('trends.title')}: ${detail}.`,
        ...(itemSentences ?? []),
        actionLabel,
      ].join(' ')}
      onPress={openTrends}
    >
      {isFeatured && <AccentGlow />}
      <Row>
        <Column isFlexible gap="xs">
          {isFeatured && <Text variant="title">{t('trends.title')}</Text>}
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Column>
        {isFeatured && (
          <View style={styles.artwork}>
            <CarArtwork
              bodyType={leader?.bodyType ?? 'sedan'}
              paint={leader && getModelPaint(leader.model)}
            />
          </View>
        )}
      </Row>
      {trends && <TopModels trends={trends} hasArtwork={!isFeatured} />}
      <Divider />
      <Row justify="space-between">
        <Text variant="label" color="accent">
          {actionLabel}
        </Text>
        <ChevronRight size={18} color={colors.accent} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { width: '50%', marginRight: -spacing.md },
});
