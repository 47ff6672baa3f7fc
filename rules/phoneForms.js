// Mobile numbers that WhatsApp may write with or without one digit: the country and area before
// it, the digit, and the rest.
const OPTIONAL_DIGITS = [
  [/^(\+55\d\d)9?([6-9]\d{7})$/, '9'],
  [/^(\+52)1?(\d{10})$/, '1'],
  [/^(\+54)9?(\d{10})$/, '9'],
];

/** The E.164 forms that are the same line as this one, itself first. */
export function phoneForms(phoneE164) {
  for (const [pattern, digit] of OPTIONAL_DIGITS) {
    const [, before, after] = pattern.exec(phoneE164) ?? [];
    if (before) return [...new Set([phoneE164, before + after, before + digit + after])];
  }
  return [phoneE164];
}
