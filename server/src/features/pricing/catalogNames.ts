import type { BodyType, Catalog } from './schemas.js';

export const BRANDS: Catalog['brands'] = [
  { brand: 'main', name: { en: 'Hyundai', ko: '현대' } },
  { brand: 'premium', name: { en: 'Genesis', ko: '제네시스' } },
];

export const OPTIONS: Catalog['options'] = [
  { code: 'sunroof', name: { en: 'Sunroof', ko: '선루프' } },
  { code: 'led_headlamps', name: { en: 'LED headlamps', ko: 'LED 헤드램프' } },
  {
    code: 'ventilated_seats',
    name: { en: 'Ventilated seats', ko: '통풍 시트' },
  },
  { code: 'navigation', name: { en: 'Navigation', ko: '내비게이션' } },
  {
    code: 'automatic_climate',
    name: { en: 'Climate control', ko: '자동 에어컨' },
  },
  { code: 'smart_key', name: { en: 'Smart key', ko: '스마트키' } },
  { code: 'rear_camera', name: { en: 'Rear camera', ko: '후방 카메라' } },
  { code: 'heated_seats', name: { en: 'Heated seats', ko: '열선 시트' } },
  { code: 'leather_seats', name: { en: 'Leather seats', ko: '가죽 시트' } },
  { code: 'parking_sensors', name: { en: 'Parking sensors', ko: '주차 센서' } },
];

export const OPTION_CODES = OPTIONS.map(({ code }) => code);

/** Selects the artwork of a model whose observations have no body_type column. */
export const BODY_TYPES = new Map<string, BodyType>([
  ['Avante', 'sedan'],
  ['Casper', 'cityCar'],
  ['G70', 'sedan'],
  ['G80', 'sedan'],
  ['G90', 'sedan'],
  ['GV60', 'compactSuv'],
  ['GV70', 'compactSuv'],
  ['GV80', 'largeSuv'],
  ['Grandeur', 'sedan'],
  ['Ioniq 5', 'compactSuv'],
  ['Ioniq 6', 'fastback'],
  ['Kona', 'compactSuv'],
  ['Nexo', 'compactSuv'],
  ['Palisade', 'largeSuv'],
  ['Santa Fe', 'largeSuv'],
  ['Sonata', 'fastback'],
  ['Staria', 'van'],
  ['Tucson', 'compactSuv'],
  ['Venue', 'compactSuv'],
]);

/** Export names, former names and common spellings. */
export const MODEL_ALIASES = new Map([
  ['Avante', ['Elantra', '아반테', '엘란트라']],
  ['Casper', ['Inster', '케스퍼']],
  ['G90', ['EQ900']],
  ['Grandeur', ['Azera', '그랜져', '그렌저', '그렌져']],
  ['Nexo', ['넥소']],
  ['Palisade', ['펠리세이드', '팰리셰이드', '펠리셰이드']],
  ['Santa Fe', ['산타페']],
  ['Sonata', ['소나타']],
  ['Tucson', ['투산']],
]);
