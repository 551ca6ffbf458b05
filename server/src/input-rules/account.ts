export const MAXIMUM_NAME_LENGTH = 40;
export const CODE_LENGTH = 6;

const MAXIMUM_EMAIL_LENGTH = 254;
// Dot-separated atoms only: a comma, quote or angle bracket would change the recipients of a message.
const EMAIL_PATTERN =
  /^[\w%+'-]+(\.[\w%+'-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*[a-z\d]$/;
const MOBILE_PHONE_PATTERN = /^(?:\+820?|0)(10\d{8})$/;

/** NFKC converts full-width digits. Numbers copied from contacts carry invisible direction marks. */
export function removeSeparators(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s().\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g, '');
}

/** Returns the address in lower case, or null. */
export function parseEmail(input: string): string | null {
  const email = input.normalize('NFKC').trim().toLowerCase();
  return email.length <= MAXIMUM_EMAIL_LENGTH && EMAIL_PATTERN.test(email)
    ? email
    : null;
}

/** Returns a Korean mobile number in E.164 format, or null. Codes are sent by SMS to no other number. */
export function parseMobilePhone(input: string): string | null {
  const match = MOBILE_PHONE_PATTERN.exec(removeSeparators(input));
  return match && `+82${match[1]}`;
}

/** Checks the shape of a contact number. The server also checks it against the numbering plan. */
export function hasPhoneFormat(input: string): boolean {
  return /^\+?\d{8,15}$/.test(removeSeparators(input));
}

/** Returns the digits as text, so that a leading zero is kept, or null. */
export function parseOneTimeCode(input: string): string | null {
  const code = removeSeparators(input);
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}
