import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BookingBlockedState,
  getAvailabilityBlocker,
} from '../../components/sale-requests/BookingBlockedState';
import { BookingForm } from '../../components/sale-requests/BookingForm';
import { ExpiredEstimate } from '../../components/sale-requests/ExpiredEstimate';
import {
  Card,
  ErrorState,
  FieldSkeleton,
  LoadingState,
  Screen,
  Skeleton,
} from '../../components/ui';
import { VehicleSummarySkeleton } from '../../components/vehicles/VehicleSummary';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../navigation/types';
import {
  useGetBookingEligibilityQuery,
  useGetInspectionSlotsQuery,
} from '../../services/api/generated';

const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

export function BookInspectionScreen({
  navigation,
  route,
}: RootScreenProps<'BookInspection'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const eligibilityQuery = useGetBookingEligibilityQuery(
    { id: route.params.estimateId },
    QUERY_OPTIONS,
  );
  const slotsQuery = useGetInspectionSlotsQuery(undefined, QUERY_OPTIONS);
  const eligibility = eligibilityQuery.currentData;
  const availability = slotsQuery.currentData;
  const openSaleRequestId = eligibility?.openSaleRequestId;

  useEffect(() => {
    if (openSaleRequestId) {
      navigation.replace('SaleRequestDetail', {
        saleRequestId: openSaleRequestId,
      });
      showToast(t('booking.alreadyOpen'));
    }
  }, [navigation, openSaleRequestId, showToast, t]);

  // The estimate leaves the stack, so that going back cannot book it again.
  function showConfirmation(saleRequestId: string) {
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs' },
        { name: 'BookingConfirmation', params: { saleRequestId } },
      ],
    });
  }

  if (!eligibility || !availability || openSaleRequestId) {
    const queries = [eligibilityQuery, slotsQuery];
    const failedQuery = queries.find(query => query.error && !query.isFetching);
    return (
      <Screen title={t('booking.title')}>
        {failedQuery ? (
          <ErrorState
            error={failedQuery.error}
            onRetry={() => queries.forEach(query => query.refetch())}
          />
        ) : (
          <LoadingState>
            <Card>
              <VehicleSummarySkeleton />
            </Card>
            <Skeleton height={28} width="55%" />
            <Skeleton height={176} radius="cardLarge" />
            <FieldSkeleton />
            <FieldSkeleton />
          </LoadingState>
        )}
      </Screen>
    );
  }
  if (eligibility.blocker === 'estimateExpired') {
    return <ExpiredEstimate vehicle={eligibility.estimate.vehicle} />;
  }
  const blocker = eligibility.blocker ?? getAvailabilityBlocker(availability);
  if (blocker) {
    return (
      <Screen title={t('booking.title')}>
        <BookingBlockedState reason={blocker} />
      </Screen>
    );
  }
  return (
    <BookingForm
      estimate={eligibility.estimate}
      availability={availability}
      onBooked={showConfirmation}
    />
  );
}
