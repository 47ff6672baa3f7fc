import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';
import { addWalkIn, boardOf, listOf, postOrder } from '../support/records.js';

const DAY = 86_400_000;
const numbersAt = async (agent, query) =>
  (await listOf(agent, `/orders?${query}`)).map(({ number }) => number);

async function shopWithLina() {
  const shop = await openShop({ env: { ACCESS_TOKEN_SECONDS: '864000' } });
  return { ...shop, shop, lina: await addWalkIn(shop.mai, { address: '12 Lê Lợi, Huế' }) };
}

test('orders saved at once are numbered from 1 without gaps, in each organization', async () => {
  const { shop, mai, dara, lina } = await shopWithLina();
  await Promise.all([
    ...[mai, dara, mai, dara].map((agent) => postOrder(agent, lina.id)),
    postOrder(mai, lina.id, { recipient: { phone: '12' } }),
  ]);
  expect(await numbersAt(mai, '')).toEqual([4, 3, 2, 1]);

  const other = (await shop.addShop('orchid')).mai;
  expect((await postOrder(other, (await addWalkIn(other)).id)).body.number).toBe(1);
});

test('an order keeps its own recipient, which can be corrected until it is dispatched', async () => {
  const { mai, dara, lina } = await shopWithLina();
  const { id, recipient } = (await postOrder(mai, lina.id, { recipient: { name: 'Bà Tư' } })).body;
  expect(recipient).toEqual({
    name: 'Bà Tư',
    phoneE164: '+84901234567',
    address: '12 Lê Lợi, Huế',
  });
  await mai.patch(`/customers/${lina.id}`, { address: 'Elsewhere' });

  const correct = (body) => dara.patch(`/orders/${id}`, body);
  expect((await correct({ recipient: { phone: '091 234 5678' }, total: '1' })).body).toMatchObject({
    recipient: { ...recipient, phoneE164: '+84912345678' },
    total: '301.00',
  });
  expect((await mai.get(`/customers/${lina.id}/last-recipient`)).body.recipient.name).toBe('Bà Tư');

  const mark = async (dispatched) =>
    (await dara.post('/orders/dispatch', { ids: [id], dispatched })).body.items[0];
  const marked = await mark(true);
  expect(marked).toMatchObject({ status: 'active', dispatchedAt: expect.any(String) });
  expect(await mark(true)).toEqual(marked);
  expect((await correct({ deliveryNote: 'Gate' })).body.code).toBe('order_dispatched');
  expect(await boardOf(mai)).toEqual(['1 Mai 301']);

  await mark(false);
  expect((await correct({ deliveryNote: 'Gate' })).body.deliveryNote).toBe('Gate');
  await mai.post(`/orders/${id}/cancel`);
  expect((await mark(true)).dispatchedAt).toBeNull();
});

test('of two agents who save the same order at once, the second is asked', async () => {
  const { shop, mai, dara, lina } = await shopWithLina();
  const save = (agent, more) => postOrder(agent, lina.id, { refuseRepeat: true, ...more });

  const answers = await Promise.all([mai, dara].map((agent) => save(agent, { clientId: 'k' })));
  const winner = answers[0].status === 201 ? mai : dara;
  expect(answers.find(({ status }) => status === 409).body).toMatchObject({
    code: 'order_repeated',
    number: 1,
    createdBy: winner.id,
  });
  expect((await save(winner, { clientId: 'k' })).status).toBe(200);
  expect((await save(mai, { qty: 1 })).status).toBe(201);
  shop.passTime(DAY + 1000);
  expect((await save(mai)).status).toBe(201);
});

test('an order and its cancellation show in the chat, and the customer is sent nothing', async () => {
  const { shop, mai } = await shopWithLina();
  const chat = await shop.chat('telegram');
  const { id } = (await postOrder(mai, chat.customerId, { conversationId: chat.id })).body;
  await mai.post(`/orders/${id}/cancel`);

  const card = { orderId: id, number: 1, total: '301.00', itemCount: 1 };
  expect((await mai.messages(chat.id)).slice(1)).toMatchObject([
    { kind: 'activity', sentBy: mai.id, content: { type: 'order', ...card } },
    { kind: 'activity', content: { type: 'orderCancelled', ...card } },
  ]);
  expect((await mai.get(`/conversations/${chat.id}`)).body).toMatchObject({
    lastMessagePreview: 'Hello',
    unreadCount: 1,
    assigneeId: null,
  });
});

test('what was sold is offered, most sold first, at its last price that was not cancelled', async () => {
  const { mai, lina } = await shopWithLina();
  const sell = async (...lines) => {
    const items = lines.map(([name, unitPrice]) => ({ name, qty: 1, unitPrice }));
    return (await postOrder(mai, lina.id, { items })).body.id;
  };
  await sell(['trà  sen', 5], ['Trà sen', 5]);
  await sell(['Trà sen', 6]);
  await sell(['Ấm đất', 20]);
  await mai.post(`/orders/${await sell(['Trà sen', 600], ['Typo', 1])}/cancel`);

  const pot = { name: 'Ấm đất', unitPrice: '20.00' };
  expect(await listOf(mai, '/orders/items')).toEqual([{ name: 'Trà sen', unitPrice: '6.00' }, pot]);
  expect(await listOf(mai, '/orders/items?q=dat am')).toEqual([pot]);
});

test('orders are found by number, name, phone, day and mark, with their count and total', async () => {
  const { shop, mai, lina } = await shopWithLina();
  // 23:30 in the shop, whose next day starts while the day in UTC goes on.
  const lateEvening = (Math.floor(shop.now() / DAY) + 1) * DAY + 16.5 * 3_600_000;
  const [day, next] = [0, DAY].map((ms) => new Date(lateEvening + ms).toISOString().slice(0, 10));
  shop.passTime(lateEvening - shop.now());
  const first = (await postOrder(mai, lina.id)).body;
  shop.passTime(3_600_000);
  await postOrder(mai, lina.id, { qty: 1, recipient: { name: 'Bà Tư', phone: '0988 111 222' } });
  await mai.post(`/orders/${(await postOrder(mai, lina.id, { qty: 4 })).body.id}/cancel`);
  await mai.post('/orders/dispatch', { ids: [first.id], dispatched: true });

  for (const [query, numbers] of [
    ['q=2', [2]],
    ['q=%231', [1]],
    ['q=ba tu', [2]],
    ['q=0988 111', [2]],
    ['q=lina', [3, 2, 1]],
    [`from=${day}&to=${day}`, [1]],
    [`from=${next}&to=${next}`, [3, 2]],
    ['dispatched=true', [1]],
    ['dispatched=false&status=active', [2]],
    ['upTo=2', [2, 1]],
  ])
    expect(await numbersAt(mai, query), query).toEqual(numbers);
  expect((await mai.get(`/orders?from=${next}&to=${day}`)).body.code).toBe('dates_reversed');
  expect((await mai.get(`/orders/sums?from=${next}&q=lina`)).body).toEqual({
    active: { count: 1, total: '150.50' },
    cancelled: { count: 1, total: '602.00' },
  });
});

test('an order is found by its recipient as corrected and its customer as renamed, among few or many', async () => {
  const { mai, lina } = await shopWithLina();
  const { id } = (await postOrder(mai, lina.id, { recipient: { name: 'Sokha' } })).body;
  await mai.patch(`/orders/${id}`, { recipient: { name: 'Bà Tư' } });
  await mai.patch(`/customers/${lina.id}`, { name: 'Mỹ Duyên' });

  expect(await numbersAt(mai, 'q=sokha')).toEqual([]);
  expect(await numbersAt(mai, 'q=ba tu')).toEqual([1]);
  expect(await numbersAt(mai, 'q=myduyen')).toEqual([1]);

  // More than the search index hands over to be sorted.
  const more = Array.from({ length: 25 }, () => ({ recipient: { name: 'Bà Tám' } }));
  await Promise.all(more.map((fields) => postOrder(mai, lina.id, fields)));
  expect((await mai.get('/orders/sums?q=ba t')).body.active.count).toBe(26);
  expect(await numbersAt(mai, 'q=ba tu')).toEqual([1]);
});

test('a recipient abroad is found by the whole number, and not by a local form', async () => {
  const { mai, lina } = await shopWithLina();
  await postOrder(mai, lina.id, { recipient: { name: 'Sokha', phone: '+855 12 888 678' } });
  await postOrder(mai, lina.id, { qty: 1, recipient: { name: 'Bà Tư', phone: '0988 111 222' } });

  for (const [q, numbers] of [
    ['0128', []],
    ['+855 12 888', [1]],
    ['(+84) 0988 111', [2]],
  ])
    expect(await numbersAt(mai, `q=${encodeURIComponent(q)}`), q).toEqual(numbers);
});

test('a lead exports what is shown, and Excel keeps accents, phones and formulas as text', async () => {
  const { shop, mai, somchai, lina } = await shopWithLina();
  await postOrder(mai, lina.id, { recipient: { name: '=1+1' }, deliveryNote: 'Gọi trước, "nhẹ"' });
  await mai.post(`/orders/${(await postOrder(mai, lina.id)).body.id}/cancel`);
  const download = async (format) => {
    const answer = await fetch(`${shop.url}/orders/export?status=active&format=${format}`, {
      headers: { authorization: `Bearer ${somchai.accessToken}` },
    });
    return Buffer.from(await answer.arrayBuffer());
  };
  const firstSeven = (rows) => rows.map((row) => row.slice(0, 7));
  const header = ['Number', 'Recipient', 'Phone', 'Address', 'Items', 'Amount', 'Note'];
  const [address, items, note] = ['12 Lê Lợi, Huế', '2 × Lotus tea', 'Gọi trước, "nhẹ"'];

  expect(firstSeven(await readSheet(await download('xlsx')))).toEqual([
    header,
    [1, '=1+1', '0901234567', address, items, 301, note],
  ]);
  const csv = await download('csv');
  expect(csv.subarray(0, 3).toString('hex')).toBe('efbbbf');
  expect(firstSeven(parse(csv, { bom: true }))).toEqual([
    header,
    ['1', "'=1+1", '0901 234 567', address, items, '301', note],
  ]);
  expect((await mai.get('/orders/export?format=csv')).status).toBe(403);
});

test('only a lead changes the confirmation, and only to one whose slots are known', async () => {
  const { mai, somchai } = await shopWithLina();
  const put = (agent, confirmationText) =>
    agent.call('PUT', '/order-settings', { confirmationText });
  expect((await put(mai, 'Thanks')).status).toBe(403);
  expect((await put(somchai, 'Pay {totl}')).body.code).toBe('confirmation_slot_unknown');
  await put(somchai, 'Pay {total}');
  expect((await mai.get('/order-settings')).body).toEqual({ confirmationText: 'Pay {total}' });
  expect((await put(somchai, ' ')).body).toEqual({ confirmationText: null });
});
