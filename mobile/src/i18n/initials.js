// Thai and Lao write these vowels before the consonant that a name starts with.
const LEADING_VOWELS = /[\u0e40-\u0e44\u0ec0-\u0ec4]/g;

/** The first letters of a name's first and last words, or with `most` 1 only of the first. */
export function initialsOf(name, most) {
  const letters = name
    .normalize('NFC')
    .replace(LEADING_VOWELS, '')
    .split(/[\s._]+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (
    most === 1 || letters.length < 2 ? (letters[0] ?? '?') : letters[0] + letters.at(-1)
  ).toUpperCase();
}
