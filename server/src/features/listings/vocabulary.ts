import type { LocalizedText } from '../../localization.js';
import type { Fuel } from '../pricing/schemas.js';

export const HASHTAG_NAMES = {
  family: { en: 'Family', ko: '패밀리카' },
  first_car: { en: 'First car', ko: '첫차' },
  commute: { en: 'Commute', ko: '출퇴근' },
  camping: { en: 'Camping', ko: '차박캠핑' },
  eco: { en: 'Eco', ko: '친환경' },
  fuel_saver: { en: 'Fuel saver', ko: '연비좋은' },
  low_mileage: { en: 'Low mileage', ko: '짧은주행' },
  nearly_new: { en: 'Nearly new', ko: '신차급' },
  one_owner: { en: 'One owner', ko: '1인소유' },
  fully_loaded: { en: 'Fully loaded', ko: '풀옵션' },
  business: { en: 'Business', ko: '비즈니스' },
  sporty: { en: 'Sporty', ko: '스포티' },
} satisfies Record<string, LocalizedText>;
export type Hashtag = keyof typeof HASHTAG_NAMES;
export const HASHTAGS = Object.keys(HASHTAG_NAMES) as Hashtag[];

export const COLOR_NAMES = {
  white: { en: 'White', ko: '흰색' },
  silver: { en: 'Silver', ko: '은색' },
  gray: { en: 'Grey', ko: '회색' },
  black: { en: 'Black', ko: '검정색' },
  blue: { en: 'Blue', ko: '파란색' },
  red: { en: 'Red', ko: '빨간색' },
  green: { en: 'Green', ko: '녹색' },
  beige: { en: 'Beige', ko: '베이지' },
  brown: { en: 'Brown', ko: '갈색' },
  orange: { en: 'Orange', ko: '주황색' },
  yellow: { en: 'Yellow', ko: '노란색' },
} satisfies Record<string, LocalizedText>;
export type Color = keyof typeof COLOR_NAMES;
export const COLORS = Object.keys(COLOR_NAMES) as Color[];

export const FUEL_NAMES: Record<Fuel, LocalizedText> = {
  gasoline: { en: 'Gasoline', ko: '가솔린' },
  diesel: { en: 'Diesel', ko: '디젤' },
  hybrid: { en: 'Hybrid', ko: '하이브리드' },
  lpg: { en: 'LPG', ko: 'LPG' },
  electric: { en: 'Electric', ko: '전기' },
  hydrogen: { en: 'Hydrogen', ko: '수소' },
};

export function describeHashtag(code: Hashtag) {
  return { code, name: HASHTAG_NAMES[code] };
}
