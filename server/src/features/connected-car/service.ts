import { randomBytes } from 'node:crypto';
import type { AppContext, Context } from '../../context.js';
import type {
  ConnectedCarService,
  ConnectedVehicle,
} from '../../gateways/connectedCarService.js';
import { withTimeout } from '../../gateways/withTimeout.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import { parsePlate } from '../../input-rules/plate.js';
import { addMilliseconds, MINUTE_MS } from '../../time/clock.js';
import { findModel, getPriceModel } from '../pricing/service.js';
import {
  createInvalidStateError,
  createLinkUnavailableError,
  createMakerUnreachableError,
  createNotLinkedError,
} from './errors.js';
import {
  clearLinkToken,
  consumeConsent,
  deleteLink,
  insertConsent,
  selectLink,
  updateLinkPlate,
  upsertLink,
} from './queries.js';
import type { ConnectedCarLink } from './schemas.js';

export const CALLBACK_PATH = '/connected-car/callback';
export const CONSENT_LIFETIME_MS = 10 * MINUTE_MS;

const consentLimit = defineRateLimit('connected-car-consent', 30, 3600);

function getAssociatedData(userId: string): string {
  return `connected-car:${userId}`;
}

function getMaker({ connectedCarService }: Context): ConnectedCarService {
  if (connectedCarService === null) {
    throw createLinkUnavailableError();
  }
  return connectedCarService;
}

/** Converts a failure or timeout of `call` to a retryable 503, which leaves the link as it is. */
async function awaitMaker<Result>(
  context: Context,
  call: Promise<Result>,
): Promise<Result> {
  try {
    return await withTimeout(call);
  } catch (error) {
    context.logger.warn({ err: error }, 'Connected-car request failed');
    throw createMakerUnreachableError();
  }
}

/** Returns null when the maker refuses `token` or reports no valid plate. */
async function fetchVehicle(
  maker: ConnectedCarService,
  token: string,
): Promise<ConnectedVehicle | null> {
  const vehicle = await maker.getVehicle(token);
  const plate = vehicle && parsePlate(vehicle.plate);
  return vehicle && plate ? { ...vehicle, plate } : null;
}

async function redeemCode(maker: ConnectedCarService, code: string) {
  const token = await maker.exchangeCode(code);
  const vehicle = token === null ? null : await fetchVehicle(maker, token);
  return token === null || vehicle === null ? null : { token, vehicle };
}

export async function findLink(
  context: Context,
  userId: string,
): Promise<ConnectedCarLink | null> {
  const link = await selectLink(context.pool, userId);
  if (link === null) {
    return null;
  }
  const { encryptedToken, ...car } = link;
  // A car outside the catalog can be linked, though not priced.
  const catalogModel = findModel(await getPriceModel(context), car.model);
  return {
    ...car,
    modelName: catalogModel?.name ?? { en: car.model, ko: car.model },
    bodyType: catalogModel?.bodyType ?? 'sedan',
    isExpired: encryptedToken === null,
  };
}

/** Returns the address of the maker's consent page, with a single-use `state` bound to `userId`. */
export async function startConsent(
  context: AppContext,
  userId: string,
): Promise<string> {
  const maker = getMaker(context);
  await consentLimit.consume(context, userId);
  const state = randomBytes(32).toString('base64url');
  await insertConsent(
    context.pool,
    userId,
    context.keyring.computeHmac(state),
    addMilliseconds(context.clock.now(), CONSENT_LIFETIME_MS),
  );
  return maker.getConsentUrl(state, context.settings.publicUrl + CALLBACK_PATH);
}

/** Links the car of the consent that `userId` started. Another user's `state` is refused. */
export async function completeConsent(
  context: Context,
  userId: string,
  { state, code }: { state: string; code: string },
): Promise<void> {
  const { pool, keyring, clock } = context;
  const maker = getMaker(context);
  const stateHash = keyring.computeHmac(state);
  if (!(await consumeConsent(pool, userId, stateHash, clock.now()))) {
    throw createInvalidStateError();
  }
  const grant = await awaitMaker(context, redeemCode(maker, code));
  if (grant === null) {
    throw createLinkUnavailableError();
  }
  await upsertLink(pool, userId, {
    ...grant.vehicle,
    encryptedToken: keyring.encrypt(grant.token, getAssociatedData(userId)),
    linkedAt: clock.now(),
  });
}

export function unlinkCar(context: Context, userId: string): Promise<void> {
  return deleteLink(context.pool, userId);
}

/** Reads the linked car's current record from the maker. A refused token marks the link as expired. */
export async function fetchLinkedVehicle(
  context: Context,
  userId: string,
): Promise<ConnectedVehicle> {
  const link = await selectLink(context.pool, userId);
  if (link === null) {
    throw createNotLinkedError();
  }
  const { encryptedToken } = link;
  if (encryptedToken === null) {
    throw createLinkUnavailableError();
  }
  const token = context.keyring.decrypt(
    encryptedToken,
    getAssociatedData(userId),
  );
  const vehicle = await awaitMaker(
    context,
    fetchVehicle(getMaker(context), token),
  );
  if (vehicle === null) {
    await clearLinkToken(context.pool, userId, encryptedToken);
    throw createLinkUnavailableError();
  }
  if (vehicle.plate !== link.plate) {
    await updateLinkPlate(context.pool, userId, encryptedToken, vehicle.plate);
  }
  return vehicle;
}
