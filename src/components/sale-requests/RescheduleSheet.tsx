import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSlotSelection } from '../../hooks/useSlotSelection';
import { useToast } from '../../hooks/useToast';
import {
  useGetInspectionSlotsQuery,
  useRescheduleSaleRequestMutation,
  type SaleRequest,
} from '../../services/api/generated';
import { FailureNotice, QueryView, Sheet, SubmitButton, Text } from '../ui';
import { BookingBlockedState } from './BookingBlockedState';
import { SlotPicker, SlotPickerSkeleton } from './SlotPicker';

/** Mounted only while open, so each opening fetches the slots and starts without a selection. */
export function RescheduleSheet({
  request,
  onClose,
}: {
  request: SaleRequest;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const showToast = useToast();
  const slotsQuery = useGetInspectionSlotsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [slotStart, setSlotStart] = useSlotSelection(slotsQuery.currentData);
  const [reschedule, { isLoading, error }] = useRescheduleSaleRequestMutation();

  async function submitSlot(start: string) {
    const { data } = await reschedule({
      id: request.id,
      body: { slotStart: start },
    });
    if (data) {
      onClose();
      showToast(t('saleRequests.reschedule.done'));
    }
  }

  const footer = slotsQuery.currentData?.hasAppraisers && (
    <>
      <FailureNotice error={error} />
      <SubmitButton
        label={
          slotStart
            ? t('saleRequests.reschedule.submitAt', {
                time: formatDate(slotStart, 'dayTime'),
              })
            : t('saleRequests.reschedule.submit')
        }
        disabled={!slotStart}
        isBusy={isLoading}
        onPress={() => slotStart && submitSlot(slotStart)}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      title={t('saleRequests.reschedule.title')}
      footer={footer}
      onClose={onClose}
    >
      <QueryView query={slotsQuery} skeleton={<SlotPickerSkeleton />}>
        {({ hasAppraisers, days }) =>
          hasAppraisers ? (
            <SlotPicker
              days={days}
              value={slotStart}
              currentSlotStart={request.slotStart}
              onChange={setSlotStart}
            />
          ) : (
            <BookingBlockedState reason="noAppraisers" />
          )
        }
      </QueryView>
      {request.appraiser && (
        <Text variant="caption" color="textSecondary">
          {t('saleRequests.reschedule.appraiserNote')}
        </Text>
      )}
    </Sheet>
  );
}
