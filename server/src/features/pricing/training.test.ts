import { expect, test } from 'vitest';
import {
  createObservationRecords,
  SYNTHETIC_MARKET,
  writeCsvFile,
} from '../../../test/factories/priceObservations.js';
import { readObservations } from './csvFiles.js';
import { computeEstimate, type CarToPrice } from './estimator.js';
import { priceModelSchema } from './priceModel.js';
import { trainPriceModel } from './training.js';

const SMART: CarToPrice = {
  model: 'Avante',
  year: 2023,
  trimId: 'avante-cn7-gasoline-smart',
  mileageKm: 60_000,
  options: ['navigation'],
};
const SMART_PRICE_KRW = SYNTHETIC_MARKET.priceKrw * Math.exp(-0.2);

async function trainOnRecords(
  records: ReturnType<typeof createObservationRecords>,
) {
  const { priceModel } = trainPriceModel(
    await readObservations(await writeCsvFile(records)),
  );
  return (overrides: Partial<CarToPrice> = {}, date = '2026-06-15') =>
    computeEstimate(
      priceModelSchema.parse(priceModel),
      { ...SMART, ...overrides },
      new Date(date),
    ).baseKrw;
}

test('recovers the price of a car', async () => {
  const getPrice = await trainOnRecords(createObservationRecords());

  expect(getPrice() / SMART_PRICE_KRW).toBeCloseTo(1, 1);
});

test('recovers the premium of a trim', async () => {
  const getPrice = await trainOnRecords(createObservationRecords());

  expect(
    getPrice({ trimId: 'avante-cn7-gasoline-premium' }) / getPrice(),
  ).toBeCloseTo(SYNTHETIC_MARKET.premiumTrimFactor, 1);
});

test('recovers the value of an option', async () => {
  const getPrice = await trainOnRecords(createObservationRecords(2000));

  expect(
    getPrice({ options: ['navigation', 'sunroof'] }) / getPrice(),
  ).toBeCloseTo(1 + SYNTHETIC_MARKET.sunroofRate, 2);
});

test('is robust to 5% of placeholder prices', async () => {
  const getPrice = await trainOnRecords([
    ...createObservationRecords(),
    ...createObservationRecords(20, { price_krw: 999_990_000 }),
  ]);

  expect(getPrice() / SMART_PRICE_KRW).toBeCloseTo(1, 1);
});

test('values an option at zero when cars that have it are cheaper', async () => {
  const getPrice = await trainOnRecords([
    ...createObservationRecords(),
    ...createObservationRecords(100, {
      options: 'navigation|leather_seats',
      price_krw: 10_000_000,
    }),
  ]);

  expect(getPrice({ options: ['navigation', 'leather_seats'] })).toBe(
    getPrice(),
  );
});

test('lowers the price with mileage even when the observations rise with it', async () => {
  const getPrice = await trainOnRecords(
    createObservationRecords().map(record => ({
      ...record,
      price_krw: 20_000_000 + Number(record.mileage_km) * 50,
    })),
  );

  expect(getPrice({ mileageKm: 120_000 })).toBeLessThan(getPrice());
});

test('keeps the price level when later observations are more expensive', async () => {
  const getPrice = await trainOnRecords([
    ...createObservationRecords(200, {
      observed_on: '2026-01-15',
      price_krw: 20_000_000,
    }),
    ...createObservationRecords(200, { price_krw: 22_000_000 }),
  ]);

  expect(getPrice()).toBe(getPrice({}, '2026-01-15'));
});

test('trains on observations without any options', async () => {
  const getPrice = await trainOnRecords(
    createObservationRecords(400, { options: '' }),
  );

  expect(getPrice() / SMART_PRICE_KRW).toBeCloseTo(1, 1);
});
