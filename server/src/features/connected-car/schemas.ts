import { z } from 'zod';
import { vehicleSchema } from '../vehicles/schemas.js';

export const connectedCarLinkSchema = vehicleSchema
  .pick({ model: true, modelName: true, bodyType: true, year: true })
  .extend({ plate: z.string(), linkedAt: z.date(), isExpired: z.boolean() })
  .meta({ id: 'ConnectedCarLink' });
export type ConnectedCarLink = z.infer<typeof connectedCarLinkSchema>;

// RFC 6749 restricts `state`, `code` and `error` to printable ASCII.
const consentValueSchema = z.string().regex(/^[ -~]{1,2048}$/);

export const consentGrantSchema = z.object({
  state: consentValueSchema,
  code: consentValueSchema,
});

export const callbackQuerySchema = consentGrantSchema
  .extend({ error: consentValueSchema })
  .partial();
