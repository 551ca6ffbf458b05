import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { parseDeposit } from '../../server/src/input-rules/deposit';
import {
  EMPTY_ADDRESS,
  toAddressInput,
  type AddressValue,
} from '../components/address/addressValue';
import { applyFieldErrors } from '../services/api/applyFieldErrors';
import {
  useCreateOrderMutation,
  useGetQuoteQuery,
  type Checkout,
  type DepositChannel,
  type PaymentMethod,
} from '../services/api/generated';
import { formatPhone } from '../utils/formatPhone';
import { useIdempotencyKey } from './useIdempotencyKey';

const DEFAULT_TERM_MONTHS = 36;

export interface CheckoutValues {
  /** As typed, without thousands separators. */
  depositKrw: string;
  address: AddressValue;
  contactPhone: string;
}

export function useCheckoutForm(checkout: Checkout, phone: string) {
  const listingId = checkout.listing.id;
  const hasCards = checkout.cards.length > 0;
  const idempotencyKey = useIdempotencyKey();
  const [method, setMethod] = useState<PaymentMethod>('instalment');
  const [termMonths, setTermMonths] = useState(DEFAULT_TERM_MONTHS);
  const [depositChannel, setDepositChannel] = useState<DepositChannel>(
    hasCards ? 'card' : 'transfer',
  );
  const form = useForm<CheckoutValues>({
    mode: 'onTouched',
    defaultValues: {
      depositKrw: String(checkout.depositRange.minimumKrw),
      address: EMPTY_ADDRESS,
      contactPhone: formatPhone(phone),
    },
  });
  const depositKrw = parseDeposit(
    useWatch({ control: form.control, name: 'depositKrw' }),
    checkout.depositRange,
  );
  const quoteQuery = useGetQuoteQuery(
    depositKrw === null ? skipToken : { listingId, depositKrw },
  );
  const [createOrder, creation] = useCreateOrderMutation();

  async function placeOrder(values: CheckoutValues) {
    const address = toAddressInput(values.address);
    if (address === null || depositKrw === null) {
      return;
    }
    const { error } = await createOrder({
      body: {
        idempotencyKey,
        listingId,
        depositKrw,
        payment:
          method === 'instalment'
            ? { method, termMonths, depositChannel }
            : { method },
        address,
        contactPhone: values.contactPhone,
      },
    });
    applyFieldErrors(form, error);
  }

  return {
    form,
    hasCards,
    method,
    setMethod,
    termMonths,
    setTermMonths,
    depositChannel,
    setDepositChannel,
    depositKrw,
    quoteQuery,
    creation,
    placeOrder,
  };
}

export type CheckoutFormState = ReturnType<typeof useCheckoutForm>;
