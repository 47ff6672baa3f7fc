import sharp from 'sharp';
import { ALLOWED, notificationsOf, tapNotification } from './notifications.js';
import { expect, openChat, sendReply, shown, test } from './support.js';
import { nextConnection } from './moments.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const box = (page) => page.getByRole('textbox', { name: 'Message' });

async function pickPhoto(page) {
  const create = { width: 320, height: 240, channels: 3, background: '#2f6fb5' };
  const buffer = await sharp({ create }).jpeg().toBuffer();
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Choose (a )?photo/).click();
  await (await choosing).setFiles({ name: 'kettle.jpg', mimeType: 'image/jpeg', buffer });
}

test('a refused reply keeps its reason offline, and can be edited or discarded', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  lina.next('send', { answer: 'refusal', times: 2 });
  await sendReply(mai, 'Sise M');
  await expect(shown(mai, 'Failed')).toBeVisible();
  const { failureReason } = (await shop.mai.messages(lina.id)).at(-1);

  await mai.route('**/retry', (route) => route.abort(), { times: 1 });
  await button(mai, 'Retry').click();
  await expect(mai.getByRole('alert')).toHaveCount(2);
  await expect(mai.getByRole('alert').filter({ hasText: failureReason })).toBeVisible();

  await button(mai, 'Edit').click();
  await expect(box(mai)).toHaveValue('Sise M');
  await expect(shown(mai, 'Failed')).toHaveCount(0);
  await sendReply(mai, 'Size M');
  await button(mai, 'Discard').click();
  await mai.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(shown(mai, 'Size M')).toHaveCount(0);
  expect(await shop.mai.conversation(lina.id)).toMatchObject({ notSentCount: 0 });
  expect(lina.replies()).toEqual([]);
});

test('a photo that went without its caption says so, and Retry sends only the caption', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('messenger');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  lina.next('send', {});
  lina.next('send', { answer: 'refusal' });
  await button(mai, 'Attach').click();
  await pickPhoto(mai);
  await mai.getByRole('textbox', { name: 'Message' }).fill('The blue one');
  await button(mai, 'Send').click();

  await expect(shown(mai, 'Photo sent, caption not')).toBeVisible();
  await button(mai, 'Retry').click();

  await lina.untilReply('The blue one');
  expect(lina.received()).toHaveLength(2);
});

test("TikTok's limits are told before sending", async ({ shop, phoneOf }) => {
  await shop.chat('tiktok');
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  await button(mai, 'More actions').click();
  await mai.getByRole('dialog').getByRole('button', { name: 'Quote in reply' }).click();

  await button(mai, 'Attach').click();
  await expect(mai.getByText(/^TikTok takes photos only/)).toBeVisible();
  await pickPhoto(mai);

  await expect(mai.getByText(/^TikTok takes a quote only with words/)).toBeVisible();
});

for (const [size, viewport] of [
  ['a phone', { width: 390, height: 844 }],
  ['a laptop', { width: 1280, height: 800 }],
]) {
  test(`on ${size}, no sheet outlives its chat when another's notification is tapped`, async ({
    shop,
    phoneOf,
  }) => {
    await shop.chat('telegram');
    const niran = await shop.chat('telegram', { name: 'Niran' });
    const mai = await phoneOf('mai', { ...ALLOWED, viewport });

    for (const opener of ['Attach', 'Status: Open', 'Conversation options']) {
      await Promise.all([nextConnection(mai), mai.goto(shop.url)]);
      await openChat(mai, 'Lina Tran');
      await button(mai, opener).click();
      await expect(mai.getByRole('dialog')).toBeVisible();
      await niran.write(`After ${opener}`);
      await expect.poll(notificationsOf(mai)).toEqual([expect.stringContaining(`After ${opener}`)]);

      await tapNotification(mai);

      await expect(mai.getByRole('heading', { name: 'Niran' }).first()).toBeVisible();
      await expect(mai.getByRole('dialog')).toHaveCount(0);
    }
  });
}
