export type BodyType =
  'cityCar' | 'sedan' | 'fastback' | 'compactSuv' | 'largeSuv' | 'van';
