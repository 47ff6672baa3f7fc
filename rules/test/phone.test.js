import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/min';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { normalisePhone } from '../phone.js';

const seeded = { seed: 7, numRuns: 2000 };

test.each([
  '090 123 4567',
  '901234567',
  '+84901234567',
  '+84 090 123 4567',
  '+84 (0) 90-123.4567',
  '(+84) 90 123 4567',
  '84901234567',
  '84 090 123 4567',
  '0084 90 123 4567',
  '0084 090 123 4567',
  '๐๙๐ ๑๒๓ ๔๕๖๗',
  '០៩០ ១២៣ ៤៥៦៧',
  '٠٩٠١٢٣٤٥٦٧',
  '＋８４　９０１２３４５６７',
  '\u202a+84\u00a090\u2011123·4567\u202c',
  '“090\u00ad123\u20604567”',
])('%s in Vietnam is +84901234567', (typed) => {
  expect(normalisePhone(typed, 'VN')).toBe('+84901234567');
});

test.each([
  ['0084 90 123 4567', 'TH', '+84901234567'],
  ['0084 90 123 4567', 'KH', '+84901234567'],
  ['0084 90 123 4567', 'US', '+84901234567'],
  ['001 84 90 123 4567', 'TH', '+84901234567'],
  ['011 84 90 123 4567', 'US', '+84901234567'],
  ['084 901 2345', 'VN', '+84849012345'],
  ['849012345', 'VN', '+84849012345'],
  ['+66 081 234 5678', 'VN', '+66812345678'],
  ['6281234567890', 'ID', '+6281234567890'],
  ['62 812 345 678', 'ID', '+62812345678'],
  ['62 21 765 4321', 'ID', '+62217654321'],
  ['0622 1234567', 'ID', '+626221234567'],
  ['622 1234567', 'ID', '+626221234567'],
  ['4915123456789', 'DE', '+4915123456789'],
  ['91234 56789', 'IN', '+919123456789'],
  ['55 99123 4567', 'BR', '+5555991234567'],
  ['06 1234 5678', 'IT', '+390612345678'],
  ['06 1234', 'IT', '+39061234'],
  ['0912345', 'VN', '+84912345'],
  ['+84 111 111', 'VN', '+84111111'],
  ['+999 1234 5678', 'VN', '+99912345678'],
])('%s in %s is %s', (typed, country, number) => {
  expect(normalisePhone(typed, country)).toBe(number);
});

test.each([
  '',
  '123',
  '091234',
  '+84 091234',
  '+84 123 45',
  '+84 9012 3456 7890 12',
  '+0901234567',
  '090 123 4567 ext 2',
  '0901234567#12',
  '090+1234567',
  '0901234567, 0912345678',
  '0000000000',
])('"%s" is not a phone number', (typed) => {
  expect(normalisePhone(typed, 'VN')).toBeNull();
});

test('every country’s mobile number reads the same at home, with or without its code', () => {
  for (const country of getCountries()) {
    const example = getExampleNumber(country, examples);
    const { number, nationalNumber } = example;
    if (number.length <= 8) continue;
    for (const typed of [number.slice(1), nationalNumber, example.formatNational()])
      expect(normalisePhone(typed, country), `${typed} in ${country}`).toBe(number);
  }
});

test('a mobile number is the same whatever its prefix, separators and script', () => {
  const digits = fc.stringMatching(/^(3[2-9]|7[06-9]|8[1-9]|9[0-46-8])\d{7}$/);
  const prefix = fc.constantFrom('', '0', '84', '+84', '+840', '0084', '(+84)');
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '.', '\u00a0', '/'), { minLength: 1 });
  const zero = fc.constantFrom(0x30, 0x660, 0xe50, 0x17e0, 0xff10);

  fc.assert(
    fc.property(digits, prefix, gaps, zero, (national, start, between, base) => {
      const typed = (start + national).replace(
        /\d/g,
        (digit, at) => String.fromCharCode(base + Number(digit)) + between[at % between.length],
      );
      expect(normalisePhone(typed, 'VN')).toBe(`+84${national}`);
    }),
    seeded,
  );
});

test('what is accepted has 8 to 15 digits and reads as itself in any country', () => {
  const typed = fc.stringMatching(/^(\+|00|0|\+840{0,3}|\+540?|\+550?|\+78?)?\d{4,17}$/);
  const country = fc.constantFrom('VN', 'TH', 'KH', 'US', 'AR', 'BR', 'IT', 'RU');

  fc.assert(
    fc.property(typed, country, country, (text, home, elsewhere) => {
      const number = normalisePhone(text, home);
      fc.pre(number !== null);
      expect(number).toMatch(/^\+\d{8,15}$/);
      expect(normalisePhone(number, elsewhere)).toBe(number);
    }),
    seeded,
  );
});
