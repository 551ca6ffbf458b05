import { MAXIMUM_STREET_DETAIL_LENGTH } from '../../../server/src/input-rules/address';
import type { District } from '../../services/api/generated';
import type { Coordinates } from '../../services/device/types';

export interface AddressValue {
  district: District | null;
  pin: Coordinates | null;
  detail: string;
}

export const EMPTY_ADDRESS: AddressValue = {
  district: null,
  pin: null,
  detail: '',
};

/** Returns the locale key of the first problem, or null for a complete address. */
export function getAddressErrorKey({ district, detail }: AddressValue) {
  const detailLength = detail.trim().length;
  if (district === null) {
    return 'address.errors.district';
  }
  if (detailLength === 0) {
    return 'address.errors.detail';
  }
  return detailLength > MAXIMUM_STREET_DETAIL_LENGTH
    ? 'address.errors.detailTooLong'
    : null;
}

/** Returns the API's address, or null while `getAddressErrorKey` reports a problem. */
export function toAddressInput(value: AddressValue) {
  const { district, pin, detail } = value;
  if (district === null || getAddressErrorKey(value) !== null) {
    return null;
  }
  const { lat, lng } = pin ?? district;
  return { districtCode: district.code, lat, lng, detail: detail.trim() };
}
