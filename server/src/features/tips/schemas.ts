import { z } from 'zod';
import { localizedTextSchema } from '../../localization.js';

export const tipTopicSchema = z.enum(['buying', 'selling']);

/** A drawing that the app bundles. */
export const tipCoverSchema = z.enum([
  'chart',
  'checklist',
  'document',
  'tire',
  'coins',
  'shield',
  'key',
  'tag',
]);

/** The screen that the button under an article opens. */
export const tipActionSchema = z.enum([
  'browseCars',
  'sellCar',
  'marketPrice',
  'historyLookup',
]);

const tipBlockSchema = z
  .object({
    type: z.enum(['heading', 'paragraph', 'bullet', 'step', 'callout']),
    text: z.string(),
    /** Only on a step. */
    stepNumber: z.int().optional(),
  })
  .meta({ id: 'TipBlock' });
export type TipBlock = z.infer<typeof tipBlockSchema>;

const tipSchema = z
  .object({
    slug: z.string(),
    topic: tipTopicSchema,
    cover: tipCoverSchema,
    action: tipActionSchema,
    title: localizedTextSchema,
    summary: localizedTextSchema,
    blocks: z.object({
      en: z.array(tipBlockSchema),
      ko: z.array(tipBlockSchema),
    }),
    readingMinutes: z.object({ en: z.int(), ko: z.int() }),
    publishedAt: z.date(),
  })
  .meta({ id: 'Tip' });
export type Tip = z.infer<typeof tipSchema>;

export const tipListSchema = z
  .object({ items: z.array(tipSchema) })
  .meta({ id: 'TipList' });
