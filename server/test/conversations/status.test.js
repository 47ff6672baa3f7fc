import { expect, test } from 'vitest';
import { openShop, until } from '../support/index.js';
import { historyOf, patchChat } from '../support/teamwork.js';

const HOUR = 3_600_000;
const read = (agent, chat, seq) => agent.post(`/conversations/${chat.id}/read`, { seq });

test("only the assignee's reading clears unread, and the chat waits until a reply or Close", async () => {
  const { mai, somchai, chat } = await openShop();
  const lina = await chat('whatsapp');
  await lina.write('Size M?');
  const { lastSeq, waitingSince } = (await patchChat(mai, lina, { assigneeId: mai.id })).body;
  expect(waitingSince).not.toBeNull();

  expect((await read(somchai, lina, lastSeq)).body.unreadCount).toBe(2);
  expect((await read(mai, lina, lastSeq)).body).toMatchObject({ unreadCount: 0, waitingSince });
  expect((await patchChat(mai, lina, { status: 'pending' })).body).toMatchObject({ waitingSince });
  expect((await patchChat(mai, lina, { status: 'closed' })).body.waitingSince).toBeNull();

  await lina.write('Hello?');
  await somchai.reply(lina.id, 'Yes, in stock');
  expect(await mai.conversation(lina.id)).toMatchObject({
    status: 'open',
    assigneeId: mai.id,
    unreadCount: 0,
    waitingSince: null,
  });
});

test('a chat marked unread can be read again', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('telegram');
  await mai.reply(lina.id, 'Hi');

  const { body: marked } = await mai.post(`/conversations/${lina.id}/unread`);

  expect(marked).toMatchObject({ unreadCount: 1, readSeq: 0, waitingSince: null });
  expect((await read(mai, lina, marked.lastSeq)).body.unreadCount).toBe(0);
});

test("a Close or snooze that has not seen the customer's newest message is refused", async () => {
  const { mai, dara, chat } = await openShop();
  const lina = await chat('whatsapp');
  await lina.write('Wait, one more');
  await dara.reply(lina.id, 'Looks like a wholesale order', { kind: 'note' });

  for (const change of [{ status: 'closed' }, { snooze: { until: null } }]) {
    expect(await patchChat(mai, lina, { ...change, seenSeq: 1 })).toMatchObject({
      status: 409,
      body: { code: 'customer_wrote' },
    });
  }
  expect((await patchChat(mai, lina, { status: 'closed', seenSeq: 2 })).status).toBe(200);
  await patchChat(dara, lina, { status: 'closed' });
  expect(await historyOf(mai, lina)).toEqual([{ type: 'status', status: 'closed', by: mai.id }]);
});

test('a snoozed chat leaves the active list and comes back unread at its time', async () => {
  const shop = await openShop({ env: { ACCESS_TOKEN_SECONDS: '86400' } });
  const { mai } = shop;
  const lina = await shop.chat('telegram');
  await mai.reply(lina.id, 'I will ask the courier');
  const snoozeFor = (ms) =>
    patchChat(mai, lina, { snooze: { until: new Date(shop.now() + ms).toISOString() } });

  expect((await snoozeFor(-1000)).body.code).toBe('snooze_in_past');
  expect((await snoozeFor(HOUR)).body).toMatchObject({ status: 'pending', snoozed: true });
  expect(await mai.inbox('status=active')).toEqual([]);
  expect(await mai.inbox('status=snoozed')).toHaveLength(1);

  shop.passTime(HOUR);
  expect(await until(async () => (await mai.inbox('status=active'))[0])).toMatchObject({
    status: 'open',
    snoozedUntil: null,
    unreadCount: 1,
    assigneeId: mai.id,
  });
});

test.each([[{ status: 'pending' }], [{ snooze: { until: '2099-01-01T00:00:00Z' } }]])(
  "the customer's message opens a chat after %j",
  async (change) => {
    const { mai, chat } = await openShop();
    const lina = await chat('whatsapp');
    expect((await patchChat(mai, lina, change)).body.status).toBe('pending');

    await lina.write('Any news?');

    expect(await mai.conversation(lina.id)).toMatchObject({
      status: 'open',
      snoozed: false,
      snoozedUntil: null,
    });
  },
);

test('spam keeps its messages but stays closed and silent until it is let back', async () => {
  const { mai, chat } = await openShop();
  const seller = await chat('whatsapp');
  await patchChat(mai, seller, { spam: true });
  await patchChat(mai, seller, { status: 'closed' });

  await seller.write('Cheap followers');

  expect(await mai.inbox('status=spam')).toMatchObject([
    { status: 'closed', unreadCount: 0, waitingSince: null, lastMessagePreview: 'Cheap followers' },
  ]);
  expect((await patchChat(mai, seller, { spam: false })).body).toMatchObject({
    status: 'open',
    spam: false,
  });
});
