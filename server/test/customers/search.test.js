import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalisePhone } from '../../../rules/phone.js';
import { matchesSearch, searchTerms } from '../../../rules/search.js';
import { openShop } from '../support/index.js';

test('customers and their chats are found by what people really type', async () => {
  const shop = await openShop();
  const people = {
    'Trần Mỹ Duyên': '+84912345678',
    'Ðoàn Ý Nhi': '+84905550001',
    'Phan Hùng': '+84905550002',
    Bopha: '+85512345678',
  };
  for (const [name, phone] of Object.entries(people)) await shop.chat('whatsapp', { name, phone });

  for (const [typed, names] of [
    ['myduyen', ['Trần Mỹ Duyên']],
    ['tranmyd', ['Trần Mỹ Duyên']],
    ['(+84) 0912 345 678', ['Trần Mỹ Duyên']],
    ['+84 0912', ['Trần Mỹ Duyên']],
    ['\u202a0912–345–678\u202c', ['Trần Mỹ Duyên']],
    ['doan', ['Ðoàn Ý Nhi']],
    ['ynhi', ['Ðoàn Ý Nhi']],
    ['hanh', []],
    ['0123', []],
    ['+855 012 345 678', ['Bopha']],
    ['00855 123', ['Bopha']],
  ]) {
    const found = async (path) =>
      (await shop.mai.get(`${path}?q=${encodeURIComponent(typed)}`)).body.items;
    const chats = await found('/conversations');
    expect(
      (await found('/customers')).map(({ name }) => name),
      typed,
    ).toEqual(names);
    expect(
      chats.map(({ customer }) => customer.name),
      typed,
    ).toEqual(names);
  }
});

test('whatever is accepted as a number finds the customer who was added with it', () => {
  const typed = fc
    .tuple(
      fc.constantFrom(
        '',
        '0',
        '+84 ',
        '(+84) 0',
        '84',
        '0084',
        '+855 0',
        '001 66',
        '011 44',
        '＋６６',
        '1',
      ),
      fc.stringMatching(/^[1-9]\d{2}[ ._–]?\d{4,8}$/),
    )
    .map((parts) => parts.join(''));

  fc.assert(
    fc.property(typed, fc.constantFrom('VN', 'KH', 'TH', 'US', 'BR', 'ID'), (text, country) => {
      const phoneE164 = normalisePhone(text, country);
      fc.pre(phoneE164 !== null);
      const terms = searchTerms(text, country);
      expect(matchesSearch({ name: 'Lina', phoneE164 }, terms, country)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
