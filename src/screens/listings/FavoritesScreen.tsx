import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListingList } from '../../components/listings/ListingList';
import { ListingSkeleton } from '../../components/listings/ListingSkeleton';
import {
  Column,
  EmptyState,
  QueryView,
  Screen,
  Skeleton,
  Text,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useFavoritesQuery } from '../../hooks/useFavorites';
import { useListingText } from '../../hooks/useListingText';
import { useBrowseCarsAction } from '../../hooks/useOpenBuyTab';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const { formatCount } = useListingText();
  const browseCarsAction = useBrowseCarsAction();
  const query = useFavoritesQuery();
  const favorites = query.currentData?.items ?? [];

  const header = (
    <Text variant="title" hasFigures style={styles.count}>
      {formatCount({ count: favorites.length, isCapped: false })}
    </Text>
  );
  const skeleton = (
    <Column gap="none">
      <Column style={styles.count}>
        <Skeleton height={28} width={72} />
      </Column>
      <ListingSkeleton />
    </Column>
  );
  const emptyState = (
    <QueryView query={query} skeleton={skeleton}>
      {() => (
        <EmptyState
          icon={Heart}
          title={t('listings.favorites.empty.title')}
          detail={t('listings.favorites.empty.detail')}
          action={browseCarsAction}
        />
      )}
    </QueryView>
  );

  return (
    <Screen title={t('listings.favorites.title')} isScrollable={false}>
      <ListingList
        data={favorites}
        ListHeaderComponent={favorites.length > 0 ? header : undefined}
        ListEmptyComponent={emptyState}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { paddingVertical: spacing.md } });
