/** Banks by their code in the Korean interbank network (KFTC), in the picker's order. */
export const BANK_NAMES = {
  '004': { en: 'KB Kookmin Bank', ko: 'KB국민은행' },
  '088': { en: 'Shinhan Bank', ko: '신한은행' },
  '020': { en: 'Woori Bank', ko: '우리은행' },
  '081': { en: 'Hana Bank', ko: '하나은행' },
  '011': { en: 'NH NongHyup Bank', ko: 'NH농협은행' },
  '003': { en: 'IBK Industrial Bank', ko: 'IBK기업은행' },
  '090': { en: 'KakaoBank', ko: '카카오뱅크' },
  '092': { en: 'Toss Bank', ko: '토스뱅크' },
  '089': { en: 'K bank', ko: '케이뱅크' },
  '023': { en: 'SC Bank Korea', ko: 'SC제일은행' },
  '027': { en: 'Citibank Korea', ko: '한국씨티은행' },
  '031': { en: 'iM Bank', ko: 'iM뱅크(대구)' },
  '032': { en: 'Busan Bank', ko: '부산은행' },
  '039': { en: 'Kyongnam Bank', ko: '경남은행' },
  '034': { en: 'Kwangju Bank', ko: '광주은행' },
  '037': { en: 'Jeonbuk Bank', ko: '전북은행' },
  '035': { en: 'Jeju Bank', ko: '제주은행' },
  '007': { en: 'Suhyup Bank', ko: 'Sh수협은행' },
  '002': { en: 'Korea Development Bank', ko: 'KDB산업은행' },
  '012': { en: 'Local NongHyup', ko: '지역농축협' },
  '045': { en: 'MG Community Credit', ko: '새마을금고' },
  '048': { en: 'Credit Union', ko: '신협' },
  '050': { en: 'Savings Bank', ko: '저축은행' },
  '071': { en: 'Korea Post', ko: '우체국' },
};
export type BankCode = keyof typeof BANK_NAMES;

// A leading zero makes each key a string key, so this order is the insertion order.
export const BANK_CODES = Object.keys(BANK_NAMES) as BankCode[];

export const MINIMUM_ACCOUNT_DIGITS = 7;
export const MAXIMUM_ACCOUNT_DIGITS = 14;
export const MAXIMUM_HOLDER_LENGTH = 40;

/** Returns the digits as text, which keeps leading zeros, or null for invalid input. */
export function parseAccountNumber(input: string): string | null {
  const digits = input.normalize('NFKC').replace(/[\s\-‐–—−]/g, '');
  const isValid =
    /^\d+$/.test(digits) &&
    digits.length >= MINIMUM_ACCOUNT_DIGITS &&
    digits.length <= MAXIMUM_ACCOUNT_DIGITS;
  return isValid ? digits : null;
}

// The first character excludes those that start a spreadsheet formula in the operator's list.
const HOLDER_PATTERN = /^[가-힣a-z\d(][가-힣a-z\d .,&()'-]*$/i;

/** Returns the name of a person or company in Hangul or Latin letters, or null for invalid input. */
export function parseAccountHolder(input: string): string | null {
  const holder = input
    .normalize('NFKC')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  const isValid =
    HOLDER_PATTERN.test(holder) &&
    /[가-힣a-z]/i.test(holder) &&
    holder.length <= MAXIMUM_HOLDER_LENGTH;
  return isValid ? holder : null;
}
