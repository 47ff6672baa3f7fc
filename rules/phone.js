import {
  findPhoneNumbersInText,
  getCountryCallingCode,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/min';
import { asciiDigits } from './text.js';

// Spaces, punctuation and the unseen marks that come with a pasted number. # and * are keys.
const SEPARATORS = /(?![#*])[\s\p{P}\p{Cf}\u2212]/gu;

// A number is read, checked and written in turn, and parsing is the slow part of each.
let last = {};
function parseInternational(text) {
  if (last.text !== text) last = { text, number: parsePhoneNumberFromString(text) };
  return last.number;
}

// Where local numbers can be long, as in Indonesia, the library would add the code a second time.
// In Brazil, eleven digits that start with 55 are a mobile number of area 55.
const lacksOnlyPlus = (compact, country) =>
  country &&
  compact.length >= (country === 'BR' ? 12 : 11) &&
  compact.startsWith(getCountryCallingCode(country));

// The library leaves the zero on a number that would be too short without it.
const withoutTrunkZero = ({ number, countryCallingCode, nationalNumber }) =>
  nationalNumber.startsWith('0') &&
  validatePhoneNumberLength(number.slice(0, -1)) === 'TOO_SHORT' &&
  !isValidPhoneNumber(number)
    ? `+${countryCallingCode}${nationalNumber.slice(1)}`
    : number;

function read(compact, country) {
  const local = compact.startsWith('+')
    ? parseInternational(compact)
    : parsePhoneNumberFromString(compact, country);
  if (lacksOnlyPlus(compact, country)) return `+${compact}`;
  if (!compact.startsWith('00')) return local ? withoutTrunkZero(local) : compact;

  // People write 00 for + even where, as in Thailand, 008 is the way to dial abroad.
  const withPlus = `+${compact.slice(2)}`;
  const isDialled = local?.isValid() && !parsePhoneNumberFromString(withPlus)?.isValid();
  return isDialled ? local.number : withPlus;
}

/** The E.164 form of a number as typed in `country`, or null when it is not a phone number. */
export function normalisePhone(typed, country) {
  const compact = asciiDigits(typed.normalize('NFKC')).replace(SEPARATORS, '');
  if (!/^\+?\d+$/.test(compact)) return null;

  // Each reading drops one trunk prefix, and a stored number must read as itself.
  const number = read(compact, country);
  if (number !== compact) return normalisePhone(number, country);
  return /^\+[1-9]\d{7,14}$/.test(number) ? number : null;
}

/** The digits of a number as people write it at home: 0901234567 for +84901234567. */
export const localDigits = (phoneE164) =>
  parseInternational(phoneE164)?.formatNational().replace(/\D/g, '') ?? '';

/** Whether the library thinks that a digit is missing or extra. Such a number can still be saved. */
export const isDoubtfulPhone = (phoneE164) => !parseInternational(phoneE164)?.isValid();

/** A number as people in `country` write it: 090 123 4567, or +855 12 345 678 for one from abroad. */
export function showPhone(phoneE164, country) {
  const number = parseInternational(phoneE164);
  if (!number?.isValid()) return phoneE164;
  return number.country === country ? number.formatNational() : number.formatInternational();
}

const AMOUNT = /^[1-9]\d{0,2}([.,]\d{3})+$/;

/** The numbers written in a text, each as `{phoneE164, start, end}`. */
export function phonesIn(text, country) {
  // Most messages hold none, and the search is slow.
  const digits = asciiDigits(text);
  if (!/(?:\d\D{0,2}){8}/.test(digits)) return [];
  return findPhoneNumbersInText(digits, country)
    .filter(({ startsAt, endsAt }) => !AMOUNT.test(digits.slice(startsAt, endsAt)))
    .map(({ number, startsAt, endsAt }) => ({
      phoneE164: number.number,
      start: startsAt,
      // The library takes the house number in "0901234567, 12 Lê Lợi" for an extension.
      end: number.ext ? startsAt + digits.slice(startsAt, endsAt).search(/\D+\d+#?$/) : endsAt,
    }));
}
