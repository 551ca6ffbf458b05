import type { DepositRange } from '../../input-rules/deposit.js';

export const TERMS_MONTHS = [12, 24, 36, 48, 60] as const;

const MINIMUM_DEPOSIT_PERCENT = 10;
const MAXIMUM_DEPOSIT_PERCENT = 90;
const PRESET_DEPOSIT_PERCENTS = [MINIMUM_DEPOSIT_PERCENT, 20, 30, 50];

function computeDeposit(priceKrw: number, percent: number): number {
  return Math.ceil((priceKrw * percent) / 100);
}

export function getDepositRange(priceKrw: number): DepositRange {
  return {
    minimumKrw: computeDeposit(priceKrw, MINIMUM_DEPOSIT_PERCENT),
    maximumKrw: computeDeposit(priceKrw, MAXIMUM_DEPOSIT_PERCENT),
  };
}

export function listDepositPresets(priceKrw: number) {
  return PRESET_DEPOSIT_PERCENTS.map(percent => ({
    percent,
    amountKrw: computeDeposit(priceKrw, percent),
  }));
}

/** Equal monthly payments, rounded to the won: P·r / (1 − (1 + r)^−n), or P / n at 0%. */
export function computeInstalment(
  principalKrw: number,
  termMonths: number,
  aprPct: number,
) {
  const monthlyRate = aprPct / 100 / 12;
  if (monthlyRate === 0) {
    const monthlyKrw = Math.round(principalKrw / termMonths);
    return { termMonths, aprPct, monthlyKrw, totalInterestKrw: 0 };
  }
  const monthlyKrw = Math.round(
    (principalKrw * monthlyRate) / (1 - (1 + monthlyRate) ** -termMonths),
  );
  const totalInterestKrw = Math.max(0, monthlyKrw * termMonths - principalKrw);
  return { termMonths, aprPct, monthlyKrw, totalInterestKrw };
}
