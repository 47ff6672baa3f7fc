import { expect, test } from 'vitest';
import { channelKinds } from '../../../rules/channels.js';
import { picture, place, samples } from '../../../simulator/samples.js';
import { openShop } from '../support/index.js';
import {
  answered,
  channelsWith,
  copiedFile,
  fetchFile,
  latestIn,
  said,
  valueIn,
} from '../support/messages.js';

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
  expect(await answered(mai, row, 'Hello')).toMatchObject({ failureCode: 'refused' });
});

test.each(channelKinds)('quotes work both ways on %s', async (kind) => {
  const { mai, chat } = await openShop();
  const lina = await chat(kind, LINA, 'Which size?');
  const asked = lina.latest();
  const question = await latestIn(mai, lina);

  const reply = await answered(mai, lina, 'Size M', { quoteId: question.id });
  expect(reply.quote).toEqual({
    id: question.id,
    direction: 'in',
    text: 'Which size?',
    type: null,
  });
  expect(lina.latest().quoteId).toBe(asked.id);

  await lina.write({ text: 'This one', quoteId: lina.latest().id });
  expect((await latestIn(mai, lina)).quote).toMatchObject({ id: reply.id, direction: 'out' });
});

test("a note or another chat's message cannot be quoted", async () => {
  const { mai, chat } = await openShop();
  const [lina, niran] = [await chat('telegram'), await chat('telegram', { name: 'Niran' })];
  const { body: note } = await mai.reply(lina.id, 'Refused twice', { kind: 'note' });

  for (const { id } of [note, await latestIn(mai, niran)])
    expect((await mai.reply(lina.id, 'Hi', { quoteId: id })).body.code).toBe('quote_missing');
});

test.each(channelKinds)('a reaction on %s comes and goes, and is no new message', async (kind) => {
  const { mai, chat } = await openShop();
  const lina = await chat(kind);
  await answered(mai, lina, 'Shipped');

  await lina.react(lina.latest(), '❤️');
  expect((await latestIn(mai, lina)).reactions).toEqual(['❤️']);
  await lina.react(lina.latest(), null);
  expect(await latestIn(mai, lina)).toMatchObject({ text: 'Shipped', reactions: [] });
  expect(await mai.conversation(lina.id)).toMatchObject({ unreadCount: 0, waitingSince: null });
});

test.each(channelsWith('editEvent'))('the newest edit wins on %s, in any order', async (kind) => {
  const { mai, chat, now } = await openShop();
  const lina = await chat(kind, LINA, '2 boxes');
  const editTo = (text, at) => lina.eventOf('editEvent', { ...lina.latest(), text }, at);

  await lina.post(editTo('4 boxes', now()));
  await lina.post(editTo('3 boxes', now() - 5000));

  expect(await said(mai, lina)).toMatchObject([{ text: '4 boxes', editedAt: expect.any(String) }]);
  expect(await mai.conversation(lina.id)).toMatchObject({
    lastMessagePreview: '4 boxes',
    unreadCount: 1,
  });
});

test('an edit that replaces a photo brings the new one', async () => {
  const { mai, chat, now } = await openShop();
  const lina = await chat('telegram');
  const other = await picture('chippedLid');
  lina.compose({ file: other });
  const { file } = lina.latest();
  await lina.write({ file: await picture() });

  await lina.post(lina.eventOf('editEvent', { ...lina.latest(), file }, now()));

  expect((await copiedFile(mai, lina)).size).toBe(other.bytes.length);
});

test('an edit and a deletion that beat their messages are applied when those come', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp', LINA);
  const typo = lina.compose('2 boxs');
  await lina.edit(lina.latest(), '2 boxes');
  const mistake = lina.compose('Wrong chat');
  await lina.remove(lina.latest());
  expect(await said(mai, lina)).toHaveLength(1);

  for (const body of [typo, mistake]) await lina.post(body);

  expect((await said(mai, lina)).slice(1)).toMatchObject([
    { text: '2 boxes' },
    { text: '', deletedAt: expect.any(String) },
  ]);
});

test.each(channelsWith('deletionEvent'))(
  'a message deleted on %s loses its words and file, also where it was quoted',
  async (kind) => {
    const shop = await openShop();
    const { mai } = shop;
    const lina = await shop.chat(kind, LINA, { text: 'My card', file: await picture() });
    const written = lina.latest();
    const { url } = await copiedFile(mai, lina);
    await answered(mai, lina, 'Please delete this', { quoteId: (await latestIn(mai, lina)).id });

    await lina.remove(written);

    expect(await said(mai, lina)).toMatchObject([
      { text: '', attachments: [], deletedAt: expect.any(String) },
      { quote: { text: '', type: 'deleted' } },
    ]);
    expect((await fetchFile(shop, url)).status).toBe(404);
  },
);

test.each(channelsWith('echoEvent'))(
  "the owner's answer in %s's own app and Mai's, whose echo beats the call, are two messages",
  async (kind) => {
    const { mai, chat } = await openShop();
    const lina = await chat(kind);

    await lina.answerOutside('From the owner');
    expect(await mai.conversation(lina.id)).toMatchObject({
      assigneeId: null,
      unreadCount: 0,
      waitingSince: null,
    });
    lina.next('send', { webhooksFirst: true });
    await answered(mai, lina, 'From Mai');

    expect((await said(mai, lina)).slice(1)).toMatchObject([
      { text: 'From the owner', direction: 'out', state: 'sent', sentBy: null },
      { text: 'From Mai', state: 'sent', sentBy: mai.id },
    ]);
  },
);
