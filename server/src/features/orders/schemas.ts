import { z } from 'zod';
import { idempotencyKeySchema, idSchema } from '../../http/validation.js';
import { localizedTextSchema } from '../../localization.js';
import { phoneSchema } from '../accounts/schemas.js';
import { addressSchema } from '../districts/addressSchema.js';
import { listingSummarySchema } from '../listings/schemas.js';
import { TERMS_MONTHS } from './financing.js';
import {
  ACTORS,
  DEPOSIT_CHANNELS,
  ORDER_STATES,
  PAYMENT_METHODS,
  PAYMENT_STATES,
} from './states.js';

const orderStateSchema = z.enum(ORDER_STATES).meta({ id: 'OrderState' });
const paymentMethodSchema = z
  .enum(PAYMENT_METHODS)
  .meta({ id: 'PaymentMethod' });
const depositChannelSchema = z
  .enum(DEPOSIT_CHANNELS)
  .meta({ id: 'DepositChannel' });

const cardsSchema = z.array(
  z
    .object({ code: z.string(), name: localizedTextSchema })
    .meta({ id: 'AffiliatedCard' }),
);

const instalmentSchema = z
  .object({
    termMonths: z.int(),
    aprPct: z.number(),
    monthlyKrw: z.int(),
    totalInterestKrw: z.int(),
  })
  .meta({ id: 'Instalment' });
export type Instalment = z.infer<typeof instalmentSchema>;

export const checkoutParamsSchema = z.object({ listingId: idSchema });

export const newCheckoutSchema = z.object({
  listingId: idSchema,
  /** Releases the buyer's reservation of another car, provided that this one can be reserved. */
  replacesReservation: z.boolean().default(false),
});
export type NewCheckout = z.infer<typeof newCheckoutSchema>;

export const checkoutSchema = z
  .object({
    listing: listingSummarySchema,
    status: z.enum(['active', 'expired', 'released', 'completed']),
    expiresAt: z.date(),
    /** The app counts down from this instant to `expiresAt`, because the phone's clock may be wrong. */
    serverTime: z.date(),
    durationMs: z.int(),
    /** The order placed under this reservation, unless it is cancelled. */
    orderId: z.uuid().nullable(),
    priceKrw: z.int(),
    depositRange: z.object({ minimumKrw: z.int(), maximumKrw: z.int() }),
    depositPresets: z.array(z.object({ percent: z.int(), amountKrw: z.int() })),
    /** Empty when card payment is unavailable. */
    cards: cardsSchema,
  })
  .meta({ id: 'Checkout' });
export type Checkout = z.infer<typeof checkoutSchema>;

export const quoteQuerySchema = z.object({
  depositKrw: z.coerce.number().int(),
});

export const quoteSchema = z
  .object({
    depositKrw: z.int(),
    balanceKrw: z.int(),
    instalments: z.array(instalmentSchema),
  })
  .meta({ id: 'Quote' });
export type Quote = z.infer<typeof quoteSchema>;

export const newOrderSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  listingId: idSchema,
  depositKrw: z.int(),
  payment: z.discriminatedUnion('method', [
    z.object({
      method: z.literal('instalment'),
      termMonths: z
        .int()
        .refine(
          value => TERMS_MONTHS.some(termMonths => termMonths === value),
          `expected one of ${TERMS_MONTHS.join(', ')}`,
        ),
      depositChannel: depositChannelSchema,
    }),
    z.object({ method: z.literal('card') }),
    z.object({ method: z.literal('cash') }),
  ]),
  address: addressSchema,
  contactPhone: phoneSchema,
});
export type NewOrder = z.infer<typeof newOrderSchema>;

export const cardPaymentSchema = z.object({ cardCode: z.string().max(64) });

export const orderSummarySchema = z
  .object({
    id: z.uuid(),
    number: z.string(),
    state: orderStateSchema,
    isOpen: z.boolean(),
    /** True for an order cancelled because its reservation ran out. */
    isExpired: z.boolean(),
    /** The deadline of the deposit. */
    expiresAt: z.date(),
    listing: listingSummarySchema,
    priceKrw: z.int(),
    createdAt: z.date(),
  })
  .meta({ id: 'OrderSummary' });
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderSchema = z
  .object({
    ...orderSummarySchema.shape,
    serverTime: z.date(),
    durationMs: z.int(),
    method: paymentMethodSchema,
    depositChannel: depositChannelSchema,
    depositKrw: z.int(),
    balanceKrw: z.int(),
    instalment: z.object(instalmentSchema.shape).nullable(),
    delivery: z
      .object({ address: localizedTextSchema, contactPhone: z.string() })
      .nullable(),
    /** The ways to pay the deposit, while the order is pending. */
    paymentOptions: z
      .object({
        cards: cardsSchema,
        transferAccount: z.object({
          bank: localizedTextSchema,
          number: z.string(),
          holder: z.string(),
        }),
      })
      .nullable(),
    payments: z.array(
      z
        .object({
          channel: depositChannelSchema,
          state: z.enum(PAYMENT_STATES),
          paymentRef: z.string().nullable(),
          receivedAt: z.date().nullable(),
          refundedAt: z.date().nullable(),
        })
        .meta({ id: 'DepositPayment' }),
    ),
    events: z.array(
      z.object({
        state: orderStateSchema,
        actor: z.enum(ACTORS),
        createdAt: z.date(),
      }),
    ),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;
