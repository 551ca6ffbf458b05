import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useGetTrendsQuery, type Trends } from '../../services/api/generated';
import type { TrendSelection } from '../../store/trendsSlice';
import { CarArtwork, getModelPaint } from '../artwork';
import {
  Card,
  Column,
  Divider,
  LoadingState,
  Row,
  Skeleton,
  Text,
} from '../ui';
import { AccentGlow } from './AccentGlow';
import { TOP_MODEL_COUNT, TopModels } from './TopModels';
import { useBrandName } from './useBrandName';
import { useTrendText } from './useTrendText';

interface TrendsCardProps {
  selection: TrendSelection;
  /** Adds a title and a picture of the leading model. */
  isFeatured?: boolean;
}

/** The top three of `selection`. It opens Trends, which explains an error or an empty month. */
export function TrendsCard({ selection, isFeatured }: TrendsCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeItem } = useTrendText();
  const getBrandName = useBrandName();
  const navigation = useNavigation();
  const { currentData: trends, isFetching } = useGetTrendsQuery(selection);
  if (!trends && isFetching) {
    return (
      <LoadingState>
        <Skeleton height={isFeatured ? 400 : 250} radius="cardLarge" />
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
      .join(' · ');
  }

  const leader = trends?.items[0];
  const detail = leader ? describeScope(trends) : t('trends.teaser.detail');
  const itemSentences = trends?.items
    .slice(0, TOP_MODEL_COUNT)
    .map(item => describeItem(item, trends));
  return (
    <Card
      isLarge
      aria-label={[
        `${t('trends.title')}: ${detail}.`,
        ...(itemSentences ?? []),
        t('trends.teaser.open'),
      ].join(' ')}
      onPress={() => navigation.navigate('Trends')}
    >
      {isFeatured && <AccentGlow />}
      <Column gap="none">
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
      {trends && <TopModels trends={trends} />}
      <Divider />
      <Row justify="space-between">
        <Text variant="label" color="accent">
          {t('trends.teaser.open')}
        </Text>
        <ChevronRight size={18} color={colors.accent} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { width: '80%', alignSelf: 'center' },
});
