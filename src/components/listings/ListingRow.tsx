import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useListingText } from '../../hooks/useListingText';
import type { ListingSummary } from '../../services/api/generated';
import { Card, Column, Row, Text } from '../ui';
import { FavoriteButton } from './FavoriteButton';
import { ListingPicture } from './ListingPicture';
import { ListingSpecs } from './ListingSpecs';
import { ListingStateBadge } from './ListingStateBadge';
import { MarketBadge } from './MarketBadge';

export const ListingRow = memo(function ListingRowView({
  listing,
}: {
  listing: ListingSummary;
}) {
  const navigation = useNavigation();
  const { formatPrice } = useFormat();
  const { formatName } = useListingText();
  const isSold = listing.state === 'sold';
  return (
    <View>
      <Card
        isFlush
        onPress={() =>
          navigation.navigate('CarDetail', { listingId: listing.id })
        }
        style={styles.card}
      >
        <View style={styles.pictureFrame}>
          <ListingPicture
            listing={listing}
            style={[styles.picture, isSold && styles.soldPicture]}
          />
          <ListingStateBadge state={listing.state} style={styles.state} />
        </View>
        <Column isFlexible gap="xs" style={styles.details}>
          <Column gap="none">
            <Text variant="bodyStrong" style={styles.name}>
              {formatName(listing)}
            </Text>
            <ListingSpecs listing={listing} />
          </Column>
          <Text
            variant="subtitle"
            color={isSold ? 'textSecondary' : 'text'}
            hasFigures
          >
            {formatPrice(listing.priceKrw)}
          </Text>
          {!isSold && (
            <Row>
              <MarketBadge listing={listing} />
            </Row>
          )}
        </Column>
      </Card>
      <FavoriteButton
        listing={listing}
        background="transparent"
        style={styles.favorite}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
  },
  pictureFrame: { width: '42%', justifyContent: 'center' },
  details: { paddingVertical: 2 },
  picture: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.card - spacing.sm,
  },
  soldPicture: { opacity: 0.4 },
  state: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  name: { marginRight: spacing.xxl },
  favorite: { position: 'absolute', top: 0, right: 0 },
});
