import { expect, test } from 'vitest';
import { picture } from '../../../simulator/samples.js';
import { openShop } from '../support/index.js';
import { answered, pdf, upload } from '../support/messages.js';

const photo = await picture();
const video = { mimeType: 'video/mp4', bytes: Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom') };

async function templateOf(shop, name, values, file) {
  const mediaId = file && (await upload(shop, file)).body.id;
  return { template: { name, language: 'en', values }, mediaId };
}

test('a template goes in one call with its picture, video or document, however long it is', async () => {
  const shop = await openShop();
  const lina = await shop.chat('whatsapp');
  const send = async (...what) => answered(shop.mai, lina, '', await templateOf(shop, ...what));

  expect(await send('new_arrivals', {}, photo)).toMatchObject({
    state: 'sent',
    text: 'New teas are in.',
    attachments: [{ type: 'photo' }],
  });
  await send('how_to_brew', {}, video);
  await send('invoice', { 1: '7'.repeat(1020) }, pdf);

  expect(lina.received()).toMatchObject([
    { template: 'new_arrivals', file: { type: 'photo' } },
    { template: 'how_to_brew', file: { type: 'video' } },
    { template: 'invoice', file: { type: 'file', name: pdf.name } },
  ]);
});

test("a coupon's code reaches its button, and a link's value is encoded", async () => {
  const shop = await openShop();
  const lina = await shop.chat('whatsapp');
  const send = async (...what) => answered(shop.mai, lina, '', await templateOf(shop, ...what));

  await send('coupon', { coupon_button1: ' TET10 ' });
  const shipped = await send('shipped', { header_1: '#1', 1: 'A & B', button1_1: 'đơn #1&2' });

  expect(lina.replies()[0]).toMatch(/Copy offer code: TET10$/);
  for (const text of [shipped.text, lina.replies()[1]])
    expect(text).toMatch(/by A & B.*\/t\/%C4%91%C6%A1n%20%231%262$/s);
});

test('a missing or wrong file, a long coupon and a one-time code are refused with the cause', async () => {
  const shop = await openShop();
  const lina = await shop.chat('whatsapp');
  const codeFor = async (...what) =>
    (await shop.mai.reply(lina.id, '', await templateOf(shop, ...what))).body.code;

  expect(await codeFor('new_arrivals', {})).toBe('template_needs_photo');
  expect(await codeFor('invoice', { 1: '7' }, photo)).toBe('template_needs_file');
  expect(await codeFor('order_ready', { 1: 'a', 2: 'b' }, photo)).toBe('one_thing_at_a_time');
  expect(await codeFor('coupon', { coupon_button1: 'X'.repeat(21) })).toBe(
    'template_coupon_too_long',
  );
  expect(await codeFor('sign_in_code', { 1: '1', button1_1: '1' })).toBe('template_unknown');
});

test('a template with a picture can start a chat', async () => {
  const shop = await openShop();
  const walkIn = { name: 'Ana', phone: '+84901234567', source: 'walk_in' };
  const { id } = (await shop.mai.post('/customers', walkIn)).body;
  const ana = shop.customer('whatsapp', walkIn);

  await shop.mai.post(`/customers/${id}/conversations`, {
    accountId: shop.accounts.whatsapp.id,
    clientId: 'k1',
    ...(await templateOf(shop, 'new_arrivals', {}, photo)),
  });

  await ana.untilReply('New teas are in.');
  expect(ana.latest().file.type).toBe('photo');
});
