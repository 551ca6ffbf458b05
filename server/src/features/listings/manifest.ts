import { z } from 'zod';
import { MAXIMUM_MILEAGE_KM } from '../../input-rules/mileage.js';
import {
  fuelSchema,
  type Brand,
  type Fuel,
  type Trim,
} from '../pricing/schemas.js';
import {
  findModel,
  findTrim,
  listTrims,
  normalizeName,
  toCatalog,
  type PriceModel,
} from '../pricing/service.js';
import { plateSchema } from '../vehicles/schemas.js';
import { listItemCodes } from './checklist.js';
import type { ListingDescription } from './listing.js';
import {
  colorSchema,
  hashtagCodeSchema,
  itemResultSchema,
  MAXIMUM_PRICE_KRW,
  type ItemResult,
} from './schemas.js';

const MAXIMUM_PHOTO_COUNT = 30;
/** Refuses a price given in units of 10,000 won. */
const MINIMUM_PRICE_KRW = 1_000_000;
const MAXIMUM_REPORTED_COUNT = 10;

const treadSchema = z.number().min(0).max(15);

const manifestSchema = z.strictObject({
  plate: plateSchema,
  model: z.string(),
  year: z.int(),
  trim: z.string().optional(),
  fuel: fuelSchema,
  color: colorSchema,
  mileageKm: z.int().min(0).max(MAXIMUM_MILEAGE_KM),
  priceKrw: z.int().min(MINIMUM_PRICE_KRW).max(MAXIMUM_PRICE_KRW),
  options: z.array(z.string()),
  hashtags: z.array(hashtagCodeSchema),
  photos: z.array(z.string().min(1)).min(1).max(MAXIMUM_PHOTO_COUNT),
  diagnosis: z.strictObject({
    inspectedOn: z.iso.date(),
    items: z.record(z.string(), itemResultSchema),
    /** The operator's statement that every item missing from `items` passed. */
    otherItems: z.literal('pass').optional(),
  }),
  sensory: z.strictObject({
    tireTreadMm: z.strictObject({
      frontLeft: treadSchema,
      frontRight: treadSchema,
      rearLeft: treadSchema,
      rearRight: treadSchema,
    }),
    airQualityIndex: z.int().min(0).max(500),
    engineNoiseDb: z.number().min(10).max(120),
    engineAudio: z.string().min(1),
  }),
});
export type Manifest = z.infer<typeof manifestSchema>;

function formatList(values: string[], separator = ', '): string {
  const omittedCount = values.length - MAXIMUM_REPORTED_COUNT;
  return [
    ...values.slice(0, MAXIMUM_REPORTED_COUNT),
    ...(omittedCount > 0 ? [`and ${omittedCount} more`] : []),
  ].join(separator);
}

function parseJson(content: Buffer): unknown {
  try {
    // TextDecoder removes a byte order mark.
    return JSON.parse(
      new TextDecoder('utf-8', { fatal: true }).decode(content),
    );
  } catch (error) {
    throw new Error(
      `manifest: expected UTF-8 JSON (${(error as Error).message})`,
      { cause: error },
    );
  }
}

/** Throws an error with one line per invalid field. */
export function parseManifest(content: Buffer): Manifest {
  const result = manifestSchema.safeParse(parseJson(content));
  if (!result.success) {
    throw new Error(
      formatList(
        result.error.issues.map(
          ({ path, message }) => `${path.join('.') || 'manifest'}: ${message}`,
        ),
        '\n',
      ),
    );
  }
  return result.data;
}

function resolveTrim(
  priceModel: PriceModel,
  { model, year, fuel }: Manifest,
  text: string,
): Trim {
  const trims = [
    ...listTrims(priceModel, model, year).trims,
    findTrim(priceModel, { model, year }, text),
  ].filter((trim): trim is Trim => trim?.fuel === fuel);
  const trim = trims.find(({ trimId, name }) =>
    [trimId, name.en, name.ko].map(normalizeName).includes(normalizeName(text)),
  );
  if (!trim) {
    const names =
      trims.map(({ name }) => name.en).join(', ') || 'none; omit trim';
    throw new Error(
      `trim: "${text}" is not a ${fuel} trim of the ${year} ${model} (known: ${names})`,
    );
  }
  return trim;
}

/** Checks the model, year, trim and options against the catalog. */
export function resolveDescription(
  priceModel: PriceModel,
  manifest: Manifest,
): Omit<ListingDescription, 'photoFiles'> {
  const { plate, year, fuel, color, mileageKm, priceKrw } = manifest;
  const catalog = toCatalog(priceModel);
  const catalogModel = findModel(catalog, manifest.model);
  if (!catalogModel) {
    throw new Error(
      `model: "${manifest.model}" is not in the catalog (known: ${catalog.models.map(({ model }) => model).join(', ')})`,
    );
  }
  const { model, name: modelName, brand, bodyType, years } = catalogModel;
  if (!years.includes(year)) {
    throw new Error(
      `year: ${year} is not a catalog year of ${model} (known: ${years.join(', ')})`,
    );
  }
  const optionCodes = catalog.options.map(({ code }) => code);
  const unknownOptions = manifest.options.filter(
    code => !optionCodes.includes(code),
  );
  if (unknownOptions.length > 0) {
    throw new Error(
      `options: unknown ${formatList(unknownOptions)} (known: ${optionCodes.join(', ')})`,
    );
  }
  const trim =
    manifest.trim === undefined
      ? null
      : resolveTrim(priceModel, manifest, manifest.trim);
  return {
    plate,
    brand,
    model,
    modelName,
    bodyType,
    year,
    trimId: trim?.trimId ?? null,
    trimName: trim?.name ?? null,
    fuel,
    color,
    mileageKm,
    priceKrw,
    options: [...new Set(manifest.options)],
    hashtags: [...new Set(manifest.hashtags)],
  };
}

/** Returns a result for every checklist item. An item without one is an error unless `otherItems` covers it. */
export function resolveDiagnosisItems(
  { items, otherItems }: Manifest['diagnosis'],
  brand: Brand,
  fuel: Fuel,
): Record<string, ItemResult> {
  const itemCodes = listItemCodes(brand, fuel);
  const unknownCodes = Object.keys(items).filter(
    code => !itemCodes.includes(code),
  );
  if (unknownCodes.length > 0) {
    throw new Error(
      `diagnosis.items: not on the ${brand} ${fuel} checklist: ${formatList(unknownCodes)}`,
    );
  }
  const missingCodes = itemCodes.filter(code => !(code in items));
  if (missingCodes.length > 0 && otherItems === undefined) {
    throw new Error(
      `diagnosis.items: ${missingCodes.length} of ${itemCodes.length} items have no result: ${formatList(missingCodes)}. ` +
        'Add them, or set diagnosis.otherItems to "pass" if they all passed.',
    );
  }
  return Object.fromEntries(
    itemCodes.map(code => [code, items[code] ?? 'pass']),
  );
}
