import sharp from 'sharp';
import { expect, test } from 'vitest';
import { picture } from '../../../simulator/samples.js';
import { openShop, until } from '../support/index.js';
import { copiedFile, fetchFile, gate, LASTING, said, upload } from '../support/messages.js';

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

test.each([
  [
    'a progressive JPEG of 27 million pixels',
    'image/jpeg',
    () => blank(6000, 4500).jpeg({ progressive: true }).toBuffer(),
  ],
  ['a PNG that is 70,000 pixels wide', 'image/png', () => blank(70_000, 2).png().toBuffer()],
])('%s is kept as a file, without a preview', async (_, mimeType, make) => {
  const shop = await openShop();
  const lina = await shop.chat('telegram');
  const file = { type: 'photo', mimeType, bytes: await make() };
  await lina.write({ file });

  const copied = await copiedFile(shop.mai, lina);
  expect(copied).toMatchObject({ state: 'ready', type: 'file', thumbnailUrl: null });
  expect((await fetchFile(shop, copied.url)).bytes.equals(file.bytes)).toBe(true);
  expect((await upload(shop, file)).body.code).toBe('photo_unreadable');
});

test.each([
  [1, { state: 'ready', width: 1200 }],
  [2, { state: 'ready', width: null }],
  [4, { state: 'failed' }],
])('a file whose copying has killed the server %i times is then %o', async (crashes, expected) => {
  const shop = await openShop(LASTING);
  const lina = await shop.chat('telegram');
  const held = gate();
  lina.next('download', { before: held.wait });
  await lina.write({ file: await picture() });
  await held.reached;

  // Each take that nothing follows is what a process that dies leaves behind.
  await shop.restart({
    async beforeWork({ store }) {
      for (let crash = 0; crash < crashes; crash += 1) {
        const [due] = await store.installation().lookups.due([], 1);
        await store.transaction(due.orgId, ({ lookups }) => lookups.take(due, 0));
      }
    },
  });
  held.open();
  expect(await copiedFile(shop.mai, lina)).toMatchObject(expected);
});

test("a rush of one account's photos is fetched side by side", async () => {
  const shop = await openShop();
  const lina = await shop.chat('whatsapp');
  const file = {
    type: 'photo',
    mimeType: 'image/jpeg',
    bytes: await blank(8, 8).jpeg().toBuffer(),
  };
  const held = gate();
  let waiting = 0;
  lina.next('download', { times: 40, before: () => held.wait((waiting += 1)) });
  for (let sent = 0; sent < 40; sent += 1) await lina.write({ file });

  await until(() => waiting === 40);
  held.open();
  const ready = async () =>
    (await said(shop.mai, lina)).filter(({ attachments }) => attachments[0]?.state === 'ready');
  await expect.poll(ready).toHaveLength(40);
});
