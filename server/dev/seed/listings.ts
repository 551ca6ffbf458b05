import type { Context } from '../../src/context.js';
import type { ItemResult } from '../../src/features/listings/schemas.js';
import type { Color, Hashtag } from '../../src/features/listings/vocabulary.js';
import type { Fuel } from '../../src/features/pricing/schemas.js';
import {
  getBundledPriceModel,
  getPriceModel,
  listTrims,
  type PriceModel,
} from '../../src/features/pricing/service.js';
import { addMilliseconds, DAY_MS } from '../../src/time/clock.js';
import { getKoreaDate } from '../../src/time/koreaTime.js';
import { createListing, type ListingOverrides } from '../createListing.js';
import { generateHistory } from './listingHistory.js';
import { addListingMedia } from './listingMedia.js';
import { createRandom, type Random } from './random.js';

type Variant = [year: number, fuel: Fuel, color: Color];

// Each new pair of body type and color adds a gallery to draw, which slows the first start.
// prettier-ignore
const STOCK: [model: string, hashtags: Hashtag[], variants: Variant[]][] = [
  ['Grandeur', ['business', 'family'], [[2024, 'hybrid', 'black'], [2022, 'hybrid', 'white'], [2023, 'gasoline', 'silver'], [2021, 'gasoline', 'black'], [2020, 'lpg', 'white'], [2019, 'gasoline', 'blue'], [2025, 'gasoline', 'white']]],
  ['Avante', ['first_car', 'commute'], [[2023, 'gasoline', 'blue'], [2022, 'hybrid', 'white'], [2021, 'gasoline', 'silver'], [2024, 'gasoline', 'white'], [2019, 'gasoline', 'red'], [2018, 'diesel', 'silver']]],
  ['Sonata', ['commute', 'family'], [[2024, 'gasoline', 'red'], [2022, 'hybrid', 'silver'], [2021, 'gasoline', 'silver'], [2020, 'gasoline', 'red']]],
  ['Santa Fe', ['family', 'camping'], [[2024, 'hybrid', 'beige'], [2025, 'gasoline', 'green'], [2022, 'diesel', 'white'], [2021, 'diesel', 'black'], [2019, 'diesel', 'white']]],
  ['Palisade', ['family', 'camping'], [[2023, 'gasoline', 'white'], [2024, 'gasoline', 'black'], [2021, 'diesel', 'green'], [2020, 'diesel', 'white']]],
  ['Tucson', ['family', 'commute'], [[2023, 'hybrid', 'white'], [2022, 'gasoline', 'gray'], [2024, 'gasoline', 'blue'], [2019, 'diesel', 'beige']]],
  ['Kona', ['first_car', 'commute'], [[2024, 'gasoline', 'blue'], [2021, 'hybrid', 'white'], [2020, 'electric', 'gray']]],
  ['Casper', ['first_car', 'fuel_saver'], [[2023, 'gasoline', 'green'], [2022, 'gasoline', 'white'], [2024, 'gasoline', 'green']]],
  ['Venue', ['first_car'], [[2022, 'gasoline', 'beige'], [2020, 'gasoline', 'blue']]],
  ['Staria', ['family', 'camping'], [[2023, 'diesel', 'silver'], [2022, 'lpg', 'silver']]],
  ['Ioniq 5', ['camping'], [[2023, 'electric', 'gray'], [2022, 'electric', 'white']]],
  ['Ioniq 6', ['commute'], [[2023, 'electric', 'silver']]],
  ['Nexo', ['commute'], [[2022, 'hydrogen', 'gray']]],
  ['G70', ['sporty'], [[2022, 'gasoline', 'red'], [2020, 'gasoline', 'blue']]],
  ['G80', ['business'], [[2023, 'gasoline', 'silver'], [2022, 'gasoline', 'black'], [2021, 'gasoline', 'white'], [2025, 'gasoline', 'blue']]],
  ['G90', ['business'], [[2023, 'gasoline', 'black'], [2020, 'gasoline', 'silver']]],
  ['GV60', ['sporty'], [[2022, 'electric', 'beige']]],
  ['GV70', ['sporty', 'commute'], [[2023, 'gasoline', 'blue'], [2022, 'gasoline', 'gray'], [2021, 'diesel', 'white']]],
  ['GV80', ['family', 'business'], [[2024, 'gasoline', 'green'], [2022, 'gasoline', 'white'], [2021, 'diesel', 'black'], [2023, 'gasoline', 'beige']]],
];

const SOLD_INDEXES = [4, 12, 26, 51];
const RESERVED_INDEXES = [8, 24, 55];
const WITHOUT_HISTORY_INDEXES = [5, 17, 30, 38, 49];

const IDLE_NOISE_DB: Record<Fuel, number> = {
  gasoline: 41,
  lpg: 40,
  diesel: 47,
  hybrid: 37,
  electric: 29,
  hydrogen: 32,
};

const RECONDITIONING: [code: string, result: ItemResult][] = [
  ['wiper_blades', 'replaced'],
  ['cabin_filter', 'replaced'],
  ['battery', 'replaced'],
  ['floor_mats', 'replaced'],
  ['brake_fluid', 'replaced'],
  ['wheel_front_right', 'repaired'],
  ['seat_cover_front_left', 'repaired'],
  ['mirror_housing_left', 'repaired'],
];

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function generateSensory(
  random: Random,
  fuel: Fuel,
  mileageKm: number,
): ListingOverrides['sensory'] {
  // A set of tires lasts about 50,000 km.
  const wearMm = ((mileageKm % 50_000) / 50_000) * 4;
  const getTread = (wearRate: number) =>
    roundToTenth(7.9 - wearMm * wearRate - random.getNumber(0, 0.3));
  return {
    tireTreadMm: {
      frontLeft: getTread(1.1),
      frontRight: getTread(1.1),
      rearLeft: getTread(0.8),
      rearRight: getTread(0.8),
    },
    airQualityIndex: random.getInteger(8, 62),
    engineNoiseDb: roundToTenth(IDLE_NOISE_DB[fuel] + random.getNumber(-2, 3)),
  };
}

function deriveHashtags(
  random: Random,
  [year, fuel]: Variant,
  mileageKm: number,
  optionCount: number,
): Hashtag[] {
  const conditions: [Hashtag, boolean][] = [
    ['eco', ['hybrid', 'electric', 'hydrogen'].includes(fuel)],
    ['fuel_saver', fuel === 'hybrid'],
    ['nearly_new', year >= 2024 && mileageKm < 25_000],
    ['low_mileage', year < 2024 && mileageKm < 40_000],
    ['fully_loaded', optionCount >= 10],
    ['one_owner', random.getNumber(0, 1) < 0.3],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([hashtag]) => hashtag);
}

function generateCar(
  priceModel: PriceModel,
  now: Date,
  index: number,
  model: string,
  hashtags: Hashtag[],
  variant: Variant,
): ListingOverrides {
  const [year, fuel, color] = variant;
  const random = createRandom(`listing ${index}`);
  const commonTrims = listTrims(priceModel, model, year)
    .trims.filter(trim => trim.fuel === fuel)
    .slice(0, 3);
  const { trimId, usualOptions } = random.pickItem(commonTrims);
  const options = [
    ...new Set([...usualOptions, ...(index % 3 === 0 ? ['sunroof'] : [])]),
  ];
  const mileageKm = Math.round(
    (2026.5 - year) * random.getNumber(6000, 17_000),
  );
  const { history, findings } = generateHistory(
    random,
    { year, fuel, mileageKm },
    getKoreaDate(now),
  );
  const reconditioning = Array.from({ length: random.getInteger(0, 4) }, () =>
    random.pickItem(RECONDITIONING),
  );
  const reservedState = RESERVED_INDEXES.includes(index)
    ? 'reserved'
    : 'available';
  return {
    plate: `${100 + index * 4}${random.pickItem([...'가나다라마고노도로모'])}${random.getInteger(1000, 9999)}`,
    model,
    year,
    trimId,
    color,
    mileageKm,
    options,
    priceRatio: random.getNumber(0.91, 1.06),
    hashtags: [
      ...new Set([
        ...hashtags,
        ...deriveHashtags(random, variant, mileageKm, options.length),
      ]),
    ],
    findings: { ...Object.fromEntries(reconditioning), ...findings },
    sensory: generateSensory(random, fuel, mileageKm),
    history: WITHOUT_HISTORY_INDEXES.includes(index) ? null : history,
    state: SOLD_INDEXES.includes(index) ? 'sold' : reservedState,
    viewCount: random.getInteger(5, 240),
    listedAt: addMilliseconds(
      now,
      -Math.round(random.getNumber(0.1, 40) * DAY_MS),
    ),
  };
}

/** Adds the cars whose plate has no listing, the oldest first. */
export async function seedListings(context: Context): Promise<void> {
  const priceModel = await getPriceModel(context);
  // STOCK names the bundled model's trims, which a model trained on other data may lack.
  if (priceModel.modelVersion !== getBundledPriceModel().modelVersion) {
    return;
  }
  const { rows } = await context.pool.query<{ plate: string }>(
    'SELECT plate FROM listings',
  );
  const cars = STOCK.flatMap(([model, hashtags, variants]) =>
    variants.map(variant => ({ model, hashtags, variant })),
  )
    .map(({ model, hashtags, variant }, index) =>
      generateCar(
        priceModel,
        context.clock.now(),
        index,
        model,
        hashtags,
        variant,
      ),
    )
    .filter(car => !rows.some(({ plate }) => plate === car.plate))
    .sort((left, right) => Number(left.listedAt) - Number(right.listedAt));
  for (const car of await Promise.all(
    cars.map(car => addListingMedia(context, car)),
  )) {
    await createListing(context, car);
  }
}
