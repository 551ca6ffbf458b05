/** An address in Gangnam-gu, Seoul. */
export function createAddress(overrides = {}) {
  return {
    districtCode: '11680',
    lat: 37.4979,
    lng: 127.0576,
    detail: '테헤란로 152',
    ...overrides,
  };
}
