import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, test } from 'vitest';
import { openShop, until } from '../support/index.js';
import {
  answered,
  gate,
  HOUR,
  LASTING,
  pdf,
  reloaded,
  retried,
  said,
  upload,
} from '../support/messages.js';
import { patchChat } from '../support/teamwork.js';

const problemOn = async (agent, kind) =>
  (await agent.get('/channels')).body.items.find((account) => account.kind === kind).problem;

/** Skips each back-off until `look` finds something. Time moves only between calls, so none outlasts its lease. */
const skippingWaits = (shop, look, atLeastMs = 0) =>
  until(async () => {
    await shop.server.context.store.transaction(shop.organization.id, async ({ db }) => {
      const queued = await db.selectFrom('deliveries').selectAll().where('tries', '>', 0).execute();
      if (queued.length > 0 && queued.every(({ leasedUntil }) => leasedUntil === null))
        shop.passTime(
          Math.max(atLeastMs, Math.min(...queued.map(({ runAt }) => runAt)) - shop.now()),
        );
    });
    return look();
  });

/** Points an account at a port of our own that has just been closed, and returns the way back. */
async function refuseConnections({ server, organization, accounts }, kind) {
  const closed = createServer().listen(0, '127.0.0.1');
  await once(closed, 'listening');
  const apiBase = `http://127.0.0.1:${closed.address().port}`;
  closed.close();
  const { store } = server.context;
  const { id, settings } = await store.read(organization.id).channelAccounts.get(accounts[kind].id);
  const use = (changed) =>
    store.transaction(organization.id, (tx) =>
      tx.channelAccounts.update(id, { settings: changed }),
    );
  await use({ ...settings, apiBase });
  return () => use(settings);
}

test('while WhatsApp refuses connections a banner shows, and afterwards all replies go in order', async () => {
  const shop = await openShop(LASTING);
  const { mai } = shop;
  const chats = [];
  for (const name of ['Lina', 'Bao', 'Niran']) chats.push(await shop.chat('whatsapp', { name }));
  const restore = await refuseConnections(shop, 'whatsapp');
  const began = shop.now();
  for (const { id } of chats) for (const text of ['First', 'Second']) await mai.reply(id, text);

  await skippingWaits(shop, () => shop.now() > began + 100_000);
  expect(await problemOn(mai, 'whatsapp')).toBe('unreachable');
  await restore();
  await skippingWaits(shop, () => chats.every((chat) => chat.replies().length === 2));

  for (const chat of chats) expect(chat.replies()).toEqual(['First', 'Second']);
  expect(await problemOn(mai, 'whatsapp')).toBeNull();
  expect((await mai.inbox()).map((row) => row.notSentCount)).toEqual([0, 0, 0]);
});

test('after an hour a reply fails with those behind it, and a lead sends them all again', async () => {
  const shop = await openShop(LASTING);
  const { mai, somchai } = shop;
  const lina = await shop.chat('whatsapp');
  const accountId = shop.accounts.whatsapp.id;
  const restore = await refuseConnections(shop, 'whatsapp');
  const { body: first } = await mai.reply(lina.id, 'First');
  await mai.reply(lina.id, 'Second');

  await skippingWaits(shop, async () => (await reloaded(mai, first)).state === 'failed', HOUR / 6);

  expect(shop.now() - Date.parse(first.createdAt)).toBeGreaterThan(HOUR - 61_000);
  expect(await mai.conversation(lina.id)).toMatchObject({
    notSentCount: 2,
    waitingSince: expect.any(String),
  });
  expect((await somchai.get('/outages')).body.items).toEqual([
    { accountId, count: 2, unknownCount: 0 },
  ]);
  await restore();
  expect((await mai.post(`/channels/${accountId}/retry`)).status).toBe(403);
  expect((await somchai.post(`/channels/${accountId}/retry`)).body).toEqual({ retried: 2 });
  expect((await somchai.post(`/channels/${accountId}/retry`)).body).toEqual({ retried: 0 });
  await expect.poll(lina.replies).toEqual(['First', 'Second']);
  expect(await mai.conversation(lina.id)).toMatchObject({ notSentCount: 0, waitingSince: null });
});

test("a run of server errors raises the banner; the lead's retry skips what was dealt with", async () => {
  const { mai, somchai, chat, accounts } = await openShop();
  const chats = [];
  for (const name of ['Lina', 'Bao', 'Niran', 'Sokha'])
    chats.push(await chat('telegram', { name }));
  const [lina, bao, niran, sokha] = chats;
  sokha.next('send', { answer: 'refusal' });
  await answered(mai, sokha, 'Refused');
  const lost = [];
  for (const one of [lina, bao, niran]) {
    one.next('send', { answer: 'crash' });
    lost.push(await answered(mai, one, 'Lost'));
  }
  expect(await problemOn(mai, 'telegram')).toBe('unreachable');

  await mai.delete(`/messages/${lost[1].id}`);
  await answered(mai, niran, 'Typed again');
  expect(await problemOn(mai, 'telegram')).toBeNull();

  expect((await somchai.get('/outages')).body.items).toMatchObject([{ count: 1, unknownCount: 1 }]);
  await somchai.post(`/channels/${accounts.telegram.id}/retry`);
  await mai.settled(lost[0]);
  expect(chats.map((one) => one.replies())).toEqual([['Lost'], [], ['Typed again'], []]);
});

test('a refused reply marks its row whatever follows, and goes last when it is retried', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('telegram');
  lina.next('send', { answer: 'refusal' });
  const { body: first } = await mai.reply(lina.id, 'First');
  await answered(mai, lina, 'Second');
  expect((await patchChat(mai, lina, { status: 'closed' })).body.notSentCount).toBe(1);

  await retried(mai, first);

  expect(await mai.conversation(lina.id)).toMatchObject({
    notSentCount: 0,
    lastMessagePreview: 'First',
  });
  expect((await said(mai, lina)).map(({ text }) => text)).toEqual(['Hello', ...lina.replies()]);
  expect(lina.replies()).toEqual(['Second', 'First']);
  expect((await mai.messages(lina.id)).map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5]);
});

test('a reply can be discarded while it waits or once it has failed, and at no other time', async () => {
  const { mai, dara, chat } = await openShop();
  const lina = await chat('telegram');
  const discard = async ({ id }) => (await dara.delete(`/messages/${id}`)).status;
  const slow = gate();
  lina.next('send', { before: slow.wait, answer: 'refusal' });
  const { body: going } = await mai.reply(lina.id, 'Going');
  const { body: waiting } = await mai.reply(lina.id, 'Waiting');
  await slow.reached;

  expect([await discard(going), await discard(waiting)]).toEqual([409, 204]);
  slow.open();
  await mai.settled(going);
  expect([await discard(going), await discard(going)]).toEqual([204, 204]);

  expect(await mai.conversation(lina.id)).toMatchObject({
    notSentCount: 0,
    lastMessagePreview: 'Hello',
    waitingSince: expect.any(String),
  });
  expect((await mai.post(`/messages/${going.id}/retry`)).status).toBe(409);
  expect(await discard(await answered(mai, lina, 'Sent'))).toBe(409);
  expect(await discard((await said(mai, lina))[0])).toBe(409);
  expect(lina.replies()).toEqual(['Sent']);
  expect((await mai.get('/messages?q=going')).body.items).toEqual([]);
});

test('discarding a refused caption leaves its file sent', async () => {
  const shop = await openShop();
  const { mai } = shop;
  const lina = await shop.chat('messenger');
  const { id: mediaId } = (await upload(shop, pdf)).body;
  lina.next('send', {});
  lina.next('send', { answer: 'refusal' });
  const message = await answered(mai, lina, 'Your invoice', { mediaId });
  expect(message).toMatchObject({ state: 'failed', sentPart: 'file' });

  await mai.delete(`/messages/${message.id}`);

  expect(await reloaded(mai, message)).toMatchObject({
    state: 'sent',
    text: '',
    discardedAt: null,
  });
  expect(await mai.conversation(lina.id)).toMatchObject({ notSentCount: 0, waitingSince: null });
});
