import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useListingText } from '../../hooks/useListingText';
import type { ListingSummary } from '../../services/api/generated';
import { Card, Column, Row, Text } from '../ui';
import { FavoriteButton } from './FavoriteButton';
import { ListingPicture } from './ListingPicture';
import { ListingStateBadge } from './ListingStateBadge';
import { MarketBadge } from './MarketBadge';

export const ListingRow = memo(function ListingRowView({
  listing,
}: {
  listing: ListingSummary;
}) {
  const navigation = useNavigation();
  const { localize, formatPrice } = useFormat();
  const { formatName, formatSpecs } = useListingText();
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
        <ListingPicture
          listing={listing}
          style={[styles.picture, isSold && styles.soldPicture]}
        />
        <Column isFlexible gap="xs" style={styles.details}>
          <Column gap="none">
            <Text variant="bodyStrong" style={styles.heading}>
              {formatName(listing)}
            </Text>
            {listing.trimName && (
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.heading}
              >
                {localize(listing.trimName)}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {formatSpecs(listing)}
            </Text>
          </Column>
          <Text variant="subtitle" hasFigures>
            {formatPrice(listing.priceKrw)}
          </Text>
          <Row canWrap gap="xs">
            <ListingStateBadge state={listing.state} />
            {!isSold && <MarketBadge listing={listing} />}
          </Row>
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
  card: { flexDirection: 'row' },
  picture: { width: '43%' },
  soldPicture: { opacity: 0.4 },
  details: { padding: spacing.md },
  heading: { marginRight: spacing.section },
  favorite: { position: 'absolute', top: 0, right: 0 },
});
