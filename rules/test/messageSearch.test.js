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

const WRITTEN = ['0912345678', '0912.345.678', '091 234 5678', '(091) 234-5678', '๐๙๑๒ ๓๔๕ ๖๗๘'];

test.each(WRITTEN)('the number %j finds itself however a message groups it', (typed) => {
  for (const number of [...WRITTEN, '0912 345678'])
    expect(holdsTerms(`Phường 2, ${number}`, messageTerms(typed)), number).toBe(true);
  expect(holdsTerms('0912.345.679', messageTerms(typed))).toBe(false);
});

test.each([
  ['150.000', ['150000']],
  ['2 38', ['2', '38']],
  ['38 150000', ['38', '150000']],
])('%j is looked for as %j', (typed, terms) => {
  expect(messageTerms(typed)).toEqual(terms);
});
