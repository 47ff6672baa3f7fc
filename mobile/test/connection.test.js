import { api } from '../src/redux/api';
import { selectIsConnected, selectIsLive, selectIsOffline } from '../src/redux/connection';
import { selectConversation } from '../src/redux/conversations';
import '../src/redux/endpoints/customers';
import '../src/redux/endpoints/orders';
import { queuedMessageDiscarded, queuedMessageResent } from '../src/redux/sendQueue';
import { selectMe } from '../src/redux/session';
import { eventually, openHeadlessAppBehindNetwork } from './support/headlessApp';
import { openRemoteShop } from './support/remoteShop';

const PHOTO = {
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  name: 'tea.png',
  mimeType: 'image/png',
  size: 70,
};
const NEVER = 3_600_000;

async function openDay({ env, timings } = {}) {
  const shop = await openRemoteShop({ env });
  const mai = await openHeadlessAppBehindNetwork(shop, 'mai', timings);
  const lina = await shop.chat('telegram');
  await eventually(() => expect(mai.texts(lina)).toEqual(['Hello']));
  const goOffline = () => (mai.network.set('down'), mai.until(selectIsOffline));
  const expectReplies = (...texts) =>
    eventually(async () => expect([await lina.replies(), mai.queue()]).toEqual([texts, []]));
  const expectSeen = (text) => eventually(() => expect(mai.texts(lina)).toContain(text));
  return { shop, mai, lina, goOffline, expectReplies, expectSeen };
}

test('a reply, a closed chat and a cancelled order all arrive after ten minutes away', async () => {
  const { shop, mai, lina, goOffline, expectSeen } = await openDay();
  const niran = await shop.chat('whatsapp', { name: 'Niran' });
  const order = await shop.run(
    (s, id) =>
      s.dara
        .post('/orders', {
          customerId: s.chats[id].customerId,
          items: [{ name: 'Tea', qty: 1, unitPrice: 5 }],
        })
        .then(({ body }) => body),
    lina.id,
  );
  await mai.dispatch(api.endpoints.order.initiate(order.id));
  await goOffline();

  await shop.run(
    (s, ids) =>
      Promise.all([
        s.dara.reply(ids.lina, 'On its way'),
        s.dara.patch(`/conversations/${ids.niran}`, { status: 'closed' }),
        s.dara.post(`/orders/${ids.order}/cancel`),
      ]).then(() => s.passTime(600_000)),
    { lina: lina.id, niran: niran.id, order: order.id },
  );
  mai.network.set('good');

  await expectSeen('On its way');
  await eventually(() => {
    expect(mai.select(selectConversation, niran.id).status).toBe('closed');
    expect(mai.select(api.endpoints.order.select(order.id)).data.status).toBe('cancelled');
  });
});

test("a phone whose clock is ahead of the server's, and whose token ran out, misses nothing", async () => {
  const { shop, mai, lina, expectSeen } = await openDay();
  await mai.app.save();
  mai.kill();
  await shop.run((s) => s.passTime(-300_000));
  await lina.write('While locked');
  await shop.run((s) => s.passTime(3_600_000));

  await mai.start();
  await expectSeen('While locked');
  expect(mai.select(selectMe)).not.toBeNull();
});

test('a socket that falls silent without closing is replaced', async () => {
  const { mai, lina, expectSeen } = await openDay({
    env: { HEARTBEAT_SECONDS: '0.2' },
    timings: { answerMs: 500, connectMs: 1000 },
  });
  mai.network.set('silent');
  await lina.write('Anyone there?');
  await mai.until(selectIsOffline);

  mai.network.set('good');
  await expectSeen('Anyone there?');
});

test('a reply whose acknowledgement is lost is repeated over HTTP, and is stored and sent once', async () => {
  const { mai, lina, expectReplies } = await openDay({
    timings: { answerMs: 200, connectMs: 1000 },
  });
  mai.network.set('deaf');
  await mai.send(lina, 'Two boxes');
  await eventually(async () => expect(await lina.replies()).toEqual(['Two boxes']));
  expect(mai.queue()).toHaveLength(1);

  mai.network.set('noSockets');
  await expectReplies('Two boxes');
  expect(mai.texts(lina)).toEqual(['Hello', 'Two boxes']);
});

test('replies and a photo queued offline outlast the app and go out in order, but for a discarded one', async () => {
  const { shop, mai, lina, goOffline } = await openDay();
  await goOffline();
  const ids = await Promise.all([
    mai.send(lina, 'Size M'),
    mai.send(lina, 'This one', PHOTO),
    mai.send(lina, 'Oops'),
    mai.send(lina, 'OK?'),
  ]);
  mai.dispatch(queuedMessageDiscarded(ids[2]));
  await mai.app.save();
  await mai.restart();
  expect(mai.queue()[1].attachments).toMatchObject([{ type: 'photo', url: PHOTO.uri }]);

  mai.network.set('good');
  await eventually(async () => {
    const stored = await shop.run((s, id) => s.dara.messages(id), lina.id);
    expect(stored.filter(({ clientId }) => clientId)).toMatchObject([
      { text: 'Size M', state: 'sent' },
      { text: 'This one', state: 'sent', attachments: [{ type: 'photo' }] },
      { text: 'OK?', state: 'sent' },
    ]);
  });
  expect(await lina.replies()).toHaveLength(3);
  expect(await mai.device.unsentFiles.uriOf(ids[1])).toBeNull();
});

test("a refusal pauses only its own chat, while the server's own failure is tried again unasked", async () => {
  const { shop, mai, lina, expectReplies } = await openDay();
  const niran = await shop.chat('telegram', { name: 'Niran' });
  const clientId = await mai.send(lina, 'x'.repeat(4001));
  await mai.send(lina, 'Second');
  await mai.send(niran, 'Elsewhere');
  await eventually(async () => {
    expect(await niran.replies()).toEqual(['Elsewhere']);
    expect(mai.queue()).toMatchObject([{ problem: { code: 'text_too_long' } }, { problem: null }]);
  });

  await shop.run(({ server: { context } }) => {
    const { transaction } = context.store;
    let failures = 3;
    context.log.level = 'silent';
    context.store.transaction = (...values) =>
      failures-- > 0 ? Promise.reject(new Error('The database is away')) : transaction(...values);
  });
  mai.dispatch(queuedMessageResent({ clientId, changes: { text: 'First' } }));
  await expectReplies('First', 'Second');
});

test("the server's answer, not the system's hint, decides what is offline", async () => {
  const timings = { firstWaitMs: NEVER, longestWaitMs: NEVER };
  const { mai, lina, expectReplies } = await openDay({ timings });
  mai.device.hint();
  await mai.send(lina, 'Still here');
  await expectReplies('Still here');
  expect(mai.select(selectIsLive)).toBe(true);

  mai.network.set('silent');
  mai.device.hint();
  await mai.until(selectIsOffline);

  mai.network.set('good');
  mai.device.hint();
  await mai.until(selectIsLive);
});

test('where sockets are blocked, messages come and go over HTTP', async () => {
  const { mai, lina, expectReplies, expectSeen } = await openDay();
  mai.network.set('noSockets');
  await lina.write('Any oolong?');
  await mai.send(lina, 'Yes');

  await expectSeen('Any oolong?');
  await expectReplies('Yes');
  await mai.until((state) => selectIsConnected(state) && !selectIsLive(state));
});

test('with no screen and no socket, one sync catches up and sends the queue', async () => {
  const timings = { firstWaitMs: NEVER, longestWaitMs: NEVER };
  const { mai, lina } = await openDay({ timings });
  mai.network.set('down');
  await mai.until((state) => !selectIsLive(state));
  await lina.write('Any oolong?');
  await mai.send(lina, 'Yes');
  expect(await mai.app.sync()).toBe(false);

  mai.network.set('noSockets');
  expect(await mai.app.sync()).toBe(true);
  expect([mai.texts(lina), mai.queue()]).toEqual([['Hello', 'Any oolong?', 'Yes'], []]);
});
