import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { asciiDigits } from './text.js';

/** The E.164 form of a number as typed in `country`, or null when it is not a phone number. */
export function normalisePhone(typed, country) {
  const compact = asciiDigits(typed.normalize('NFKC')).replace(
    /[\s\-.,/()[\]_'\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069\u2212]/g,
    '',
  );
  if (!/^\+?\d+$/.test(compact)) return null;

  const number = parsePhoneNumberFromString(compact, country)?.number;
  return number && /^\+\d{8,15}$/.test(number) ? number : null;
}

/** The digits of a number as people write it at home: 0901234567 for +84901234567. */
export const localDigits = (phoneE164) =>
  parsePhoneNumberFromString(phoneE164)?.formatNational().replace(/\D/g, '') ?? '';
