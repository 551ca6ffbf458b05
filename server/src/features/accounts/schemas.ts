import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { createParsedSchema, createTextSchema } from '../../http/validation.js';
import {
  hasPhoneFormat,
  MAXIMUM_NAME_LENGTH,
  parseEmail,
  parseMobilePhone,
  parseOneTimeCode,
  removeSeparators,
} from '../../input-rules/account.js';

function parsePhone(input: string): string | null {
  if (!hasPhoneFormat(input)) {
    return null;
  }
  const phone = parsePhoneNumberFromString(removeSeparators(input), 'KR');
  return parseMobilePhone(input) ?? (phone?.isValid() ? phone.number : null);
}

/** Any valid number, Korean unless it has a country code. The output is in E.164 format. */
export const phoneSchema = createParsedSchema(parsePhone, {
  en: 'Enter a valid phone number.',
  ko: '전화번호를 정확히 입력해 주세요.',
});

export const mobilePhoneSchema = createParsedSchema(parseMobilePhone, {
  en: 'Enter a Korean mobile number that starts with 010.',
  ko: '010으로 시작하는 휴대폰 번호를 입력해 주세요.',
});

export const emailSchema = createParsedSchema(parseEmail, {
  en: 'Enter a valid e-mail address.',
  ko: '이메일 주소를 정확히 입력해 주세요.',
});

export const nameSchema = createTextSchema(1, MAXIMUM_NAME_LENGTH);

const codeSchema = createParsedSchema(parseOneTimeCode, {
  en: 'Enter the 6-digit code.',
  ko: '인증번호 6자리를 입력해 주세요.',
});

const accountTypeSchema = z
  .enum(['individual', 'corporate'])
  .meta({ id: 'AccountType' });

export const userSchema = z
  .object({
    id: z.uuid(),
    role: z.enum(['member', 'corporate', 'appraiser']),
    accountType: accountTypeSchema,
    name: z.string(),
    phone: z.string(),
    isPhoneVerified: z.boolean(),
    email: z.string().nullable(),
    businessNo: z.string().nullable(),
    createdAt: z.date(),
    deletionRequestedAt: z.date().nullable(),
  })
  .meta({ id: 'User' });

export const contactSchema = z
  .discriminatedUnion('channel', [
    z.object({ channel: z.literal('sms'), recipient: mobilePhoneSchema }),
    z.object({ channel: z.literal('email'), recipient: emailSchema }),
  ])
  .meta({ id: 'Contact' });
export type Contact = z.output<typeof contactSchema>;

export const codeSubmissionSchema = z
  .object({ contact: contactSchema, code: codeSchema })
  .meta({ id: 'CodeSubmission' });
export type CodeSubmission = z.output<typeof codeSubmissionSchema>;

export const codeDeliverySchema = z
  .object({ resendAfterSeconds: z.int(), expiresInSeconds: z.int() })
  .meta({ id: 'CodeDelivery' });
export type CodeDelivery = z.output<typeof codeDeliverySchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.output<typeof sessionSchema>;

export const signInResultSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('signedIn'), session: sessionSchema }),
    z.object({ status: z.literal('signUpRequired'), signUpToken: z.string() }),
  ])
  .meta({ id: 'SignInResult' });
export type SignInResult = z.output<typeof signInResultSchema>;

export const signUpSchema = z
  .object({
    signUpToken: z.string().max(64),
    name: nameSchema,
    phone: phoneSchema,
    accountType: accountTypeSchema,
  })
  .meta({ id: 'SignUpRequest' });
export type SignUpRequest = z.output<typeof signUpSchema>;

export const profileChangesSchema = z
  .object({ name: nameSchema.optional(), phone: phoneSchema.optional() })
  .meta({ id: 'ProfileChanges' });
export type ProfileChanges = z.output<typeof profileChangesSchema>;
