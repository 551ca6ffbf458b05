import { z } from 'zod';
import { localizedTextSchema } from '../../localization.js';

export const ownershipStatusSchema = z.enum(['normal', 'seized', 'mortgaged']);
export const inspectionResultSchema = z.enum(['pass', 'fail']);

/** Each list is ordered newest first. */
export const historyReportSchema = z
  .object({
    plate: z.string(),
    ownershipStatus: ownershipStatusSchema,
    maintenance: z.array(
      z.object({ date: z.iso.date(), km: z.int(), work: localizedTextSchema }),
    ),
    accidents: z.array(
      z.object({
        date: z.iso.date(),
        costKrw: z.int(),
        parts: z.array(localizedTextSchema),
      }),
    ),
    inspections: z.array(
      z.object({ date: z.iso.date(), result: inspectionResultSchema }),
    ),
    fetchedAt: z.date(),
  })
  .meta({ id: 'HistoryReport' });
export type HistoryReport = z.infer<typeof historyReportSchema>;

export const historySummarySchema = z.object({
  ownershipStatus: ownershipStatusSchema,
  maintenanceCount: z.int(),
  lastMaintenanceDate: z.iso.date().nullable(),
  accidentCount: z.int(),
  accidentCostKrw: z.int(),
  inspectionCount: z.int(),
  lastInspection: z
    .object({ date: z.iso.date(), result: inspectionResultSchema })
    .nullable(),
  fetchedAt: z.date(),
});
export type HistorySummary = z.infer<typeof historySummarySchema>;
