import { expect, test } from 'vitest';
import { openShop, until } from '../support/index.js';
import { answered, gate, hurrying, latestIn, said, valueIn } from '../support/messages.js';

const LINA = { name: 'Lina T.', phone: '+84901234567' };

const addWalkIn = (agent, name, phone) =>
  agent.post('/customers', { name, phone, source: 'walk_in' });
const customersOf = async (agent) => (await agent.get('/customers')).body.items;
const customerIn = async (agent, chat) => (await agent.conversation(chat.id)).customer;

async function noLookupsLeft({ server, passTime }) {
  // A lookup that is under way is due again once its lease would have ended.
  await until(async () => {
    passTime(11_000);
    return (await server.context.store.installation().lookups.due([], 1)).length === 0;
  });
}

test('a walk-in, added twice and then writing on WhatsApp, is one customer with the chat linked', async () => {
  const { mai, dara, chat } = await openShop();
  const { body: walkIn } = await addWalkIn(mai, 'Lina Tran', '090 123 4567');
  await addWalkIn(dara, 'L. Tran', '+84 090 123 4567');

  const lina = await chat('whatsapp', LINA);

  expect(lina.customerId).toBe(walkIn.id);
  expect(await customersOf(mai)).toMatchObject([
    { name: 'Lina Tran', phoneE164: '+84901234567', source: 'walk_in' },
  ]);
});

test('two customers without a phone are two, and each is listed, found, answered and can order', async () => {
  const { mai, chat } = await openShop();
  const chats = {
    Sokha: await chat('whatsapp', { name: 'Sokha' }),
    Niran: await chat('telegram', { name: 'Niran' }),
  };

  expect(await customersOf(mai)).toMatchObject([{ phoneE164: null }, { phoneE164: null }]);
  for (const [name, person] of Object.entries(chats)) {
    expect((await mai.get(`/customers?q=${name}`)).body.items).toHaveLength(1);
    expect((await answered(mai, person, 'Welcome')).state).toBe('sent');
    const order = { customerId: person.customerId, items: [{ name: 'Tea', qty: 1, unitPrice: 5 }] };
    expect((await mai.post('/orders', order)).status).toBe(201);
  }
});

test.each([
  ['+5511987654321', '+551187654321'],
  ['+525512345678', '+5215512345678'],
  ['+541123456789', '+5491123456789'],
])(
  '%s is the same customer as WhatsApp’s %s, whichever comes first',
  async (typed, fromWhatsApp) => {
    const shop = await openShop();
    const { body: walkIn } = await addWalkIn(shop.mai, 'Ana', typed);
    const ana = await shop.chat('whatsapp', { name: 'A.', phone: fromWhatsApp });
    expect(ana.customerId).toBe(walkIn.id);
    await answered(shop.mai, ana, 'Olá');
    expect(ana.replies()).toEqual(['Olá']);

    const other = await shop.addShop('jasmine');
    const { customerId } = await other.chat('whatsapp', { name: 'A.', phone: fromWhatsApp });
    expect((await addWalkIn(other.mai, 'Ana', typed)).body).toMatchObject({
      id: customerId,
      existing: true,
    });
  },
);

test('a WhatsApp sender stays one chat while the number appears, disappears and comes alone', async () => {
  const { mai, chat } = await openShop();
  const { body: walkIn } = await addWalkIn(mai, 'Lina Tran', LINA.phone);
  const lina = await chat('whatsapp', { name: 'L.' });

  for (const waId of ['84901234567', undefined]) {
    lina.chat.waId = waId;
    await lina.write('Again');
  }
  const byNumberOnly = lina.compose('Old shape');
  Object.assign(valueIn(byNumberOnly), { contacts: [] });
  Object.assign(valueIn(byNumberOnly).messages[0], {
    from: '84901234567',
    from_user_id: undefined,
  });
  await lina.post(byNumberOnly);

  expect(await mai.inbox()).toMatchObject([{ id: lina.id, customerId: walkIn.id, unreadCount: 4 }]);
  expect(await customersOf(mai)).toMatchObject([{ name: 'Lina Tran' }]);
});

test('a new number keeps the chat and the replies, and whoever gets the old one is somebody else', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp', LINA);
  const late = lina.compose('Sent before the change');

  await lina.changeNumber('+84907654321');
  await lina.post(late);
  await lina.write('New number');
  const stranger = await chat('whatsapp', { name: 'Bao', phone: LINA.phone });

  expect(await customerIn(mai, lina)).toMatchObject({
    id: lina.customerId,
    phoneE164: '+84907654321',
  });
  expect(await said(mai, lina)).toHaveLength(3);
  expect(stranger.customerId).not.toBe(lina.customerId);
  await answered(mai, lina, 'Noted');
  expect([lina.replies(), stranger.replies()]).toEqual([['Noted'], []]);
});

test.each(['telegram', 'whatsapp'])(
  'asked on %s, the number that a customer shares as their own links the chat',
  async (kind) => {
    const { mai, chat } = await openShop();
    const { body: walkIn } = await addWalkIn(mai, 'Lina Tran', LINA.phone);
    const lina = await chat(kind, { name: 'L.' });

    const request = await answered(mai, lina, 'Your number, please?', { askPhone: true });
    expect(request).toMatchObject({ state: 'sent', content: { type: 'phoneRequest' } });
    expect(lina.latest().asksPhone).toBe(true);

    await lina.write(LINA.phone);
    await lina.write({ contact: { name: 'A friend', phone: LINA.phone } });
    expect(await customersOf(mai)).toHaveLength(2);

    await lina.sharePhone(LINA.phone);
    expect(await customersOf(mai)).toMatchObject([{ name: 'Lina Tran', source: 'walk_in' }]);
    expect((await customerIn(mai, lina)).id).toBe(walkIn.id);
  },
);

test('a shared number that nobody has fills the empty field, and never replaces a typed one', async () => {
  const { mai, chat } = await openShop();
  const niran = await chat('telegram', { name: 'Niran' });

  await niran.sharePhone('+66812345678');
  expect((await customerIn(mai, niran)).phoneE164).toBe('+66812345678');

  await mai.patch(`/customers/${niran.customerId}`, { phone: '090 123 4567' });
  await niran.sharePhone('+66812345678');
  expect((await customerIn(mai, niran)).phoneE164).toBe('+84901234567');
});

test('Messenger can be asked for a number, which is shown and links nothing; TikTok cannot', async () => {
  const { mai, chat } = await openShop();
  const [bopha, linh] = [await chat('messenger'), await chat('tiktok')];

  await answered(mai, bopha, '', { askPhone: true });
  expect(bopha.latest()).toMatchObject({
    asksPhone: true,
    text: 'Could you share your phone number?',
  });
  await bopha.sharePhone(LINA.phone);

  expect((await latestIn(mai, bopha)).content.cards).toMatchObject([{ phones: [LINA.phone] }]);
  expect((await customerIn(mai, bopha)).phoneE164).toBeNull();
  expect((await mai.reply(linh.id, 'Hi', { askPhone: true })).body.code).toBe(
    'phone_request_refused',
  );
});

test('a profile with only a name gives that name, and a failed lookup keeps the placeholder', async () => {
  const shop = await openShop();
  const bopha = shop.customer('messenger', { profile: { name: 'Bopha' } });
  const unknown = shop.customer('messenger', {});
  unknown.chat.id = '27110022334454821';
  unknown.next('profile', { answer: 'refusal' });

  await bopha.write('Hello');
  await unknown.write('Hi');
  await noLookupsLeft(shop);

  expect(await shop.mai.inbox()).toMatchObject([
    { customer: { name: 'Messenger customer 4821' }, lastMessagePreview: 'Hi' },
    { customer: { name: 'Bopha' }, lastMessagePreview: 'Hello' },
  ]);
});

test("TikTok's username gives way to the display name, also after a failed try", async () => {
  const shop = await openShop();
  const linh = shop.customer('tiktok', { name: 'Linh Đỗ', username: 'tea.with.linh' });
  const retry = gate();
  linh.next('profile', { answer: 'crash' });
  linh.next('profile', { before: retry.wait });
  const name = async () => (await shop.mai.inbox())[0].customer.name;

  await linh.write('Hello');
  expect(await name()).toBe('tea.with.linh');
  retry.open();

  expect(await hurrying(shop, async () => (await name()) === 'Linh Đỗ')).toBe(true);
});

test("a name that arrives after an agent's edit leaves the edit", async () => {
  const shop = await openShop();
  const bopha = shop.customer('messenger', { name: 'Bopha Keo' });
  const lookup = gate();
  bopha.next('profile', { before: lookup.wait });
  await bopha.write('Hello');
  const [row] = await shop.mai.inbox();

  await shop.mai.patch(`/customers/${row.customerId}`, { name: 'Bopha (wholesale)' });
  lookup.open();
  await noLookupsLeft(shop);

  expect((await customerIn(shop.mai, row)).name).toBe('Bopha (wholesale)');
});

test('a long name is shortened between letters, and an invisible one waits for a real one', async () => {
  const { mai, chat } = await openShop();
  const long = await chat('telegram', { name: `${'a'.repeat(78)}👩‍👩‍👧` });
  const blank = await chat('telegram', { name: '\u3164\u200b' });

  expect((await customerIn(mai, long)).name).toBe('a'.repeat(78));
  expect((await customerIn(mai, blank)).name).toBe(`Telegram customer ${blank.chat.id.slice(-4)}`);

  blank.chat.name = 'Niran';
  await blank.write('It is me');
  expect((await customerIn(mai, blank)).name).toBe('Niran');
});
