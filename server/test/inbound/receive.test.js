import { expect, test } from 'vitest';
import { channelKinds } from '../../../rules/channels.js';
import { picture, place, samples } from '../../../simulator/samples.js';
import { openShop } from '../support/index.js';
import { answered, channelsWith, latestIn, said, valueIn } from '../support/messages.js';

const LINA = { name: 'Lina Tran', phone: '+84901234567' };

const shownAs = {
  photo: { attachments: [{ type: 'photo' }] },
  sticker: { attachments: [{ type: 'sticker' }] },
  location: { content: { type: 'location', latitude: place.latitude, name: place.name } },
  contact: {
    content: { type: 'contacts', cards: [{ name: 'Chị Hoa', phones: ['+84905550188'] }] },
  },
  cart: {
    content: { type: 'cart', items: [{ qty: 2, unitPrice: '12.50' }, { unitPrice: '39.00' }] },
  },
  link: { content: { type: 'link', url: 'https://example.com/cold-brew' } },
  tap: { text: 'Track my order', content: { type: 'tap' } },
  referral: {
    text: 'Is this still on offer?',
    referral: { source: 'ad', title: 'Tết gift boxes' },
  },
  unknown: { content: { type: 'unsupported', what: 'poll' } },
};

test.each(channelKinds)('every kind of message on %s is shown as what it is', async (channel) => {
  const { mai, chat } = await openShop();
  const lina = await chat(channel);

  for (const [kind, shown] of Object.entries(shownAs)) {
    if (!channelsWith(kind).includes(channel)) continue;
    await lina.write(await samples[kind]());
    expect(await latestIn(mai, lina), kind).toMatchObject({ direction: 'in', ...shown });
  }
  expect((await mai.conversation(lina.id)).lastMessageType).toBe('unsupported');
});

test('five photos from a new sender at once are one customer, one chat and five unread', async () => {
  const { mai, customer } = await openShop();
  const lina = customer('whatsapp', LINA);
  const file = await picture();

  await Promise.all(Array.from({ length: 5 }, () => lina.write({ file })));

  const rows = await mai.inbox();
  expect(rows).toMatchObject([{ unreadCount: 5, lastMessageType: 'photo' }]);
  expect(await said(mai, rows[0])).toHaveLength(5);
  expect((await mai.get('/customers')).body.items).toHaveLength(1);
});

test('a late copy of a message is acknowledged, announces nothing and leaves the chat closed', async () => {
  const { mai, somchai, customer } = await openShop();
  const lina = customer('whatsapp', LINA);
  const body = lina.compose('Hello');

  expect(await Promise.all([lina.post(body), lina.post(body)])).toEqual([200, 200]);
  const [{ id }] = await mai.inbox();
  await somchai.patch(`/conversations/${id}`, { status: 'closed' });
  expect(await lina.post(body)).toBe(200);

  expect((await mai.conversation(id)).status).toBe('closed');
  const { items } = (await mai.get('/events?since=0&limit=100')).body;
  const news = items.filter(({ type, data }) => type === 'message.new' && data.direction === 'in');
  expect(news).toHaveLength(1);
});

test('one bad item costs nothing else in its batch, and a broken one becomes a placeholder', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp', LINA);
  const body = lina.compose('Last');
  const [good] = valueIn(body).messages;
  valueIn(body).messages.unshift(
    null,
    { ...good, id: { not: 'an id' } },
    { ...good, id: 'wamid.group', group_id: 'g1' },
    { ...good, id: 'wamid.broken', type: 'location', location: { latitude: 'north' } },
    { ...good, id: 'wamid.timeless', timestamp: 'soon', text: { body: 'No time' } },
  );
  body.entry.unshift({ changes: [{ field: 'messages' }] });

  expect(await lina.post(body)).toBe(200);
  expect((await said(mai, lina)).slice(1)).toMatchObject([
    { content: { type: 'unsupported', what: 'location' } },
    { text: 'No time' },
    { text: 'Last' },
  ]);
});

test("a readable copy takes its placeholder's place", async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp', LINA);
  const readable = lina.compose('There you are');
  const unavailable = structuredClone(readable);
  valueIn(unavailable).messages[0].type = 'unsupported';

  for (const body of [unavailable, readable, unavailable]) await lina.post(body);

  expect(await said(mai, lina)).toMatchObject([{}, { text: 'There you are', content: null }]);
  expect(await mai.conversation(lina.id)).toMatchObject({ unreadCount: 2, lastMessageType: null });
});

test("Telegram's groups, Business updates and service notices are acknowledged and skipped", async () => {
  const { mai, customer } = await openShop();
  const niran = customer('telegram');
  const { message } = niran.compose('Hello');

  for (const update of [
    { message: { ...message, chat: { id: -100, type: 'supergroup' } } },
    { business_message: message },
    { message: { ...message, text: undefined, pinned_message: message } },
  ])
    expect(await niran.post({ update_id: 1, ...update })).toBe(200);
  expect(await mai.inbox()).toEqual([]);
});

test('a link that is not a web address never reaches the app as one', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('messenger');

  await lina.write({ link: { url: 'javascript:alert(1)', title: 'Look' } });

  expect((await latestIn(mai, lina)).content).toEqual({ type: 'link', url: null, title: 'Look' });
});

test("TikTok's notice of a sender in Europe points the team to TikTok", async () => {
  const { mai, customer } = await openShop();
  const nobody = customer('tiktok');
  const content = JSON.stringify({ to: 'lotus.tea', timestamp: Date.now() });

  await nobody.post({ ...nobody.compose('x'), event: 'im_receive_msg_eu', content });

  const [row] = await mai.inbox();
  expect(row.lastMessagePreview).toContain('in the TikTok app');
  expect(await answered(mai, row, 'Hello')).toMatchObject({ failureCode: 'tiktok_app_only' });
});
