import { picture, place, samples } from '../simulator/samples.js';
import { expect, inboxRow, openChat, sendReply, shown, test } from './support.js';
import { escapeSheet } from './moments.js';

const HOUR = 3_600_000;

const expectLoaded = (image) =>
  expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);

const asFile = (type, mimeType, name, words) => ({
  file: { type, mimeType, name, bytes: Buffer.from(words) },
});

/** Records what the page asks to open, so that no test leaves for another site. */
async function catchOpenings(page) {
  await page.evaluate(() => {
    globalThis.opened = [];
    globalThis.open = (address) => globalThis.opened.push(address);
  });
  return () => page.evaluate(() => globalThis.opened);
}

test('each kind of message shows what it holds', async ({ shop, phoneOf }) => {
  const lina = await shop.chat('whatsapp');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  const opened = await catchOpenings(mai);
  const expected = {
    location: place.address,
    contact: '+84905550188',
    cart: '2 × $12.50',
    tap: 'Tapped a button',
    referral: 'Tết gift boxes',
    unknown: 'This kind of message cannot be shown here (poll)',
  };

  for (const [kind, words] of Object.entries(expected)) {
    await lina.write(await samples[kind]());
    await expect(shown(mai, words)).toBeVisible();
  }
  await mai.getByRole('link', { name: /Open in maps/ }).click();
  expect(await opened()).toEqual([expect.stringContaining('mlat=10.7725&mlon=106.698')]);

  await lina.write(await samples.sticker());
  await expectLoaded(mai.getByRole('img', { name: 'Sticker' }));
  await mai.getByRole('button', { name: 'Back' }).click();
  await expect(inboxRow(mai, 'Lina Tran')).toContainText('Sticker');
});

test('reactions, edits, deletions and outside replies show as they happen', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp', undefined, 'Size M please');
  const asked = lina.latest();
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');

  await lina.edit(asked, 'Size L please');
  await expect(shown(mai, 'Size L please')).toBeVisible();
  await expect(shown(mai, /Edited$/)).toBeVisible();

  shop.passTime(20_000);
  await lina.answerOutside('Noted');
  await expect(shown(mai, /^Sent outside the app/)).toBeVisible();
  await lina.react(lina.latest(), '❤️');
  await expect(shown(mai, '❤️')).toBeVisible();

  await lina.remove(asked);
  await expect(shown(mai, 'This message was deleted')).toBeVisible();
  await expect(shown(mai, 'Size L please')).toHaveCount(0);
});

test('a quick run is signed once, and its mark moves on to Read', async ({ shop, phoneOf }) => {
  const lina = await shop.chat('whatsapp');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');

  for (const text of ['Size M', '150k', 'OK?']) await sendReply(mai, text);
  await lina.untilReply('OK?');
  await lina.acknowledge('delivered');
  await expect(shown(mai, 'Delivered').last()).toBeVisible();
  await lina.acknowledge('read');

  await expect(shown(mai, /^(Sending|Sent|Delivered|Read)$/)).toHaveText(['Read']);
  await expect(shown(mai, /^Mai · \d/)).toHaveCount(1);
});

test('only web and e-mail addresses in a text open, and the text can be copied', async ({
  shop,
  phoneOf,
}) => {
  const text = 'See example.com/tea, not file:///etc/hosts or javascript:alert(1) <b>ok</b>';
  await shop.chat('telegram', undefined, text);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const mai = await openChat(await phoneOf('mai', { permissions }), 'Lina Tran');
  const opened = await catchOpenings(mai);

  const links = shown(mai, text).getByRole('link');
  await expect(links).toHaveText(['example.com/tea']);
  await links.click();
  expect(await opened()).toEqual(['https://example.com/tea']);

  await mai.getByRole('button', { name: 'More actions' }).click();
  await mai.getByRole('button', { name: 'Copy text' }).click();
  await expect(shown(mai, 'Copied')).toBeVisible();
  expect(await mai.evaluate(() => navigator.clipboard.readText())).toBe(text);
});

test('a slow transfer slip is a loading tile, then a photo that opens full screen', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  let finishCopy;
  const copying = new Promise((resolve) => (finishCopy = resolve));
  lina.next('download', { before: () => copying });

  await lina.write({ text: 'Paid', file: await picture() });
  await expect(mai.getByRole('progressbar', { name: 'Loading photo' })).toBeVisible();
  finishCopy();
  await expectLoaded(mai.getByRole('button', { name: 'Open photo' }).locator('img'));

  await mai.getByRole('button', { name: 'Open photo' }).click();
  const viewer = mai.getByRole('dialog', { name: 'Photo' });
  await expect(viewer.locator('img').last()).toHaveJSProperty('naturalWidth', 1200);
  await viewer.getByRole('button', { name: 'Zoom in' }).click();
  await expect(viewer.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  await escapeSheet(mai);
});

test('a photo and a file still open after their addresses have expired', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  await lina.write(await samples.photo());
  await lina.write(asFile('file', 'text/plain', 'Đơn hàng.txt', 'two boxes'));
  await expectLoaded(mai.getByRole('button', { name: 'Open photo' }).locator('img'));
  const file = mai.getByRole('button', { name: /Đơn hàng\.txt.*Open file/ });
  await expect(file).toBeVisible();

  shop.passTime(3 * HOUR);
  const refused = mai.waitForResponse((response) => response.status() === 403);
  await mai.getByRole('button', { name: 'Open photo' }).click();
  await refused;
  await expect(mai.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  await mai.getByRole('button', { name: 'Close', exact: true }).click();

  const [download] = await Promise.all([mai.waitForEvent('download'), file.click()]);
  const saved = await (await download.createReadStream()).toArray();
  expect(Buffer.concat(saved).toString()).toBe('two boxes');
});

test('a photo that will not load offers Retry', async ({ shop, phoneOf }) => {
  const lina = await shop.chat('telegram');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  await mai.route('**/media/**', (route) => route.abort());

  await lina.write(await samples.photo());
  const broken = mai.getByRole('button', { name: /Could not load/ });
  await expect(broken).toBeVisible();
  await mai.unrouteAll();
  await broken.click();

  await expectLoaded(mai.getByRole('button', { name: 'Open photo' }).locator('img'));
});

test('a voice message plays to its end, and what cannot play is offered as a file', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  const play = mai.getByRole('button', { name: 'Play: Voice message' });

  await lina.write(await samples.voice());
  // Watched from inside the page, since it shows for two seconds only.
  const underWay = mai.waitForFunction(() => /0:0[12] \/ 0:03/.test(document.body.textContent));
  await Promise.all([underWay, play.click()]);
  await expect(play).toContainText('0:00 / 0:03');

  await lina.write(asFile('voice', 'audio/ogg', undefined, 'not a recording'));
  await expect(play).toHaveCount(2);
  await play.last().click();
  await expect(mai.getByRole('button', { name: /Cannot be played here.*Open file/ })).toBeVisible();

  await lina.write(asFile('video', 'video/mp4', undefined, 'not a video'));
  await mai.getByRole('button', { name: /Play video/ }).click();
  await expect(mai.getByRole('dialog', { name: 'Video' })).toContainText('cannot be played here');
});
