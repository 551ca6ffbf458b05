import { z } from 'zod';
import { localizedTextSchema } from '../../localization.js';

/** A price that rests on fewer listings is reported as thin data. */
export const RELIABLE_LISTING_COUNT = 10;

export const brandSchema = z.enum(['main', 'premium']);
export type Brand = z.infer<typeof brandSchema>;

export const bodyTypeSchema = z.enum([
  'cityCar',
  'sedan',
  'fastback',
  'compactSuv',
  'largeSuv',
  'van',
]);
export type BodyType = z.infer<typeof bodyTypeSchema>;

export const fuelSchema = z.enum([
  'gasoline',
  'diesel',
  'hybrid',
  'lpg',
  'electric',
  'hydrogen',
]);
export type Fuel = z.infer<typeof fuelSchema>;

export const catalogModelSchema = z
  .object({
    /** The English name, which identifies the model everywhere. */
    model: z.string(),
    name: localizedTextSchema,
    brand: brandSchema,
    bodyType: bodyTypeSchema,
    /** Newest first. */
    years: z.array(z.int()),
  })
  .meta({ id: 'CatalogModel' });
export type CatalogModel = z.infer<typeof catalogModelSchema>;

export const catalogSchema = z
  .object({
    modelVersion: z.string(),
    dataMonth: z.string(),
    brands: z.array(
      z.object({ brand: brandSchema, name: localizedTextSchema }),
    ),
    options: z.array(z.object({ code: z.string(), name: localizedTextSchema })),
    models: z.array(catalogModelSchema),
  })
  .meta({ id: 'Catalog' });
export type Catalog = z.infer<typeof catalogSchema>;

export const trimSchema = z
  .object({
    trimId: z.string(),
    name: localizedTextSchema,
    generation: z.string(),
    fuel: fuelSchema,
    sampleCount: z.int(),
    usualOptions: z.array(z.string()),
  })
  .meta({ id: 'Trim' });
export type Trim = z.infer<typeof trimSchema>;

export const trimListSchema = z
  .object({ usualOptions: z.array(z.string()), trims: z.array(trimSchema) })
  .meta({ id: 'TrimList' });
export type TrimList = z.infer<typeof trimListSchema>;
