import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Trends } from '../../services/api/generated';
import { trendSelectionChanged } from '../../store/trendsSlice';
import { Card, Chip, Column, EmptyState, Row, Text } from '../ui';
import { TrendRanking } from './TrendRanking';
import { TrendSummary } from './TrendSummary';
import { useBrandName } from './useBrandName';
import { useTrendText } from './useTrendText';

const BRANDS = ['all', 'main', 'premium'] as const;
const RANKING_SIZE = 10;

export function BrandFilter() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getBrandName = useBrandName();
  const selectedBrand = useAppSelector(state => state.trends.brand);
  return (
    <Row role="radiogroup" aria-label={t('trends.brandLabel')} canWrap>
      {BRANDS.map(brand => (
        <Chip
          key={brand}
          label={getBrandName(brand)}
          isSelected={brand === selectedBrand}
          onPress={() => dispatch(trendSelectionChanged({ brand }))}
        />
      ))}
    </Row>
  );
}

function EmptyReport({ trends }: { trends: Trends }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return trends.availableMonths.length === 0 ? (
    <EmptyState
      icon={ChartNoAxesColumn}
      title={t('trends.empty.marketTitle')}
      detail={t('trends.empty.marketDetail')}
      action={{
        label: t('trends.model.priceMyCar'),
        onPress: () => navigation.navigate('ManualEstimate'),
      }}
    />
  ) : (
    <Column style={styles.emptyReport}>
      <BrandFilter />
      <EmptyState
        icon={ChartNoAxesColumn}
        title={t('trends.empty.title', {
          month: formatDate(trends.month, 'month'),
        })}
        detail={t('trends.empty.detail')}
        action={{
          label: t('trends.empty.action'),
          onPress: () =>
            dispatch(trendSelectionChanged({ month: undefined, brand: 'all' })),
        }}
      />
    </Column>
  );
}

/** One month's summary and ranking. */
export function TrendsReport({ trends }: { trends: Trends }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeComparisonBasis, describeSource, describeSummary } =
    useTrendText();
  const [leader] = trends.items;
  if (!leader) {
    return <EmptyReport trends={trends} />;
  }
  const notes = [
    trends.items.length < RANKING_SIZE && t('trends.ranking.allShown'),
    describeComparisonBasis(trends.previousMonth),
    trends.source === null && t(`trends.source.${trends.metric}`),
    trends.source === null && describeSource(null),
  ].filter(Boolean);
  return (
    <Column>
      <TrendSummary trends={trends} leader={leader} />
      <BrandFilter />
      <TrendRanking
        trends={trends}
        onOpenModel={model => navigation.navigate('ModelTrend', { model })}
      />
      <Card style={styles.brief}>
        <Column gap="xs">
          <Text role="heading" variant="overline">
            {t('trends.summary.title')}
          </Text>
          <Text>{describeSummary(trends)}</Text>
        </Column>
        {notes.length > 0 && (
          <Text variant="caption" color="textTertiary">
            {notes.join('\n')}
          </Text>
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  emptyReport: { flexGrow: 1 },
  brief: { marginTop: spacing.xs },
});
