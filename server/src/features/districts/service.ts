import type { LocalizedText } from '../../localization.js';
import { districtRecords } from './districtData.js';
import type { Coordinates, District } from './schemas.js';

export { searchDistricts } from './search.js';

/** A position farther than this from a district's centre cannot belong to that district. */
export const MAXIMUM_DISTRICT_RADIUS_KM = 50;
const NEARBY_DISTRICT_COUNT = 5;
const KM_PER_DEGREE = 111.2;

const districtsByCode = new Map(
  districtRecords.map(district => [district.code, district]),
);

export function findDistrict(code: string): District | null {
  return districtsByCode.get(code) ?? null;
}

/** For a `code` that `addressSchema` has validated. */
export function getDistrict(code: string): District {
  const district = findDistrict(code);
  if (district === null) {
    throw new Error(`Unknown district code "${code}"`);
  }
  return district;
}

/** Equirectangular approximation, which is sufficient at Korea's size. */
export function computeDistanceKm(
  origin: Coordinates,
  target: Coordinates,
): number {
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  return (
    KM_PER_DEGREE *
    Math.hypot(
      target.lat - origin.lat,
      (target.lng - origin.lng) * longitudeScale,
    )
  );
}

/** Nearest centre first. Empty when no centre is within MAXIMUM_DISTRICT_RADIUS_KM, as abroad or at sea. */
export function findNearbyDistricts(position: Coordinates): District[] {
  return districtRecords
    .map(district => ({
      district,
      distanceKm: computeDistanceKm(district, position),
    }))
    .filter(({ distanceKm }) => distanceKm <= MAXIMUM_DISTRICT_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, NEARBY_DISTRICT_COUNT)
    .map(({ district }) => district);
}

export function formatAddress(address: {
  districtCode: string;
  detail: string;
}): LocalizedText {
  const { fullName } = getDistrict(address.districtCode);
  return {
    en: `${address.detail}, ${fullName.en}`,
    ko: `${fullName.ko} ${address.detail}`,
  };
}
