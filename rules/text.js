// The zero of each script whose digits people type: Arabic, Persian, Devanagari, Bengali, Thai,
// Lao, Burmese, Khmer and full-width.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xed0, 0x1040, 0x17e0, 0xff10];
const OTHER_DIGIT = new RegExp(
  `[${ZEROS.map((zero) => String.fromCharCode(zero, 0x2d, zero + 9)).join('')}]`,
  'g',
);

export const asciiDigits = (text) =>
  text.replace(OTHER_DIGIT, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => code >= zero && code <= zero + 9));
  });

export const codePoints = (text) => [...text].length;

/** The first `count` code points, so that an emoji is never cut in half. */
export const firstCodePoints = (text, count) =>
  text.length <= count ? text : [...text.slice(0, count * 2)].slice(0, count).join('');
