import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useOpenBuyTab } from '../../hooks/useOpenBuyTab';
import { useOrdersQuery } from '../../hooks/useOrders';
import { useReserveListing } from '../../hooks/useReserveListing';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { ListingDetail } from '../../services/api/generated';
import { Button, Column, Row, SubmitButton, Text } from '../ui';
import { ReservationFailure } from './ReservationFailure';

/** The price and the next step towards buying, for the footer of Car Detail. */
export function BuyBar({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormat();
  const { formatName } = useVehicleText();
  const openBuyTab = useOpenBuyTab();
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
      <Button
        label={t('checkout.buyBar.seeSimilar')}
        variant="secondary"
        onPress={() => openBuyTab({ model: listing.model })}
        style={styles.action}
      />
    );
  }

  return (
    <>
      <ReservationFailure reservation={reservation} />
      <Row gap="md" justify="space-between" canWrap>
        <Column accessible gap="none">
          {listing.state === 'available' ? (
            <Text variant="micro" color="textSecondary">
              {formatName(listing)}
            </Text>
          ) : (
            <Text
              variant="micro"
              color={listing.state === 'sold' ? 'negative' : 'warning'}
            >
              {t(`listings.state.${listing.state}`)}
            </Text>
          )}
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
