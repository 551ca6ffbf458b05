import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useOrdersQuery } from '../../hooks/useOrders';
import { useReserveListing } from '../../hooks/useReserveListing';
import type { ListingDetail } from '../../services/api/generated';
import { Badge, Button, Column, Row, SubmitButton, Text } from '../ui';
import { ReservationFailure } from './ReservationFailure';

interface BuyBarProps {
  listing: Pick<
    ListingDetail,
    'id' | 'priceKrw' | 'state' | 'isReservedByViewer'
  >;
}

/** The price and the next step towards buying, for the footer of Car Detail. */
export function BuyBar({ listing }: BuyBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormat();
  const openCheckout = () =>
    navigation.navigate('Checkout', { listingId: listing.id });
  const reservation = useReserveListing(listing.id, openCheckout);
  const order = useOrdersQuery().currentData?.find(
    candidate =>
      candidate.listing.id === listing.id && candidate.state !== 'cancelled',
  );

  function renderAction() {
    if (listing.state === 'available') {
      return (
        <SubmitButton
          label={t('checkout.buyBar.buy')}
          isBusy={reservation.isLoading}
          onPress={reservation.reserveListing}
          style={styles.action}
        />
      );
    }
    if (order) {
      const labelKey = order.state === 'pending' ? 'continue' : 'viewOrder';
      return (
        <Button
          label={t(`checkout.buyBar.${labelKey}`)}
          onPress={() =>
            navigation.navigate('OrderDetail', { orderId: order.id })
          }
          style={styles.action}
        />
      );
    }
    if (listing.isReservedByViewer) {
      return (
        <SubmitButton
          label={t('checkout.buyBar.continue')}
          onPress={openCheckout}
          style={styles.action}
        />
      );
    }
    return (
      <Badge
        label={t(`checkout.buyBar.${listing.state}`)}
        tone={listing.state === 'reserved' ? 'warning' : 'neutral'}
      />
    );
  }

  return (
    <>
      <ReservationFailure reservation={reservation} />
      <Row gap="md" justify="space-between" canWrap>
        <Column accessible gap="none">
          <Text variant="micro" color="textSecondary">
            {t('checkout.buyBar.price')}
          </Text>
          <Text variant="title" hasFigures>
            {formatPrice(listing.priceKrw)}
          </Text>
        </Column>
        {renderAction()}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Moves below the price when a long price or large text leaves less than the basis.
  action: { flexGrow: 1, flexBasis: 104, paddingHorizontal: spacing.sm },
});
