import { z } from 'zod';
import {
  createParsedSchema,
  createTextSchema,
  idempotencyKeySchema,
} from '../../http/validation.js';
import {
  MAXIMUM_COMPANY_LENGTH,
  MAXIMUM_VEHICLE_COUNT,
  parseBusinessNumber,
} from '../../input-rules/corporate.js';
import { phoneSchema } from '../accounts/schemas.js';
import { INQUIRY_STATES, REGISTRATION_STATES } from './states.js';

export const businessNumberSchema = createParsedSchema(parseBusinessNumber, {
  en: 'Enter a valid 10-digit business number.',
  ko: '사업자등록번호 10자리를 정확히 입력해 주세요.',
});

export const businessSchema = z.object({
  businessNo: businessNumberSchema,
  company: createTextSchema(1, MAXIMUM_COMPANY_LENGTH),
});
export type Business = z.output<typeof businessSchema>;

const directionSchema = z
  .enum(['buy', 'sell'])
  .meta({ id: 'InquiryDirection' });

export const newInquirySchema = businessSchema.extend({
  idempotencyKey: idempotencyKeySchema,
  contactPhone: phoneSchema,
  vehicleCount: z.int().min(1).max(MAXIMUM_VEHICLE_COUNT),
  direction: directionSchema,
});
export type NewInquiry = z.output<typeof newInquirySchema>;

export const inquirySchema = z
  .object({
    id: z.uuid(),
    businessNo: z.string(),
    company: z.string(),
    contactPhone: z.string(),
    vehicleCount: z.int(),
    direction: directionSchema,
    state: z.enum(INQUIRY_STATES),
    createdAt: z.date(),
  })
  .meta({ id: 'CorporateInquiry' });
export type Inquiry = z.output<typeof inquirySchema>;

const registrationSchema = z.object({
  businessNo: z.string(),
  company: z.string(),
  state: z.enum(REGISTRATION_STATES),
  submittedAt: z.date(),
});
export type Registration = z.output<typeof registrationSchema>;

export const corporateOverviewSchema = z
  .object({
    registration: registrationSchema.nullable(),
    inquiries: z.array(inquirySchema),
  })
  .meta({ id: 'CorporateOverview' });
export type CorporateOverview = z.output<typeof corporateOverviewSchema>;
