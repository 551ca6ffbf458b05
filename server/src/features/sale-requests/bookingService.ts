import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import {
  acquireTransactionLock,
  runInTransaction,
} from '../../db/transaction.js';
import { createUnauthenticatedError } from '../../http/errors.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import type { User } from '../accounts/user.js';
import { lockUserForShare } from '../accounts/userService.js';
import { attachPhotos } from '../photos/service.js';
import type { Estimate } from '../vehicles/schemas.js';
import { getOwnedEstimate } from '../vehicles/service.js';
import {
  createBlockerError,
  createInvalidTransitionError,
  createOpenRequestError,
  createRescheduleExpiredError,
} from './errors.js';
import { expireSellerOffers } from './offerService.js';
import {
  insertEvent,
  insertPhotoLinks,
  insertSaleRequest,
  selectIdByIdempotencyKey,
  selectOpenSaleRequests,
  updateSlot,
} from './queries.js';
import { findBookingBlocker, isInRescheduleWindow } from './rules.js';
import type {
  BookingEligibility,
  NewSaleRequest,
  SaleRequest,
} from './schemas.js';
import { getSaleRequest, lockOwnedSaleRequest } from './service.js';
import { lockAvailableSlot } from './slotService.js';
import { isAwaitingVisit, type SaleEvent } from './states.js';
import { applyTransition } from './transitionService.js';

const bookingLimit = defineRateLimit('bookings', 30, 60 * 60);

export async function getBookingEligibility(
  context: Context,
  user: User,
  estimateId: string,
): Promise<BookingEligibility> {
  const now = context.clock.now();
  const [estimate, openRequests] = await Promise.all([
    getOwnedEstimate(context, user.id, estimateId),
    selectOpenSaleRequests(context.pool, user.id, now),
  ]);
  return {
    estimate,
    openSaleRequestId:
      openRequests.find(({ vehicleId }) => vehicleId === estimate.vehicle.id)
        ?.id ?? null,
    blocker: findBookingBlocker(user, estimate, openRequests, now),
  };
}

/** Returns the ID of the new request, or of the one that `input.idempotencyKey` already created. */
async function storeSaleRequest(
  transaction: Database,
  userId: string,
  estimate: Estimate,
  input: NewSaleRequest,
  now: Date,
): Promise<string> {
  // Serialises one seller's bookings, so each check below sees the preceding booking.
  await acquireTransactionLock(transaction, `seller:${userId}`);
  const existingId = await selectIdByIdempotencyKey(
    transaction,
    userId,
    input.idempotencyKey,
  );
  if (existingId !== null) {
    return existingId;
  }

  const seller = await lockUserForShare(transaction, userId);
  if (seller === null) {
    throw createUnauthenticatedError();
  }
  // `sale_requests_open_vehicle_key` counts an overdue offer as open until its expiry is stored.
  await expireSellerOffers(transaction, userId, now);
  const openRequests = await selectOpenSaleRequests(transaction, userId, now);
  if (openRequests.some(({ vehicleId }) => vehicleId === estimate.vehicle.id)) {
    throw createOpenRequestError();
  }
  const blocker = findBookingBlocker(seller, estimate, openRequests, now);
  if (blocker !== null) {
    throw createBlockerError(blocker);
  }
  await lockAvailableSlot(transaction, userId, input.slotStart, now);
  await attachPhotos(transaction, userId, input.photoIds);

  const id = await insertSaleRequest(transaction, {
    userId,
    idempotencyKey: input.idempotencyKey,
    vehicleId: estimate.vehicle.id,
    estimateId: estimate.id,
    districtCode: input.address.districtCode,
    addressDetail: input.address.detail,
    lat: input.address.lat,
    lng: input.address.lng,
    slotStart: input.slotStart,
    createdAt: now,
  });
  await insertPhotoLinks(transaction, id, input.photoIds);
  await insertEvent(transaction, id, {
    state: 'requested',
    actor: 'seller',
    actorId: userId,
    createdAt: now,
  });
  return id;
}

export async function createSaleRequest(
  context: Context,
  userId: string,
  input: NewSaleRequest,
): Promise<SaleRequest> {
  await bookingLimit.consume(context, userId);
  const estimate = await getOwnedEstimate(context, userId, input.estimateId);
  const id = await runInTransaction(context.pool, transaction =>
    storeSaleRequest(transaction, userId, estimate, input, context.clock.now()),
  );
  return getSaleRequest(context, userId, id);
}

/** Repeating a reschedule to the same `slotStart` changes nothing. */
export async function rescheduleSaleRequest(
  context: Context,
  userId: string,
  id: string,
  slotStart: Date,
): Promise<SaleRequest> {
  await bookingLimit.consume(context, userId);
  await runInTransaction(context.pool, async transaction => {
    const request = await lockOwnedSaleRequest(transaction, userId, id);
    const now = context.clock.now();
    if (!isAwaitingVisit(request.state)) {
      throw createInvalidTransitionError();
    }
    if (request.slotStart.getTime() === slotStart.getTime()) {
      return;
    }
    if (!isInRescheduleWindow(request, now)) {
      throw createRescheduleExpiredError();
    }
    await lockAvailableSlot(transaction, userId, slotStart, now);

    const event: SaleEvent = {
      state: 'requested',
      actor: 'seller',
      actorId: userId,
      reason: 'rescheduled',
      createdAt: now,
    };
    if (request.state === 'scheduled') {
      await applyTransition(transaction, request, event);
    } else {
      await insertEvent(transaction, id, event);
    }
    await updateSlot(transaction, id, slotStart, now);
  });
  return getSaleRequest(context, userId, id);
}

/** Repeating a cancellation changes nothing. */
export async function cancelSaleRequest(
  context: Context,
  userId: string,
  id: string,
): Promise<SaleRequest> {
  await runInTransaction(context.pool, async transaction => {
    const request = await lockOwnedSaleRequest(transaction, userId, id);
    if (request.state !== 'cancelled') {
      await applyTransition(transaction, request, {
        state: 'cancelled',
        actor: 'seller',
        actorId: userId,
        createdAt: context.clock.now(),
      });
    }
  });
  return getSaleRequest(context, userId, id);
}
