import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { StaleContent } from '../../components/charts/StaleContent';
import { MetricSwitch } from '../../components/trends/MetricSwitch';
import { MonthSelector } from '../../components/trends/MonthSelector';
import {
  BrandFilter,
  TrendsReport,
} from '../../components/trends/TrendsReport';
import { TrendsSkeleton } from '../../components/trends/TrendSkeletons';
import { QueryView, Screen } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { useBottomPadding } from '../../hooks/useContentPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useGetTrendsQuery } from '../../services/api/generated';
import { keepPreviousData } from '../../services/api/keepPreviousData';
import {
  DEFAULT_TREND_SELECTION,
  trendSelectionChanged,
} from '../../store/trendsSlice';

// The month selector stays in reach while all ten bars are in view.
const STICKY_INDICES = [1];

export function TrendsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selection = useAppSelector(state => state.trends);
  const query = keepPreviousData(useGetTrendsQuery(selection));
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomPadding();
  // A selection that fails, such as an unsaved one offline, keeps its controls so that it can be undone.
  const hasFailed = query.isError && !query.currentData;
  const { data: defaultTrends } = useGetTrendsQuery(DEFAULT_TREND_SELECTION, {
    skip: !hasFailed || selection.month === undefined,
  });
  const availableMonths = (query.data ?? defaultTrends)?.availableMonths ?? [];
  const latestMonth = availableMonths[availableMonths.length - 1];
  const selectedMonth = selection.month ?? latestMonth;

  function selectMonth(month: string) {
    dispatch(
      trendSelectionChanged({
        month: month === latestMonth ? undefined : month,
      }),
    );
  }

  return (
    <Screen title={t('trends.title')} isScrollable={false}>
      <ScrollView
        refreshControl={refreshControl}
        stickyHeaderIndices={STICKY_INDICES}
        indicatorStyle="white"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <MetricSwitch />
        <View style={styles.monthSelector}>
          {selectedMonth !== undefined && latestMonth !== undefined && (
            <MonthSelector
              month={selectedMonth}
              displayedMonth={query.currentData?.month ?? selectedMonth}
              availableMonths={availableMonths}
              isLoading={query.isStale}
              onChange={selectMonth}
            />
          )}
        </View>
        {hasFailed && selection.brand !== 'all' && <BrandFilter />}
        <QueryView query={query} skeleton={<TrendsSkeleton />}>
          {trends => (
            <StaleContent isStale={query.isStale}>
              <TrendsReport trends={trends} />
            </StaleContent>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
  },
  monthSelector: {
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
});
