import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import type { useReserveListing } from '../../hooks/useReserveListing';
import { getRefusalCode } from '../../services/api/requestFailure';
import { ConfirmSheet, FailureNotice, Notice } from '../ui';

/** Explains a refused reservation and offers the way forward. Renders nothing without an error. */
export function ReservationFailure({
  reservation: { error, clearError, replaceReservation },
}: {
  reservation: ReturnType<typeof useReserveListing>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getFailureMessage = useFailureMessage();

  function openOrders() {
    clearError();
    navigation.navigate('Orders');
  }

  switch (getRefusalCode(error)) {
    case 'reservation_exists':
      return (
        <ConfirmSheet
          isVisible
          title={t('checkout.replace.title')}
          detail={t('checkout.replace.detail')}
          confirmLabel={t('checkout.replace.confirm')}
          onConfirm={replaceReservation}
          onClose={clearError}
        />
      );
    case 'pending_order':
      return (
        <Notice
          tone="warning"
          message={getFailureMessage(error)}
          action={{
            label: t('checkout.buyBar.viewOrder'),
            onPress: openOrders,
          }}
        />
      );
    default:
      return <FailureNotice error={error} />;
  }
}
