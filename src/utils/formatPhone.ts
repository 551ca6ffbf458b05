/** Formats an E.164 number as it is dialled in Korea. A foreign number is returned unchanged. */
export function formatPhone(phone: string): string {
  if (!phone.startsWith('+82')) {
    return phone;
  }
  const nationalNumber = phone.slice(3);
  // Nationwide business numbers, such as 1588-0000, have no trunk prefix.
  return /^1\d{7}$/.test(nationalNumber)
    ? nationalNumber.replace(/^\d{4}/, '$&-')
    : `0${nationalNumber}`.replace(
        /^(02|050\d|0\d\d)(\d{3,4})(\d{4})$/,
        '$1-$2-$3',
      );
}
