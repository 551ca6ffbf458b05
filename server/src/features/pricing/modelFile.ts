import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { priceModelSchema, type PriceModel } from './priceModel.js';

// src/ and dist/ are siblings of data/, so the path holds for both.
const BUNDLED_MODEL_URL = new URL(
  '../../../data/price-model.json',
  import.meta.url,
);

let bundledModel: PriceModel | undefined;

export function readModelFile(filePath: string | URL): PriceModel {
  const content = readFileSync(filePath, 'utf8');
  try {
    return priceModelSchema.parse(JSON.parse(content));
  } catch (error) {
    throw new Error(
      `${filePath} is not a price model written by train-price-model --output`,
      { cause: error },
    );
  }
}

export async function writeModelFile(
  filePath: string,
  priceModel: PriceModel,
): Promise<void> {
  await writeFile(filePath, `${JSON.stringify(priceModel)}\n`);
}

export function getBundledPriceModel(): PriceModel {
  return (bundledModel ??= readModelFile(BUNDLED_MODEL_URL));
}
