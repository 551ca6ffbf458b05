import { memoizePerPool, type Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { acquireTransactionLock } from '../../db/transaction.js';
import { addMilliseconds, DAY_MS } from '../../time/clock.js';
import { listActiveAppraiserIds } from '../appraisers/service.js';
import { createInvalidSlotError, createSlotFullError } from './errors.js';
import { BOOKABLE_DAY_COUNT } from './limits.js';
import type { SlotAvailability } from './schemas.js';
import { countBookingsBySlot } from './slotQueries.js';
import { isBookableSlot, listBookableDays } from './slots.js';

/** A slot holds one request per active appraiser. Appraisers do not count for their own cars. */
function getSlotCapacity(appraiserIds: string[], sellerId: string): number {
  return appraiserIds.filter(id => id !== sellerId).length;
}

async function readOccupancy({ pool, clock }: Context) {
  const now = clock.now();
  const rangeEnd = addMilliseconds(now, (BOOKABLE_DAY_COUNT + 1) * DAY_MS);
  const [appraiserIds, bookingCounts] = await Promise.all([
    listActiveAppraiserIds(pool),
    countBookingsBySlot(pool, now, rangeEnd),
  ]);
  return { days: listBookableDays(now), appraiserIds, bookingCounts };
}

const getSharedRead = memoizePerPool<{
  occupancy?: ReturnType<typeof readOccupancy>;
}>(() => ({}));

/** Concurrent requests share one read, whose cost grows with the bookings. Booking checks again under a lock. */
function getOccupancy(context: Context) {
  const sharedRead = getSharedRead(context);
  sharedRead.occupancy ??= readOccupancy(context).finally(() => {
    sharedRead.occupancy = undefined;
  });
  return sharedRead.occupancy;
}

export async function getSlotAvailability(
  context: Context,
  sellerId: string,
): Promise<SlotAvailability> {
  const { days, appraiserIds, bookingCounts } = await getOccupancy(context);
  const capacity = getSlotCapacity(appraiserIds, sellerId);
  return {
    hasAppraisers: capacity > 0,
    days: days.map(({ date, slotStarts }) => ({
      date,
      slots: slotStarts.map(start => ({
        start,
        isAvailable: (bookingCounts.get(start.getTime()) ?? 0) < capacity,
      })),
    })),
  };
}

/** Throws unless the slot has capacity, and keeps other bookings out of it until `transaction` ends. */
export async function lockAvailableSlot(
  transaction: Database,
  sellerId: string,
  slotStart: Date,
  now: Date,
): Promise<void> {
  if (!isBookableSlot(slotStart, now)) {
    throw createInvalidSlotError();
  }
  await acquireTransactionLock(transaction, `slot:${slotStart.getTime()}`);
  const capacity = getSlotCapacity(
    await listActiveAppraiserIds(transaction),
    sellerId,
  );
  const counts = await countBookingsBySlot(transaction, slotStart, slotStart);
  if ((counts.get(slotStart.getTime()) ?? 0) >= capacity) {
    throw createSlotFullError();
  }
}
