import { useTranslation } from 'react-i18next';
import { useBrowseCarsAction } from '../../hooks/useOpenBuyTab';
import { useReserveListing } from '../../hooks/useReserveListing';
import type { Checkout } from '../../services/api/generated';
import { Button, PageHeading, Screen, SubmitButton } from '../ui';
import { OrderedCarHero } from './OrderedCar';
import { ReservationFailure } from './ReservationFailure';

export function CheckoutEnded({
  checkout: { listing, status },
  onReserved,
}: {
  checkout: Checkout;
  onReserved(): void;
}) {
  const { t } = useTranslation();
  const browseCarsAction = useBrowseCarsAction();
  const reservation = useReserveListing(listing.id, onReserved);
  const isAvailable = listing.state === 'available';
  const isExpired = status === 'expired';
  const footer = (
    <>
      <ReservationFailure reservation={reservation} />
      {isAvailable && (
        <SubmitButton
          label={t('checkout.ended.reserveAgain')}
          isBusy={reservation.isLoading}
          onPress={reservation.reserveListing}
        />
      )}
      <Button
        {...browseCarsAction}
        variant={isAvailable ? 'secondary' : 'primary'}
      />
    </>
  );
  return (
    <Screen title={t('checkout.title')} footer={footer}>
      <PageHeading
        title={t(`checkout.ended.${isExpired ? 'expired' : 'released'}`)}
        detail={t(
          `checkout.ended.${isAvailable ? 'available' : 'unavailable'}`,
        )}
      />
      <OrderedCarHero listing={listing} priceKrw={listing.priceKrw} />
    </Screen>
  );
}
