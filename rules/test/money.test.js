import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromCents } from '../cents.js';
import { asTyped, readAmount, showMoney } from '../money.js';
import { orderForm, pointsFor, totalOf, typedTotal } from '../orders.js';

test.each([
  ['150.50', 'USD', '150.5'],
  ['150,50', 'USD', '150.5'],
  ['1,234.50', 'USD', '1234.5'],
  ['1.234,50', 'USD', '1234.5'],
  ['1 234,50', 'USD', '1234.5'],
  ['1’234.50', 'CHF', '1234.5'],
  ['1,234,567', 'USD', '1234567'],
  ['12,34,567.5', 'INR', '1234567.5'],
  [' $150.50 ', 'USD', '150.5'],
  ['150 usd', 'USD', '150'],
  ['.5', 'USD', '0.5'],
  ['150.', 'USD', '150'],
  ['0.125', 'USD', '0.125'],
  ['1.2340', 'USD', '1.234'],
  ['๑๕๐.๕๐', 'THB', '150.5'],
  ['١٬٢٣٤٫٥', 'USD', '1234.5'],
  ['150.000', 'VND', '150000'],
  ['150,000', 'VND', '150000'],
  ['1.500.000đ', 'VND', '1500000'],
  ['150.000 VNĐ', 'VND', '150000'],
  ['150.000 đồng', 'VND', '150000'],
  ['150000d', 'VND', '150000'],
  ['150k', 'VND', '150000'],
  ['12,5 K', 'VND', '12500'],
  ['1.200k', 'VND', '1200000'],
  ['1tr2', 'VND', '1200000'],
  ['1tr250', 'VND', '1250000'],
  ['1tr50k', 'VND', '1050000'],
  ['1,2 triệu', 'VND', '1200000'],
  ['2 TR', 'VND', '2000000'],
  ['1k5', 'VND', '1500'],
  ['150 ngàn', 'VND', '150000'],
  ['150000.00', 'VND', '150000'],
  ['150.000 ₫', 'VND', '150000'],
])('%s in %s is %s', (typed, currency, value) => {
  expect(readAmount(typed, currency)).toEqual({ value });
});

test.each([
  [' ', 'USD', 'amount_required'],
  ['1,234', 'USD', 'amount_ambiguous'],
  ['150.000', 'USD', 'amount_ambiguous'],
  ['1500.000', 'VND', 'amount_ambiguous'],
  ['-5', 'USD', 'amount_invalid'],
  ['150k', 'MMK', 'amount_invalid'],
  ['150.00', 'VND', 'amount_has_decimals'],
  ['1.5', 'VND', 'amount_has_decimals'],
  ['1.234,50', 'VND', 'amount_has_decimals'],
  ['1.250tr', 'VND', 'amount_ambiguous'],
  ['1tr2', 'USD', 'amount_invalid'],
  ['k', 'VND', 'amount_invalid'],
  ['€5', 'USD', 'amount_invalid'],
  ['1e3', 'USD', 'amount_invalid'],
  ['1.2.3', 'USD', 'amount_invalid'],
  ['15 50', 'USD', 'amount_invalid'],
  ['1,23,456,78', 'USD', 'amount_invalid'],
  ['.', 'USD', 'amount_invalid'],
])('"%s" in %s gets %s', (typed, currency, problem) => {
  expect(readAmount(typed, currency)).toEqual({ problem });
});

test('an amount reads back as itself however a locale writes it', () => {
  const cents = fc.bigInt(0n, 99_999_999_999_900n).map(Number);
  const locale = fc.constantFrom('en', 'vi', 'fr', 'de-CH', 'en-IN', 'th-u-nu-thai', 'ar-EG');

  fc.assert(
    fc.property(cents, locale, fc.boolean(), fc.boolean(), (count, tag, useGrouping, isDong) => {
      const [currency, decimals] = isDong ? ['VND', 0] : ['USD', 2];
      const stored = fromCents(isDong ? count - (count % 100) : count);
      const written = new Intl.NumberFormat(tag, { useGrouping, minimumFractionDigits: decimals });
      for (const typed of [written.format(stored), asTyped(stored, currency)])
        expect(Number(readAmount(typed, currency).value)).toBe(Number(stored));
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test.each(['150.000', '150,000'])(
  '2 at %s in a VND shop is 300.000 ₫ and 300,000 points',
  (unitPrice) => {
    const { items } = orderForm('VND').parse({ items: [{ name: 'Trà', qty: '2', unitPrice }] });
    expect(showMoney(totalOf(items), 'VND', 'vi')).toBe('300.000\u00a0₫');
    expect(pointsFor(totalOf(items))).toBe(300_000);
  },
);

test('a form names each wrong field, and its total counts the lines that can be read', () => {
  const items = [
    { name: 'Tea', qty: '๒', unitPrice: '150,50' },
    { name: ' ', qty: '1.5', unitPrice: '1,234' },
  ];
  const { issues } = orderForm('USD').safeParse({ items }).error;

  expect(issues.map(({ path, message }) => `${path.join('.')} ${message}`)).toEqual([
    'items.1.name item_name_required',
    'items.1.qty qty_invalid',
    'items.1.unitPrice amount_ambiguous',
  ]);
  expect(typedTotal(items, 'USD')).toEqual({ total: '301.00', leftOut: [2] });
});
