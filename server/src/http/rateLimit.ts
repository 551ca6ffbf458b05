import { isIPv6 } from 'node:net';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { memoizePerPool, type Context } from '../context.js';
import type { Database } from '../db/pool.js';
import { ApiError } from './errors.js';

export interface RateLimit {
  /** Counts one call for `key` and throws a 429 ApiError past the limit. */
  consume(context: Context, key: string): Promise<void>;
  /** Counts one call for `key` and returns the seconds to wait, or 0 within the limit. */
  tryConsume(context: Context, key: string): Promise<number>;
}

/** Returns the IPv4 address, or the /64 prefix that one IPv6 subscriber controls. */
export function getClientAddress(request: Request): string {
  const address = request.ip ?? 'unknown';
  if (!isIPv6(address)) {
    return address;
  }
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, 4).join(':')
    : parsedAddress.toString();
}

function createRateLimitError(retryAfterSeconds: number): ApiError {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return new ApiError(
    429,
    'rate_limited',
    {
      en: `Too many attempts. Try again in ${minutes} min.`,
      ko: `요청이 너무 많아요. ${minutes}분 후에 다시 시도해 주세요.`,
    },
    { retryAfterSeconds },
  );
}

/** `key` can be a phone number or an address, so only its HMAC is stored. */
function hashKey({ keyring }: Context, key: string): string {
  return keyring.computeHmac(key).toString('base64url');
}

/** Deletes the counters of `keys` in every limit. A stored key is `<limit name>:<HMAC>`. */
export async function deleteRateLimitCounters(
  context: Context,
  database: Database,
  keys: string[],
): Promise<void> {
  await database.query(
    `DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY ($1)`,
    [keys.map(key => hashKey(context, key))],
  );
}

/** A fixed-window limit shared by all instances. Windows follow the system time, not the injected clock. */
export function defineRateLimit(
  name: string,
  maximumCount: number,
  windowSeconds: number,
): RateLimit {
  const getLimiter = memoizePerPool(
    pool =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maximumCount,
        duration: windowSeconds,
      }),
  );

  async function tryConsume(context: Context, key: string): Promise<number> {
    try {
      await getLimiter(context).consume(hashKey(context, key));
      return 0;
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        return Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      }
      throw rejection;
    }
  }

  return {
    tryConsume,
    async consume(context, key) {
      const retryAfterSeconds = await tryConsume(context, key);
      if (retryAfterSeconds > 0) {
        throw createRateLimitError(retryAfterSeconds);
      }
    },
  };
}
