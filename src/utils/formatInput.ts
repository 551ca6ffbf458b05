function joinGroups(digits: string, groupPattern: RegExp): string {
  const groups = groupPattern.exec(digits)?.slice(1) ?? [digits];
  return groups.filter(Boolean).join('-');
}

/** Hyphenates a complete or partial national number. Other text, such as an international number, is returned unchanged. */
export function formatPhoneInput(text: string): string {
  if (!/^0[\d-]*$/.test(text)) {
    return text;
  }
  const digits = text.replace(/-/g, '');
  // Only a number that does not start with 010 can have a three-digit exchange.
  const shortPattern = /^(?!010|02\d{8})(02|0\d\d)(\d{3})(\d{4})$/;
  return joinGroups(
    digits,
    shortPattern.test(digits)
      ? shortPattern
      : /^(02|050\d|0\d\d)(\d{0,4})(\d*)$/,
  );
}

/** Hyphenates a complete or partial business registration number. Other text is returned unchanged. */
export function formatBusinessNumberInput(text: string): string {
  return /^[\d-]*$/.test(text)
    ? joinGroups(text.replace(/-/g, ''), /^(\d{3})(\d{0,2})(\d*)$/)
    : text;
}
