import type { Context } from '../../context.js';
import { createNotFoundError } from '../../http/errors.js';
import {
  insertEstimate,
  selectEstimates,
  selectLatestEstimates,
  selectOwnedEstimate,
  unlistVehicle,
} from './queries.js';
import type { Estimate, EstimatePrice, VehicleDetails } from './schemas.js';

export const MAXIMUM_LISTED_VEHICLE_COUNT = 50;

/** Stores an estimate under the user's existing record of the car, or under a new one. */
export function saveEstimate(
  context: Context,
  userId: string,
  details: VehicleDetails,
  price: EstimatePrice,
): Promise<Estimate> {
  return insertEstimate(
    context.pool,
    userId,
    details,
    price,
    context.clock.now(),
  );
}

/** Throws a 404 ApiError unless the estimate belongs to `userId`. */
export async function getOwnedEstimate(
  context: Context,
  userId: string,
  estimateId: string,
): Promise<Estimate> {
  const estimate = await selectOwnedEstimate(context.pool, userId, estimateId);
  if (estimate === null) {
    throw createNotFoundError();
  }
  return estimate;
}

/** Does not check ownership: the caller has authorized access to `estimateIds`. */
export async function getEstimatesById(
  context: Context,
  estimateIds: string[],
): Promise<Map<string, Estimate>> {
  const estimates = await selectEstimates(context.pool, estimateIds);
  return new Map(estimates.map(estimate => [estimate.id, estimate]));
}

export function listLatestEstimates(
  context: Context,
  userId: string,
): Promise<Estimate[]> {
  return selectLatestEstimates(
    context.pool,
    userId,
    MAXIMUM_LISTED_VEHICLE_COUNT,
  );
}

export async function removeVehicle(
  context: Context,
  userId: string,
  vehicleId: string,
): Promise<void> {
  if (!(await unlistVehicle(context.pool, userId, vehicleId))) {
    throw createNotFoundError();
  }
}
