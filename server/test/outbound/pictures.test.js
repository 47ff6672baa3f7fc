import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { channelKinds } from '../../../rules/channels.js';
import { openShop } from '../support/index.js';
import { answered, upload } from '../support/messages.js';

const filled = (width, height, background = '#c02020') =>
  sharp({ create: { width, height, channels: 4, background } });

/** Sends a file, and gives it as the customer got it. */
async function got(shop, chat, file) {
  const { body: media } = await upload(shop, file);
  expect(await answered(shop.mai, chat, '', { mediaId: media.id })).toMatchObject({
    state: 'sent',
  });
  const { id, type } = chat.latest().file;
  return { ...shop.simulator.world.files.get(id), type };
}

async function pictureGot(shop, chat, picture) {
  const { data: bytes, info } = await picture.toBuffer({ resolveWithObject: true });
  const file = await got(shop, chat, { bytes, mimeType: `image/${info.format}` });
  const corner = sharp(file.bytes).extract({ left: 0, top: 0, width: 1, height: 1 });
  const color = [...(await corner.raw().toBuffer())];
  return { ...(await sharp(file.bytes).metadata()), type: file.type, color };
}

test.each(channelKinds)('a long screenshot reaches %s at its full width', async (kind) => {
  const shop = await openShop();
  const lina = await shop.chat(kind);
  // Telegram would shrink a photo, and leaves a document alone.
  const type = kind === 'telegram' ? 'file' : 'photo';

  expect(await pictureGot(shop, lina, filled(1080, 8000).png())).toMatchObject({
    width: 1080,
    type,
  });
  const withNotes = filled(720, 16_000).withExif({ IFD0: { Make: 'Phone' } });
  expect(await pictureGot(shop, lina, withNotes.jpeg())).toMatchObject({ width: 720, type });
});

test('a long picture over the limit is shrunk only as far as it must be', async () => {
  const shop = await openShop();
  const raw = { width: 1080, height: 8000, channels: 3 };
  const noise = sharp(randomBytes(1080 * 8000 * 3), { raw }).jpeg({ quality: 95 });

  const { width } = await pictureGot(shop, await shop.chat('tiktok'), noise);

  expect(width).toBeGreaterThan(600);
});

test("a camera's photo and a phone's screenshot stay photos on Telegram", async () => {
  const shop = await openShop();
  const lina = await shop.chat('telegram');

  for (const picture of [filled(6000, 4500), filled(1440, 3200)])
    expect((await pictureGot(shop, lina, picture.jpeg())).type).toBe('photo');
});

test('what is transparent arrives white, and CMYK or grey arrives as RGB', async () => {
  const shop = await openShop();
  const lina = await shop.chat('whatsapp');

  for (const format of ['webp', 'png']) {
    const { color } = await pictureGot(shop, lina, filled(64, 64, '#0000').toFormat(format));
    expect(color).toEqual([255, 255, 255]);
  }
  for (const space of ['cmyk', 'b-w']) {
    const picture = filled(64, 64).removeAlpha().toColourspace(space).jpeg();
    expect(await pictureGot(shop, lina, picture)).toMatchObject({ space: 'srgb', channels: 3 });
  }
});

test('a text file goes out as text, whatever its encoding and first letters', async () => {
  const shop = await openShop();
  const lina = await shop.chat('whatsapp');
  const utf16 = () => Buffer.from('\ufeffGiá trà: 150.000đ\r\n', 'utf16le');
  const starts = ['BMW parts', 'MZ Motors', 'ID3 stock', 'GIFT cards', 'BEGIN:VCARD', '<?xml '];

  for (const bytes of [utf16(), utf16().swap16(), ...starts.map((s) => Buffer.from(`${s}\n`))]) {
    const file = await got(shop, lina, { bytes, mimeType: 'text/plain', name: 'list.txt' });
    expect(file).toMatchObject({ type: 'file', mimeType: 'text/plain', bytes });
  }
});
