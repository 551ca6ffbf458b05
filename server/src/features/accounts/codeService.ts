import { randomInt, timingSafeEqual } from 'node:crypto';
import type { AppContext, Context } from '../../context.js';
import { withTimeout } from '../../gateways/withTimeout.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import { CODE_LENGTH } from '../../input-rules/account.js';
import type { Language } from '../../localization.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../time/clock.js';
import { composeCodeMessages } from './codeMessages.js';
import {
  deleteCode,
  incrementAttemptCount,
  selectCodeSentAt,
  upsertCode,
} from './codeQueries.js';
import {
  createDeliveryError,
  createExpiredCodeError,
  createSmsUnavailableError,
  createWrongCodeError,
} from './errors.js';
import type { CodeDelivery, Contact } from './schemas.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_DELAY_MS = 30 * SECOND_MS;
const MAXIMUM_ATTEMPT_COUNT = 5;

const HOUR_SECONDS = 3600;
const hourlyRecipientLimit = defineRateLimit(
  'codeRecipientHour',
  10,
  HOUR_SECONDS,
);
const dailyRecipientLimit = defineRateLimit(
  'codeRecipientDay',
  30,
  24 * HOUR_SECONDS,
);
// A mobile carrier puts hundreds of subscribers behind one address.
const requestAddressLimit = defineRateLimit('codeAddress', 1000, HOUR_SECONDS);
const attemptAddressLimit = defineRateLimit(
  'attemptAddress',
  2000,
  HOUR_SECONDS,
);

export interface CodeTarget {
  contact: Contact;
  /** A code is valid only in its scope: signing in, or adding the contact to one user's account. */
  scope: 'signIn' | `user:${string}`;
  clientAddress: string;
}

function hashRecipient(
  { keyring }: Context,
  { scope, contact }: Pick<CodeTarget, 'scope' | 'contact'>,
): Buffer {
  return keyring.computeHmac(`recipient ${scope} ${contact.recipient}`);
}

/** Returns the key of each code that `userId` can have requested for `contact`. */
export function listRecipientHashes(
  context: Context,
  userId: string,
  contact: Contact,
): Buffer[] {
  return [
    hashRecipient(context, { scope: 'signIn', contact }),
    hashRecipient(context, { scope: `user:${userId}`, contact }),
  ];
}

function hashCode(
  { keyring }: Context,
  { scope, contact }: CodeTarget,
  code: string,
): Buffer {
  return keyring.computeHmac(`code ${scope} ${contact.recipient} ${code}`);
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function describeDelivery(elapsedMs: number): CodeDelivery {
  return {
    resendAfterSeconds: Math.ceil((RESEND_DELAY_MS - elapsedMs) / SECOND_MS),
    expiresInSeconds: Math.floor((CODE_LIFETIME_MS - elapsedMs) / SECOND_MS),
  };
}

async function deliverCode(
  { mailer, smsGateway }: AppContext,
  { channel, recipient }: Contact,
  code: string,
  language: Language,
): Promise<void> {
  const messages = composeCodeMessages(
    code,
    CODE_LIFETIME_MS / MINUTE_MS,
    language,
  );
  await (channel === 'sms'
    ? smsGateway?.sendSms(recipient, messages.sms)
    : mailer.sendMail({
        to: recipient,
        subject: messages.mailSubject,
        text: messages.mailText,
      }));
}

/**
 * Sends a new code, unless one was sent within the resend delay: a retried request then succeeds
 * and leaves that code valid. No account is read, so the response cannot disclose whether one exists.
 */
export async function sendCode(
  context: AppContext,
  target: CodeTarget,
  language: Language,
): Promise<CodeDelivery> {
  const { pool, clock, logger } = context;
  const { contact } = target;
  if (contact.channel === 'sms' && context.smsGateway === null) {
    throw createSmsUnavailableError();
  }
  await requestAddressLimit.consume(context, target.clientAddress);

  const recipientHash = hashRecipient(context, target);
  const previousSentAt = await selectCodeSentAt(pool, recipientHash);
  const now = clock.now();
  const replaceableUntil = addMilliseconds(now, -RESEND_DELAY_MS);
  if (previousSentAt !== null && previousSentAt > replaceableUntil) {
    return describeDelivery(now.getTime() - previousSentAt.getTime());
  }

  // Before the upsert, which resets the attempt count.
  await hourlyRecipientLimit.consume(context, contact.recipient);
  await dailyRecipientLimit.consume(context, contact.recipient);

  const code = generateCode();
  const codeHash = hashCode(context, target, code);
  const expiresAt = addMilliseconds(now, CODE_LIFETIME_MS);
  if (
    await upsertCode(
      pool,
      { recipientHash, codeHash, sentAt: now, expiresAt },
      replaceableUntil,
    )
  ) {
    try {
      await withTimeout(deliverCode(context, contact, code, language));
    } catch (error) {
      // A gateway's error message can quote the recipient, so only its name and code are logged.
      const { name, code: errorCode } = error as NodeJS.ErrnoException;
      logger.warn(
        { channel: contact.channel, errorName: name, errorCode },
        'Code delivery failed',
      );
      await deleteCode(pool, recipientHash, codeHash);
      throw createDeliveryError();
    }
  }
  return describeDelivery(0);
}

/** Deletes the code when `code` matches it, and throws an ApiError otherwise. */
export async function consumeCode(
  context: Context,
  target: CodeTarget,
  code: string,
): Promise<void> {
  const { pool, clock } = context;
  await attemptAddressLimit.consume(context, target.clientAddress);

  const recipientHash = hashRecipient(context, target);
  const attempt = await incrementAttemptCount(
    pool,
    recipientHash,
    MAXIMUM_ATTEMPT_COUNT,
    clock.now(),
  );
  if (attempt === null) {
    throw createExpiredCodeError();
  }
  if (!timingSafeEqual(attempt.codeHash, hashCode(context, target, code))) {
    throw createWrongCodeError(MAXIMUM_ATTEMPT_COUNT - attempt.attemptCount);
  }
  if (!(await deleteCode(pool, recipientHash, attempt.codeHash))) {
    throw createExpiredCodeError();
  }
}
