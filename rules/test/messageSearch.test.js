import { expect, test } from 'vitest';
import { markedLine, messageTerms } from '../messageSearch.js';

const marked = (text, typed) =>
  markedLine(text, messageTerms(typed))
    .map((piece) => (piece.isMatch ? `[${piece.text}]` : piece.text))
    .join('');

test.each([
  ['Giao đến\nĐà Lạt', 'lat da', 'Giao đến [Đà] [Lạt]'],
  ['😀 Lê Lợi'.normalize('NFD'), 'lo', '😀 Lê [Lợ]i'.normalize('NFD')],
  ['มีชาอู่หลง', 'ชาอ', 'มี[ชาอู่]หลง'],
  ['tea teapot', 'te teap', '[te]a [te][ap]ot'],
  [`${'word '.repeat(20)}kettle`, 'kettle', '…word word word word [kettle]'],
])('%j searched for %j is marked as %j', (text, typed, line) => {
  expect(marked(text, typed)).toBe(line);
});
