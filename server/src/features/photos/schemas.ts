import { z } from 'zod';
import { idSchema, withMessage } from '../../http/validation.js';
import { MAXIMUM_PHOTO_COUNT } from '../../input-rules/photos.js';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The URLs are relative to the API address and require the session token. */
export const photoSchema = z
  .object({ id: z.uuid(), url: z.string(), thumbnailUrl: z.string() })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

export const photoQuerySchema = z.object({
  size: z.enum(PHOTO_SIZES).default('full'),
});

export const photoIdsSchema = z
  .array(idSchema)
  .max(MAXIMUM_PHOTO_COUNT)
  .refine(
    photoIds => new Set(photoIds).size === photoIds.length,
    withMessage({
      en: 'Add each photo only once.',
      ko: '같은 사진은 한 번만 추가해 주세요.',
    }),
  );
