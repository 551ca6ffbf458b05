import type { Context } from '../../context.js';
import type { Database } from '../../db/pool.js';
import { runInTransaction } from '../../db/transaction.js';
import {
  createForbiddenError,
  createUnauthenticatedError,
} from '../../http/errors.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import { lockUser } from '../accounts/userService.js';
import {
  createDeletionRequestedError,
  createOtherBusinessError,
} from './errors.js';
import {
  insertInquiry,
  selectInquiryByIdempotencyKey,
  selectRegistration,
  selectUserInquiries,
  upsertPendingRegistration,
} from './queries.js';
import type {
  Business,
  CorporateOverview,
  Inquiry,
  NewInquiry,
} from './schemas.js';

export const MAXIMUM_LISTED_INQUIRIES = 50;

const DAY_SECONDS = 24 * 60 * 60;
const inquiryLimit = defineRateLimit('corporateInquiry', 10, DAY_SECONDS);
const registrationLimit = defineRateLimit(
  'businessRegistration',
  10,
  DAY_SECONDS,
);

export async function getCorporateOverview(
  { pool }: Context,
  userId: string,
): Promise<CorporateOverview> {
  const [registration, inquiries] = await Promise.all([
    selectRegistration(pool, userId),
    selectUserInquiries(pool, userId, MAXIMUM_LISTED_INQUIRIES),
  ]);
  return { registration, inquiries };
}

/** Serialises one member's submissions with their verification and deletion. */
async function lockApplicant(
  transaction: Database,
  userId: string,
): Promise<void> {
  const user = await lockUser(transaction, userId);
  if (user === null) {
    throw createUnauthenticatedError();
  }
  if (user.role === 'appraiser') {
    throw createForbiddenError();
  }
  if (user.deletionRequestedAt !== null) {
    throw createDeletionRequestedError();
  }
}

/** Queues `business` for verification. A verified registration is never replaced. */
async function storeRegistration(
  transaction: Database,
  userId: string,
  business: Business,
  now: Date,
): Promise<void> {
  const registration = await selectRegistration(transaction, userId);
  if (registration?.state !== 'verified') {
    await upsertPendingRegistration(transaction, userId, business, now);
  } else if (registration.businessNo !== business.businessNo) {
    throw createOtherBusinessError();
  }
}

export async function submitBusiness(
  context: Context,
  userId: string,
  business: Business,
): Promise<void> {
  await registrationLimit.consume(context, userId);
  await runInTransaction(context.pool, async transaction => {
    await lockApplicant(transaction, userId);
    await storeRegistration(transaction, userId, business, context.clock.now());
  });
}

/** An inquiry from an unverified member also queues its business for verification. */
export async function createInquiry(
  context: Context,
  userId: string,
  input: NewInquiry,
): Promise<Inquiry> {
  const findEarlierInquiry = (database: Database) =>
    selectInquiryByIdempotencyKey(database, userId, input.idempotencyKey);

  // A retry does not count against the limit.
  if ((await findEarlierInquiry(context.pool)) === null) {
    await inquiryLimit.consume(context, userId);
  }
  return runInTransaction(context.pool, async transaction => {
    await lockApplicant(transaction, userId);
    const earlierInquiry = await findEarlierInquiry(transaction);
    if (earlierInquiry !== null) {
      return earlierInquiry;
    }
    const now = context.clock.now();
    await storeRegistration(transaction, userId, input, now);
    return insertInquiry(transaction, userId, input, now);
  });
}
