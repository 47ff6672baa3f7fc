import { api } from '../src/redux/api';
import { selectCursor, selectIsLive, selectIsOffline } from '../src/redux/connection';
import {
  conversationsReceived,
  selectConversation,
  selectConversationsById,
} from '../src/redux/conversations';
import '../src/redux/endpoints/agents';
import '../src/redux/endpoints/media';
import '../src/redux/endpoints/customers';
import '../src/redux/endpoints/orders';
import { messagesReceived, selectMessages } from '../src/redux/messages';
import { selectMe } from '../src/redux/session';
import { leave } from '../src/redux/signIn';
import { selectToast } from '../src/redux/toast';
import { eventually, openHeadlessApp } from './support/headlessApp';
import { openStandIn } from './support/standInServer';

const row = (n, more) => ({
  id: `c${n}`,
  version: 1,
  status: 'open',
  assigneeId: null,
  lastMessageAt: new Date(n * 1000).toISOString(),
  ...more,
});
const message = (n, seq, more) => ({
  id: `m${n}.${seq}`,
  conversationId: `c${n}`,
  seq,
  version: 1,
  text: 'Hi',
  ...more,
});
const range = (length) => Array.from({ length }, (_, n) => n);

async function openPhone(timings) {
  const server = openStandIn();
  const mai = await openHeadlessApp(server, 'mai', server.newDevice(), timings);
  const { storage } = mai.device;
  const cacheKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith('cache/'));
  const goOffline = () => (server.setUp(false), mai.until(selectIsOffline));
  const ask = (name, filters) => mai.dispatch(api.endpoints[name].initiate(filters));
  const shown = (name, filters) => mai.select(api.endpoints[name].select(filters));
  return { server, mai, storage, cacheKeys, goOffline, ask, shown };
}

test('an older version of a row never replaces a newer one', async () => {
  const { server, mai } = await openPhone();
  server.emit('conversation.updated', row(7, { version: 3, assigneeId: 'dara' }));
  server.emit('conversation.updated', row(7, { version: 2 }));
  mai.dispatch(conversationsReceived([row(7, { version: 2 })]));

  expect(Object.values(mai.select(selectConversationsById))).toMatchObject([
    { assigneeId: 'dara' },
  ]);
});

test("a message's change that overtakes its page is not lost", async () => {
  const { server, mai } = await openPhone();
  server.emit('message.state', message(1, 4, { version: 2, state: 'failed' }));
  expect(mai.select(selectMessages, 'c1')).toEqual([]);

  mai.dispatch(messagesReceived([message(1, 4, { state: 'sent' })]));
  expect(mai.select(selectMessages, 'c1')).toMatchObject([{ state: 'failed' }]);
});

test('5,000 chats of 50 Khmer messages stay within the cap, and a queued message outlasts even a corrupt cache', async () => {
  const { mai, storage, cacheKeys, goOffline } = await openPhone();
  await goOffline();
  const text = 'សួស្តី តើមានតែបៃតងទេ? '.repeat(5);
  const timelines = range(5000).map((n) => [
    `c${n}`,
    range(50).map((seq) => message(n, seq + 1, { text })),
  ]);
  mai.dispatch(conversationsReceived(range(5000).map((n) => row(n, { lastMessagePreview: text }))));
  for (const [, messages] of timelines) mai.dispatch(messagesReceived(messages));
  await mai.send({ id: 'c0' }, 'Two boxes');
  await mai.app.save();

  const sizes = await Promise.all(
    (await cacheKeys()).map(async (key) => Buffer.byteLength(await storage.getItem(key))),
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2_001_000);

  await mai.restart();
  expect(Object.keys(mai.select(selectConversationsById))).toHaveLength(500);
  for (const id of ['c4999', 'c0']) expect(mai.select(selectMessages, id).at(-1).seq).toBe(50);
  expect(mai.queue()).toMatchObject([{ body: { text: 'Two boxes' } }]);

  mai.kill();
  await storage.setItem('cache/messages3', '[[{"id":');
  await mai.start();
  expect([mai.select(selectConversationsById), mai.select(selectCursor)]).toEqual([{}, null]);
  expect(mai.queue()).toMatchObject([{ body: { text: 'Two boxes' } }]);
  expect(mai.select(selectMe).id).toBe('mai');
});

test("a later release's cache is dropped, and the queue is kept", async () => {
  const { server, mai, storage, goOffline } = await openPhone();
  server.emit('conversation.updated', row(1));
  await goOffline();
  await mai.send({ id: 'c1' }, 'Two boxes');
  await mai.app.save();
  mai.kill();
  const index = JSON.parse(await storage.getItem('cache/index'));
  await storage.setItem('cache/index', JSON.stringify({ ...index, format: 99 }));

  await mai.start();

  expect(mai.select(selectConversationsById)).toEqual({});
  expect(mai.queue()).toMatchObject([{ body: { text: 'Two boxes' } }]);
});

test('one change rewrites one part, and a write cut short at any point loses no event', async () => {
  const { server, mai, storage } = await openPhone({ cacheMs: 3_600_000 });
  for (const n of range(40)) server.emit('conversation.updated', row(n));
  await mai.app.save();
  const { setItem } = storage;
  let written = [];
  let allowed = Infinity;
  storage.setItem = (key, value) => {
    if (key.startsWith('cache/') && written.push(key) > allowed) mai.kill();
    else setItem(key, value);
  };
  await mai.restart();
  await mai.until(selectIsLive);

  server.emit('conversation.updated', row(5, { version: 2 }));
  await mai.app.save();
  expect(written).toEqual([expect.stringMatching(/conversations\d/), 'cache/index']);

  for (const cutAfter of range(9)) {
    [written, allowed] = [[], cutAfter];
    const rows = range(40).map((n) => row(n, { version: 3 + cutAfter }));
    for (const changed of rows) server.emit('conversation.updated', changed);
    mai.app.save();
    await eventually(() => expect(written).toHaveLength(cutAfter + 1));

    allowed = Infinity;
    await mai.start();
    await mai.until(selectIsLive);
    expect(rows.map(({ id }) => mai.select(selectConversation, id))).toEqual(rows);
    await mai.app.save();
  }
});

test('any list outlasts a restart, an event and a failed refresh, and loads again once it can', async () => {
  const { server, mai, goOffline, ask, shown } = await openPhone();
  const pageOf = (...items) => ({ items, nextCursor: null });
  server.answers['/orders'] = pageOf({ id: 'o1', status: 'active' });
  const first = ask('orders', {});
  await first;
  first.unsubscribe();
  server.answers['/orders'] = pageOf({ id: 'o1', status: 'cancelled' });
  server.emit('order.updated', { id: 'o1' });
  await goOffline();
  await mai.app.save();
  await mai.restart();

  await ask('orders', {});
  expect(shown('orders', {})).toMatchObject({
    isError: true,
    data: { pages: [{ items: [{ status: 'active' }] }] },
  });

  server.setUp(true);
  await eventually(() =>
    expect(shown('orders', {}).data.pages).toEqual([server.answers['/orders']]),
  );
});

test('searches, short-lived addresses and deleted records are not kept', async () => {
  const { server, mai, ask } = await openPhone();
  server.answers['/customers'] = { items: [], nextCursor: null };
  server.answers['/messages/m1'] = { attachments: [] };
  server.answers['/orders/o1'] = { id: 'o1' };
  const order = ask('order', 'o1');
  await Promise.all([order, ask('customers', { q: 'li' }), ask('freshMessage', 'm1')]);
  const saved = () => mai.select((state) => state.savedQueries.answers.map(({ key }) => key));
  expect(saved()).toEqual(['order("o1")']);

  delete server.answers['/orders/o1'];
  await order.refetch();
  expect(saved()).toEqual([]);
});

test('a long catch-up draws and refetches a few times, not once per event', async () => {
  const { server, mai, goOffline, ask } = await openPhone();
  server.answers['/agents'] = { items: [] };
  await ask('agents');
  await goOffline();
  for (const n of range(1000)) {
    server.emit('conversation.updated', row(n % 100, { version: n }));
    server.emit('agent.updated', { id: 'dara' });
  }
  const marks = new Set();
  mai.app.startListening({
    type: 'server/agent.updated',
    effect: ({ meta }) => marks.add(meta.isCatchUp),
  });
  const drawn = new Set();
  mai.app.store.subscribe(() => drawn.add(mai.select(selectConversationsById)));
  server.setUp(true);
  await mai.until(selectIsLive);

  await eventually(() =>
    expect(server.requests.filter((url) => url === '/agents')).toHaveLength(2),
  );
  expect(drawn.size).toBeLessThan(10);
  expect([...marks]).toEqual([true]);
  server.emit('agent.updated', { id: 'dara' });
  expect([...marks]).toEqual([true, false]);
});

test('a reset empties the cache and keeps the queue', async () => {
  const { server, mai, goOffline } = await openPhone();
  server.emit('conversation.updated', row(1, { version: 9 }));
  await goOffline();
  await mai.send({ id: 'c1' }, 'Still here');
  server.emit('conversation.updated', row(2));
  server.forget();
  server.setUp(true);

  await eventually(() => expect(mai.texts({ id: 'c1' })).toEqual(['Still here']));
  expect(mai.select(selectConversationsById)).toEqual({});
  expect(mai.select(selectCursor)).toBe(3);
});

test('signing out leaves nothing in storage, not even an answer that was on its way', async () => {
  const { server, mai, storage, ask } = await openPhone();
  server.emit('conversation.updated', row(1, { lastMessagePreview: 'secret' }));
  let answer;
  server.answers['/customers/u1/conversations'] = () =>
    new Promise((resolve) => (answer = resolve));
  ask('customerChats', 'u1');
  await mai.app.save();
  await eventually(() => expect(answer).toBeDefined());

  await mai.dispatch(leave('account_disabled'));
  answer({ items: [row(2, { lastMessagePreview: 'secret' })] });
  await mai.app.save();

  expect(mai.select(selectConversationsById)).toEqual({});
  expect(
    String(await Promise.all((await storage.getAllKeys()).map(storage.getItem))),
  ).not.toContain('secret');
});

test('with storage full, a reply still goes out and the agent is warned', async () => {
  const { mai, storage } = await openPhone();
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key.startsWith('persist:') ? setItem(key, value) : Promise.reject(new Error('disk is full'));
  await mai.restart();

  await mai.send({ id: 'c1' }, 'Two boxes');
  await eventually(() => expect(mai.texts({ id: 'c1' })).toEqual(['Two boxes']));
  expect(mai.select(selectToast)).toMatch(/storage is full/);
});
