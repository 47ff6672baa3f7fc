import { expect, test } from 'vitest';
import { channelKinds } from '../../../rules/channels.js';
import { sendAwayReplies } from '../../services/autoReplies/awayReply.js';
import { shopsWithRules } from '../../services/conversations/inboxSettings.js';
import { enableHumanAgent, openPublicShop } from '../support/accounts.js';
import { openShop, until } from '../support/index.js';
import { answered, HOUR, hurrying, LASTING } from '../support/messages.js';
import { openUntil, passUntil } from '../support/openingHours.js';
import { patchChat, put } from '../support/teamwork.js';

const AWAY = 'We open at 8.';

async function shopWithAwayReply() {
  const shop = await openShop({ env: { ACCESS_TOKEN_SECONDS: String(5 * 86_400) } });
  passUntil(shop, '20:00');
  await put(shop.somchai, '/inbox-settings', { ...openUntil('21:00'), awayReply: AWAY });
  return shop;
}

/** A chat's automatic messages, after two processes' worth of looking for work. */
async function automaticIn(shop, chat) {
  const { context } = shop.server;
  const [rules] = await shopsWithRules(context);
  await Promise.all([sendAwayReplies(context, rules), sendAwayReplies(context, rules)]);
  return (await shop.mai.messages(chat.id)).filter(
    ({ kind, senderType }) => kind === 'message' && senderType === 'automatic',
  );
}

test('goes once a night on every channel, and leaves the chat waiting', async () => {
  const shop = await shopWithAwayReply();
  passUntil(shop, '23:00');
  const chats = [];
  for (const kind of channelKinds) chats.push(await shop.chat(kind));
  await until(() => chats.every((chat) => chat.replies().includes(AWAY)));

  await shop.restart();
  passUntil(shop, '03:00');
  for (const chat of chats) {
    await chat.write('Hello?');
    expect(await automaticIn(shop, chat)).toMatchObject([{ text: AWAY, sentBy: null }]);
    expect(await shop.mai.conversation(chat.id)).toMatchObject({
      unreadCount: 2,
      waitingSince: expect.any(String),
      assigneeId: null,
    });
  }

  passUntil(shop, '22:00');
  expect(await automaticIn(shop, chats[0])).toHaveLength(1);
  await chats[0].write('Still there?');
  expect(await automaticIn(shop, chats[0])).toHaveLength(2);
});

test('answers neither spam, nor what came while open, nor what came before it was set', async () => {
  const shop = await shopWithAwayReply();
  const [early, spam] = [await shop.chat('telegram'), await shop.chat('telegram')];
  await patchChat(shop.mai, spam, { spam: true });
  expect(await automaticIn(shop, early)).toEqual([]);

  passUntil(shop, '21:30');
  await spam.write('Buy followers');
  expect(await automaticIn(shop, spam)).toEqual([]);
  await put(shop.somchai, '/inbox-settings', { awayReply: null });
  const before = await shop.chat('telegram');
  shop.passTime(1000);
  await put(shop.somchai, '/inbox-settings', { awayReply: AWAY });

  for (const chat of [early, spam, before]) expect(await automaticIn(shop, chat)).toEqual([]);
});

test('leaves alone the history that an account brings when it is connected at night', async () => {
  const shop = await openPublicShop(LASTING.env);
  const { simulator } = shop;
  passUntil(shop, '20:00');
  await put(shop.somchai, '/inbox-settings', { ...openUntil('21:00'), awayReply: AWAY });
  passUntil(shop, '22:00');
  simulator.world.listsHistory = true;
  const page = simulator.openAccount('messenger', 'Outlet');
  const lina = simulator.customer(page.id, { name: 'Lina' });
  lina.compose('Any oolong?');

  shop.passTime(HOUR);
  const { id, webhookPath } = await shop.add('messenger', { ...page.settings });
  await simulator.enterInDashboard(page.id, shop.url + webhookPath);
  await hurrying(shop, async () => (await shop.stored(id)).historyDueAt === null);
  const [chat] = await shop.mai.inbox();
  expect(await automaticIn(shop, chat)).toEqual([]);

  await lina.write('Hello?');
  expect(await automaticIn(shop, chat)).toHaveLength(1);
});

test("never goes under Messenger's Human Agent tag, even when sent again a day later", async () => {
  const shop = await shopWithAwayReply();
  const { world } = shop.simulator;
  await enableHumanAgent(shop);
  world.accounts.get(shop.accounts.messenger.externalId).isHumanAgentApproved = true;
  const lina = await shop.chat('messenger');
  world.faults.add(lina.chat.id, 'send', { answer: 'refusal' });
  passUntil(shop, '23:00');
  await lina.write('Anyone there?');
  const [away] = await automaticIn(shop, lina);
  expect((await shop.mai.settled(away)).state).toBe('failed');

  shop.passTime(25 * HOUR);
  expect((await shop.mai.post(`/messages/${away.id}/retry`)).status).toBe(200);
  expect((await shop.mai.settled(away)).state).toBe('failed');
  await answered(shop.mai, lina, 'Sorry for the wait');
  expect(lina.received()).toMatchObject([{ text: 'Sorry for the wait', tag: 'HUMAN_AGENT' }]);
});
