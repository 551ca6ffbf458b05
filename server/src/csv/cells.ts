const GROUPED_DIGITS = /^[+-]?[1-9]\d{0,2}([, '’])\d{3}(\1\d{3})*(\.\d+)?$/;
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

function normalizeCell(cell: string): string {
  return cell.normalize('NFKC').replace('−', '-').trim();
}

/** Accepts `5241`, `5,241`, `5 241`, `4.5` and `4,5`. Returns null for anything else. */
export function parseNumberCell(cell: string): number | null {
  const text = normalizeCell(cell);
  const plainText = GROUPED_DIGITS.test(text)
    ? text.replace(/[, '’]/g, '')
    : text.replace(',', '.');
  return /^[+-]?\d+(\.\d+)?$/.test(plainText) ? Number(plainText) : null;
}

/** Also accepts `5241.00`. Returns null for `5.000`, which is 5 or 5000 depending on the locale. */
export function parseIntegerCell(cell: string): number | null {
  const value = parseNumberCell(cell);
  const isAmbiguous = /^[+-]?\d{1,3}\.\d{3}$/.test(normalizeCell(cell));
  return Number.isSafeInteger(value) && !isAmbiguous ? value : null;
}

/** Returns YYYY-MM-DD for a year-first date such as `2023.9.5` or `2023년 9월 5일`, or null. */
export function parseDateCell(cell: string): string | null {
  const text = normalizeCell(cell).replace(/[ T]0?0:00(:00)?$/, '');
  const [, year, month, day] =
    /^(\d{4}) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?)[.일]?$/.exec(text) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(text) ??
    [];
  if (!year || !month || !day) {
    return null;
  }
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Date turns 30 February into a day in March, so the round trip is the validity check.
  return new Date(date).toJSON()?.startsWith(date) ? date : null;
}

function rewriteMonthAsDate(text: string): string {
  const [, monthName, shortYear] =
    /^([a-z]{3,9})[- ](?:20)?(\d\d)$/.exec(text.toLowerCase()) ?? [];
  if (monthName) {
    const monthIndex = MONTH_NAMES.findIndex(name =>
      name.startsWith(monthName),
    );
    return `20${shortYear}-${monthIndex + 1}-1`;
  }
  return text
    .replace(/^(\d{4}) ?[-./년] ?(\d\d?)[.월]?$/, '$1-$2-1')
    .replace(/^(\d{4})(\d\d)$/, '$1-$2-1')
    .replace(/^(\d\d?)[-./](\d{4})$/, '$2-$1-1');
}

/**
 * Returns YYYY-MM for `2023-09`, `2023.09`, `2023/9`, `202309`, `2023년 9월`, `09/2023`, `Sep-23`
 * or the first day of the month. Returns null for `2023.1`: a spreadsheet also saves `2023.10` that way.
 */
export function parseMonthCell(cell: string): string | null {
  const text = normalizeCell(cell);
  if (/^\d{4}\.1$/.test(text)) {
    return null;
  }
  const date = parseDateCell(rewriteMonthAsDate(text));
  return date?.endsWith('-01') ? date.slice(0, 7) : null;
}
