import { z } from 'zod';
import { createParsedSchema } from '../../http/validation.js';
import {
  BANK_CODES,
  MAXIMUM_ACCOUNT_DIGITS,
  MAXIMUM_HOLDER_LENGTH,
  MINIMUM_ACCOUNT_DIGITS,
  parseAccountHolder,
  parseAccountNumber,
} from '../../input-rules/payoutAccount.js';

const bankCodeSchema = z.enum(BANK_CODES).meta({ id: 'BankCode' });

export const payoutAccountInputSchema = z.object({
  bankCode: bankCodeSchema,
  number: createParsedSchema(parseAccountNumber, {
    en: `Enter an account number of ${MINIMUM_ACCOUNT_DIGITS} to ${MAXIMUM_ACCOUNT_DIGITS} digits.`,
    ko: `계좌번호를 숫자 ${MINIMUM_ACCOUNT_DIGITS}~${MAXIMUM_ACCOUNT_DIGITS}자리로 입력해 주세요.`,
  }),
  holder: createParsedSchema(parseAccountHolder, {
    en: `Enter the name in Korean or English, up to ${MAXIMUM_HOLDER_LENGTH} characters.`,
    ko: `예금주를 한글이나 영문 ${MAXIMUM_HOLDER_LENGTH}자 이하로 입력해 주세요.`,
  }),
});
export type PayoutAccount = z.infer<typeof payoutAccountInputSchema>;

export const maskedAccountSchema = z
  .object({
    bankCode: bankCodeSchema,
    /** Every digit but the last four is a bullet. */
    maskedNumber: z.string(),
    holder: z.string(),
  })
  .meta({ id: 'MaskedAccount' });
export type MaskedAccount = z.infer<typeof maskedAccountSchema>;

export const payoutConfirmationSchema = z.object({
  saleId: z.uuid(),
  accountRevision: z.coerce.number().int().positive(),
});
