import { expect, test } from 'vitest';
import { shopsWithRules } from '../../services/conversations/inboxSettings.js';
import { markLateChats } from '../../services/conversations/lateChats.js';
import { link } from '../support/alerts.js';
import { openShop, until } from '../support/index.js';
import { openUntil, passUntil } from '../support/openingHours.js';
import { historyOf, patchChat, put } from '../support/teamwork.js';

const MINUTE = 60_000;
const env = { ACCESS_TOKEN_SECONDS: String(5 * 86_400) };
const idsOf = (rows) => rows.map(({ id }) => id);
const forYou = async (agent) => (await agent.get('/for-you')).body;
const mention = (agent, chat, colleague) =>
  agent.reply(chat.id, 'Please look', { kind: 'note', mentions: [colleague.id] });

async function failReply(agent, chat) {
  await chat.block();
  return agent.settled((await agent.reply(chat.id, 'Are you there?')).body);
}

test('each need lists and counts its own chats, and a row says who wrote last', async () => {
  const { mai, dara, chat } = await openShop();
  const [read, failed, answered, unread] = [
    await chat('telegram'),
    await chat('telegram'),
    await chat('telegram'),
    await chat('telegram'),
  ];
  await mai.post(`/conversations/${read.id}/read`, { seq: 1 });
  await failReply(mai, failed);
  await dara.reply(answered.id, 'Yes');
  await mention(dara, answered, mai);

  const listed = async (needs) => idsOf(await mai.inbox(`needs=${needs}`));
  expect(await listed('waiting')).toEqual(idsOf([read, failed, unread]));
  expect(await listed('unread')).toEqual([unread.id]);
  expect(await listed('notSent')).toEqual([failed.id]);
  expect(await listed('mention')).toEqual([answered.id]);
  expect(await dara.inbox('needs=mention')).toEqual([]);
  expect((await mai.get('/conversations/counts?needs=waiting')).body).toMatchObject({
    ...{ mine: 1, unassigned: 2, all: 3 },
    needs: { waiting: 3, late: 0, unread: 1, notSent: 1, mention: 1 },
  });
  expect((await mai.get(`/conversations/counts?assigneeId=${dara.id}`)).body).toMatchObject({
    all: 1,
    needs: { waiting: 0, mention: 1 },
  });
  expect(await mai.conversation(answered.id)).toMatchObject({
    lastSenderType: 'agent',
    lastSentBy: dara.id,
  });
});

test('For you holds mentions and hand-overs until seen, failures and tasks until dealt with', async () => {
  const shop = await openShop({ env });
  const { mai, dara, somchai } = shop;
  const [lina, niran] = [await shop.chat('telegram'), await shop.chat('telegram')];
  const [socket, othersSocket] = [await mai.socket(), await dara.socket()];
  const dueAt = new Date(shop.now() + 10 * MINUTE).toISOString();
  const fields = { customerId: lina.customerId, title: 'Call back', dueAt };
  const { body: task } = await mai.post('/tasks', fields);
  await patchChat(somchai, lina, { assigneeId: mai.id });
  await mention(dara, lina, mai);
  await mention(mai, lina, mai);
  const failed = await failReply(mai, niran);
  await socket.frame('forYou.updated');
  expect(await forYou(mai)).toMatchObject({ newCount: 3, nextDueAt: dueAt });
  expect(othersSocket.all('forYou.updated')).toEqual([]);

  shop.passTime(11 * MINUTE);
  const otherDevice = await shop.signIn('mai');
  expect((await forYou(otherDevice)).items).toMatchObject([
    { kind: 'task', text: 'Call back', customer: { id: lina.customerId } },
    { kind: 'notSent', text: 'Are you there?', conversationId: niran.id },
    { kind: 'mention', text: 'Please look', byId: dara.id },
    { kind: 'handover', byId: somchai.id },
  ]);

  await mai.post(`/conversations/${lina.id}/read`, { seq: 2 });
  expect((await forYou(otherDevice)).newCount).toBe(3);
  await mai.post('/for-you/seen');
  expect((await forYou(otherDevice)).newCount).toBe(2);
  await mai.patch(`/tasks/${task.id}`, { done: true });
  await niran.block(false);
  await mai.post(`/messages/${failed.id}/retry`);
  expect(await forYou(otherDevice)).toMatchObject({
    newCount: 0,
    items: [{ isNew: false }, { isNew: false }],
  });
});

test("a night's chats turn late by opening hours, and a lead is told once", async () => {
  const shop = await openShop({ env });
  const { mai, somchai } = shop;
  const sweep = async (ms) => {
    shop.passTime(ms);
    const { context } = shop.server;
    await markLateChats(context, (await shopsWithRules(context))[0]);
    return idsOf(await mai.inbox('needs=late'));
  };
  const telegram = await link(shop, somchai);
  await somchai.patch('/me/notifications', { unassigned: false });
  await put(somchai, '/inbox-settings', { ...openUntil('21:00'), answerWithinMinutes: 15 });
  passUntil(shop, '23:00');
  const [lina, niran] = [await shop.chat('telegram'), await shop.chat('telegram')];

  passUntil(shop, '08:00');
  expect(await sweep(12 * MINUTE)).toEqual([]);
  expect(await sweep(4 * MINUTE)).toEqual(idsOf([lina, niran]));
  await shop.restart();
  await sweep(MINUTE);
  expect(await historyOf(mai, lina)).toEqual([{ type: 'late', minutes: 15, count: 2, by: null }]);
  await until(() => telegram.alerts().length > 0);
  expect(telegram.alerts()).toEqual([expect.stringContaining('longer than the time to answer')]);

  await mai.reply(lina.id, 'Good morning');
  expect((await mai.conversation(lina.id)).late).toBe(false);
  expect((await mai.get('/conversations/counts')).body.needs.late).toBe(1);
  await put(somchai, '/inbox-settings', { answerWithinMinutes: null });
  expect(await sweep(0)).toEqual([]);
});

test('a reply closes its chat only if it answers everything, and a failure opens it again', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('telegram');
  const statusNow = async () => (await mai.conversation(lina.id)).status;
  await lina.write('And cancel my order');
  await mai.reply(lina.id, 'Yes we do', { close: true, seenSeq: 1 });
  expect(await statusNow()).toBe('open');

  const last = { close: true, clientId: 'last' };
  await mai.settled((await mai.reply(lina.id, 'Cancelled', last)).body);
  expect(await statusNow()).toBe('closed');
  await patchChat(mai, lina, { status: 'open' });
  await mai.reply(lina.id, 'Cancelled', last);
  expect(await statusNow()).toBe('open');

  await lina.block();
  await mai.settled((await mai.reply(lina.id, 'Goodbye', { close: true })).body);
  expect(await mai.conversation(lina.id)).toMatchObject({ status: 'open', notSentCount: 1 });
});
