import { z } from 'zod';
import { idempotencyKeySchema, idSchema } from '../../http/validation.js';
import { localizedTextSchema } from '../../localization.js';
import { addressSchema } from '../districts/addressSchema.js';
import { inspectionSchema } from '../inspections/schemas.js';
import { maskedAccountSchema } from '../payouts/schemas.js';
import { photoIdsSchema, photoSchema } from '../photos/schemas.js';
import { estimateSchema } from '../vehicles/schemas.js';
import { ACTORS, EVENT_REASONS, SALE_STATES } from './states.js';

export const saleStateSchema = z.enum(SALE_STATES).meta({ id: 'SaleState' });

export const slotAvailabilitySchema = z
  .object({
    hasAppraisers: z.boolean(),
    days: z.array(
      z.object({
        date: z.iso.date(),
        slots: z.array(z.object({ start: z.date(), isAvailable: z.boolean() })),
      }),
    ),
  })
  .meta({ id: 'SlotAvailability' });
export type SlotAvailability = z.infer<typeof slotAvailabilitySchema>;

const bookingBlockerSchema = z.enum([
  'deletionRequested',
  'estimateExpired',
  'visitLimit',
]);
export type BookingBlocker = z.infer<typeof bookingBlockerSchema>;

export const bookingEligibilitySchema = z
  .object({
    estimate: estimateSchema,
    openSaleRequestId: z.uuid().nullable(),
    blocker: bookingBlockerSchema.nullable(),
  })
  .meta({ id: 'BookingEligibility' });
export type BookingEligibility = z.infer<typeof bookingEligibilitySchema>;

const slotStartSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text));

export const newSaleRequestSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  estimateId: idSchema,
  address: addressSchema,
  slotStart: slotStartSchema,
  photoIds: photoIdsSchema.default([]),
});
export type NewSaleRequest = z.infer<typeof newSaleRequestSchema>;

export const rescheduleSchema = z.object({ slotStart: slotStartSchema });

export const saleRequestSummarySchema = z
  .object({
    id: z.uuid(),
    state: saleStateSchema,
    isOpen: z.boolean(),
    estimate: estimateSchema,
    slotStart: z.date(),
    /** Why the seller must choose another slot. */
    slotProblem: z.enum(['missed', 'noAppraiser']).nullable(),
    finalOfferKrw: z.int().nullable(),
    offerExpiresAt: z.date().nullable(),
    /** Distinguishes the two causes of `declined`. */
    isOfferExpired: z.boolean(),
    /** True for an accepted sale until the seller has entered an account. */
    needsPayoutAccount: z.boolean(),
    createdAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({ id: 'SaleRequestSummary' });
export type SaleRequestSummary = z.infer<typeof saleRequestSummarySchema>;

export const saleRequestSchema = z
  .object({
    ...saleRequestSummarySchema.shape,
    address: localizedTextSchema,
    lat: z.number(),
    lng: z.number(),
    photos: z.array(photoSchema),
    appraiser: z.object({ name: z.string(), phone: z.string() }).nullable(),
    /** Null until the offer is confirmed. */
    inspection: z.object(inspectionSchema.shape).nullable(),
    payoutAccount: z.object(maskedAccountSchema.shape).nullable(),
    /** The reference for the offer's countdown, since the phone's clock may be wrong. */
    serverTime: z.date(),
    canCancel: z.boolean(),
    canReschedule: z.boolean(),
    events: z.array(
      z.object({
        state: saleStateSchema,
        actor: z.enum(ACTORS),
        reason: z.enum(EVENT_REASONS).nullable(),
        createdAt: z.date(),
      }),
    ),
  })
  .meta({ id: 'SaleRequest' });
export type SaleRequest = z.infer<typeof saleRequestSchema>;
