import type { Context } from '../../context.js';
import { withTimeout } from '../../gateways/withTimeout.js';
import { createUnavailableError } from '../../http/errors.js';
import { SECOND_MS } from '../../time/clock.js';

const READINESS_TIMEOUT_MS = 3 * SECOND_MS;

/** Throws a 503 ApiError unless the database answers. No gateway is checked: each affects one feature only. */
export async function checkReadiness({ pool, logger }: Context): Promise<void> {
  try {
    await withTimeout(pool.query('SELECT 1'), READINESS_TIMEOUT_MS);
  } catch (err) {
    logger.warn({ err }, 'Readiness check failed');
    throw createUnavailableError();
  }
}
