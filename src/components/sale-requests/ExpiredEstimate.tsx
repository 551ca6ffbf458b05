import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { useEstimateRequest } from '../../hooks/useEstimateRequest';
import type { Vehicle } from '../../services/api/generated';
import { Card, EmptyState, FailureNotice, Screen, SubmitButton } from '../ui';
import { VehicleSummary } from '../vehicles/VehicleSummary';

/** Replaces the booking form when the estimate is too old, and reprices `vehicle` in one tap. */
export function ExpiredEstimate({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { repriceVehicle, isLoading, error } = useEstimateRequest();
  const footer = (
    <>
      <FailureNotice error={error} />
      <SubmitButton
        label={t('booking.blocked.newEstimate')}
        isBusy={isLoading}
        onPress={() => repriceVehicle(vehicle)}
      />
    </>
  );
  return (
    <Screen title={t('booking.title')} footer={footer}>
      <Card>
        <VehicleSummary vehicle={vehicle} />
      </Card>
      <EmptyState
        icon={CalendarClock}
        tone="warning"
        title={t('booking.blocked.estimateExpired.title')}
        detail={t('booking.blocked.estimateExpired.detail')}
      />
    </Screen>
  );
}
