import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useOpenBuyTab } from '../../hooks/useOpenBuyTab';
import {
  useGetRecommendationsQuery,
  type RecommendationReason,
} from '../../services/api/generated';
import { ListingCard } from '../listings/ListingCard';
import {
  Card,
  Column,
  FailureNotice,
  LoadingState,
  Row,
  Section,
  Skeleton,
} from '../ui';

const CARD_WIDTH = 244;

function getReasonSubject(reason: RecommendationReason) {
  if ('modelName' in reason) {
    return reason.modelName;
  }
  return 'hashtagName' in reason ? reason.hashtagName : null;
}

function CardSkeleton() {
  return (
    <Card isLarge style={styles.cardSkeleton}>
      <Skeleton height={124} />
      <Column gap="sm">
        <Skeleton height={14} width="55%" />
        <Skeleton height={20} width="70%" />
        <Skeleton height={13} width="60%" />
        <Skeleton height={13} width="40%" />
      </Column>
      <Skeleton height={26} width="75%" />
      <Skeleton height={22} width="55%" radius="full" />
    </Card>
  );
}

/** Renders nothing when no car is on sale. */
export function RecommendationCarousel() {
  const { t } = useTranslation();
  const openBuyTab = useOpenBuyTab();
  const navigation = useNavigation();
  const { localize } = useFormat();
  const { currentData, error, isFetching, refetch } =
    useGetRecommendationsQuery();

  // Views and favorites on other screens change the ranking without invalidating it.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        refetch();
      }),
    [navigation, refetch],
  );

  function formatReason(reason: RecommendationReason) {
    const subject = getReasonSubject(reason);
    return t(`recommendations.reason.${reason.type}`, {
      subject: subject && localize(subject),
    });
  }

  function renderContent() {
    if (currentData) {
      return (
        <FlatList
          horizontal
          data={currentData.items}
          keyExtractor={({ listing }) => listing.id}
          renderItem={({ item: { listing, reason } }) => (
            <View style={styles.card}>
              <ListingCard listing={listing} reason={formatReason(reason)} />
            </View>
          )}
          initialNumToRender={3}
          snapToInterval={CARD_WIDTH + spacing.md}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.content}
        />
      );
    }
    return error && !isFetching ? (
      <FailureNotice error={error} onRetry={refetch} />
    ) : (
      <LoadingState>
        <Row gap="md" style={styles.skeleton}>
          <CardSkeleton />
          <CardSkeleton />
        </Row>
      </LoadingState>
    );
  }

  if (currentData?.items.length === 0) {
    return null;
  }
  return (
    <Section
      title={t(
        currentData?.isPersonalized
          ? 'recommendations.personalTitle'
          : 'recommendations.popularTitle',
      )}
      action={{
        label: t('common.seeAll'),
        onPress: () => openBuyTab(),
      }}
    >
      {renderContent()}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.page },
  content: {
    paddingLeft: spacing.page,
    paddingRight: spacing.page - spacing.md,
  },
  card: { flexGrow: 1, width: CARD_WIDTH, marginRight: spacing.md },
  cardSkeleton: { width: CARD_WIDTH },
  skeleton: { marginRight: -spacing.page, overflow: 'hidden' },
});
