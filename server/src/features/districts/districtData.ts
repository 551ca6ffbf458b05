import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { localizedTextSchema } from '../../localization.js';
import type { District } from './schemas.js';

// src/ and dist/ have the same depth, so this path resolves from both.
const DATA_FILE = new URL('../../../data/districts.json', import.meta.url);

const dataFileSchema = z.object({
  provinces: z.array(
    z.object({
      name: localizedTextSchema,
      aliases: z.array(z.string()),
      districts: z.array(
        z.tuple([z.string(), z.string(), z.string(), z.number(), z.number()]),
      ),
    }),
  ),
});

export interface DistrictRecord extends District {
  /** Abbreviated and former names of the province, for search. */
  provinceAliases: string[];
}

const { provinces } = dataFileSchema.parse(
  JSON.parse(readFileSync(DATA_FILE, 'utf8')),
);

export const districtRecords: DistrictRecord[] = provinces.flatMap(
  ({ name: province, aliases, districts }) =>
    districts.map(([code, ko, en, lat, lng]) => ({
      code,
      name: { en, ko },
      province,
      // Sejong is a province and its only district, and an address names it once.
      fullName:
        districts.length === 1
          ? province
          : { en: `${en}, ${province.en}`, ko: `${province.ko} ${ko}` },
      lat,
      lng,
      provinceAliases: aliases,
    })),
);
