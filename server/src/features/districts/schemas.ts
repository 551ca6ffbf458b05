import { z } from 'zod';
import { createTextSchema } from '../../http/validation.js';
import { MAXIMUM_DISTRICT_QUERY_LENGTH } from '../../input-rules/address.js';
import { localizedTextSchema } from '../../localization.js';

export interface Coordinates {
  lat: number;
  lng: number;
}

export const districtSchema = z
  .object({
    code: z.string(),
    name: localizedTextSchema,
    province: localizedTextSchema,
    fullName: localizedTextSchema,
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'District' });
export type District = z.infer<typeof districtSchema>;

export const districtListSchema = z
  .object({ districts: z.array(districtSchema) })
  .meta({ id: 'DistrictList' });

export const searchQuerySchema = z.object({
  query: createTextSchema(0, MAXIMUM_DISTRICT_QUERY_LENGTH),
});

export const coordinatesQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lng: z.coerce.number().min(-180).max(180),
});
