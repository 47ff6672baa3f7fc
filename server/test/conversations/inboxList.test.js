import fc from 'fast-check';
import { expect, test } from 'vitest';
import { channelKinds } from '../../../rules/channels.js';
import { sorts, statuses, statusFilters, views } from '../../../rules/conversations.js';
import { inboxRows } from '../../../rules/inboxRows.js';
import { openShop } from '../support/index.js';
import { patchChat, put } from '../support/teamwork.js';

const optional = (...values) => fc.constantFrom(undefined, ...values);
const idsOf = (rows) => rows.map(({ id }) => id);
const queryOf = (filters) =>
  new URLSearchParams(Object.entries(filters).filter(([, value]) => value));

async function everyPage(agent, filters, betweenPages) {
  const rows = [];
  for (let cursor = ''; cursor !== null; await betweenPages?.()) {
    const { body } = await agent.get(`/conversations?${queryOf({ ...filters, cursor, limit: 3 })}`);
    rows.push(...body.items);
    cursor = body.nextCursor;
  }
  return rows;
}

async function dozenChats(shop) {
  const chats = [];
  for (let n = 0; n < 12; n += 1) {
    chats.push(await shop.chat(channelKinds[n % 4], { name: n % 3 ? 'Lina' : 'Niran' }));
  }
  return chats;
}

test('after any day of work, each filter lists and counts what the app works out', async () => {
  const shop = await openShop({ env: { REQUESTS_PER_MINUTE: '100000' } });
  const { mai, dara, somchai } = shop;
  const chats = await dozenChats(shop);
  // A name that many have is looked for in another way than one that few have.
  for (let n = 10; n < 50; n += 1)
    await mai.post('/customers', { name: 'Lina', phone: `09012345${n}`, source: 'walk_in' });
  const { body: label } = await somchai.post('/labels', { name: 'VIP' });
  const change = (changes) => (chat) => patchChat(somchai, chat, changes);
  const deeds = [
    (chat) => chat.write('Hello again'),
    (chat) => mai.reply(chat.id, 'Hello'),
    (chat) => mai.post(`/conversations/${chat.id}/read`, { seq: 1000 }),
    (chat) => mai.post(`/conversations/${chat.id}/unread`),
    ...Array(3).fill((chat) => put(mai, `/conversations/${chat.id}/labels/${label.id}`)),
    (chat) => mai.delete(`/conversations/${chat.id}/labels/${label.id}`),
    ...[mai.id, dara.id, null].map((assigneeId) => change({ assigneeId })),
    ...statuses.map((status) => change({ status })),
    change({ snooze: { until: null } }),
    change({ spam: true }),
    ...['Lina', 'Niran'].map(
      (name) => (chat) => mai.patch(`/customers/${chat.customerId}`, { name }),
    ),
  ];
  const day = fc.tuple(fc.constantFrom(...deeds), fc.constantFrom(...chats));
  for (const [deed, chat] of fc.sample(day, { seed: 7, numRuns: 150 })) await deed(chat);
  const rows = await mai.inbox();

  const anyFilters = fc.record({
    view: fc.constantFrom(...views),
    sort: fc.constantFrom(...sorts),
    status: optional(undefined, ...Object.keys(statusFilters)),
    channel: optional(undefined, undefined, ...channelKinds.slice(2)),
    labelId: optional(label.id),
    needs: optional(undefined, 'waiting', 'unread'),
    assigneeId: optional(undefined, dara.id),
    q: fc.constantFrom('', 'lina', 'niran'),
  });
  await fc.assert(
    fc.asyncProperty(anyFilters, async (filters) => {
      expect(idsOf(await everyPage(mai, filters))).toEqual(idsOf(inboxRows(rows, filters, mai)));

      const { q, sort, ...narrowing } = filters;
      const { body: sizes } = await mai.get(`/conversations/counts?${queryOf(narrowing)}`);
      for (const needs of ['waiting', 'unread'])
        expect(sizes.needs[needs]).toBe(inboxRows(rows, { ...filters, needs, q: '' }, mai).length);

      const { status, channel, labelId } = filters;
      const counted = { status, channel, labelId, sort: 'latest', q: '' };
      const [mine, unassigned, all] = views.map((view) =>
        inboxRows(rows, { ...counted, view }, mai),
      );
      expect((await mai.get(`/conversations/counts?${queryOf(counted)}`)).body).toMatchObject({
        mine: mine.length,
        unassigned: unassigned.length,
        all: all.length,
        unread: [...mine, ...unassigned].filter(({ unreadCount }) => unreadCount).length,
      });
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('paging neither skips nor repeats while customers write', async () => {
  const shop = await openShop();
  const chats = await dozenChats(shop);

  const rows = await everyPage(shop.mai, { status: 'active' }, async () => {
    await chats.at(-1).write('And another thing');
    await shop.chat('telegram');
  });

  expect(idsOf(rows)).toEqual(idsOf(chats).reverse());
});

test('longest waiting puts the oldest wait first and answered chats last', async () => {
  const { mai, chat } = await openShop();
  const [answered, first, second] = [
    await chat('tiktok'),
    await chat('tiktok'),
    await chat('tiktok'),
  ];
  await mai.reply(answered.id, 'Hello');
  await first.write('Hello?');

  expect(idsOf(await mai.inbox('sort=waiting'))).toEqual(idsOf([first, second, answered]));
});

test('search finds names in any script and phones in any form, closed chats too', async () => {
  const { mai, chat } = await openShop();
  const hong = await chat('whatsapp', { name: 'Đặng Thị Hồng', phone: '+84901234567' });
  const somchai = await chat('telegram', { name: 'สมชาย ใจดี' });
  const sokha = await chat('telegram', { name: 'សុខា' });
  await patchChat(mai, hong, { status: 'closed' });

  const found = ['dang hong', '0901 234', 'ชาย', 'សុខា', '%'].map(async (q) =>
    idsOf(await mai.inbox(queryOf({ q }))),
  );
  expect(await Promise.all(found)).toEqual([[hong.id], [hong.id], [somchai.id], [sokha.id], []]);
});
