import { z } from 'zod';
import { localizedTextSchema } from '../../localization.js';
import { historySummarySchema } from '../history/schemas.js';
import { bodyTypeSchema, brandSchema, fuelSchema } from '../pricing/schemas.js';
import { COLORS, HASHTAGS } from './vocabulary.js';

export const MAXIMUM_PRICE_KRW = 2_000_000_000;

export const hashtagCodeSchema = z.enum(HASHTAGS).meta({ id: 'HashtagCode' });
export const hashtagSchema = z
  .object({ code: hashtagCodeSchema, name: localizedTextSchema })
  .meta({ id: 'Hashtag' });
export const colorSchema = z.enum(COLORS);

export const listingStateSchema = z.enum(['available', 'reserved', 'sold']);
export type ListingState = z.infer<typeof listingStateSchema>;

const marketComparisonSchema = z.object({
  /** `fair` is within the engine's range, `lowKrw` to `highKrw`. */
  level: z.enum(['below', 'fair', 'above']),
  marketPriceKrw: z.int(),
  lowKrw: z.int(),
  highKrw: z.int(),
  /** Price minus market price. */
  differenceKrw: z.int(),
});
export type MarketComparison = z.infer<typeof marketComparisonSchema>;

export const listingSummarySchema = z
  .object({
    id: z.uuid(),
    brand: brandSchema,
    model: z.string(),
    modelName: localizedTextSchema,
    trimName: z.object(localizedTextSchema.shape).nullable(),
    bodyType: bodyTypeSchema,
    year: z.int(),
    fuel: fuelSchema,
    fuelName: localizedTextSchema,
    color: colorSchema,
    mileageKm: z.int(),
    priceKrw: z.int(),
    hashtags: z.array(hashtagSchema),
    thumbnailUrl: z.string(),
    /** The first photo at full size. */
    photoUrl: z.string(),
    state: listingStateSchema,
    /** Null when the price model does not cover the car. */
    market: marketComparisonSchema.nullable(),
  })
  .meta({ id: 'ListingSummary' });
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export const itemResultSchema = z.enum(['pass', 'repaired', 'replaced']);
export type ItemResult = z.infer<typeof itemResultSchema>;

const diagnosisItemSchema = z
  .object({
    code: z.string(),
    name: localizedTextSchema,
    result: itemResultSchema,
  })
  .meta({ id: 'DiagnosisItem' });
export type DiagnosisItem = z.infer<typeof diagnosisItemSchema>;

export const categoryCodeSchema = z.enum([
  'exterior',
  'frame',
  'interior',
  'electronics',
  'engine_room',
  'underbody',
  'wheels',
  'road_test',
]);
export type CategoryCode = z.infer<typeof categoryCodeSchema>;

const resultCountsShape = {
  itemTotal: z.int(),
  passedCount: z.int(),
  repairedCount: z.int(),
  replacedCount: z.int(),
};
const categorySummaryShape = {
  code: categoryCodeSchema,
  name: localizedTextSchema,
  ...resultCountsShape,
};

const diagnosisSummarySchema = z
  .object({
    ...resultCountsShape,
    inspectedOn: z.iso.date(),
    categories: z.array(z.object(categorySummaryShape)),
    /** The replaced items, then the repaired ones. */
    findings: z.array(diagnosisItemSchema),
  })
  .meta({ id: 'DiagnosisSummary' });
export type DiagnosisSummary = z.infer<typeof diagnosisSummarySchema>;

export const diagnosisSchema = z
  .object({
    ...resultCountsShape,
    inspectedOn: z.iso.date(),
    categories: z.array(
      z
        .object({
          ...categorySummaryShape,
          /** Replaced, then repaired, then passed. */
          items: z.array(diagnosisItemSchema),
        })
        .meta({ id: 'DiagnosisCategory' }),
    ),
  })
  .meta({ id: 'Diagnosis' });
export type Diagnosis = z.infer<typeof diagnosisSchema>;

const sensorySchema = z
  .object({
    tireTreadMm: z.object({
      frontLeft: z.number(),
      frontRight: z.number(),
      rearLeft: z.number(),
      rearRight: z.number(),
    }),
    /** 0 to 500; lower is cleaner. */
    airQualityIndex: z.int(),
    engineNoiseDb: z.number(),
    engineAudioUrl: z.string(),
  })
  .meta({ id: 'Sensory' });
export type Sensory = z.infer<typeof sensorySchema>;

export const listingDetailSchema = z
  .object({
    ...listingSummarySchema.shape,
    plate: z.string(),
    brandName: localizedTextSchema,
    trimId: z.string().nullable(),
    colorName: localizedTextSchema,
    options: z.array(z.object({ code: z.string(), name: localizedTextSchema })),
    photos: z.array(z.object({ url: z.string(), thumbnailUrl: z.string() })),
    listedAt: z.date(),
    diagnosis: diagnosisSummarySchema,
    sensory: sensorySchema,
    /** Null when there is no record for the plate. */
    history: historySummarySchema.nullable(),
    isReservedByViewer: z.boolean(),
    /** Null unless the listing has a reservation that expires. */
    reservedUntil: z.date().nullable(),
  })
  .meta({ id: 'ListingDetail' });
export type ListingDetail = z.infer<typeof listingDetailSchema>;
