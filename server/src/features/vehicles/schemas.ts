import { z } from 'zod';
import { localizedTextSchema } from '../../localization.js';

/** A car as it was when priced. `id` is that of the owned vehicle. */
export const vehicleSchema = z
  .object({
    id: z.uuid(),
    plate: z.string().nullable(),
    brand: z.enum(['main', 'premium']),
    model: z.string(),
    modelName: localizedTextSchema,
    bodyType: z.enum([
      'cityCar',
      'sedan',
      'fastback',
      'compactSuv',
      'largeSuv',
      'van',
    ]),
    year: z.int(),
    trimId: z.string().nullable(),
    trimName: z.object(localizedTextSchema.shape).nullable(),
    mileageKm: z.int(),
    options: z.array(z.string()),
    source: z.enum(['connected', 'manual']),
  })
  .meta({ id: 'Vehicle' });
export type Vehicle = z.infer<typeof vehicleSchema>;
export type VehicleDetails = Omit<Vehicle, 'id'>;

export const estimateSchema = z
  .object({
    id: z.uuid(),
    vehicle: vehicleSchema,
    modelValueKrw: z.int(),
    optionLines: z.array(
      z.object({
        option: z.string(),
        name: localizedTextSchema,
        valueKrw: z.int(),
      }),
    ),
    baseKrw: z.int(),
    lowKrw: z.int(),
    highKrw: z.int(),
    listingCount: z.int(),
    dataMonth: z.string(),
    modelVersion: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Estimate' });
export type Estimate = z.infer<typeof estimateSchema>;
export type EstimatePrice = Omit<Estimate, 'id' | 'vehicle' | 'createdAt'>;
