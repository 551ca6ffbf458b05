import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useCustomerCenter } from '../../hooks/useCustomerCenter';
import type { BookingEligibility } from '../../services/api/generated';
import { EmptyState } from '../ui';

export function BookingBlockedState({
  reason,
}: {
  reason: NonNullable<BookingEligibility['blocker']> | 'noAppraisers';
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callCustomerCenter } = useCustomerCenter();
  const callAction = {
    label: t('common.callCustomerCenter'),
    onPress: callCustomerCenter,
  };
  const actions = {
    noAppraisers: callAction,
    deletionRequested: {
      label: t('deletion.pending.review'),
      onPress: () => navigation.navigate('DataDeletion'),
    },
    estimateExpired: {
      label: t('booking.blocked.newEstimate'),
      onPress: () =>
        navigation.navigate('PlateEntry', undefined, { pop: true }),
    },
    visitLimit: {
      label: t('booking.blocked.viewRequests'),
      onPress: () => navigation.navigate('SaleRequests'),
    },
  };
  return (
    <EmptyState
      icon={CalendarX}
      tone="warning"
      title={t(`booking.blocked.${reason}.title`)}
      detail={t(`booking.blocked.${reason}.detail`)}
      action={actions[reason]}
    />
  );
}
