// Searches every table, whatever its name, so that one added later cannot be missed.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { channelKinds } from '../../../rules/channels.js';
import { samples } from '../../../simulator/samples.js';
import { QUICK_BYTES } from '../../db/sqlite/compacting.js';
import { eraseCustomer } from '../../services/erasure/eraseCustomer.js';
import { exportCustomers } from '../../services/spreadsheets/exportCustomers.js';
import { importCustomers } from '../../services/spreadsheets/importCustomers.js';
import scrubbing from '../../workers/jobs/scrubbing.js';
import { addAdministrator } from '../support/admin.js';
import { command } from '../support/command.js';
import { openShop, until } from '../support/index.js';
import { answered, copiedFile, latestIn, pdf, upload } from '../support/messages.js';
import { addWalkIn, boardOf, listOf, postOrder } from '../support/records.js';
import { put } from '../support/teamwork.js';

const WORD = 'Zanzibar';
const PHONES = ['901234567', '987654321'];
// The index of names holds their letters in threes, as hex.
const INDEXED = Buffer.from('nzi').toString('hex');

async function tablesHolding({ server }, pattern) {
  const { db } = server.context.store.installation();
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (pattern.test(rows.flatMap(Object.values).join('\n'))) holding.push(name);
  }
  return holding;
}

const filesIn = (folder) =>
  fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));

// By another process: closing a database file in this one would lift the server's locks on it.
const filesHolding = ({ storage }, pattern) =>
  spawnSync('grep', ['-rliaE', pattern.source, storage.env.DATA_DIR], { encoding: 'utf8' }).stdout;

/** One customer, merged from a chat on every channel and a walk-in, who has left a mark everywhere. */
async function addWellKnownCustomer(shop) {
  const { mai, dara, somchai } = shop;
  const { id } = await addWalkIn(mai, { name: `${WORD} Tran`, phone: `0${PHONES[1]}` });
  const { body: label } = await somchai.post('/labels', { name: 'VIP' });
  const chats = [];
  for (const kind of channelKinds) {
    const phone = kind === 'whatsapp' ? `+84${PHONES[0]}` : undefined;
    const chat = await shop.chat(kind, { name: `${WORD} on ${kind}`, phone }, `I live in ${WORD}`);
    await answered(mai, chat, `We ship to ${WORD}`, { quoteId: (await latestIn(mai, chat)).id });
    await mai.reply(chat.id, `@Dara ${WORD}?`, { kind: 'note', mentions: [dara.id] });
    await put(somchai, `/conversations/${chat.id}/labels/${label.id}`);
    await chat.write(await samples.photo());
    await copiedFile(mai, chat);
    await somchai.post(`/customers/${chat.customerId}/merge`, { intoId: id });
    chats.push(chat);
  }

  const [chat] = chats;
  const file = {
    ...pdf,
    name: `${WORD}.pdf`,
    bytes: Buffer.concat([pdf.bytes, Buffer.from(WORD)]),
  };
  await answered(mai, chat, '', { mediaId: (await upload(shop, file)).body.id });
  await mai.patch(`/customers/${id}`, { address: `1 ${WORD} Street`, notes: `Likes ${WORD}` });
  await mai.post('/deals', { customerId: id, title: WORD, amount: '9' });
  await mai.post('/tasks', { customerId: id, title: WORD, dueAt: '2099-01-01T08:00:00Z' });
  await postOrder(mai, id, { conversationId: chat.id, deliveryNote: `Gate of ${WORD}` });
  await until(async () => (await listOf(mai, `/messages?q=${WORD}`)).length > 0);
  return { id, chats };
}

test('nothing of an erased customer is left in any table, index, event or file', async () => {
  const shop = await openShop();
  const { mai } = shop;
  const other = await shop.chat('telegram', { name: 'Niran' }, 'Still here');
  const { id, chats } = await addWellKnownCustomer(shop);
  const { db } = shop.server.context.store.installation();
  const identities = await db
    .selectFrom('identities')
    .select('externalId')
    .where('conversationId', '!=', other.id)
    .execute();
  const marks = [WORD, INDEXED, ...PHONES, ...identities.map(({ externalId }) => externalId)];
  const theirs = new RegExp(marks.map((mark) => mark.replace(/\W/g, '.')).join('|'), 'i');
  const board = await boardOf(mai);
  const { cursor } = await mai.socket();
  expect((await tablesHolding(shop, theirs)).length).toBeGreaterThan(7);
  expect(filesHolding(shop, theirs)).toContain('media');

  const erase = (...more) => command(shop.storage, ['customer', 'erase', 'lotus', id, ...more]);
  expect((await erase('--confirm', 'yes')).stderr).toContain('cannot be undone');
  expect((await erase('--confirm', id)).stderr).toBe('');

  expect(await tablesHolding(shop, theirs)).toEqual([]);
  expect(filesHolding(shop, theirs)).toBe('');
  expect(filesIn(join(shop.storage.env.DATA_DIR, 'media'))).toEqual([]);
  expect(await listOf(mai, `/messages?q=${WORD}`)).toEqual([]);
  expect(await listOf(shop.dara, '/conversations?needs=mention')).toEqual([]);

  expect(await boardOf(mai)).toEqual(board);
  expect(await listOf(mai, '/orders')).toMatchObject([
    { total: '301.00', customer: { name: 'Erased customer' }, conversationId: chats[0].id },
  ]);
  expect(await mai.conversation(chats[0].id)).toMatchObject({ erased: true, waitingSince: null });
  expect((await mai.get('/conversations/counts?status=active')).body.all).toBe(1);
  expect((await mai.messages(other.id))[0].text).toBe('Still here');
  const { frames } = await mai.socket(cursor);
  expect(frames.slice(-3).map(({ type }) => type)).toEqual(['customer.erased', 'reset', 'ready']);
});

test('an erased record takes no new name or message, and who writes again is a new customer', async () => {
  const shop = await openShop();
  const { mai } = shop;
  const linh = await addAdministrator(shop);
  const chat = await shop.chat('whatsapp', { name: WORD, phone: `+84${PHONES[0]}` });
  const walkIn = await addWalkIn(mai, { phone: `0${PHONES[1]}` });
  const path = `/customers/${chat.customerId}`;
  const { customerId } = chat;
  const { body: order } = await postOrder(mai, customerId);
  const { bytes } = await shop.administer(exportCustomers, { format: 'csv' });
  for (let times = 0; times < 2; times += 1)
    expect((await linh.post(`/admin${path}/erase`)).body).toMatchObject({ erased: true });

  for (const refused of [
    await mai.reply(chat.id, 'Hello?'),
    await mai.patch(path, { name: WORD }),
    await mai.post(`${path}/merge`, { intoId: walkIn.id }),
    await postOrder(mai, customerId, { recipient: { name: WORD } }),
    await mai.patch(`/orders/${order.id}`, { deliveryNote: WORD }),
    await mai.post('/deals', { customerId, title: WORD, amount: '9' }),
    await mai.post('/tasks', { customerId, title: WORD, dueAt: '2099-01-01T08:00:00Z' }),
  ])
    expect(refused.body.code).toBe('customer_erased');
  expect(await shop.administer(importCustomers, { bytes })).toMatchObject({ added: 0 });
  expect(await tablesHolding(shop, new RegExp(WORD))).toEqual([]);
  expect((await listOf(linh, '/admin/audit?action=customer.erased'))[0].by).toBe(linh.email);

  shop.passTime(2000);
  await chat.write('It is me again');
  const [row] = await until(async () => {
    const open = await mai.inbox('status=open');
    return open.length > 0 && open;
  });
  expect([row.id, row.customerId]).not.toContain(chat.id);
  expect(row.customerId).not.toBe(chat.customerId);
});

test("a long chat goes to its last message, and a saved reply's file that it held stays", async () => {
  const shop = await openShop();
  const { mai, somchai } = shop;
  const chat = await shop.chat('telegram');
  const { body: file } = await upload(shop, pdf, somchai);
  await somchai.post('/saved-replies', { shortcut: 'menu', text: 'Menu', mediaIds: [file.id] });
  await answered(mai, chat, '', { mediaId: file.id });
  await Promise.all(Array.from({ length: 450 }, () => mai.reply(chat.id, WORD, { kind: 'note' })));

  await shop.administer(eraseCustomer, { id: chat.customerId });
  expect(await tablesHolding(shop, new RegExp(WORD))).toEqual([]);
  expect((await fetch(shop.url + file.url)).status).toBe(200);
});

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'a file too large to rewrite at once is rewritten by the running server',
  async () => {
    const shop = await openShop();
    const { store } = shop.server.context;
    const chat = await shop.chat('telegram', { name: WORD }, `I live in ${WORD}`);
    const { db } = store.installation();
    // As release 1.0.0 left what it deleted.
    await sql`pragma secure_delete = off`.execute(db);
    await sql`create table ballast as select zeroblob(${sql.lit(QUICK_BYTES)})`.execute(db);
    await sql`create table expired as select ${sql.lit(WORD.repeat(5000))}`.execute(db);
    await sql`drop table expired`.execute(db);
    await sql`pragma secure_delete = on`.execute(db);

    await shop.administer(eraseCustomer, { id: chat.customerId });
    const theirs = new RegExp(`${WORD}|${INDEXED}`);
    expect(filesHolding(shop, theirs)).not.toBe('');
    await scrubbing(shop.server.context).stop();
    expect(filesHolding(shop, theirs)).toBe('');
  },
);
