import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useListingText } from '../../hooks/useListingText';
import type { ListingSummary } from '../../services/api/generated';
import { Card, Column, GradientFill, Row, Text } from '../ui';
import { FavoriteButton } from './FavoriteButton';
import { ListingPicture } from './ListingPicture';
import { ListingSpecs } from './ListingSpecs';
import { ListingStateBadge } from './ListingStateBadge';
import { MarketBadge } from './MarketBadge';

const FADE_STOPS = [
  { offset: 0.75, color: colors.surface, opacity: 0 },
  { offset: 1, color: colors.surface },
];

interface ListingCardProps {
  listing: ListingSummary;
  /** Why the car is recommended. Makes the card compact, for a carousel. */
  reason?: string;
}

/** The picture card. Its text starts where the picture has faded out, so that it is legible under any photo. */
export const ListingCard = memo(function ListingCardView({
  listing,
  reason,
}: ListingCardProps) {
  const navigation = useNavigation();
  const { formatPrice } = useFormat();
  const { formatName, formatSpecs } = useListingText();
  const isSold = listing.state === 'sold';
  const titleVariant = reason ? 'subtitle' : 'title';
  return (
    <View style={styles.container}>
      <Card
        isLarge
        isFlush
        onPress={() =>
          navigation.navigate('CarDetail', { listingId: listing.id })
        }
        style={styles.container}
      >
        <View>
          <ListingPicture
            listing={listing}
            url={reason ? listing.thumbnailUrl : listing.photoUrl}
            style={[styles.picture, isSold && styles.soldPicture]}
          />
          <GradientFill stops={FADE_STOPS} />
          <ListingStateBadge state={listing.state} style={styles.state} />
        </View>
        <Column gap="sm" justify="space-between" style={styles.details}>
          <Column gap="none">
            {!!reason && (
              <Text variant="label" color="accent" style={styles.reason}>
                {reason}
              </Text>
            )}
            <Text variant={titleVariant}>{formatName(listing)}</Text>
            {reason ? (
              <ListingSpecs listing={listing} />
            ) : (
              <Text variant="caption" color="textSecondary">
                {formatSpecs(listing)}
              </Text>
            )}
          </Column>
          <Row
            canWrap
            justify="space-between"
            style={!!reason && styles.stackedPrice}
          >
            <Text
              variant="title"
              color={isSold ? 'textSecondary' : 'text'}
              hasFigures
            >
              {formatPrice(listing.priceKrw)}
            </Text>
            {!isSold && <MarketBadge listing={listing} />}
          </Row>
        </Column>
      </Card>
      <FavoriteButton
        listing={listing}
        background="scrim"
        style={styles.favorite}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  picture: { width: '100%', aspectRatio: 16 / 10 },
  soldPicture: { opacity: 0.4 },
  state: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
  },
  details: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  reason: { marginBottom: spacing.xs },
  stackedPrice: { flexDirection: 'column', alignItems: 'flex-start' },
  favorite: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
