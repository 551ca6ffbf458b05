import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  estimateByPlate,
  estimateVehicle,
  repeatEstimate,
} from './estimateService.js';
import { estimateSchema, manualVehicleSchema, plateSchema } from './schemas.js';
import {
  getOwnedEstimate,
  listLatestEstimates,
  MAXIMUM_LISTED_VEHICLE_COUNT,
  removeVehicle,
} from './service.js';

export const vehicleRoutes = [
  defineRoute({
    operationId: 'getEstimate',
    method: 'get',
    path: '/estimates/{id}',
    summary: 'Get an estimate with the car as it was priced',
    tags: ['Estimates'],
    access: 'member',
    params: idParamsSchema,
    response: estimateSchema,
    handle: ({ context, user, params }) =>
      getOwnedEstimate(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'estimateByPlate',
    method: 'post',
    path: '/vehicles/by-plate',
    summary: "Price the linked car from the maker's record",
    tags: ['Vehicles', 'ConnectedCar'],
    access: 'member',
    body: z.object({ plate: plateSchema }),
    status: 201,
    response: estimateSchema,
    handle: ({ context, user, body }) =>
      estimateByPlate(context, user.id, body.plate),
  }),
  defineRoute({
    operationId: 'estimateManually',
    method: 'post',
    path: '/vehicles/manual',
    summary: 'Price a car from the details that its owner entered',
    tags: ['Vehicles'],
    access: 'member',
    body: manualVehicleSchema,
    status: 201,
    response: estimateSchema,
    handle: ({ context, user, body: { plate, trimId, mileage, ...car } }) =>
      estimateVehicle(context, user.id, {
        ...car,
        plate: plate ?? null,
        trimId: trimId ?? null,
        mileageKm: mileage,
        source: 'manual',
      }),
  }),
  defineRoute({
    operationId: 'listMyVehicles',
    method: 'get',
    path: '/me/vehicles',
    summary: `List the ${MAXIMUM_LISTED_VEHICLE_COUNT} most recently priced cars, each as its latest estimate`,
    tags: ['Vehicles'],
    access: 'member',
    response: z.object({ latestEstimates: z.array(estimateSchema) }),
    handle: async ({ context, user }) => ({
      latestEstimates: await listLatestEstimates(context, user.id),
    }),
  }),
  defineRoute({
    operationId: 'repeatEstimate',
    method: 'post',
    path: '/me/vehicles/{id}/estimates',
    summary: 'Price a stored car again',
    tags: ['Vehicles', 'ConnectedCar'],
    access: 'member',
    params: idParamsSchema,
    status: 201,
    response: estimateSchema,
    handle: ({ context, user, params }) =>
      repeatEstimate(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'removeMyVehicle',
    method: 'delete',
    path: '/me/vehicles/{id}',
    summary:
      'Remove a car from the list, keeping its estimates and sale requests',
    tags: ['Vehicles'],
    access: 'member',
    params: idParamsSchema,
    handle: ({ context, user, params }) =>
      removeVehicle(context, user.id, params.id),
  }),
];
