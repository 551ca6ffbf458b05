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
import {
  BookingBlockedState,
  getAvailabilityBlocker,
} from './BookingBlockedState';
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

  const availability = slotsQuery.currentData;
  const blocker = availability && getAvailabilityBlocker(availability);
  const footer = availability && !blocker && (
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
        {({ days }) =>
          blocker ? (
            <BookingBlockedState reason={blocker} />
          ) : (
            <SlotPicker
              days={days}
              value={slotStart}
              currentSlotStart={request.slotStart}
              onChange={setSlotStart}
            />
          )
        }
      </QueryView>
      {request.appraiser && !blocker && (
        <Text variant="caption" color="textSecondary">
          {t('saleRequests.reschedule.appraiserNote')}
        </Text>
      )}
    </Sheet>
  );
}
