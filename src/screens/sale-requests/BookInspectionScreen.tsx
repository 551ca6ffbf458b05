import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingBlockedState } from '../../components/sale-requests/BookingBlockedState';
import { BookingForm } from '../../components/sale-requests/BookingForm';
import { SlotPickerSkeleton } from '../../components/sale-requests/SlotPicker';
import {
  ErrorState,
  LoadingState,
  Screen,
  Skeleton,
} from '../../components/ui';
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
            <Skeleton height={108} />
            <Skeleton height={28} width="55%" />
            <Skeleton height={180} />
            <SlotPickerSkeleton />
          </LoadingState>
        )}
      </Screen>
    );
  }
  if (eligibility.blocker || !availability.hasAppraisers) {
    return (
      <Screen title={t('booking.title')}>
        <BookingBlockedState reason={eligibility.blocker ?? 'noAppraisers'} />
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
