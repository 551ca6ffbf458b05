import { useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { spacing } from '../../constants/theme';
import { useListingPages } from '../../hooks/useListingPages';
import { useListingText } from '../../hooks/useListingText';
import {
  useCountListingsQuery,
  useGetListingFiltersQuery,
  type ListingSummary,
} from '../../services/api/generated';
import type { ListingCriteria } from '../../services/api/listingPagesApi';
import { hasAnyFilter } from '../../services/api/listingCriteria';
import {
  ChipRow,
  EmptyState,
  FailureNotice,
  LoadingState,
  QueryView,
  Row,
  Text,
} from '../ui';
import { HashtagChips } from './HashtagChips';
import { ListingList } from './ListingList';
import { ListingRowSkeleton, ListingSkeleton } from './ListingSkeleton';
import { NoStockState } from './NoStockState';
import { SortButton } from './SortButton';

interface ListingResultsProps {
  criteria: ListingCriteria;
  onChange(changes: ListingCriteria): void;
  onReset(): void;
}

export function ListingResults({
  criteria,
  onChange,
  onReset,
}: ListingResultsProps) {
  const { t } = useTranslation();
  const { formatCount } = useListingText();
  const { sort, ...filter } = criteria;
  const { query, listings, requestNextPage } = useListingPages(criteria);
  const countQuery = useCountListingsQuery(filter);
  const filtersQuery = useGetListingFiltersQuery();
  const isFiltered = hasAnyFilter(criteria);
  const hasNoStock = !isFiltered && query.currentData && listings.length === 0;
  const hasFailed = query.isError && listings.length === 0;

  const listRef = useRef<FlatList<ListingSummary>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  function refreshResults() {
    countQuery.refetch();
    filtersQuery.refetch();
    return query.refetch({ refetchCachedPages: false });
  }

  const header = (
    <View>
      <ChipRow>
        <HashtagChips
          isSubtle
          hashtags={filtersQuery.data?.hashtags ?? []}
          value={criteria.hashtags}
          onChange={hashtags => onChange({ hashtags })}
        />
      </ChipRow>
      {!hasFailed && (
        <Row justify="space-between" canWrap style={styles.summary}>
          <Text role="status" aria-live="polite" variant="title" hasFigures>
            {countQuery.currentData && formatCount(countQuery.currentData)}
          </Text>
          <SortButton
            value={sort}
            onChange={value => onChange({ sort: value })}
          />
        </Row>
      )}
    </View>
  );

  const emptyState = (
    <QueryView
      query={{ ...query, refetch: refreshResults }}
      skeleton={<ListingSkeleton />}
    >
      {() =>
        hasNoStock ? (
          <NoStockState />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('listings.noResults.title')}
            detail={t('listings.noResults.detail')}
            action={{ label: t('listings.noResults.action'), onPress: onReset }}
          />
        )
      }
    </QueryView>
  );

  function renderFooter() {
    if (query.isFetchNextPageError) {
      return (
        <FailureNotice error={query.error} onRetry={query.fetchNextPage} />
      );
    }
    return query.hasNextPage ? (
      <LoadingState>
        <ListingRowSkeleton />
      </LoadingState>
    ) : (
      <Text variant="caption" color="textTertiary" isCentered>
        {t('listings.endOfList')}
      </Text>
    );
  }

  return (
    <ListingList
      ref={listRef}
      data={listings}
      ListHeaderComponent={hasNoStock ? undefined : header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={listings.length > 0 ? renderFooter() : undefined}
      ListFooterComponentStyle={styles.footer}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      onRefresh={refreshResults}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.xs },
  footer: { paddingTop: spacing.lg },
});
