import { z } from 'zod';
import { createTextSchema, withMessage } from '../../http/validation.js';
import { MAXIMUM_STREET_DETAIL_LENGTH } from '../../input-rules/address.js';
import {
  computeDistanceKm,
  findDistrict,
  MAXIMUM_DISTRICT_RADIUS_KM,
} from './service.js';

export const addressSchema = z
  .object({
    districtCode: z.string().refine(
      code => findDistrict(code) !== null,
      withMessage({
        en: 'Choose a district from the list.',
        ko: '목록에서 지역을 선택해 주세요.',
      }),
    ),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    detail: createTextSchema(1, MAXIMUM_STREET_DETAIL_LENGTH),
  })
  .refine(
    address => {
      const district = findDistrict(address.districtCode);
      return (
        district === null ||
        computeDistanceKm(district, address) <= MAXIMUM_DISTRICT_RADIUS_KM
      );
    },
    withMessage({
      en: 'The pin is too far from the district. Move it or choose another district.',
      ko: '핀이 선택한 지역에서 너무 멀어요. 핀을 옮기거나 지역을 다시 선택해 주세요.',
    }),
  )
  .meta({ id: 'AddressInput' });

export type Address = z.infer<typeof addressSchema>;
