import { z } from 'zod';
import {
  emailSchema,
  mobilePhoneSchema,
  nameSchema,
} from '../accounts/schemas.js';

export const newAppraiserSchema = z.object({
  name: nameSchema,
  phone: mobilePhoneSchema,
  email: emailSchema.optional(),
});
export type NewAppraiser = z.output<typeof newAppraiserSchema>;
