import { z } from 'zod';

const blockerSchema = z
  .object({
    /** order: open, or with a charge in doubt. refund: a deposit to return. payout: an accepted, unpaid sale. */
    type: z.enum(['order', 'refund', 'payout']),
    /** The ID of the order, or of the sale request for `payout`. */
    id: z.uuid(),
  })
  .meta({ id: 'DeletionBlocker' });
export type DeletionBlocker = z.output<typeof blockerSchema>;

export const deletionStatusSchema = z
  .object({
    requestedAt: z.date().nullable(),
    /** Without a request, the time at which one made now would be purged. */
    purgeAt: z.date(),
    gracePeriodDays: z.int(),
    blockers: z.array(blockerSchema),
    /** Booked inspections, which a request cancels. */
    visitCount: z.int(),
    /** Inspected or offered sales, which cannot be accepted while a request is pending. */
    offerCount: z.int(),
    /** A reserved car without an order, which a request releases. */
    hasReservation: z.boolean(),
  })
  .meta({ id: 'DeletionStatus' });
export type DeletionStatus = z.output<typeof deletionStatusSchema>;
