import { z } from 'zod';
import { createParsedSchema, createTextSchema } from '../../http/validation.js';
import { MAXIMUM_MILEAGE_KM, parseMileage } from '../../input-rules/mileage.js';
import { parsePlate } from '../../input-rules/plate.js';
import { localizedTextSchema } from '../../localization.js';
import { bodyTypeSchema, brandSchema } from '../pricing/schemas.js';

export const plateSchema = createParsedSchema(parsePlate, {
  en: 'Enter a valid plate number.',
  ko: '올바른 차량 번호를 입력해 주세요.',
});

const maximumMileage = MAXIMUM_MILEAGE_KM.toLocaleString('en');

export const manualVehicleSchema = z.object({
  plate: plateSchema.optional(),
  model: createTextSchema(1, 60),
  year: z.int().min(1900).max(2100),
  trimId: createTextSchema(1, 200).optional(),
  mileage: createParsedSchema(parseMileage, {
    en: `Enter a mileage from 0 to ${maximumMileage} km.`,
    ko: `주행거리는 0~${maximumMileage}km 사이로 입력해 주세요.`,
  }),
  options: z.array(createTextSchema(1, 60)).max(50),
});

/** A car as it was when priced. `id` is that of the owned vehicle. */
export const vehicleSchema = z
  .object({
    id: z.uuid(),
    plate: z.string().nullable(),
    brand: brandSchema,
    model: z.string(),
    modelName: localizedTextSchema,
    bodyType: bodyTypeSchema,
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
export type VehicleInput = Omit<
  VehicleDetails,
  'brand' | 'modelName' | 'bodyType' | 'trimName'
>;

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
    isDataThin: z.boolean(),
    dataMonth: z.string(),
    modelVersion: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Estimate' });
export type Estimate = z.infer<typeof estimateSchema>;
export type EstimatePrice = Omit<
  Estimate,
  'id' | 'vehicle' | 'isDataThin' | 'createdAt'
>;
