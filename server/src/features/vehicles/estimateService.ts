import type { Context } from '../../context.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import { fetchLinkedVehicle } from '../connected-car/service.js';
import {
  estimatePrice,
  findModel,
  findTrim,
  getPriceModel,
} from '../pricing/service.js';
import { selectOwnedVehicle } from './queries.js';
import type { Estimate, VehicleInput } from './schemas.js';
import { saveEstimate } from './service.js';

const estimateLimit = defineRateLimit('estimate', 120, 3600);
const plateLookupLimit = defineRateLimit('plate-lookup', 60, 3600);

/** Prices and stores `input`. Throws a 422 ApiError for a car outside the catalog. */
export async function estimateVehicle(
  context: Context,
  userId: string,
  input: VehicleInput,
): Promise<Estimate> {
  await estimateLimit.consume(context, userId);
  const { trim, sampleCount, ...price } = await estimatePrice(context, input);
  const catalogModel = findModel(await getPriceModel(context), input.model);
  if (catalogModel === null) {
    throw new Error(`Priced model "${input.model}" is not in the catalog`);
  }
  return saveEstimate(
    context,
    userId,
    {
      ...input,
      brand: catalogModel.brand,
      model: catalogModel.model,
      modelName: catalogModel.name,
      bodyType: catalogModel.bodyType,
      trimId: trim?.trimId ?? null,
      trimName: trim?.name ?? null,
      options: price.optionLines.map(line => line.option),
    },
    { ...price, listingCount: sampleCount },
  );
}

/** Prices the linked car from the maker's current record, provided that it has `plate`. */
export async function estimateByPlate(
  context: Context,
  userId: string,
  plate: string,
): Promise<Estimate> {
  await plateLookupLimit.consume(context, userId);
  const vehicle = await fetchLinkedVehicle(context, userId);
  if (vehicle.plate !== plate) {
    throw new ApiError(409, 'plate_not_linked', {
      en: 'This plate is not your connected car.',
      ko: '연동된 차의 번호가 아니에요.',
    });
  }
  const { model, year, trim, mileageKm, options } = vehicle;
  const catalogTrim =
    trim === null
      ? null
      : findTrim(await getPriceModel(context), vehicle, trim);
  return estimateVehicle(context, userId, {
    plate,
    model,
    year,
    trimId: catalogTrim?.trimId ?? null,
    mileageKm,
    options,
    source: 'connected',
  });
}

/** Prices a stored car again: a connected car from the maker's record, another from its stored details. */
export async function repeatEstimate(
  context: Context,
  userId: string,
  vehicleId: string,
): Promise<Estimate> {
  const vehicle = await selectOwnedVehicle(context.pool, userId, vehicleId);
  if (vehicle === null) {
    throw createNotFoundError();
  }
  return vehicle.source === 'connected' && vehicle.plate !== null
    ? estimateByPlate(context, userId, vehicle.plate)
    : estimateVehicle(context, userId, vehicle);
}
