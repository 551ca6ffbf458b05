import { z } from 'zod';
import { TERMS_MONTHS } from './financing.js';

// The statutory ceiling on interest in Korea.
const MAXIMUM_APR_PCT = 20;

const splitList = (text: string, separator: string) =>
  text.trim() === '' ? [] : text.split(separator).map(part => part.trim());

const aprsSchema = z
  .string()
  .transform(text => splitList(text, ','))
  .refine(
    rates =>
      rates.length === TERMS_MONTHS.length &&
      rates.every(
        rate => /^\d+(\.\d{1,2})?$/.test(rate) && +rate <= MAXIMUM_APR_PCT,
      ),
    `expected one rate from 0 to ${MAXIMUM_APR_PCT} for each of ${TERMS_MONTHS.join(', ')} months, separated by commas`,
  )
  .transform(rates =>
    TERMS_MONTHS.map((termMonths, index) => ({
      termMonths,
      aprPct: Number(rates[index]),
    })),
  );

const nameSchema = z.string().min(1, 'expected a non-empty name');

const cardsSchema = z
  .string()
  .transform(text => splitList(text, ',').map(card => splitList(card, '|')))
  .pipe(
    z.array(
      z
        .tuple(
          [nameSchema.max(64), nameSchema, nameSchema],
          'expected code|English name|Korean name for each card',
        )
        .transform(([code, en, ko]) => ({ code, name: { en, ko } })),
    ),
  );

const bankSchema = z
  .string()
  .transform(text => splitList(text, '|'))
  .pipe(z.tuple([nameSchema, nameSchema], 'expected English name|Korean name'))
  .transform(([en, ko]) => ({ en, ko }));

/** The operator's commercial terms. docs/orders.md describes each variable. */
export const checkoutEnvironmentSchema = z
  .object({
    INSTALMENT_APRS: aprsSchema.prefault('5,5.5,6,6.5,7'),
    AFFILIATED_CARDS: cardsSchema.prefault(''),
    TRANSFER_BANK: bankSchema,
    TRANSFER_ACCOUNT_NUMBER: z
      .string()
      .regex(/^\d[\d-]{5,18}\d$/, 'expected digits and hyphens'),
    TRANSFER_ACCOUNT_HOLDER: nameSchema,
  })
  .transform(environment => ({
    rates: environment.INSTALMENT_APRS,
    cards: environment.AFFILIATED_CARDS,
    transferAccount: {
      bank: environment.TRANSFER_BANK,
      number: environment.TRANSFER_ACCOUNT_NUMBER,
      holder: environment.TRANSFER_ACCOUNT_HOLDER,
    },
  }));

export type CheckoutSettings = z.output<typeof checkoutEnvironmentSchema>;
