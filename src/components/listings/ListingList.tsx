import {
  FlatList,
  StyleSheet,
  View,
  type FlatListProps,
  type ListRenderItemInfo,
} from 'react-native';
import type { Ref } from 'react';
import { spacing } from '../../constants/theme';
import { useBottomPadding } from '../../hooks/useContentPadding';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useToast } from '../../hooks/useToast';
import type { ListingSummary } from '../../services/api/generated';
import { ListingCard } from './ListingCard';
import { ListingRow } from './ListingRow';

interface ListingListProps extends Partial<FlatListProps<ListingSummary>> {
  data: ListingSummary[];
  ref?: Ref<FlatList<ListingSummary>>;
  onRefresh(): Promise<{ error?: unknown }>;
}

function renderListing({ item, index }: ListRenderItemInfo<ListingSummary>) {
  return index === 0 ? (
    <ListingCard listing={item} />
  ) : (
    <ListingRow listing={item} />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualized list: one picture card, then rows. */
export function ListingList({ onRefresh, ...props }: ListingListProps) {
  const showToast = useToast();
  const getFailureMessage = useFailureMessage();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(async () => {
    const { error } = await onRefresh();
    if (error) {
      showToast(getFailureMessage(error), 'negative');
    }
  });
  return (
    <FlatList
      {...props}
      renderItem={renderListing}
      ItemSeparatorComponent={Separator}
      initialNumToRender={6}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page },
  separator: { height: spacing.md },
});
