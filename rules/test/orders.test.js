import { expect, test } from 'vitest';
import { confirmationFor, usualConfirmation } from '../confirmation.js';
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
  ...[
    'Nguyễn Thị Lan\n0901234567\n12 Lê Lợi, Huế',
    'Nguyễn Thị Lan, 0901234567, 12 Lê Lợi, Huế',
    'Nguyễn Thị Lan - sđt 0901234567 - đc 12 Lê Lợi, Huế',
    'Nguyễn Thị Lan\n12 Lê Lợi, Huế\n0901234567',
    '12 Lê Lợi, Huế\n0901234567\nNguyễn Thị Lan',
    'Tên: Nguyễn Thị Lan Địa chỉ: 12 Lê Lợi, Huế SĐT: 0901234567',
    'Tên: Nguyễn Thị Lan - Đc: 12 Lê Lợi, Huế - Sđt: 0901234567',
    'Tên người nhận: Nguyễn Thị Lan\nSĐT người nhận: 0901234567\nĐịa chỉ nhận: 12 Lê Lợi, Huế',
    '- Tên: Nguyễn Thị Lan\n- SĐT: 0901234567\n- Địa chỉ người nhận: 12 Lê Lợi, Huế',
    'ten: Nguyễn Thị Lan\nsdt: 0901234567\ndc: 12 Lê Lợi, Huế',
    'Tên Nguyễn Thị Lan\nSđt 0901234567\nĐc 12 Lê Lợi, Huế',
    'Nguyễn Thị Lan, 12 Lê Lợi, Huế, 0901234567',
    '0901234567\nNguyễn Thị Lan\n12 Lê Lợi, Huế',
    'Nguyễn Thị Lan\n0901234567\nĐịa chỉ: 12 Lê Lợi, Huế',
    'SĐT: 0901234567, tên: Nguyễn Thị Lan, địa chỉ: 12 Lê Lợi, Huế',
  ].map((text) => [text, { name: 'Nguyễn Thị Lan', phoneE164: PHONE, address: '12 Lê Lợi, Huế' }]),
  [
    'chị Hương 0901234567\nSố 5 ngõ 20',
    { name: 'chị Hương', phoneE164: PHONE, address: 'Số 5 ngõ 20' },
  ],
  ['Trần Nam', { name: 'Trần Nam', address: '' }],
  ['', { address: '' }],
  ['Tên Lửa, lô B+', { address: 'Tên Lửa, lô B+' }],
  ...[
    ['Ok Shop', '12 Lê Lợi'],
    ['12 Lê Lợi, phường 5', 'Hồ Chí Minh'],
    ['12 Lê Lợi', 'Hoàng Mai'],
    ['Chợ Bến Thành', 'Quận 1'],
    ['Trường Lê Lợi', '12 Lê Lợi'],
  ].map(([before, after]) => [
    `${before}\n0901234567\n${after}`,
    { phoneE164: PHONE, address: `${before}, ${after}` },
  ]),
  ['12 Lê Lợi\nhong vo\nHuế', { name: 'hong vo', address: '12 Lê Lợi, Huế' }],
  ['12 Lê Lợi\n0901234567\nHà Nội', { phoneE164: PHONE, address: '12 Lê Lợi, Hà Nội' }],
  ['Trần Hưng Đạo\nQuận 1\n0901234567', { phoneE164: PHONE, address: 'Trần Hưng Đạo, Quận 1' }],
  ['Sunrise City\n23 Lê Lợi', { address: 'Sunrise City, 23 Lê Lợi' }],
  ['Chợ Bến Thành 0901234567', { phoneE164: PHONE, address: 'Chợ Bến Thành' }],
  ['giao cho em 0901234567 12 Lê Lợi', { phoneE164: PHONE, address: 'giao cho em, 12 Lê Lợi' }],
  ['๐๙๐๑๒๓๔๕๖๗', { phoneE164: PHONE, address: '' }],
  ['12 Lê Lợi, tầng 3', { address: '12 Lê Lợi, tầng 3' }],
])('%j gives its recipient', (text, recipient) => {
  expect(orderFromMessage({ text }, SHOP, 'Hồng Võ')).toEqual({ recipient });
});

test('what is plainly no part of the recipient becomes the note', () => {
  const text =
    'Cho em 2 hộp trà\nTên: Lan\nSđt: 0901234567 / 0912345678\nĐịa chỉ: 12 Lê Lợi\nGhi chú: giao sau 5h, gọi trước';
  expect(orderFromMessage({ text }, SHOP)).toEqual({
    recipient: { name: 'Lan', phoneE164: PHONE, address: '12 Lê Lợi' },
    deliveryNote: 'Cho em 2 hộp trà\ngiao sau 5h, gọi trước\n0912345678',
  });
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
  const text = 'Thanks {name}! #{number}\n{items}\nPhone: {phone}\nTo: {Address}';
  const fill = (limit) => confirmationFor(order, text, { country: 'VN', currency: 'USD' }, limit);

  expect(fill(999)).toBe(
    'Thanks! #7\n2 × {total} $&: $10.00\n2 × Cups: $10.00\n2 × Pots: $10.00\nTo: Huế',
  );
  expect(fill(60)).toBe('Thanks! #7\n2 × {total} $&: $10.00\nand 2 more items\nTo: Huế');
});

test('the usual confirmation is in the language of the shop’s country', () => {
  expect(usualConfirmation({ country: 'VN' })).toMatch(/^Cảm ơn {name}!/);
  expect(usualConfirmation({ country: 'KH' })).toMatch(/^Thank you {name}!/);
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
