import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { channelKinds, channelLimits, LARGEST_FILE } from '../../../rules/channels.js';
import { picture } from '../../../simulator/samples.js';
import { pathOf } from '../../core/mediaFolder.js';
import { removeDiscardedMedia } from '../../services/media/files.js';
import { openShop } from '../support/index.js';
import { answered, HOUR, LASTING, pdf, reloaded, said, upload } from '../support/messages.js';

const photo = await picture();

async function sendFile(shop, chat, file, text = '') {
  const { body: media } = await upload(shop, file);
  return answered(shop.mai, chat, text, { mediaId: media.id });
}

const partsGot = (chat) => chat.received().map(({ file, text }) => [file?.type, text]);
const bytesGot = (shop, chat) => shop.simulator.world.files.get(chat.latest().file.id).bytes;

const TOGETHER = [['photo', 'The blue one']];
const APART = [
  ['photo', ''],
  [undefined, 'The blue one'],
];

test.each(channelKinds)(
  'a photo and its caption on %s arrive once and stay one message',
  async (kind) => {
    const shop = await openShop();
    const lina = await shop.chat(kind);
    lina.next('send', { webhooksFirst: true, times: 2 });

    await sendFile(shop, lina, photo, 'The blue one');

    expect(partsGot(lina)).toEqual(channelLimits[kind].captionLength ? TOGETHER : APART);
    expect((await said(shop.mai, lina)).slice(1)).toMatchObject([
      { state: 'sent', text: 'The blue one', attachments: [{ type: 'photo', state: 'ready' }] },
    ]);
  },
);

test.each(['telegram', 'whatsapp'])('a caption too long for %s follows its photo', async (kind) => {
  const shop = await openShop();
  const lina = await shop.chat(kind);

  await sendFile(shop, lina, photo, 'x'.repeat(1025));

  expect(lina.replies()).toEqual(['', 'x'.repeat(1025)]);
});

test('when only the caption is refused, Retry sends only the caption', async () => {
  const shop = await openShop();
  const lina = await shop.chat('messenger');
  lina.next('send', {});
  lina.next('send', { answer: 'refusal' });

  const message = await sendFile(shop, lina, photo, 'The blue one');
  expect(message.state).toBe('failed');
  await shop.mai.post(`/messages/${message.id}/retry`);

  expect((await shop.mai.settled(message)).state).toBe('sent');
  expect(partsGot(lina)).toEqual(APART);
});

test('when a photo in doubt turns out to have arrived, its caption follows', async () => {
  const shop = await openShop();
  const lina = await shop.chat('tiktok');
  lina.next('send', { lose: 'gateway', isQuiet: true });
  const message = await sendFile(shop, lina, photo, 'The blue one');
  expect(message.failureCode).toBe('outcome_unknown');

  await lina.post(lina.eventOf('sentEvent', lina.latest()));

  await expect.poll(async () => (await reloaded(shop.mai, message)).state).toBe('sent');
  expect(partsGot(lina)).toEqual(APART);
});

test.each(['tiktok', 'whatsapp'])(
  'an upload to %s that breaks is simply made again',
  async (kind) => {
    const shop = await openShop();
    const lina = await shop.chat(kind);
    shop.simulator.world.faults.add(lina.chat.accountId, 'upload', { answer: 'crash' });

    expect((await sendFile(shop, lina, photo)).state).toBe('sent');
    expect(partsGot(lina)).toEqual([['photo', '']]);
  },
);

test("a large photo is scaled to the channel's limit, upright and without the camera's notes", async () => {
  const shop = await openShop();
  const lina = await shop.chat('tiktok');
  const raw = { width: 2400, height: 1600, channels: 3 };
  const bytes = await sharp(randomBytes(2400 * 1600 * 3), { raw })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100 })
    .toBuffer();
  expect(bytes.length).toBeGreaterThan(channelLimits.tiktok.photo.bytes);

  const message = await sendFile(shop, lina, { bytes, mimeType: 'image/jpeg' });

  expect(message).toMatchObject({ state: 'sent', attachments: [{ width: 1600, height: 2400 }] });
  const { width, height, exif } = await sharp(bytesGot(shop, lina)).metadata();
  expect([height > width, exif]).toEqual([true, undefined]);
});

test('a WebP photo goes to WhatsApp as JPEG, and one that fits goes untouched', async () => {
  const shop = await openShop();
  const lina = await shop.chat('whatsapp');

  await sendFile(shop, lina, await picture('sticker'));
  expect(lina.latest().file.mimeType).toBe('image/jpeg');
  await sendFile(shop, lina, photo);
  expect(bytesGot(shop, lina).equals(photo.bytes)).toBe(true);
});

test.each(['messenger', 'telegram', 'whatsapp'])(
  'a document reaches %s by its name',
  async (kind) => {
    const shop = await openShop();
    const lina = await shop.chat(kind);

    await sendFile(shop, lina, pdf);

    expect(lina.latest().file).toMatchObject({ type: 'file', name: pdf.name });
    expect(bytesGot(shop, lina)).toEqual(pdf.bytes);
  },
);

test('a file that the channel does not take, or that is not ours, is refused with the cause', async () => {
  const shop = await openShop();
  const codeFor = async (kind, file, uploader) => {
    const { body: media } = await upload(shop, file, uploader);
    const { id } = await shop.chat(kind);
    return (await shop.mai.reply(id, '', { mediaId: media.id })).body.code;
  };
  const plain = (mimeType, size) => ({ mimeType, bytes: Buffer.alloc(size, 'a') });

  expect(await codeFor('tiktok', pdf)).toBe('photos_only');
  expect(await codeFor('whatsapp', plain('application/zip', 9))).toBe('file_type_refused');
  expect(await codeFor('messenger', plain('text/plain', 25_000_001))).toBe('file_too_large');
  expect(await codeFor('telegram', pdf, (await shop.addShop('jasmine')).mai)).toBe('file_missing');
});

test('an upload that is missing, empty, damaged or too large is refused with the cause', async () => {
  const shop = await openShop();
  const refusalOf = async (file) => (await upload(shop, file)).body.code;

  expect((await shop.anyone.post('/media')).status).toBe(401);
  expect((await shop.mai.post('/media', {})).body.code).toBe('file_required');
  expect(await refusalOf({ ...pdf, bytes: '' })).toBe('file_empty');
  expect(await refusalOf({ ...photo, bytes: photo.bytes.subarray(0, 40) })).toBe(
    'photo_unreadable',
  );
  expect(await refusalOf({ ...pdf, bytes: Buffer.alloc(LARGEST_FILE + 1) })).toBe('file_too_large');
});

test('an upload that is never sent is removed after a week, and a sent one stays', async () => {
  const shop = await openShop(LASTING);
  const { context } = shop.server;
  const { body: forgotten } = await upload(shop, photo);
  const { attachments } = await sendFile(shop, await shop.chat('telegram'), photo);

  shop.passTime(8 * 24 * HOUR);
  await removeDiscardedMedia(context);

  const isOnDisk = ({ id }) => existsSync(pathOf(context.settings, id));
  expect([forgotten, attachments[0]].map(isOnDisk)).toEqual([false, true]);
});
