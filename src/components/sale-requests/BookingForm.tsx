import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useSlotSelection } from '../../hooks/useSlotSelection';
import {
  useCreateSaleRequestMutation,
  type Estimate,
  type SlotAvailability,
} from '../../services/api/generated';
import { getRefusalCode } from '../../services/api/requestFailure';
import { AddressPicker } from '../address/AddressPicker';
import {
  EMPTY_ADDRESS,
  getAddressErrorKey,
  toAddressInput,
} from '../address/addressValue';
import { PhotoPickerGrid } from '../photos/PhotoPickerGrid';
import { usePhotoUploads } from '../photos/usePhotoUploads';
import {
  Card,
  DiscardGuard,
  FailureNotice,
  FieldError,
  Screen,
  Section,
  SubmitButton,
} from '../ui';
import { VehicleSummary } from '../vehicles/VehicleSummary';
import { SlotPicker } from './SlotPicker';

type SectionName = 'slot' | 'photos';

// The address fields end their section, and a small screen cannot show them together with the map.
const ADDRESS_FIELDS_HEIGHT = 280;

interface BookingFormProps {
  estimate: Estimate;
  availability: SlotAvailability;
  onBooked(saleRequestId: string): void;
}

export function BookingForm({
  estimate,
  availability,
  onBooked,
}: BookingFormProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const idempotencyKey = useIdempotencyKey();
  const [address, setAddress] = useState(EMPTY_ADDRESS);
  const [slotStart, setSlotStart] = useSlotSelection(availability);
  const uploads = usePhotoUploads();
  const [showsErrors, setShowsErrors] = useState(false);
  const [createSaleRequest, creation] = useCreateSaleRequestMutation();
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffsets = useRef({ slot: 0, photos: 0 });
  const addressErrorKey = showsErrors ? getAddressErrorKey(address) : null;

  function trackOffset(name: SectionName) {
    return (event: LayoutChangeEvent) => {
      sectionOffsets.current[name] = event.nativeEvent.layout.y;
    };
  }

  function scrollToOffset(scrollOffset: number) {
    scrollRef.current?.scrollTo({ y: scrollOffset - spacing.md });
  }

  function revealErrors(scrollOffset: number) {
    setShowsErrors(true);
    scrollToOffset(scrollOffset);
  }

  async function submitBooking() {
    Keyboard.dismiss();
    const addressInput = toAddressInput(address);
    if (addressInput === null) {
      return revealErrors(sectionOffsets.current.slot - ADDRESS_FIELDS_HEIGHT);
    }
    if (slotStart === null) {
      return revealErrors(sectionOffsets.current.slot);
    }
    if (!uploads.isComplete) {
      return revealErrors(sectionOffsets.current.photos);
    }
    setShowsErrors(false);
    const { data, error } = await createSaleRequest({
      body: {
        idempotencyKey,
        estimateId: estimate.id,
        address: addressInput,
        slotStart,
        photoIds: uploads.photoIds,
      },
    });
    if (data) {
      onBooked(data.id);
    } else if (getRefusalCode(error) === 'slot_full') {
      scrollToOffset(sectionOffsets.current.slot);
    }
  }

  const footer = (
    <>
      <FailureNotice error={creation.error} />
      <SubmitButton
        label={
          slotStart
            ? t('booking.submitAt', { time: formatDate(slotStart, 'dayTime') })
            : t('booking.submit')
        }
        isBusy={creation.isLoading}
        onPress={submitBooking}
      />
    </>
  );

  return (
    <Screen title={t('booking.title')} footer={footer} scrollRef={scrollRef}>
      <Card>
        <VehicleSummary vehicle={estimate.vehicle} />
      </Card>

      <Section title={t('booking.where')}>
        <AddressPicker
          hasMap
          value={address}
          onChange={setAddress}
          errorMessage={addressErrorKey ? t(addressErrorKey) : undefined}
        />
      </Section>
      <View onLayout={trackOffset('slot')}>
        <Section title={t('booking.when')}>
          <SlotPicker
            days={availability.days}
            value={slotStart}
            errorMessage={
              showsErrors && !slotStart
                ? t('booking.slots.required')
                : undefined
            }
            onChange={start => {
              setSlotStart(start);
              if (creation.isError) {
                creation.reset();
              }
            }}
          />
        </Section>
      </View>
      <View onLayout={trackOffset('photos')}>
        <Section title={t('booking.photos')} detail={t('booking.photosDetail')}>
          {showsErrors && !uploads.isComplete && (
            <FieldError message={t('photos.incomplete')} />
          )}
          <PhotoPickerGrid uploads={uploads} />
        </Section>
      </View>
      <DiscardGuard
        hasUnsavedInput={address.detail !== '' || uploads.photos.length > 0}
      />
    </Screen>
  );
}
