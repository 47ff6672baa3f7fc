import { getCountryCallingCode } from 'libphonenumber-js/min';
import { localDigits, normalisePhone } from './phone.js';
import { asciiDigits } from './text.js';

const PHONE_LIKE = /^[\d\s+\-.()/]*\d[\d\s+\-.()/]*$/;

/** From this many letters, a term may also be several words of a name run together. */
export const SHORTEST_RUN_TOGETHER = 4;

export const digitsOf = (text) => text.replace(/\D/g, '');

/**
 * Drops case and Latin accents. Thai and Khmer marks change the word, so they stay. Some keyboards
 * type Icelandic Ð for Đ, which looks the same.
 */
export const fold = (text) =>
  asciiDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u200b]/g, '')
    .replace(/[đð]/g, 'd')
    .normalize('NFC');

/** How people in `country` write a number without its code. A foreign one has no such form. */
export function localForms(phoneE164, country) {
  if (!country) return [localDigits(phoneE164)];
  const code = `+${getCountryCallingCode(country)}`;
  if (!phoneE164.startsWith(code)) return [];
  const [usual, national] = [localDigits(phoneE164), phoneE164.slice(code.length)];
  // The library gives a number that it doubts no trunk zero, though it may have been typed with one.
  return usual === national ? [`0${national}`] : [usual];
}

/** Everything a customer can be found by, as one string to look for search terms in. */
export function searchableText({ name, phoneE164 }, country) {
  const words = fold(name).split(/\s+/);
  const numbers = phoneE164 ? [phoneE164.slice(1), ...localForms(phoneE164, country)] : [];
  return [...new Set([...words, digitsOf(fold(name)), ...numbers])].filter(Boolean).join(' ');
}

/** The digits as typed where a stored number would hold them, as it does the part of one. */
function numberTerm(typed, phoneE164, country) {
  const digits = digitsOf(asciiDigits(typed.normalize('NFKC')));
  if (phoneE164) {
    const forms = [phoneE164.slice(1), ...localForms(phoneE164, country)];
    return forms.some((form) => form.includes(digits)) ? digits : forms[0];
  }
  const code = country && /^\W*(\+|00)/.test(typed) && getCountryCallingCode(country);
  const withoutExit = digits.replace(/^00(?=[1-9]\d{5})/, '');
  return code ? withoutExit.replace(new RegExp(`^${code}0`), code) : withoutExit;
}

/** The pieces that must all be found. A phone number is one piece, however it was written. */
export function searchTerms(query, country) {
  const folded = fold(query).trim();
  const phoneE164 = normalisePhone(query, country);
  if (phoneE164 || PHONE_LIKE.test(folded)) return [numberTerm(query, phoneE164, country)];
  return [...new Set(folded.split(/\s+/))].filter(Boolean);
}

/** "myduyen" is in "Mỹ Duyên". It must start as a word does, or "hanh" would be in "Phan Hùng". */
export function holdsTerm(text, term) {
  if (text.includes(term)) return true;
  const [a, b, c, ...rest] = term;
  if (3 + rest.length < SHORTEST_RUN_TOGETHER || !text.replaceAll(' ', '').includes(term))
    return false;
  return [` ${a}${b}${c}`, ` ${a} ${b}${c}`, ` ${a}${b} ${c}`].some((start) =>
    ` ${text}`.includes(start),
  );
}

export function matchesSearch(customer, terms, country) {
  const people = [customer, ...(customer.aliases ?? [])];
  const text = people.map((person) => searchableText(person, country)).join(' ');
  return terms.every((term) => holdsTerm(text, term));
}
