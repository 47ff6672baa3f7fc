import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holdsTerms, markedLine, messageTerms } from '../messageSearch.js';

const marked = (text, typed) =>
  markedLine(text, messageTerms(typed))
    .map((piece) => (piece.isMatch ? `[${piece.text}]` : piece.text))
    .join('');

test.each([
  ['Giao đến\nĐà Lạt', 'lat da', 'Giao đến [Đà] [Lạt]'],
  ['😀 Lê Lợi'.normalize('NFD'), 'lo', '😀 Lê [Lợ]i'.normalize('NFD')],
  ['มีชาอู่หลง', 'ชาอ', 'มี[ชาอู่]หลง'],
  ['Gọi 2 0912.345.678 nhé', '0912345', 'Gọi 2 [0912.345].678 nhé'],
  ['Gọi 0912345678', '0912 345 678', 'Gọi [0912345678]'],
  ['tea teapot', 'te teap', '[te]a [te][ap]ot'],
  [`${'word '.repeat(20)}kettle`, 'kettle', '…word word word word [kettle]'],
])('%j searched for %j is marked as %j', (text, typed, line) => {
  expect(marked(text, typed)).toBe(line);
});

const WRITTEN = [
  '0912345678',
  '0912.345.678',
  '091 234 5678',
  '0912 345678',
  '0912345 678',
  '0912 – 345 – 678',
  '(091) 234-5678',
  '๐๙๑๒ ๓๔๕ ๖๗๘',
];

test.each(WRITTEN)('the number %j finds itself however a message groups it', (typed) => {
  for (const number of WRITTEN)
    expect(holdsTerms(`Phường 2, ${number}`, messageTerms(typed)), number).toBe(true);
  expect(holdsTerms('0912.345.679', messageTerms(typed))).toBe(false);
});

test.each([
  ['30000', 'ship 30.000'],
  ['1.250.000đ', 'Giá 1250000đ'],
  ['1250000đ', 'Giá 1.250.000đ nha'],
  ['0912345678', 'โทร0912-345-678ค่ะ'],
  ['+84 912 345 678', '+84912345678'],
  ['40 39 38', 'size 38 39 40'],
  ['38 150.000', 'size 38, giá 150000'],
])('%j finds %j', (typed, text) => {
  expect(holdsTerms(text, messageTerms(typed))).toBe(true);
});

test('any run of words that is copied from a message finds it, and is marked', () => {
  const piece = fc.constantFrom(...'0 09 1 38 250 000 45678 . . , - ( ) + đ k ค่ะ'.split(' '));
  const words = fc.array(fc.string({ unit: piece, minLength: 1, maxLength: 6 }), { minLength: 1 });
  const property = fc.property(words, fc.nat(), fc.nat(), (all, start, more) => {
    const from = start % all.length;
    const terms = messageTerms(all.slice(from, from + 1 + (more % 9)).join(' '));
    expect(holdsTerms(all.join(' '), terms)).toBe(true);
    expect(markedLine(all.join(' '), terms).some(({ isMatch }) => isMatch)).toBe(terms.length > 0);
  });
  fc.assert(property, { seed: 22, numRuns: 3000 });
});
