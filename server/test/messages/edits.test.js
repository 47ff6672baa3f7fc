import sharp from 'sharp';
import { expect, test } from 'vitest';
import { channelKinds } from '../../../rules/channels.js';
import { picture } from '../../../simulator/samples.js';
import { openShop } from '../support/index.js';
import {
  answered,
  channelsWith,
  copiedFile,
  fetchFile,
  latestIn,
  said,
  upload,
} from '../support/messages.js';

const LINA = { name: 'Lina Tran', phone: '+84901234567' };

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

test('a photo without words is stored as TikTok gets it, without its quote', async () => {
  const shop = await openShop();
  const { mai } = shop;
  const lina = await shop.chat('tiktok');
  const { id: quoteId } = await latestIn(mai, lina);
  const create = { width: 40, height: 40, channels: 3, background: '#2f6fb5' };
  const bytes = await sharp({ create }).jpeg().toBuffer();
  const { id: mediaId } = (await upload(shop, { bytes, mimeType: 'image/jpeg' })).body;

  expect((await answered(mai, lina, '', { mediaId, quoteId })).quote).toBeNull();
  expect((await answered(mai, lina, 'This one', { mediaId, quoteId })).quote.id).toBe(quoteId);
  expect(lina.received().map((sent) => Boolean(sent.quoteId))).toEqual([false, false, true]);
});

test("a note or another chat's message cannot be quoted", async () => {
  const { mai, chat } = await openShop();
  const [lina, niran] = [await chat('telegram'), await chat('telegram', { name: 'Niran' })];
  const { body: note } = await mai.reply(lina.id, 'PlatformRejection twice', { kind: 'note' });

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
    const { mai, chat, passTime } = await openShop();
    const lina = await chat(kind);
    passTime(20_000);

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
