import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { onTestFinished } from 'vitest';

/** The market that `createObservationRecords` samples. */
export const SYNTHETIC_MARKET = {
  priceKrw: 30_000_000,
  premiumTrimFactor: 1.2,
  sunroofRate: 0.06,
};

type ObservationRecord = Record<string, string | number>;

/** Returns CSV records of a 2019–2023 Avante in two trims, with up to 2% of noise. A new 2023 Smart costs `priceKrw`. */
export function createObservationRecords(
  rowCount = 400,
  overrides: ObservationRecord = {},
): ObservationRecord[] {
  return Array.from({ length: rowCount }, (_, index) => {
    const year = 2019 + (index % 5);
    const isPremium = index % 2 === 0;
    const hasSunroof = index % 3 === 0;
    const mileageKm = (index * 7919) % 150_000;
    const priceKrw =
      SYNTHETIC_MARKET.priceKrw *
      (isPremium ? SYNTHETIC_MARKET.premiumTrimFactor : 1) *
      (hasSunroof ? 1 + SYNTHETIC_MARKET.sunroofRate : 1) *
      Math.exp(
        0.07 * (year - 2023) -
          mileageKm / 300_000 +
          0.02 * Math.sin(index ** 2),
      );
    return {
      observed_on: '2026-06-15',
      brand: 'main',
      model: 'Avante',
      generation: 'CN7',
      year,
      trim: isPremium ? 'Premium' : 'Smart',
      fuel: 'gasoline',
      mileage_km: mileageKm,
      price_krw: Math.round(priceKrw),
      options: hasSunroof ? 'sunroof|navigation' : 'navigation',
      ...overrides,
    };
  });
}

/** Writes text or records to a file that is removed after the test, and returns its path. */
export async function writeCsvFile(
  content: string | ObservationRecord[],
): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'carchi-prices-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'input.csv');
  await writeFile(
    filePath,
    typeof content === 'string'
      ? content
      : stringify(content, { header: true }),
  );
  return filePath;
}
