import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBundledPriceModel } from '../pricing/service.js';
import { resolveCriteria } from './searchCriteria.js';

function resolveQuery(query: string, filter = {}) {
  return resolveCriteria(getBundledPriceModel(), { query, ...filter });
}

test.each([
  ['그랜저', 'Grandeur'],
  ['grandeur', 'Grandeur'],
  ['그랜져', 'Grandeur'],
  ['그랜저'.normalize('NFD'), 'Grandeur'],
  ['GV 80', 'GV80'],
  ['ＧＶ８０', 'GV80'],
  ['gv-80', 'GV80'],
  ['제네시스 GV80', 'GV80'],
  ['산타페', 'Santa Fe'],
  ['싼타페', 'Santa Fe'],
  ['Hyundai Santa Fe', 'Santa Fe'],
  ['지브이 80', 'GV80'],
  ['지브이 팔십', 'GV80'],
  ['지팔공', 'G80'],
  ['아이오닉 파이브', 'Ioniq 5'],
  ['ionic five', 'Ioniq 5'],
  ['그랜저 찾아줘', 'Grandeur'],
  ['그랜저를 보여 주세요.', 'Grandeur'],
  ['GV 80을 찾아줘', 'GV80'],
  ["I'm looking for a Tucson", 'Tucson'],
  ['그랜', 'Grandeur'],
  ['그랜ㅈ', 'Grandeur'],
  ['pali', 'Palisade'],
  ['santa f', 'Santa Fe'],
  ['더 뉴 그랜저', 'Grandeur'],
  ['디 올 뉴 싼타페', 'Santa Fe'],
  ['준중형 세단', 'Avante'],
  ['cheap kona for sale', 'Kona'],
])('reads "%s" as the model %s', (query, model) => {
  expect(resolveQuery(query)).toEqual({ models: [model] });
});

test.each([
  [
    '2022 그랜저 하이브리드',
    { models: ['Grandeur'], minYear: 2022, maxYear: 2022, fuels: ['hybrid'] },
  ],
  [
    '22년식 그랜저하이브리드',
    { models: ['Grandeur'], minYear: 2022, maxYear: 2022, fuels: ['hybrid'] },
  ],
  ['그랜저 쏘나타', { models: ['Grandeur', 'Sonata'] }],
  ['아이오닉', { models: ['Ioniq 5', 'Ioniq 6'] }],
  [
    'white genesis suv',
    { models: ['GV60', 'GV70', 'GV80'], colors: ['white'] },
  ],
  ['흰색 전기차', { colors: ['white'], fuels: ['electric'] }],
  ['2020년 2022년', { minYear: 2020, maxYear: 2022 }],
  ['#패밀리카', { hashtags: ['family'] }],
  ['#First car #eco', { hashtags: ['first_car', 'eco'] }],
  ['선루프 있는 코나', { models: ['Kona'], options: ['sunroof'] }],
  ['12가 3456', { plates: ['12가3456'] }],
  ['3천만 원 이하 투싼', { models: ['Tucson'], maxPriceKrw: 30_000_000 }],
  ['2000만원 이하', { maxPriceKrw: 20_000_000 }],
  ['2500 이하', { maxPriceKrw: 25_000_000 }],
  ['g80 under 40 million won', { models: ['G80'], maxPriceKrw: 40_000_000 }],
  ['5만km 이하', { maxMileageKm: 50_000 }],
  [
    '2021 kona under 50,000 km',
    { models: ['Kona'], minYear: 2021, maxYear: 2021, maxMileageKm: 50_000 },
  ],
  ['2천만원대', { minPriceKrw: 20_000_000, maxPriceKrw: 29_999_999 }],
  ['2500만원대', { minPriceKrw: 25_000_000, maxPriceKrw: 25_999_999 }],
  ['2000~3000만원', { minPriceKrw: 20_000_000, maxPriceKrw: 30_000_000 }],
  ['2~3천만원', { minPriceKrw: 20_000_000, maxPriceKrw: 30_000_000 }],
  ['2천에서 3천 사이', { minPriceKrw: 20_000_000, maxPriceKrw: 30_000_000 }],
  [
    'between 20 and 30 million won',
    { minPriceKrw: 20_000_000, maxPriceKrw: 30_000_000 },
  ],
  ['삼천만 원 이하', { maxPriceKrw: 30_000_000 }],
  ['3000만원', { maxPriceKrw: 30_000_000 }],
  ['예산 3000', { maxPriceKrw: 30_000_000 }],
  ['under ₩30,000,000', { maxPriceKrw: 30_000_000 }],
  ['3천5백만원 이하', { maxPriceKrw: 35_000_000 }],
  ['1억 2천 이하', { maxPriceKrw: 120_000_000 }],
  ['over 50 million', { minPriceKrw: 50_000_000 }],
  ['주행거리 5만 이하', { maxMileageKm: 50_000 }],
  ['5만 이하', { maxMileageKm: 50_000 }],
  ['1만~5만km', { minMileageKm: 10_000, maxMileageKm: 50_000 }],
  ['그랜저만 3천 이하', { models: ['Grandeur'], maxPriceKrw: 30_000_000 }],
  ['아이오닉 5 4천만원 이하', { models: ['Ioniq 5'], maxPriceKrw: 40_000_000 }],
  ['gv80을 2022', { models: ['GV80'], minYear: 2022, maxYear: 2022 }],
  ['2020년 이후', { minYear: 2020 }],
  ['2020 or newer', { minYear: 2020 }],
  ['before 2020', { maxYear: 2019 }],
  ['20~22년식', { minYear: 2020, maxYear: 2022 }],
  ['2020-2022', { minYear: 2020, maxYear: 2022 }],
  ['2020년부터 2022년까지', { minYear: 2020, maxYear: 2022 }],
  ['from 2020 to 2022', { minYear: 2020, maxYear: 2022 }],
  ['주행거리 짧은 차', { hashtags: ['low_mileage'] }],
  [
    'low mileage under 30m',
    { hashtags: ['low_mileage'], maxPriceKrw: 30_000_000 },
  ],
  ['  ', {}],
])('reads "%s" as %j', (query, expectedCriteria) => {
  expect(resolveQuery(query)).toEqual(expectedCriteria);
});

test.each([
  ['사륜', 'awd'],
  ['4wd', 'awd'],
  ['7 seater', '7인승'],
])('reads "%s" as the trims of "%s"', (synonym, word) => {
  expect(resolveQuery(synonym).trimIds).toEqual(resolveQuery(word).trimIds);
});

test.each(['%', '_', "'; --", 'porsche', '그랜저 qwerty', '그랜저 suv'])(
  'matches nothing for "%s"',
  query => {
    expect(resolveQuery(query)).toBeNull();
  },
);

test('matches nothing for a model of the other brand', () => {
  expect(resolveQuery('g80', { brand: 'main' })).toBeNull();
});

test('keeps the stricter of two price limits', () => {
  expect(resolveQuery('3000만원 이하', { maxPriceKrw: 20_000_000 })).toEqual({
    maxPriceKrw: 20_000_000,
  });
});

test('gives only bounds that fit an integer column', () => {
  const fragment = fc.constantFrom(
    ...'9 99999 , . 0 억 만 천 대 ~ km 이하 under 년 g'.split(' '),
    ' ',
  );

  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 20 }), query => {
      return Object.values(resolveQuery(query) ?? {})
        .filter(value => typeof value === 'number')
        .every(bound => Number.isInteger(bound) && bound < 2 ** 31);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
