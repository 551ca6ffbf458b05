import { z } from 'zod';
import { createTextSchema, withMessage } from '../../http/validation.js';
import {
  isLineAmountInRange,
  isLineExplained,
  MANUAL_LINE_REASONS,
  MAXIMUM_LINE_AMOUNT_KRW,
  MAXIMUM_LINE_COUNT,
  MAXIMUM_LINE_DETAIL_LENGTH,
  MAXIMUM_NOTES_LENGTH,
  MINIMUM_LINE_AMOUNT_KRW,
} from '../../input-rules/inspection.js';
import { localizedTextSchema } from '../../localization.js';
import { photoIdsSchema, photoSchema } from '../photos/schemas.js';
import { estimateSchema, manualVehicleSchema } from '../vehicles/schemas.js';

export const offerLineSchema = z
  .object({
    reason: z.enum(['mileage', ...MANUAL_LINE_REASONS]),
    /** The appraiser's own words; may be empty unless `reason` is `other`. */
    detail: z.string(),
    amountKrw: z.int(),
  })
  .meta({ id: 'OfferLine' });
export type OfferLine = z.infer<typeof offerLineSchema>;

export const findingsSchema = z
  .object({
    mileageKm: z.int(),
    notes: z.string(),
    photos: z.array(photoSchema),
    submittedAt: z.date(),
  })
  .meta({ id: 'Findings' });
export type Findings = z.infer<typeof findingsSchema>;

/** `totalKrw` is `baseKrw` plus the sum of `lines`. */
export const itemizedOfferSchema = z
  .object({
    baseKrw: z.int(),
    lines: z.array(offerLineSchema),
    totalKrw: z.int(),
  })
  .meta({ id: 'ItemizedOffer' });
export type ItemizedOffer = z.infer<typeof itemizedOfferSchema>;

export const inspectionSchema = z
  .object({ findings: findingsSchema, offer: itemizedOfferSchema })
  .meta({ id: 'Inspection' });
export type Inspection = z.infer<typeof inspectionSchema>;

export const appraiserJobSchema = z
  .object({
    id: z.uuid(),
    /** `offered` also stands for every later state, which concerns only the seller. */
    status: z.enum(['scheduled', 'inspected', 'offered']),
    slotStart: z.date(),
    estimate: estimateSchema,
    districtName: localizedTextSchema,
    /** Null once the offer is confirmed. */
    location: z
      .object({
        address: localizedTextSchema,
        lat: z.number(),
        lng: z.number(),
      })
      .nullable(),
    finalOfferKrw: z.int().nullable(),
  })
  .meta({ id: 'AppraiserJob' });
export type AppraiserJob = z.infer<typeof appraiserJobSchema>;

export const appraiserScheduleSchema = z
  .object({
    /** Today in Korea. */
    date: z.iso.date(),
    /** Visits of earlier days that still need their form or their offer. */
    unfinished: z.array(appraiserJobSchema),
    today: z.array(appraiserJobSchema),
    upcoming: z.array(appraiserJobSchema),
  })
  .meta({ id: 'AppraiserSchedule' });
export type AppraiserSchedule = z.infer<typeof appraiserScheduleSchema>;

export const appraiserJobDetailSchema = z
  .object({
    ...appraiserJobSchema.shape,
    /** Null once the offer is confirmed. */
    seller: z.object({ name: z.string(), phone: z.string() }).nullable(),
    sellerPhotos: z.array(photoSchema),
    canInspect: z.boolean(),
    inspection: z.object(inspectionSchema.shape).nullable(),
    offerExpiresAt: z.date().nullable(),
  })
  .meta({ id: 'AppraiserJobDetail' });
export type AppraiserJobDetail = z.infer<typeof appraiserJobDetailSchema>;

const mileageSchema = manualVehicleSchema.shape.mileage;

export const mileageQuoteQuerySchema = z.object({ mileage: mileageSchema });

/** `amountKrw` is null when the car has left the catalog since its estimate. */
export const mileageQuoteSchema = z
  .object({ mileageKm: z.int(), amountKrw: z.int().nullable() })
  .meta({ id: 'MileageQuote' });
export type MileageQuote = z.infer<typeof mileageQuoteSchema>;

const minimumAmount = MINIMUM_LINE_AMOUNT_KRW.toLocaleString('en');
const maximumAmount = MAXIMUM_LINE_AMOUNT_KRW.toLocaleString('en');

const manualLineSchema = z
  .object({
    reason: z.enum(MANUAL_LINE_REASONS),
    detail: createTextSchema(0, MAXIMUM_LINE_DETAIL_LENGTH),
    amountKrw: z.int().refine(
      isLineAmountInRange,
      withMessage({
        en: `Enter an amount from ₩${minimumAmount} to ₩${maximumAmount}.`,
        ko: `금액은 ${minimumAmount}~${maximumAmount}원 사이로 입력해 주세요.`,
      }),
    ),
  })
  .refine(isLineExplained, {
    ...withMessage({
      en: 'Describe the reason for this line.',
      ko: '조정 사유를 적어 주세요.',
    }),
    path: ['detail'],
  })
  .meta({ id: 'ManualOfferLine' });

export const inspectionInputSchema = z.object({
  mileage: mileageSchema,
  notes: createTextSchema(1, MAXIMUM_NOTES_LENGTH),
  photoIds: photoIdsSchema,
  lines: z.array(manualLineSchema).max(MAXIMUM_LINE_COUNT),
});
export type InspectionInput = z.infer<typeof inspectionInputSchema>;

export const offerConfirmationSchema = z.object({
  /** The amount that the appraiser reviewed. */
  offerKrw: z.int(),
  isDeviationConfirmed: z.boolean().default(false),
});
export type OfferConfirmation = z.infer<typeof offerConfirmationSchema>;
