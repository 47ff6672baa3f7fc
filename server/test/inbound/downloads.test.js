import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { channelKinds, LARGEST_FILE } from '../../../rules/channels.js';
import { picture, voiceNote } from '../../../simulator/samples.js';
import { mayDownload } from '../../channels/download.js';
import { domains } from '../../channels/meta/domains.js';
import { openShop } from '../support/index.js';
import {
  copiedFile,
  fetchFile,
  gate,
  HOUR,
  hurrying,
  latestIn,
  LASTING,
  pdf,
  reloaded,
} from '../support/messages.js';

const photo = await picture();

const settledFile = (shop, chat) =>
  hurrying(shop, async () => {
    const [file] = (await latestIn(shop.mai, chat)).attachments;
    return file.state !== 'copying' && file;
  });

test.each(channelKinds)(
  'a photo on %s is first a loading tile and then the picture',
  async (kind) => {
    const shop = await openShop();
    const lina = await shop.chat(kind);
    const socket = await shop.mai.socket();
    const slow = gate();
    lina.next('download', { before: slow.wait });

    expect(await lina.write({ file: photo })).toBe(200);
    const { data: stored } = await socket.frame('message.new');
    expect(stored).toMatchObject({
      attachmentUrl: null,
      attachments: [{ state: 'copying', url: null }],
    });
    slow.open();

    const { data: copied } = await socket.frame('message.state');
    const [file] = copied.attachments;
    expect(file).toMatchObject({
      state: 'ready',
      mimeType: 'image/jpeg',
      width: 1200,
      height: 900,
    });
    expect((await fetchFile(shop, copied.attachmentUrl)).bytes.equals(photo.bytes)).toBe(true);
    expect((await fetchFile(shop, file.thumbnailUrl)).headers['content-type']).toBe('image/webp');
  },
);

test.each(['messenger', 'telegram', 'whatsapp'])(
  'a document on %s keeps its name',
  async (kind) => {
    const shop = await openShop();
    const file = await copiedFile(shop.mai, await shop.chat(kind, undefined, { file: pdf }));

    expect(file).toMatchObject({ type: 'file', name: pdf.name, thumbnailUrl: null });
    expect((await fetchFile(shop, file.url)).headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': `attachment; filename="H?a ??n s? 7.pdf"; filename*=UTF-8''${encodeURIComponent(pdf.name)}`,
    });
  },
);

test('a voice note is served in byte ranges, which players need to seek', async () => {
  const shop = await openShop();
  const voice = voiceNote();
  const file = await copiedFile(shop.mai, await shop.chat('whatsapp', undefined, { file: voice }));

  const { status, headers, bytes } = await fetchFile(shop, file.url, { range: 'bytes=100-199' });

  expect([file.type, status]).toEqual(['voice', 206]);
  expect(headers['content-range']).toBe(`bytes 100-199/${voice.bytes.length}`);
  expect(bytes).toEqual(voice.bytes.subarray(100, 200));
  expect((await fetchFile(shop, file.url, { range: 'bytes=999999-' })).status).toBe(416);
});

test.each([
  ['file', 'text/html', '<!doctype html><script>alert(1)</script>'],
  ['file', 'image/svg+xml', '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ['photo', 'image/svg+xml', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['file', 'image/png', '<?xml version="1.0"?><html xmlns="http://www.w3.org/1999/xhtml"/>'],
])(
  'a %s sent as %s that could run as a page is only ever a download',
  async (type, mimeType, page) => {
    const shop = await openShop();
    const written = { file: { type, mimeType, name: '../../page.html', bytes: Buffer.from(page) } };
    const file = await copiedFile(shop.mai, await shop.chat('whatsapp', undefined, written));

    expect(file).toMatchObject({ type: 'file', thumbnailUrl: null });
    expect(file.name ?? '').not.toContain('/');
    expect((await fetchFile(shop, file.url)).headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  },
);

test('an address is good for its own file and a short time, and only its organization renews it', async () => {
  const shop = await openShop(LASTING);
  const [lina, niran] = [
    await shop.chat('telegram', undefined, { file: photo }),
    await shop.chat('telegram', undefined, { file: pdf }),
  ];
  const [file, other] = [await copiedFile(shop.mai, lina), await copiedFile(shop.mai, niran)];
  const message = await latestIn(shop.mai, lina);
  const statusOf = async (url) => (await fetchFile(shop, url)).status;

  expect(await statusOf(`/media/${file.id}`)).toBe(403);
  expect(await statusOf(file.url.replace(file.id, other.id))).toBe(403);
  expect(await statusOf(file.url.replace('expires=', 'expires=9'))).toBe(403);
  shop.passTime(HOUR / 3);
  expect(await statusOf(file.url)).toBe(403);
  expect(await statusOf((await reloaded(shop.mai, message)).attachmentUrl)).toBe(200);
  const stranger = (await shop.addShop('jasmine')).mai;
  expect((await stranger.get(`/messages/${message.id}`)).status).toBe(404);
});

test('a copy is tried again after errors, and given up when the file stays away', async () => {
  const shop = await openShop(LASTING);
  const lina = await shop.chat('whatsapp');

  lina.next('download', { answer: 'crash', times: 2 });
  await lina.write({ file: photo });
  expect((await settledFile(shop, lina)).state).toBe('ready');

  lina.next('download', { answer: 'refusal', times: 3 });
  await lina.write({ file: photo, text: 'My slip' });
  expect(await settledFile(shop, lina)).toMatchObject({ state: 'failed', url: null });
  expect((await latestIn(shop.mai, lina)).text).toBe('My slip');
});

test('a copy that a stop cut short is finished after the restart', async () => {
  const shop = await openShop();
  const lina = await shop.chat('messenger');
  const slow = gate();
  lina.next('download', { before: slow.wait });
  await lina.write({ file: photo });
  await slow.reached;

  await shop.restart();

  expect((await copiedFile(shop.mai, lina)).state).toBe('ready');
});

test('a file over the cap is not stored', async () => {
  const { mai, chat } = await openShop();
  const file = { ...pdf, bytes: Buffer.alloc(LARGEST_FILE + 1) };

  expect((await copiedFile(mai, await chat('messenger', undefined, { file }))).state).toBe(
    'failed',
  );
});

test("a redirect is followed on the platform's host and nowhere else", async () => {
  const shop = await openShop();
  const lina = await shop.chat('messenger');
  let calls = 0;
  const elsewhere = createServer((_request, answer) => answer.end(String((calls += 1))));
  await once(elsewhere.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => elsewhere.close());
  const foreign = `http://127.0.0.1:${elsewhere.address().port}/slip.jpg`;
  const addressIn = (body) => body.entry[0].messaging[0].message.attachments[0].payload;

  lina.next('download', { redirectTo: addressIn(lina.compose({ file: pdf })).url });
  await lina.write({ file: photo });
  expect((await copiedFile(shop.mai, lina)).mimeType).toBe('application/pdf');

  lina.next('download', { redirectTo: foreign });
  await lina.write({ file: photo });
  expect((await copiedFile(shop.mai, lina)).state).toBe('failed');

  const body = lina.compose({ file: photo });
  addressIn(body).url = foreign;
  await lina.post(body);
  expect((await copiedFile(shop.mai, lina)).state).toBe('failed');
  expect(calls).toBe(0);
});

test.each([
  ['https://lookaside.fbsbx.com/a', true],
  ['https://scontent.xx.fbcdn.net/a', true],
  ['http://scontent.xx.fbcdn.net/a', false],
  ['https://scontent.xx.fbcdn.net:8443/a', false],
  ['https://notfbcdn.net/a', false],
  ['https://fbcdn.net.example.com/a', false],
  ['https://fbcdn.net@example.com/a', false],
  ['slip.jpg', false],
])("whether %s is one of Meta's own addresses: %s", (address, isOwn) => {
  expect(mayDownload(address, {}, domains)).toBe(isOwn);
  expect(mayDownload(address, { apiBase: 'https://proxy.example' }, domains)).toBe(false);
});
