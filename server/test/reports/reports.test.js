import { expect, test } from 'vitest';
import { disableAgent } from '../../services/admin/agentAccounts.js';
import { openShop } from '../support/index.js';
import { answered, LASTING } from '../support/messages.js';
import { postOrder } from '../support/records.js';
import { patchChat } from '../support/teamwork.js';

const MINUTE = 60_000;
const AROUND_NOW = (shop) => {
  const day = (later) => new Date(shop.now() + later * 86_400_000).toISOString().slice(0, 10);
  return `from=${day(-1)}&to=${day(2)}`;
};

test('a reply and an order are in the next report, under their agent and channel', async () => {
  const shop = await openShop(LASTING);
  const { mai, dara, somchai } = shop;
  const chat = await shop.chat('telegram', { name: 'Niran' });
  await shop.chat('whatsapp', { name: 'Lina', phone: '+84901234567' });
  shop.passTime(10 * MINUTE);
  await answered(mai, chat, 'Yes');
  await postOrder(mai, chat.customerId, { conversationId: chat.id });
  await shop.administer(disableAgent, { id: mai.id });
  await shop.administer(disableAgent, { id: dara.id });

  const { body: report } = await somchai.get(`/reports?${AROUND_NOW(shop)}`);
  expect(report.team).toMatchObject({ newChats: 2, replies: 1, sales: '301.00', conversion: 0.5 });
  expect(report.team.medianReplySeconds).toBeGreaterThanOrEqual(600);
  expect(report.team.answeredInTime).toBeNull();
  expect(report.agents.map(({ displayName, orders }) => [displayName, orders])).toEqual([
    ['Mai', 1],
    ['Somchai', 0],
  ]);
  const { body: sheet } = await somchai.get(`/reports/export?${AROUND_NOW(shop)}&format=csv`);
  expect(sheet).toMatch(/^"?Channel"?,"?Telegram"?,1,1,\d+,\d+,,1,301,100\r?$/m);
});

test('the present load agrees with the lists that it opens', async () => {
  const shop = await openShop();
  const { mai, somchai } = shop;
  const [first, second, third] = [
    await shop.chat('telegram', { name: 'A' }),
    await shop.chat('telegram', { name: 'B' }),
    await shop.chat('telegram', { name: 'C' }),
  ];
  await answered(mai, first, 'Yes');
  await patchChat(mai, second, { assigneeId: mai.id });

  const { body: now } = await somchai.get('/reports/now');
  const waiting = await somchai.inbox('needs=waiting');
  expect(waiting.map(({ id }) => id).sort()).toEqual([second.id, third.id].sort());
  expect(now).toMatchObject({
    waiting: 2,
    notSent: 0,
    longestWaitingSince: waiting[0].waitingSince,
  });
  expect([now.agents[0], now.agents.at(-1)]).toEqual([
    { agentId: mai.id, chats: 2, waiting: 1 },
    { agentId: null, chats: 1, waiting: 1 },
  ]);
});

test('reports are for leads, and a period that makes no sense is named', async () => {
  const { mai, somchai } = await openShop();
  for (const path of ['/reports', '/reports/now', '/reports/export'])
    expect((await mai.get(path)).body.code).toBe('leads_only');

  const refusals = {
    'from=2027-02-02&to=2027-02-01': 'period_backwards',
    'from=2027-02-30&to=2027-03-01': 'date_invalid',
    'from=1990-01-01&to=2027-01-01': 'period_too_long',
  };
  for (const [query, code] of Object.entries(refusals))
    expect((await somchai.get(`/reports?${query}`)).body.code).toBe(code);
  expect((await somchai.get('/reports')).body.days).toHaveLength(1);
});
