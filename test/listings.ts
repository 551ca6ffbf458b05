import type { ListingSummary } from '../src/services/api/generated';

/** The listing at `index` has the mileage `index + 1`, which identifies it on screen. */
export function createListingSummary(index: number): ListingSummary {
  return {
    id: `listing-${index}`,
    brand: 'main',
    model: 'Grandeur',
    modelName: { en: 'Grandeur', ko: '그랜저' },
    trimName: null,
    bodyType: 'sedan',
    year: 2022,
    fuel: 'gasoline',
    fuelName: { en: 'Gasoline', ko: '가솔린' },
    color: 'white',
    mileageKm: index + 1,
    priceKrw: 28_800_000,
    hashtags: [],
    thumbnailUrl: `/media/${index}-thumbnail.jpg`,
    photoUrl: `/media/${index}.jpg`,
    state: 'available',
    market: null,
  };
}
