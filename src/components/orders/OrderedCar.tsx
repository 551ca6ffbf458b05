import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useListingText } from '../../hooks/useListingText';
import type { ListingSummary } from '../../services/api/generated';
import { ListingPicture } from '../listings/ListingPicture';
import { ListingSpecs } from '../listings/ListingSpecs';
import { Card, Column, Row, Text } from '../ui';

interface OrderedCarProps {
  listing: ListingSummary;
  /** The price at the reservation, which the listing's may no longer equal. */
  priceKrw: number;
}

export function CarThumbnail({ listing }: Pick<OrderedCarProps, 'listing'>) {
  return <ListingPicture listing={listing} style={styles.thumbnail} />;
}

/** The thumbnail beside the name and price, without a surrounding card. */
export function OrderedCarRow({ listing, priceKrw }: OrderedCarProps) {
  const { formatPrice } = useFormat();
  const { formatName } = useListingText();
  return (
    <Row gap="md">
      <View style={styles.thumbnailColumn}>
        <CarThumbnail listing={listing} />
      </View>
      <Column accessible isFlexible gap="none">
        <Text variant="subtitle">{formatName(listing)}</Text>
        <ListingSpecs listing={listing} />
        <Text variant="subtitle" hasFigures style={styles.price}>
          {formatPrice(priceKrw)}
        </Text>
      </Column>
    </Row>
  );
}

export function OrderedCarHero({ listing, priceKrw }: OrderedCarProps) {
  const { formatPrice } = useFormat();
  const { formatName, formatSpecs } = useListingText();
  return (
    <Card isLarge isFlush>
      <ListingPicture
        listing={listing}
        url={listing.photoUrl}
        style={styles.hero}
      />
      <Column accessible gap="none" style={styles.heroDescription}>
        <Text variant="subtitle">{formatName(listing)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatSpecs(listing)}
        </Text>
        <Text variant="title" hasFigures style={styles.price}>
          {formatPrice(priceKrw)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnailColumn: { width: '36%' },
  thumbnail: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.control,
  },
  price: { marginTop: spacing.xs },
  hero: { width: '100%', aspectRatio: 16 / 9 },
  heroDescription: { padding: spacing.lg },
});
