import { localDigits } from './phone.js';
import { asciiDigits } from './text.js';

const PHONE_LIKE = /^[\d\s+\-.()/]*\d[\d\s+\-.()/]*$/;
const digitsOf = (text) => text.replace(/\D/g, '');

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

/** Everything a customer can be found by, as one string to look for search terms in. */
export function searchableText({ name, phoneE164 }) {
  const words = fold(name).split(/\s+/);
  const numbers = phoneE164 ? [phoneE164.slice(1), localDigits(phoneE164)] : [];
  return [...new Set([...words, digitsOf(fold(name)), ...numbers])].filter(Boolean).join(' ');
}

/** The pieces that must all be found. A phone number is one piece, however it was spaced. */
export function searchTerms(query) {
  const folded = fold(query).trim();
  if (PHONE_LIKE.test(folded)) return [digitsOf(folded).replace(/^00(?=[1-9]\d{5})/, '')];
  return [...new Set(folded.split(/\s+/))].filter(Boolean);
}

export function matchesSearch(customer, terms) {
  const text = [customer, ...(customer.aliases ?? [])].map(searchableText).join(' ');
  return terms.every((term) => text.includes(term));
}
