import { expect, test } from 'vitest';
import { dealBacklog } from '../../services/conversations/backlog.js';
import { shopsWithRules } from '../../services/conversations/inboxSettings.js';
import { link } from '../support/alerts.js';
import { openShop } from '../support/index.js';
import { openUntil, passUntil } from '../support/openingHours.js';
import { connectedIds, patchChat, put } from '../support/teamwork.js';

/** The owners of `chats` once the backlog has been dealt. */
async function ownersOf(shop, chats) {
  const { context } = shop.server;
  await dealBacklog(context, (await shopsWithRules(context))[0]);
  return Promise.all(chats.map(async ({ id }) => (await shop.mai.conversation(id)).assigneeId));
}

test("the night's backlog goes out oldest first, a few at a time, and not to those left out", async () => {
  const shop = await openShop();
  const { mai, dara, somchai } = shop;
  await put(somchai, '/inbox-settings', { roundRobin: true, roundRobinExcludedIds: [somchai.id] });
  await somchai.socket();
  const chats = [];
  for (let n = 0; n < 8; n += 1) chats.push(await shop.chat('telegram'));
  const [m, d] = [mai.id, dara.id];

  await mai.socket();
  await expect.poll(() => connectedIds(shop)).toContain(m);
  expect(await ownersOf(shop, chats)).toEqual([m, m, m, null, null, null, null, null]);

  await dara.get('/events?since=0');
  expect(await ownersOf(shop, chats)).toEqual([m, m, m, d, d, d, null, null]);
  expect((await mai.get('/agents/availability')).body.items).toEqual(
    expect.arrayContaining([
      { agentId: d, presence: 'on', waiting: 3 },
      { agentId: somchai.id, presence: 'on', waiting: 0 },
    ]),
  );

  await patchChat(mai, chats[0], { assigneeId: null });
  expect(await ownersOf(shop, chats)).toEqual([null, m, m, d, d, d, m, null]);
  await dara.reply(chats[3].id, 'Good morning');
  expect(await ownersOf(shop, chats)).toEqual([d, m, m, d, d, d, m, null]);
});

test('a phone with alerts linked takes turns within opening hours, and a poll only for a while', async () => {
  const shop = await openShop({ env: { ACCESS_TOKEN_SECONDS: String(5 * 86_400) } });
  const { mai, dara, somchai } = shop;
  await link(shop, mai);
  await dara.get('/events?since=0');
  shop.passTime(120_000);
  passUntil(shop, '23:00');
  await put(somchai, '/inbox-settings', { roundRobin: true, ...openUntil('21:00') });
  const atNight = await shop.chat('whatsapp');
  expect(await ownersOf(shop, [atNight])).toEqual([null]);

  passUntil(shop, '08:00');
  expect(await ownersOf(shop, [atNight, await shop.chat('whatsapp')])).toEqual([mai.id, mai.id]);
  await put(mai, '/me/away', { away: true });
  expect(await ownersOf(shop, [await shop.chat('whatsapp')])).toEqual([null]);
});
