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

function CarDescription({ listing, priceKrw }: OrderedCarProps) {
  const { formatPrice } = useFormat();
  const { formatName } = useListingText();
  return (
    <Column accessible gap="xs">
      <Column gap="none">
        <Text variant="subtitle">{formatName(listing)}</Text>
        <ListingSpecs listing={listing} />
      </Column>
      <Text variant="subtitle" hasFigures>
        {formatPrice(priceKrw)}
      </Text>
    </Column>
  );
}

/** The thumbnail beside the name and price, without a surrounding card. */
export function OrderedCarRow(props: OrderedCarProps) {
  return (
    <Row gap="md">
      <View style={styles.thumbnailColumn}>
        <CarThumbnail listing={props.listing} />
      </View>
      <Column isFlexible>
        <CarDescription {...props} />
      </Column>
    </Row>
  );
}

export function OrderedCarHero(props: OrderedCarProps) {
  return (
    <Card isLarge isFlush>
      <ListingPicture
        listing={props.listing}
        url={props.listing.photoUrl}
        style={styles.hero}
      />
      <View style={styles.heroDescription}>
        <CarDescription {...props} />
      </View>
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
  hero: { width: '100%', aspectRatio: 16 / 9 },
  heroDescription: { padding: spacing.lg },
});
