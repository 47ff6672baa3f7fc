import fc from 'fast-check';
import { expect, test } from 'vitest';
import { channels } from '../../channels/index.js';
import { receive } from '../../services/inbound/receive.js';
import { openShop } from '../support/index.js';

/** `itemOf(writer, text)` is what a webhook would bring, and `store(items)` what it then does. */
async function openIntake() {
  const shop = await openShop();
  const { context } = shop.server;
  const { id } = shop.accounts.whatsapp;
  const account = await context.store.installation().channelAccounts.get('whatsapp', id);
  let serial = 0;
  return {
    shop,
    newWriter() {
      serial += 1;
      const name = `Buyer ${serial}`;
      return { name, ...shop.customer('whatsapp', { name, phone: `+${84_901_230_000 + serial}` }) };
    },
    itemOf: (writer, text) => channels.whatsapp.read(writer.compose(text))[0],
    store: (items) => receive(context, account, items),
    async chatOf({ name }) {
      const rows = await shop.mai.inbox('limit=100');
      const [row, ...others] = rows.filter(({ customer }) => customer.name === name);
      expect(others).toEqual([]);
      const messages = row ? await shop.mai.messages(row.id) : [];
      return { row, texts: messages.map(({ text }) => text) };
    },
  };
}

test('webhooks that arrive together are stored as if one by one, and each copy once', async () => {
  const { shop, newWriter, itemOf, store, chatOf } = await openIntake();
  const step = fc.record({ by: fc.nat(3), isCopy: fc.boolean() });
  const webhooks = fc.array(step, { maxLength: 12 });
  let chats = 0;

  await fc.assert(
    fc.asyncProperty(webhooks, webhooks, async (...bursts) => {
      const writers = Array.from({ length: 4 }, () => ({ ...newWriter(), sent: [] }));
      function itemFor({ by, isCopy }) {
        const { sent } = writers[by];
        if (!isCopy || sent.length === 0) sent.push(itemOf(writers[by], `Line ${sent.length}`));
        return sent.at(-1);
      }
      for (const burst of bursts) await Promise.all(burst.map((one) => store([itemFor(one)])));

      for (const writer of writers.filter(({ sent }) => sent.length > 0)) {
        const { row, texts } = await chatOf(writer);
        const { length } = writer.sent;
        expect(texts).toEqual(writer.sent.map(({ text }) => text));
        expect(row).toMatchObject({ lastSeq: length, unreadCount: length, version: length });
        expect(row.lastMessagePreview).toBe(texts.at(-1));
        chats += 1;
      }
    }),
    { seed: 1, numRuns: 6 },
  );

  const { inboxCounts } = shop.server.context.store.read(shop.organization.id);
  expect(await inboxCounts.byAssignee({ shelves: ['open'] })).toMatchObject([
    { total: chats, unread: chats, waiting: chats },
  ]);
});

test('numbers that change hands within a group lead to the same chats as one by one', async () => {
  const { shop, newWriter, itemOf, store } = await openIntake();
  const step = fc.record({ user: fc.option(fc.nat(2), { freq: 3 }), number: fc.nat(1) });

  /** Which lines ended up in one chat, and whether its customer got a number. */
  async function chatsAfter(steps, storeAll) {
    const lines = [newWriter(), newWriter()];
    const { name } = lines[0];
    const items = steps.map(({ user, number }, at) => {
      const item = itemOf(lines[number], String(at));
      const [, waId] = item.customer.ids;
      const userId = user === null ? undefined : `${name} ${user}`;
      const address = { ...item.customer.address, userId };
      const ids = [userId, waId].filter(Boolean);
      return { ...item, customer: { ...item.customer, name, ids, address } };
    });
    await storeAll(items);
    const chats = [];
    for (const { id, customer } of await shop.mai.inbox('limit=100')) {
      if (customer.name !== name) continue;
      const texts = (await shop.mai.messages(id)).map(({ text }) => text);
      chats.push(`${texts} ${customer.phoneE164 !== null}`);
    }
    return chats.sort();
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 8 }), async (steps) => {
      const oneByOne = await chatsAfter(steps, async (items) => {
        for (const item of items) await store([item]);
      });
      expect(oneByOne).not.toEqual([]);
      expect(await chatsAfter(steps, store)).toEqual(oneByOne);
    }),
    { seed: 1, numRuns: 8 },
  );
});

test('a new customer and chat are returned exactly as they are stored', async () => {
  const shop = await openShop();
  const { store } = shop.server.context;
  const account = { id: shop.accounts.whatsapp.id, kind: 'whatsapp' };

  const added = await store.transaction(shop.organization.id, async (tx) => {
    const customer = await tx.customers.add({ name: 'Lina', namedBy: 'agent', source: 'walk_in' });
    return [customer, await tx.conversations.add({ account, customer, address: {} })];
  });

  const { customers, conversations } = store.read(shop.organization.id);
  expect([await customers.get(added[0].id), await conversations.get(added[1].id)]).toEqual(added);
});

test('a webhook that cannot be stored costs those that came with it nothing', async () => {
  const { newWriter, itemOf, store, chatOf } = await openIntake();
  const [lina, niran] = [newWriter(), newWriter()];
  await store([itemOf(lina, 'Hello'), itemOf(niran, 'Hello')]);

  const outcomes = await Promise.allSettled([
    store([itemOf(lina, 'Before')]),
    store([{ ...itemOf(niran, 'Broken'), text: null }]),
    store([itemOf(lina, 'After')]),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect((await chatOf(lina)).texts).toEqual(['Hello', 'Before', 'After']);
  expect((await chatOf(niran)).texts).toEqual(['Hello']);
});

test('letters that PostgreSQL refuses cost a group no message', async () => {
  const { newWriter, itemOf, store, chatOf } = await openIntake();
  const lina = newWriter();
  const written = ['a\0b', 'a\ud83db', 'a\\u0000b'];

  await store(written.map((text) => ({ ...itemOf(lina, 'Hello'), text })));

  const [withNul, withHalf, spelledOut] = (await chatOf(lina)).texts;
  expect(withNul).toMatch(/^a.b$/);
  expect(withHalf).toMatch(/^a\ufffd+b$/);
  expect(spelledOut).toBe('a\\u0000b');
});
