import { expect, test } from 'vitest';
import { confirmationFor } from '../confirmation.js';
import { dayIn } from '../days.js';
import { orderFromMessage, phonesOfMessage } from '../orderMessages.js';
import { isDoubtfulPhone, normalisePhone } from '../phone.js';

const SHOP = { country: 'VN', currency: 'VND' };
const PHONE = '+84901234567';

test.each([
  ['0901234567 12 Lê Lợi, Q1', { phoneE164: PHONE, address: '12 Lê Lợi, Q1' }],
  ['12/3 Lê Lợi, Q1. SĐT: 090.123.4567', { phoneE164: PHONE, address: '12/3 Lê Lợi, Q1' }],
  ['Đc 12 Lê Lợi (+84 90 123 4567)', { phoneE164: PHONE, address: '12 Lê Lợi' }],
  [
    '12 Lê Lợi phường 5 quận 1 0901234567',
    { phoneE164: PHONE, address: '12 Lê Lợi phường 5 quận 1' },
  ],
  ['090 123 4567 - 12 Lê Lợi', { phoneE164: PHONE, address: '12 Lê Lợi' }],
  [
    'Tên: Lan\nSđt 0901234567\nĐịa chỉ: 12 Lê Lợi\nHuế',
    { name: 'Lan', phoneE164: PHONE, address: '12 Lê Lợi, Huế' },
  ],
  ['๐๙๐๑๒๓๔๕๖๗', { phoneE164: PHONE, address: '' }],
  ['12 Lê Lợi, tầng 3', { address: '12 Lê Lợi, tầng 3' }],
])('%j gives its recipient', (text, recipient) => {
  expect(orderFromMessage({ text }, SHOP)).toEqual({ recipient });
});

test('prices and dates are not taken for phones, and a contact card’s number is', () => {
  expect(phonesOfMessage({ text: '2 hộp 350.000đ, 1.200.000, giao 12/01/2027' }, 'VN')).toEqual([]);
  const content = { cards: [{ name: 'Lan', phones: ['090 123 4567'] }] };
  expect(phonesOfMessage({ text: '', content }, 'VN')).toEqual([PHONE]);
});

test('a cart gives its items, without a price that is in another currency', () => {
  const item = (currency) => ({ name: 'tea-1', qty: 2, unitPrice: 5, currency });
  const content = { type: 'cart', items: [item('VND'), item('USD')] };
  expect(orderFromMessage({ text: '', content }, SHOP).items).toEqual([
    { name: 'tea-1', qty: 2, unitPrice: 5 },
    { name: 'tea-1', qty: 2, unitPrice: null },
  ]);
});

test('a confirmation drops its empty lines, and its last items if it would be too long', () => {
  const order = {
    number: 7,
    total: '30.00',
    items: ['{total} $&', 'Cups', 'Pots'].map((name) => ({ name, qty: 2, unitPrice: '5.00' })),
    recipient: { name: 'Telegram customer 4821', phoneE164: null, address: 'Huế' },
  };
  const words = { money: (amount) => `$${amount}`, phone: String, moreItems: (n) => `+${n}` };
  const text = 'Thanks {name}! #{number}\n{items}\nPhone: {phone}\nTo: {Address}';
  const fill = (limit) => confirmationFor(order, text, { ...words, limit });

  expect(fill(999)).toBe(
    'Thanks! #7\n2 × {total} $&: $10.00\n2 × Cups: $10.00\n2 × Pots: $10.00\nTo: Huế',
  );
  expect(fill(50)).toBe('Thanks! #7\n2 × {total} $&: $10.00\n+2\nTo: Huế');
});

test('a number with a digit missing or extra is doubted', () => {
  const isDoubted = (typed) => isDoubtfulPhone(normalisePhone(typed, 'VN'));
  expect(['090 765 432', '090 765 43210', '090 765 4321'].map(isDoubted)).toEqual([
    true,
    true,
    false,
  ]);
});

test('a day is the shop’s', () => {
  expect(dayIn('2027-01-31T17:00:00Z', 'Asia/Ho_Chi_Minh')).toBe('2027-02-01');
});
