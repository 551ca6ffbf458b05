import type { LocalizedText } from '../../localization.js';
import type { BodyType, Brand, Fuel } from './schemas.js';

/** One advertised price. */
export interface Observation {
  /** YYYY-MM-DD. */
  date: string;
  brand: Brand;
  bodyType: BodyType;
  model: string;
  modelName: LocalizedText;
  generation: string;
  fuel: Fuel;
  trimId: string;
  trimName: LocalizedText;
  year: number;
  mileageKm: number;
  priceKrw: number;
  /** Null when the equipment is unknown. */
  options: string[] | null;
}

/** Depends only on names, so an identifier stays valid across model versions. */
export function createTrimId(
  model: string,
  generation: string,
  fuel: string,
  trim: string,
): string {
  return `${model} ${generation} ${fuel} ${trim}`
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('+', ' plus ')
    .replace(/(?![a-z])\p{L}/gu, letter => letter.charCodeAt(0).toString(36))
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}
