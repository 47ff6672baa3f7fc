import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';
import { answered, latestIn, said, valueIn } from '../support/messages.js';

const LINA = { name: 'Lina T.', phone: '+84901234567' };

const addWalkIn = (agent, name, phone) =>
  agent.post('/customers', { name, phone, source: 'walk_in' });
const customersOf = async (agent) => (await agent.get('/customers')).body.items;
const customerIn = async (agent, chat) => (await agent.conversation(chat.id)).customer;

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

test('a number that passes to somebody else unannounced does not take the chat with it', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp', LINA);
  lina.chat.waId = undefined;

  const bao = await chat('whatsapp', { name: 'Bao', phone: LINA.phone });
  await answered(mai, lina, 'For Lina');
  await answered(mai, bao, 'For Bao');

  expect([lina.replies(), bao.replies()]).toEqual([['For Lina'], ['For Bao']]);
});

test('a customer who has a number keeps it when one of their chats is linked to another', async () => {
  const { mai, chat } = await openShop();
  const { body: walkIn } = await addWalkIn(mai, 'Lina Tran', LINA.phone);
  const niran = await chat('telegram', { name: 'Niran' });
  await mai.patch(`/customers/${niran.customerId}`, { phone: '+66812345678' });

  await niran.sharePhone(LINA.phone);

  expect(await mai.inbox('q=lina')).toMatchObject([{ id: niran.id, customerId: walkIn.id }]);
  expect((await mai.get(`/customers/${niran.customerId}`)).body.phoneE164).toBe('+66812345678');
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
