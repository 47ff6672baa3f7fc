import Big from 'big.js';
import * as z from 'zod';
import { asciiDigits } from './text.js';

const LARGEST = '999999999999';

export const fitsLimit = (amount) => Big(amount).lte(LARGEST);

export const toCents = (amount) => Big(amount).times(100).toNumber();

const decimalsIn = (amount) => Big(amount).toFixed().split('.')[1]?.length ?? 0;

/** A number or decimal string of up to `decimals` places, as a string with at least two. */
const money = (decimals, tooPrecise) =>
  z
    .union([z.number().transform((n) => Big(n).toFixed()), z.string().trim()], 'amount_required')
    .pipe(z.string().regex(/^\d{1,40}(\.\d{1,40})?$/, { error: 'amount_invalid', abort: true }))
    .refine(fitsLimit, 'amount_too_large')
    .refine((amount) => decimalsIn(amount) <= decimals, tooPrecise)
    .transform((amount) => Big(amount).toFixed(Math.max(2, decimalsIn(amount))));

export const amount = money(2, 'amount_too_precise');

export const unitPrice = money(4, 'price_too_precise');

// Making a format takes far longer than using it, and every row of a list has an amount.
const formats = new Map();

function currencyFormat(currency, language, maximumFractionDigits) {
  const key = [currency, language, maximumFractionDigits].join();
  if (!formats.has(key)) {
    const options = { style: 'currency', currency, maximumFractionDigits };
    formats.set(key, new Intl.NumberFormat(language, options));
  }
  return formats.get(key);
}

const hasDecimals = (currency) =>
  currencyFormat(currency, 'en').resolvedOptions().maximumFractionDigits > 0;

export const showMoney = (value, currency, language) =>
  currencyFormat(currency, language, 4).format(Number(value));

/** A stored amount as the text to edit. */
export const asTyped = (value, currency) => (hasDecimals(currency) ? value : Big(value).toFixed());

// Keyboards have no ₫. A mark comes before any that is part of it.
const DONG_MARKS = ['vnđ', 'đồng', 'dong', 'đ', 'd'];

function withoutCurrency(text, currency) {
  const symbol = showMoney(0, currency, 'en').replace(/[\d\s.]/g, '');
  const written = currency === 'VND' ? DONG_MARKS : [];
  const marks = [currency, symbol, ...written].map((mark) => mark.toLowerCase());
  const mark = marks.find((each) => text.startsWith(each) || text.endsWith(each));
  return mark ? text.replace(mark, '').trim() : text;
}

const DONG_UNITS = [
  [1e3, 'k|nghìn|nghin|ngàn|ngan'],
  [1e6, 'tr|triệu|trieu|m|củ'],
  [1e9, 'tỷ|tỉ|ty'],
];

/** Takes the unit off 150k or 1,2tr. In 1tr2 it also stands for the decimal mark. */
function withDongUnit(figure) {
  for (const [unit, words] of DONG_UNITS) {
    const [, text] = new RegExp(`^([\\d.,' ]*\\d) ?(?:${words})$`).exec(figure) ?? [];
    if (text) return { text, unit };
    const split = new RegExp(`^(\\d+) ?(?:${words}) ?(\\d{1,3})( ?k)?$`).exec(figure);
    if (!split || (split[3] && unit !== 1e6)) continue;
    const [, whole, rest, inThousands] = split;
    return {
      text: `${whole}.${(inThousands ? rest.padStart(3, '0') : rest).padEnd(4, '0')}`,
      unit,
    };
  }
  return { text: figure, unit: 1 };
}

/** What `text` means if `point` is the decimal mark and `comma` or a space groups the digits. */
function readingWith(text, point, comma) {
  const groups = `[1-9]\\d{0,2}([ '${comma}])(?:\\d{3}\\2)*\\d{3}`;
  const lakhs = `[1-9]\\d?(?:,\\d{2})+,\\d{3}(?!,)`;
  const match = new RegExp(`^(\\d*|${groups}|${lakhs})(?:[${point}](\\d*))?$`).exec(text);
  if (!match || !/\d/.test(text)) return [];
  return [{ whole: match[1].replace(/\D/g, '') || '0', fraction: match[3] ?? '' }];
}

/** An amount as a person typed it: `{value}`, a plain decimal string, or `{problem}`, a code. */
export function readAmount(typed, currency) {
  const clean = asciiDigits(typed.normalize('NFKC'))
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\u066b/g, '.')
    .replace(/[\s\u066c\u2019]+/g, ' ')
    .trim();
  if (clean === '') return { problem: 'amount_required' };

  const figure = withoutCurrency(clean, currency);
  // Only for the dong: elsewhere K may stand for the kyat or the kip.
  const { text, unit } = currency === 'VND' ? withDongUnit(figure) : { text: figure, unit: 1 };
  const readings = [...readingWith(text, '.', ','), ...readingWith(text, ',', '.')];
  if (readings.length === 0) return { problem: 'amount_invalid' };

  // Where there are no cents, three digits after a mark can only have been meant as thousands.
  const mayBeDecimals = hasDecimals(currency) || unit > 1000;
  const meant = readings.filter(({ fraction }) => mayBeDecimals || fraction.length !== 3);
  const values = new Set(
    meant.map(({ whole, fraction }) => Big(`${whole}.${fraction}0`).times(unit).toFixed()),
  );
  if (values.size !== 1) return { problem: 'amount_ambiguous' };

  // There, 150.00 is more likely 150.000 with a zero missing than 150.
  const [value] = values;
  const isShortGroup = unit === 1 && meant[0].fraction !== '' && meant[0].whole.length <= 3;
  return !hasDecimals(currency) && (value.includes('.') || isShortGroup)
    ? { problem: 'amount_has_decimals' }
    : { value };
}

/** A form's field for `rule`, one of the schemas above. */
export const typedMoney = (rule, currency) =>
  z
    .string()
    .transform((typed, context) => {
      const { value, problem } = readAmount(typed, currency);
      if (problem) context.addIssue(problem);
      return value;
    })
    .pipe(rule);
