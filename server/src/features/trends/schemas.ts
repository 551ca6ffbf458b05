import { z } from 'zod';
import { createTextSchema, withMessage } from '../../http/validation.js';
import { localizedTextSchema } from '../../localization.js';
import { bodyTypeSchema, brandSchema } from '../pricing/schemas.js';

export const FIRST_MONTH = '2000-01';

export const trendMetricSchema = z
  .enum(['views', 'sales'])
  .meta({ id: 'TrendMetric' });
export type TrendMetric = z.infer<typeof trendMetricSchema>;

const trendBrandFilterSchema = z
  .enum(['all', 'main', 'premium'])
  .meta({ id: 'TrendBrandFilter' });

const monthInputSchema = z
  .string()
  .refine(
    month => /^2\d{3}-(0[1-9]|1[0-2])$/.test(month),
    withMessage({
      en: 'month: expected YYYY-MM from 2000-01, such as 2023-09.',
      ko: '월(month)은 2023-09 형식으로 입력해 주세요.',
    }),
  )
  .meta({ description: 'YYYY-MM. Defaults to the latest month with data.' });

export const modelTrendParamsSchema = z.object({
  model: createTextSchema(1, 60),
});

export const modelTrendQuerySchema = z.object({
  month: monthInputSchema.optional(),
  metric: trendMetricSchema.default('views'),
});
export type ModelTrendQuery = z.infer<typeof modelTrendQuerySchema>;

export const trendsQuerySchema = modelTrendQuerySchema.extend({
  brand: trendBrandFilterSchema.default('all'),
});
export type TrendsQuery = z.infer<typeof trendsQuerySchema>;

const comparisonStatusSchema = z
  .enum(['comparable', 'no_data', 'other_source', 'incomplete'])
  .meta({
    id: 'TrendComparisonStatus',
    description:
      '`incomplete`: the running month has no finished day yet, or a month was imported before it ended.',
  });
export type TrendComparisonStatus = z.infer<typeof comparisonStatusSchema>;

const changeSchema = z.number().nullable().meta({
  description:
    '0.25 is +25%. Null when the months are not comparable or the earlier value is 0.',
});
const sourceSchema = z
  .string()
  .nullable()
  .meta({ description: "Null for the marketplace's own count." });
const comparedDayCountSchema = z.int().nullable().meta({
  description:
    'Both sides cover the first this many days. Null for whole months.',
});

const trendComparisonSchema = z
  .object({
    month: z.string(),
    status: comparisonStatusSchema,
    dayCount: comparedDayCountSchema,
    currentTotal: z.int().nullable(),
    earlierTotal: z.int().nullable(),
    change: changeSchema,
  })
  .meta({ id: 'TrendComparison' });
export type TrendComparison = z.infer<typeof trendComparisonSchema>;

const trendModelSchema = z.object({
  model: z
    .string()
    .meta({ description: 'The English name, which identifies the model.' }),
  name: localizedTextSchema,
  brand: brandSchema,
  bodyType: bodyTypeSchema,
});
export type TrendModel = z.infer<typeof trendModelSchema>;

const trendItemSchema = z
  .object({
    rank: z.int(),
    ...trendModelSchema.shape,
    value: z.int(),
    share: z.number(),
    previousValue: z.int().nullable(),
    previousRank: z.int().nullable(),
    rankChange: z
      .int()
      .nullable()
      .meta({ description: 'Positive for a rise.' }),
    isNew: z.boolean(),
    change: changeSchema,
  })
  .meta({ id: 'TrendItem' });
export type TrendItem = z.infer<typeof trendItemSchema>;

export const trendsSchema = z
  .object({
    month: z.string(),
    metric: trendMetricSchema,
    brand: trendBrandFilterSchema,
    availableMonths: z.array(z.string()).meta({ description: 'Oldest first.' }),
    source: sourceSchema,
    isPartial: z.boolean(),
    elapsedDayCount: z.int().nullable().meta({
      description:
        'Days counted so far, including today. Null for a whole or imported month.',
    }),
    total: z.int(),
    previousMonth: trendComparisonSchema,
    sameMonthLastYear: trendComparisonSchema,
    biggestRiser: z
      .object({
        model: z.string(),
        name: localizedTextSchema,
        rank: z.int(),
        rankChange: z.int(),
      })
      .nullable(),
    items: z.array(trendItemSchema),
  })
  .meta({ id: 'Trends' });
export type Trends = z.infer<typeof trendsSchema>;

const modelTrendMonthSchema = z
  .object({
    month: z.string(),
    value: z
      .int()
      .nullable()
      .meta({ description: 'Null when the month has no data for any model.' }),
    source: sourceSchema,
    isPartial: z.boolean(),
    rank: z.int().nullable().meta({ description: 'Among all brands.' }),
    share: z.number().nullable(),
    comparisonStatus: comparisonStatusSchema,
    comparedDayCount: comparedDayCountSchema,
    change: changeSchema,
  })
  .meta({ id: 'ModelTrendMonth' });
export type ModelTrendMonth = z.infer<typeof modelTrendMonthSchema>;

export const modelTrendSchema = z
  .object({
    ...trendModelSchema.shape,
    metric: trendMetricSchema,
    months: z
      .array(modelTrendMonthSchema)
      .meta({ description: 'Twelve months, oldest first.' }),
  })
  .meta({ id: 'ModelTrend' });
export type ModelTrend = z.infer<typeof modelTrendSchema>;
