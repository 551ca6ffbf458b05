import { useEffect, useRef, useState } from 'react';
import { useController, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { spacing } from '../../constants/theme';
import {
  useCheckoutForm,
  type CheckoutValues,
} from '../../hooks/useCheckoutForm';
import { useFormat } from '../../hooks/useFormat';
import type { Checkout } from '../../services/api/generated';
import { PhoneField } from '../accounts/PhoneField';
import { AddressPicker } from '../address/AddressPicker';
import { getAddressErrorKey } from '../address/addressValue';
import {
  Card,
  Column,
  DiscardGuard,
  FailureNotice,
  Screen,
  Section,
  SubmitButton,
  Text,
  ValueRow,
} from '../ui';
import { CheckoutEnded } from './CheckoutEnded';
import { CountdownBadge, CountdownBar } from './Countdown';
import { DepositChannelControl } from './DepositChannelControl';
import { DepositFields } from './DepositFields';
import { MethodPicker } from './MethodPicker';
import { OrderedCarRow } from './OrderedCar';
import { QuoteSummary } from './QuoteSummary';
import { ReleaseSheet } from './ReleaseSheet';

interface CheckoutFormProps {
  checkout: Checkout;
  deadlineMs: number;
  /** The buyer's own number, as the default contact. */
  phone: string;
  onOrdered(orderId: string, opensCardSheet: boolean): void;
}

/** Stays mounted when the reservation ends, so reserving again keeps what was typed. */
export function CheckoutForm({
  checkout,
  deadlineMs,
  phone,
  onOrdered,
}: CheckoutFormProps) {
  const { t } = useTranslation();
  const { formatDate, formatExactPrice } = useFormat();
  const state = useCheckoutForm(checkout, phone);
  const { form, creation, depositKrw } = state;
  const [isReleasing, setIsReleasing] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffsets = useRef({ deposit: 0, delivery: 0 });
  const address = useController({
    control: form.control,
    name: 'address',
    rules: {
      validate: value => {
        const errorKey = getAddressErrorKey(value);
        return errorKey === null || t(errorKey);
      },
    },
  });

  // An order exists without `creation.data` after a lost response, or when it was placed earlier.
  const orderId = creation.data?.id ?? checkout.orderId;
  const opensCardSheet = creation.data?.depositChannel === 'card';
  useEffect(() => {
    if (orderId !== null && !creation.isLoading) {
      onOrdered(orderId, opensCardSheet);
    }
  }, [orderId, opensCardSheet, creation.isLoading, onOrdered]);

  function trackOffset(name: 'deposit' | 'delivery') {
    return (event: LayoutChangeEvent) => {
      sectionOffsets.current[name] = event.nativeEvent.layout.y;
    };
  }

  function revealErrors(errors: FieldErrors<CheckoutValues>) {
    scrollRef.current?.scrollTo({
      y:
        sectionOffsets.current[errors.depositKrw ? 'deposit' : 'delivery'] -
        spacing.md,
    });
  }

  function submitOrder() {
    Keyboard.dismiss();
    form.handleSubmit(state.placeOrder, revealErrors)();
  }

  if (checkout.status !== 'active' && orderId === null) {
    return <CheckoutEnded checkout={checkout} onReserved={creation.reset} />;
  }

  const footer = (
    <>
      <FailureNotice error={creation.error} />
      {depositKrw !== null && (
        <ValueRow
          isEmphasized
          label={t('checkout.deposit.dueNow')}
          value={formatExactPrice(depositKrw)}
        />
      )}
      <SubmitButton
        label={t('checkout.submit')}
        isBusy={creation.isLoading}
        onPress={submitOrder}
      />
    </>
  );

  return (
    <Screen
      title={t('checkout.title')}
      headerAction={<CountdownBadge deadlineMs={deadlineMs} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <Card isLarge>
        <OrderedCarRow
          listing={checkout.listing}
          priceKrw={checkout.priceKrw}
        />
        <Column gap="sm">
          <CountdownBar
            deadlineMs={deadlineMs}
            durationMs={checkout.durationMs}
          />
          <Text variant="caption" color="textSecondary">
            {t('checkout.reservedUntil', {
              time: formatDate(checkout.expiresAt, 'time'),
            })}
          </Text>
        </Column>
      </Card>
      <MethodPicker
        value={state.method}
        hasCards={state.hasCards}
        onChange={state.setMethod}
      />
      <View onLayout={trackOffset('deposit')}>
        <DepositFields checkout={checkout} state={state} />
      </View>
      <QuoteSummary priceKrw={checkout.priceKrw} state={state} />
      {state.method === 'instalment' && state.hasCards && (
        <DepositChannelControl
          value={state.depositChannel}
          onChange={state.setDepositChannel}
        />
      )}
      <View onLayout={trackOffset('delivery')}>
        <Section title={t('checkout.delivery')}>
          <AddressPicker
            hasMap={false}
            value={address.field.value}
            onChange={address.field.onChange}
            errorMessage={address.fieldState.error?.message}
          />
          <PhoneField
            control={form.control}
            name="contactPhone"
            label={t('checkout.contactPhone')}
          />
        </Section>
      </View>
      <SubmitButton
        label={t('checkout.release.action')}
        variant="plain"
        onPress={() => setIsReleasing(true)}
      />
      {isReleasing && (
        <ReleaseSheet
          listingId={checkout.listing.id}
          onClose={() => setIsReleasing(false)}
        />
      )}
      <DiscardGuard hasUnsavedInput={address.field.value.detail !== ''} />
    </Screen>
  );
}
