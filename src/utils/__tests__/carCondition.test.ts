import {
  getAirQuality,
  getNoiseReference,
  getTreadLevel,
} from '../carCondition';

it.each([
  [1.6, 'wornOut'],
  [1.7, 'low'],
  [3, 'fair'],
  [5, 'good'],
])('rates a tread of %d mm as %s', (depthMm, expectedLevel) => {
  expect(getTreadLevel(depthMm)).toBe(expectedLevel);
});

it.each([
  [0, 'good', 0],
  [50, 'good', 0.25],
  [75, 'moderate', 0.375],
  [250, 'poor', 0.75],
  [500, 'veryPoor', 1],
])(
  'rates air quality index %d as %s at position %d',
  (index, level, position) => {
    expect(getAirQuality(index)).toEqual({ level, position });
  },
);

it.each([
  [30, 'whisper'],
  [42.5, 'library'],
  [60, 'conversation'],
  [90, 'traffic'],
])('compares %d dB with the %s reference', (noiseDb, expectedReference) => {
  expect(getNoiseReference(noiseDb)).toBe(expectedReference);
});
