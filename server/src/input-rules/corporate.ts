export const MAXIMUM_COMPANY_LENGTH = 60;
export const MAXIMUM_VEHICLE_COUNT = 999;

const CHECKSUM_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** Returns the 10 digits of a Korean business registration number, or null when its check digit is wrong. */
export function parseBusinessNumber(input: string): string | null {
  const digits = input.normalize('NFKC').replace(/[\s\u2010-\u2015-]/g, '');
  // All zeros passes the checksum but is never issued.
  if (!/^\d{10}$/.test(digits) || Number(digits) === 0) {
    return null;
  }
  const sum = CHECKSUM_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    Math.floor((Number(digits[8]) * 5) / 10),
  );
  return (10 - (sum % 10)) % 10 === Number(digits[9]) ? digits : null;
}

export function formatBusinessNumber(digits: string): string {
  return `${digits.slice(0, 3)}-${digits.slice(3, 5)}-${digits.slice(5)}`;
}

/** Returns a count from 1 to MAXIMUM_VEHICLE_COUNT, or null. */
export function parseVehicleCount(input: string): number | null {
  const count = Number(
    /^(\d+)\s*대?$/.exec(input.normalize('NFKC').trim())?.[1],
  );
  return count >= 1 && count <= MAXIMUM_VEHICLE_COUNT ? count : null;
}
