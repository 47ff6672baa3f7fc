import { phonesIn } from './phone.js';
import { digitsOf, fold, localForms } from './search.js';

// Scripts that put no spaces between words: Thai, Lao, Burmese, Khmer, kana and Chinese.
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff';
const IS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');
const IS_WORD_PART = '(?!\\ufe0f)[\\p{L}\\p{M}\\p{N}]';
const SPACED_PART = `(?:(?![${UNSPACED}])${IS_WORD_PART})`;
const WORD = new RegExp(
  `(?:(?=[${UNSPACED}])${IS_WORD_PART})+|${SPACED_PART}+|[\\u2600-\\u27bf\\u{1f300}-\\u{1faff}]`,
  'gu',
);
const SEPARATOR = /[\s.,()\u2010-\u2015-]/gu;
// With any unit that is written onto it, as in "150.000đ".
const GROUPED_NUMBER = new RegExp(
  `(?=\\d)(?<!${SPACED_PART})\\d+(?:${SEPARATOR.source}{1,3}\\d+){1,6}${SPACED_PART}*`,
  'gu',
);
const FROM_EACH_GROUP = new RegExp(`(?=(${GROUPED_NUMBER.source}))`, 'gu');
// Fewer digits are more likely a quantity and a size than an amount.
const SHORTEST_JOINED = 5;
const SHORTEST_PHONE = 7;
const MAX_TERMS = 12;
const LEAD_IN = 24;

/** Whether this is a run of text without spaces, in which a match may start anywhere. */
export const isUnspaced = (word) => IS_UNSPACED.test(word);

/** "0912.345.678" as "0912345678". */
const joined = (written) =>
  digitsOf(written).length < SHORTEST_JOINED ? null : written.replace(SEPARATOR, '');

/** Spaces part the numbers of a query, such as three sizes, unless it begins as a phone number does. */
function joinedAsTyped(written, at, query) {
  const mayBePhone = written.startsWith('0') || query[at - 1] === '+';
  if (mayBePhone && digitsOf(written).length >= SHORTEST_PHONE) return joined(written);
  return written.replace(/\S+/g, (piece) => joined(piece) ?? piece);
}

/** From each group on, since another number may stand right before the one that is looked for. */
const numbersIn = (folded) =>
  [...folded.matchAll(FROM_EACH_GROUP)].filter(({ 1: written }) => joined(written));

/** The folded words of a text. An emoji is a word, and so is a number that is written in groups. */
export function wordsOf(text) {
  const folded = fold(text);
  const numbers = numbersIn(folded).map(({ 1: written }) => joined(written));
  return [...(folded.match(WORD) ?? []), ...numbers];
}

/** The words that a message must all hold. In a query, Khmer's zero-width space parts words. */
export function messageTerms(typed) {
  const folded = fold(typed.replaceAll('\u200b', ' '));
  const words = folded.replace(GROUPED_NUMBER, joinedAsTyped).match(WORD);
  return [...new Set(words)].slice(0, MAX_TERMS);
}

/** The lists of terms of which a message must hold one. A phone number gives one for each of its forms. */
export function messageReadings(typed, country) {
  const terms = messageTerms(typed);
  const [phone] = phonesIn(typed, country);
  if (!phone) return terms.length > 0 ? [terms] : [];
  const { phoneE164, start, end } = phone;
  const words = messageTerms(`${typed.slice(0, start)} ${typed.slice(end)}`);
  const forms = [phoneE164.slice(1), ...localForms(phoneE164, country)];
  return [terms, ...forms.filter((form) => !terms.includes(form)).map((form) => [...words, form])];
}

/** What a message can be found by: its words or caption, and its files' names. */
export const searchedText = (text, attachments) =>
  [text, ...(attachments ?? []).map(({ name }) => name)].filter(Boolean).join('\n');

function placeIn(word, term) {
  if (isUnspaced(term)) return word.indexOf(term);
  return word.startsWith(term) ? 0 : -1;
}

export function holdsTerms(text, terms) {
  const words = wordsOf(text);
  return terms.every((term) => words.some((word) => placeIn(word, term) >= 0));
}

/** The `[start, end]` of each match in the text as it was written, in order. */
function matchesIn(text, terms) {
  const origins = [];
  let folded = '';
  for (const { 0: letter, index } of text.matchAll(/[^][\u0300-\u036f]*/gu)) {
    folded += fold(letter);
    while (origins.length < folded.length) origins.push(index);
  }
  origins.push(text.length);

  const matches = [...folded.matchAll(WORD)].flatMap(({ 0: word, index }) =>
    terms.flatMap((term) => {
      const at = placeIn(word, term);
      return at < 0 ? [] : [[origins[index + at], origins[index + at + term.length]]];
    }),
  );
  for (const { 1: written, index } of numbersIn(folded)) {
    const kept = [...written.replace(SEPARATOR, ' ').matchAll(/\S/g)];
    for (const term of terms.filter((one) => joined(written).startsWith(one)))
      matches.push([origins[index], origins[index + kept[term.length - 1].index + 1]]);
  }
  return matches.sort(([a], [b]) => a - b);
}

/** The text from just before its first match, on one line, as `{text, isMatch}` pieces. */
export function markedLine(written, terms) {
  const text = written.replace(/\s+/g, ' ');
  const matches = matchesIn(text, terms);
  const first = matches[0]?.[0] ?? 0;
  const pieces = [];
  let at = 0;
  if (first > LEAD_IN) {
    const space = text.indexOf(' ', first - LEAD_IN);
    at = space >= 0 && space < first ? space + 1 : first - LEAD_IN;
    // Never between a letter and its marks, or the halves of an emoji.
    while (at < first && /[\p{M}\udc00-\udfff]/u.test(text[at])) at += 1;
    pieces.push({ text: '…', isMatch: false });
  }
  for (const [start, end] of matches) {
    const from = Math.max(at, start);
    const to = end + /^\p{M}*/u.exec(text.slice(end))[0].length;
    if (to <= from) continue;
    pieces.push({ text: text.slice(at, from), isMatch: false });
    pieces.push({ text: text.slice(from, to), isMatch: true });
    at = to;
  }
  pieces.push({ text: text.slice(at), isMatch: false });
  return pieces.filter((piece) => piece.text);
}
