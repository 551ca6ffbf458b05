import { randomInt } from 'node:crypto';
import type { Context } from '../../src/context.js';
import type {
  EstimatePrice,
  VehicleDetails,
} from '../../src/features/vehicles/schemas.js';
import { saveEstimate } from '../../src/features/vehicles/service.js';

/** Stores an estimate of 25,000,000 won. Each call is a new car unless `vehicle.plate` repeats. */
export function createEstimate(
  context: Context,
  userId: string,
  vehicle: Partial<VehicleDetails> = {},
  price: Partial<EstimatePrice> = {},
) {
  return saveEstimate(
    context,
    userId,
    {
      plate: `${randomInt(100, 1000)}나${randomInt(1000, 10_000)}`,
      brand: 'main',
      model: 'Grandeur',
      modelName: { en: 'Grandeur', ko: '그랜저' },
      bodyType: 'sedan',
      year: 2021,
      trimId: null,
      trimName: null,
      mileageKm: 45_000,
      options: ['sunroof'],
      source: 'manual',
      ...vehicle,
    },
    {
      modelValueKrw: 23_800_000,
      optionLines: [
        {
          option: 'sunroof',
          name: { en: 'Sunroof', ko: '선루프' },
          valueKrw: 1_200_000,
        },
      ],
      baseKrw: 25_000_000,
      lowKrw: 24_000_000,
      highKrw: 26_000_000,
      listingCount: 400,
      dataMonth: '2026-03',
      modelVersion: 'test',
      ...price,
    },
  );
}
