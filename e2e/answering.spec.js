import sharp from 'sharp';
import { picture } from '../simulator/samples.js';
import { fetchFile, upload } from '../server/test/support/messages.js';
import { expect, openChat, shown, test } from './support.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const boxOf = (page) => page.getByRole('textbox', { name: 'Message' });

async function photo(name, background = 'teal') {
  const create = { width: 640, height: 480, channels: 3, background };
  return { name, mimeType: 'image/jpeg', buffer: await sharp({ create }).jpeg().toBuffer() };
}

async function pick(page, source, files) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await choosing).setFiles(files);
}

const sent = (chat) => chat.received().map(({ text, file }) => [file?.name, text]);

test('photos are picked, pasted, dropped, sorted and captioned offline, and arrive in order', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram');
  await shop.somchai.post('/saved-replies', { shortcut: 'ship', text: 'Free shipping.' });
  await shop.somchai.post('/saved-replies', { shortcut: 'pay', text: 'Cash is fine.' });
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  await button(mai, 'Saved replies').click();
  await expect(button(mai, /^\/pay/)).toBeVisible();
  await button(mai, 'Saved replies').click();
  await shop.stopServer();

  await button(mai, 'Attach').click();
  const picked = await Promise.all([...'abcdefghijk'].map((name) => photo(`${name}.jpg`)));
  await pick(mai, 'Choose a photo', picked);
  await expect(shown(mai, 'Up to 10 photos or files can go at once')).toBeVisible();
  for (const name of 'cdefghij') await button(mai, `Remove ${name}.jpg`).click();
  await button(mai, 'Move b.jpg earlier').click();
  for (const type of ['paste', 'drop']) {
    await boxOf(mai).evaluate((box, kind) => {
      const { DataTransfer, ClipboardEvent, DragEvent } = globalThis;
      const data = new DataTransfer();
      data.items.add(new File(['Menu'], `${kind}.txt`, { type: 'text/plain' }));
      const init = { bubbles: true, cancelable: true, clipboardData: data, dataTransfer: data };
      box.dispatchEvent(new (kind === 'paste' ? ClipboardEvent : DragEvent)(kind, init));
    }, type);
    await expect(button(mai, `Remove ${type}.txt`)).toBeVisible();
  }
  await boxOf(mai).pressSequentially('Here. /sh');
  await mai.keyboard.press('Enter');
  await boxOf(mai).pressSequentially(' /p');
  await mai.keyboard.press('Enter');
  await button(mai, 'Send').click();
  await expect(button(mai, 'Open photo')).toHaveCount(2);
  await shop.restart();

  await expect
    .poll(() => sent(lina), { timeout: 60_000 })
    .toEqual([
      ['photo.jpg', ''],
      ['photo.jpg', ''],
      ['paste.txt', ''],
      ['drop.txt', 'Here. Free shipping. Cash is fine.'],
    ]);
  const files = (await shop.mai.messages(lina.id)).flatMap(({ attachments }) => attachments);
  expect(files.map(({ name }) => name)).toEqual(['b.jpg', 'a.jpg', 'paste.txt', 'drop.txt']);
});

test('a price with three photos, saved once, goes in three taps', async ({ shop, phoneOf }) => {
  const lina = await shop.chat('whatsapp', undefined, 'How much?');
  const { body: first } = await upload(shop, await picture(), shop.somchai);
  const price = { shortcut: 'price', text: '$12 a box', mediaIds: [first.id] };
  await shop.somchai.post('/saved-replies', price);
  const somchai = await phoneOf('somchai');
  await somchai.goto(`${shop.url}/app/saved-replies`);
  await button(somchai, /^\/price/).click();
  let letUpload;
  const slowNetwork = new Promise((resolve) => (letUpload = resolve));
  await somchai.route('**/media', (route) => slowNetwork.then(() => route.continue()));
  await pick(somchai, 'Add photos', [
    await photo('red.jpg', 'red'),
    await photo('blue.jpg', 'blue'),
  ]);
  await expect(button(somchai, 'Save')).toBeDisabled();
  letUpload();
  await expect(button(somchai, 'Save')).toBeEnabled();
  await button(somchai, 'Move blue.jpg earlier').click();
  await button(somchai, 'Save').click();
  await expect(shown(somchai, '$12 a box · 3 attachments')).toBeVisible();
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');

  await button(mai, 'Saved replies').click();
  await button(mai, '/price, $12 a box, 3 attachments').click();
  // The page asks before a reload for as long as files wait in any chat.
  const asksFirst = () =>
    mai.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));
  await button(mai, 'Back').click();
  await expect(boxOf(mai)).toBeHidden();
  expect(await asksFirst()).toBe(true);
  await openChat(mai, 'Lina Tran');
  await button(mai, 'Send').click();

  await expect.poll(lina.replies).toEqual(['', '', '$12 a box']);
  expect(await asksFirst()).toBe(false);
  const files = (await shop.mai.messages(lina.id)).flatMap(({ attachments }) => attachments);
  expect(files).toMatchObject([{ id: first.id }, { name: 'blue.jpg' }, { name: 'red.jpg' }]);
});

test('a voice note is recorded, heard and sent as mono Ogg; a refused microphone is explained', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp');
  const mai = await openChat(await phoneOf('mai', { permissions: [] }), 'Lina Tran');
  await button(mai, 'Record a voice note').click();
  await expect(mai.getByRole('alert')).toContainText('The microphone is blocked');

  await mai.context().grantPermissions(['microphone']);
  await button(mai, 'Record a voice note').click();
  await expect(mai.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await button(mai, 'Stop recording').click();
  await button(mai, 'Play: Voice message').click();
  await expect(button(mai, /Voice message$/)).toContainText(/\d:\d\d/);
  await button(mai, 'Send').click();

  await expect.poll(lina.received).toMatchObject([{ file: { type: 'voice' } }]);
  const [note] = (await shop.mai.messages(lina.id)).flatMap(({ attachments }) => attachments);
  const { bytes } = await fetchFile(shop, note.url);
  expect(bytes.toString('latin1', 0, 4)).toBe('OggS');
  expect(bytes[bytes.indexOf('OpusHead') + 9]).toBe(1);
  await button(mai, 'Play: Voice message').click();
  await expect(button(mai, /Voice message$/)).toContainText(/0:00 \/ 0:0\d/);
});

test('a recording is kept for its own chat when another is opened, unless it was discarded', async ({
  shop,
  phoneOf,
}) => {
  for (const name of ['Lina', 'Niran']) await shop.chat('telegram', { name });
  const laptop = { viewport: { width: 1280, height: 800 }, permissions: ['microphone'] };
  const mai = await openChat(await phoneOf('mai', laptop), 'Lina');
  const notes = button(mai, 'Play: Voice message');
  async function record() {
    await button(mai, 'Record a voice note').click();
    await expect(mai.getByRole('timer')).not.toHaveText('0:00');
  }

  await record();
  await button(mai, 'Discard voice note').click();
  await record();
  await openChat(mai, 'Niran');
  await expect(notes).toHaveCount(0);
  await openChat(mai, 'Lina');
  await expect(notes).toHaveCount(1);
});

test('Return on a touch screen makes a new line, and a hand-off note offers colleagues', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram');
  const mai = await openChat(await phoneOf('mai', { hasTouch: true, isMobile: true }), 'Lina Tran');
  await boxOf(mai).pressSequentially('One\nTwo');
  await expect(boxOf(mai)).toHaveValue('One\nTwo');
  await mai.keyboard.press('ArrowLeft');
  await mai.keyboard.press('Enter');
  await expect.poll(lina.replies).toEqual(['One\nTwo']);

  await button(mai, /^Assign/).click();
  await mai.getByRole('radio', { name: /Dara/ }).click();
  const note = mai.getByRole('dialog').getByRole('textbox');
  await note.pressSequentially('Ask @so');
  await button(mai.getByRole('dialog'), 'Somchai').click();
  await expect(note).toHaveValue('Ask @Somchai ');
});
