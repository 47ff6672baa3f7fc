import { expect, test } from 'vitest';
import { messageIndexOf } from '../../db/messageIndex.js';
import { openShop, until } from '../support/index.js';
import { answered, pdf, upload } from '../support/messages.js';

const page = async (agent, q, more = '') =>
  (await agent.get(`/messages?q=${encodeURIComponent(q)}${more}`)).body;
const texts = async (...asked) => (await page(...asked)).items.map(({ text }) => text);

test('words are found without accents or case, by their start, in any order and without spaces', async () => {
  const shop = await openShop();
  const { mai } = shop;
  const lines = [
    'Giao đến 12 Lê Lợi, Đà Lạt nhé ❤️',
    'มีชาอู่หลงที่ผู้ใหญ่ชอบไหมคะ size XL',
    'តើមាន\u200bតែម្លិះទេ?',
    'Internationalisation "or" near*',
    'Gọi 0934.567.890',
  ];
  const lina = await shop.chat('telegram', undefined, lines[0]);
  for (const line of lines.slice(1)) await lina.write(line);
  await until(async () => (await mai.messages(lina.id)).length === lines.length);

  for (const [typed, at] of [
    ['LAT da', 0],
    ['loi 12 gi', 0],
    ['Ðà lạt'.normalize('NFD'), 0],
    ['❤', 0],
    ['อู่หลง', 1],
    ['xl ผู้ใหญ่ ชา', 1],
    ['ម្លិះ', 2],
    ['មានតែ', 2],
    ['internationalis', 3],
    ['"OR" NEAR(', 3],
    ['0934567890', 4],
    ['093 456 7890', 4],
  ])
    expect(await texts(mai, typed), typed).toEqual([lines[at]]);
  for (const typed of ['iao', 'giao xl', 'อูหลง', 'internationalize', '%', ''])
    expect(await texts(mai, typed), typed).toEqual([]);
});

test('a whole phone number is found in its local and its international form', async () => {
  const shop = await openShop();
  const lines = ['+84 912 345 678', 'sdt 0912.345.678', 'Zalo 84912345678', '0912 345 679'];
  const lina = await shop.chat('whatsapp', undefined, lines[0]);
  for (const line of lines.slice(1)) await lina.write(line);
  const newestFirst = lines.slice(0, 3).reverse();

  for (const typed of [
    '0912345678',
    '+84912345678',
    '091 234 5678',
    '(+84) 912-345-678',
    '84912345678',
  ])
    expect(await texts(shop.mai, typed), typed).toEqual(newestFirst);
  expect(await texts(shop.mai, 'sdt +84 912 345 678')).toEqual([lines[1]]);
  const { nextCursor } = await page(shop.mai, '0912345678', '&limit=2');
  expect(await texts(shop.mai, '0912345678', `&cursor=${nextCursor}`)).toEqual([lines[0]]);
});

test('captions, file names and notes are found, newest first, in one chat or all', async () => {
  const shop = await openShop();
  const { mai } = shop;
  const other = await shop.addShop('other');
  await other.chat('telegram', undefined, 'Hóa đơn của người khác');
  const lina = await shop.chat('whatsapp', undefined, 'Cho xin hóa đơn');
  const { body: file } = await upload(shop, pdf);
  await answered(mai, lina, 'Here it is', { mediaId: file.id });
  await mai.reply(lina.id, 'Hoa don sent', { kind: 'note' });
  await shop.chat('whatsapp', { name: 'Bopha', phone: '+85512345678' }, 'hoa đơn?');

  const first = await page(mai, 'hoa don', '&limit=3');
  expect(first.items).toMatchObject([
    { text: 'hoa đơn?', channel: 'whatsapp', customer: { name: 'Bopha' } },
    { kind: 'note' },
    { text: 'Here it is' },
  ]);
  expect(await page(mai, 'hoa don', `&cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ text: 'Cho xin hóa đơn' }],
    nextCursor: null,
  });
  expect(await texts(mai, 'hoa', `&conversationId=${lina.id}`)).toHaveLength(3);
  expect(await texts(mai, 'here pdf')).toEqual(['Here it is']);
  expect((await mai.get(`/conversations/${lina.id}/files`)).body.items).toMatchObject([
    { attachments: [{ name: pdf.name }] },
  ]);
});

test('edited and deleted words leave the index', async () => {
  const shop = await openShop();
  const { mai, organization, server } = shop;
  const lina = await shop.chat('whatsapp', undefined, 'Two kettles');
  const written = lina.latest();
  expect(await texts(mai, 'kettle')).toHaveLength(1);
  const { db } = server.context.store.read(organization.id);
  const indexed = (word) =>
    messageIndexOf(db).find(organization.id, { terms: [word], before: 2 ** 53 - 1, limit: 5 });

  await lina.edit(written, 'Three cups');
  expect(await indexed('kettles')).toEqual([]);
  expect(await texts(mai, 'cups')).toEqual(['Three cups']);
  await lina.remove(written);
  expect(await indexed('cups')).toEqual([]);
  expect(await texts(mai, 'cups')).toEqual([]);
});

test('history from before the index is indexed in the background', async () => {
  const shop = await openShop();
  const { id: conversationId } = await shop.chat('whatsapp');
  await shop.server.context.store.transaction(shop.organization.id, async ({ db, messages }) => {
    const old = { conversationId, direction: 'in', state: 'received' };
    for (let seq = 2; seq <= 600; seq += 1)
      await messages.add({ ...old, seq, createdAt: seq * 1000, text: `Order n${seq}x` });
    await db.deleteFrom('messagesToIndex').execute();
    await db.deleteFrom('facts').where('name', '=', 'messagesToIndexBefore').execute();
  });

  await shop.restart();

  await until(async () => (await texts(shop.mai, 'n2x')).length === 1);
  expect(await texts(shop.mai, 'order', '&limit=1')).toEqual(['Order n600x']);
});

test("a long queue for the index is drained whichever shop has it, and the others' follow", async () => {
  const shop = await openShop();
  const other = await shop.addShop('other');
  await shop.chat('whatsapp');
  const { id: conversationId } = await other.chat('whatsapp');
  const { store } = shop.server.context;
  await store.transaction(other.organization.id, async ({ messages }) => {
    const received = { conversationId, direction: 'in', state: 'received' };
    for (let seq = 2; seq <= 600; seq += 1)
      await messages.add({ ...received, seq, text: `Order n${seq}x` });
  });

  await until(async () => (await store.installation().messagesToIndex.longestQueue(1)).total === 0);
  expect(await texts(other.mai, 'n2x')).toEqual(['Order n2x']);
});

test('a chat is read around and after any message', async () => {
  const shop = await openShop();
  const lina = await shop.chat('whatsapp');
  for (let seq = 2; seq <= 12; seq += 1) await lina.write(`Line ${seq}`);
  const read = async (query) =>
    (await shop.mai.get(`/conversations/${lina.id}/messages?limit=4&${query}`)).body;
  const seqs = async (query) => (await read(query)).items.map(({ seq }) => seq);

  expect(await seqs('around=7')).toEqual([5, 6, 7, 8]);
  expect(await seqs('around=1')).toEqual([1, 2, 3, 4]);
  expect(await seqs('around=12')).toEqual([9, 10, 11, 12]);
  expect(await seqs(`cursor=${(await read('around=7')).nextCursor}`)).toEqual([1, 2, 3, 4]);
  expect(await seqs('after=0')).toEqual([1, 2, 3, 4]);
  expect(await seqs(`after=5&cursor=${(await read('after=5')).nextCursor}`)).toEqual([10, 11, 12]);
});
