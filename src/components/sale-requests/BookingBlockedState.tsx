import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useCustomerCenter } from '../../hooks/useCustomerCenter';
import type {
  BookingEligibility,
  SlotAvailability,
} from '../../services/api/generated';
import { EmptyState } from '../ui';
import { hasFreeSlot } from './SlotPicker';

type BlockedReason =
  | Exclude<BookingEligibility['blocker'], 'estimateExpired' | null>
  | 'noAppraisers'
  | 'fullyBooked';

/** Returns why no slot can be booked, or null if one can. */
export function getAvailabilityBlocker({
  hasAppraisers,
  days,
}: SlotAvailability): BlockedReason | null {
  if (!hasAppraisers) {
    return 'noAppraisers';
  }
  return days.some(hasFreeSlot) ? null : 'fullyBooked';
}

export function BookingBlockedState({ reason }: { reason: BlockedReason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callCustomerCenter } = useCustomerCenter();
  const callAction = {
    label: t('common.callCustomerCenter'),
    onPress: callCustomerCenter,
  };
  const actions = {
    noAppraisers: callAction,
    fullyBooked: callAction,
    deletionRequested: {
      label: t('deletion.pending.review'),
      onPress: () => navigation.navigate('DataDeletion'),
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
