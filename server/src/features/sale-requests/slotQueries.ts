import type { Database } from '../../db/pool.js';

/** Returns the number of requests that hold each slot in the range, keyed by epoch milliseconds. */
export async function countBookingsBySlot(
  database: Database,
  firstSlotStart: Date,
  lastSlotStart: Date,
): Promise<Map<number, number>> {
  const { rows } = await database.query<{ slotStart: Date; count: number }>({
    name: 'count-bookings-by-slot',
    text: `SELECT slot_start AS "slotStart", count(*) FROM sale_requests
           WHERE state IN ('requested', 'scheduled') AND slot_start BETWEEN $1 AND $2
           GROUP BY slot_start`,
    values: [firstSlotStart, lastSlotStart],
  });
  return new Map(rows.map(row => [row.slotStart.getTime(), row.count]));
}
