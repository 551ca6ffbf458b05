import { describe, expect, it } from 'vitest';
import { createAddress } from '../../../test/factories/addresses.js';
import { startTestServer } from '../../../test/testServer.js';
import { addressSchema } from './addressSchema.js';
import { districtRecords } from './districtData.js';
import {
  findNearbyDistricts,
  formatAddress,
  searchDistricts,
} from './service.js';

const searchNames = query =>
  searchDistricts(query).map(district => district.fullName.ko);

it('bundles 256 districts with distinct codes', () => {
  expect(new Set(districtRecords.map(({ code }) => code)).size).toBe(256);
});

describe('searchDistricts', () => {
  it.each([
    '강남',
    'gangnam',
    '서울 강남구',
    '서울시강남',
    ' Gangnam-gu, Seoul ',
    'gangnam seoul',
    'ＧＡＮＧＮＡＭ',
    '강남'.normalize('NFD'),
    '서울 강남구 테헤란로 152',
  ])('finds only Gangnam-gu for "%s"', query => {
    expect(searchNames(query)).toEqual(['서울특별시 강남구']);
  });

  it.each(['분당', 'bundang', '성남 분당', '경기 분당구'])(
    'finds the ward of a city for "%s"',
    query => {
      expect(searchNames(query)).toEqual(['경기도 성남시 분당구']);
    },
  );

  it('lists every 중구 with its province', () => {
    const expectedNames = districtRecords
      .filter(({ name }) => name.ko === '중구')
      .map(({ province }) => `${province.ko} 중구`);
    expect(searchNames('중구')).toEqual(expectedNames);
  });

  it.each(['ㄱ', '가', '강', '강ㄴ', '강나'])(
    'matches 강남 while it is composed as "%s"',
    query => {
      expect(searchNames(query)).toContain('서울특별시 강남구');
    },
  );

  it('matches a consonant that the keyboard attached to the previous syllable', () => {
    expect(searchNames('맢')).toEqual(['서울특별시 마포구']);
  });

  it('matches initial consonants', () => {
    expect(searchNames('ㅎㅇㄷ')).toEqual(['부산광역시 해운대구']);
  });

  it('accepts the former name of a province', () => {
    expect(searchNames('강원도 춘천')).toEqual(['강원특별자치도 춘천시']);
  });

  it('lists all districts of a province', () => {
    expect(searchNames('경기')).toHaveLength(47);
  });

  it('ranks a district name above a province name', () => {
    expect(searchNames('광주')[0]).toBe('경기도 광주시');
  });

  it.each(['en', 'ko'])(
    'finds every district by its full name in %s',
    language => {
      const missingDistricts = districtRecords.filter(
        district =>
          !searchDistricts(district.fullName[language]).includes(district),
      );
      expect(missingDistricts).toEqual([]);
    },
  );

  it.each(['', ' ', '%', '_', "'; --", '.*', '🚗'])(
    'finds nothing for "%s"',
    query => {
      expect(searchNames(query)).toEqual([]);
    },
  );
});

describe('findNearbyDistricts', () => {
  it('puts the nearest district first', () => {
    expect(
      findNearbyDistricts({ lat: 37.4979, lng: 127.0576 })[0].name.en,
    ).toBe('Gangnam-gu');
  });

  it.each([
    ['Tokyo', { lat: 35.68, lng: 139.69 }],
    ['Pyongyang', { lat: 39.03, lng: 125.75 }],
    ['the origin', { lat: 0, lng: 0 }],
  ])('finds none at %s', (_name, position) => {
    expect(findNearbyDistricts(position)).toEqual([]);
  });
});

describe('addressSchema', () => {
  it('accepts a pin in a neighboring district', () => {
    expect(
      addressSchema.safeParse(createAddress({ districtCode: '11650' })).success,
    ).toBe(true);
  });

  it.each([
    ['an unknown district', { districtCode: '99999' }],
    ['a pin far from the district', { lat: 33.44, lng: 126.53 }],
    ['a blank detail', { detail: '  ' }],
    ['a detail of 121 characters', { detail: '가'.repeat(121) }],
  ])('rejects %s', (_name, overrides) => {
    expect(addressSchema.safeParse(createAddress(overrides)).success).toBe(
      false,
    );
  });
});

describe('formatAddress', () => {
  it('orders the parts for each language', () => {
    expect(formatAddress(createAddress())).toEqual({
      en: '테헤란로 152, Gangnam-gu, Seoul',
      ko: '서울특별시 강남구 테헤란로 152',
    });
  });

  it('names Sejong once', () => {
    expect(
      formatAddress({ districtCode: '36110', detail: '한누리대로 2130' }).ko,
    ).toBe('세종특별자치시 한누리대로 2130');
  });
});

describe('district routes', () => {
  it('searches for a guest', async () => {
    const { guest } = await startTestServer();
    const { body } = await guest
      .get('/districts')
      .query({ query: '강남' })
      .expect(200);
    expect(body.districts).toMatchObject([
      { code: '11680', province: { en: 'Seoul' } },
    ]);
  });

  it('lists five nearby districts', async () => {
    const { guest } = await startTestServer();
    const { body } = await guest
      .get('/districts/nearby?lat=37.5&lng=127')
      .expect(200);
    expect(body.districts).toHaveLength(5);
  });

  it('rejects a latitude that is not a number', async () => {
    const { guest } = await startTestServer();
    await guest.get('/districts/nearby?lat=north&lng=127').expect(400);
  });
});
