export const NEW_TREAD_MM = 8;
export const LEGAL_TREAD_MM = 1.6;

/** Upper bounds of Korea's Comprehensive Air-quality Index bands. */
export const AIR_QUALITY_BANDS = [
  { level: 'good', maximum: 50 },
  { level: 'moderate', maximum: 100 },
  { level: 'poor', maximum: 250 },
  { level: 'veryPoor', maximum: 500 },
] as const;

const NOISE_REFERENCES = [
  { reference: 'whisper', maximumDb: 35 },
  { reference: 'library', maximumDb: 45 },
  { reference: 'office', maximumDb: 55 },
  { reference: 'conversation', maximumDb: 65 },
] as const;

export function getTreadLevel(depthMm: number) {
  if (depthMm <= LEGAL_TREAD_MM) {
    return 'wornOut';
  }
  if (depthMm < 3) {
    return 'low';
  }
  return depthMm < 5 ? 'fair' : 'good';
}

/** Returns the band of `airQualityIndex` and its position (0–1) on a scale of equally wide bands. */
export function getAirQuality(airQualityIndex: number) {
  let minimum = 0;
  for (const [index, { level, maximum }] of AIR_QUALITY_BANDS.entries()) {
    if (airQualityIndex <= maximum) {
      const fraction = (airQualityIndex - minimum) / (maximum - minimum);
      return { level, position: (index + fraction) / AIR_QUALITY_BANDS.length };
    }
    minimum = maximum;
  }
  return { level: 'veryPoor', position: 1 } as const;
}

/** Returns the everyday sound whose level is nearest to `noiseDb`. */
export function getNoiseReference(noiseDb: number) {
  return (
    NOISE_REFERENCES.find(({ maximumDb }) => noiseDb < maximumDb)?.reference ??
    'traffic'
  );
}
