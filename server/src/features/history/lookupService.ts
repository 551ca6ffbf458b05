import type { Context } from '../../context.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import type { HistoryReport } from './schemas.js';
import { findHistoryReport } from './service.js';

export const HOURLY_LOOKUP_LIMIT = 30;

const hourlyLimit = defineRateLimit('history-hour', HOURLY_LOOKUP_LIMIT, 3600);
const dailyLimit = defineRateLimit('history-day', 100, 86_400);
const addressLimit = defineRateLimit('history-address', 600, 3600);

/** A lookup without a record counts too, because the limits exist to stop plate enumeration. */
export async function lookUpHistory(
  context: Context,
  plate: string,
  { userId, clientAddress }: { userId: string; clientAddress: string },
): Promise<{ report?: HistoryReport }> {
  await hourlyLimit.consume(context, userId);
  await dailyLimit.consume(context, userId);
  await addressLimit.consume(context, clientAddress);
  const report = await findHistoryReport(context.pool, plate);
  return report ? { report } : {};
}
