import { z } from 'zod';
import { localizedTextSchema } from '../../localization.js';
import {
  hashtagCodeSchema,
  listingSummarySchema,
  MAXIMUM_PRICE_KRW,
} from '../listings/schemas.js';

export const preferencesSchema = z
  .object({
    /** The highest price that the member wants to pay. */
    budgetKrw: z.int().min(1_000_000).max(MAXIMUM_PRICE_KRW).nullable(),
    hashtags: z.array(hashtagCodeSchema).max(40),
  })
  .meta({ id: 'Preferences' });
export type Preferences = z.infer<typeof preferencesSchema>;

export const listingViewSchema = z.object({
  /** Tells guests behind one address apart. Ignored for a member. */
  installationId: z
    .string()
    .regex(/^[\w-]{16,64}$/)
    .optional(),
});

const reasonSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('similar_to_favorite'),
      modelName: localizedTextSchema,
    }),
    z.object({
      type: z.literal('similar_to_viewed'),
      modelName: localizedTextSchema,
    }),
    z.object({
      type: z.literal('similar_to_owned'),
      modelName: localizedTextSchema,
    }),
    z.object({ type: z.literal('hashtag'), hashtagName: localizedTextSchema }),
    z.object({ type: z.literal('within_budget'), budgetKrw: z.int() }),
    z.object({ type: z.literal('popular') }),
    z.object({ type: z.literal('new_arrival') }),
  ])
  .meta({ id: 'RecommendationReason' });
export type Reason = z.infer<typeof reasonSchema>;

export const recommendationListSchema = z
  .object({
    /** False for a guest, and for a member with no preferences, cars, favorites or views. */
    isPersonalized: z.boolean(),
    items: z.array(
      z
        .object({ listing: listingSummarySchema, reason: reasonSchema })
        .meta({ id: 'Recommendation' }),
    ),
  })
  .meta({ id: 'RecommendationList' });
export type RecommendationList = z.infer<typeof recommendationListSchema>;
